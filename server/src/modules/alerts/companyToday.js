import { sql } from 'kysely';

/** The date by the company's clock, now or at another instant. */
export async function companyToday(ctx, at = ctx.now) {
  const { rows } = await sql`
    select (${at}::timestamptz at time zone ${ctx.user.timeZone}::text)::date as today`.execute(ctx.db);
  return rows[0].today;
}
