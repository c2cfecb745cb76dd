import { DAY_MINUTES } from '@portal/rules/schedule/days.js';
import dayjs from 'dayjs';
import { formatDate, formatTime, joinParts } from '../format';

const MORNING = '09:00';

/** Whole days are counted on the clock, so that "a day before" keeps its hour through a clock change. */
const before = (moment, minutes) =>
  dayjs(moment)
    .subtract(Math.floor(minutes / DAY_MINUTES), 'day')
    .subtract(minutes % DAY_MINUTES, 'minute')
    .toISOString();

const hasReminder = ({ reminderMinutes }) => reminderMinutes !== null;

export function eventReminders(items) {
  const byKey = new Map(items.filter(hasReminder).map((item) => [item.key, item]));
  return [...byKey.values()].map(({ key, title, link, start, allDay, reminderMinutes, details }) => ({
    id: key,
    at: before(allDay ? `${start}T${MORNING}` : start, reminderMinutes),
    title,
    body: joinParts(formatDate(start), !allDay && formatTime(start), details.place),
    link,
  }));
}

export const todoReminders = (todos) =>
  todos
    .filter((todo) => hasReminder(todo) && todo.due && !todo.done)
    .map(({ id, title, due, time, reminderMinutes, link }) => ({
      id,
      at: before(`${due}T${time ?? MORNING}`, reminderMinutes),
      title,
      body: joinParts(formatDate(due), time, link?.label),
      link: `/todos/${id}`,
    }));
