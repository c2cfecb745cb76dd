import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { sql } from 'kysely';
import { openStorage } from '#platform/openStorage.js';
import { readSettings } from '#platform/settings.js';
import { runCommand, workshop } from '#testkit/command.js';
import { setUp, startCompany } from '#testkit/company.js';
import { scratchPostgres } from '#testkit/databases.js';
import { needsPostgres, needsS3, startPostgres, startS3 } from '#testkit/services.js';
import { apiClient } from '../../src/demo/apiClient.js';

async function succeed(args, env) {
  const { status, output } = await runCommand(args, env);
  assert.equal(status, 0, output);
}

/** A digest of every row and file, read in another way than the backup reads them. */
async function contentsOf(env) {
  const { database, files, close } = await openStorage(readSettings(env));
  const contents = {};
  await database.db.transaction().execute(async (db) => {
    await sql`set local timezone = 'UTC'`.execute(db);
    const { rows: tables } = await sql`
      select relname from pg_class where relnamespace = 'public'::regnamespace and relkind = 'r'
        and relpersistence = 'p' and relname not in ('migrations', 'restored_jobs')`.execute(db);
    for (const { relname } of tables) {
      const { rows } = await sql`
        select count(*) || ' ' || md5(coalesce(string_agg(line, '' order by line), '')) as digest
        from (select md5((to_jsonb(stored) - 'epoch')::text) as line from ${sql.id(relname)} stored) lines`.execute(
        db,
      );
      contents[relname] = rows[0].digest;
    }
    for (const { key } of await db.selectFrom('files').select('key').execute()) {
      contents[key] = createHash('md5')
        .update(await buffer(await files.read(key)))
        .digest('hex');
    }
  });
  await close();
  return contents;
}

test('the demo company is the same after backup, wipe and restore', async (t) => {
  const shop = workshop(t);
  const backups = await shop.folder();
  const source = { DATA_DIR: await shop.folder() };
  const demo = await shop.start(source, { args: ['demo'] });
  await succeed(['backup', join(backups, 'embedded')], source);
  await demo.stop();
  const original = await contentsOf(source);
  assert.doesNotMatch(original.members, /^0 /);
  assert.doesNotMatch(original.files, /^0 /);
  await rm(source.DATA_DIR, { recursive: true });

  async function restores(backup, settings) {
    const env = { DATA_DIR: await shop.folder(), ...settings };
    await succeed(['restore', join(backups, backup)], env);
    assert.deepEqual(await contentsOf(env), original);
    return env;
  }

  await t.test('on the embedded database', () => restores('embedded'));

  await t.test(
    'on PostgreSQL with S3, and from there on both',
    needsPostgres.skip ? needsPostgres : needsS3,
    async () => {
      const [postgres, s3] = await Promise.all([startPostgres(), startS3()]);
      shop.afterwards(postgres.close);
      shop.afterwards(s3.close);
      const newDatabase = async () => ({ DATABASE_URL: (await scratchPostgres(postgres.url)).databaseUrl });
      await succeed(
        ['backup', join(backups, 'postgres')],
        await restores('embedded', { ...(await newDatabase()), ...s3.env }),
      );
      await restores('postgres', await newDatabase());
      await restores('postgres');
    },
  );
});

test('a restore replaces a company only when told to, and devices carry on under a new epoch', async (t) => {
  const shop = workshop(t);
  const env = { DATA_DIR: await shop.folder() };
  const backup = join(await shop.folder(), 'backup');
  const server = await shop.start(env);
  const admin = await setUp(server);
  const project = await admin.post('/projects', { code: 'A', name: 'A', client: 'A' });
  const { key } = await admin.upload('/files', { name: 'a.txt', bytes: 'kept' });
  await succeed(['backup', backup], env);

  await admin.post('/projects', { code: 'B', name: 'B', client: 'B' });
  const ahead = await admin.post('/auth/refresh', await admin.post('/auth/refresh', admin.session));
  assert.match((await runCommand(['restore', backup, '--replace'], env)).output, /^Another server is using/);
  await server.stop();
  assert.match((await runCommand(['restore', backup], env)).output, /^A company is already here/);
  await succeed(['restore', backup, '--replace'], env);
  assert.match((await readdir(join(env.DATA_DIR, 'backups'))).join(), /before-restore/);

  const { url } = await shop.start(env);
  const session = await apiClient(url).post('/auth/refresh', ahead);
  const device = apiClient(url, session);
  assert.notEqual(session.user.company.epoch, admin.company.epoch);
  assert.deepEqual(
    (await device.get('/projects')).items.map(({ id }) => id),
    [project.id],
  );
  assert.equal(String(await device.download(key)), 'kept');
  await device.post('/projects', { code: 'B', name: 'B', client: 'B' });

  await rm(join(backup, 'files', key));
  assert.match(
    (await runCommand(['restore', backup], { DATA_DIR: await shop.folder() })).output,
    /^The backup is damaged/,
  );
});

test('the embedded database is backed up once a day, a week is kept, and old uploads are freed', async (t) => {
  const company = await startCompany({ postgresUrl: null });
  t.after(company.close);
  const { api, admin, clock, settings } = company;
  const { key } = await admin.upload('/files', { name: 'a.txt', bytes: 'never attached' });
  const stored = () => readdir(join(settings.dataDir, 'files', key.slice(0, 2)));

  for (let day = 1; day <= 9; day += 1) {
    for (const hour of ['00', '23']) {
      clock.set(`2040-03-0${day}T${hour}:35:00+09:00`);
      await api.jobs.run('daily-backup');
    }
  }
  const week = [3, 4, 5, 6, 7, 8, 9].map((day) => `daily-2040-03-0${day}`);
  assert.deepEqual(
    (await readdir(settings.backupDir)).filter((name) => name > 'daily-2040'),
    week,
  );

  clock.reset();
  clock.advance(30 * 24 * 3600_000);
  await api.jobs.run('housekeeping');
  assert.deepEqual(await stored(), [key]);
  clock.advance(61 * 24 * 3600_000);
  await api.jobs.run('housekeeping');
  assert.deepEqual(await stored(), []);
  assert.deepEqual(await readdir(join(settings.backupDir, week[0], 'files')), [key]);
});
