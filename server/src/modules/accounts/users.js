import { sql } from 'kysely';
import { againstRule, unavailable } from '#platform/refusals.js';
import { loginKeyOf } from '#rules/accounts/schemas.js';

export const selectUsers = (db) =>
  db
    .selectFrom('users')
    .select(['id', 'loginId', 'name', 'kind', 'partnerCompanyId', 'departmentId', 'phone'])
    .select(['roles', 'status', 'pushEnabled', 'createdAt'])
    .select(
      sql`array(select project_id from project_access where user_id = users.id order by 1)`.as('projectIds'),
    );

/** Columns for a query that reads `users`. */
export const AFFILIATION = [
  sql`(select name from departments where id = users.department_id)`.as('departmentName'),
  sql`(select name from partner_companies where id = users.partner_company_id)`.as('partnerCompanyName'),
];

export const readUser = (ctx, id) =>
  selectUsers(ctx.db).where('id', '=', id).executeTakeFirstOrThrow(unavailable);

/** The signed-in person, with only the projects that they can really open. */
export async function readMe(ctx) {
  const user = await selectUsers(ctx.db).select(AFFILIATION).where('id', '=', ctx.user.id).executeTakeFirst();
  const company = await ctx.db
    .selectFrom('company')
    .select(['name', 'timeZone', 'workWeek', 'epoch'])
    .executeTakeFirst();
  return { ...user, projectIds: ctx.user.projectIds, company };
}

/** A rejected account never held anything, and must not keep its ID from a corrected request. */
export const freeRejectedIds = (ctx, loginKeys) =>
  ctx.db
    .deleteFrom('users')
    .where('status', '=', 'rejected')
    .where((eb) => eb('loginKey', '=', eb.fn.any(eb.val(loginKeys))))
    .execute();

/** Needs a system transaction, or `ctx.elevated`. */
export async function insertUser(ctx, values, passwordHash) {
  const loginKey = loginKeyOf(values.loginId);
  await freeRejectedIds(ctx, [loginKey]);
  const user = await ctx.db
    .insertInto('users')
    .values({ ...values, loginKey })
    .onConflict((conflict) => conflict.column('loginKey').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) throw takenAt('loginId', 'id_taken', 'This ID is taken.');
  await ctx.db.insertInto('passwords').values({ userId: user.id, hash: passwordHash }).execute();
  return user.id;
}

/** A 409 that a form shows beside the field `path`. */
export const takenAt = (path, code, message) =>
  againstRule(code, message, { issues: [{ path, code, message }] });
