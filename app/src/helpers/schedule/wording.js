import { weekdayOf } from '@portal/rules/schedule/days.js';
import { readRule, WEEKDAYS } from '@portal/rules/schedule/repeatRule.js';
import i18next from 'i18next';
import { formatDate, formatDay, formatLongDate, formatTime, joinParts } from '../format';
import { daysOf } from './deviceDays';

const t = (...args) => i18next.t(...args);

export const UNIT_OF_FREQ = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };

export const weekdayName = (code, form = 'long') =>
  t(`schedule.weekdays.${form}`).split(',')[WEEKDAYS.indexOf(code)];

export const everyText = (unit, count = 1) =>
  count > 1 ? t(`schedule.everySeveral.${unit}`, { number: count }) : t(`schedule.every.${unit}`);

/** "the last Friday" from "-1FR", or undefined if there are no words for it. */
function nthWeekdayText(byDay) {
  const [, nth, code] = /^\+?(-1|[1-5])(\w\w)$/.exec(byDay) ?? [];
  return nth && t(`schedule.nth.${nth === '-1' ? 'last' : nth}`, { weekday: weekdayName(code) });
}

export function daysText({ FREQ, BYDAY, BYMONTHDAY, BYSETPOS }) {
  if (BYSETPOS) return nthWeekdayText(`${BYSETPOS}${BYDAY}`);
  if (BYDAY && /\d/.test(BYDAY)) return nthWeekdayText(BYDAY);
  if (BYDAY)
    return BYDAY.split(',')
      .map((code) => weekdayName(code, 'short'))
      .join(', ');
  if (FREQ !== 'MONTHLY' || !BYMONTHDAY) return undefined;
  return BYMONTHDAY === '-1' ? t('schedule.lastDay') : t('schedule.onDay', { day: BYMONTHDAY });
}

export function ruleText(rrule, lastRepeat) {
  const parts = readRule(rrule);
  const end = lastRepeat && t('schedule.until', { date: formatDate(lastRepeat) });
  return joinParts(everyText(UNIT_OF_FREQ[parts.FREQ], Number(parts.INTERVAL ?? 1)), daysText(parts), end);
}

export function reminderText(minutes, allDay) {
  if (minutes === null) return t('schedule.reminder.none');
  if (minutes === 0) return t(allDay ? 'schedule.reminder.thatMorning' : 'schedule.reminder.onTime');
  const [unit, size] = [
    ['weeks', 10_080],
    ['days', 1440],
    ['hours', 60],
    ['minutes', 1],
  ].find(([, each]) => minutes % each === 0);
  return t(`schedule.reminder.${unit}`, { count: minutes / size });
}

/** The usual reminders, and `current` if it is none of them. */
export function reminderOptions(allDay, current = null) {
  const usual = allDay ? [0, 1440, 2880, 10_080] : [0, 10, 30, 60, 120, 1440];
  return [...new Set([null, ...usual, current])].map((value) => ({
    value,
    label: reminderText(value, allDay),
  }));
}

/** An event's whole time, on the device's clock. */
export function whenText(event) {
  const { first, last } = daysOf(event);
  const [from, to] = [event.start, event.end].map(formatTime);
  if (first === last) {
    const hours = event.start === event.end ? from : `${from} – ${to}`;
    return { days: formatLongDate(first), hours: event.allDay ? t('schedule.allDay') : hours };
  }
  const days = `${formatLongDate(first)} – ${formatLongDate(last)}`;
  const hours = `${formatDate(event.start)} ${from} – ${formatDate(event.end)} ${to}`;
  return { days, hours: event.allDay ? t('schedule.allDay') : hours };
}

/** Today 15:00, or Fri 8 Jan: the weekday shows that a typed "fri" was understood. */
export function dueText({ due, time }) {
  if (!due) return null;
  const isNamed = formatDay(due) !== formatDate(due);
  const weekday = weekdayName(WEEKDAYS[weekdayOf(due)], 'short');
  const day = isNamed ? formatDay(due) : t('schedule.withWeekday', { weekday, date: formatDate(due) });
  return time ? `${day} ${time}` : day;
}
