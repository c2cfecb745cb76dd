import { forbidden, notSignedIn } from '#platform/refusals.js';
import { loginKeyOf } from '#rules/accounts/schemas.js';
import { audit } from './audit.js';
import { attempt, countAttempt } from './lockout.js';
import { passwordMatches } from './passwords.js';

function refusalFor(account, wasRight) {
  if (!wasRight) return notSignedIn('wrong_password', 'Wrong ID or password.');
  if (account.status === 'pending') return forbidden('pending', 'Awaiting approval');
  if (account.status !== 'active') return forbidden('inactive', 'Account not active');
}

const selectAccount = (db) =>
  db
    .selectFrom('users')
    .innerJoin('passwords', 'passwords.userId', 'users.id')
    .select(['id', 'loginId', 'status', 'hash']);

/**
 * Checks a password outside any transaction, since hashing is slow. The function that it gives settles the
 * result inside one, against the account as it then is: a reset in between must win.
 */
export async function checkPassword(api, loginKey, password) {
  const read = (db) => selectAccount(db).where('loginKey', '=', loginKey);
  const before = await read(api.database.db).executeTakeFirst();
  const matched = await passwordMatches(before?.hash, password);
  return async (ctx) => {
    const account = await read(ctx.db).forUpdate('passwords').executeTakeFirst();
    const wasRight = matched && account?.hash === before.hash;
    return { account, wasRight, locked: await countAttempt(ctx, loginKey, wasRight) };
  };
}

export async function signIn(api, sessions, { loginId, password, deviceName }) {
  const settle = await checkPassword(api, loginKeyOf(loginId), password);
  return attempt(api, async (ctx) => {
    const { account, wasRight, locked } = await settle(ctx);
    const refusal = locked ?? refusalFor(account, wasRight);
    if (refusal) {
      if (account) await audit(ctx, 'sign_in_refused', account.loginId, { cause: refusal.code });
      return { refusal };
    }
    const answer = await sessions.begin(ctx, account.id, deviceName);
    await audit(ctx, 'signed_in', account.loginId, { deviceName });
    return { answer };
  });
}
