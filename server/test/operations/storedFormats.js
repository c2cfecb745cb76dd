import { createHash } from 'node:crypto';
import { fileURLToPath } from 'node:url';
import { readMigrations } from '#platform/database/migrate.js';

export const FORMATS = fileURLToPath(new URL('formats', import.meta.url));

export const migrationChecksums = async () =>
  Object.fromEntries(
    (await readMigrations()).map(({ name, text }) => [name, createHash('sha256').update(text).digest('hex')]),
  );
