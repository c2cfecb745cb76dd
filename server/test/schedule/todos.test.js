import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { eraseDeletedTodos } from '#modules/schedule/todos/todos.js';
import { DAY_MS } from '#rules/schedule/days.js';
import { changeTodo } from '#rules/schedule/todoMerge.js';
import { startCompany } from '#testkit/company.js';

let company;
before(async () => (company = await startCompany()));
after(() => company.close());

const listOf = async (person) => (await person.get('/todos')).items;
const copyOf = async (person) => (await person.get('/todos/sync')).items[0];
const send = (person, ...items) => person.post('/todos/sync', { items });

test('adds, changes, counts and deletes', async () => {
  const person = await company.addPerson();
  const { id, ...added } = await person.post('/todos', { title: ' Order bolts ', due: '2027-03-02' });
  assert.deepEqual(
    [added.title, added.due, added.done, added.ownerId],
    ['Order bolts', '2027-03-02', false, person.id],
  );
  assert.equal((await person.get('/home')).openTodos, 1);

  const checked = await person.patch(`/todos/${id}`, { done: true });
  assert.deepEqual([checked.done, checked.due], [true, '2027-03-02']);
  assert.equal((await person.get('/home')).openTodos, 0);

  await person.delete(`/todos/${id}`);
  assert.deepEqual(await listOf(person), []);
  await assert.rejects(person.patch(`/todos/${id}`, { done: false }), { status: 403 });
  for (const bad of [
    { title: ' ' },
    { title: 'a', due: '2027-02-30' },
    { title: 'a', link: { path: 'https://x', label: 'x' } },
  ]) {
    await assert.rejects(person.post('/todos', bad), { status: 400 });
  }
});

test('no admin can read or change a to-do, by route or in the database', async () => {
  const { admin } = company;
  const person = await company.addPerson();
  const { id } = await person.post('/todos', { title: 'Private' });
  for (const method of ['GET', 'PATCH', 'DELETE']) {
    assert.equal((await admin.send(method, `/todos/${id}`, method === 'PATCH' ? {} : undefined)).status, 403);
  }
  assert.deepEqual(await company.queryAs(admin, (db) => db.selectFrom('todos').selectAll().execute()), []);

  await send(admin, changeTodo(await copyOf(person), { title: 'Taken' }, new Date()));
  assert.equal((await person.get(`/todos/${id}`)).title, 'Private');
});

test('two devices merge by field, and an edit made later does not undo a delete', async () => {
  const person = await company.addPerson();
  const { id } = await person.post('/todos', { title: 'Check welds' });
  const copy = await copyOf(person);
  const at = (seconds) => new Date(Date.now() + seconds * 1000);
  await Promise.all([
    send(person, changeTodo(copy, { title: 'Newer', starred: true }, at(2))),
    send(person, changeTodo(copy, { title: 'Older', due: '2027-03-02' }, at(1))),
  ]);
  const { title, starred, due } = await person.get(`/todos/${id}`);
  assert.deepEqual([title, starred, due], ['Newer', true, '2027-03-02']);

  await person.delete(`/todos/${id}`);
  await company.api.asSystem((ctx) => eraseDeletedTodos({ ...ctx, now: new Date(Date.now() + 31 * DAY_MS) }));
  assert.equal((await copyOf(person)).title, '-');
  await send(person, changeTodo(copy, { notes: 'Late' }, at(9)));
  assert.deepEqual(await listOf(person), []);
});

test('checking a repeating to-do brings the next once', async () => {
  const person = await company.addPerson();
  const { id } = await person.post('/todos', {
    title: 'Report',
    due: '2090-01-31',
    repeat: { unit: 'month', every: 1 },
  });
  for (const done of [true, false, true, true]) await person.patch(`/todos/${id}`, { done });
  const open = (await person.get('/todos', { done: false })).items;
  assert.deepEqual(
    open.map(({ due }) => due),
    ['2090-02-28'],
  );
});
