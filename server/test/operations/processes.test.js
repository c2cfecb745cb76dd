import assert from 'node:assert/strict';
import { test } from 'node:test';
import { workshop } from '#testkit/command.js';
import { PASSWORD, setUp } from '#testkit/company.js';
import { scratchPostgres } from '#testkit/databases.js';
import { memberList } from '#testkit/lists.js';
import { eventually, listenAs } from '#testkit/live.js';
import { needsPostgres, needsS3, startPostgres, startS3 } from '#testkit/services.js';
import { apiClient } from '../../src/demo/apiClient.js';
import { importFile } from '../../src/demo/importing.js';
import { admitPerson } from '../../src/demo/people.js';

const RATE_LIMIT = 1500;

test(
  'two processes on PostgreSQL and S3 act as one',
  needsPostgres.skip ? needsPostgres : needsS3,
  async (t) => {
    const shop = workshop(t);
    const [postgres, s3] = await Promise.all([startPostgres(), startS3()]);
    shop.afterwards(postgres.close);
    shop.afterwards(s3.close);
    const { databaseUrl } = await scratchPostgres(postgres.url);
    const start = async () =>
      shop.start({ DATA_DIR: await shop.folder(), DATABASE_URL: databaseUrl, RATE_LIMIT, ...s3.env });
    // Started together on an empty database, so that they also race to migrate it.
    const servers = await Promise.all([start(), start()]);
    const [one, two] = servers;

    const admin = await setUp(one);
    const onBoth = (person) => servers.map(({ url }) => apiClient(url, person.session));
    const [, adminOnTwo] = onBoth(admin);
    const project = await admin.post('/projects', { code: 'A', name: 'A', client: 'A' });
    await importFile(admin, project.id, memberList(10));
    const addPerson = (loginId) =>
      admitPerson(one.url, admin, {
        loginId,
        name: loginId,
        password: PASSWORD,
        roles: ['production.view'],
        projectIds: [project.id],
      });

    await t.test('a change on one reaches a device on the other, until its owner is disabled', async () => {
      const person = await addPerson('watcher');
      const { socket, events } = await listenAs(two.url, person);
      const [member] = (await admin.get(`/projects/${project.id}/members`)).items;
      await admin.post(`/projects/${project.id}/stage-changes`, { memberIds: [member.id], stage: 'painted' });
      await eventually(() => events.some(({ projectId }) => projectId === project.id));
      await admin.patch(`/users/${person.id}`, { status: 'disabled' });
      await eventually(() => socket.disconnected);
    });

    await t.test('a scheduled notice goes out once', async () => {
      const person = await addPerson('reader');
      const publishAt = new Date(Date.now() + 2000).toISOString();
      await admin.post('/notices', {
        title: 'Later',
        body: 'Text',
        pinned: false,
        audience: 'all',
        publishAt,
      });
      const alerts = async () => (await person.get('/notifications')).items;
      await eventually(async () => (await alerts()).length > 0, 150_000, 500);
      await importFile(adminOnTwo, project.id, memberList(11));
      assert.equal((await alerts()).length, 1);
    });

    await t.test('wrong passwords and the request rate are counted together', async () => {
      const clients = onBoth(await addPerson('hasty'));
      const statuses = (count, send) =>
        Promise.all(Array.from({ length: count }, async (_, n) => (await send(clients[n % 2])).status));
      const guesses = await statuses(8, (client) =>
        client.send('POST', '/auth/login', { loginId: 'hasty', password: 'x' }),
      );
      assert.equal(guesses.filter((status) => status === 401).length, 5);

      // Each process alone stays under the limit.
      const answers = [];
      while (answers.length < RATE_LIMIT + 100)
        answers.push(...(await statuses(50, (client) => client.send('POST', '/departments'))));
      assert.ok(answers.includes(429));
      assert.ok(answers.filter((status) => status !== 429).length <= RATE_LIMIT);
    });

    await t.test('killing one loses nothing: the other has its files and finishes its import', async () => {
      const { key } = await admin.upload('/files', { name: 'a.txt', bytes: 'shared' });
      const { id } = await admin.upload(`/projects/${project.id}/imports`, memberList(2000));
      await one.stop('SIGKILL');
      assert.equal(String(await adminOnTwo.download(key)), 'shared');
      await eventually(async () => (await adminOnTwo.get(`/imports/${id}`)).status === 'ready', 120_000, 500);
    });
  },
);
