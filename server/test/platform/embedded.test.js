import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startCompany } from '#testkit/company.js';
import { buildServer } from '../../src/buildServer.js';

const company = await startCompany({ onDisk: true, postgresUrl: null });
after(company.close);

test('a second server on the same folder is refused', async () => {
  await assert.rejects(buildServer(company.settings), /Another server is using/);
});

test('rows, files and sign-ins survive a restart', async () => {
  const { key } = await company.admin.upload('/files', { name: 'a.txt', bytes: 'kept' });
  await company.restart();
  assert.equal(String(await company.admin.download(key)), 'kept');
});
