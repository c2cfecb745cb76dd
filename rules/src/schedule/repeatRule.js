import { plainDate } from '../common/fields.js';
import { dayOfMonth, lastOfMonth, weekdayOf } from './days.js';

export const WEEKDAYS = ['SU', 'MO', 'TU', 'WE', 'TH', 'FR', 'SA'];
export const MOST_REPEATS = 5000;

export class RuleFault extends Error {}

const weekday = `(${WEEKDAYS.join('|')})`;
const within = (value, most) => /^[+-]?\d+$/.test(value) && Math.abs(value) >= 1 && Math.abs(value) <= most;
const upTo = (most) => (value) => /^\d+$/.test(value) && within(value, most);
const listOf = (isValid) => (value) => value.split(',').every(isValid);
const signedList = (most) => listOf((value) => within(value, most));
const oneOf = (values) => (value) => values.includes(value);

/** The date of an UNTIL as written, which is in UTC if it ends in Z. */
export const untilDate = (until) => `${until.slice(0, 4)}-${until.slice(4, 6)}-${until.slice(6, 8)}`;
export const asUntil = (date) => date.replaceAll('-', '');

// In the order in which a rule is written.
const PARTS = {
  RSCALE: oneOf(['GREGORIAN']),
  FREQ: oneOf(['DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY']),
  INTERVAL: upTo(1000),
  BYMONTH: listOf(upTo(12)),
  BYWEEKNO: signedList(53),
  BYYEARDAY: signedList(366),
  BYMONTHDAY: signedList(31),
  BYDAY: listOf((value) => new RegExp(`${weekday}$`).test(value) && within(value.slice(0, -2) || 1, 53)),
  BYSETPOS: signedList(366),
  WKST: oneOf(WEEKDAYS),
  SKIP: oneOf(['OMIT', 'BACKWARD', 'FORWARD']),
  COUNT: upTo(MOST_REPEATS),
  UNTIL: (value) =>
    /^\d{8}(T([01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/.test(value) && plainDate.safeParse(untilDate(value)).success,
};

/** The parts of an iCalendar RRULE, as text by name. Throws a RuleFault for a rule that cannot be kept. */
export function readRule(rrule) {
  const parts = {};
  for (const part of rrule
    .toUpperCase()
    .replace(/^RRULE:|\s/g, '')
    .split(';')
    .filter(Boolean)) {
    const [name, value = ''] = part.split('=');
    const isTimePart = /^BY(HOUR|MINUTE|SECOND)$/.test(name);
    if (/^FREQ=(SECOND|MINUTE|HOUR)LY$/.test(part) || (isTimePart && value.includes(','))) {
      throw new RuleFault(`An event can repeat at most once a day, but its rule says ${part.slice(0, 40)}.`);
    }
    // Some programs restate the time of the start, or say "no count" with -1.
    if (isTimePart || name.startsWith('X-') || part === 'COUNT=-1') continue;
    if (name === 'COUNT' && Number(value) > MOST_REPEATS) {
      throw new RuleFault(`A rule can count at most ${MOST_REPEATS} repeats.`);
    }
    if (name in parts || !PARTS[name]?.(value)) {
      throw new RuleFault(`The repeat rule has a part that cannot be followed: ${part.slice(0, 40)}.`);
    }
    parts[name] = value;
  }
  if (!parts.FREQ) throw new RuleFault('The repeat rule has no FREQ.');
  return parts;
}

export const writeRule = (parts) =>
  Object.keys(PARTS)
    .filter((name) => parts[name] !== undefined)
    .map((name) => `${name}=${parts[name]}`)
    .join(';');

/** Which of its month's Fridays, say, a date is: 1 to 5. */
const weekOfMonth = (date) => Math.ceil(dayOfMonth(date) / 7);
const isInLastWeek = (date) => dayOfMonth(lastOfMonth(date)) - dayOfMonth(date) < 7;

/** A date as BYDAY, such as "2TU". A fifth weekday is the last, which every month has. */
export function nthWeekdayOf(date, fromEnd) {
  const isLast = weekOfMonth(date) === 5 || (fromEnd && isInLastWeek(date));
  return `${isLast ? -1 : weekOfMonth(date)}${WEEKDAYS[weekdayOf(date)]}`;
}
