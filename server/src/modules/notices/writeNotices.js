import { attachFiles } from '#platform/files/records.js';
import { againstRule, invalidField, parseInput, unavailable } from '#platform/refusals.js';
import { dateIn } from '#rules/common/dates.js';
import { plainTextOf } from '#rules/notices/formatting.js';
import { noticeInput } from '#rules/notices/schemas.js';
import { searchTextOf } from '#rules/notices/search.js';
import { audit } from '../accounts/audit.js';
import { checkedAudience } from '../alerts/audience.js';
import { removeAlertsAbout, retitleAlertsAbout } from '../alerts/inbox.js';
import {
  alertAbout,
  firstAlertKind,
  linkOf,
  publish,
  PUBLISH_JOB,
  recipientsOf,
  tellDevices,
} from './announce.js';
import { readNotice } from './readNotices.js';

const EXCERPT_LENGTH = 200;
// A time chosen to the minute may pass while the request is on its way.
const GRACE_MS = 120_000;

const itemOf = ({ id }) => ({ type: 'notice', id });
const keysOf = (notice) => notice.attachments.map((file) => file.key);

const update = (ctx, id, values) =>
  ctx.db.updateTable('notices').set(values).where('id', '=', id).returningAll().executeTakeFirstOrThrow();

/** Locks the notice. The policies give it to its author only. */
export const ownNotice = (ctx, id) =>
  ctx.db
    .selectFrom('notices')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(unavailable);

function checkDates(ctx, { draft, pinned, pinnedUntil, publishAt }) {
  if (draft) return;
  if (publishAt && ctx.now - new Date(publishAt) > GRACE_MS) {
    throw invalidField('publishAt', 'publish_time_past', 'That time has passed. Choose a later one.');
  }
  if (pinned && pinnedUntil && pinnedUntil < dateIn(publishAt ?? ctx.now, ctx.user.timeZone)) {
    throw invalidField('pinnedUntil', 'pin_ends_early', 'The pin would end before the notice is published.');
  }
}

function contentOf({ title, body, pinned, pinnedUntil, needsConfirmation }) {
  const plain = plainTextOf(body);
  return {
    title,
    body,
    pinned,
    pinnedUntil: (pinned && pinnedUntil) || null,
    needsConfirmation,
    excerpt: Array.from(plain).slice(0, EXCERPT_LENGTH).join(''),
    searchText: searchTextOf(title, plain),
  };
}

const attach = async (ctx, notice, keys) => JSON.stringify(await attachFiles(ctx, itemOf(notice), keys));

/** Leaves an unpublished notice as a draft, schedules it, or publishes it. */
async function release(ctx, { id }, { draft, publishAt = null }) {
  if (!draft && !(new Date(publishAt) > ctx.now)) return publish(ctx, id);
  await update(ctx, id, { status: draft ? 'draft' : 'scheduled', publishAt });
  if (!draft) await ctx.jobs.send(PUBLISH_JOB, {}, { startAfter: new Date(publishAt) });
  tellDevices(ctx, [ctx.user.id]);
}

export async function addNotice(ctx, input) {
  checkDates(ctx, input);
  const author = { authorId: ctx.user.id, authorDepartmentId: ctx.user.departmentId };
  const notice = await ctx.db
    .insertInto('notices')
    .values({ ...contentOf(input), ...(await checkedAudience(ctx, input)), ...author, status: 'draft' })
    .returning('id')
    .executeTakeFirstOrThrow();
  if (input.attachmentKeys.length > 0) {
    await update(ctx, notice.id, { attachments: await attach(ctx, notice, input.attachmentKeys) });
  }
  await release(ctx, notice, input);
  return readNotice(ctx, notice.id);
}

async function announceEdit(ctx, before, after, announceAgain) {
  const wording = (notice) => JSON.stringify([notice.title, notice.body, keysOf(notice)]);
  if (wording(before) !== wording(after)) await update(ctx, after.id, { editedAt: ctx.now });

  const earlier = new Set(await recipientsOf(ctx, before));
  const recipients = await recipientsOf(ctx, after);
  const added = recipients.filter((id) => !earlier.has(id));
  const kept = recipients.filter((id) => earlier.has(id));
  await removeAlertsAbout(ctx, linkOf(after), { keep: announceAgain ? [] : kept });
  if (before.title !== after.title) await retitleAlertsAbout(ctx, linkOf(after), after.title);

  await alertAbout(ctx, after, added, firstAlertKind(after));
  if (announceAgain) {
    await update(ctx, after.id, { round: after.round + 1, remindedAt: null });
    await ctx.elevated(() =>
      ctx.db
        .deleteFrom('noticeReads')
        .where('noticeId', '=', after.id)
        .where('userId', '<>', after.authorId)
        .execute(),
    );
    await alertAbout(ctx, after, kept, 'updated');
  } else if (after.needsConfirmation && !before.needsConfirmation) {
    await alertAbout(ctx, after, kept, 'toConfirm');
  }
  tellDevices(ctx, [...earlier, ...added, after.authorId]);
}

export async function editNotice(ctx, id, { announceAgain, ...changes }) {
  const before = await ownNotice(ctx, id);
  if (before.status === 'withdrawn') throw againstRule('notice_withdrawn', 'This notice was withdrawn.');
  const current = { ...before, attachmentKeys: keysOf(before), draft: before.status === 'draft' };
  const input = parseInput(noticeInput, { ...current, ...changes });
  const published = before.status === 'published';
  if (published && (input.draft || input.publishAt)) {
    throw againstRule('already_published', 'This notice is already published.');
  }
  checkDates(ctx, input);

  const after = await update(ctx, id, {
    ...contentOf(input),
    ...(await checkedAudience(ctx, input)),
    attachments: await attach(ctx, before, input.attachmentKeys),
  });
  await (published ? announceEdit(ctx, before, after, announceAgain) : release(ctx, after, input));
  return readNotice(ctx, id);
}

/** By its author, or by a company admin who can read it, since the author may have left. */
export async function withdrawNotice(ctx, id) {
  const seen = await readNotice(ctx, id);
  if (seen.authorId !== ctx.user.id && !ctx.user.roles.includes('company.admin')) throw unavailable();
  if (!seen.publishedAt) throw againstRule('not_published', 'This notice is not published.');
  const withdrawn = { status: 'withdrawn', pinned: false, pinnedUntil: null };
  if (seen.status === 'published') {
    await ctx.elevated(() => update(ctx, id, withdrawn));
    await removeAlertsAbout(ctx, linkOf(seen));
    await audit(ctx, 'notice.withdrawn', seen.authorName, { noticeId: id });
    tellDevices(ctx, [...(await recipientsOf(ctx, seen)), seen.authorId]);
  }
  return { ...seen, ...withdrawn };
}

export async function discardNotice(ctx, id) {
  const notice = await ownNotice(ctx, id);
  if (notice.publishedAt) throw againstRule('already_published', 'This notice is already published.');
  await attachFiles(ctx, itemOf(notice), []);
  await ctx.db.deleteFrom('notices').where('id', '=', id).execute();
  tellDevices(ctx, [ctx.user.id]);
  return {};
}
