import {
  redeemInput,
  refreshInput,
  signInInput,
  signOutInput,
  tokensSchema,
} from '#rules/accounts/schemas.js';
import { redeemCode } from './credentials.js';
import { ANYONE, describe } from './describe.js';
import { openSessions } from './sessions.js';
import { signIn } from './signIn.js';

export default async function authRoutes(api) {
  const sessions = await openSessions(api);

  api.post(
    '/auth/login',
    describe(ANYONE, 'Sign in', { body: signInInput, gives: tokensSchema }),
    ({ body }) => signIn(api, sessions, body),
  );

  api.post(
    '/auth/refresh',
    describe(ANYONE, 'Renew both tokens', { body: refreshInput, gives: tokensSchema }),
    ({ body }) => api.asSystem((ctx) => sessions.renew(ctx, body.refreshToken)),
  );

  api.post('/auth/logout', describe(ANYONE, 'End a session', { body: signOutInput }), async ({ body }) => {
    await api.asSystem((ctx) => sessions.end(ctx, body));
    return {};
  });

  api.post(
    '/auth/redeem-code',
    describe(ANYONE, 'Choose a password with a one-time code', { body: redeemInput }),
    ({ body }) => redeemCode(api, body),
  );
}
