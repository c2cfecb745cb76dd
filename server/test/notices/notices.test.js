import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import readSheets from 'read-excel-file/node';
import { startCompany } from '#testkit/company.js';
import { alertsOf, attachment, kindsOf, post, refused, titlesOf, unreadOf } from './kit.js';

let company, author, reader, other;

before(async () => {
  company = await startCompany();
  author = await company.addPerson({ roles: ['notice.post'], name: 'Office manager' });
  reader = await company.addPerson({ name: '=Welder' });
  other = await company.addPerson({ name: 'Painter' });
});
after(() => company.close());

afterEach(async () => {
  company.clock.reset();
  for (const { id, status } of (await author.get('/notices', { filter: 'mine' })).items) {
    if (status === 'published') await author.post(`/notices/${id}/withdraw`);
  }
});

test('pinned notices come first, then the newest, on every page', async () => {
  for (const [title, pinned] of [
    ['a', false],
    ['b', true],
    ['c', false],
    ['d', true],
    ['e', false],
  ])
    await post(author, { title, pinned });
  const first = await reader.get('/notices', { limit: 3 });
  assert.deepEqual(
    first.items.map(({ title }) => title),
    ['d', 'b', 'e'],
  );
  assert.deepEqual(await titlesOf(reader, { cursor: first.nextCursor }), ['c', 'a']);
});

test('reading lowers the unread count once, and reads the alert too', async () => {
  const notice = await post(author);
  await post(author, { title: 'Second' });
  assert.deepEqual([await unreadOf(reader), await unreadOf(author)], [2, 0]);
  await reader.post(`/notices/${notice.id}/read`);
  await reader.post(`/notices/${notice.id}/read`, {});

  const home = await reader.get('/home');
  assert.deepEqual([home.unreadNotices, home.unreadAlerts, await unreadOf(other)], [1, 1, 2]);
  assert.deepEqual(await titlesOf(reader, { filter: 'unread' }), ['Second']);
});

test('only the author sees who has read', async () => {
  const { id } = await post(author);
  await reader.post(`/notices/${id}/read`);
  assert.deepEqual((await author.get(`/notices/${id}`)).readBy, [reader.id]);
  assert.deepEqual((await reader.get(`/notices/${id}`)).readBy, [reader.id]);
  for (const person of [other, company.admin]) {
    assert.deepEqual((await person.get(`/notices/${id}`)).readBy, []);
    for (const part of ['readers', 'readers.xlsx', 'tally'])
      await refused(person.get(`/notices/${id}/${part}`), 403);
    await refused(person.post(`/notices/${id}/remind`), 403);
    await refused(person.patch(`/notices/${id}`, { title: 'Mine now' }), 403);
    const rows = await company.queryAs(person, (db) => db.selectFrom('noticeReads').selectAll().execute());
    assert.deepEqual(rows, []);
  }
});

test('search finds words of the title and body, however the Korean was spaced or typed', async () => {
  await post(author, { title: '안전 교육 안내', body: '2공장에서 **크레인**을 점검합니다. 100% 참석.' });
  await post(author, { title: 'Deliveries', body: 'Use the EAST gate.' });
  for (const q of ['안전교육', '교육 안전', '크레인을', '크레인'.normalize('NFD'), '%']) {
    assert.deepEqual(await titlesOf(reader, { q }), ['안전 교육 안내'], q);
  }
  assert.deepEqual(await titlesOf(reader, { q: 'east deliver' }), ['Deliveries']);
  for (const q of ['_', 'east 안전', "' or 1=1 --", '**'])
    assert.deepEqual(await titlesOf(reader, { q }), [], q);
});

test('markup is kept as the text that was typed', async () => {
  const text = '<img src=x onerror=alert(1)> & {{title}}';
  const notice = await post(author, { title: text, body: text });
  const { title, body, excerpt } = await reader.get(`/notices/${notice.id}`);
  assert.deepEqual([title, body, excerpt, (await alertsOf(reader, notice))[0].title], Array(4).fill(text));
});

test('a notice to confirm stays on Home until confirmed; the author reminds the rest and exports the list', async () => {
  const notice = await post(author, { needsConfirmation: true });
  const path = `/notices/${notice.id}`;
  const waitingFor = async (person) => (await person.get('/home')).noticesToConfirm.length;
  await other.post(`${path}/read`);
  assert.deepEqual(await other.post('/notices/read-all'), { marked: 0 });
  const { confirmedAt } = await reader.post(`${path}/confirm`);
  assert.equal((await reader.post(`${path}/read`)).confirmedAt, confirmedAt);
  assert.deepEqual([await waitingFor(reader), await waitingFor(other), await waitingFor(author)], [0, 1, 0]);
  assert.deepEqual(await author.get(`${path}/tally`), { people: 3, read: 2, confirmed: 1, remindedAt: null });
  const waiting = await author.get(`${path}/readers`, { state: 'waiting' });
  assert.deepEqual(
    waiting.items.map(({ name }) => name),
    ['Admin', 'Painter'],
  );

  assert.deepEqual(await author.post(`${path}/remind`), { reminded: 2 });
  await refused(author.post(`${path}/remind`), 409, 'reminded_recently');
  assert.deepEqual(await kindsOf(other, notice), ['notice.remindToConfirm', 'notice.toConfirm']);
  assert.deepEqual(await kindsOf(reader, notice), ['notice.toConfirm']);

  const [{ data: rows }] = await readSheets(await author.get(`${path}/readers.xlsx`));
  const inSeoul = new Date(Date.parse(confirmedAt) + 9 * 3_600_000)
    .toISOString()
    .slice(0, 16)
    .replace('T', ' ');
  assert.equal(rows.length, 4);
  assert.deepEqual(rows.find(([name]) => name === '=Welder').slice(2), ['Confirmed', inSeoul, inSeoul]);
});

test('an edit shows as edited, and can ask for a new confirmation, which an old one does not give', async () => {
  const notice = await post(author, { needsConfirmation: true });
  const path = `/notices/${notice.id}`;
  await reader.post(`${path}/confirm`);
  assert.equal((await author.patch(path, { pinned: true })).editedAt, null);
  const edited = await author.patch(path, { title: 'Crane 3' });
  assert.ok(edited.editedAt && edited.pinned && edited.needsConfirmation);
  assert.deepEqual(
    (await alertsOf(reader, notice)).map(({ title }) => title),
    ['Crane 3'],
  );
  assert.equal(await unreadOf(reader), 0);

  await author.patch(path, { body: 'Bay C too.', announceAgain: true });
  await refused(other.post(`${path}/confirm`, { round: notice.round }), 409, 'notice_changed');
  assert.equal((await other.post(`${path}/read`, { round: notice.round })).read, false);
  assert.equal((await reader.get(path)).confirmedAt, null);
  assert.deepEqual([await unreadOf(reader), await kindsOf(reader, notice)], [1, ['notice.updated']]);
});

test('a draft is private until it is published, and only then cannot be deleted', async () => {
  const draft = await post(author, { draft: true });
  await refused(reader.get(`/notices/${draft.id}`), 403);
  assert.equal((await author.patch(`/notices/${draft.id}`, { title: 'Ready' })).status, 'draft');
  assert.deepEqual(await titlesOf(author), []);
  await author.patch(`/notices/${draft.id}`, { draft: false });
  assert.deepEqual(await titlesOf(reader), ['Ready']);
  await refused(author.delete(`/notices/${draft.id}`), 409, 'already_published');

  const unwanted = await post(author, { draft: true });
  await author.delete(`/notices/${unwanted.id}`);
  await refused(author.get(`/notices/${unwanted.id}`), 403);
});

test('a withdrawn notice takes its files and alerts with it; a company admin may withdraw', async () => {
  const file = await attachment(author);
  const notice = await post(author, { attachmentKeys: [file.key] });
  assert.equal(String(await reader.download(file.key)), 'plan.txt');
  await refused(other.post(`/notices/${notice.id}/withdraw`), 403);
  await company.admin.post(`/notices/${notice.id}/withdraw`);

  await refused(reader.get(`/notices/${notice.id}`), 403, 'unavailable');
  await refused(reader.download(file.key), 403);
  assert.deepEqual([await alertsOf(reader, notice), await unreadOf(reader)], [[], 0]);
  await refused(author.patch(`/notices/${notice.id}`, { title: 'Back' }), 409, 'notice_withdrawn');
});

test('bad input is refused with its cause, and posts nothing', async () => {
  await refused(post(reader), 403);
  for (const bad of [
    { title: ' ' },
    { body: 'x'.repeat(20_001) },
    { audience: 'department' },
    { title: 'a\u0000' },
  ]) {
    await refused(post(author, bad), 400);
  }
  await refused(post(author, { publishAt: '2020-01-01T00:00:00Z' }), 400, 'publish_time_past');
  await refused(post(author, { pinned: true, pinnedUntil: '2020-01-01' }), 400, 'pin_ends_early');
  await refused(post(author, { attachmentKeys: [(await attachment(reader)).key] }), 400, 'file_not_yours');
  assert.deepEqual(await titlesOf(reader), []);
});
