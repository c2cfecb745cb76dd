import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { liftHolds, setHolds } from '#modules/production/holds.js';
import { startCompany } from '#testkit/company.js';
import { addProject, underLock } from './kit.js';

const company = await startCompany();
const { admin, clock } = company;
after(company.close);
afterEach(clock.reset);

const worker = (project) =>
  company.addPerson({ roles: ['production.view', 'field.write'], projectIds: [project.id] });
const outcomes = ({ results }) => results.map(({ outcome, code }) => code ?? outcome);
const read = (memberId) => admin.get(`/members/${memberId}`);

test('members sort naturally, page, and are found whatever the case, spaces and hyphens', async () => {
  const marks = ['B-10', '007', 'B-2', '기둥-1', 'B-2', '=1+1', '100%'];
  const project = await addProject(company, [
    ...marks.map((mark) => ({ mark })),
    { mark: 'C', profile: 'H-400×200' },
  ]);
  const found = async (query, path = `${project.path}/members`) =>
    (await admin.get(path, query)).items.map(
      ({ mark, pieceNo, pieceCount }) => `${mark} ${pieceNo}/${pieceCount}`,
    );

  const first = await admin.get(`${project.path}/members`, { limit: 4 });
  assert.deepEqual(
    first.items.map(({ mark }) => mark),
    ['007', '100%', '=1+1', 'B-2'],
  );
  assert.deepEqual(await found({ cursor: first.nextCursor }), ['B-2 2/2', 'B-10 1/1', 'C 1/1', '기둥-1 1/1']);
  assert.deepEqual(await found({ q: 'b 2' }), ['B-2 1/2', 'B-2 2/2']);
  assert.deepEqual(await found({ q: 'h400x200' }), ['C 1/1']);
  assert.deepEqual(await found({ q: '%' }), ['100% 1/1']);
  assert.deepEqual(await found({ q: '기둥'.normalize('NFD') }, '/members'), ['기둥-1 1/1']);
});

test('a search of every project pages in mark order across them, and names each project', async () => {
  const marked = (...numbers) => numbers.map((number) => ({ mark: `QX-${number}` }));
  const [one, other] = [
    await addProject(company, marked(10, 1, 2, 3)),
    await addProject(company, marked(4, 11)),
  ];
  const found = await admin.everyItem('/members', { q: 'qx', limit: 2 });
  assert.deepEqual(
    found.map(({ mark, projectCode }) => [mark, projectCode]),
    [1, 2, 3, 4, 10, 11].map((number) => [`QX-${number}`, ([4, 11].includes(number) ? other : one).code]),
  );
});

test('a member with the longest Korean texts fits its index, and is found by its mark', async () => {
  const text = (seed) =>
    Array.from({ length: 200 }, (_, n) =>
      String.fromCharCode(0xac00 + ((n * n * 7919 + seed) % 11_172)),
    ).join('');
  const { path } = await addProject(company);
  await admin.post(`${path}/members`, {
    mark: text(1),
    drawingNo: text(3000),
    profile: text(7000),
    weightKg: 1,
  });
  assert.equal((await admin.get('/members', { q: text(1) })).items.length, 1);
});

test('a forward move may skip, going back needs a reason, and a request against a rule changes nothing', async () => {
  const project = await addProject(company, 2);
  const [one, other] = project.ids;
  await project.move([one], 'inspected');
  await assert.rejects(project.move([other, one], 'painted'), { status: 409, code: 'reason_required' });
  await assert.rejects(project.move([other], 'shipped'), { status: 409, code: 'shipped_by_departure' });
  assert.equal((await read(other)).stage, 'planned');

  assert.deepEqual(outcomes(await project.move([one, one], 'inspected')), ['unchanged']);
  await project.move([one], 'fabricated', { reason: 'Weld repair' });
  const history = (await read(one)).stageHistory.map(({ stage, byUserId, reason }) => [
    stage,
    byUserId,
    reason,
  ]);
  assert.deepEqual(history, [
    ['inspected', admin.id, null],
    ['fabricated', admin.id, 'Weld repair'],
  ]);
  assert.deepEqual((await project.read()).stageCounts, {
    planned: 1,
    fabricated: 1,
    painted: 0,
    inspected: 0,
    shipped: 0,
  });
});

test('a queued move keeps its time and is judged member by member, by version', async () => {
  const project = await addProject(company, 3);
  const [plain, further, movedBack] = project.ids;
  const foreman = await worker(project);
  const { version: seenVersion } = await project.move([movedBack], 'fabricated');
  await project.move([further], 'inspected');
  await project.move([movedBack], 'planned', { reason: 'Wrong piece' });

  const at = new Date(clock.now() - 3_600_000).toISOString();
  const answer = await project.move(project.ids, 'painted', { at, seenVersion }, foreman);
  assert.deepEqual(outcomes(answer), ['moved', 'unchanged', 'moved_back_since']);
  assert.equal((await read(plain)).stageHistory[0].at, at);

  // Undo takes back only the author's own work, and what they do next still counts.
  const undo = await project.move([plain, further], 'planned', { reason: 'Undo', seenVersion }, foreman);
  assert.deepEqual(outcomes(undo), ['moved', 'moved_since']);
  const again = await project.move(
    [plain],
    'fabricated',
    { seenVersion, at: '2099-01-01T00:00:00Z' },
    foreman,
  );
  assert.deepEqual(outcomes(again), ['moved']);
  assert.ok(new Date((await read(plain)).stageAt) <= clock.now());
});

test("a queued Undo does not erase someone else's move that lies under the author's own", async () => {
  const project = await addProject(company, 1);
  const foreman = await worker(project);
  const { version: seenVersion } = await project.read();
  await project.move(project.ids, 'fabricated');
  await project.move(project.ids, 'painted', { seenVersion }, foreman);
  const undo = await project.move(project.ids, 'planned', { reason: 'Undo', seenVersion }, foreman);
  assert.deepEqual(outcomes(undo), ['moved_since']);
});

test('two people who count three of a mark never count the same three', async () => {
  const project = await addProject(company, [...Array(7).fill({ mark: 'B-204' }), { mark: 'B/0(?)' }]);
  const count = (more) => project.move(undefined, 'painted', { mark: 'B-204', count: 3, ...more });
  const answers = await Promise.all([count(), count()]);
  assert.equal(new Set(answers.flatMap(({ results }) => results.map(({ memberId }) => memberId))).size, 6);

  await assert.rejects(count(), { status: 409, code: 'not_enough_pieces' });
  assert.equal((await count({ seenVersion: 1 })).shortBy, 2);
  await assert.rejects(count({ mark: 'B/0(?)', count: 1 }), { code: 'not_interchangeable' });
});

test('each cause of a hold is kept and lifted separately', async () => {
  const project = await addProject(company, 1);
  const { ids: memberIds, path } = project;
  const hold = (more) =>
    underLock(company, project.id, (ctx, locked) => setHolds(ctx, locked, { memberIds, ...more }));
  await hold({ cause: 'inspection', key: 'Weld', reason: 'Undercut' });
  await hold({ cause: 'inspection', key: 'Weld', reason: 'Porosity' });
  const { version: seenVersion } = await project.read();
  await admin.post(`${path}/holds`, { memberIds, reason: 'Client query' });
  assert.deepEqual(
    (await read(memberIds[0])).holds.map(({ reason }) => reason),
    ['Porosity', 'Client query'],
  );

  const inspector = await worker(project);
  const unseen = await inspector.post(`${path}/holds/lift`, { memberIds, cause: 'person', seenVersion });
  assert.deepEqual(outcomes(unseen), ['held_since']);
  await inspector.post(`${path}/holds/lift`, { memberIds, cause: 'person' });
  assert.equal((await project.read()).heldCount, 1);

  const lift = { memberIds, cause: 'inspection', keys: ['Weld'] };
  await underLock(company, project.id, (ctx, locked) => liftHolds(ctx, locked, lift));
  const { held, holds } = await read(memberIds[0]);
  assert.deepEqual([held, holds, (await project.read()).heldCount], [false, [], 0]);
});

test('members are added, edited, planned and retired by hand', async () => {
  const project = await addProject(company);
  const { items } = await admin.post(`${project.path}/members`, { mark: 'G-1', weightKg: 0.1, quantity: 3 });
  const [first, second, third] = items.map(({ id }) => id);
  await admin.patch(`/members/${first}`, { mark: 'G-2', weightKg: 50 });
  await admin.post(`${project.path}/members/plan`, {
    memberIds: [first, third],
    phase: 'A',
    plannedShipDate: '2020-01-01',
  });
  await project.move([second], 'painted');
  await admin.post(`${project.path}/members/retire`, { memberIds: [second], reason: 'Dropped' });

  const late = (await admin.get(`${project.path}/members`, { late: true, phase: 'A' })).items;
  assert.deepEqual(
    late.map(({ id, pieceNo, pieceCount }) => [id, pieceNo, pieceCount]),
    [
      [third, 1, 1],
      [first, 1, 1],
    ],
  );
  const { memberTotal, totalWeightKg, daysLate } = await project.read();
  assert.deepEqual([memberTotal, totalWeightKg, daysLate > 365], [2, 50.1, true]);
  assert.deepEqual(
    (await read(second)).history.map(({ kind }) => kind),
    ['added', 'stage', 'retired'],
  );
  await assert.rejects(project.move([second], 'inspected'), { code: 'retired' });

  await admin.post(`${project.path}/members/restore`, { memberIds: [second] });
  assert.equal((await project.read()).stageCounts.painted, 1);
});

test('an archived project leaves the lists and takes no changes until it is restored', async () => {
  const project = await addProject(company, [{ mark: 'ZZ-9' }]);
  await assert.rejects(addProject(company, 0, { code: project.code.toLowerCase() }), {
    status: 409,
    code: 'code_taken',
  });
  await admin.patch(project.path, { archived: true });
  assert.ok((await admin.get('/projects')).items.every(({ id }) => id !== project.id));
  assert.equal((await admin.get('/projects', { archived: true })).items[0].id, project.id);
  assert.deepEqual((await admin.get('/members', { q: 'zz9' })).items, []);
  await assert.rejects(project.move(project.ids, 'painted'), { code: 'project_archived' });

  await admin.patch(project.path, { archived: false, name: 'Renamed' });
  assert.deepEqual(outcomes(await project.move(project.ids, 'painted')), ['moved']);
});
