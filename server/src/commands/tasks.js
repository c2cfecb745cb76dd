import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer, request as httpRequest } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { takeBackup } from '#platform/backup/takeBackup.js';
import { FolderInUse } from '#platform/folderLock.js';
import { sameSecret } from '#platform/secrets.js';
import { StartError } from '#platform/settings.js';

const TASKS = {
  backup: takeBackup,
  async recover(api, loginId) {
    const { recoverAdmin } = await import('#modules/accounts/recoverAdmin.js');
    return api.asSystem((ctx) => recoverAdmin(ctx, loginId));
  },
};

const doorIn = (dataDir) => join(dataDir, 'tasks.json');

/**
 * Only the running server can open an embedded database, so commands hand their task to it: on a loopback
 * port of its own, with a key that only the data folder's owner can read.
 */
export async function acceptTasks(api) {
  const key = randomUUID();
  const door = createServer(async (request, response) => {
    if (!sameSecret(request.headers.authorization ?? '', key)) return response.writeHead(403).end('{}');
    try {
      const { name, argument } = await json(request);
      response.end(JSON.stringify({ result: await TASKS[name](api, argument) }));
    } catch (error) {
      response.end(JSON.stringify({ failure: error.message }));
    }
  });
  await once(door.listen(0, '127.0.0.1').unref(), 'listening');
  await writeFile(doorIn(api.settings.dataDir), JSON.stringify({ port: door.address().port, key }), {
    mode: 0o600,
  });
}

async function askServer({ dataDir }, task) {
  const { port, key } = JSON.parse(await readFile(doorIn(dataDir), 'utf8'));
  // Not fetch, which gives up on an answer after five minutes.
  const request = httpRequest({ host: '127.0.0.1', port, method: 'POST', headers: { authorization: key } });
  const [response] = await once(request.end(JSON.stringify(task)), 'response');
  const { result, failure = 'The running server refused the task.' } = await json(response);
  if (!result) throw new StartError(failure);
  return result;
}

/** Runs a task on what `open` gives, or through the server if one holds the data folder. */
export async function runTask(settings, open, name, argument) {
  const opened = await open(settings).catch((error) => {
    if (!(error instanceof FolderInUse)) throw error;
  });
  if (!opened) return askServer(settings, { name, argument });
  return TASKS[name](opened, argument).finally(() => opened.close());
}
