import { sql } from 'kysely';

const snakeCase = (name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`);

function valueText(name) {
  const column = `"${snakeCase(name)}"`;
  if (name.endsWith('At')) return `iso(${column})`;
  return /(weight|capacity)Kg$/i.test(name) ? `${column}::float8` : column;
}

/** A column as the API writes it, for JSON that is built in SQL. Its name tells its kind. */
export const jsonValue = (name) => sql.raw(valueText(name));

/** A selection for busy lists: the database writes a row's JSON much faster than the driver reads its fields. */
export function jsonRow(columns) {
  const fields = columns.map((name) => `${valueText(name)} as "${name}"`);
  return sql.raw(`(select row_to_json(item)::text from (select ${fields}) item)`).as('json');
}

/**
 * Hundreds of rows, in no order. They cross in groups: the columns in which most are `alike` once for each
 * group, and their `own` columns as arrays.
 */
export async function readInBulk(query, { own, alike }) {
  const arrays = own.map((name) => sql`to_json(array_agg(${jsonValue(name)}))`.as(name));
  const groups = await query.select(alike).select(arrays).groupBy(alike).execute();
  return groups.flatMap((group) =>
    group[own[0]].map((_, index) => {
      const row = { ...group };
      for (const name of own) row[name] = group[name][index];
      return row;
    }),
  );
}

/** A page of `jsonRow`s as the text of the answer. */
export const pageText = ({ items, nextCursor }) =>
  `{"items":[${items.map(({ json }) => json)}],"nextCursor":${JSON.stringify(nextCursor)}}`;
