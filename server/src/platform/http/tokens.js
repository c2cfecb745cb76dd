import jwt from '@fastify/jwt';

const ACCESS_SECONDS = 15 * 60;

/** An access token only names a session. Rights are read afresh for every request. */
export async function addTokens(api, secret) {
  await api.register(jwt, {
    secret,
    decoratorName: 'claims',
    verify: { cache: 5000, algorithms: ['HS256'] },
  });
  const seconds = () => Math.floor(api.clock.now() / 1000);

  api.decorate('tokens', {
    issue: ({ userId, sessionId }) => api.jwt.sign({ userId, sessionId, until: seconds() + ACCESS_SECONDS }),
    read(token) {
      try {
        const identity = api.jwt.verify(token);
        return identity.until > seconds() ? identity : null;
      } catch {
        return null;
      }
    },
  });

  api.decorateRequest('identity', null);
  api.addHook('onRequest', (request, _reply, done) => {
    const token = request.headers.authorization?.match(/^Bearer (.+)/i)?.[1];
    if (token) request.identity = api.tokens.read(token);
    done();
  });
}
