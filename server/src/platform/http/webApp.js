import { fileURLToPath } from 'node:url';
import staticFiles from '@fastify/static';

const root = fileURLToPath(new URL('../../../../app/dist', import.meta.url));
const VERSIONED = /[.-][0-9a-f]{32}\.|^pdfjs-[\d.]+\//;
const pageOptions = { schema: { hide: true }, config: { rateLimit: false } };

/** Serves the web build at /app/. Any path there that is not a file is one of the app's screens. */
export async function serveWebApp(api) {
  await api.register(staticFiles, { root, serve: false, preCompressed: true, cacheControl: false });
  for (const path of ['/', '/app']) api.get(path, pageOptions, (_request, reply) => reply.redirect('/app/'));

  api.get('/app/*', pageOptions, (request, reply) => {
    const path = request.params['*'];
    const file = /\.[a-z]\w*$/.test(path) ? path : 'index.html';
    reply.header('cache-control', VERSIONED.test(file) ? 'public, max-age=31536000, immutable' : 'no-cache');
    return reply.sendFile(file);
  });
}
