import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { startCompany } from '#testkit/company.js';
import { addProject, post } from '../notices/kit.js';

let company;

before(async () => {
  company = await startCompany();
});
after(() => company.close());

test("Home gives the person's figures and today's events in one answer", async () => {
  company.clock.set('2027-03-02T00:30:00+09:00');
  const { admin } = company;
  const person = await company.addPerson();
  const addEvent = (title, start, audience = 'all') =>
    admin.post('/events', { title, start, end: start, allDay: !start.includes('T'), audience });
  await addEvent('Founding day', '2027-03-02');
  await addEvent('Safety meeting', '2027-03-02T09:00:00+09:00');
  await addEvent('For partners', '2027-03-02', 'partners');
  await person.post('/todos', { title: 'Open' });
  await person.post('/todos', { title: 'Checked', done: true });
  await post(admin);

  const { pendingApprovals, openTodos, unreadNotices, streak } = await person.get('/home');
  assert.deepEqual([pendingApprovals, openTodos, unreadNotices, streak], [0, 1, 1, 0]);

  const titlesFor = async (query) => (await person.get('/home', query)).todayEvents.map(({ title }) => title);
  assert.deepEqual(await titlesFor(), ['Founding day', 'Safety meeting']);
  assert.deepEqual(await titlesFor({ timeZone: 'America/Los_Angeles' }), ['Safety meeting']);
  assert.deepEqual(await titlesFor({ timeZone: 'Etc/Unknown' }), ['Founding day', 'Safety meeting']);
});

test('Home names the three newest notices to confirm, and says when there are more', async () => {
  const person = await company.addPerson();
  for (const title of ['a', 'b', 'c', 'd']) await post(company.admin, { title, needsConfirmation: true });
  const waiting = async () => {
    const { noticesToConfirm, moreToConfirm } = await person.get('/home');
    return [noticesToConfirm.map(({ title }) => title).join(''), moreToConfirm];
  };
  assert.deepEqual(await waiting(), ['dcb', true]);
  await person.post(`/notices/${(await person.get('/home')).noticesToConfirm[0].id}/confirm`);
  assert.deepEqual(await waiting(), ['cba', false]);
});

test("Home shows three of the person's own projects, and none without the role", async () => {
  const ids = [];
  for (const code of ['A', 'B', 'C', 'D', 'E']) ids.push((await addProject(company, code)).id);
  const codesFor = async (roles) => {
    const person = await company.addPerson({ roles, projectIds: ids.slice(1) });
    return (await person.get('/home')).projects.map(({ code }) => code);
  };
  assert.deepEqual(await codesFor(['production.view']), ['B', 'C', 'D']);
  assert.deepEqual(await codesFor([]), []);
});
