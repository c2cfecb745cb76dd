import rateLimit from '@fastify/rate-limit';
import helmet from 'helmet';
import { Refusal } from '../refusals.js';
import { sharedCounters } from './sharedCounters.js';

const own = ["'self'", 'blob:', 'data:'];

export async function protect(api, settings) {
  // Made once here, where Fastify's plugin for it would make it again for every request.
  const addHeaders = helmet({
    // Whether the site is HTTPS-only is for the proxy that holds the certificate to say.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: own,
        // The 3D page is one file with its script inlined; the QR and PDF readers use WebAssembly.
        scriptSrc: ["'self'", "'unsafe-inline'", "'wasm-unsafe-eval'"],
        styleSrc: ["'self'", "'unsafe-inline'"],
        objectSrc: ["'none'"],
        frameAncestors: ["'self'"],
      },
    },
  });

  api.addHook('onRequest', (request, reply, done) => addHeaders(request.raw, reply.raw, done));

  await api.register(rateLimit, {
    max: settings.rateLimit,
    timeWindow: 60_000,
    store: sharedCounters(api.database.db),
    // With the database away the request fails anyway, and with a clearer answer.
    skipOnError: true,
    // By account, because a whole factory shares one address.
    keyGenerator: (request) => request.identity?.userId ?? request.ip,
    errorResponseBuilder: (_request, { max, after }) =>
      new Refusal(429, 'too_fast', `Over the limit of ${max} requests. Try again in ${after}.`),
  });
}
