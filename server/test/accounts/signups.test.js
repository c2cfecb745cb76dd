import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { PASSWORD, startCompany } from '#testkit/company.js';

const company = await startCompany();
const { admin, anonymous } = company;
after(company.close);

const reviewer = await company.addPerson({ roles: ['signup.review'] });
const paint = await admin.post('/departments', { name: 'Paint', adminUserIds: [reviewer.id] });
const yard = await admin.post('/departments', { name: 'Yard' });

const ask = (loginId, fields) =>
  anonymous.post('/signup-requests', {
    loginId,
    password: PASSWORD,
    name: `Applicant ${loginId}`,
    kind: 'employee',
    departmentId: paint.id,
    phone: '010-1',
    reason: 'New here',
    ...fields,
  });
const statusOf = ({ id }) => anonymous.get(`/signup-requests/${id}/status`);
const wasAlerted = async (person, { id }) => {
  const alerts = await company.queryAs(person, (db) => db.selectFrom('alerts').select('link').execute());
  return alerts.some(({ link }) => link === `/signup-requests/${id}`);
};
const atField = (path) => (error) => error.body.issues[0].path === path;

test('the public routes reveal only names, and a status', async () => {
  const { departments, ...rest } = await anonymous.get('/signup-options');
  assert.deepEqual(departments[1], { id: paint.id, name: 'Paint' });
  assert.deepEqual(rest, { partnerCompanies: [] });
  assert.deepEqual(Object.keys(await statusOf(await ask('a1'))), [
    'id',
    'status',
    'rejectionReason',
    'createdAt',
  ]);
});

test("a request goes to its department's admins, or to the company's when it has none", async () => {
  const [toPaint, toYard] = [await ask('b1'), await ask('b2', { departmentId: yard.id })];
  assert.deepEqual([await wasAlerted(reviewer, toPaint), await wasAlerted(admin, toPaint)], [true, false]);
  assert.deepEqual([await wasAlerted(reviewer, toYard), await wasAlerted(admin, toYard)], [false, true]);

  const waiting = (await reviewer.get('/signup-requests', { status: 'pending' })).items.map(({ id }) => id);
  assert.deepEqual([waiting.includes(toPaint.id), waiting.includes(toYard.id)], [true, false]);
  await assert.rejects(reviewer.post(`/signup-requests/${toYard.id}/approve`, { roles: [] }), {
    status: 403,
  });
});

test('a rejection needs a reason, shows it, and leaves the ID free for another request', async () => {
  const request = await ask('c1');
  const reject = (reason) => reviewer.post(`/signup-requests/${request.id}/reject`, { reason });
  await assert.rejects(reject(' '), atField('reason'));
  await reject('Wrong department');
  assert.equal((await statusOf(request)).rejectionReason, 'Wrong department');
  await assert.rejects(company.signIn('c1'), { code: 'inactive' });
  assert.equal((await ask('c1', { departmentId: yard.id })).status, 'pending');
});

test('of an approval and a rejection at once, exactly one stands', async () => {
  const request = await ask('d1');
  const [approved, rejected] = await Promise.all([
    admin.send('POST', `/signup-requests/${request.id}/approve`, { roles: [] }),
    reviewer.send('POST', `/signup-requests/${request.id}/reject`, { reason: 'No' }),
  ]);
  assert.deepEqual([approved.status, rejected.status].sort(), [200, 409]);
  const signIn = await anonymous.send('POST', '/auth/login', { loginId: 'd1', password: PASSWORD });
  assert.equal(signIn.status, approved.status === 200 ? 200 : 403);
});

test('a refused approval leaves the request waiting, and a waiting person cannot be let in another way', async () => {
  const request = await ask('e1');
  const path = `/signup-requests/${request.id}`;
  await assert.rejects(reviewer.post(`${path}/approve`, { roles: ['company.admin'] }), {
    code: 'company_admin_only',
  });
  const { userId, status } = await reviewer.get(path);
  assert.equal(status, 'pending');
  await assert.rejects(reviewer.patch(`/users/${userId}`, { status: 'active' }), { code: 'not_approved' });
});

test('a taken ID, a weak password and a missing company are named at their fields', async () => {
  await assert.rejects(ask(' ADMIN '), atField('loginId'));
  for (const password of ['short', '12345678', 'Password', 'aaaaaaaa', 'welder-042']) {
    await assert.rejects(ask('Welder-042', { password }), atField('password'));
  }
  await assert.rejects(ask('f1', { kind: 'partner' }), atField('partnerCompanyId'));
  await assert.rejects(ask('f1', { departmentId: admin.id }), atField('departmentId'));
});

test('a request that is repeated with its key is made once, and another key finds the ID taken', async () => {
  const body = { loginId: 'again', password: PASSWORD, name: 'Again', kind: 'employee', phone: '1' };
  const send = (key) =>
    anonymous.post(
      '/signup-requests',
      { ...body, departmentId: paint.id, reason: 'New' },
      { 'idempotency-key': key },
    );
  const [first, second] = await Promise.all([send('one'), send('one')]);
  assert.deepEqual([second, await send('one')], [first, first]);
  await assert.rejects(send('two'), { code: 'id_taken' });
});
