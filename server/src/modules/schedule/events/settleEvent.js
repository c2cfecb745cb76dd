import { invalidField } from '#platform/refusals.js';
import { addDays, DAY_MS, earlierOf, laterOf } from '#rules/schedule/days.js';
import { readRule, RuleFault, writeRule } from '#rules/schedule/repeatRule.js';
import { instantAt, isZone } from '../zones.js';
import { lengthMs, timesOn } from './occurrences.js';
import { firstDateOf, LAST_DAY, lastRepeatOf } from './ruleDates.js';

const LONGEST_REPEATING_DAYS = 366;

export const BLANK_EVENT = {
  place: '',
  notes: '',
  allDay: false,
  dayOff: false,
  reminderMinutes: null,
  rrule: null,
  exceptions: {},
};

export function checkZone(timeZone) {
  if (!isZone(timeZone))
    throw invalidField('timeZone', 'unknown_zone', 'Name a time zone, such as Asia/Seoul.');
  return timeZone;
}

/** The start and end as they are stored: dates, or instants in UTC. */
export function settleTimes({ allDay, dayOff, timeZone, ...given }) {
  const [start, end] = ['start', 'end'].map((field) => {
    const value = given[field];
    if (allDay !== (value.length === 10)) {
      const message = allDay
        ? 'An all-day event takes dates, YYYY-MM-DD.'
        : 'A timed event takes a date and a time.';
      throw invalidField(field, 'wrong_kind_of_time', message);
    }
    if (allDay) return value;
    return new Date(/(Z|[+-]\d\d:\d\d)$/.test(value) ? value : instantAt(value, timeZone)).toISOString();
  });
  if (end < start) throw invalidField('end', 'ends_before_start', 'The event ends before it starts.');
  if (dayOff && !allDay) throw invalidField('dayOff', 'timed_day_off', 'A day off is an all-day event.');
  return { allDay, start, end };
}

/** Runs `work`, and turns a fault in a repeat rule into a refusal. */
export function refusingBadRules(work) {
  try {
    return work();
  } catch (error) {
    throw error instanceof RuleFault ? invalidField('rrule', 'bad_rule', error.message) : error;
  }
}

function settleRule(event) {
  if (!event.rrule) return { rrule: null, lastRepeat: null };
  if (lengthMs(event) > LONGEST_REPEATING_DAYS * DAY_MS) {
    throw invalidField(
      'end',
      'too_long_to_repeat',
      `A repeating event lasts at most ${LONGEST_REPEATING_DAYS} days.`,
    );
  }
  return refusingBadRules(() => ({
    rrule: writeRule(readRule(event.rrule)),
    lastRepeat: lastRepeatOf(event),
  }));
}

function spanOf(event) {
  const moved = Object.values(event.exceptions).filter(({ start }) => start);
  const last =
    event.lastRepeat && event.lastRepeat > firstDateOf(event) ? timesOn(event, event.lastRepeat) : event;
  const days = [event, last, ...moved].flatMap(({ start, end }) => [start.slice(0, 10), end.slice(0, 10)]);
  const isEndless = event.rrule && !event.lastRepeat;
  return {
    firstDay: addDays(days.reduce(earlierOf), -1),
    lastDay: isEndless ? LAST_DAY : addDays(days.reduce(laterOf), 1),
  };
}

/** Checks an event, and works out the columns that follow from its times and its rule. */
export function settleEvent(draft) {
  const timed = { ...draft, ...settleTimes(draft) };
  const event = { ...timed, ...settleRule(timed) };
  return { ...event, ...spanOf(event) };
}
