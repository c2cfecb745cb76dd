import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PASSWORD, SETUP_CODE, startServer } from '#testkit/company.js';
import { setUpAdmin, admitPerson } from '../../src/demo/people.js';

test('no password, code or token reaches the log, the audit log or a stored answer', async (t) => {
  let log = '';
  const server = await startServer({ logLevel: 'debug', logStream: { write: (line) => (log += line) } });
  t.after(server.close);
  const { anonymous, api, url } = server;

  const company = { code: SETUP_CODE, companyName: 'Steel', timeZone: 'UTC', name: 'Admin' };
  const admin = await setUpAdmin(url, { ...company, loginId: 'admin', password: PASSWORD });
  const person = await admitPerson(url, admin, { loginId: 'e1', name: 'Fitter', password: PASSWORD });
  const renewed = await anonymous.post('/auth/refresh', person.session);
  await anonymous.send('POST', '/auth/login', { loginId: 'e1', password: 'mistyped horse' });
  await anonymous.send('POST', '/auth/login', { loginId: PASSWORD, password: 'e1' });
  const { code } = await admin.post(`/users/${person.id}/reset-code`, {}, { 'idempotency-key': 'a' });
  await anonymous.post('/auth/redeem-code', { loginId: 'e1', code, password: 'second horse' });
  await admin.post(
    '/me/password',
    { currentPassword: PASSWORD, password: 'third horse' },
    { 'idempotency-key': 'b' },
  );

  const rowsOf = (table) => api.database.db.selectFrom(table).selectAll().execute();
  const kept = log + JSON.stringify([await rowsOf('auditLog'), await rowsOf('idempotencyKeys')]);
  assert.match(kept, /auth\/redeem-code[^]*password_changed/);
  const secrets = ['horse', SETUP_CODE, code, renewed.refreshToken, ...Object.values({ ...admin.session })];
  assert.deepEqual(
    secrets.filter((secret) => kept.includes(secret)),
    [],
  );
});
