import { StartError } from '#platform/settings.js';
import { buildServer } from '../buildServer.js';
import { acceptTasks } from './tasks.js';

/** Listens until a signal asks it to stop, and then finishes the requests under way. */
export async function serve(settings) {
  const api = await buildServer(settings);
  const { host, port } = settings;
  const url = await api.listen({ host, port }).catch(async (error) => {
    await api.close();
    throw new StartError(`Cannot listen on ${host}:${port} (${error.code}). Set another PORT or HOST.`);
  });
  if (api.database.embedded) await acceptTasks(api);

  let closing;
  function close() {
    // A conversion may still be running. Its job is back in the queue by then, for the next start.
    closing ??= api.close().then(() => process.exit(0));
  }
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, close);
  return { api, url };
}
