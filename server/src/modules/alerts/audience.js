import { sql } from 'kysely';
import { invalidField } from '#platform/refusals.js';

const NAMED_IN = { departmentId: 'departments', projectId: 'projects', partnerCompanyId: 'partnerCompanies' };

/** The ids of the active people whom an audience reaches now. */
export async function peopleIn(ctx, { audience, departmentId, projectId, partnerCompanyId }) {
  const { rows } = await ctx.elevated(() =>
    sql`
      select array(
        select user_id from audience_people
        where audience_key = audience_key(${audience}, ${departmentId}, ${projectId}, ${partnerCompanyId})
      ) as ids`.execute(ctx.db),
  );
  return rows[0].ids;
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
