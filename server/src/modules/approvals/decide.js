import { againstRule, forbidden, unavailable } from '#platform/refusals.js';
import { afterVerdict, canWithdraw, currentApprover } from '#rules/approvals/line.js';
import { chargeLeave, lockLeaveOf } from './leave.js';
import { readApproval } from './readApprovals.js';
import { alertAbout, refreshLine, saveStanding } from './routing.js';

/** Locked, so that of two taps, or an approval racing a withdrawal, the second sees the first's outcome. */
export async function lockPending(ctx, id) {
  const approval = await ctx.db
    .selectFrom('approvals')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirstOrThrow(unavailable);
  const { status } = approval;
  if (status !== 'pending') throw againstRule(`already_${status}`, `This request is already ${status}.`);
  return approval;
}

export async function decide(ctx, id, verdict, comment) {
  const before = await lockPending(ctx, id);
  if (before.requesterId === ctx.user.id) throw forbidden('own_line', 'You cannot decide your own request.');
  if (before.waitingFor !== ctx.user.id)
    throw againstRule('not_your_turn', 'This request waits for someone else.');

  const after = afterVerdict(before, verdict, { comment, at: ctx.now.toISOString() });
  await saveStanding(ctx, id, after);
  if (after.status === 'approved' && before.type === 'leave') {
    await lockLeaveOf(ctx, before.requesterId);
    await chargeLeave(ctx, before);
  }

  const approval = await readApproval(ctx, id);
  const next = currentApprover(after);
  if (next) await alertAbout(ctx, approval, next, 'waiting', approval.requesterName);
  await alertAbout(ctx, approval, approval.requesterId, next ? 'passedOn' : after.status, ctx.user.name);
  refreshLine(ctx, approval);
  return approval;
}

export async function withdraw(ctx, id) {
  const before = await lockPending(ctx, id);
  if (before.requesterId !== ctx.user.id)
    throw forbidden('not_requester', 'Only the requester can withdraw.');
  if (!canWithdraw(before))
    throw againstRule('past_first_step', 'The first approver has already approved this.');

  const steps = before.steps.map((step) => ({ ...step, state: 'waiting' }));
  await saveStanding(ctx, id, { status: 'withdrawn', steps });
  await alertAbout(ctx, before, before.waitingFor, 'withdrawn', ctx.user.name);
  refreshLine(ctx, before);
  return readApproval(ctx, id);
}
