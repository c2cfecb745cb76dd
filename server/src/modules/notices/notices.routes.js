import { z } from 'zod';
import { idParams as params, pageSchema } from '#rules/common/fields.js';
import {
  noticeChanges,
  noticeInput,
  noticeQuery,
  noticeSchema,
  receiptInput,
} from '#rules/notices/schemas.js';
import { listNotices, readNotice } from './readNotices.js';
import { confirmNotice, markAllRead, markRead } from './receipts.js';
import { addNotice, discardNotice, editNotice, withdrawNotice } from './writeNotices.js';

const config = { roles: ['notice.post'] };
const about = (summary, parts, answer = noticeSchema) => ({
  tags: ['notices'],
  summary,
  ...parts,
  response: { 200: answer },
});

export default async function noticeRoutes(api) {
  api.get(
    '/notices',
    {
      schema: about(
        'List notices, pinned first and then newest',
        { querystring: noticeQuery },
        pageSchema(noticeSchema),
      ),
    },
    ({ ctx, query }) => listNotices(ctx, query),
  );

  api.get('/notices/:id', { schema: about('Get a notice', { params }) }, ({ ctx, params }) =>
    readNotice(ctx, params.id),
  );

  api.post(
    '/notices',
    { config, schema: about('Publish a notice, schedule it, or keep it as a draft', { body: noticeInput }) },
    ({ ctx, body }) => addNotice(ctx, body),
  );

  api.patch(
    '/notices/:id',
    {
      config,
      schema: about('Edit your notice; draft: false publishes a draft', { params, body: noticeChanges }),
    },
    ({ ctx, params, body }) => editNotice(ctx, params.id, body),
  );

  api.delete(
    '/notices/:id',
    { config, schema: about('Delete your unpublished notice', { params }, z.object({})) },
    ({ ctx, params }) => discardNotice(ctx, params.id),
  );

  api.post(
    '/notices/:id/withdraw',
    {
      config: { roles: ['notice.post', 'company.admin'] },
      schema: about('Take a notice and its alerts back', { params }),
    },
    ({ ctx, params }) => withdrawNotice(ctx, params.id),
  );

  api.post(
    '/notices/:id/read',
    { schema: about('Mark a notice as read', { params, body: receiptInput }) },
    ({ ctx, params, body }) => markRead(ctx, params.id, body),
  );

  api.post(
    '/notices/:id/confirm',
    { schema: about('Confirm a notice that asks for it', { params, body: receiptInput }) },
    ({ ctx, params, body }) => confirmNotice(ctx, params.id, body),
  );

  api.post(
    '/notices/read-all',
    { schema: about('Mark as read all that ask for no confirmation', {}, z.object({ marked: z.int() })) },
    ({ ctx }) => markAllRead(ctx),
  );
}
