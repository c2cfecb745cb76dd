import { sql } from 'kysely';
import { againstRule, forbidden, invalidField } from '#platform/refusals.js';
import { leaveCharges } from '#rules/approvals/leave.js';
import { audit } from '../accounts/audit.js';
import { readUser } from '../accounts/users.js';
import { daysOffIn } from '../schedule/events/readEvents.js';

/** Whatever reads a person's leave in order to change it takes this first, so nothing is overdrawn. */
export const lockLeaveOf = (ctx, userId) =>
  sql`select pg_advisory_xact_lock(hashtextextended(${`leave ${userId}`}, 0))`.execute(ctx.db);

/** The caller must have checked that they may see this person: pending requests are read past the policy. */
async function balanceOf(ctx, userId, year) {
  const { rows } = await ctx.elevated(() =>
    sql`
      select coalesce(max(granted), 0) as granted, coalesce(max(used), 0) as used, (
        select coalesce(sum((charges ->> ${String(year)})::numeric), 0) from approvals
        where requester_id = ${userId} and type = 'leave' and status = 'pending'
      ) as pending
      from leave_balances where user_id = ${userId} and year = ${year}`.execute(ctx.db),
  );
  const [{ granted, used, pending }] = rows;
  return { userId, year, granted, used, pending, remaining: granted - used - pending };
}

export async function readBalance(ctx, { userId, year }) {
  await readUser(ctx, userId);
  return balanceOf(ctx, userId, year);
}

export async function grantLeave(ctx, { userId, year }, granted) {
  const person = await readUser(ctx, userId);
  if (
    !ctx.user.roles.includes('company.admin') &&
    (userId === ctx.user.id || person.roles.includes('company.admin'))
  ) {
    throw forbidden('company_admin_sets_leave', 'Only a company admin can set this leave balance.');
  }
  await lockLeaveOf(ctx, userId);
  const { used, pending } = await balanceOf(ctx, userId, year);
  if (granted < used + pending) {
    const taken = used + pending;
    throw againstRule('leave_taken', `${taken} days are already used or asked for.`, { taken });
  }
  await ctx.db
    .insertInto('leaveBalances')
    .values({ userId, year, granted })
    .onConflict((conflict) => conflict.columns(['userId', 'year']).doUpdateSet({ granted }))
    .execute();
  await audit(ctx, 'leave_granted', person.loginId, { year, granted });
  ctx.live.toUsers([userId], { topic: 'leave' });
  return balanceOf(ctx, userId, year);
}

/** What these dates would cost the caller, year by year. */
export async function quoteLeave(ctx, dates) {
  const { workWeek } = await ctx.db.selectFrom('company').select('workWeek').executeTakeFirst();
  const charges = leaveCharges(dates, {
    workWeek,
    daysOff: await daysOffIn(ctx, dates.startDate, dates.endDate),
  });
  const years = [];
  for (const [year, days] of Object.entries(charges)) {
    years.push({
      year: Number(year),
      days,
      remaining: (await balanceOf(ctx, ctx.user.id, Number(year))).remaining,
    });
  }
  return { days: years.reduce((sum, { days }) => sum + days, 0), years };
}

export const leaveBetween = (ctx, from, to) =>
  ctx.db
    .selectFrom('approvals')
    .where((eb) => eb.and({ requesterId: ctx.user.id, type: 'leave' }))
    .where(sql`status in ('pending', 'approved') and last_day >= ${from} and first_day <= ${to}`);

/** The columns of a leave request, once it is known to fit. */
export async function checkedLeave(ctx, fields) {
  const { startDate, endDate } = fields;
  await lockLeaveOf(ctx, ctx.user.id);
  const { days, years } = await quoteLeave(ctx, fields);
  if (days === 0)
    throw invalidField('fields.startDate', 'no_working_day', 'These dates have no working day.');

  const short = years.find((year) => year.days > year.remaining);
  if (short) {
    const message = `This takes ${short.days} days of ${short.year}, and you have ${short.remaining} left.`;
    throw againstRule('not_enough_leave', message, short);
  }
  const other = await leaveBetween(ctx, startDate, endDate).select('title').executeTakeFirst();
  if (other) throw againstRule('leave_overlaps', `These dates overlap your request "${other.title}".`, other);

  const charges = JSON.stringify(Object.fromEntries(years.map(({ year, days }) => [year, days])));
  return { fields: { ...fields, days }, firstDay: startDate, lastDay: endDate, charges };
}

export async function chargeLeave(ctx, { requesterId, charges }) {
  await ctx.elevated(() =>
    sql`
      update leave_balances set used = used + charge.value::numeric
      from jsonb_each_text(${JSON.stringify(charges)}) charge
      where user_id = ${requesterId} and year = charge.key::integer`.execute(ctx.db),
  );
  ctx.live.toUsers([requesterId], { topic: 'events' });
}
