import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { fromColumns } from '#rules/production/feed.js';
import { totalsOf } from '#rules/production/figures.js';
import { SHIPMENT_STATUSES } from '#rules/production/inputs.js';
import { hasLeft } from '#rules/production/loading.js';
import { STAGES } from '#rules/production/stages.js';
import { startCompany } from '#testkit/company.js';
import { previewFile, settled } from '../../src/demo/importing.js';
import { addProject } from './kit.js';

const company = await startCompany();
const { admin } = company;
after(company.close);

const MARKS = ['B-1', 'B-2', 'C-1'];
const often = (value) => fc.option(fc.constant(value), { nil: undefined, freq: 4 });
const KINDS = [
  'move',
  'count',
  'hold',
  'lift',
  'plan',
  'replan',
  'scan',
  'unload',
  'status',
  'cancel',
  'retire',
  'edit',
];
const action = fc.record({
  kind: fc.constantFrom(...KINDS, 'plan', 'scan', 'status', 'status', 'status', 'revise'),
  picks: fc.array(fc.nat(40), { minLength: 1, maxLength: 3 }),
  stage: fc.constantFrom(...STAGES),
  status: fc.constantFrom(...SHIPMENT_STATUSES),
  reason: often('Because'),
  unscanned: fc.constantFrom('left', 'stay', undefined),
  lag: fc.option(fc.nat(6), { nil: undefined }),
  flag: fc.boolean(),
});
// The actions of one round are sent at the same time.
const rounds = fc.array(fc.array(action, { minLength: 1, maxLength: 4 }), { minLength: 12, maxLength: 16 });

/** Whatever runs beside it may spoil the preview, which is refused like any other request against a rule. */
async function revise(project, list, replace) {
  const preview = await previewFile(admin, project.id, list);
  const { status, message } = await settled(
    admin,
    await admin.post(`/imports/${preview.id}/apply`, { replace }),
  );
  if (status === 'applied') return;
  assert.match(message, /changed since this preview/);
  throw Object.assign(new Error(message), { status: 409 });
}

function send(project, device, { kind, picks, stage, status, reason, unscanned, lag, flag }) {
  const pick = (list, at) => list[at % list.length];
  const memberIds = picks.map((at) => pick([...device.members.keys()], at));
  const seenVersion = lag === undefined ? undefined : Math.max(0, device.version - lag);
  const load = `/shipments/${pick([...device.shipments.keys()], picks[0])}`;
  const post = (path, body) => admin.post(path, { reason, seenVersion, ...body });
  const needsLoad = ['replan', 'scan', 'unload', 'status', 'cancel'].includes(kind);
  const rows = MARKS.map(
    (mark, at) => `${mark},${1 + (pick(picks, at) % 5)},${100.1 + (pick(picks, at) % 2)}`,
  );
  const list = { name: 'list.csv', bytes: ['Mark,Quantity,Unit weight (kg)', ...rows].join('\n') };

  const ways = {
    move: () => project.move(memberIds, stage, { reason, seenVersion }),
    count: () =>
      project.move(undefined, stage, { mark: pick(MARKS, picks[0]), count: picks.length, seenVersion }),
    hold: () => post(`${project.path}/holds`, { memberIds, reason: 'Check' }),
    lift: () => post(`${project.path}/holds/lift`, { memberIds, cause: flag ? 'person' : undefined }),
    plan: () => project.plan(memberIds, { seenVersion }),
    replan: () => post(`${load}/members`, { add: memberIds.slice(1), remove: memberIds.slice(0, 1) }),
    scan: () => post(`${load}/scans`, { memberIds, take: flag }),
    unload: () => post(`${load}/unload`, { memberIds, remove: flag }),
    status: () => post(`${load}/status`, { status, unscanned, leftIds: flag ? memberIds : undefined }),
    cancel: () => admin.delete(load),
    retire: () => post(`${project.path}/members/retire`, { memberIds: memberIds.slice(0, 1) }),
    edit: () =>
      admin.patch(`/members/${memberIds[0]}`, {
        mark: pick(MARKS, picks[0]),
        plannedShipDate: `2027-03-0${picks.length}`,
      }),
    revise: () => revise(project, list, flag),
  };
  return ways[needsLoad && device.shipments.size === 0 ? 'plan' : kind]();
}

/** Brings a copy up to date as a phone does. */
async function catchUp(project, device = { version: 0, members: new Map(), shipments: new Map() }) {
  const changes = await admin.get(`${project.path}/changes`, { since: device.version });
  for (const member of fromColumns(changes.members)) device.members.set(member.id, member);
  for (const shipment of changes.shipments) device.shipments.set(shipment.id, shipment);
  for (const id of changes.removedIds) device.members.delete(id);
  for (const id of changes.removedShipmentIds) device.shipments.delete(id);
  return Object.assign(device, { version: changes.version });
}

async function checkProject(project, device) {
  assert.deepEqual(await catchUp(project, device), await catchUp(project));
  const { items: members } = await admin.get(`${project.path}/members`);
  const stored = await project.read();
  assert.deepEqual(stored, { ...stored, ...totalsOf(members) });

  const { items: shipments } = await admin.get(`${project.path}/shipments`);
  for (const member of members) {
    const loads = shipments.filter(({ memberIds }) => memberIds.includes(member.id));
    assert.deepEqual(
      loads.map(({ id }) => id),
      member.shipmentId ? [member.shipmentId] : [],
    );
    assert.equal(member.stage === 'shipped', loads.some(hasLeft));
    const pieces = members.filter(({ mark }) => mark === member.mark);
    assert.deepEqual([member.pieceNo, member.pieceCount], [pieces.indexOf(member) + 1, pieces.length]);
  }
  return members;
}

test('after any mix of changes, some at once, counters equal a recount and a device equals the server', async () => {
  const accepted = new Set();
  let everShipped = 0;
  const property = fc.asyncProperty(rounds, async (plan) => {
    const project = await addProject(
      company,
      Array.from({ length: 12 }, (_, at) => ({ mark: MARKS[at % 3], weightKg: 100.1 })),
    );
    const device = await catchUp(project);
    let members;
    for (const round of plan) {
      const sending = round.map((each) => send(project, device, each).then(() => accepted.add(each.kind)));
      // Reading in the middle of the writes must skip none of them.
      const outcomes = await Promise.allSettled([...sending, catchUp(project, device)]);
      for (const { reason } of outcomes) if (reason && reason.status !== 409) throw reason;
      members = await checkProject(project, device);
      everShipped += members.filter(({ stage }) => stage === 'shipped').length;
    }
    for (const { id, stage, held } of members) {
      const { stageHistory, holds } = await admin.get(`/members/${id}`);
      assert.deepEqual([stageHistory.at(-1)?.stage ?? 'planned', holds.length > 0], [stage, held]);
    }
  });
  await fc.assert(property, {
    seed: Number(process.env.SEED ?? 20270106),
    numRuns: Number(process.env.RUNS ?? 6),
    endOnFailure: true,
  });
  assert.deepEqual([...accepted].sort(), [...KINDS, 'revise'].sort());
  assert.ok(everShipped > 0);
});
