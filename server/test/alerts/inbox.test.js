import assert from 'node:assert/strict';
import { once } from 'node:events';
import { after, before, test } from 'node:test';
import { startCompany } from '#testkit/company.js';
import { listenAs } from '#testkit/live.js';
import { post, refused } from '../notices/kit.js';

let company;

before(async () => {
  company = await startCompany();
});
after(() => company.close());

const unreadTitles = async (person) =>
  (await person.get('/notifications', { unread: true })).items.map(({ title }) => title);

test('a muted category is still stored, and muting one leaves the others', async () => {
  const person = await company.addPerson();
  await person.patch('/me/push-enabled', { notice: false });
  await person.patch('/me/push-enabled', { approval: false });
  await refused(person.patch('/me/push-enabled', { gossip: false }), 400);
  assert.deepEqual((await person.get('/me')).pushEnabled, { approval: false, notice: false, schedule: true });

  const notice = await post(company.admin);
  const [{ category, link }] = (await person.get('/notifications')).items;
  assert.deepEqual({ category, link }, { category: 'notice', link: `/notices/${notice.id}` });
});

test('alerts are read by their owner only, and "read all" spares those that came later', async () => {
  const [person, other] = [await company.addPerson(), await company.addPerson()];
  for (const title of ['a', 'b', 'c']) await post(company.admin, { title });
  const [, b, a] = (await person.get('/notifications')).items;
  assert.deepEqual(await company.admin.post(`/notifications/${a.id}/read`), { marked: 0 });
  await person.post(`/notifications/${a.id}/read`);
  assert.deepEqual(await unreadTitles(person), ['c', 'b']);
  await person.post('/notifications/read-all', { until: b.createdAt });
  assert.deepEqual([await unreadTitles(person), await unreadTitles(other)], [['c'], ['c', 'b', 'a']]);
});

test('alerts are kept for 90 days', async () => {
  const person = await company.addPerson();
  await post(company.admin, { title: 'old' });
  for (const [days, left] of [
    [89, 1],
    [2, 0],
  ]) {
    company.clock.advance(days * 86_400_000);
    await company.api.jobs.run('alerts.prune');
    const rows = await company.queryAs(person, (db) => db.selectFrom('alerts').select('id').execute());
    assert.equal(rows.length, left);
  }
  company.clock.reset();
});

test('each recipient gets, live, the very alert that their inbox lists', async (t) => {
  const people = [await company.addPerson(), await company.addPerson()];
  const arrivals = [];
  for (const person of people) {
    const { socket } = await listenAs(company.url, person);
    t.after(() => socket.close());
    arrivals.push(once(socket, 'alert'));
  }
  await post(company.admin);
  for (const [index, person] of people.entries()) {
    assert.deepEqual(await arrivals[index], (await person.get('/notifications')).items);
  }
});
