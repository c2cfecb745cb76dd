import { sql } from 'kysely';
import { invalidField } from '#platform/refusals.js';

const NAMED_IN = { departmentId: 'departments', projectId: 'projects', partnerCompanyId: 'partnerCompanies' };

/** A query for the `userId` of the active people whom an audience reaches now. Run it elevated. */
export function selectReached(db, audience) {
  const parts = ['audience', ...Object.keys(NAMED_IN)].map((part) => [part, audience[part] ?? null]);
  return db
    .selectFrom('audiencePeople')
    .select('userId')
    .where((eb) => eb.and(Object.fromEntries(parts)));
}

export async function peopleIn(ctx, audience) {
  const query = sql`select to_json(array${selectReached(ctx.db, audience)}) as ids`;
  return (await ctx.elevated(() => query.execute(ctx.db))).rows[0].ids;
}

/** An input's four audience columns. What it names must exist, and a project must be one of the caller's. */
export async function checkedAudience(ctx, input) {
  const columns = { audience: input.audience };
  for (const [field, table] of Object.entries(NAMED_IN)) {
    const id = (columns[field] = input[field] ?? null);
    if (id && !(await ctx.db.selectFrom(table).select('id').where('id', '=', id).executeTakeFirst())) {
      throw invalidField(field, 'audience_unknown', 'This is not one that you can address.');
    }
  }
  return columns;
}
