import { createReadStream, existsSync } from 'node:fs';
import { copyFile, readFile, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { createGunzip } from 'node:zlib';
import { sql } from 'kysely';
import { appliedMigrations, pendingMigrations, readMigrations, runMigrations } from '../database/migrate.js';
import { StartError } from '../settings.js';
import { BACKUP_FORMAT, checksumOf, filePath, manifestPath, storedTables, tablePath } from './layout.js';
import { backupName, takeBackup } from './takeBackup.js';

const BATCH_CHARACTERS = 1_000_000;

async function readWholeBackup(folder) {
  if (!existsSync(manifestPath(folder)))
    throw new StartError(`${folder} is not a backup: it has no manifest.json.`);
  const manifest = JSON.parse(await readFile(manifestPath(folder), 'utf8'));
  if (manifest.format > BACKUP_FORMAT)
    throw new StartError('This backup is from a newer version of Work Portal.');
  const damaged = (path) =>
    new StartError(`The backup is damaged: ${path} is missing or changed. Nothing was restored.`);

  for (const [table, checksum] of Object.entries(manifest.tables)) {
    const path = tablePath(folder, table);
    if (!existsSync(path) || (await checksumOf(path)) !== checksum) throw damaged(path);
  }
  for (const { key, size } of manifest.files) {
    const path = filePath(folder, key);
    if (!existsSync(path) || (await stat(path)).size !== size) throw damaged(path);
  }
  return manifest;
}

async function* batchesIn(path) {
  let batch = [];
  let size = 0;
  for await (const line of createInterface({ input: createReadStream(path).pipe(createGunzip()) })) {
    batch.push(JSON.parse(line));
    size += line.length;
    if (size < BATCH_CHARACTERS) continue;
    yield batch;
    [batch, size] = [[], 0];
  }
  yield batch;
}

async function loadTable(db, folder, { name, columns }) {
  const table = sql.id('public', name);
  const list = sql.join(columns.map((column) => sql.id(column)));
  // The migrations may have put first rows here, and triggers have already had their effect on the backup.
  await sql`truncate ${table}; alter table ${table} disable trigger user`.execute(db);
  for await (const batch of batchesIn(tablePath(folder, name))) {
    await sql`
      insert into ${table} (${list}) overriding system value
      select ${list} from unnest(${batch}::${table}[])`.execute(db);
  }
  await sql`alter table ${table} enable trigger user`.execute(db);

  for (const column of columns) {
    const sequence = sql`pg_get_serial_sequence(${name}, ${column})`;
    const { rows } = await sql`select where ${sequence} is not null`.execute(db);
    if (rows.length > 0)
      await sql`select setval(${sequence}, max(${sql.id(column)})) from ${table}`.execute(db);
  }
}

/** Foreign keys come off while loading, since tables refer to each other in circles. */
async function loadTables(db, folder) {
  const { rows: keys } = await sql`
    select format('alter table %s drop constraint %I', conrelid::regclass, conname) as off,
           format('alter table %s add constraint %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) as back
    from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`.execute(db);
  for (const { off } of keys) await sql.raw(off).execute(db);
  for (const table of await storedTables(db)) await loadTable(db, folder, table);
  for (const { back } of keys) await sql.raw(back).execute(db);
}

async function makeRoom(storage, { replace, backupDir }) {
  const { db, embedded } = storage.database;
  const { rows: others } = await sql`
    select from pg_stat_activity
    where datname = current_database() and backend_type = 'client backend' and pid <> pg_backend_pid()`.execute(
    db,
  );
  if (!embedded && others.length > 0)
    throw new StartError('Stop every server that uses this database, then restore.');

  if ((await appliedMigrations(db)).length === 0) {
    if ((await storedTables(db)).length > 0)
      throw new StartError("This database holds another program's tables.");
  } else if (await db.selectFrom('company').select('name').executeTakeFirst()) {
    if (!replace)
      throw new StartError('A company is already here. Add --replace to back it up and replace it.');
    return (await takeBackup(storage, join(backupDir, backupName('before-restore')))).folder;
  }
}

/** Replaces the database with the backup in `folder`, all or nothing, and brings it up to this version. */
export async function restoreBackup(storage, folder, options) {
  const manifest = await readWholeBackup(folder);
  const upgrades = await pendingMigrations(manifest.migrations);
  const replacedKeptIn = await makeRoom(storage, options);

  const { database, files } = storage;
  for (const { key } of manifest.files) {
    const path = files.scratchPath();
    await copyFile(filePath(folder, key), path);
    await files.putAs(key, path);
  }

  const ofBackup = (await readMigrations()).filter(({ name }) => manifest.migrations.includes(name));
  await database.db.transaction().execute(async (db) => {
    await sql`drop schema if exists pgboss, public cascade; create schema public`.execute(db);
    await runMigrations(db, ofBackup);
    await loadTables(db, folder);
    await runMigrations(db, upgrades);
    // Devices that were ahead of the backup see the new epoch, fetch afresh and keep their unsent work.
    await sql`update company set epoch = gen_random_uuid()`.execute(db);
  });
  await sql`analyze`.execute(database.db);
  return { takenAt: manifest.takenAt, replacedKeptIn };
}
