import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { againstRule, unavailable } from '#platform/refusals.js';
import { REMINDER_GAP_MINUTES } from '#rules/notices/schemas.js';
import { selectReached } from '../alerts/audience.js';
import { alertAbout } from './announce.js';
import { ownNotice } from './writeNotices.js';

/** Runs `read(people, notice)` for the author. The people are today's audience, and anyone who read it. */
async function withReaders(ctx, id, read) {
  const notice = await ctx.db
    .selectFrom('notices')
    .select(['title', 'needsConfirmation', 'remindedAt'])
    .select(['audience', 'departmentId', 'projectId', 'partnerCompanyId'])
    .where('id', '=', id)
    .where('authorId', '=', ctx.user.id)
    .executeTakeFirstOrThrow(unavailable);
  const people = sql`(
    select users.id, users.name, coalesce(partner_companies.name, departments.name) as "group",
      read_at, confirmed_at, reached.user_id is not null as reached,
      (case when ${notice.needsConfirmation} then confirmed_at else read_at end) is not null as done
    from ${selectReached(ctx.db, notice)} reached
    full join (select * from notice_reads where notice_id = ${id}) receipts using (user_id)
    join users on users.id = user_id
    join departments on departments.id = users.department_id
    left join partner_companies on partner_companies.id = users.partner_company_id
    where users.id <> ${ctx.user.id})`.as('people');
  return ctx.elevated(() => read(ctx.db.selectFrom(people), notice));
}

const READER_COLUMNS = ['id', 'name', 'group', 'readAt', 'confirmedAt'];

export const tallyOf = (ctx, id) =>
  withReaders(ctx, id, async (people, { remindedAt }) => {
    const counts = await people
      .select([sql`count(*)`.as('people'), sql`count(read_at)`.as('read')])
      .select(sql`count(confirmed_at)`.as('confirmed'))
      .executeTakeFirstOrThrow();
    return { ...counts, remindedAt };
  });

/** `done` has confirmed, or has read a notice that asks for no more. */
export const listReaders = (ctx, id, { state, ...page }) =>
  withReaders(ctx, id, (people) => {
    const chosen = state === 'all' ? people : people.where('done', '=', state === 'done');
    return pageOf(chosen.select(READER_COLUMNS), page, ['group', 'name', 'id']);
  });

export const everyReader = (ctx, id) =>
  withReaders(ctx, id, async (people, notice) => ({
    notice,
    readers: await people.select(READER_COLUMNS).orderBy('group').orderBy('name').execute(),
  }));

export async function remindTheRest(ctx, id) {
  const notice = await ownNotice(ctx, id);
  if (notice.status !== 'published') throw againstRule('not_published', 'This notice is not published.');
  if (notice.remindedAt && ctx.now - new Date(notice.remindedAt) < REMINDER_GAP_MINUTES * 60_000) {
    throw againstRule('reminded_recently', 'They were reminded less than an hour ago.');
  }
  const waiting = await withReaders(ctx, id, (people) =>
    people
      .select('id')
      .where(sql`reached and not done`)
      .execute(),
  );
  const userIds = waiting.map((person) => person.id);
  await alertAbout(ctx, notice, userIds, notice.needsConfirmation ? 'remindToConfirm' : 'remindToRead');
  await ctx.db.updateTable('notices').set({ remindedAt: ctx.now }).where('id', '=', id).execute();
  return { reminded: userIds.length };
}
