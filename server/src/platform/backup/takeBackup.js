import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGzip } from 'node:zlib';
import { sql } from 'kysely';
import { appliedMigrations } from '../database/migrate.js';
import { moveFolderDurably } from '../durable.js';
import { StartError } from '../settings.js';
import { version } from '../version.js';
import { BACKUP_FORMAT, checksumOf, filePath, manifestPath, storedTables, tablePath } from './layout.js';

const UNFINISHED_JOBS = sql`(
  select id, name, data, start_after from pgboss.job where state <= 'active' and name not like '\\_\\_pgboss%'
  union select * from restored_jobs
)`;

/** One line for each row, in PostgreSQL's own text form, which both engines read back exactly. */
async function* linesOf(db, source) {
  await sql`declare dump no scroll cursor for select stored::text as line from ${source} as stored`.execute(
    db,
  );
  for (;;) {
    const { rows } = await sql`fetch 2000 from dump`.execute(db);
    if (rows.length === 0) break;
    yield rows.map(({ line }) => `${JSON.stringify(line)}\n`).join('');
  }
  await sql`close dump`.execute(db);
}

async function dumpDatabase(db, folder) {
  await sql`set local datestyle = 'ISO'; set local timezone = 'UTC'`.execute(db);
  const { rows: queues } = await sql`select from pg_namespace where nspname = 'pgboss'`.execute(db);
  const tables = {};
  for (const { name } of await storedTables(db)) {
    const source = name === 'restored_jobs' && queues.length > 0 ? UNFINISHED_JOBS : sql.id(name);
    const path = tablePath(folder, name);
    await pipeline(linesOf(db, source), createGzip({ level: 3 }), createWriteStream(path));
    tables[name] = await checksumOf(path);
  }
  const files = await db.selectFrom('files').select(['key', 'size']).execute();
  return { migrations: await appliedMigrations(db), tables, files };
}

/**
 * Writes the database as of one moment, and the files that it names, to the new folder `target`.
 * Files can be copied afterwards, because they never change and outlive their rows by a day.
 */
export async function takeBackup({ database, files }, target) {
  if (existsSync(target)) throw new StartError(`${target} already exists. Name a new folder.`);
  if ((await appliedMigrations(database.db)).length === 0)
    throw new StartError('There is no company here to back up.');
  const draft = `${target}.partial`;
  await rm(draft, { recursive: true, force: true });
  try {
    for (const part of [tablePath(draft, '_'), filePath(draft, '_')]) {
      await mkdir(dirname(part), { recursive: true, mode: 0o700 });
    }
    const takenAt = new Date().toISOString();
    const contents = await database.db
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute((db) => dumpDatabase(db, draft));
    for (const { key } of contents.files) await files.copyTo(key, filePath(draft, key));
    await writeFile(
      manifestPath(draft),
      JSON.stringify({ format: BACKUP_FORMAT, version, takenAt, ...contents }),
    );
    await moveFolderDurably(draft, target);
    return { folder: target, fileCount: contents.files.length };
  } finally {
    await rm(draft, { recursive: true, force: true });
  }
}

/** A name for a backup taken now, such as `before-upgrade-2027-01-06T09-30-00Z`. */
export const backupName = (purpose) =>
  `${purpose}-${new Date().toISOString().replace(/\.\d+/, '').replaceAll(':', '-')}`;
