import { z } from 'zod';
import { offThread } from '#platform/offThread.js';
import { instant, pageSchema } from '#rules/common/fields.js';
import { importFieldsSchema, MAX_CALENDAR_BYTES } from '#rules/schedule/events.js';
import { audienceOf } from './events/writeEvents.js';
import { listImports, removeImport, storeImport } from './import/storeImport.js';

const READER = new URL('import/readCalendarFile.js', import.meta.url);
const tags = ['schedule'];
const roles = ['notice.post'];
const count = z.int();

const resultSchema = z.object({
  name: z.string(),
  added: count,
  changed: count,
  unchanged: count,
  removed: count.describe('Imported before, and now cancelled or private in the file'),
  privateCount: count.describe('Marked private in the file, and left out'),
});

export default async function calendarImportRoutes(api) {
  api.post(
    '/events/import',
    {
      config: { roles, upload: { maxBytes: MAX_CALENDAR_BYTES, fields: importFieldsSchema } },
      schema: {
        tags,
        summary: 'Import an .ics file whole, or update from it',
        response: { 200: resultSchema },
      },
    },
    async ({ upload, user, transact }) => {
      const options = { path: upload.path, timeZone: user.timeZone, dayOff: upload.fields.dayOff ?? false };
      const file = await offThread(READER, 'readCalendarFile', options);
      const named = { ...file, name: file.name || upload.name };
      return transact((ctx) => storeImport(ctx, named, audienceOf(ctx, upload.fields)));
    },
  );

  api.get(
    '/events/imports',
    {
      config: { roles },
      schema: {
        tags,
        summary: 'List the imported calendars',
        response: { 200: pageSchema(z.object({ name: z.string(), events: count, updatedAt: instant })) },
      },
    },
    async ({ ctx }) => ({ items: await listImports(ctx), nextCursor: null }),
  );

  api.delete(
    '/events/imports',
    {
      config: { roles },
      schema: {
        tags,
        summary: 'Remove the events of an imported calendar',
        querystring: z.object({ name: z.string().min(1).max(200) }),
        response: { 200: z.object({ removed: count }) },
      },
    },
    ({ ctx, query }) => removeImport(ctx, query.name),
  );
}
