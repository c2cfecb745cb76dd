import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { pageOf } from '#platform/database/paging.js';
import { againstRule, unavailable } from '#platform/refusals.js';
import { DAY_MS } from '#rules/schedule/days.js';
import { mergeTodos } from '#rules/schedule/todoMerge.js';
import { editTodo, nextTodoId } from '#rules/schedule/todoRepeats.js';
import { MOST_OPEN_TODOS, newTodo, todoSchema, todoStateSchema } from '#rules/schedule/todos.js';
import { todayFor } from '../zones.js';

const STATE = Object.keys(todoStateSchema.shape);
const PUBLIC = Object.keys(todoSchema.shape);
const JSON_COLUMNS = ['repeat', 'link', 'checklist', 'stamps'];
const CLOSED_ON_DEVICE = 500;
const TOMBSTONE_DAYS = 30;

const isOpen = sql`not done and not deleted`;
const tombstoneCutoff = (ctx) => new Date(ctx.now - TOMBSTONE_DAYS * DAY_MS);

export async function countOpenTodos(ctx) {
  const { count } = await ctx.db
    .selectFrom('todos')
    .select(sql`count(*)`.as('count'))
    .where(isOpen)
    .executeTakeFirst();
  return count;
}

/** Locks all of the caller's to-dos, since one that is not there yet has no row to lock. */
async function lockAndRead(ctx, ids) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`todos ${ctx.user.id}`}, 0))`.execute(ctx.db);
  const rows = await ctx.db
    .selectFrom('todos')
    .select(STATE)
    .where(sql`id = any (${ids})`)
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

async function save(ctx, todos) {
  const rows = todos.map((todo) => {
    const json = JSON_COLUMNS.map((column) => [column, todo[column] && JSON.stringify(todo[column])]);
    return { ...todo, ...Object.fromEntries(json), ownerId: ctx.user.id, updatedAt: ctx.now };
  });
  const offered = Object.fromEntries(
    [...STATE, 'updatedAt'].map((column) => [column, sql.ref(`excluded.${column}`)]),
  );
  await ctx.db
    .insertInto('todos')
    .values(rows)
    .onConflict((conflict) => conflict.columns(['ownerId', 'id']).doUpdateSet(offered))
    .execute();
  ctx.live.toUsers([ctx.user.id], { topic: 'todos' });
}

async function checkRoom(ctx) {
  if ((await countOpenTodos(ctx)) <= MOST_OPEN_TODOS) return;
  const message = `You can have at most ${MOST_OPEN_TODOS} open to-dos. Check or delete some first.`;
  throw againstRule('too_many_todos', message, { limit: MOST_OPEN_TODOS });
}

const liveTodos = (ctx) => ctx.db.selectFrom('todos').select(PUBLIC).where('deleted', '=', false);

export const readTodo = (ctx, id) => liveTodos(ctx).where('id', '=', id).executeTakeFirstOrThrow(unavailable);

export function listTodos(ctx, { done, ...page }) {
  const todos = done === undefined ? liveTodos(ctx) : liveTodos(ctx).where('done', '=', done);
  return pageOf(todos, page, ['createdAt', 'id'], 'desc');
}

export async function addTodo(ctx, fields) {
  const todo = newTodo(randomUUID(), fields, ctx.now);
  await save(ctx, [todo]);
  await checkRoom(ctx);
  return readTodo(ctx, todo.id);
}

export async function changeStoredTodo(ctx, id, changes) {
  const held = await lockAndRead(ctx, [id, nextTodoId(id)]);
  if (!held.has(id) || (held.get(id).deleted && !changes.deleted)) throw unavailable();
  const when = { next: held.get(nextTodoId(id)), now: ctx.now, today: todayFor(ctx) };
  await save(ctx, editTodo(held.get(id), changes, when));
}

/** Merges a device's copies into the server's, and gives the results. */
export async function mergeStoredTodos(ctx, offered) {
  const ids = [...new Set(offered.map(({ id }) => id))];
  const held = await lockAndRead(ctx, ids);
  const addsOpenOnes = offered.some(({ id, done, deleted }) => !held.has(id) && !done && !deleted);
  for (const todo of offered) held.set(todo.id, mergeTodos(held.get(todo.id), todo));
  const merged = ids.map((id) => held.get(id));
  await save(ctx, merged);
  if (addsOpenOnes) await checkRoom(ctx);
  return merged;
}

/** What a device keeps: every open to-do, and the latest done and deleted ones. */
export async function todosForDevice(ctx) {
  const todos = ctx.db.selectFrom('todos').select(STATE);
  const open = await todos.where(isOpen).execute();
  const closed = await todos
    .where(sql`(done and not deleted or deleted and updated_at > ${tombstoneCutoff(ctx)})`)
    .orderBy('updatedAt', 'desc')
    .limit(CLOSED_ON_DEVICE)
    .execute();
  const { epoch } = await ctx.db.selectFrom('company').select('epoch').executeTakeFirst();
  return { epoch, items: [...open, ...closed] };
}

/** Erases the words of to-dos deleted long ago. The row stays, so that they cannot return. */
export const eraseDeletedTodos = (ctx) =>
  ctx.db
    .updateTable('todos')
    .set({ title: '-', notes: '', link: null, checklist: '[]' })
    .where(sql`deleted and title <> '-' and updated_at <= ${tombstoneCutoff(ctx)}`)
    .execute();
