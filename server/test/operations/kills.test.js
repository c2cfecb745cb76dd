import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import fc from 'fast-check';
import { workshop } from '#testkit/command.js';
import { setUp } from '#testkit/company.js';
import { memberList } from '#testkit/lists.js';
import { eventually } from '#testkit/live.js';
import { apiClient } from '../../src/demo/apiClient.js';

// Each costs a start of the server, so the full count is left to CI.
const KILLS = process.env.CI ? 30 : 5;
const LIST_SIZE = 1500;

/** Repeats `step` until the server is gone. Any refusal on the way is a failure. */
async function untilKilled(step) {
  try {
    for (;;) await step();
  } catch (error) {
    if (!(error instanceof TypeError)) throw error;
  }
}

test(`${KILLS} kills during writes, uploads and imports lose nothing acknowledged and half-apply nothing`, async (t) => {
  const shop = workshop(t);
  const env = { DATA_DIR: await shop.folder(), RATE_LIMIT: 1e9, LOG_LEVEL: 'error' };
  let server = await shop.start(env);
  const { session } = await setUp(server);
  let admin = apiClient(server.url, session);
  const acknowledged = { todos: [], files: [], imports: [] };

  const write = async () =>
    acknowledged.todos.push((await admin.post('/todos', { title: 'Check bolts' })).id);

  async function upload() {
    const bytes = randomUUID().repeat(3000);
    acknowledged.files.push({ bytes, ...(await admin.upload('/files', { name: 'a.txt', bytes })) });
  }

  // One import at a time is carried on from kill to kill, so that kills land in each of its steps.
  async function advanceImport() {
    const current = acknowledged.imports.at(-1);
    const { status } = current ? await admin.get(`/imports/${current.id}`) : { status: 'applied' };
    assert.notEqual(status, 'failed');
    if (status === 'ready') await admin.post(`/imports/${current.id}/apply`, {});
    else if (status !== 'applied') await sleep(30);
    else if (!finishing) {
      const project = await admin.post('/projects', {
        code: randomUUID().slice(0, 8),
        name: 'Job',
        client: 'Client',
      });
      const { id } = await admin.upload(`/projects/${project.id}/imports`, memberList(LIST_SIZE));
      acknowledged.imports.push({ id, projectId: project.id });
    }
    return status;
  }

  async function memberCount(projectId) {
    const { memberTotal } = await admin.get(`/projects/${projectId}`);
    const [found] = (await admin.get(`/projects/${projectId}/members`, { limit: 1 })).items;
    assert.ok([0, LIST_SIZE].includes(memberTotal) && (!memberTotal || found));
    return memberTotal;
  }

  let finishing = false;
  for (const delay of fc.sample(fc.noBias(fc.integer({ min: 100, max: 2000 })), {
    seed: 8,
    numRuns: KILLS,
  })) {
    const work = Promise.all([write, upload, advanceImport].map(untilKilled));
    await Promise.race([work, sleep(delay)]);
    await server.stop('SIGKILL');
    await work;
    server = await shop.start(env);
    admin = apiClient(server.url, session);
    for (const { projectId } of acknowledged.imports.slice(-1)) await memberCount(projectId);
  }

  finishing = true;
  await eventually(async () => (await advanceImport()) === 'applied');
  for (const { projectId } of acknowledged.imports) assert.equal(await memberCount(projectId), LIST_SIZE);
  for (const { key, bytes } of acknowledged.files) assert.equal(String(await admin.download(key)), bytes);
  const stored = new Set((await admin.everyItem('/todos')).map(({ id }) => id));
  assert.deepEqual(
    acknowledged.todos.filter((id) => !stored.has(id)),
    [],
  );
  t.diagnostic(
    Object.entries(acknowledged)
      .map(([name, { length }]) => `${length} ${name}`)
      .join(', '),
  );
  assert.ok(acknowledged.todos.length > 0 && acknowledged.files.length > 0);
});
