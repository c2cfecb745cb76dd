import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, readdir, rename, rm, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import pg from 'pg';
import { readMigrations } from '#platform/database/migrate.js';
import { readSettings } from '#platform/settings.js';
import { buildServer } from '../../src/buildServer.js';

const cache = fileURLToPath(new URL('../../../.cache/databases', import.meta.url));

/** A migrated, empty database saved as a file, which opens several times faster than making one. */
export async function emptySnapshot() {
  const hash = createHash('sha256')
    .update(JSON.stringify(await readMigrations()))
    .digest('hex');
  const path = join(cache, `${hash}.tar`);
  if (existsSync(path)) return path;

  const dataDir = join(dirname(cache), randomUUID());
  const api = await buildServer({ ...readSettings({ DATA_DIR: dataDir, LOG_LEVEL: 'error' }), inMemory: {} });
  await api.jobs.stop();
  await writeFile(join(dataDir, 'snapshot'), await api.database.embedded.takeSnapshot());
  await api.close();

  await mkdir(cache, { recursive: true });
  const outdated = (await readdir(cache)).filter((name) => !name.startsWith(hash));
  for (const name of outdated) await rm(join(cache, name), { force: true });
  await rename(join(dataDir, 'snapshot'), path);
  await rm(dataDir, { recursive: true });
  return path;
}

export async function onServer(connectionString, statement) {
  const client = new pg.Client({ connectionString });
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A database of its own on the PostgreSQL server at `serverUrl`. */
export async function scratchPostgres(serverUrl) {
  const name = `portal_${randomUUID().replaceAll('-', '')}`;
  await onServer(serverUrl, `create database ${name}`);
  return {
    databaseUrl: Object.assign(new URL(serverUrl), { pathname: name }).href,
    drop: () => onServer(serverUrl, `drop database ${name} with (force)`),
  };
}
