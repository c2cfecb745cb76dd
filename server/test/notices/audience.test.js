import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { sql } from 'kysely';
import { startCompany } from '#testkit/company.js';
import { eventually, listenAs } from '#testkit/live.js';
import { addProject, alertsOf, attachment, kindsOf, post, refused, titlesOf, unreadOf } from './kit.js';

let company, author, people, places;
const live = {};

before(async () => {
  company = await startCompany();
  const { admin, addPerson } = company;
  const quality = await admin.post('/departments', { name: 'Quality', adminUserIds: [admin.id] });
  const erectors = await admin.post('/partner-companies', { name: 'Erectors' });
  const painters = await admin.post('/partner-companies', { name: 'Painters' });
  const harbour = await addProject(company, 'Harbour', [erectors.id]);
  places = { quality, erectors, harbour };
  const projectIds = [harbour.id];
  author = await addPerson({ roles: ['notice.post'], projectIds });
  people = {
    admin,
    inspector: await addPerson({ departmentId: quality.id }),
    planner: await addPerson({ projectIds }),
    erector: await addPerson({ departmentId: quality.id, partnerCompanyId: erectors.id, projectIds }),
    // Given the project, which does not list their company.
    painter: await addPerson({ partnerCompanyId: painters.id, projectIds }),
  };
  // The admin was alerted to each sign-up above.
  await company.api.database.db.deleteFrom('alerts').execute();
  for (const [name, person] of Object.entries(people)) live[name] = await listenAs(company.url, person);
});

after(async () => {
  for (const { socket } of Object.values(live)) socket.close();
  await company.close();
});

/** The live events that each person got during `act`. A last one to everyone shows that none is on its way. */
async function eventsDuring(act) {
  const flush = async () => {
    company.api.live.io.emit('changed', { topic: 'end' });
    await eventually(() => Object.values(live).every(({ events }) => events.at(-1)?.topic === 'end'));
    return Object.fromEntries(
      Object.entries(live).map(([name, { events }]) => [name, events.splice(0).slice(0, -1)]),
    );
  };
  await flush();
  return { result: await act(), events: await flush() };
}

const succeeds = (call) =>
  call.then(
    () => true,
    (error) => (error.status === 403 ? false : Promise.reject(error)),
  );

const CASES = [
  ['everyone', () => ({ audience: 'all' }), ['admin', 'inspector', 'planner', 'erector', 'painter']],
  ['employees', () => ({ audience: 'employees' }), ['admin', 'inspector', 'planner']],
  ['partners', () => ({ audience: 'partners' }), ['erector', 'painter']],
  ['a department', () => ({ audience: 'department', departmentId: places.quality.id }), ['inspector']],
  ['a project', () => ({ audience: 'all', projectId: places.harbour.id }), ['planner', 'erector']],
  ["a project's employees", () => ({ audience: 'employees', projectId: places.harbour.id }), ['planner']],
  ['a partner company', () => ({ audience: 'partners', partnerCompanyId: places.erectors.id }), ['erector']],
];

for (const [label, audienceOf, reached] of CASES) {
  test(`a notice for ${label} reaches them by every way, and nobody else by any`, async () => {
    assert.deepEqual(await author.get('/audiences/reach', audienceOf()), { people: reached.length });
    const file = await attachment(author);
    const { result: notice, events } = await eventsDuring(() =>
      post(author, { ...audienceOf(), title: 'Secret', needsConfirmation: true, attachmentKeys: [file.key] }),
    );

    for (const [name, person] of Object.entries(people)) {
      const rowsIn = async (table) =>
        (await company.queryAs(person, (db) => db.selectFrom(table).selectAll().execute())).length > 0;
      const ways = {
        list: (await titlesOf(person)).length > 0,
        search: (await titlesOf(person, { q: 'secret' })).length > 0,
        count: (await unreadOf(person)) > 0,
        home: JSON.stringify(await person.get('/home')).includes('Secret'),
        alert: (await alertsOf(person, notice)).length > 0,
        live: events[name].length > 0,
        id: await succeeds(person.get(`/notices/${notice.id}`)),
        attachment: await succeeds(person.download(file.key)),
        read: await succeeds(person.post(`/notices/${notice.id}/read`)),
        confirm: await succeeds(person.post(`/notices/${notice.id}/confirm`)),
        noticeRows: await rowsIn('notices'),
        fileRows: await rowsIn('files'),
        alertRows: await rowsIn('alerts'),
      };
      const wrong = Object.keys(ways).filter((way) => ways[way] !== reached.includes(name));
      assert.deepEqual(wrong, [], name);
    }
    await author.post(`/notices/${notice.id}/withdraw`);
  });
}

test('the database alone refuses a forged receipt, notice or edit', async () => {
  const { id } = await post(author, { audience: 'employees' });
  const { planner, erector } = people;
  const run = (person, statement) => company.queryAs(person, (db) => statement.execute(db));
  const denied = { code: '42501' };
  await assert.rejects(run(erector, sql`insert into notice_reads values (${id}, ${erector.id})`), denied);
  await assert.rejects(
    run(planner, sql`insert into notice_reads values (${id}, ${people.admin.id})`),
    denied,
  );
  await assert.rejects(run(planner, sql`select * from notice_totals`), denied);
  assert.deepEqual((await run(people.admin, sql`update notices set title = 'x' returning id`)).rows, []);
  assert.deepEqual((await run(author, sql`delete from notices returning id`)).rows, []);
  await author.post(`/notices/${id}/withdraw`);
});

test('a new audience takes the notice from some and brings it to others', async () => {
  const { inspector, planner, erector } = people;
  const notice = await post(author, { audience: 'employees' });
  await author.patch(`/notices/${notice.id}`, { audience: 'all', projectId: places.harbour.id });
  assert.deepEqual([await unreadOf(inspector), await kindsOf(inspector, notice)], [0, []]);
  for (const person of [planner, erector]) {
    assert.deepEqual([await unreadOf(person), await kindsOf(person, notice)], [1, ['notice.posted']]);
  }

  await company.admin.patch(`/users/${planner.id}`, { projectIds: [] });
  await refused(planner.get(`/notices/${notice.id}`), 403);
  assert.equal(await unreadOf(planner), 0);
});

test('an author cannot address or count a project that they are not on', async () => {
  const audience = { audience: 'all', projectId: (await addProject(company, 'Other')).id };
  await refused(post(author, audience), 400, 'audience_unknown');
  await refused(author.get('/audiences/reach', audience), 400, 'audience_unknown');
  await refused(people.erector.get('/audiences'), 403);
});
