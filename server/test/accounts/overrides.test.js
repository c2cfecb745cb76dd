import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startCompany } from '#testkit/company.js';
import { addProject } from '../production/kit.js';

test('the audit log has moves back and departures with a hold, and not ordinary work', async (t) => {
  const company = await startCompany();
  t.after(company.close);
  const { admin } = company;
  const project = await addProject(company, 2);
  const [first, second] = project.ids;

  await project.move(project.ids, 'painted');
  await project.move([first], 'fabricated', { reason: 'Runs in the paint' });
  await admin.post(`${project.path}/holds`, { memberIds: [second], reason: 'Weld' });
  const load = await project.plan(project.ids);
  await admin.post(`/shipments/${load.id}/status`, { status: 'departed', reason: 'Repair on site' });

  const { items } = await admin.get('/audit-log', { group: 'overrides' });
  assert.deepEqual(
    items.map(({ action, details }) => [action, details.marks, details.reason]),
    [
      ['shipped_on_hold', ['B-2'], 'Repair on site'],
      ['moved_back', ['B-1'], 'Runs in the paint'],
    ],
  );
});
