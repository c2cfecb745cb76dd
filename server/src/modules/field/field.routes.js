import { contentTypeOf } from '#platform/files/openFiles.js';
import { invalid } from '#platform/refusals.js';
import { id, idParams, pageQuery, pageSchema, text } from '#rules/common/fields.js';
import { MAX_ATTACHMENT_BYTES } from '#rules/common/files.js';
import {
  drawingDetailSchema,
  drawingInput,
  drawingSchema,
  inspectionInput,
  inspectionSchema,
  MAX_DRAWING_BYTES,
  photoInput,
  photoSchema,
} from '#rules/field/schemas.js';
import { MANAGE_ROLES, VIEW_ROLES, WORK_ROLES } from '#rules/production/roles.js';
import { checkProject } from '../production/projectLock.js';
import { addDrawing, listDrawings, readDrawing, removeDrawing } from './drawings.js';
import { addInspection, listInspections } from './inspections.js';
import { addPhoto, dropOriginal, findOriginal, listPhotos, removePhoto } from './photos.js';
import { storePicture } from './pictures.js';

const params = idParams;
const reading = { roles: [...VIEW_ROLES, ...WORK_ROLES] };
const working = { roles: WORK_ROLES };

const options = (config, summary, schema, answer) => ({
  config,
  schema: { tags: ['field'], summary, ...schema, response: { 200: answer } },
});

function photoRoutes(api) {
  const upload = { maxBytes: MAX_ATTACHMENT_BYTES, fields: photoInput.omit({ projectId: true }) };
  const querystring = pageQuery.extend({ memberId: id.optional() });
  const body = photoInput.extend({ fileKey: id });

  api.get(
    '/projects/:id/photos',
    options(reading, 'List photos, newest first', { params, querystring }, pageSchema(photoSchema)),
    ({ ctx, params, query }) => listPhotos(ctx, { ...query, projectId: params.id }),
  );

  api.post(
    '/projects/:id/photos',
    options({ ...working, upload }, 'Upload a photo', { params }, photoSchema),
    async (request) => {
      const projectId = request.params.id;
      checkProject(request, projectId);
      const picture = await storePicture(api.files, request.upload);
      return request.transact((ctx) => addPhoto(ctx, { ...request.upload.fields, projectId }, picture));
    },
  );

  api.post(
    '/photos',
    options({ ...working, slow: true }, 'Make a photo of a file from POST /files', { body }, photoSchema),
    async (request) => {
      const { fileKey, ...photo } = request.body;
      checkProject(request, photo.projectId);
      // A repeat finds no original, and must still reach the transaction that holds its first answer.
      const original = await findOriginal(api.database.db, request.user, fileKey);
      const picture =
        original &&
        (await api.files.withPath(fileKey, (path) => storePicture(api.files, { ...original, path })));
      return request.transact(async (ctx) => {
        await dropOriginal(ctx, fileKey);
        return addPhoto(ctx, photo, picture);
      });
    },
  );

  api.delete(
    '/photos/:id',
    options({ roles: [...WORK_ROLES, ...MANAGE_ROLES] }, 'Remove a photo', { params }, photoSchema),
    ({ ctx, params }) => removePhoto(ctx, params.id),
  );
}

function inspectionRoutes(api) {
  api.get(
    '/members/:id/inspections',
    options(
      reading,
      'List inspections, newest first',
      { params, querystring: pageQuery },
      pageSchema(inspectionSchema),
    ),
    ({ ctx, params, query }) => listInspections(ctx, { ...query, memberId: params.id }),
  );

  api.post(
    '/inspections',
    options(working, 'Record an inspection', { body: inspectionInput }, inspectionSchema),
    ({ ctx, body }) => addInspection(ctx, body),
  );
}

function drawingRoutes(api) {
  const upload = { maxBytes: MAX_DRAWING_BYTES, fields: drawingInput };
  const querystring = pageQuery.extend({ drawingNo: text(200).optional(), q: text(200).optional() });

  api.get(
    '/projects/:id/drawings',
    options(
      reading,
      'List by number, latest revision first',
      { params, querystring },
      pageSchema(drawingSchema),
    ),
    ({ ctx, params, query }) => listDrawings(ctx, { ...query, projectId: params.id }),
  );

  api.get(
    '/drawings/:id',
    options(reading, 'Read a revision, and which is the latest', { params }, drawingDetailSchema),
    ({ ctx, params }) => readDrawing(ctx, params.id),
  );

  api.post(
    '/projects/:id/drawings',
    options({ roles: MANAGE_ROLES, upload }, 'Upload a revision as a PDF', { params }, drawingDetailSchema),
    async (request) => {
      const projectId = request.params.id;
      const { path, name, fields } = request.upload;
      checkProject(request, projectId);
      if ((await contentTypeOf(path)) !== 'application/pdf')
        throw invalid('not_a_pdf', `${name} is not a PDF.`, { name });
      const file = await api.files.put(request.upload);
      return request.transact((ctx) => addDrawing(ctx, { ...fields, projectId }, file));
    },
  );

  api.delete(
    '/drawings/:id',
    options({ roles: MANAGE_ROLES }, 'Remove a revision', { params }, drawingDetailSchema),
    ({ ctx, params }) => removeDrawing(ctx, params.id),
  );
}

export default async function fieldRoutes(api) {
  for (const add of [photoRoutes, inspectionRoutes, drawingRoutes]) add(api);
}
