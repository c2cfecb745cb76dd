import { z } from 'zod';
import { checkTableSize } from '#platform/tables/parseTable.js';
import { flag, idParams, pageQuery, pageSchema } from '#rules/common/fields.js';
import {
  CHANGE_KINDS,
  changeLinesSchema,
  importApproval,
  importChoices,
  importRowSchema,
  importSchema,
  MAX_MODEL_BYTES,
} from '#rules/production/imports.js';
import { MANAGE_ROLES as roles } from '#rules/production/roles.js';
import { routesOf } from '../describe.js';
import { listImports, readChangeLines, readImport } from './records.js';
import {
  approveImport,
  checkOpen,
  discardImport,
  kindOfUpload,
  previewAgain,
  startImport,
} from './requests.js';

export default async function importRoutes(api) {
  const route = routesOf(api);
  const ofImport = { roles, gives: importSchema };

  api.post(
    '/projects/:id/imports',
    {
      config: { roles, upload: { maxBytes: MAX_MODEL_BYTES } },
      schema: {
        tags: ['production'],
        summary: 'Upload a model or a member list, and start its preview',
        params: idParams,
        response: { 200: importSchema },
      },
    },
    async ({ upload, params, identity, transact }) => {
      await api.asUser(identity, (ctx) => checkOpen(ctx, params.id));
      const kind = await kindOfUpload(upload);
      if (kind === 'list' && upload.size > 0) checkTableSize(upload.size);
      const file = await api.files.put(upload);
      return transact((ctx) => startImport(ctx, params.id, { file, kind }));
    },
  );

  route(
    'GET',
    '/projects/:id/imports',
    {
      roles,
      summary: "List a project's imports, newest first",
      querystring: pageQuery,
      gives: pageSchema(importRowSchema),
    },
    ({ ctx, params, query }) => listImports(ctx, params.id, query),
  );

  route(
    'GET',
    '/imports/:id',
    { ...ofImport, summary: 'Read an import and its preview' },
    ({ ctx, params }) => readImport(ctx, params.id),
  );

  route(
    'GET',
    '/imports/:id/changes',
    {
      roles,
      summary: 'List the marks that an import adds, changes or removes, those already made first',
      querystring: z.object({ change: z.enum(CHANGE_KINDS), replace: flag.default(false) }),
      gives: changeLinesSchema,
    },
    ({ ctx, params, query }) => readChangeLines(ctx, params.id, query),
  );

  route(
    'POST',
    '/imports/:id/preview',
    {
      ...ofImport,
      summary: 'Preview again, with other choices if given',
      body: z.object({ choices: importChoices.optional() }),
    },
    ({ ctx, params, body }) => previewAgain(ctx, params.id, body),
  );

  route(
    'POST',
    '/imports/:id/apply',
    { ...ofImport, summary: 'Accept the preview. Poll the import until it is applied', body: importApproval },
    ({ ctx, params, body }) => approveImport(ctx, params.id, body),
  );

  route(
    'DELETE',
    '/imports/:id',
    { ...ofImport, summary: 'Discard an import that was not applied' },
    ({ ctx, params }) => discardImport(ctx, params.id),
  );
}
