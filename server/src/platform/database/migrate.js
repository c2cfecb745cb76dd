import { readdir, readFile } from 'node:fs/promises';
import { Migrator, sql } from 'kysely';

const folder = new URL('../../migrations/', import.meta.url);

export async function readMigrations() {
  const names = (await readdir(folder)).filter((name) => name.endsWith('.sql')).sort();
  return Promise.all(
    names.map(async (name) => ({ name, text: await readFile(new URL(name, folder), 'utf8') })),
  );
}

export async function migrate(db) {
  const entries = (await readMigrations()).map(({ name, text }) => [
    name,
    { up: (transaction) => sql.raw(text).execute(transaction) },
  ]);
  const provider = { getMigrations: async () => Object.fromEntries(entries) };
  const { error, results } = await new Migrator({ db, provider }).migrateToLatest();
  if (!error) return;
  const failed = results?.find(({ status }) => status === 'Error');
  throw failed ? new Error(`Migration ${failed.migrationName}: ${error.message}`, { cause: error }) : error;
}
