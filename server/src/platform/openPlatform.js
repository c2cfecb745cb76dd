import { join } from 'node:path';
import { sql } from 'kysely';
import { backupName, takeBackup } from './backup/takeBackup.js';
import { migrate } from './database/migrate.js';
import { transactionRunner } from './database/transactions.js';
import { scheduleUpkeep } from './database/upkeep.js';
import { createJobs } from './jobs.js';
import { createLive } from './live.js';
import { relayLiveEvents } from './liveRelay.js';
import { openStorage } from './openStorage.js';
import { notSignedIn } from './refusals.js';

/** Opens the services that every area uses, puts them on `api`, and closes them with it. */
export async function openPlatform(api, settings, clock) {
  const { log } = api;
  const { database, files } = await openStorage(settings, log);
  api.addHook('onClose', database.close);
  await migrate(database.db, async () => {
    if (!database.embedded) return;
    const { folder } = await takeBackup(
      { database, files },
      join(settings.backupDir, backupName('before-upgrade')),
    );
    log.info({ folder }, 'backed up before the upgrade');
  });
  if (database.embedded) api.addHook('onClose', scheduleUpkeep(database.db, log));

  const jobs = createJobs({ database, log });
  api.addHook('onReady', async () => {
    if (database.embedded) return jobs.start();
    // Processes that start together would deadlock while making the queues, so they take turns.
    await database.db.transaction().execute(async (db) => {
      await sql`select pg_advisory_xact_lock(hashtextextended('job queues', 0))`.execute(db);
      await jobs.start();
    });
  });
  api.addHook('onClose', async () => jobs.stop());

  const live = createLive(api.server, async (token) => {
    const identity = api.tokens.read(token);
    if (!identity) throw notSignedIn('not_signed_in', 'Sign in first.');
    return api.asUser(identity, (ctx) => ctx.user);
  });
  // Dropped like a lost signal, so that devices come back by themselves.
  api.addHook('preClose', async () => void live.io.engine.close());
  if (!database.embedded) api.addHook('onClose', relayLiveEvents(live.io, { ...settings, log }));

  const transactions = transactionRunner({ database, clock, live, jobs, log });
  const services = { settings, clock, database, jobs, live, files, ...transactions };
  for (const [name, service] of Object.entries(services)) api.decorate(name, service);
}
