import { forbidden, notSignedIn } from '#platform/refusals.js';
import { loginKeyOf } from '#rules/accounts/schemas.js';
import { audit } from './audit.js';
import { countAttempt } from './lockout.js';
import { passwordMatches } from './passwords.js';

function refusalFor(account, wasRight) {
  if (!wasRight) return notSignedIn('wrong_password', 'Wrong ID or password.');
  if (account.status === 'pending') return forbidden('pending', 'Awaiting approval');
  if (account.status !== 'active') return forbidden('inactive', 'Account not active');
}

export async function signIn(api, sessions, { loginId, password, deviceName }) {
  const loginKey = loginKeyOf(loginId);
  const account = await api.database.db
    .selectFrom('users')
    .innerJoin('passwords', 'passwords.userId', 'users.id')
    .select(['id', 'loginId', 'status', 'hash'])
    .where('loginKey', '=', loginKey)
    .executeTakeFirst();
  const wasRight = await passwordMatches(account?.hash, password);

  // A refusal is returned and then thrown, so that the failed attempt is committed.
  const { refusal, tokens } = await api.asSystem(async (ctx) => {
    const refusal = (await countAttempt(ctx, loginKey, wasRight)) ?? refusalFor(account, wasRight);
    if (refusal) {
      if (account) await audit(ctx, 'sign_in_refused', account.loginId, { cause: refusal.code });
      return { refusal };
    }
    const tokens = await sessions.begin(ctx, account.id, deviceName);
    await audit(ctx, 'signed_in', account.loginId, { deviceName });
    return { tokens };
  });
  if (refusal) throw refusal;
  return tokens;
}
