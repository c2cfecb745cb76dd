import { sql } from 'kysely';
import { peopleIn } from '../alerts/audience.js';
import { sendAlert } from '../alerts/sendAlert.js';

export const PUBLISH_JOB = 'notices.publish';

export const linkOf = ({ id }) => `/notices/${id}`;

export const tellDevices = (ctx, userIds) => ctx.live.toUsers(userIds, { topic: 'notices' });

/** The people whom a notice reaches now, apart from its author. */
export async function recipientsOf(ctx, notice) {
  if (notice.status !== 'published') return [];
  return (await peopleIn(ctx, notice)).filter((id) => id !== notice.authorId);
}

export const alertAbout = (ctx, notice, userIds, kind) =>
  sendAlert(ctx, userIds, {
    category: 'notice',
    kind: `notice.${kind}`,
    title: notice.title,
    link: linkOf(notice),
  });

export const firstAlertKind = (notice) => (notice.needsConfirmation ? 'toConfirm' : 'posted');

/** Shows a notice and alerts its audience in one transaction, so that it goes out exactly once. */
export async function publish(ctx, id) {
  const notice = await ctx.db
    .updateTable('notices')
    .set({ status: 'published', publishedAt: ctx.now, publishAt: null })
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirstOrThrow();
  // An author's own notice is never unread for them.
  await ctx.db.insertInto('noticeReads').values({ noticeId: id, userId: notice.authorId }).execute();
  const recipients = await recipientsOf(ctx, notice);
  await alertAbout(ctx, notice, recipients, firstAlertKind(notice));
  tellDevices(ctx, [...recipients, notice.authorId]);
}

/** Deals with one notice whose time has come, and says whether there was one. */
export async function publishNextDue(ctx) {
  const due = await ctx.db
    .selectFrom('notices')
    .select('id')
    .select(
      sql`(select status = 'active' and 'notice.post' = any (roles) from users where id = author_id)`.as(
        'mayPost',
      ),
    )
    .where(sql`status = 'scheduled' and publish_at <= request_time()`)
    .orderBy('publishAt')
    .limit(1)
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!due) return false;
  // Nobody else can see or stop a scheduled notice, so it must not outlive its author's right to post.
  if (due.mayPost) await publish(ctx, due.id);
  else await ctx.db.updateTable('notices').set({ status: 'draft' }).where('id', '=', due.id).execute();
  return true;
}

/** A pin lasts through its last day, by the company's clock. */
export async function unpinExpired(ctx) {
  const unpinned = await ctx.db
    .updateTable('notices')
    .set({ pinned: false, pinnedUntil: null })
    .where(sql`pinned and pinned_until < (select (request_time() at time zone time_zone)::date from company)`)
    .returningAll()
    .execute();
  for (const notice of unpinned) tellDevices(ctx, [...(await recipientsOf(ctx, notice)), notice.authorId]);
}
