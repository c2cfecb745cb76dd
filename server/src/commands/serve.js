import { StartError } from '#platform/settings.js';
import { buildServer } from '../buildServer.js';

/** Listens until a signal asks it to stop, and then finishes the requests under way. */
export async function serve(settings) {
  const api = await buildServer(settings);
  const { host, port } = settings;
  const url = await api.listen({ host, port }).catch(async (error) => {
    await api.close();
    throw new StartError(`Cannot listen on ${host}:${port} (${error.code}). Set another PORT or HOST.`);
  });
  let closing;
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => (closing ??= api.close()));
  return { api, url };
}
