import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import ICAL from 'ical.js';
import { dateIn } from '#rules/common/dates.js';
import { addDays } from '#rules/schedule/days.js';
import { startCompany } from '#testkit/company.js';
import { eventually, listenAs } from '#testkit/live.js';
import { icsOf, importFile, meeting, vevent, wholeDay } from './kit.js';

const today = dateIn(new Date(), 'Asia/Seoul');
const range = { from: today, to: addDays(today, 30) };
const titlesOf = (items) => items.map(({ title }) => title).sort();

let company, admin, quality, project, people;
const events = {};

before(async () => {
  company = await startCompany();
  ({ admin } = company);
  quality = await admin.post('/departments', { name: 'Quality', adminUserIds: [admin.id] });
  const erectors = await admin.post('/partner-companies', { name: 'Erectors' });
  const painters = await admin.post('/partner-companies', { name: 'Painters' });
  project = await admin.post('/projects', {
    code: 'P1',
    name: 'Harbour',
    client: 'Port',
    partnerCompanyIds: [erectors.id],
  });
  const onProject = { roles: ['production.view'], projectIds: [project.id] };
  people = {
    inspector: await company.addPerson({ departmentId: quality.id, ...onProject }),
    otherAdmin: await company.addPerson({ roles: ['notice.post', 'company.admin'] }),
    erector: await company.addPerson({
      departmentId: quality.id,
      partnerCompanyId: erectors.id,
      ...onProject,
    }),
    painter: await company.addPerson({ partnerCompanyId: painters.id }),
  };
  const audiences = {
    all: {},
    employees: { audience: 'employees' },
    partners: { audience: 'partners' },
    quality: { audience: 'department', departmentId: quality.id },
    project: { projectId: project.id },
    painters: { audience: 'partners', partnerCompanyId: painters.id },
  };
  for (const [title, audience] of Object.entries(audiences)) {
    events[title] = await admin.post(
      '/events',
      wholeDay(today, { title, end: addDays(today, 1), notes: 'findme', ...audience }),
    );
  }
});
after(() => company.close());

async function feedOf(path) {
  const calendar = new ICAL.Component(ICAL.parse(String(await company.anonymous.get(path))));
  return calendar.getAllSubcomponents('vevent').map((component) => new ICAL.Event(component));
}

const SEES = {
  inspector: ['all', 'employees', 'project', 'quality'],
  otherAdmin: ['all', 'employees'],
  erector: ['all', 'partners', 'project'],
  painter: ['all', 'painters', 'partners'],
};

for (const [name, expected] of Object.entries(SEES)) {
  test(`${name} gets the same events, and no others, by every path`, async () => {
    const person = people[name];
    const byId = await Promise.all(
      Object.values(events).map(({ id }) => person.send('GET', `/events/${id}`)),
    );
    const feed = await feedOf((await person.post('/calendar/feed')).path);
    const paths = {
      list: (await person.get('/events', range)).items,
      calendar: (await person.get('/calendar', range)).items,
      search: (await person.get('/events/search', { q: 'findme' })).items,
      id: byId.filter(({ status }) => status !== 403).map(({ body }) => body),
      home: (await person.get('/home')).todayEvents,
      alerts: (await person.get('/notifications')).items,
      feed: feed.map(({ summary }) => ({ title: summary })),
      database: await company.queryAs(person, (db) => db.selectFrom('events').select('title').execute()),
    };
    for (const [path, items] of Object.entries(paths)) assert.deepEqual(titlesOf(items), expected, path);
  });
}

test('only those who may post change events, and only ones that they can see', async () => {
  const { inspector, otherAdmin } = people;
  await assert.rejects(inspector.post('/events', meeting(today)), { status: 403 });
  await assert.rejects(importFile(inspector, icsOf(vevent('a', 'DTSTART:20270101'))), { status: 403 });
  await assert.rejects(otherAdmin.patch(`/events/${events.quality.id}`, { title: 'x' }), { status: 403 });
  await assert.rejects(otherAdmin.delete(`/events/${events.quality.id}`), { status: 403 });
  await assert.rejects(otherAdmin.post('/events', meeting(today, { projectId: project.id })), {
    status: 403,
  });

  const changed = await company.queryAs(inspector, async (db) => [
    ...(await db.updateTable('events').set({ title: 'x' }).returning('id').execute()),
    ...(await db.deleteFrom('events').returning('id').execute()),
  ]);
  assert.deepEqual(changed, []);
});

test('a change reaches those affected, and tells whoever is left out nothing new', async (t) => {
  const { inspector, erector, painter } = people;
  const event = await admin.post(
    '/events',
    meeting(addDays(today, 3), { title: 'Old', projectId: project.id, notify: false }),
  );
  const [inside, outside] = await Promise.all(
    [inspector, painter].map((person) => listenAs(company.url, person)),
  );
  t.after(() => [inside, outside].forEach(({ socket }) => socket.close()));
  const latest = async (person) => {
    const [{ kind, title }] = (await person.get('/notifications')).items;
    return `${kind} ${title}`;
  };

  await admin.patch(`/events/${event.id}`, { title: 'Secret', audience: 'employees', projectId: project.id });
  assert.equal(await latest(inspector), 'event.changed Secret');
  assert.equal(await latest(erector), 'event.cancelled Old');
  await admin.delete(`/events/${event.id}`);
  assert.equal(await latest(inspector), 'event.cancelled Secret');
  await eventually(() => inside.events.some(({ kind }) => kind === 'event.cancelled'));
  assert.ok(inside.events.some(({ topic }) => topic === 'events'));
  assert.deepEqual(outside.events, []);
});

test("trucks are on the calendars of their project's people only", async () => {
  const truck = { projectId: project.id, date: today, truckNo: '1', destination: 'Site', memberIds: [] };
  await admin.post('/shipments', truck);
  const trucks = async (person) =>
    (await person.get('/calendar', range)).items.filter(({ layer }) => layer === 'trucks');
  assert.deepEqual(titlesOf(await trucks(people.erector)), ['P1 load 1 to Site']);
  assert.deepEqual(await trucks(people.otherAdmin), []);
});

test('a feed keeps text as text, and ends when replaced, revoked, or its owner is disabled', async () => {
  const person = await company.addPerson();
  const title = '점검; A, B\r\nEND:VEVENT\rBEGIN:VEVENT';
  await admin.post('/events', wholeDay(addDays(today, 5), { title }));
  const first = (await person.post('/calendar/feed')).path;
  const last = (await feedOf(first)).at(-1);
  assert.deepEqual(
    [last.summary, String(last.startDate), String(last.endDate)],
    [title.replace(/\r\n?/g, '\n'), addDays(today, 5), addDays(today, 6)],
  );
  const tokens = await company.queryAs(admin, (db) => db.selectFrom('calendarFeeds').selectAll().execute());
  assert.deepEqual(tokens, []);

  const second = (await person.post('/calendar/feed')).path;
  await assert.rejects(feedOf(first), { status: 403 });
  await person.delete('/calendar/feed');
  await assert.rejects(feedOf(second), { status: 403 });
  const third = (await person.post('/calendar/feed')).path;
  await admin.patch(`/users/${person.id}`, { status: 'disabled' });
  await assert.rejects(feedOf(third), { status: 403 });
});
