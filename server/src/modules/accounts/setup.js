import { randomInt } from 'node:crypto';
import { againstRule, forbidden } from '#platform/refusals.js';
import { loadSecret, sameSecret } from '#platform/secrets.js';
import { ROLES } from '#rules/accounts/roles.js';
import { audit } from './audit.js';
import { hashPassword } from './passwords.js';
import { insertUser, readUser } from './users.js';

// No 0, O, 1 or I: the code is read from one screen and typed on another.
const LETTERS = 'ABCDEFGHJKLMNPQRSTUVWXYZ23456789';
const randomGroup = () => Array.from({ length: 4 }, () => LETTERS[randomInt(LETTERS.length)]).join('');

/** The code that sets the company up, or null once that is done. */
export async function pendingSetupCode({ database: { db }, settings }) {
  if (await db.selectFrom('company').select('name').executeTakeFirst()) return null;
  return (
    settings.setupCode ?? loadSecret(db, 'setup code', () => Array.from({ length: 3 }, randomGroup).join('-'))
  );
}

export async function setUpCompany(api, { code, companyName, timeZone, name, loginId, password }) {
  const alreadyDone = () => againstRule('already_set_up', 'This company is already set up.');
  const expected = await pendingSetupCode(api);
  if (!expected) throw alreadyDone();
  if (!sameSecret(code.toUpperCase(), expected.toUpperCase())) {
    throw forbidden('wrong_setup_code', 'This is not the code that the server printed.');
  }
  const passwordHash = await hashPassword(password);

  return api.asSystem(async (ctx) => {
    await ctx.db
      .insertInto('company')
      .values({ name: companyName, timeZone })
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
