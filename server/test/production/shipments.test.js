import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, test } from 'node:test';
import { startCompany } from '#testkit/company.js';
import { addProject } from './kit.js';

const company = await startCompany();
const { admin, faults } = company;
after(company.close);
afterEach(faults.reset);

const act = (load, action, body, person = admin) => person.post(`/shipments/${load.id}/${action}`, body);
const depart = (load, more, person) => act(load, 'status', { status: 'departed', ...more }, person);
const read = (memberId) => admin.get(`/members/${memberId}`);
const stagesOf = (project) => Promise.all(project.ids.map(async (id) => (await read(id)).stage));
const outcomes = ({ results }) => results.map(({ outcome, code }) => code ?? outcome);
const yardHand = (project) =>
  company.addPerson({ roles: ['production.view', 'field.write'], projectIds: [project.id] });

test('Acceptance check 8: Shipment progress', async () => {
  const project = await addProject(company, 10);
  await depart(await project.plan(project.ids.slice(0, 4)));
  assert.equal((await project.read()).progress, 40);

  const load = await project.plan(project.ids.slice(4, 6));
  assert.deepEqual([load.loadNo, load.totalWeightKg, load.memberIds], [2, 200, project.ids.slice(4, 6)]);
  await act(load, 'status', { status: 'loaded' });
  assert.equal((await project.read()).progress, 40);
  await depart(load);
  const { progress, memberShipped, memberTotal } = await project.read();
  assert.deepEqual([progress, memberShipped, memberTotal], [60, 6, 10]);
});

test('a member is on one shipment, also when two are planned at once', async () => {
  const project = await addProject(company, 2);
  const tries = await Promise.allSettled([project.plan([project.ids[0]]), project.plan([project.ids[0]])]);
  assert.deepEqual(tries.map(({ reason }) => reason?.code).sort(), ['on_another_shipment', undefined]);

  const queued = await project.plan(project.ids, { id: randomUUID(), seenVersion: 1 });
  assert.deepEqual(outcomes(queued), ['on_another_shipment', 'added']);
  const listed = await admin.get('/shipments', { projectId: project.id, status: 'planned,loaded' });
  assert.deepEqual(
    listed.items.map(({ loadNo }) => loadNo),
    [2, 1],
  );
});

test('once scanning has begun, a departure asks about the rest, and what stays is not shipped', async () => {
  const project = await addProject(company, 3);
  const load = await project.plan(project.ids);
  await act(load, 'scans', { memberIds: [project.ids[0]] });
  await assert.rejects(depart(load), { status: 409, code: 'unscanned_members' });

  assert.deepEqual((await depart(load, { leftIds: [project.ids[1]] })).memberIds, project.ids.slice(0, 2));
  assert.deepEqual(await stagesOf(project), ['shipped', 'shipped', 'planned']);
  assert.equal((await read(project.ids[2])).history.at(-1).kind, 'left_behind');
  await assert.rejects(act(load, 'scans', { memberIds: [project.ids[2]] }), { code: 'shipment_departed' });
  await assert.rejects(depart(await project.plan([])), { code: 'empty_shipment' });
});

test('a queued departure ships what its author saw leave, whatever the office planned since', async () => {
  const project = await addProject(company, 3);
  const [kept, dropped, added] = project.ids;
  const load = await project.plan([kept, dropped]);
  await act(load, 'members', { add: [added], remove: [dropped] });
  await project.plan([dropped]);
  await depart(load, { leftIds: [kept, dropped], seenVersion: load.version }, await yardHand(project));
  assert.deepEqual(await stagesOf(project), ['shipped', 'shipped', 'planned']);
  assert.equal((await read(dropped)).shipmentId, load.id);
});

test('a yard that had no signal hears where the office’s earlier departure differs from its own', async () => {
  const project = await addProject(company, 5);
  const [scanned, seen, inYard, dropped, extra] = project.ids;
  const load = await project.plan([scanned, seen, inYard, dropped]);
  await act(load, 'members', { remove: [dropped] });
  await depart(load);

  const yard = await yardHand(project);
  const queued = { seenVersion: load.version };
  const scan = (memberId, more) => act(load, 'scans', { memberIds: [memberId], ...more }, yard);
  await assert.rejects(scan(scanned), { code: 'shipment_departed' });
  await assert.rejects(scan(extra, queued), { code: 'shipment_departed' });
  assert.deepEqual(outcomes(await scan(scanned, queued)), ['scanned']);
  assert.deepEqual((await depart(load, { ...queued, leftIds: [seen, dropped] }, yard)).results, [
    { memberId: inYard, outcome: 'refused', code: 'departed_with_it' },
    { memberId: dropped, outcome: 'refused', code: 'departed_without_it' },
  ]);
  assert.deepEqual((await depart(load, { ...queued, leftIds: [seen, inYard] }, yard)).results, []);
});

test("another piece of a planned mark swaps in, and another load's member must be taken on purpose", async () => {
  const project = await addProject(company, [
    { mark: 'B-1' },
    { mark: 'B-1' },
    { mark: 'C-1' },
    { mark: 'D-1' },
  ]);
  const [planned, twin, column, spare] = project.ids;
  const [load, other] = [await project.plan([planned]), await project.plan([twin, column])];
  assert.deepEqual(outcomes(await act(load, 'scans', { memberIds: [twin, spare] })), ['swapped', 'added']);
  assert.deepEqual((await admin.get(`/shipments/${other.id}`)).memberIds, [planned, column]);

  await assert.rejects(act(load, 'scans', { memberIds: [column] }), { code: 'on_another_shipment' });
  assert.deepEqual(outcomes(await act(load, 'scans', { memberIds: [column, twin], take: true })), [
    'added',
    'unchanged',
  ]);
  const lighter = await act(load, 'unload', { memberIds: [spare], remove: true });
  assert.deepEqual([lighter.memberIds, lighter.scannedCount], [[twin, column], 2]);
});

test('a held member departs only with a reason, or flagged when the hold was not known', async () => {
  const project = await addProject(company, 2);
  const [online, offline] = [await project.plan([project.ids[0]]), await project.plan([project.ids[1]])];
  await admin.post(`${project.path}/holds`, { memberIds: project.ids, reason: 'Paint check' });

  await assert.rejects(depart(online), { status: 409, code: 'held_members' });
  assert.equal((await depart(online, { reason: 'Touch up on site' })).flagged, false);
  assert.equal((await depart(offline, { seenVersion: offline.version })).flagged, true);
  assert.equal((await project.read()).progress, 100);
});

test('a queued departure is judged by every open hold, and not by the newest alone', async () => {
  const project = await addProject(company, 4);
  const inspector = await company.addPerson({
    roles: ['production.view', 'field.write'],
    projectIds: [project.id],
  });
  const inspect = (person, memberId, result) =>
    person.post('/inspections', { memberId, item: 'Weld', result });
  const loads = [];
  for (const id of project.ids) loads.push(await project.plan([id]));
  const [twice, eased, own, ownElsewhere] = project.ids;
  const hold = { memberIds: [twice, eased], reason: 'Paint check' };
  const { version: seenVersion } = await admin.post(`${project.path}/holds`, hold);
  await inspect(inspector, twice, 'fail');
  await inspect(inspector, eased, 'fail');
  await inspect(inspector, eased, 'pass');
  await inspect(admin, own, 'fail');
  await inspect(admin, ownElsewhere, 'fail');

  await assert.rejects(depart(loads[0], { seenVersion }), { code: 'held_members' });
  const explained = { seenVersion, reason: 'Touch up on site' };
  assert.equal((await depart(loads[0], explained)).flagged, true);
  assert.equal((await depart(loads[1], explained)).flagged, false);
  assert.equal((await depart(loads[2], explained)).flagged, false);
  assert.equal((await depart(loads[3], { seenVersion })).flagged, true);
});

test('going back needs a reason and restores stages, and a return leaves the shipment', async () => {
  const project = await addProject(company, [{ stage: 'painted' }, { stage: 'inspected' }, {}]);
  const load = await project.plan(project.ids);
  const { version: seenVersion } = await act(load, 'status', { status: 'delivered' });
  await project.move([project.ids[2]], 'fabricated', { reason: 'Damaged' });
  await assert.rejects(act(load, 'status', { status: 'loaded' }), { code: 'reason_required' });

  const back = await act(load, 'status', { status: 'loaded', reason: 'Wrong truck' });
  assert.deepEqual([back.memberIds, back.departedAt], [project.ids.slice(0, 2), null]);
  assert.deepEqual(await stagesOf(project), ['painted', 'inspected', 'fabricated']);
  await assert.rejects(depart(load, { seenVersion }, await yardHand(project)), { code: 'moved_back_since' });

  const { kind, loadNo } = (await read(project.ids[2])).history.at(-1);
  assert.deepEqual([kind, loadNo], ['returned', 1]);
  const { items } = await admin.get(`${project.path}/activity`, { shipmentId: load.id });
  assert.deepEqual(
    items.map((line) => line.kind),
    ['load_status', 'returned', 'load_status', 'put_on', 'load_planned'],
  );
});

test('with every second reply lost, a truck departs once, with one history line for each member', async () => {
  const project = await addProject(company, 28);
  const load = await project.plan(project.ids);
  let replies = 0;
  faults.loseReply = () => (replies += 1) % 2 === 1;
  const queue = [
    ...project.ids.map((id) => ['scans', { memberIds: [id] }]),
    ['status', { status: 'departed' }],
  ];
  for (const [action, body] of queue) {
    const headers = { 'idempotency-key': randomUUID() };
    const send = () =>
      admin.post(`/shipments/${load.id}/${action}`, { ...body, seenVersion: load.version }, headers);
    await assert.rejects(send(), TypeError);
    assert.ok(outcomes(await send()).every((outcome) => ['scanned', 'shipped'].includes(outcome)));
  }
  faults.reset();
  for (const id of project.ids) {
    assert.deepEqual(
      (await read(id)).history.map(({ kind }) => kind),
      ['added', 'put_on', 'scanned', 'stage'],
    );
  }
});
