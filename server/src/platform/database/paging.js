import { sql } from 'kysely';
import { invalidField } from '../refusals.js';

export const badCursor = () => invalidField('cursor', 'bad_cursor', 'Pass a nextCursor from this same list.');

function readCursor(cursor, length) {
  try {
    const values = JSON.parse(Buffer.from(cursor, 'base64url'));
    if (Array.isArray(values) && values.length === length) return values;
  } catch {
    // Refused below.
  }
  throw badCursor();
}

// It is each row's last field, and deleting that is far quicker than copying the rest.
function withoutKey(row) {
  delete row.pageKey;
  return row;
}

const keysOf = (by) => by.map((key) => (typeof key === 'string' ? sql.ref(key) : key));

/** Narrows `query` to the rows of a page and one more, which tells whether there is a next. */
export function withinPage(query, { limit, cursor }, by, direction = 'asc') {
  const keys = keysOf(by);
  const ordered = keys.reduce((page, key) => page.orderBy(key, direction), query).limit(limit + 1);
  if (!cursor) return ordered;
  const beyond = sql.raw(direction === 'asc' ? '>' : '<');
  return ordered.where(sql`(${sql.join(keys)}) ${beyond} (${sql.join(readCursor(cursor, keys.length))})`);
}

/**
 * One page of `query` as `{items, nextCursor}`, by keyset, so late pages cost the same as the first.
 * `by` names columns (or SQL expressions) that are never null and are unique together.
 * `atMost` is SQL for how many rows there can be, so that the search ends once it has found them.
 */
export async function pageOf(query, { limit, cursor, atMost }, by, direction) {
  // As text, which keeps the microseconds that a JavaScript date would lose.
  const key = sql`json_build_array(${sql.join(keysOf(by).map((part) => sql`(${part})::text`))})::text`;
  let page = withinPage(query.select(key.as('pageKey')), { limit, cursor }, by, direction);
  if (atMost) page = page.clearLimit().limit(sql`least(${limit + 1}, ${atMost})`);
  const rows = await page.execute();
  const last = rows.length > limit && rows[limit - 1].pageKey;
  return {
    items: rows.slice(0, limit).map(withoutKey),
    nextCursor: last ? Buffer.from(last).toString('base64url') : null,
  };
}
