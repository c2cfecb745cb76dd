import { forbidden, notSignedIn } from '../refusals.js';
import { onlyOnce } from './idempotency.js';
import { receiveUpload } from './uploads.js';

function checkRequest(request, user) {
  request.user = user;
  const { roles } = request.routeOptions.config;
  if (roles && !roles.some((role) => user.roles.includes(role))) {
    throw forbidden('forbidden', `This needs the role ${roles.join(' or ')}.`, { roles });
  }
  if (request.validationError) throw request.validationError;
}

/**
 * Every route added after this needs a signed-in, active person unless it says `public`, and its handler
 * runs in one transaction as that person. docs/server.md describes the route options.
 */
export function guardRoutes(api) {
  for (const name of ['ctx', 'transact', 'upload', 'user']) api.decorateRequest(name, null);

  api.addHook('onRoute', (route) => {
    const { handler, config = {} } = route;
    if (config.public) return;

    // Before the body is read, so that nobody can send one without a token.
    route.onRequest = [
      async (request) => {
        if (!request.identity) throw notSignedIn('not_signed_in', 'Sign in first.');
      },
    ].concat(route.onRequest ?? []);
    route.attachValidation = true;

    route.handler = async (request, reply) => {
      const asCaller = (work) =>
        api.asUser(
          request.identity,
          (ctx) => {
            checkRequest(request, ctx.user);
            return work(ctx);
          },
          { readOnly: request.method === 'GET' && !config.slow },
        );
      request.transact = (work) => asCaller((ctx) => onlyOnce(ctx, request, reply, () => work(ctx)));

      if (config.oneTrip && !request.validationError) {
        request.ctx = api.inOneTrip(request.identity, (user) => checkRequest(request, user));
        try {
          return await handler(request, reply);
        } finally {
          // The handler ended before its statement did, and a refusal of the caller comes before its outcome.
          if (!request.user) await asCaller(() => {});
        }
      }
      if (!config.upload && !config.slow) {
        return request.transact((ctx) => handler(Object.assign(request, { ctx }), reply));
      }
      // The embedded database has one connection, which slow work must not hold.
      await asCaller(() => {});
      if (config.upload) request.upload = await receiveUpload(request, reply);
      return handler(request, reply);
    };
  });
}
