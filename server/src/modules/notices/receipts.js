import { sql } from 'kysely';
import { againstRule } from '#platform/refusals.js';
import { readAlertsAbout } from '../alerts/inbox.js';
import { linkOf, tellDevices } from './announce.js';
import { isPublished, isUnread, readNotice } from './readNotices.js';

function tellOfReceipts(ctx, notices) {
  tellDevices(ctx, [ctx.user.id]);
  ctx.live.toUsers([...new Set(notices.map((notice) => notice.authorId))], { topic: 'noticeReaders' });
}

async function record(ctx, notice, confirmedAt) {
  await sql`
    insert into notice_reads (notice_id, user_id, confirmed_at) values (${notice.id}, my_id(), ${confirmedAt})
    on conflict (user_id, notice_id)
    do update set confirmed_at = coalesce(notice_reads.confirmed_at, excluded.confirmed_at)`.execute(ctx.db);
  await readAlertsAbout(ctx, linkOf(notice));
  tellOfReceipts(ctx, [notice]);
  return readNotice(ctx, notice.id);
}

// A receipt may have waited for a signal while the author changed the text and asked for a new reading.
const sawThisText = (notice, receipt) => (receipt?.round ?? notice.round) === notice.round;

export async function markRead(ctx, id, receipt) {
  const notice = await readNotice(ctx, id);
  return notice.status === 'published' && sawThisText(notice, receipt) ? record(ctx, notice, null) : notice;
}

export async function confirmNotice(ctx, id, receipt) {
  const notice = await readNotice(ctx, id);
  if (!notice.needsConfirmation || notice.authorId === ctx.user.id) {
    throw againstRule('nothing_to_confirm', 'This notice does not ask you to confirm.');
  }
  if (!sawThisText(notice, receipt)) {
    throw againstRule('notice_changed', 'This notice has changed. Read it again, then confirm.');
  }
  return record(ctx, notice, ctx.now);
}

/** Leaves those that ask for a confirmation, which have to be opened. */
export async function markAllRead(ctx) {
  const { rows } = await sql`
    with unread as (
      select id, author_id from notices where ${isPublished} and not needs_confirmation and ${isUnread}
    ), marked as (
      insert into notice_reads (notice_id, user_id) select id, my_id() from unread on conflict do nothing
    )
    select * from unread`.execute(ctx.db);
  await readAlertsAbout(ctx, rows.map(linkOf));
  tellOfReceipts(ctx, rows);
  return { marked: rows.length };
}
