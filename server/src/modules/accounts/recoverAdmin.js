import { invalid } from '#platform/refusals.js';
import { loginKeyOf } from '#rules/accounts/schemas.js';
import { audit } from './audit.js';
import { issueCode } from './credentials.js';

/**
 * For whoever runs the server, in a system transaction: makes an employee an active company admin, and
 * gives `{loginId, code, expiresAt}`, with which they choose a new password.
 */
export async function recoverAdmin(ctx, loginId) {
  const person = await ctx.db
    .selectFrom('users')
    .select(['id', 'loginId', 'roles'])
    .where((eb) => eb.and({ loginKey: loginKeyOf(loginId), kind: 'employee' }))
    .where('status', 'in', ['active', 'disabled'])
    .executeTakeFirstOrThrow(() => invalid('unknown_id', `No approved employee has the ID "${loginId}".`));
  const roles = [...new Set([...person.roles, 'company.admin'])];
  await ctx.db.updateTable('users').set({ roles, status: 'active' }).where('id', '=', person.id).execute();
  await audit(ctx, 'admin_recovered', person.loginId);
  return issueCode(ctx, person);
}
