import { readdir, readFile } from 'node:fs/promises';
import { sql } from 'kysely';
import { StartError } from '../settings.js';

const folder = new URL('../../migrations/', import.meta.url);
const MIGRATION_LOCK = 7_140_001;

export async function readMigrations() {
  const names = (await readdir(folder)).filter((name) => name.endsWith('.sql')).sort();
  return Promise.all(
    names.map(async (name) => ({ name, text: await readFile(new URL(name, folder), 'utf8') })),
  );
}

/** The names of the migrations that the database has had: its format. */
export async function appliedMigrations(db) {
  const { rows } =
    await sql`select from pg_tables where (schemaname, tablename) = ('public', 'migrations')`.execute(db);
  if (rows.length === 0) return [];
  return (await db.selectFrom('migrations').select('name').orderBy('name').execute()).map(({ name }) => name);
}

/** The migrations that data of the format `applied` still needs. Data from a newer version is refused. */
export async function pendingMigrations(applied) {
  const known = await readMigrations();
  const unknown = applied.find((name) => !known.some((migration) => migration.name === name));
  if (unknown) {
    throw new StartError(
      `This data was written by a newer version of Work Portal (it has ${unknown}). Nothing was changed. Install that version.`,
    );
  }
  return known.filter(({ name }) => !applied.includes(name));
}

export async function runMigrations(transaction, migrations) {
  await sql`
    create table if not exists migrations (name text primary key, applied_at timestamptz not null default now());
    alter table migrations enable row level security`.execute(transaction);
  for (const { name, text } of migrations) {
    await sql
      .raw(text)
      .execute(transaction)
      .catch((cause) => Promise.reject(new Error(`Migration ${name}: ${cause.message}`, { cause })));
    await transaction.insertInto('migrations').values({ name }).execute();
  }
}

/** Brings the database up to date, all or nothing, and once however many processes start together. */
export async function migrate(db, beforeUpgrade) {
  const applied = await appliedMigrations(db);
  if ((await pendingMigrations(applied)).length === 0) return;
  if (applied.length > 0) await beforeUpgrade?.();
  await db.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(${MIGRATION_LOCK})`.execute(transaction);
    await runMigrations(transaction, await pendingMigrations(await appliedMigrations(transaction)));
  });
}
