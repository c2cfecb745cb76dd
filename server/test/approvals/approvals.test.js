import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { after, test } from 'node:test';
import { startCompany } from '#testkit/company.js';
import { needsSamples, samplePath } from '#testkit/samples.js';

const company = await startCompany();
after(company.close);
const { admin } = company;
const newApprover = () => company.addPerson({ roles: ['approval.admin'] });
const [first, second] = [await newApprover(), await newApprover()];

async function employeeWith(granted = {}) {
  const person = await company.addPerson({ roles: ['approval.use'] });
  for (const [year, days] of Object.entries(granted))
    await admin.put(`/leave-balances/${person.id}/${year}`, { granted: days });
  return person;
}

const file = (person, type, fields, line = [first], rest) =>
  person.post('/approvals', {
    type,
    title: 'Request',
    fields,
    approverIds: line.map(({ id }) => id),
    ...rest,
  });
const draft = (person, line, rest) => file(person, 'draft', { body: 'Text' }, line, rest);
const leave = (person, startDate, endDate, halfDay = false) =>
  file(person, 'leave', { startDate, endDate, halfDay });
const balance = (person, year = 2027) => person.get(`/leave-balances/${person.id}/${year}`);
const inInbox = async (person, { id }) =>
  (await person.everyItem('/approvals', { box: 'inbox' })).some((item) => item.id === id);
const successes = async (attempts) =>
  (await Promise.allSettled(attempts)).filter(({ status }) => status === 'fulfilled').length;

test('a request goes down its line in order, with an alert at each step', async () => {
  const person = await employeeWith();
  const request = await draft(person, [first, second]);
  const path = `/approvals/${request.id}`;
  const alertsOf = async (who) =>
    (await who.get('/notifications')).items.filter(({ link }) => link === path).map(({ kind }) => kind);
  assert.deepEqual([await inInbox(first, request), await inInbox(second, request)], [true, false]);
  await assert.rejects(second.post(`${path}/approve`), { code: 'not_your_turn' });

  assert.equal((await first.post(`${path}/approve`)).status, 'pending');
  assert.deepEqual(await alertsOf(second), ['approval.waiting']);
  assert.equal((await second.get('/home')).pendingApprovals, 1);
  await assert.rejects(person.post(`${path}/withdraw`), { code: 'past_first_step' });
  await assert.rejects(second.post(`${path}/reject`, { comment: ' ' }), { status: 400 });

  const { status, steps } = await second.post(`${path}/reject`, { comment: 'Over budget' });
  assert.deepEqual([status, steps[1].comment], ['rejected', 'Over budget']);
  assert.deepEqual(await alertsOf(person), ['approval.rejected', 'approval.passedOn']);
  assert.equal((await first.get('/approvals', { box: 'inbox', status: 'approved' })).items[0].id, request.id);
});

test('a line has one to five approvers, without the requester', async () => {
  const person = await employeeWith();
  await assert.rejects(draft(admin, [admin]), { code: 'own_line' });
  await assert.rejects(draft(admin, [person]), { code: 'not_an_approver' });
  const six = [first, second, admin, await newApprover(), await newApprover(), await newApprover()];
  for (const line of [[], [first, first], six]) await assert.rejects(draft(person, line), { status: 400 });
  assert.equal((await draft(person, six.slice(1))).steps.length, 5);
});

test('a material request needs an item, a quantity and a date that is not past', async () => {
  const item = { name: 'Bolts', qty: 5, unit: 'box', neededBy: (await admin.get('/home')).today };
  for (const items of [[], [{ ...item, qty: 0 }], [{ ...item, neededBy: '2020-01-01' }]]) {
    await assert.rejects(file(admin, 'material', { items }), { status: 400 });
  }
  const project = await admin.post('/projects', { code: 'A', name: 'Job A', client: 'Client' });
  const fields = { projectId: project.id, items: [item] };
  assert.equal((await file(admin, 'material', fields)).fields.projectName, 'Job A');
  await assert.rejects(file(await employeeWith(), 'material', fields), { status: 403 });
});

test('only the requester and the line can read a request or its files', async () => {
  const person = await employeeWith();
  const keys = [];
  while (keys.length < 11)
    keys.push((await person.upload('/files', { name: 'quote.txt', bytes: 'price' })).key);
  await assert.rejects(draft(person, [first], { attachmentKeys: keys }), { status: 400 });
  const { id } = await draft(person, [first], { attachmentKeys: keys.slice(0, 10) });

  assert.equal(String(await first.download(keys[0])), 'price');
  for (const outsider of [admin, second]) {
    await assert.rejects(outsider.get(`/approvals/${id}`), { status: 403 });
    await assert.rejects(outsider.get(`/files/${keys[0]}/url`), { status: 403 });
    const rows = await company.queryAs(outsider, (db) =>
      db.selectFrom('approvals').select('id').where('id', '=', id).execute(),
    );
    assert.deepEqual(rows, []);
  }
});

test('leave counts business days', needsSamples, async () => {
  const bytes = await readFile(samplePath('calendars/korea-holidays-2027.ics'));
  await admin.upload('/events/import', { name: 'holidays.ics', bytes }, { audience: 'all', dayOff: true });
  const person = await employeeWith({ 2027: 15 });
  await assert.rejects(leave(person, '2027-02-09', '2027-02-09', true), { code: 'no_working_day' });
  await assert.rejects(leave(person, '2027-03-02', '2027-03-04', true), { status: 400 });
  assert.equal((await leave(person, '2027-02-05', '2027-02-10')).fields.days, 2);
  assert.equal((await leave(person, '2027-03-02', '2027-03-02', true)).fields.days, 0.5);
  await assert.rejects(leave(person, '2027-02-10', '2027-02-11'), { code: 'leave_overlaps' });
});

test('leave over New Year is charged to each year, and used only on approval', async () => {
  const person = await employeeWith({ 2030: 2, 2031: 1 });
  const { status, body } = await leave(person, '2030-12-30', '2031-01-02').catch((refusal) => refusal);
  assert.deepEqual([status, body.year, body.remaining], [409, 2031, 1]);
  const { id } = await leave(person, '2030-12-30', '2031-01-01');
  assert.deepEqual(await balance(person, 2030), {
    userId: person.id,
    year: 2030,
    granted: 2,
    used: 0,
    pending: 2,
    remaining: 0,
  });
  await assert.rejects(admin.put(`/leave-balances/${person.id}/2030`, { granted: 1 }), {
    code: 'leave_taken',
  });
  const onCalendar = async (who) =>
    (await who.get('/calendar', { from: '2031-01-01', to: '2031-01-31' })).items.map(({ link }) => link);
  assert.deepEqual(await onCalendar(person), []);
  await first.post(`/approvals/${id}/approve`);
  assert.deepEqual([await onCalendar(person), await onCalendar(first)], [[`/approvals/${id}`], []]);
  assert.deepEqual([(await balance(person, 2030)).used, (await balance(person, 2031)).used], [2, 1]);
});

test('two requests at once cannot overdraw, and two taps or a racing withdrawal give one outcome', async () => {
  for (let round = 0; round < 4; round += 1) {
    const person = await employeeWith({ 2027: 3 });
    assert.equal(
      await successes([leave(person, '2027-04-05', '2027-04-06'), leave(person, '2027-04-12', '2027-04-13')]),
      1,
    );
    const path = `/approvals/${(await person.get('/approvals', { box: 'mine' })).items[0].id}`;
    const taps = [
      () => first.post(`${path}/approve`),
      () => first.post(`${path}/approve`),
      () => person.post(`${path}/withdraw`),
    ];
    assert.equal(await successes((round % 2 ? taps : taps.toReversed()).map((tap) => tap())), 1);
    const { used, pending } = await balance(person);
    assert.deepEqual([used, pending], [(await person.get(path)).status === 'approved' ? 2 : 0, 0]);
  }
});

test("a department admin sets their people's leave, and not their own", async () => {
  const clerk = await company.addPerson({ roles: ['signup.review'] });
  const { id: departmentId } = await admin.post('/departments', {
    name: 'Paint shop',
    adminUserIds: [clerk.id],
  });
  const grant = ({ id }) => clerk.put(`/leave-balances/${id}/2027`, { granted: 10 });
  assert.equal((await grant(await company.addPerson({ departmentId }))).remaining, 10);
  for (const other of [clerk, first]) await assert.rejects(grant(other), { status: 403 });
  await assert.rejects(first.get(`/leave-balances/${clerk.id}/2027`), { status: 403 });
});

test('a company admin reassigns a step once its approver is disabled', async () => {
  const leaver = await newApprover();
  const request = await draft(await employeeWith(), [leaver, second]);
  const reassign = ({ id }) => admin.post(`/approvals/${request.id}/reassign`, { step: 1, approverId: id });
  await assert.rejects(reassign(first), { code: 'not_stalled' });

  await admin.patch(`/users/${leaver.id}`, { status: 'disabled' });
  assert.deepEqual(
    (await admin.get('/stalled-approvals')).items.map(({ id, step }) => [id, step]),
    [[request.id, 1]],
  );
  await assert.rejects(reassign(second), { code: 'already_on_line' });
  await reassign(first);
  assert.ok(await inInbox(first, request));
});
