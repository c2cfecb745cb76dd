import assert from 'node:assert/strict';
import { after, afterEach, test } from 'node:test';
import { sql } from 'kysely';
import { startCompany } from '#testkit/company.js';
import { eventually } from '#testkit/live.js';

const company = await startCompany();
const { admin, anonymous, faults } = company;
after(company.close);
afterEach(faults.reset);

const addPartner = (name, key) => admin.post('/partner-companies', { name }, { 'idempotency-key': key });
const partnersNamed = async (name) =>
  (await admin.get('/partner-companies')).items.filter((partner) => partner.name === name);

test('repeats of a keyed write, even at once, get the first answer and change nothing', async () => {
  const answers = await Promise.all(['A', 'A', 'A'].map((name) => addPartner(name, 'key-1')));
  assert.deepEqual(answers, Array(3).fill((await partnersNamed('A'))[0]));
  await assert.rejects(admin.post('/departments', { name: 'A' }, { 'idempotency-key': 'key-1' }), {
    code: 'key_reused',
  });
});

test('a write whose reply was lost is not done twice', async () => {
  faults.loseReply = () => true;
  await assert.rejects(addPartner('B', 'key-2'), TypeError);
  faults.reset();
  assert.deepEqual([await addPartner('B', 'key-2')], await partnersNamed('B'));
});

test('a refused write does not use up its key', async () => {
  await addPartner('C', 'key-3');
  await assert.rejects(addPartner('C', 'key-4'), { status: 409 });
  assert.equal((await addPartner('D', 'key-4')).name, 'D');
});

test('a missing token outranks a missing role, which outranks bad input', async () => {
  const person = await company.addPerson();
  await assert.rejects(anonymous.post('/departments', {}), { status: 401 });
  await assert.rejects(person.post('/departments', {}), { status: 403 });
  const { status, body } = await admin.send('POST', '/departments', {});
  assert.deepEqual([status, body.issues[0].path], [400, 'name']);
  await assert.rejects(admin.post('/departments', { name: 'a\0b' }), { status: 400 });
});

test('pages cover a list once, in order', async () => {
  for (const name of ['P3', 'P1', 'P2']) await addPartner(name, name);
  const paged = [];
  let cursor = '';
  do {
    const page = await admin.get('/partner-companies', { limit: 2, cursor });
    paged.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  assert.deepEqual(paged, (await admin.get('/partner-companies')).items);
  await assert.rejects(admin.get('/partner-companies', { cursor: 'nonsense' }), { status: 400 });
});

test('every table has row-level security, and every view that requests read obeys it', async () => {
  const { rows } = await sql`
    select relname from pg_class
    where relnamespace = 'public'::regnamespace
      and (relkind = 'r' and not relrowsecurity
        or relkind = 'v' and has_table_privilege('portal_app', oid, 'select')
          and not coalesce(reloptions::text ~ 'security_invoker=(true|on)', false))`.execute(
    company.api.database.db,
  );
  assert.deepEqual(rows, []);
  await assert.rejects(
    company.queryAs(admin, (db) => db.selectFrom('passwords').selectAll().execute()),
    /permission denied/,
  );
});

test('the OpenAPI document describes uploads and roles', async () => {
  const { paths } = await anonymous.get('/openapi.json');
  assert.ok(paths['/files'].post.requestBody.content['multipart/form-data'].schema.properties.file);
  assert.deepEqual(paths['/departments'].post['x-roles'], ['company.admin']);
});

test('the stand-in server can be slow, offline or refusing', async () => {
  faults.refuse = 503;
  await assert.rejects(admin.get('/me'), { status: 503 });
  faults.reset().offline = true;
  await assert.rejects(admin.get('/me'), TypeError);

  Object.assign(faults.reset(), { delayMs: 1000, only: ({ url }) => url === '/me' });
  const order = [];
  for (const path of ['/me', '/health']) admin.get(path).then(() => order.push(path));
  await eventually(() => order.length === 2);
  assert.deepEqual(order, ['/health', '/me']);
});
