import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { recoverAdmin } from '#modules/accounts/recoverAdmin.js';
import { PASSWORD, startCompany } from '#testkit/company.js';
import { eventually, listenAs } from '#testkit/live.js';

const company = await startCompany();
const { admin, anonymous, clock } = company;
after(company.close);
afterEach(clock.reset);

const NEW_PASSWORD = 'another horse';
const reset = (person) => admin.post(`/users/${person.id}/reset-code`);
const redeem = ({ loginId }, code) =>
  anonymous.post('/auth/redeem-code', { loginId, code, password: NEW_PASSWORD });

test('a reset signs the devices out, and its code sets a password once, however it is typed', async () => {
  const person = await company.addPerson();
  const { socket } = await listenAs(company.url, person);
  const replaced = await reset(person);
  const { code } = await reset(person);

  await eventually(() => socket.disconnected);
  await assert.rejects(person.get('/me'), { status: 401 });
  await assert.rejects(company.signIn(person.loginId), { status: 401 });
  await assert.rejects(redeem(person, replaced.code), { code: 'wrong_code' });
  await assert.rejects(redeem(admin, code), { code: 'wrong_code' });

  await redeem(person, code.toLowerCase().replaceAll('-', ' '));
  await assert.rejects(redeem(person, code), { code: 'wrong_code' });
  assert.equal((await company.signIn(person.loginId, NEW_PASSWORD)).id, person.id);
});

test('a code expires, and guessing codes locks the ID', async () => {
  const person = await company.addPerson();
  const { code, expiresAt } = await reset(person);
  for (let tries = 0; tries < 5; tries += 1) await assert.rejects(redeem(person, 'AAAA'), { status: 400 });
  await assert.rejects(redeem(person, code), { status: 423 });
  clock.set(expiresAt);
  await assert.rejects(redeem(person, code), { code: 'code_expired' });
});

test('changing a password needs the current one, and keeps only this device signed in', async () => {
  const person = await company.addPerson();
  const tablet = await company.signIn(person.loginId);
  const change = (currentPassword) =>
    person.post('/me/password', { currentPassword, password: NEW_PASSWORD });
  await assert.rejects(change('wrong'), { status: 400, code: 'wrong_current_password' });
  await change(PASSWORD);
  await assert.rejects(tablet.get('/me'), { status: 401 });
  assert.deepEqual(
    (await person.get('/me/sessions')).items.map(({ current }) => current),
    [true],
  );
  await assert.rejects(company.signIn(person.loginId), { status: 401 });
});

test("a person signs out their own devices and nobody else's", async () => {
  const person = await company.addPerson();
  const tablet = await company.signIn(person.loginId);
  const { id } = (await person.get('/me/sessions')).items.find(({ current }) => !current);
  await assert.rejects(admin.delete(`/me/sessions/${id}`), { status: 403 });
  await person.delete(`/me/sessions/${id}`);
  await assert.rejects(tablet.get('/me'), { status: 401 });
});

test('recovery lets a locked, disabled employee back in as a company admin', async () => {
  const person = await company.addPerson();
  await admin.patch(`/users/${person.id}`, { status: 'disabled' });
  for (let tries = 0; tries < 5; tries += 1) await assert.rejects(company.signIn(person.loginId, 'wrong'));
  const recover = (loginId) => company.api.asSystem((ctx) => recoverAdmin(ctx, loginId));
  await redeem(person, (await recover(person.loginId)).code);
  assert.deepEqual((await company.signIn(person.loginId, NEW_PASSWORD)).roles, ['company.admin']);
  await assert.rejects(recover('nobody'), { code: 'unknown_id' });
});
