import { randomBytes } from 'node:crypto';
import { againstRule, forbidden } from '#platform/refusals.js';
import { loadSecret } from '#platform/secrets.js';
import { ROLES } from '#rules/accounts/roles.js';
import { audit } from './audit.js';
import { sameCode, spellCode } from './codes.js';
import { hashPassword } from './passwords.js';
import { insertUser, readUser } from './users.js';

/** The code that sets the company up, or null once that is done. */
export async function pendingSetupCode({ database: { db }, settings }) {
  if (await db.selectFrom('company').select('name').executeTakeFirst()) return null;
  return settings.setupCode ?? loadSecret(db, 'setup code', () => spellCode(randomBytes(12)));
}

export async function setUpCompany(api, { code, companyName, timeZone, workWeek, name, loginId, password }) {
  const alreadyDone = () => againstRule('already_set_up', 'This company is already set up.');
  const expected = await pendingSetupCode(api);
  if (!expected) throw alreadyDone();
  if (!sameCode(code, expected)) {
    throw forbidden('wrong_setup_code', 'This is not the code that the server printed.');
  }
  const passwordHash = await hashPassword(password);

  return api.asSystem(async (ctx) => {
    await ctx.db
      .insertInto('company')
      .values({ name: companyName, timeZone, workWeek })
      .onConflict((conflict) => conflict.doNothing())
      .returning('name')
      .executeTakeFirstOrThrow(alreadyDone);
    const { id: departmentId } = await ctx.db
      .insertInto('departments')
      .values({ name: 'Administration' })
      .returning('id')
      .executeTakeFirst();
    const admin = { loginId, name, kind: 'employee', departmentId, roles: ROLES, status: 'active' };
    const userId = await insertUser(ctx, admin, passwordHash);
    await ctx.db.insertInto('departmentAdmins').values({ departmentId, userId }).execute();
    await audit(ctx, 'company_set_up', companyName);
    return readUser(ctx, userId);
  });
}
