import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { PASSWORD, SETUP_CODE, startCompany } from '#testkit/company.js';
import { eventually, listenAs } from '#testkit/live.js';

const company = await startCompany();
const { admin, anonymous, clock } = company;
after(company.close);
afterEach(clock.reset);

const MINUTE = 60_000;
const attempt = (loginId, password) => anonymous.send('POST', '/auth/login', { loginId, password });
const refresh = (refreshToken) => anonymous.post('/auth/refresh', { refreshToken });

test('setup works once', async () => {
  const again = {
    code: SETUP_CODE,
    companyName: 'B',
    timeZone: 'UTC',
    name: 'B',
    loginId: 'b',
    password: PASSWORD,
  };
  await assert.rejects(anonymous.post('/setup', again), { status: 409, code: 'already_set_up' });
});

test('an ID ignores letter case and outer spaces', async () => {
  assert.equal((await company.signIn('  ADMIN ')).id, admin.id);
});

test('a pending account says so only after the right password', async () => {
  const person = {
    name: 'New',
    kind: 'employee',
    departmentId: admin.departmentId,
    phone: '1',
    reason: 'Work',
  };
  await anonymous.post('/signup-requests', { ...person, loginId: 'new', password: PASSWORD });
  await assert.rejects(company.signIn('new'), { status: 403, code: 'pending' });
  assert.deepEqual((await attempt('new', 'wrong')).body, (await attempt('nobody', 'wrong')).body);
});

test('five wrong passwords lock an ID for 15 minutes, known or not, also when they arrive at once', async () => {
  const person = await company.addPerson();
  for (const loginId of [person.loginId, 'unknown']) {
    const answers = await Promise.all(Array.from({ length: 8 }, () => attempt(loginId, 'wrong')));
    assert.deepEqual(answers.map(({ status }) => status).sort(), [401, 401, 401, 401, 401, 423, 423, 423]);
  }
  clock.advance(14 * MINUTE);
  const { status, body } = await attempt(person.loginId, PASSWORD);
  assert.equal(status, 423);
  clock.set(body.retryAt);
  assert.equal((await attempt(person.loginId, PASSWORD)).status, 200);
});

test('an access token expires; a refresh token rotates, and survives a lost reply', async () => {
  const person = await company.addPerson();
  const first = person.session.refreshToken;
  clock.advance(16 * MINUTE);
  assert.equal((await person.send('GET', '/me')).status, 401);

  const lost = await refresh(first);
  const retried = await refresh(first);
  assert.notEqual(retried.refreshToken, first);
  assert.equal(retried.refreshToken, lost.refreshToken);

  await refresh(retried.refreshToken);
  await assert.rejects(refresh(first), { status: 401 });
  await assert.rejects(refresh(first.replace('.0.', '.9.')), { status: 401 });
});

test('signing out ends the session at once', async () => {
  const person = await company.addPerson();
  await anonymous.post('/auth/logout', person.session);
  assert.equal((await person.send('GET', '/me')).status, 401);
  await assert.rejects(refresh(person.session.refreshToken), { status: 401 });
});

test('a disabled person loses the API, live events and their calendar feed at once', async () => {
  const person = await company.addPerson();
  const { socket } = await listenAs(company.url, person);
  const { path: feed } = await person.post('/calendar/feed');
  assert.equal((await anonymous.send('GET', feed)).status, 200);
  await admin.patch(`/users/${person.id}`, { status: 'disabled' });

  await assert.rejects(anonymous.get(feed), { status: 403 });
  await eventually(() => socket.disconnected);
  await assert.rejects(listenAs(company.url, person), { message: 'not_signed_in' });
  await assert.rejects(person.get('/me'), { status: 401 });
  await assert.rejects(company.signIn(person.loginId), { status: 403, code: 'inactive' });
});

test('the last company admin stays', async () => {
  await assert.rejects(admin.patch(`/users/${admin.id}`, { roles: [] }), { code: 'last_admin' });
  await assert.rejects(admin.patch(`/users/${admin.id}`, { status: 'disabled' }), { code: 'last_admin' });
});
