import { currentApprover } from '#rules/approvals/line.js';
import { sendAlert } from '../alerts/sendAlert.js';

/** The columns that say where a request stands. */
export const standingOf = ({ status, steps }) => ({
  status,
  steps: JSON.stringify(steps),
  approverIds: steps.map(({ approverId }) => approverId),
  waitingFor: currentApprover({ status, steps }),
});

export const saveStanding = (ctx, id, standing) =>
  ctx.db.updateTable('approvals').set(standingOf(standing)).where('id', '=', id).execute();

export function alertAbout(ctx, { id, title }, userId, kind, name) {
  const alert = {
    category: 'approval',
    kind: `approval.${kind}`,
    title,
    params: { name },
    link: `/approvals/${id}`,
  };
  return sendAlert(ctx, [userId], alert);
}

export function refreshLine(ctx, { requesterId, steps, type }) {
  ctx.live.toUsers([requesterId, ...steps.map(({ approverId }) => approverId)], { topic: 'approvals' });
  if (type === 'leave') ctx.live.toUsers([requesterId], { topic: 'leave' });
}
