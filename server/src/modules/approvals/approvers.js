import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { invalidField } from '#platform/refusals.js';

export const canApprove = sql`(users.status = 'active' and 'approval.admin' = any (users.roles))`;

// People's rows are private, so these read past the policy and give only a name and a department.
export function listApprovers(ctx, query) {
  const approvers = ctx.db
    .selectFrom('users')
    .innerJoin('departments', 'departments.id', 'users.departmentId')
    .select(['users.id', 'users.name', 'departments.name as department'])
    .where(canApprove);
  return ctx.elevated(() => pageOf(approvers, query, ['users.name', 'users.id']));
}

export async function checkLine(ctx, requesterId, approverIds) {
  if (approverIds.includes(requesterId)) {
    throw invalidField('approverIds', 'own_line', 'The requester cannot be on their own line.');
  }
  const found = await ctx.elevated(() =>
    ctx.db.selectFrom('users').select('id').where('id', 'in', approverIds).where(canApprove).execute(),
  );
  if (found.length < approverIds.length) {
    throw invalidField('approverIds', 'not_an_approver', 'Someone on the line is not an active approver.');
  }
}
