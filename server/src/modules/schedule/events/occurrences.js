import { addDays, DAY_MS, daysBetween, earlierOf, laterOf } from '#rules/schedule/days.js';
import { clockAt, instantAt, midnightAt } from '../zones.js';
import { firstDateOf, isRuleDate, LAST_DAY, ruleDates } from './ruleDates.js';

export const lengthMs = ({ start, end }) => Date.parse(end) - Date.parse(start);
export const isSeries = (event) => event.rrule !== null || Object.keys(event.exceptions).length > 0;

/** The start and end of `event` put on another date, at the same time on its own clock. */
export function timesOn(event, date) {
  if (date === firstDateOf(event)) return { start: event.start, end: event.end };
  if (event.allDay) return { start: date, end: addDays(date, daysBetween(event.start, event.end)) };
  const start = instantAt(date + clockAt(event.start, event.timeZone).slice(10), event.timeZone);
  return { start: new Date(start).toISOString(), end: new Date(start + lengthMs(event)).toISOString() };
}

function occurrenceOf(event, key) {
  const { id, title, start, end, allDay, place, notes, timeZone, rrule, dayOff, reminderMinutes } = event;
  const { audience, departmentId, projectId, partnerCompanyId } = event;
  const exception = key && event.exceptions[key];
  // One literal, since spreading objects into one took a tenth of a month's request.
  const shown = {
    id,
    occurrence: key,
    title,
    start,
    end,
    allDay,
    audience,
    departmentId,
    projectId,
    partnerCompanyId,
    place,
    notes,
    timeZone,
    rrule,
    dayOff,
    reminderMinutes,
  };
  return key ? Object.assign(shown, !exception?.start && timesOn(event, key), exception) : shown;
}

/** One occurrence by its key, or undefined if it is cancelled or never was. */
export function findOccurrence(event, key) {
  if (!isSeries(event)) return occurrenceOf(event, null);
  const exception = event.exceptions[key];
  if (!exception?.cancelled && (exception?.start || isRuleDate(event, key))) return occurrenceOf(event, key);
}

/** The occurrences that touch the days `from` to `to` of `timeZone`, in no order. */
export function occurrencesIn(events, { from, to, timeZone }) {
  const [opens, closes] = [from, addDays(to, 1)].map((date) =>
    new Date(midnightAt(date, timeZone)).toISOString(),
  );
  const touches = ({ allDay, start, end }) =>
    allDay ? start <= to && end >= from : start < closes && (end > opens || start >= opens);

  return events.flatMap((event) => {
    if (!isSeries(event)) return touches(event) ? [occurrenceOf(event, null)] : [];
    // Two zones can be more than a day apart.
    const slack = event.allDay || event.timeZone === timeZone ? 0 : 2;
    const dates = ruleDates(
      event,
      addDays(from, -slack - Math.ceil(lengthMs(event) / DAY_MS)),
      addDays(to, slack),
    );
    const inPlace = dates.filter(
      (date) => !event.exceptions[date]?.cancelled && !event.exceptions[date]?.start,
    );
    const moved = Object.keys(event.exceptions).filter((key) => event.exceptions[key].start);
    return [...inPlace, ...moved].map((key) => occurrenceOf(event, key)).filter(touches);
  });
}

/** Sorts by start, with the all-day ones of a day first. */
export function orderKey({ allDay, start, id, occurrence }, timeZone) {
  const at = allDay ? new Date(midnightAt(start, timeZone) - 1).toISOString() : start;
  return `${at} ${id} ${occurrence}`;
}

export function inOrder(occurrences, timeZone) {
  return occurrences
    .map((occurrence) => [orderKey(occurrence, timeZone), occurrence])
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([, occurrence]) => occurrence);
}

const LOOK_DAYS = [35, 400, 1500];

/** The first occurrence that is not over by `date`, else the last one, else undefined. */
export function nearestOccurrence(event, date, timeZone) {
  if (!isSeries(event)) return occurrenceOf(event, null);
  const between = (from, to) => inOrder(occurrencesIn([event], { from, to, timeZone }), timeZone);
  const from = laterOf(date, event.firstDay);
  const to = earlierOf(earlierOf(date, event.lastDay), LAST_DAY);
  for (const days of LOOK_DAYS) {
    const [next] = between(from, addDays(from, Math.min(days, daysBetween(from, LAST_DAY))));
    if (next) return next;
  }
  for (const days of LOOK_DAYS) {
    const last = between(addDays(to, -days), to).at(-1);
    if (last) return last;
  }
}
