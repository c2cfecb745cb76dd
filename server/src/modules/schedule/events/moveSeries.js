import { addDays, dayOfMonth, daysBetween, lastOfMonth, monthOf, weekdayOf } from '#rules/schedule/days.js';
import { asUntil, nthWeekdayOf, readRule, WEEKDAYS, writeRule } from '#rules/schedule/repeatRule.js';
import { firstDateOf, patternDates } from './ruleDates.js';

// Dates of a monthly rule do not all move by the same number of days.
const DRIFT_DAYS = 15;

const turned = (weekday, days) => WEEKDAYS[(((WEEKDAYS.indexOf(weekday) + days) % 7) + 7) % 7];

/** The pattern that gives `to` where `parts` gave `from`. */
function movePattern(parts, from, to) {
  const days = daysBetween(from, to);
  const { FREQ, BYDAY, BYMONTHDAY, BYSETPOS, BYYEARDAY, BYWEEKNO } = parts;
  if (FREQ === 'DAILY') return parts;
  if (FREQ === 'WEEKLY') {
    const weekdays = BYDAY?.split(',');
    // A move onto another of its own weekdays only changes where the series starts.
    if (!weekdays || weekdays.includes(WEEKDAYS[weekdayOf(to)])) return parts;
    const WKST = parts.INTERVAL > 1 && weekdays.length > 1 ? turned(parts.WKST ?? 'MO', days) : parts.WKST;
    return { ...parts, WKST, BYDAY: weekdays.map((weekday) => turned(weekday.slice(-2), days)).join(',') };
  }
  if (BYYEARDAY || BYWEEKNO || [BYDAY, BYMONTHDAY].some((list) => list?.includes(','))) return parts;

  const movesMonth = FREQ === 'YEARLY' && !parts.BYMONTH?.includes(',');
  const moved = { ...parts, ...(movesMonth && { BYMONTH: monthOf(to) }), BYSETPOS: undefined };
  if (BYDAY) {
    const isOnePerMonth = /\d/.test(BYDAY) || BYSETPOS;
    if (!isOnePerMonth) return { ...parts, BYDAY: turned(BYDAY, days) };
    return { ...moved, BYDAY: nthWeekdayOf(to, BYDAY.startsWith('-') || BYSETPOS < 0) };
  }
  return { ...moved, BYMONTHDAY: BYMONTHDAY < 0 && to === lastOfMonth(to) ? -1 : dayOfMonth(to) };
}

/**
 * A series after its occurrence on `from` goes to `to` and takes the others along: its `rrule`, its `first`
 * date, and `follow`, which gives the new date of any old one.
 */
export function moveSeries(event, from, to) {
  const days = daysBetween(from, to);
  const oldFirst = firstDateOf(event);
  const shifted = (date) => addDays(date, days);
  if (days === 0 || !event.rrule) return { rrule: event.rrule, first: shifted(oldFirst), follow: shifted };

  const old = readRule(event.rrule);
  const parts = movePattern(old, from, to);
  const nearest = (date, pattern, anchor) => {
    const distance = (other) => Math.abs(daysBetween(date, other));
    const dates = patternDates(pattern, anchor, addDays(date, -DRIFT_DAYS), addDays(date, DRIFT_DAYS));
    return dates.sort((a, b) => distance(a) - distance(b))[0] ?? date;
  };
  const isByMonth = ['MONTHLY', 'YEARLY'].includes(parts.FREQ);
  const guess = shifted(oldFirst);
  const drifts = isByMonth && from !== oldFirst;
  const first = drifts ? nearest(guess, { ...parts, INTERVAL: 1 }, addDays(guess, -DRIFT_DAYS)) : guess;

  const keepsDays = parts === old && (isByMonth || old.BYDAY) && !(old.INTERVAL > 1);
  if (keepsDays)
    return { rrule: event.rrule, first: from === oldFirst ? to : oldFirst, follow: (date) => date };

  const follow = (date) => (isByMonth ? nearest(shifted(date), parts, first) : shifted(date));
  if (!parts.UNTIL || !event.lastRepeat) return { rrule: writeRule(parts), first, follow };
  const lookBack = addDays(event.lastRepeat, -400);
  const last = patternDates(old, oldFirst, lookBack, event.lastRepeat).at(-1) ?? event.lastRepeat;
  return { rrule: writeRule({ ...parts, UNTIL: asUntil(follow(last)) }), first, follow };
}
