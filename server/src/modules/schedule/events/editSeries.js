import { invalidField } from '#platform/refusals.js';
import { addDays, daysBetween, earlierOf } from '#rules/schedule/days.js';
import { asUntil, readRule, writeRule } from '#rules/schedule/repeatRule.js';
import { moveSeries } from './moveSeries.js';
import { lengthMs, timesOn } from './occurrences.js';
import { datesFromStart, firstDateOf, isRuleDate, patternDates } from './ruleDates.js';
import { settleEvent, settleTimes } from './settleEvent.js';

// Pure edits. `shown` is the occurrence that the person had open, and `changes` holds only what they changed.

const TIME_FIELDS = ['allDay', 'start', 'end'];
export const OWN_FIELDS = ['title', 'place', 'notes', 'dayOff', 'reminderMinutes'];

const without = (object, fields) =>
  Object.fromEntries(Object.entries(object).filter(([key]) => !fields.includes(key)));
const exceptionsWhere = (event, keep) =>
  Object.fromEntries(Object.entries(event.exceptions).filter(([key]) => keep(key)));

/** The times of `shown` after the change. A new start alone keeps the length. */
export function changedTimes(shown, changes) {
  const wanted = { ...shown, ...changes };
  if (!changes.start || changes.end || wanted.allDay !== shown.allDay) return settleTimes(wanted);
  const { start } = settleTimes({ ...wanted, end: wanted.start });
  const end = new Date(Date.parse(start) + lengthMs(shown)).toISOString();
  return { allDay: shown.allDay, start, end: end.slice(0, start.length) };
}

export const withException = (event, key, exception) =>
  settleEvent({ ...event, exceptions: { ...event.exceptions, [key]: exception } });

export function editOne(event, shown, changes) {
  const [shared] = Object.keys(without(changes, [...OWN_FIELDS, ...TIME_FIELDS]));
  if (shared) throw invalidField(shared, 'series_only', 'This belongs to the series, not to one occurrence.');
  return withException(event, shown.occurrence, { ...event.exceptions[shown.occurrence], ...changes });
}

/** The series up to the day before occurrence `key`, and from it on. With nothing before it, `head` is null. */
export function splitSeries(event, key) {
  const date = key.slice(0, 10);
  const first = firstDateOf(event);
  if (date <= first) return { head: null, tail: event };

  const parts = event.rrule && readRule(event.rrule);
  const until = asUntil(earlierOf(addDays(date, -1), event.lastRepeat ?? date));
  const head = settleEvent({
    ...event,
    rrule: parts && writeRule({ ...parts, COUNT: undefined, UNTIL: until }),
    exceptions: exceptionsWhere(event, (other) => other < date),
  });

  const exceptions = exceptionsWhere(event, (other) => other >= date);
  // An added date is not the rule's, so the rule goes on from its own next date.
  const next =
    parts && patternDates(parts, first, date, earlierOf(addDays(date, 1500), event.lastRepeat ?? '9998'))[0];
  if (!next)
    return { head, tail: settleEvent({ ...event, ...timesOn(event, date), rrule: null, exceptions }) };
  const passed = () =>
    datesFromStart(event, (dates) => dates.at(-1) >= next).filter((other) => other < next).length;
  const rrule = writeRule({ ...parts, COUNT: parts.COUNT && parts.COUNT - passed() });
  return { head, tail: settleEvent({ ...event, ...timesOn(event, next), rrule, exceptions }) };
}

const samePattern = (a, b) => {
  const [one, other] = [a, b].map((rrule) =>
    writeRule({ ...readRule(rrule), COUNT: undefined, UNTIL: undefined }),
  );
  return one === other;
};

/** Where a series stands under a rule that the person chose: from the rule's first date. */
function underNewRule(event, rrule, moved) {
  if (event.rrule && moved.rrule && samePattern(rrule, moved.rrule)) return { ...moved, rrule };
  const [first = moved.first] = patternDates(
    readRule(rrule),
    moved.first,
    moved.first,
    addDays(moved.first, 366),
  );
  return { rrule, first, follow: (date) => date };
}

export function editAll(event, shown, changes) {
  const edited = { ...event, ...without(changes, TIME_FIELDS) };
  const { allDay, start, end } = { ...shown, ...changes };
  const times = { allDay, start, end, timeZone: edited.timeZone };
  if (changes.rrule === null) return settleEvent({ ...edited, ...times, exceptions: {} });
  if (!shown.occurrence) return settleEvent({ ...edited, ...times });

  const from = shown.occurrence.slice(0, 10);
  const days = changes.start ? daysBetween(firstDateOf(shown), firstDateOf(times)) : 0;
  const moved = moveSeries(event, from, addDays(from, days));
  const { rrule, first, follow } = changes.rrule ? underNewRule(event, changes.rrule, moved) : moved;
  const model = changes.start ? times : event;
  const series = settleEvent({
    ...edited,
    allDay: model.allDay,
    ...timesOn(model, first),
    rrule,
    exceptions: {},
  });

  const exceptions = {};
  for (const [key, old] of Object.entries(event.exceptions)) {
    // The others keep what was changed for them alone; the open one takes this edit.
    const isOpen = key === shown.occurrence;
    const own = isOpen
      ? { ...without(old, Object.keys(changes)), ...(old.start && { allDay, start, end }) }
      : old;
    if (!isRuleDate(event, key)) {
      exceptions[key] ??= own;
    } else if (isRuleDate(series, follow(key)) && Object.keys(own).length > 0) {
      exceptions[follow(key)] = own;
    }
  }
  return settleEvent({ ...series, exceptions });
}
