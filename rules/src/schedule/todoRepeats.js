import { addDays, addMonths, daysBetween, laterOf, weekdayOf } from './days.js';
import { changeTodo } from './todoMerge.js';
import { newTodo } from './todos.js';

const UNITS = {
  day: { add: addDays, longestDays: 1 },
  week: { add: (date, count) => addDays(date, count * 7), longestDays: 7 },
  month: { add: addMonths, longestDays: 31 },
  year: { add: (date, count) => addMonths(date, count * 12), longestDays: 366 },
};

function firstOnOrAfter(earliest, from, { unit, every }) {
  const { add, longestDays } = UNITS[unit];
  let count = Math.max(0, Math.floor(daysBetween(from, earliest) / (longestDays * every)));
  while (add(from, count * every) < earliest) count += 1;
  return add(from, count * every);
}

/** The next due date, never in the past. `from` remembers the 31st through a shorter month. */
export function nextRepeat({ due, repeat }, today) {
  const last = due ?? today;
  let earliest = laterOf(addDays(last, 1), today);
  if (repeat.unit === 'weekday') {
    while ([0, 6].includes(weekdayOf(earliest))) earliest = addDays(earliest, 1);
    return { due: earliest, repeat };
  }
  const isOnBeat = repeat.from && firstOnOrAfter(last, repeat.from, repeat) === last;
  const from = isOnBeat ? repeat.from : last;
  return { due: firstOnOrAfter(earliest, from, repeat), repeat: { ...repeat, from } };
}

/** Follows from the id before it, so two devices that check the same to-do bring the same next one. */
export function nextTodoId(id) {
  const counter = (parseInt(id.slice(0, 8), 16) + 1) % 2 ** 32;
  return counter.toString(16).padStart(8, '0') + id.slice(8);
}

function bringNext(todo, known, { now, today }) {
  if (known && !known.deleted) return [];
  const { title, notes, time, starred, reminderMinutes, link } = todo;
  const checklist = todo.checklist.map((step) => ({ ...step, done: false }));
  const fields = {
    title,
    notes,
    time,
    starred,
    reminderMinutes,
    link,
    checklist,
    ...nextRepeat(todo, today),
  };
  // A new one has no stamps, so it yields to whatever another device has already done with it.
  if (!known) return [newTodo(nextTodoId(todo.id), fields, now)];
  return [changeTodo(known, { ...fields, done: false, deleted: false }, now)];
}

function takeBackNext(known, now) {
  const wasWorkedOn =
    known && Object.values(known.stamps).some((stamp) => stamp > (known.stamps.deleted ?? 0));
  return known && !known.deleted && !wasWorkedOn ? [changeTodo(known, { deleted: true }, now)] : [];
}

/**
 * Every to-do that a change touches, the changed one first. Checking a repeating one brings the next, and
 * unchecking takes that back. `next` is the to-do under `nextTodoId`, if there is one.
 */
export function editTodo(todo, changes, { next, now, today }) {
  const changed = changeTodo(todo, changes, now);
  if (!changed.repeat || changed.done === todo.done) return [changed];
  return [changed, ...(changed.done ? bringNext(changed, next, { now, today }) : takeBackNext(next, now))];
}
