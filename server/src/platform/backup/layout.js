import { createHash } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { join } from 'node:path';
import { pipeline } from 'node:stream/promises';
import { sql } from 'kysely';

export const BACKUP_FORMAT = 1;

export const manifestPath = (folder) => join(folder, 'manifest.json');
export const tablePath = (folder, table) => join(folder, 'tables', `${table}.jsonl.gz`);
export const filePath = (folder, key) => join(folder, 'files', key);

export async function checksumOf(path) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(path), hash);
  return hash.digest('hex');
}

/** Every table that holds records, with the columns that can be written. Found, so none is forgotten. */
export async function storedTables(db) {
  const { rows } = await sql`
    select relname as name, array(
      select attname::text from pg_attribute
      where attrelid = pg_class.oid and attnum > 0 and not attisdropped and attgenerated = '' order by attnum
    ) as columns
    from pg_class
    where relnamespace = 'public'::regnamespace and relkind = 'r' and relpersistence = 'p' and relname <> 'migrations'
    order by 1`.execute(db);
  return rows;
}
