import contentDisposition from 'content-disposition';
import { z } from 'zod';
import { VIEWABLE_TYPES } from '#platform/files/openFiles.js';
import { FILE_COLUMNS, recordFile } from '#platform/files/records.js';
import { forbidden, unavailable } from '#platform/refusals.js';
import { loadSecret, sameSecret, signatureOf } from '#platform/secrets.js';
import { id, instant } from '#rules/common/fields.js';
import { fileSchema, MAX_ATTACHMENT_BYTES } from '#rules/common/files.js';

const URL_LIFE_MS = 15 * 60_000;
const tags = ['files'];
const params = z.object({ key: id });

const readFileRow = (db, key) =>
  db.selectFrom('files').select(FILE_COLUMNS).where('key', '=', key).executeTakeFirstOrThrow(unavailable);

export default async function fileRoutes(api) {
  const secret = await loadSecret(api.database.db, 'file urls');
  const sign = (key, until) => signatureOf(secret, `${key}.${until}`);

  api.post(
    '/files',
    {
      config: { upload: { maxBytes: MAX_ATTACHMENT_BYTES } },
      schema: { tags, summary: 'Store a photo or an attachment', response: { 200: fileSchema } },
    },
    async (request) => {
      const file = await api.files.put(request.upload);
      return request.transact((ctx) => recordFile(ctx, file));
    },
  );

  api.get(
    '/files/:key/url',
    {
      schema: {
        tags,
        summary: 'Get a download address that lasts 15 minutes',
        params,
        response: { 200: fileSchema.extend({ url: z.string(), expiresAt: instant }) },
      },
    },
    async ({ ctx, params: { key } }) => {
      const file = await readFileRow(ctx.db, key);
      const until = ctx.now.getTime() + URL_LIFE_MS;
      const url = `/files/${key}?until=${until}&signature=${sign(key, until)}`;
      return { ...file, url, expiresAt: new Date(until).toISOString() };
    },
  );

  api.get(
    '/files/:key',
    {
      config: { public: true },
      compress: false,
      schema: {
        tags,
        summary: 'Download through a signed address',
        params,
        querystring: z.object({ until: z.coerce.number().default(0), signature: z.string().default('') }),
      },
    },
    async ({ params: { key }, query: { until, signature } }, reply) => {
      if (!sameSecret(signature, sign(key, until))) throw unavailable();
      if (until < api.clock.now())
        throw forbidden('url_expired', 'This address has expired. Ask for a new one.');
      const { name, contentType, size } = await readFileRow(api.database.db, key);
      const type = VIEWABLE_TYPES.includes(contentType) ? 'inline' : 'attachment';
      const bytes = await api.files.read(key);
      return reply
        .type(contentType)
        .header('content-length', size)
        .header('content-disposition', contentDisposition(name, { type }))
        .header('cache-control', 'private, no-store')
        .send(bytes);
    },
  );
}
