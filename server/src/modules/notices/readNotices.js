import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { unavailable } from '#platform/refusals.js';
import { searchTermsOf } from '#rules/notices/search.js';

// Written into the statement, so that a kept plan can use the partial indexes.
export const isPublished = sql`notices.status = 'published'`;

const MY_RECEIPT = sql`from notice_reads where notice_id = notices.id and user_id = (select my_id())`;

export const isUnread = sql`not exists (select ${MY_RECEIPT})`;
export const awaitsMyConfirmation = sql`
  needs_confirmation and author_id <> (select my_id())
  and not exists (select ${MY_RECEIPT} and confirmed_at is not null)`;

export const selectNotices = (db) =>
  db
    .selectFrom('notices')
    .select(['id', 'title', 'body', 'excerpt', 'status', 'pinned', 'pinnedUntil', 'needsConfirmation'])
    .select(['audience', 'departmentId', 'projectId', 'partnerCompanyId', 'attachments', 'authorId'])
    .select(['publishAt', 'publishedAt', 'editedAt', 'round'])
    .select([
      sql`person_name(author_id)`.as('authorName'),
      sql`(select name from departments where id = author_department_id)`.as('authorDepartment'),
      sql`nullif(concat_ws(' · ',
        (select name from departments where id = department_id),
        (select name from projects where id = project_id),
        (select name from partner_companies where id = partner_company_id)), '')`.as('audienceName'),
      sql`author_id = my_id() or (select read_at ${MY_RECEIPT}) is not null`.as('read'),
      sql`(select confirmed_at ${MY_RECEIPT})`.as('confirmedAt'),
    ]);

const withOwnReceipt = ({ user }, notice) =>
  notice.authorId === user.id ? notice : { ...notice, readBy: notice.read ? [user.id] : [] };

export async function readNotice(ctx, id) {
  const notice = await selectNotices(ctx.db).where('id', '=', id).executeTakeFirstOrThrow(unavailable);
  if (notice.authorId !== ctx.user.id) return withOwnReceipt(ctx, notice);
  const readers = await ctx.elevated(() =>
    ctx.db
      .selectFrom('noticeReads')
      .select('userId')
      .where('noticeId', '=', id)
      .where('userId', '<>', ctx.user.id)
      .orderBy('readAt')
      .execute(),
  );
  return { ...notice, readBy: readers.map((reader) => reader.userId) };
}

const NARROWED = { unread: isUnread, unconfirmed: awaitsMyConfirmation };

export async function listNotices(ctx, { filter, q, ...page }) {
  let query = selectNotices(ctx.db);
  for (const term of searchTermsOf(q)) query = query.where(sql`strpos(search_text, ${term}) > 0`);
  if (NARROWED[filter]) query = query.where(NARROWED[filter]);
  // Unread notices are mostly the newest, and without their count the search would go on through every year.
  if (filter === 'unread') page.atMost = sql`my_unread_notices()`;

  const { items, nextCursor } = await (filter === 'mine'
    ? pageOf(query.where('authorId', '=', ctx.user.id), page, ['createdAt', 'id'], 'desc')
    : pageOf(query.where(isPublished), page, ['pinned', 'publishedAt', 'id'], 'desc'));
  return { items: items.map((notice) => withOwnReceipt(ctx, notice)), nextCursor };
}
