import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { changeTodo, mergeTodos } from '../../src/schedule/todoMerge.js';
import { editTodo, nextRepeat } from '../../src/schedule/todoRepeats.js';
import { newTodo } from '../../src/schedule/todos.js';

const ID = 'ffffffff-0000-4000-8000-000000000000';
const step = (id, done = false) => ({ id, text: id, done });
const todoWith = (fields) =>
  newTodo(ID, { title: 'Start', checklist: [step('a'), step('b')], ...fields }, new Date(0));
const sorted = (todo) => ({
  ...todo,
  checklist: todo.checklist.toSorted((a, b) => a.id.localeCompare(b.id)),
});

const EDITS = [
  (_todo, n) => ({ title: `Title ${n}` }),
  ({ done }) => ({ done: !done }),
  ({ starred }) => ({ starred: !starred }),
  () => ({ deleted: true }),
  ({ checklist }, n) => ({ checklist: [...checklist, step(`new${n}`)] }),
  ({ checklist }) => ({ checklist: checklist.slice(1) }),
  ({ checklist }, n) => ({
    checklist: checklist.map((each, at) => (at === n % 2 ? { ...each, done: !each.done } : each)),
  }),
];

test('three devices end alike in whatever order they meet, and a delete stays', () => {
  const actions = fc.array(fc.tuple(fc.nat(2), fc.nat(EDITS.length)), { maxLength: 30, size: 'max' });
  fc.assert(
    fc.property(actions, (list) => {
      const devices = [todoWith(), todoWith(), todoWith()];
      let server = todoWith();
      list.forEach(([at, edit], n) => {
        if (EDITS[edit])
          devices[at] = changeTodo(devices[at], EDITS[edit](devices[at], n), new Date((n + 1) * 1000));
        else devices[at] = server = mergeTodos(server, devices[at]);
      });
      const merged = devices.reduce(mergeTodos, server);
      assert.deepEqual(sorted(devices.toReversed().reduce(mergeTodos, server)), sorted(merged));
      assert.deepEqual(devices.reduce(mergeTodos, merged), merged);
      assert.equal(
        merged.deleted,
        list.some(([, edit]) => edit === 3),
      );
    }),
    { seed: 5, numRuns: 500 },
  );
});

test('steps ticked, added and removed on two devices are all kept', () => {
  const one = changeTodo(todoWith(), { checklist: [step('a', true), step('b'), step('c')] }, new Date(2000));
  const other = changeTodo(todoWith(), { checklist: [step('a'), step('d')] }, new Date(1000));
  assert.deepEqual(mergeTodos(one, other).checklist, [step('a', true), step('c'), step('d')]);
});

test('a device with a slow clock still replaces what it has seen', () => {
  const ahead = changeTodo(todoWith(), { title: 'First' }, new Date(9e12));
  assert.equal(mergeTodos(ahead, changeTodo(ahead, { title: 'Second' }, new Date(1))).title, 'Second');
});

test('a second device that checks the same to-do neither doubles nor revives the next', () => {
  const todo = todoWith({ due: '2027-01-06', repeat: { unit: 'week', every: 1 } });
  const check = (ms) => editTodo(todo, { done: true }, { now: new Date(ms), today: '2027-01-06' })[1];
  assert.equal(check(1000).id, check(5000).id);
  assert.equal(
    mergeTodos(changeTodo(check(1000), { deleted: true }, new Date(2000)), check(5000)).deleted,
    true,
  );
});

test('repeats keep their day of the month, skip weekends, and never come in the past', () => {
  const february = nextRepeat({ due: '2027-01-31', repeat: { unit: 'month', every: 1 } }, '2027-01-31');
  assert.deepEqual([february.due, nextRepeat(february, '2027-02-28').due], ['2027-02-28', '2027-03-31']);
  assert.equal(
    nextRepeat({ due: '2027-01-08', repeat: { unit: 'weekday', every: 1 } }, '2027-01-08').due,
    '2027-01-11',
  );
  assert.equal(
    nextRepeat({ due: '2026-11-02', repeat: { unit: 'week', every: 2 } }, '2027-01-06').due,
    '2027-01-11',
  );
});
