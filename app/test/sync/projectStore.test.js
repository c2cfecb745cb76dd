import { MEMBER_COLUMNS } from '@portal/rules/production/feed.js';
import fc from 'fast-check';
import { setSignal, signedInPhone, until } from './kit/phone';
import { realServer } from './kit/server';

const server = realServer();
const drained = (app) => until(() => app.entries().length === 0);
const viewOf = (app, project) => app.projectStore(project.id).getState().data;
const stagesOf = (app, project) => viewOf(app, project).members.map((member) => member.stage);
const onServer = (project, route, body) => server.asAdmin('post', `${project.path}/${route}`, body);
const historyOf = async (id) => (await server.asAdmin('get', `/members/${id}`)).stageHistory;

async function open(app, project) {
  app.projectStore(project.id).subscribe(() => {});
  await until(() => viewOf(app, project));
  await app.projectStore(project.id).catchUp();
  return viewOf(app, project);
}

async function phoneOn(members) {
  const project = await server.addProject(members);
  const person = await server.addPerson({
    roles: ['production.view', 'field.write'],
    projectIds: [project.id],
  });
  const app = await signedInPhone(server, person);
  return { app, project, person, view: await open(app, project) };
}

test('20,000 members and five queued photos outlast a restart with no signal, within Android’s limits', async () => {
  const { app: first, project, view } = await phoneOn(20_000);
  await setSignal(server, first, false);
  for (const number of [1, 2, 3, 4, 5]) {
    const file = first.pickedFile(`${number}.jpg`, Buffer.alloc(1_500_000, number));
    await first.enqueue({ kind: 'photo', request: { method: 'POST', path: '/files' }, file });
    first.device.files.delete(file.uri);
  }
  await first.moveMembers(view, view.members, 'fabricated');

  const app = await first.restart();
  const reopened = await open(app, project);
  expect(app.findMembers(reopened, { search: 'b' })).toHaveLength(20_000);
  expect(app.findMembers(reopened, { search: 'b 19999' })).toMatchObject([{ mark: 'B-19999' }]);
  expect(reopened.totals.stageCounts.fabricated).toBe(20_000);
  const photos = await Promise.all(app.entries().slice(0, 5).map(app.queuedFile));
  expect(photos.map(({ size }) => size)).toEqual(Array(5).fill(1_500_000));
}, 180_000);

test('marks sort naturally, and a search ignores case, spaces and hyphens', async () => {
  const marks = ['B-10', 'B-2', 'A-1', 'B-2', '기둥-1'];
  const { app, view } = await phoneOn(
    marks.map((mark) => ({ mark, drawingNo: mark === 'A-1' ? 'SB-2' : '' })),
  );
  const names = (search) =>
    app.findMembers(view, { search }).map((each) => `${each.mark} ${each.pieceNo}/${each.pieceCount}`);
  expect(names('')).toEqual(['A-1 1/1', 'B-2 1/2', 'B-2 2/2', 'B-10 1/1', '기둥-1 1/1']);
  expect(names(' b 2')).toEqual(['B-2 1/2', 'B-2 2/2', 'A-1 1/1']);
  expect(names('기둥')).toEqual(['기둥-1 1/1']);
});

test('after any mix of changes and restarts, the copy equals a fresh download', async () => {
  const started = await phoneOn(1200);
  const { project, person } = started;
  let { app } = started;
  const some = fc
    .tuple(fc.nat(100), fc.constantFrom(1, 3, 1100))
    .map(([at, count]) => project.ids.slice(at, at + count));
  const mark = fc.constantFrom('A-1', 'B-2', 'B-007', 'Z');
  const change = fc.oneof(
    fc.tuple(
      fc.constant('stage-changes'),
      fc.record({
        memberIds: some,
        stage: fc.constantFrom('planned', 'painted'),
        reason: fc.constant('x'),
        seenVersion: fc.constant(1e6),
      }),
    ),
    fc.tuple(fc.constantFrom('members/retire', 'members/restore'), fc.record({ memberIds: some })),
    fc.tuple(fc.constant('members/plan'), fc.record({ memberIds: some, phase: mark })),
    fc.tuple(
      fc.constant('members'),
      fc.record({ mark, weightKg: fc.nat(900), quantity: fc.constantFrom(1, 2) }),
    ),
  );
  const listOf = ({ members }) =>
    members.map((member) => [...MEMBER_COLUMNS, 'pieceNo', 'pieceCount'].map((name) => member[name]).join());

  // Not every change is seen with the members in memory: after a restart only the small file is caught up.
  for (const [[route, body], next] of fc.sample(
    fc.tuple(change, fc.constantFrom('restart', 'open', 'go on')),
    { seed: 7, numRuns: 24 },
  )) {
    await onServer(project, route, body);
    await app.projectStore(project.id).catchUp();
    if (next === 'restart') app = await app.restart();
    if (next === 'open') await open(app, project);
  }
  await server.takeRequests();
  const kept = listOf(await open(await app.restart(), project));
  expect(await server.takeRequests()).not.toContain(`GET ${project.path}/changes`);
  expect(kept).toEqual(listOf(await open(await signedInPhone(server, person), project)));
}, 180_000);

test('two people counting the same mark with no signal never count the same pieces', async () => {
  const { app, project, view } = await phoneOn(Array(6).fill({ mark: 'B-204' }));
  await setSignal(server, app, false);
  await app.moveMoreOfMark(view, 'B-204', 4, 'painted');
  expect(viewOf(app, project).totals.stageCounts.painted).toBe(4);

  await server.setFaults({ only: '/health', offline: true });
  await app.quit();
  await onServer(project, 'stage-changes', { mark: 'B-204', count: 3, stage: 'painted' });
  await server.setFaults();
  const later = await app.restart();
  await until(() => later.entries()[0].status === 'refused');
  expect(later.entries()[0].problem).toEqual({ code: 'pieces_short', details: { count: 1 } });
  expect((await open(later, project)).totals.stageCounts.painted).toBe(6);
});

test('Undo takes back only what the move itself did', async () => {
  const { app, project, view } = await phoneOn([{}, { stage: 'fabricated' }, {}]);
  const { undo } = await app.moveMembers(view, view.members, 'painted');
  await drained(app);
  await onServer(project, 'stage-changes', { memberIds: [project.ids[2]], stage: 'inspected' });

  await undo();
  await until(
    () =>
      app
        .entries()
        .map((entry) => entry.status)
        .join() === 'refused',
  );
  await app.projectStore(project.id).catchUp();
  expect(stagesOf(app, project)).toEqual(['planned', 'fabricated', 'inspected']);
  expect((await historyOf(project.ids[0])).map(({ stage, reason }) => [stage, reason])).toEqual([
    ['painted', null],
    ['planned', 'Undo'],
  ]);
});

test('with every second reply lost, each move is one history line, and never blinks off the screen', async () => {
  const { app, project, view } = await phoneOn(28);
  const counts = [];
  const stop = app
    .projectStore(project.id)
    .subscribe(() => counts.push(viewOf(app, project).totals.stageCounts.inspected));
  await server.setFaults({ lose: 'everySecond' });
  for (const member of view.members) await app.moveMembers(viewOf(app, project), [member], 'inspected');
  await until(() => app.entries().every((entry) => entry.status === 'sent'));
  await setSignal(server, app, true);
  await drained(app);
  stop();

  for (const id of project.ids) expect(await historyOf(id)).toHaveLength(1);
  expect(counts).toEqual([...counts].sort((a, b) => a - b));
  expect(counts.at(-1)).toBe(28);
});

test('a damaged file, or a restored server, makes the device fetch afresh and keep its outbox', async () => {
  const { app: first, project, view } = await phoneOn(2);
  const pathOf = (name) => [...first.device.files.keys()].find((uri) => uri.endsWith(name));
  first.device.files.set(pathOf('members.json'), Buffer.from('{"cut'));
  const second = await first.restart();
  expect((await open(second, project)).members).toHaveLength(2);

  await setSignal(server, second, false);
  await second.moveMembers(view, [view.members[0]], 'painted');
  const epochOnDevice = () => JSON.parse(first.device.files.get(pathOf('members.json'))).epoch;
  const before = epochOnDevice();
  await server.renewEpoch();
  await setSignal(server, second, true);
  await drained(second);
  expect(epochOnDevice()).not.toBe(before);
  expect(stagesOf(second, project)).toEqual(['painted', 'planned']);
});

test('when access ends, the project’s members and downloads leave the device', async () => {
  const { app, project, person } = await phoneOn(2);
  const { key } = await app.api.upload('/files', app.pickedFile('model.bin', 'shapes'));
  await app.downloadFile(key, { projectId: project.id });
  const kept = () => [...app.device.files.keys()].filter((uri) => uri.includes(project.id));
  expect(kept()).toHaveLength(4);

  await server.asAdmin('patch', `/users/${person.id}`, { projectIds: [] });
  await until(() => kept().length === 0);
  expect(app.projectStore(project.id).getState()).toMatchObject({ data: undefined, error: { status: 403 } });
});

test('a queued fail holds the member at once, and only a pass of that item takes it back', async () => {
  const { app, project, view } = await phoneOn(2);
  const heldOf = () => viewOf(app, project).members.map((member) => member.held);
  const inspect = (place, item, result) =>
    app.queueInspection(view, { memberId: view.members[place].id, item, result, photos: [] }, 'B');
  await setSignal(server, app, false);
  await inspect(0, 'Weld', 'fail');
  await inspect(1, 'Weld', 'hold');
  expect(heldOf()).toEqual([true, true]);
  await inspect(0, 'Paint', 'pass');
  await inspect(1, 'weld', 'pass');
  expect(heldOf()).toEqual([true, false]);

  await setSignal(server, app, true);
  await drained(app);
  expect(heldOf()).toEqual([true, false]);
});

test('a typed mark is found in a project that was never opened on the device', async () => {
  const project = await server.addProject([{ mark: 'K-7' }, { mark: 'K-70' }]);
  const person = await server.addPerson({ roles: ['production.view'], projectIds: [project.id] });
  const { matches } = await (await signedInPhone(server, person)).findScanned('k7');
  expect(matches).toMatchObject([{ pieces: [{ mark: 'K-7' }] }]);
});
