import { sql } from 'kysely';
import { z } from 'zod';
import { version } from '#platform/version.js';

export default async function healthRoutes(api) {
  api.get(
    '/health',
    {
      config: { public: true, rateLimit: false },
      logLevel: 'warn',
      schema: {
        tags: ['operations'],
        summary: 'Answers 200 while the server and its database are ready',
        response: { 200: z.object({ status: z.literal('ok'), version: z.string() }) },
      },
    },
    async () => {
      await sql`select 1`.execute(api.database.db);
      return { status: 'ok', version };
    },
  );
}
