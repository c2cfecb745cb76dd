import { againstRule, forbidden, invalidField, notSignedIn } from '#platform/refusals.js';
import { isCompanyAdmin, resetObstacle } from '#rules/accounts/roles.js';
import { loginKeyOf } from '#rules/accounts/schemas.js';
import { DAY_MS } from '#rules/schedule/days.js';
import { audit } from './audit.js';
import { codeSpeller, RESET_CODE_MS, sameCode } from './codes.js';
import { attempt, clearFailures, countAttempt } from './lockout.js';
import { obstacleRefusal } from './obstacles.js';
import { hashPassword } from './passwords.js';
import { endSessions } from './sessions.js';
import { checkPassword } from './signIn.js';
import { readUser } from './users.js';

const STILL_SENIOR_MS = 30 * DAY_MS;

/** Replaces a person's password with a one-time code, and signs them out everywhere. */
export async function issueCode(ctx, { id: userId, loginId }) {
  const expiresAt = new Date(ctx.now.getTime() + RESET_CODE_MS);
  const row = await ctx.elevated(async () => {
    await ctx.db.deleteFrom('passwords').where('userId', '=', userId).execute();
    await ctx.db.deleteFrom('oneTimeCodes').where('userId', '=', userId).execute();
    const insert = ctx.db.insertInto('oneTimeCodes').values({ userId, isFirst: false, expiresAt });
    return insert.returningAll().executeTakeFirst();
  });
  await endSessions(ctx, userId);
  await clearFailures(ctx, loginKeyOf(loginId));
  return { loginId, code: (await codeSpeller(ctx))(row), expiresAt: row.expiresAt };
}

export async function resetPassword(ctx, userId) {
  const person = await readUser(ctx, userId);
  const { seniorUntil } = await ctx.db
    .selectFrom('users')
    .select('seniorUntil')
    .where('id', '=', userId)
    .executeTakeFirst();
  // Otherwise a department admin could take an approver's role away, reset them, and give it back.
  const wasSenior = ctx.now - Date.parse(seniorUntil) < STILL_SENIOR_MS && !isCompanyAdmin(ctx.user);
  const obstacle = resetObstacle(ctx.user, person) ?? (wasSenior && 'senior_reset');
  if (obstacle) throw obstacleRefusal(obstacle);
  if (person.status !== 'active') throw againstRule('not_active', 'Only an active account can be reset.');
  await audit(ctx, 'password_reset', person.loginId);
  return issueCode(ctx, person);
}

/** Sets a password with a one-time code. Wrong codes count towards the lock, like wrong passwords. */
export async function redeemCode(api, { loginId, code, password }) {
  const loginKey = loginKeyOf(loginId);
  const hash = await hashPassword(password);
  return attempt(api, async (ctx) => {
    const spell = await codeSpeller(ctx);
    const issued = await ctx.db
      .selectFrom('oneTimeCodes')
      .innerJoin('users', 'users.id', 'userId')
      .select(['userId', 'nonce', 'expiresAt', 'loginId', 'status'])
      .where('loginKey', '=', loginKey)
      .forUpdate('oneTimeCodes')
      .executeTakeFirst();
    const wasRight = Boolean(issued) && sameCode(code, spell(issued));
    const locked = await countAttempt(ctx, loginKey, wasRight);
    if (locked) return { refusal: locked };
    if (!wasRight)
      return {
        refusal: invalidField('code', 'wrong_code', 'This code does not match this ID, or was already used.'),
      };
    if (new Date(issued.expiresAt) <= ctx.now) {
      return {
        refusal: invalidField('code', 'code_expired', 'This code has expired. Ask your admin for a new one.'),
      };
    }
    if (issued.status !== 'active') return { refusal: forbidden('inactive', 'Account not active') };

    await ctx.db.deleteFrom('oneTimeCodes').where('userId', '=', issued.userId).execute();
    await ctx.db.insertInto('passwords').values({ userId: issued.userId, hash }).execute();
    await ctx.become(issued.userId);
    await audit(ctx, 'password_set', issued.loginId);
    return { answer: {} };
  });
}

/** Changes one's own password, and signs the other devices out. */
export async function changePassword(api, user, { currentPassword, password }) {
  const { loginKey } = await api.database.db
    .selectFrom('users')
    .select('loginKey')
    .where('id', '=', user.id)
    .executeTakeFirst();
  if (loginKeyOf(password) === loginKey)
    throw invalidField('password', 'invalid', 'The password must differ from the ID.');
  const [settle, hash] = await Promise.all([
    checkPassword(api, loginKey, currentPassword),
    hashPassword(password),
  ]);
  return attempt(api, async (ctx) => {
    const { account, wasRight, locked } = await settle(ctx);
    if (!account) throw notSignedIn('signed_out', 'Sign in again.');
    if (locked) return { refusal: locked };
    if (!wasRight)
      return {
        refusal: invalidField(
          'currentPassword',
          'wrong_current_password',
          'This is not your current password.',
        ),
      };

    await ctx.db.updateTable('passwords').set({ hash }).where('userId', '=', user.id).execute();
    await ctx.become(user.id, user.sessionId);
    await endSessions(ctx, user.id, { keep: user.sessionId });
    await audit(ctx, 'password_changed', account.loginId);
    return { answer: {} };
  });
}
