import assert from 'node:assert/strict';
import { once } from 'node:events';
import { stat } from 'node:fs/promises';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { test } from 'node:test';
import { runCommand, workshop } from '#testkit/command.js';
import { PASSWORD } from '#testkit/company.js';
import { eventually } from '#testkit/live.js';
import { apiClient } from '../../src/demo/apiClient.js';
import { setUpAdmin } from '../../src/demo/people.js';

test('bad settings are named at start', async () => {
  const { status, output } = await runCommand(['start'], { PORT: 'eighty', DATABASE_URL: 'mysql://x' });
  assert.equal(status, 1);
  assert.match(output, /PORT.*DATABASE_URL/s);
  assert.match((await runCommand(['start'], { S3_BUCKET: 'files' })).output, /S3_ENDPOINT/);
});

test('a real company, from first start to SIGTERM', async (t) => {
  const shop = workshop(t);
  const env = { DATA_DIR: join(await shop.folder(), 'data'), SETUP_CODE: '' };
  const server = await shop.start(env);
  const [, code] = await eventually(() => server.output.match(/Setup code: (\S+)\n/));
  const company = {
    companyName: 'Steel',
    timeZone: 'UTC',
    name: 'Admin',
    loginId: 'admin',
    password: PASSWORD,
  };
  await assert.rejects(apiClient(server.url).post('/setup', { ...company, code: 'guess' }), { status: 403 });
  const admin = await setUpAdmin(server.url, { ...company, code });

  await t.test('the data folder is private, and neither a second server nor the demo gets it', async () => {
    assert.equal((await stat(env.DATA_DIR)).mode & 0o077, 0);
    assert.match((await runCommand(['start'], env)).output, /^Another server is using/);
    assert.match((await runCommand(['demo'], env)).output, /the demo will not use it/);
  });

  await t.test('the log is JSON, and holds no password, code, token or signature', async () => {
    const { key } = await admin.upload('/files', { name: 'a.txt', bytes: 'steel' });
    const { url } = await admin.get(`/files/${key}/url`);
    await admin.get(url);
    await admin.send('GET', `/nowhere?token=${admin.session.accessToken}`);
    await eventually(() => server.log.includes('"statusCode":404'));
    for (const line of server.log.trim().split('\n')) assert.ok(JSON.parse(line).time);
    for (const secret of [PASSWORD, code, url.split('signature=')[1], ...Object.values(admin.session)]) {
      assert.ok(!server.log.includes(secret));
    }
  });

  await t.test('a request under way at SIGTERM is finished', async () => {
    const headers = {
      authorization: `Bearer ${admin.session.accessToken}`,
      'content-type': 'application/json',
    };
    const slow = request(`${server.url}/partner-companies`, { method: 'POST', headers });
    slow.write('{"name":');
    await eventually(() => server.log.includes('/partner-companies'));
    const stopped = server.stop('SIGTERM');
    await eventually(() =>
      admin.get('/health').then(
        () => false,
        () => true,
      ),
    );
    const [response] = await once(slow.end('"Late"}'), 'response');
    assert.equal((await json(response)).name, 'Late');
    assert.equal(await stopped, 0);
  });
});
