import { readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { sql } from 'kysely';
import { DAY_MS } from '#rules/schedule/days.js';

// A device may be away for as long as its sign-in lasts, and still repeat a write or attach an upload.
const DEVICE_AWAY_DAYS = 90;

/** Only bytes that this database once knew are removed, and a day late, so a backup under way is safe. */
async function removeLooseBytes({ database: { db }, files }, before) {
  const { rows } = await sql`
    delete from loose_files where since < ${before}
    returning key, exists (select from files where files.key = loose_files.key) as in_use`.execute(db);
  for (const { key, inUse } of rows) if (!inUse) await files.remove(key);
}

async function removeOldScratch(scratchDir, before) {
  for (const name of await readdir(scratchDir)) {
    const path = join(scratchDir, name);
    // An upload that ends meanwhile takes its file away.
    const { mtime } = (await stat(path).catch(() => null)) ?? {};
    if (mtime < before) await rm(path, { recursive: true, force: true });
  }
}

export default async function housekeepingJobs(api) {
  api.jobs.handle('housekeeping', { cron: '20 */6 * * *' }, async () => {
    const { db } = api.database;
    const daysAgo = (days) => new Date(api.clock.now() - days * DAY_MS);
    const longAgo = daysAgo(DEVICE_AWAY_DAYS);

    await db.deleteFrom('requestCounts').where('endsAt', '<', daysAgo(0)).execute();
    await db.deleteFrom('signInFailures').where('lastFailedAt', '<', daysAgo(1)).execute();
    await db.deleteFrom('sessions').where('lastUsedAt', '<', longAgo).execute();
    await db.deleteFrom('idempotencyKeys').where('createdAt', '<', longAgo).execute();
    await db.deleteFrom('files').where('itemId', 'is', null).where('createdAt', '<', longAgo).execute();
    await removeLooseBytes(api, daysAgo(1));
    await removeOldScratch(api.files.scratchDir, daysAgo(1));
  });
}
