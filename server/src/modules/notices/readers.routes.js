import { z } from 'zod';
import { sendWorkbook } from '#platform/tables/sendWorkbook.js';
import { idParams as params, languageQuery, pageSchema } from '#rules/common/fields.js';
import { readerQuery, readerSchema, tallySchema } from '#rules/notices/schemas.js';
import { everyReader, listReaders, remindTheRest, tallyOf } from './readers.js';
import { readerSheet } from './readerSheet.js';

const tags = ['notices'];
const config = { roles: ['notice.post'] };

export default async function readerRoutes(api) {
  api.get(
    '/notices/:id/tally',
    {
      config,
      schema: {
        tags,
        summary: 'How many have read and confirmed your notice',
        params,
        response: { 200: tallySchema },
      },
    },
    ({ ctx, params }) => tallyOf(ctx, params.id),
  );

  api.get(
    '/notices/:id/readers',
    {
      config,
      schema: {
        tags,
        summary: 'Who has read and confirmed your notice',
        params,
        querystring: readerQuery,
        response: { 200: pageSchema(readerSchema) },
      },
    },
    ({ ctx, params, query }) => listReaders(ctx, params.id, query),
  );

  api.get(
    '/notices/:id/readers.xlsx',
    {
      config: { ...config, slow: true },
      schema: {
        tags,
        summary: 'The same list as a workbook',
        params,
        querystring: languageQuery,
      },
    },
    async (request, reply) => {
      const list = await request.transact((ctx) => everyReader(ctx, request.params.id));
      const sheet = readerSheet(list, { language: request.query.language, timeZone: request.user.timeZone });
      return sendWorkbook(reply, `${sheet.name}.xlsx`, [sheet]);
    },
  );

  api.post(
    '/notices/:id/remind',
    {
      config,
      schema: {
        tags,
        summary: 'Alert those who have not yet read or confirmed',
        params,
        response: { 200: z.object({ reminded: z.int() }) },
      },
    },
    ({ ctx, params }) => remindTheRest(ctx, params.id),
  );
}
