import { attachFiles } from '#platform/files/records.js';
import { invalidField, unavailable } from '#platform/refusals.js';
import { startLine } from '#rules/approvals/line.js';
import { dateIn } from '#rules/common/dates.js';
import { checkLine } from './approvers.js';
import { checkedLeave } from './leave.js';
import { readApproval } from './readApprovals.js';
import { alertAbout, refreshLine, standingOf } from './routing.js';

async function checkedMaterial(ctx, fields) {
  const today = dateIn(ctx.now, ctx.user.timeZone);
  const past = fields.items.findIndex(({ neededBy }) => neededBy < today);
  if (past >= 0)
    throw invalidField(`fields.items.${past}.neededBy`, 'needed_in_past', 'Choose today or a later date.');
  if (!fields.projectId) return { fields };
  // The name is kept with the request, since an approver need not have access to the project.
  const project = await ctx.db
    .selectFrom('projects')
    .select('name')
    .where('id', '=', fields.projectId)
    .executeTakeFirstOrThrow(unavailable);
  return { fields: { ...fields, projectName: project.name } };
}

const CHECKS = { material: checkedMaterial, leave: checkedLeave, draft: (_ctx, fields) => ({ fields }) };

export async function submitApproval(ctx, { type, title, fields, approverIds, attachmentKeys }) {
  await checkLine(ctx, ctx.user.id, approverIds);
  const columns = await CHECKS[type](ctx, fields);
  const { id } = await ctx.db
    .insertInto('approvals')
    .values({
      type,
      title,
      requesterId: ctx.user.id,
      attachmentKeys,
      ...columns,
      fields: JSON.stringify(columns.fields),
      ...standingOf({ status: 'pending', steps: startLine(approverIds) }),
    })
    .returning('id')
    .executeTakeFirst();
  await attachFiles(ctx, { type: 'approval', id }, attachmentKeys);

  const approval = await readApproval(ctx, id);
  await alertAbout(ctx, approval, approverIds[0], 'waiting', ctx.user.name);
  refreshLine(ctx, approval);
  return approval;
}
