import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { after, before, test } from 'node:test';
import { PUBLISH_JOB } from '#modules/notices/announce.js';
import { startCompany } from '#testkit/company.js';
import { eventually } from '#testkit/live.js';
import { attachment, kindsOf, post, refused, titlesOf, unreadOf } from './kit.js';

const HOUR = 3_600_000;
let company, admin, reader;

before(async () => {
  company = await startCompany({ onDisk: true });
  admin = company.admin;
  reader = await company.addPerson();
});
after(() => company.close());

const runJob = () => company.api.jobs.run(PUBLISH_JOB);
const inMs = (ms) => new Date(company.clock.now().getTime() + ms).toISOString();

test('a notice whose time passed while the server was down goes out by itself, once', async () => {
  const publishAt = inMs(2000);
  const notice = await post(admin, { publishAt });
  await company.restart(() => sleep(Date.parse(publishAt) - Date.now()));
  await eventually(async () => (await unreadOf(reader)) === 1);
  await company.restart();
  await runJob();
  assert.deepEqual(await kindsOf(reader, notice), ['notice.posted']);
  await admin.post(`/notices/${notice.id}/withdraw`);
});

test('a scheduled notice stays hidden until its time, also when that is put off', async () => {
  const file = await attachment(admin);
  const notice = await post(admin, { title: 'Later', publishAt: inMs(HOUR), attachmentKeys: [file.key] });
  await admin.patch(`/notices/${notice.id}`, { publishAt: inMs(2 * HOUR) });
  company.clock.advance(2 * HOUR - 60_000);
  await runJob();
  assert.deepEqual(
    [await titlesOf(reader, { q: 'later' }), await unreadOf(reader), await kindsOf(reader, notice)],
    [[], 0, []],
  );
  await refused(reader.get(`/notices/${notice.id}`), 403);
  await refused(reader.download(file.key), 403);
  assert.deepEqual(
    await company.queryAs(reader, (db) => db.selectFrom('notices').select('id').execute()),
    [],
  );

  company.clock.advance(60_000);
  await Promise.all([runJob(), runJob(), runJob()]);
  assert.deepEqual([await titlesOf(reader), await kindsOf(reader, notice)], [['Later'], ['notice.posted']]);
});

test("a pin lasts through its last day by the company's clock", async () => {
  const day = inMs(48 * HOUR).slice(0, 10);
  const { id } = await post(admin, { pinned: true, pinnedUntil: day });
  for (const [time, pinned] of [
    ['23:59', true],
    ['24:00', false],
  ]) {
    company.clock.set(`${day}T${time}:00+09:00`);
    await runJob();
    assert.equal((await reader.get(`/notices/${id}`)).pinned, pinned);
  }
});

test('a scheduled notice goes back to a draft if its author may no longer post', async () => {
  const author = await company.addPerson({ roles: ['notice.post'] });
  const notice = await post(author, { publishAt: inMs(HOUR) });
  await admin.patch(`/users/${author.id}`, { roles: [] });
  company.clock.advance(HOUR);
  await runJob();
  await refused(reader.get(`/notices/${notice.id}`), 403);
  assert.equal((await author.get(`/notices/${notice.id}`)).status, 'draft');
});
