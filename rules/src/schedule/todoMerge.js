// Every change to a to-do stamps the field that it touched. Two copies merge by taking the later stamp of each
// field, so they may meet in any order, any number of times.

const FIELDS = [
  'title',
  'notes',
  'due',
  'time',
  'done',
  'starred',
  'reminderMinutes',
  'repeat',
  'link',
  'deleted',
];
const STEP_FIELDS = ['text', 'done'];

const stepKey = (step, field) => `${step.id}.${field}`;
const stampOf = (todo, key) => todo.stamps[key] ?? 0;
const sameStepIn = (list, step) => list.find(({ id }) => id === step.id);
const isSameValue = (a, b) => JSON.stringify(a) === JSON.stringify(b);

function changedStepKeys(before, after) {
  const removed = before.filter((step) => !sameStepIn(after, step)).map((step) => stepKey(step, 'listed'));
  const changed = after.flatMap((step) => {
    const old = sameStepIn(before, step);
    const fields = old
      ? STEP_FIELDS.filter((field) => old[field] !== step[field])
      : ['listed', ...STEP_FIELDS];
    return fields.map((field) => stepKey(step, field));
  });
  return [...removed, ...changed];
}

/** `todo` with `changes`. A stamp always passes the one that it replaces, so a slow clock loses no edit. */
export function changeTodo(todo, changes, now) {
  const fields = FIELDS.filter(
    (field) => changes[field] !== undefined && !isSameValue(changes[field], todo[field]),
  );
  const checklist = changes.checklist ?? todo.checklist;
  const changed = { ...todo, checklist, stamps: { ...todo.stamps } };
  for (const field of fields) changed[field] = changes[field];
  for (const key of [...fields, ...changedStepKeys(todo.checklist, checklist)]) {
    changed.stamps[key] = Math.max(now.getTime(), stampOf(todo, key) + 1);
  }
  if (fields.includes('done')) changed.doneAt = changed.done ? now.toISOString() : null;
  return changed;
}

/** On a tie `held` wins, so pass the server's copy first. */
export function mergeTodos(held, offered) {
  if (!held) return offered;
  const later = (key) => (stampOf(offered, key) > stampOf(held, key) ? offered : held);

  const merged = { ...held, doneAt: later('done').doneAt, stamps: { ...held.stamps } };
  for (const field of FIELDS) merged[field] = later(field)[field];
  for (const key of Object.keys(offered.stamps)) merged.stamps[key] = stampOf(later(key), key);

  const steps = [...held.checklist, ...offered.checklist.filter((step) => !sameStepIn(held.checklist, step))];
  merged.checklist = steps
    .filter((step) => sameStepIn(later(stepKey(step, 'listed')).checklist, step))
    .map((step) => {
      const latest = (field) => (sameStepIn(later(stepKey(step, field)).checklist, step) ?? step)[field];
      return { id: step.id, text: latest('text'), done: latest('done') };
    });
  return merged;
}

/** Whether `offered` knows of a change that `held` lacks. */
export const isAhead = (offered, held) =>
  !held || Object.keys(offered.stamps).some((key) => stampOf(offered, key) > stampOf(held, key));
