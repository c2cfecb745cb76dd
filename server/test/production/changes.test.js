import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { changesSchema } from '#rules/production/answers.js';
import { fromColumns } from '#rules/production/feed.js';
import { startCompany } from '#testkit/company.js';
import { addProject } from './kit.js';

const company = await startCompany();
const { admin } = company;
after(company.close);

const changes = async (project, query = {}) => {
  const answer = await admin.get(`${project.path}/changes`, query);
  assert.deepEqual(changesSchema.parse(answer), answer);
  return answer;
};

test('"changes since" gives what changed, and tombstones for what went', async () => {
  const project = await addProject(company, 5);
  const [moved, retired, planned] = project.ids;
  const cancelled = await project.plan([]);
  const first = await changes(project);
  assert.deepEqual([first.full, first.members.id.length, first.shipments.length], [true, 5, 1]);

  await project.move([moved], 'painted');
  await admin.post(`${project.path}/members/retire`, { memberIds: [retired] });
  await admin.delete(`/shipments/${cancelled.id}`);
  const load = await project.plan([planned]);

  const next = await changes(project, { since: first.version, epoch: first.epoch });
  const members = fromColumns(next.members).sort((a, b) => a.serial - b.serial);
  assert.deepEqual(
    members.map(({ stage, shipmentId }) => [stage, shipmentId]),
    [
      ['painted', null],
      ['planned', load.id],
    ],
  );
  assert.deepEqual([next.full, next.removedIds, next.removedShipmentIds], [false, [retired], [cancelled.id]]);
  assert.deepEqual((await changes(project, { since: next.version })).members.id, []);
});

test('a device from another epoch, or ahead of the server, gets everything afresh', async () => {
  const project = await addProject(company, 3);
  const { version } = await changes(project);
  for (const query of [{ since: version, epoch: randomUUID() }, { since: version + 1 }]) {
    const { full, members } = await changes(project, query);
    assert.deepEqual([full, members.id.length], [true, 3]);
  }
});

test("the timeline ends at each member's stage, even when a queued change is older than the one before it", async () => {
  const project = await addProject(company, [{}, { stage: 'shipped' }, {}]);
  await project.move([project.ids[0]], 'fabricated');
  await project.move([project.ids[0]], 'painted', { seenVersion: 1, at: '2020-01-01T00:00:00Z' });
  await project.move([project.ids[2]], 'painted', { seenVersion: 1, at: '2020-01-01T16:00:00Z' });

  const { serials, stages, days } = await admin.get(`${project.path}/stage-timeline`);
  assert.deepEqual(
    [serials, stages],
    [
      [3, 2, 1, 1],
      ['painted', 'shipped', 'fabricated', 'painted'],
    ],
  );
  assert.equal(days[0], '2020-01-02');
  const { painted, shipped } = await admin.get(`${project.path}/stage-map`);
  assert.deepEqual([painted.sort(), shipped], [[1, 3], [2]]);
});

test('figures and activity follow the work, and an opening stage is not output', async () => {
  const project = await addProject(company, [{ phase: '10' }, { phase: '2' }, { stage: 'shipped' }]);
  await project.move(project.ids.slice(0, 2), 'painted');
  const { week, phases } = await admin.get(`${project.path}/figures`);
  assert.deepEqual([week.painted, week.shipped.count], [{ count: 2, weightKg: 200 }, 0]);
  assert.deepEqual(
    phases.map(({ phase }) => phase),
    ['2', '10', null],
  );

  const [{ kind, count, marks, byName }] = (await admin.get(`${project.path}/activity`)).items;
  assert.deepEqual([kind, count, marks, byName], ['stage', 2, ['B-1', 'B-2'], 'Admin']);
});
