import { z } from 'zod';
import { meSchema, refreshInput, signInInput, tokensSchema } from '#rules/accounts/schemas.js';
import { openSessions } from './sessions.js';
import { signIn } from './signIn.js';
import { readMe } from './users.js';

const tags = ['accounts'];
const config = { public: true };

export default async function authRoutes(api) {
  const sessions = await openSessions(api);

  api.post(
    '/auth/login',
    { config, schema: { tags, summary: 'Sign in', body: signInInput, response: { 200: tokensSchema } } },
    ({ body }) => signIn(api, sessions, body),
  );

  api.post(
    '/auth/refresh',
    {
      config,
      schema: { tags, summary: 'Renew both tokens', body: refreshInput, response: { 200: tokensSchema } },
    },
    ({ body }) => api.asSystem((ctx) => sessions.renew(ctx, body.refreshToken)),
  );

  api.post(
    '/auth/logout',
    {
      config,
      schema: { tags, summary: 'End a session', body: refreshInput, response: { 200: z.object({}) } },
    },
    async ({ body }) => {
      await api.asSystem((ctx) => sessions.end(ctx, body.refreshToken));
      return {};
    },
  );

  api.get(
    '/me',
    { schema: { tags, summary: 'The signed-in person', response: { 200: meSchema } } },
    ({ ctx }) => readMe(ctx),
  );
}
