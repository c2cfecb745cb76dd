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

export const readUser = (ctx, id) =>
  selectUsers(ctx.db).where('id', '=', id).executeTakeFirstOrThrow(unavailable);

/** The signed-in person, with only the projects that they can really open. */
export async function readMe(ctx) {
  const user = await readUser(ctx, ctx.user.id);
  const company = await ctx.db
    .selectFrom('company')
    .select(['name', 'timeZone', 'workWeek', 'epoch'])
    .executeTakeFirst();
  return { ...user, projectIds: ctx.user.projectIds, company };
}

/** Needs a system transaction, or `ctx.elevated`. */
export async function insertUser(ctx, values, passwordHash) {
  const user = await ctx.db
    .insertInto('users')
    .values({ ...values, loginKey: loginKeyOf(values.loginId) })
    .onConflict((conflict) => conflict.column('loginKey').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!user) {
    const message = 'This ID is taken.';
    throw againstRule('id_taken', message, { issues: [{ path: 'loginId', code: 'id_taken', message }] });
  }
  await ctx.db.insertInto('passwords').values({ userId: user.id, hash: passwordHash }).execute();
  return user.id;
}
