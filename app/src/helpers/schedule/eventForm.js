import { audienceFields, checkAudience, EVERYONE } from '@portal/rules/common/audience.js';
import { requiredText, text } from '@portal/rules/common/fields.js';
import { dayOfMonth, lastOfMonth, monthOf, weekdayOf } from '@portal/rules/schedule/days.js';
import { calendarDate, LONGEST } from '@portal/rules/schedule/events.js';
import {
  asUntil,
  MOST_REPEATS,
  nthWeekdayOf,
  readRule,
  WEEKDAYS,
  writeRule,
} from '@portal/rules/schedule/repeatRule.js';
import dayjs from 'dayjs';
import i18next from 'i18next';
import { z } from 'zod';

// The form's times are on the event's own clock. Empty `weekdays` means the weekday of the start.

const NO_REPEAT = {
  freq: 'none',
  interval: 1,
  weekdays: [],
  monthlyBy: 'date',
  ends: 'never',
  until: null,
  count: 10,
};
const REPEAT_FIELDS = Object.keys(NO_REPEAT);
const AUDIENCE_FIELDS = Object.keys(audienceFields);
const pick = (values, names) => Object.fromEntries(names.map((name) => [name, values[name]]));
const differs = (a, b) => JSON.stringify(a) !== JSON.stringify(b);

export const isPattern = (freq) => !['none', 'imported'].includes(freq);

function checkTimesAndRepeat(values, check) {
  function need(name, schema) {
    const { error } = schema.safeParse(values[name] ?? undefined);
    const key = values[name] == null ? 'common.check.required' : 'common.check.invalid';
    if (error) check.addIssue({ code: 'custom', path: [name], message: i18next.t(key) });
  }
  for (const name of ['startDate', 'endDate']) need(name, calendarDate);
  if (!values.allDay) for (const name of ['startTime', 'endTime']) need(name, z.string());
  if (!isPattern(values.freq)) return;
  need('interval', z.int().min(1).max(1000));
  if (values.ends === 'on') need('until', calendarDate);
  if (values.ends === 'after') need('count', z.int().min(1).max(MOST_REPEATS));
}

export const eventFormSchema = z
  .looseObject({
    title: requiredText(LONGEST.title),
    place: text(LONGEST.place),
    notes: text(LONGEST.notes),
    ...audienceFields,
  })
  .superRefine(checkAudience)
  .superRefine(checkTimesAndRepeat);

export const weekdayCode = (date) => WEEKDAYS[weekdayOf(date)];

/** The ways in which a date can recur in each month, as parts of a rule. */
export function monthlyWays(date) {
  const [nth, last] = [nthWeekdayOf(date, false), nthWeekdayOf(date, true)];
  return {
    date: { BYMONTHDAY: String(dayOfMonth(date)) },
    ...(!nth.startsWith('-') && { nth: { BYDAY: nth } }),
    ...(last.startsWith('-') && { last: { BYDAY: last } }),
    ...(date === lastOfMonth(date) && { lastDay: { BYMONTHDAY: '-1' } }),
  };
}

/** A way that the start no longer allows gives way to its nearest. */
export function monthlyWay(wanted, date) {
  const ways = monthlyWays(date);
  const nearest = { nth: 'last', last: 'nth', lastDay: 'date' };
  return wanted in ways ? wanted : nearest[wanted];
}

function patternOf({ freq, weekdays, monthlyBy, startDate }) {
  if (freq === 'WEEKLY') return { BYDAY: (weekdays.length ? weekdays : [weekdayCode(startDate)]).join(',') };
  if (freq === 'MONTHLY') return monthlyWays(startDate)[monthlyWay(monthlyBy, startDate)];
  return freq === 'YEARLY' ? { BYMONTH: monthOf(startDate), BYMONTHDAY: dayOfMonth(startDate) } : {};
}

export function ruleOf(values) {
  const { freq, interval, ends, until, count } = values;
  if (!isPattern(freq)) return null;
  return writeRule({
    FREQ: freq,
    INTERVAL: interval > 1 ? interval : undefined,
    ...patternOf(values),
    WKST: freq === 'WEEKLY' && interval > 1 ? 'SU' : undefined,
    ...(ends === 'on' && { UNTIL: asUntil(until) }),
    ...(ends === 'after' && { COUNT: count }),
  });
}

/** A rule as the form's fields. One that they cannot say is kept "as imported". */
function repeatValues({ rrule, occurrence, lastRepeat }) {
  if (!rrule) return NO_REPEAT;
  const startDate = occurrence.slice(0, 10);
  const { FREQ: freq, INTERVAL = 1, COUNT, UNTIL, WKST, ...days } = readRule(rrule);
  const weekdays =
    freq === 'WEEKLY' && days.BYDAY && days.BYDAY !== weekdayCode(startDate) ? days.BYDAY.split(',') : [];
  const monthlyBy =
    Object.entries(monthlyWays(startDate)).find(([, way]) => !differs(way, days))?.[0] ?? 'date';
  const pattern = patternOf({ freq, weekdays, monthlyBy, startDate });
  if (Object.entries(days).some(([name, value]) => value !== String(pattern[name])))
    return { ...NO_REPEAT, freq: 'imported' };
  const ends = COUNT ? 'after' : UNTIL ? 'on' : 'never';
  return {
    freq,
    interval: Number(INTERVAL),
    weekdays,
    monthlyBy,
    ends,
    until: lastRepeat,
    count: Number(COUNT ?? 10),
  };
}

export function blankEvent(date, hour = 9) {
  const start = dayjs(date).hour(hour);
  return {
    ...{ title: '', place: '', notes: '', allDay: false, dayOff: false, reminderMinutes: null, notify: true },
    ...{ startDate: date, startTime: start.format('HH:mm') },
    ...{ endDate: start.add(1, 'hour').format('YYYY-MM-DD'), endTime: start.add(1, 'hour').format('HH:mm') },
    ...EVERYONE,
    ...NO_REPEAT,
  };
}

export function valuesOfEvent(event) {
  const { localStart, localEnd, allDay } = event;
  return {
    ...blankEvent(localStart.slice(0, 10)),
    ...pick(event, ['title', 'place', 'notes', 'allDay', 'dayOff', 'reminderMinutes', ...AUDIENCE_FIELDS]),
    endDate: localEnd.slice(0, 10),
    ...(!allDay && { startTime: localStart.slice(11, 16), endTime: localEnd.slice(11, 16) }),
    ...repeatValues(event),
  };
}

const timesOf = ({ allDay, startDate, startTime, endDate, endTime }) =>
  allDay
    ? { allDay, start: startDate, end: endDate }
    : { allDay, start: `${startDate}T${startTime}`, end: `${endDate}T${endTime}` };

/** The end after the start has moved from `before`, so that the event keeps its length. */
export function endAfterMove(before, after) {
  const at = (date, time) => Date.parse(`${date}T${time}:00Z`);
  const end =
    at(after.endDate, after.endTime) +
    at(after.startDate, after.startTime) -
    at(before.startDate, before.startTime);
  const moved = Number.isNaN(end) ? '' : new Date(end).toISOString();
  return moved.length === 24 ? { endDate: moved.slice(0, 10), endTime: moved.slice(11, 16) } : {};
}

/** The request for a form's values. Given `initial`, only what differs, so that another editor's work stays. */
export function eventRequest(values, initial) {
  const groupsOf = (each) => [
    ...['title', 'place', 'notes', 'reminderMinutes'].map((name) => pick(each, [name])),
    { dayOff: each.allDay && each.dayOff },
    timesOf(each),
    pick(each, AUDIENCE_FIELDS),
  ];
  const old = initial ? groupsOf(initial) : [];
  const request = Object.assign({}, ...groupsOf(values).filter((group, index) => differs(group, old[index])));
  const isNewRule = !initial || differs(pick(values, REPEAT_FIELDS), pick(initial, REPEAT_FIELDS));
  return isNewRule && values.freq !== 'imported' ? { ...request, rrule: ruleOf(values) } : request;
}
