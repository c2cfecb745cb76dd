import { LRUCache } from 'lru-cache';
import { RRuleTemporal } from 'rrule-temporal';
import { dateIn } from '#rules/common/dates.js';
import {
  addDays,
  addMonths,
  dateAt,
  earlierOf,
  firstOfMonth,
  laterOf,
  lastOfMonth,
} from '#rules/schedule/days.js';
import { asUntil, readRule, RuleFault, untilDate, writeRule } from '#rules/schedule/repeatRule.js';
import { clockAt } from '../zones.js';

// A rule repeats at most daily, so it is followed on plain dates and the time of day is added afterwards.

export const LAST_DAY = '9999-01-01';
const LONGEST_COUNT_YEARS = 100;

export const firstDateOf = ({ allDay, start, timeZone }) => (allDay ? start : dateIn(start, timeZone));

/** The dates in a range that a rule's pattern gives, counted from `first`, whatever its COUNT or UNTIL. */
export function patternDates({ COUNT, UNTIL, ...pattern }, first, from, to) {
  const rruleString = `DTSTART:${asUntil(first)}T000000Z\nRRULE:${writeRule(pattern)}`;
  try {
    const dates = new RRuleTemporal({ rruleString }).between(new Date(from), new Date(to), true);
    return dates.map((date) => dateAt(date.epochMilliseconds));
  } catch (error) {
    throw new RuleFault(`The repeat rule cannot be followed: ${error.message}.`);
  }
}

const months = new LRUCache({ max: 100_000 });

function datesInMonth(rrule, first, month) {
  const key = `${rrule} ${first} ${month}`;
  if (!months.has(key)) months.set(key, patternDates(readRule(rrule), first, month, lastOfMonth(month)));
  return months.get(key);
}

/** The dates of an event in a range, before its exceptions. Its start counts even if its rule skips it. */
export function ruleDates(event, from, to) {
  const first = firstDateOf(event);
  const dates = from <= first && first <= to ? [first] : [];
  if (!event.rrule) return dates;
  const earliest = laterOf(from, addDays(first, 1));
  const latest = earlierOf(to, event.lastRepeat ?? LAST_DAY);
  for (let month = firstOfMonth(earliest); month <= latest; month = addMonths(month, 1)) {
    dates.push(
      ...datesInMonth(event.rrule, first, month).filter((date) => date >= earliest && date <= latest),
    );
  }
  return dates;
}

export const isRuleDate = (event, date) => date.length === 10 && ruleDates(event, date, date).length > 0;

/** An event's dates from its start, a year at a time, until `isEnough`. */
export function datesFromStart(event, isEnough) {
  const parts = readRule(event.rrule);
  const first = firstDateOf(event);
  const dates = [first];
  for (let year = 0; year < LONGEST_COUNT_YEARS && !isEnough(dates); year += 1) {
    const [from, to] = [addDays(addMonths(first, year * 12), 1), addMonths(first, year * 12 + 12)];
    if (to >= LAST_DAY) break;
    dates.push(...patternDates(parts, first, from, to));
  }
  return dates;
}

function lastDateUntil(until, { allDay, start, timeZone }) {
  const date = earlierOf(untilDate(until), LAST_DAY);
  if (until.length === 8 || date === LAST_DAY) return date;
  const written = `${date}T${until.slice(9, 15).match(/../g).join(':')}`;
  const clock = until.endsWith('Z') ? clockAt(`${written}Z`, timeZone) : written;
  // Outlook ends an all-day series at its own midnight written in UTC; others write the date with any time.
  if (allDay) return /(000000|235959)Z$/.test(until) ? date : clock.slice(0, 10);
  const isReached = clock.slice(11) >= clockAt(start, timeZone).slice(11);
  return addDays(clock.slice(0, 10), isReached ? 0 : -1);
}

/** The last date on which an event's rule may repeat, or null if it never ends. */
export function lastRepeatOf(event) {
  const { COUNT, UNTIL, ...pattern } = readRule(event.rrule);
  const first = firstDateOf(event);
  // Whatever the library refuses is refused now, not when someone opens their calendar.
  patternDates(pattern, first, first, addMonths(first, 12));
  const until = UNTIL ? lastDateUntil(UNTIL, event) : LAST_DAY;
  const counted = COUNT
    ? datesFromStart(event, (dates) => dates.length >= COUNT)
        .slice(0, COUNT)
        .at(-1)
    : LAST_DAY;
  const last = earlierOf(until, counted);
  return last === LAST_DAY ? null : last;
}
