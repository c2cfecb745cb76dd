import { sql } from 'kysely';
import { invalidField } from '../refusals.js';

function readCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (Array.isArray(values) && values.length === length) return values;
  } catch {
    // Refused below.
  }
  throw invalidField('cursor', 'bad_cursor', 'Pass a nextCursor from this same list.');
}

/**
 * One page of `query` as `{items, nextCursor}`, by keyset, so late pages cost the same as the first.
 * `by` names columns (or SQL expressions) that are never null and are unique together.
 */
export async function pageOf(query, { limit, cursor }, by, direction = 'asc') {
  const keys = by.map((key) => (typeof key === 'string' ? sql.ref(key) : key));
  // As text, which keeps the microseconds that a JavaScript date would lose.
  let page = query.select(
    sql`json_build_array(${sql.join(keys.map((key) => sql`(${key})::text`))})::text`.as('pageKey'),
  );
  for (const key of keys) page = page.orderBy(key, direction);
  if (cursor) {
    const beyond = sql.raw(direction === 'asc' ? '>' : '<');
    page = page.where(sql`(${sql.join(keys)}) ${beyond} (${sql.join(readCursor(cursor, keys.length))})`);
  }
  const rows = await page.limit(limit + 1).execute();
  const last = rows.length > limit && rows[limit - 1].pageKey;
  return {
    items: rows.slice(0, limit).map(({ pageKey, ...item }) => item),
    nextCursor: last ? Buffer.from(last).toString('base64url') : null,
  };
}
