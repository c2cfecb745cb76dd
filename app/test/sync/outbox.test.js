import { readFileSync } from 'node:fs';
import { setSignal, signedInPhone, until } from './kit/phone';
import { realServer } from './kit/server';

const server = realServer();
let made = 0;

const newAdmin = () => server.addPerson({ roles: ['company.admin'] });
const newPhone = async () => signedInPhone(server, await newAdmin());
const drained = (app) => until(() => app.entries().length === 0);
const statuses = (app) => app.entries().map((entry) => entry.status);

// Any write serves; a department is the simplest that refuses a repeat.
const addDepartment = (name = `Bay ${++made}`, more) => ({
  kind: 'test.add',
  request: { method: 'POST', path: '/departments', body: { name } },
  ...more,
});
const rename = (app, earlier, name) => ({
  kind: 'test.rename',
  request: { method: 'PATCH', path: ['/departments/', app.answerOf(earlier, 'id')], body: { name } },
});
const upload = (file) => ({ kind: 'test.file', request: { method: 'POST', path: '/files' }, file });
const departments = async () => (await server.asAdmin('get', '/departments')).items.map(({ name }) => name);
const writes = async () =>
  (await server.takeRequests()).filter((line) => /^(POST|PATCH) \/(dep|files)/.test(line));

test('work queued offline outlasts a restart, uses no retries, and is sent in order', async () => {
  const first = await newPhone();
  await setSignal(server, first, false);
  const added = await first.enqueue(addDepartment());
  await first.enqueue(rename(first, added, 'Paint shop'));

  const app = await first.restart();
  await until(() => !app.isOnline());
  expect(app.entries()).toMatchObject([
    { status: 'waiting', retries: 0 },
    { status: 'waiting', retries: 0 },
  ]);

  await setSignal(server, app, true);
  await drained(app);
  expect(await departments()).toContain('Paint shop');
});

test('28 inspections with photos and a departure happen once, with every second reply lost', async () => {
  const project = await server.addProject(3);
  const load = {
    projectId: project.id,
    date: '2027-03-02',
    truckNo: '1',
    destination: 'Site',
    memberIds: project.ids,
  };
  const shipment = await server.asAdmin('post', '/shipments', load);
  const person = await server.addPerson({
    roles: ['production.view', 'field.write'],
    projectIds: [project.id],
  });
  const app = await signedInPhone(server, person);
  const picture = readFileSync(`${__dirname}/../../src/assets/images/icon.png`);
  const post = (path, body) => app.enqueue({ kind: 'test.post', request: { method: 'POST', path, body } });

  await setSignal(server, app, false);
  for (let count = 0; count < 28; count += 1) {
    const photos = await app.keepDraftPhotos([app.pickedFile('evidence.png', picture)]);
    const inspection = { memberId: project.ids[0], item: `Weld ${count}`, result: 'pass', photos };
    await app.queueInspection({ project, version: 0 }, inspection, 'B-1');
  }
  await post(`/shipments/${shipment.id}/status`, { status: 'departed' });
  await server.setFaults({ lose: 'everySecond' });
  await until(() => app.entries().length === 0, 150_000);
  await server.setFaults();

  const { items: photos } = await server.asAdmin('get', `/projects/${project.id}/photos`);
  const { items: records } = await server.asAdmin('get', `/members/${project.ids[0]}/inspections`);
  expect(photos).toHaveLength(28);
  expect(records).toHaveLength(28);
  for (const { item, photos: own } of records) expect(own).toMatchObject([{ caption: item }]);
  for (const id of project.ids)
    expect((await server.asAdmin('get', `/members/${id}`)).stageHistory).toHaveLength(1);
}, 180_000);

test('a file that keeps failing gets five retries, holds up no record, and goes on a manual retry', async () => {
  const app = await newPhone();
  await server.setFaults({ only: '/files', refuse: 503 });
  await writes();
  const photo = await app.enqueue(upload(app.pickedFile('weld.txt', 'weld')));
  await app.enqueue(addDepartment('Needs the photo', { dependsOn: [photo] }));
  await app.enqueue(addDepartment('Truck bay'));
  app.device.files.delete('file://cache/weld.txt');

  await until(() => statuses(app).join() === 'failed,waiting');
  expect((await writes()).filter((line) => line === 'POST /files')).toHaveLength(6);
  expect(await departments()).toContain('Truck bay');
  expect(await departments()).not.toContain('Needs the photo');

  await server.setFaults();
  await app.retryEntry(photo.id);
  await drained(app);
  expect(await departments()).toContain('Needs the photo');
  expect(app.device.files.size).toBe(0);
});

test('a refusal is kept with its cause and not retried; discarding it takes what needs it', async () => {
  const app = await newPhone();
  await writes();
  const refused = await app.enqueue(addDepartment(''));
  await app.enqueue(rename(app, refused, 'Never'));
  await until(() => statuses(app).join() === 'refused,waiting');
  expect(app.entries()[0].problem).toMatchObject({ status: 400 });

  expect(await app.discardEntry(refused.id)).toBe(true);
  expect(app.entries()).toEqual([]);
  expect(await writes()).toEqual(['POST /departments']);
});

test('entries about one subject never overtake a failed one', async () => {
  const app = await newPhone();
  await server.setFaults({ only: '/departments', refuse: 503 });
  const older = await app.enqueue(addDepartment(undefined, { subject: 'one' }));
  await until(() => statuses(app).join() === 'failed');
  await server.setFaults();
  await app.enqueue(addDepartment(undefined, { subject: 'one' }));
  await app.enqueue(addDepartment('Another subject', { subject: 'two' }));

  await until(async () => (await departments()).includes('Another subject') && app.entries().length <= 2);
  expect(statuses(app)).toEqual(['failed', 'waiting']);
  await app.retryEntry(older.id);
  await drained(app);
});

test('being told to slow down uses no retry', async () => {
  const app = await newPhone();
  await server.setFaults({ only: '/departments', refuse: 429 });
  await app.enqueue(addDepartment());
  await until(() => app.entries()[0].notBefore > 0);
  expect(app.entries()[0]).toMatchObject({ status: 'waiting', retries: 0 });
});

test('Undo drops an untried entry, but not one that the server may have seen', async () => {
  const app = await newPhone();
  await server.setFaults({ lose: 1000 });
  const maybeSeen = await app.enqueue(addDepartment());
  await until(() => app.entries()[0].tried && !app.isOnline());
  const untried = await app.enqueue(addDepartment('Undone'));

  expect(await app.cancelIfUnsent(maybeSeen.id)).toBe(false);
  expect(await app.cancelIfUnsent(untried.id)).toBe(true);
  await setSignal(server, app, true);
  await drained(app);
  expect(await departments()).not.toContain('Undone');
});

test('a later entry can use the answer of one that has already left', async () => {
  const app = await newPhone();
  const added = await app.enqueue(addDepartment());
  await drained(app);
  await app.enqueue(rename(app, added, 'Renamed later'));
  await drained(app);
  expect(await departments()).toContain('Renamed later');
});

test('unsent work waits for its author, and is never sent as the next person', async () => {
  const [author, next] = [await newAdmin(), await newAdmin()];
  const app = await signedInPhone(server, author);
  await setSignal(server, app, false);
  await app.enqueue(addDepartment('By the author'));
  await app.signOut();

  await setSignal(server, app, true);
  await app.signIn(next);
  expect(app.entries()).toEqual([]);
  await app.enqueue(addDepartment());
  await drained(app);
  expect(await departments()).not.toContain('By the author');

  await app.signOut();
  await app.signIn(author);
  await drained(app);
  expect(await departments()).toContain('By the author');
});

test('a full cache makes room for the outbox, even for an entry larger than a value may be', async () => {
  const first = await newPhone();
  await setSignal(server, first, false);
  for (let size = 2 ** 20, name = 0; size >= 1; name += 1) {
    await first.personalCache.write(name, 'x'.repeat(size)).catch(() => (size /= 2));
  }
  await first.enqueue(addDepartment(undefined, { meta: { ids: 'x'.repeat(3_000_000) } }));

  const app = await first.restart();
  expect(app.entries()[0].meta.ids).toHaveLength(3_000_000);

  app.device.files.clear();
  expect((await app.restart()).entries()).toMatchObject([
    { status: 'refused', problem: { code: 'file_missing' } },
  ]);
});
