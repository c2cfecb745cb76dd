import { fileURLToPath } from 'node:url';
import autoload from '@fastify/autoload';
import compress from '@fastify/compress';
import Fastify from 'fastify';
import { MB } from '#rules/common/files.js';
import { answerErrors } from '#platform/http/errors.js';
import { guardRoutes } from '#platform/http/guardRoutes.js';
import { describeApi } from '#platform/http/openapi.js';
import { protect } from '#platform/http/protect.js';
import { addTokens } from '#platform/http/tokens.js';
import { acceptUploads } from '#platform/http/uploads.js';
import { serveWebApp } from '#platform/http/webApp.js';
import { openPlatform } from '#platform/openPlatform.js';
import { loadSecret } from '#platform/secrets.js';

const realClock = { now: () => new Date() };

// The route's pattern stands in for the URL, which can hold a signature or a feed's token.
// Database errors carry the offending row in `detail`, so only these fields are kept.
const serializers = {
  req: (request) => ({ method: request.method, route: request.routeOptions?.url, ip: request.ip }),
  err: ({ name, message, code, stack }) => ({ name, message, code, stack }),
};

/** The whole server, not yet listening. `extend` lets tests add hooks before any route exists. */
export async function buildServer(settings, { clock = realClock, extend } = {}) {
  const api = Fastify({
    logger: { level: settings.logLevel, stream: settings.logStream, serializers },
    // Room for the ids of every member in the largest project.
    bodyLimit: 8 * MB,
    trustProxy: settings.trustProxy,
    pluginTimeout: 0,
    forceCloseConnections: 'idle',
  });

  try {
    await openPlatform(api, settings, clock);
    extend?.(api);
    answerErrors(api);
    api.setNotFoundHandler(async (_request, reply) =>
      reply.code(404).send({ code: 'no_route', message: 'No such route. See /openapi.json.' }),
    );
    await addTokens(api, await loadSecret(api.database.db, 'access tokens'));
    await protect(api, settings);
    await api.register(compress, { globalDecompression: false });
    await acceptUploads(api);
    await describeApi(api, settings);
    await serveWebApp(api);

    guardRoutes(api);
    await api.register(autoload, {
      dir: fileURLToPath(new URL('modules', import.meta.url)),
      matchFilter: /\.(routes|jobs)\.js$/,
      dirNameRoutePrefix: false,
    });
    await api.ready();
    return api;
  } catch (error) {
    await api.close();
    throw error;
  }
}
