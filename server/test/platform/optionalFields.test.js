import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startCompany } from '#testkit/company.js';

test('null in an optional field means the same as leaving it out', async (t) => {
  const company = await startCompany();
  t.after(() => company.close());
  const { admin } = company;
  const approver = await company.addPerson({ roles: ['approval.admin'] });

  const todo = await admin.post('/todos', { title: 'Order bolts', due: null, done: null });
  assert.equal(todo.done, false);

  const day = { title: 'Audit', start: '2027-03-02', end: '2027-03-02', allDay: true, audience: 'all' };
  const event = await admin.post('/events', { ...day, departmentId: null, rrule: null, dayOff: null });
  assert.equal(event.dayOff, false);

  const draft = { type: 'draft', title: 'Crane', fields: { body: 'Hire one' }, approverIds: [approver.id] };
  const approval = await admin.post('/approvals', { ...draft, attachmentKeys: null });
  assert.deepEqual(approval.attachmentKeys, []);
  assert.equal((await company.anonymous.send('GET', '/openapi.json')).status, 200);
});
