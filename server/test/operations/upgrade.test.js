import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { appliedMigrations, readMigrations, runMigrations } from '#platform/database/migrate.js';
import { openStorage } from '#platform/openStorage.js';
import { readSettings } from '#platform/settings.js';
import { workshop } from '#testkit/command.js';
import { buildServer } from '../../src/buildServer.js';

test('an upgrade backs up first and runs once, and data from a newer version is refused untouched', async (t) => {
  const settings = readSettings({ DATA_DIR: await workshop(t).folder(), LOG_LEVEL: 'error' });
  async function inDatabase(work) {
    const { database, close } = await openStorage(settings);
    return database.db.transaction().execute(work).finally(close);
  }
  const all = await readMigrations();
  await inDatabase(async (db) => {
    await runMigrations(db, all.slice(0, -1));
    await db.insertInto('partnerCompanies').values({ name: 'Kept' }).execute();
  });

  for (let start = 0; start < 2; start += 1) await (await buildServer(settings)).close();
  const backups = await readdir(settings.backupDir);
  assert.match(backups.join(), /^before-upgrade-[^,]+$/);
  const manifest = JSON.parse(await readFile(join(settings.backupDir, backups[0], 'manifest.json')));
  assert.equal(manifest.migrations.length, all.length - 1);

  const state = async (db) => [
    await appliedMigrations(db),
    await db.selectFrom('partnerCompanies').select('name').execute(),
  ];
  await inDatabase((db) => sql`insert into migrations (name) values ('999-later.sql')`.execute(db));
  await assert.rejects(buildServer(settings), /newer version of Work Portal \(it has 999-later.sql\)/);
  assert.deepEqual(await inDatabase(state), [
    [...all.map(({ name }) => name), '999-later.sql'],
    [{ name: 'Kept' }],
  ]);
});
