import { sql } from 'kysely';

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
