import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { PASSWORD, startCompany } from '#testkit/company.js';

const company = await startCompany();
const { admin, anonymous, clock } = company;
after(company.close);
afterEach(clock.reset);

const addProject = (code) =>
  company.api.database.db
    .insertInto('projects')
    .values({ code, name: code, client: 'Client' })
    .returning('id')
    .executeTakeFirst();
const [held, other] = [await addProject('P-1'), await addProject('P-2')];
const { id: departmentId } = await admin.post('/departments', { name: 'Paint' });
const lead = await company.addPerson({ departmentId, roles: ['signup.review'], projectIds: [held.id] });
await admin.patch(`/departments/${departmentId}`, { adminUserIds: [lead.id] });

const painter = (fields) => company.addPerson({ departmentId, ...fields });
const change = (actor, person, changes) => actor.patch(`/users/${person.id}`, changes);
const found = async (actor, query) => (await actor.get('/users', query)).items.map(({ name }) => name);

test('search ignores case, spaces and hyphens, takes symbols as text, and keeps to own departments', async () => {
  await painter({ name: '도장 반장', loginId: 'E-1042', phone: '010-5555-7788' });
  await company.addPerson({ name: '도장 검사원' });
  for (const q of ['도장반', 'e1042', '5555 77']) assert.deepEqual(await found(admin, { q }), ['도장 반장']);
  assert.deepEqual(await found(admin, { q: '%' }), []);
  assert.equal((await found(admin, { q: '도장' })).length, 2);
  assert.deepEqual(await found(lead, { q: '도장' }), ['도장 반장']);
});

test('a department admin keeps within their limits', async () => {
  const person = await painter({ projectIds: [other.id] });
  const refusals = [
    [person, { projectIds: [] }, 'project_not_held'],
    [person, { roles: ['company.admin'] }, 'company_admin_only'],
    [person, { administeredDepartmentIds: [departmentId] }, 'company_admin_only'],
    [person, { departmentId: admin.departmentId }, 'forbidden'],
    [lead, { roles: ['signup.review', 'approval.admin'] }, 'own_access'],
    [await painter({ roles: ['company.admin'] }), { status: 'disabled' }, 'company_admin_only'],
    [await company.addPerson(), { roles: [] }, 'unavailable'],
  ];
  for (const [target, changes, code] of refusals)
    await assert.rejects(change(lead, target, changes), { status: 403, code });

  const changed = await change(lead, person, { roles: ['field.write'], projectIds: [other.id, held.id] });
  assert.deepEqual(changed.projectIds, [held.id, other.id].sort());
  assert.deepEqual(
    (await lead.get('/grantable-projects')).items.map(({ code }) => code),
    ['P-1'],
  );
});

test("a department admin cannot reset an approver, even after taking the approver's role away", async () => {
  const approver = await painter({ roles: ['approval.admin'] });
  const reset = (actor) => actor.post(`/users/${approver.id}/reset-code`);
  await assert.rejects(reset(lead), { code: 'senior_reset' });
  await change(lead, approver, { roles: [] });
  await assert.rejects(reset(lead), { code: 'senior_reset' });
  assert.equal((await reset(admin)).loginId, approver.loginId);
});

test('a partner takes only partner roles, and administers nothing', async () => {
  const { id: partnerCompanyId } = await admin.post('/partner-companies', { name: 'Erectors' });
  const partner = await painter({ partnerCompanyId });
  await assert.rejects(change(admin, partner, { roles: ['approval.use'] }), { code: 'partner_role' });
  await assert.rejects(admin.patch(`/departments/${departmentId}`, { adminUserIds: [partner.id] }), {
    code: 'not_an_employee',
  });
  await assert.rejects(admin.delete(`/partner-companies/${partnerCompanyId}`), { code: 'in_use' });
});

test('people are put on a project and taken off it without touching their other projects', async () => {
  const person = await painter({ roles: ['production.view'], projectIds: [other.id] });
  await lead.post(`/projects/${held.id}/people`, { add: [person.id] });
  assert.ok((await found(lead, { projectId: held.id })).includes(person.name));
  await lead.post(`/projects/${held.id}/people`, { remove: [person.id] });
  assert.deepEqual((await person.get('/me')).projectIds, [other.id]);
  await assert.rejects(lead.post(`/projects/${other.id}/people`, { remove: [person.id] }), { status: 403 });
});

test('an admin sees a lock and lifts it', async () => {
  const person = await painter();
  for (let tries = 0; tries < 5; tries += 1)
    await anonymous.send('POST', '/auth/login', { loginId: person.loginId, password: 'wrong' });
  const { body } = await anonymous.send('POST', '/auth/login', {
    loginId: person.loginId,
    password: PASSWORD,
  });
  assert.equal((await lead.get(`/users/${person.id}`)).lockedUntil, body.retryAt);
  await lead.post(`/users/${person.id}/unlock`);
  assert.equal((await company.signIn(person.loginId)).id, person.id);
});

test('two company admins cannot demote each other at once', async (t) => {
  const pair = await startCompany();
  t.after(pair.close);
  const second = await pair.addPerson({ roles: ['company.admin'] });
  const answers = await Promise.all([
    pair.admin.send('PATCH', `/users/${second.id}`, { roles: [] }),
    second.send('PATCH', `/users/${pair.admin.id}`, { roles: [] }),
  ]);
  assert.deepEqual(answers.map(({ status }) => status).sort(), [200, 403]);
});

test('departments have unique names, and only an empty one can be removed', async () => {
  await assert.rejects(admin.post('/departments', { name: ' PAINT' }), { code: 'name_taken' });
  await assert.rejects(admin.delete(`/departments/${departmentId}`), { code: 'in_use' });
  const empty = await admin.post('/departments', { name: 'Typo', adminUserIds: [lead.id] });
  assert.deepEqual(empty.adminNames, [lead.name]);
  await admin.delete(`/departments/${empty.id}`);
  assert.deepEqual((await admin.get(`/users/${lead.id}`)).administeredDepartmentIds, [departmentId]);
});

test('the audit log says who changed what, by name, and only company admins read it', async () => {
  const person = await painter({ roles: ['approval.use'] });
  await change(lead, person, { roles: ['field.write'], projectIds: [held.id] });
  const { items } = await admin.get('/audit-log', { q: person.loginId, group: 'access' });
  assert.equal(items[0].actorName, lead.name);
  assert.deepEqual(items[0].details, {
    roles: { added: ['field.write'], removed: ['approval.use'] },
    projects: { added: ['P-1'], removed: [] },
  });
  const signIns = await admin.get('/audit-log', { q: person.loginId, group: 'signIns' });
  assert.deepEqual(
    signIns.items.map(({ action }) => action),
    ['signed_in'],
  );
  assert.deepEqual(await company.queryAs(lead, (db) => db.selectFrom('auditLog').selectAll().execute()), []);
});

test("a change of the company's settings reaches everyone", async () => {
  await admin.patch('/company', { workWeek: [6, 1, 1] });
  assert.deepEqual((await lead.get('/me')).company.workWeek, [1, 6]);
  await assert.rejects(admin.patch('/company', { timeZone: 'Seoul' }), { status: 400 });
});
