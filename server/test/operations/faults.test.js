import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test } from 'node:test';
import { cli, runCommand, workshop } from '#testkit/command.js';
import { setUp } from '#testkit/company.js';
import { scratchPostgres } from '#testkit/databases.js';
import { eventually } from '#testkit/live.js';
import { needs, needsPostgres, startPostgres } from '#testkit/services.js';

const addPartner = (admin, name = randomUUID()) => admin.send('POST', '/partner-companies', { name });
const partnerNames = async (admin) =>
  (await admin.get('/partner-companies', { limit: 1000 })).items.map(({ name }) => name);

test('a commit and an uploaded file reach the disk by fsync before the reply', needs('strace'), async (t) => {
  const shop = workshop(t);
  const folder = await shop.folder();
  const trace = join(folder, 'trace');
  // -D keeps the server as our own child, so that ending it ends the trace.
  const strace = ['strace', '-Dfy', '--seccomp-bpf', '-e', 'trace=fsync,write,writev', '-o', trace];
  const server = await shop.start(
    { DATA_DIR: join(folder, 'data') },
    { command: [...strace, process.execPath, cli] },
  );
  const admin = await setUp(server);
  await admin.get('/me');

  async function syncedBeforeReply(request) {
    const start = (await readFile(trace)).length;
    await request();
    const since = await eventually(async () =>
      String((await readFile(trace)).subarray(start)).match(/^(.*?)HTTP\/1.1 200/s),
    );
    return [...since[1].matchAll(/fsync\(\d+<([^>]+)>/g)].map(([, path]) => path).join('\n');
  }

  assert.match(await syncedBeforeReply(() => addPartner(admin)), /pg_wal\/\w+$/);
  assert.match(
    await syncedBeforeReply(() => admin.upload('/files', { name: 'a.txt', bytes: 'steel' })),
    /scratch\/[\w-]+\n.*files\/\w\w\n.*pg_wal\/\w+$/s,
  );
});

const canMount = {
  skip: spawnSync('unshare', ['-m', 'true']).status !== 0 && 'needs the right to mount a small disk',
};

test('a full disk gives a clear error, and the server recovers when there is room', canMount, async (t) => {
  const shop = workshop(t);
  const folder = await shop.folder();
  execFileSync('mount', ['-t', 'tmpfs', '-o', 'size=128m', 'none', folder]);
  shop.afterwards(() => execFileSync('umount', ['-l', folder]));
  const admin = await setUp(await shop.start({ DATA_DIR: folder }));
  const filler = join(folder, 'filler');
  await assert.rejects(writeFile(filler, Buffer.alloc(128 * 1024 * 1024)), { code: 'ENOSPC' });

  await assert.rejects(admin.upload('/files', { name: 'a.bin', bytes: randomBytes(1e6) }), {
    status: 507,
    code: 'disk_full',
  });
  const saved = [];
  const refusal = await eventually(async () => {
    const answer = await addPartner(admin);
    return answer.status === 200 ? void saved.push(answer.body.name) : answer;
  });
  assert.deepEqual([refusal.status, refusal.body.code], [507, 'disk_full']);

  await rm(filler);
  await eventually(async () => (await addPartner(admin, 'after')).status === 200);
  assert.deepEqual((await partnerNames(admin)).sort(), [...saved, 'after'].sort());
});

test(
  'a database restart gives a clear error, and the server recovers by itself',
  needsPostgres,
  async (t) => {
    const shop = workshop(t);
    const postgres = await startPostgres();
    shop.afterwards(postgres.close);
    const { databaseUrl } = await scratchPostgres(postgres.url);
    const env = { DATA_DIR: await shop.folder(), DATABASE_URL: databaseUrl };
    const server = await shop.start(env);
    const admin = await setUp(server);
    await addPartner(admin, 'before');

    await postgres.stop();
    const { status, body } = await addPartner(admin);
    assert.deepEqual([status, body.code], [503, 'server_busy']);
    assert.equal((await admin.send('GET', '/health')).status, 503);
    assert.match((await runCommand(['start'], env)).output, /^Cannot open the database at DATABASE_URL/);

    await postgres.start();
    await eventually(async () => (await addPartner(admin, 'after')).status === 200);
    assert.deepEqual(await partnerNames(admin), ['after', 'before']);
    assert.equal(await server.stop(), 0);
  },
);
