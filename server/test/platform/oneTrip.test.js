import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { sql } from 'kysely';
import { startCompany } from '#testkit/company.js';
import { addProject } from '../production/kit.js';

const company = await startCompany();
const { admin, api } = company;
after(company.close);

const jobs = [await addProject(company, 1), await addProject(company, 2)];
const readerOf = (job) => company.addPerson({ roles: ['production.view'], projectIds: [job.id] });
const statusOf = async (person, path) => (await person.send('GET', path)).status;

test('reads that travel together are each answered as their own caller, even beside one that fails', async () => {
  const readers = [await readerOf(jobs[0]), await readerOf(jobs[1])];
  const read = (userId, statement) => statement.execute(api.inOneTrip({ userId }, () => {}).db);
  const visible = sql`select id from projects`;
  const round = () => [
    read(readers[0].id, visible),
    read(readers[0].id, sql`select ${'junk'}::uuid`),
    read(jobs[0].id, visible),
    read(readers[1].id, visible),
  ];
  const outcomes = await Promise.allSettled([round(), round(), round()].flat());
  const expected = [[{ id: jobs[0].id }], '22P02', 'signed_out', [{ id: jobs[1].id }]];
  assert.deepEqual(
    outcomes.map(({ value, reason }) => value?.rows ?? reason.code),
    [expected, expected, expected].flat(),
  );
});

test('such a read cannot write, and leaves no identity on its connection', async () => {
  const { db } = api.inOneTrip({ userId: admin.id }, () => {});
  await assert.rejects(db.updateTable('projects').set({ name: 'Changed' }).execute(), /read-only/);
  await db.selectFrom('projects').select('id').execute();
  const { rows } = await sql`select my_id() as id, current_user = session_user as owner`.execute(
    api.database.db,
  );
  assert.deepEqual(rows, [{ id: null, owner: true }]);
});

test('a lost project, role or session acts on the very next read, and outranks bad input', async () => {
  const reader = await readerOf(jobs[0]);
  const paths = [jobs[0].path, '/projects', '/projects?cursor=junk', '/projects?limit=0'];
  const statuses = () => Promise.all(paths.map((path) => statusOf(reader, path)));
  assert.deepEqual(await statuses(), [200, 200, 400, 400]);
  await admin.patch(`/users/${reader.id}`, { projectIds: [] });
  assert.deepEqual(await statuses(), [403, 200, 400, 400]);
  await admin.patch(`/users/${reader.id}`, { roles: [] });
  assert.deepEqual(await statuses(), [403, 403, 403, 403]);
  await company.anonymous.post('/auth/logout', reader.session);
  assert.deepEqual(await statuses(), [401, 401, 401, 401]);
});
