import { z } from 'zod';
import { id, instant, orDefault, requiredText, text } from '../common/fields.js';
import { calendarDate, reminderMinutes } from './events.js';

export const MOST_STEPS = 100;
export const MOST_OPEN_TODOS = 2000;
export const MOST_MERGED = 200;
export const LONGEST_TODO = { title: 300, notes: 5000, step: 200 };
const REPEAT_UNITS = ['day', 'weekday', 'week', 'month', 'year'];

const stepId = z.string().regex(/^[\w-]{1,40}$/);
const step = z.object({ id: stepId, text: requiredText(LONGEST_TODO.step), done: z.boolean() });

const todoFields = {
  title: requiredText(LONGEST_TODO.title),
  notes: text(LONGEST_TODO.notes),
  due: calendarDate.nullable(),
  time: z.iso.time({ precision: -1 }).nullable().describe('On the clock of wherever its owner is'),
  done: z.boolean(),
  starred: z.boolean(),
  reminderMinutes,
  repeat: z
    .object({ unit: z.enum(REPEAT_UNITS), every: z.int().min(1).max(365), from: calendarDate.optional() })
    .nullable(),
  link: z
    .object({
      path: z
        .string()
        .max(300)
        .regex(/^\/[\w/-]+$/),
      label: requiredText(300),
    })
    .nullable(),
  checklist: z.array(step).max(MOST_STEPS),
};

export const todoChangesSchema = z.object(todoFields).partial();
export const newTodoSchema = todoChangesSchema
  .required({ title: true })
  .extend({ done: orDefault(todoFields.done, false) });

/** A to-do as devices and the server exchange it, to be merged. */
export const todoStateSchema = z.object({
  id,
  ...todoFields,
  // Two devices can each fill a list.
  checklist: z.array(step).max(MOST_STEPS * 10),
  doneAt: instant.nullable(),
  deleted: z.boolean(),
  createdAt: instant,
  stamps: z.record(
    z.string().max(60),
    z
      .int()
      .min(0)
      .max(2 ** 50),
  ),
});

export const todoSchema = todoStateSchema
  .omit({ deleted: true, stamps: true })
  .extend({ ownerId: id, updatedAt: instant });

export const BLANK_TODO = {
  notes: '',
  due: null,
  time: null,
  done: false,
  doneAt: null,
  starred: false,
  reminderMinutes: null,
  repeat: null,
  link: null,
  checklist: [],
  deleted: false,
};

export const newTodo = (todoId, fields, now) => ({
  ...BLANK_TODO,
  ...fields,
  id: todoId,
  doneAt: fields.done ? now.toISOString() : null,
  createdAt: now.toISOString(),
  stamps: {},
});
