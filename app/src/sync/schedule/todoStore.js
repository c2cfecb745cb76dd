import { isAhead, mergeTodos } from '@portal/rules/schedule/todoMerge.js';
import { MOST_MERGED } from '@portal/rules/schedule/todos.js';
import { createSelector } from '@reduxjs/toolkit';
import { scheduleApi } from '../../api/scheduleApi';
import { coalesce, createTurns } from '../../helpers/concurrency';
import { createSignal } from '../../helpers/signal';
import { currentUser, store } from '../../redux/store';
import { onAnswer } from '../outbox/answers';
import { enqueue } from '../outbox/outbox';
import { personalCache } from '../personal';
import { sessionEnding } from '../session';

// The device holds the server's last word, and shows it merged with the to-dos that wait in the outbox.

const STORED = 'schedule/todos';
const KIND = 'todo.merge';
const NOTHING = { items: [], epoch: null, loaded: false, error: null };

const turns = createTurns();
const changed = createSignal();
let held = NOTHING;
let answered = [];

function hold(changes) {
  held = { ...held, ...changes };
  changed.emit();
}

sessionEnding.on(() => hold(NOTHING));

function mergeAll(items, others) {
  const byId = new Map(items.map((todo) => [todo.id, todo]));
  for (const todo of others) byId.set(todo.id, mergeTodos(byId.get(todo.id), todo));
  return byId;
}

/** Runs `task` once the stored copy is read, one task at a time, and never for the next person to sign in. */
export function withTodos(task) {
  const userId = currentUser()?.id;
  const isSamePerson = () => userId && userId === currentUser()?.id;
  return turns(STORED, async () => {
    if (isSamePerson() && !held.loaded) {
      const stored = await personalCache.read(STORED).catch(() => null);
      if (isSamePerson()) hold({ ...stored, loaded: true });
    }
    return isSamePerson() ? task() : undefined;
  });
}

function keep(items, epoch) {
  hold({ items, epoch, error: null });
  return personalCache.write(STORED, { items, epoch }).catch(() => {});
}

export const queueTodos = (todos, label = { key: 'todos.queued', values: { title: todos[0].title } }) =>
  enqueue({ kind: KIND, request: scheduleApi.mergeTodosRequest(todos), label, topics: ['todos'] });

onAnswer(KIND, ({ items }) =>
  withTodos(() => {
    answered.push(...items);
    return keep([...mergeAll(held.items, items).values()], held.epoch);
  }),
);

/** After a restore, the device may be the only one left that knows of a change. */
async function giveBackLost(items) {
  const onServer = new Map(items.map((todo) => [todo.id, todo]));
  const lost = held.items.filter((todo) => isAhead(todo, onServer.get(todo.id)));
  for (let at = 0; at < lost.length; at += MOST_MERGED) {
    await queueTodos(lost.slice(at, at + MOST_MERGED), { key: 'todos.queuedAgain' });
  }
}

export const refreshTodos = coalesce(async () => {
  const userId = currentUser()?.id;
  if (!userId) return;
  answered = [];
  try {
    const { items, epoch } = await scheduleApi.todos();
    if (userId !== currentUser()?.id) return;
    await withTodos(async () => {
      if (held.epoch && held.epoch !== epoch) await giveBackLost(items);
      // What was accepted while this answer travelled may be newer than it.
      await keep([...mergeAll(items, answered).values()], epoch);
    });
  } catch (error) {
    await withTodos(() => hold({ error }));
  }
});

const selectUnsent = createSelector(
  [(entries) => entries],
  (entries) => entries.filter(({ kind, status }) => kind === KIND && status !== 'refused'),
  {
    memoizeOptions: {
      resultEqualityCheck: (a, b) => a.length === b.length && a.every(({ id }, at) => id === b[at].id),
    },
  },
);

const selectView = createSelector([(copy) => copy, (_copy, unsent) => unsent], (copy, unsent) => {
  const byId = mergeAll(
    copy.items,
    unsent.flatMap(({ request }) => request.body.items),
  );
  const todos = [...byId.values()].filter(({ deleted }) => !deleted);
  return { byId, todos, loaded: copy.loaded, hasServerCopy: Boolean(copy.epoch), error: copy.error };
});

/** `todos` are the ones to show; `byId` also has the deleted. The same object until something changes. */
export const todosNow = () => selectView(held, selectUnsent(store.getState().queue.entries));

export function watchTodos(listener) {
  const stops = [changed.on(listener), store.subscribe(listener)];
  return () => stops.forEach((stop) => stop());
}
