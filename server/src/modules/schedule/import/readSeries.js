import ICAL from 'ical.js';
import { z } from 'zod';
import { dateIn } from '#rules/common/dates.js';
import { addDays, DAY_MS, laterOf } from '#rules/schedule/days.js';
import { calendarDate, LONGEST, LONGEST_REMINDER_MINUTES } from '#rules/schedule/events.js';
import { OWN_FIELDS } from '../events/editSeries.js';
import { timesOn } from '../events/occurrences.js';
import { isRuleDate } from '../events/ruleDates.js';
import { BLANK_EVENT, settleEvent } from '../events/settleEvent.js';
import { clockAt, instantAt } from '../zones.js';

// `file` is {zoneOf, floatingZone, utcZone, dayOff}. A fault is thrown as an Error, and the caller names the event.

const MOST_EXCEPTIONS = 5000;
const timeOfDay = z.iso.time({ precision: 0 });
const iso = (ms) => new Date(ms).toISOString();

export function textOf(component, name, longest) {
  const text = String(component.getFirstProperty(name)?.jCal[3] ?? '')
    .replaceAll('\0', '')
    .trim()
    .normalize();
  return text.length > longest ? `${text.slice(0, longest - 1).toWellFormed()}…` : text;
}

export const isCancelled = (component) => textOf(component, 'status').toUpperCase() === 'CANCELLED';

/** A value as `{date}`, and for a time also its `instant` and `zone`. */
function readMoment(value, property, file, floatingZone = file.floatingZone) {
  const [date, time] = String(value).replace(/Z$/, '').split('T');
  if (!calendarDate.safeParse(date).success || (time !== undefined && !timeOfDay.safeParse(time).success)) {
    throw new Error(`Its ${property.name.toUpperCase()} is not a real date or time.`);
  }
  if (time === undefined) return { date };
  const clock = `${date}T${time}`;
  if (value.endsWith('Z')) return { date, instant: iso(Date.parse(value)), zone: file.utcZone, isUtc: true };
  const tzid = property.getFirstParameter('tzid');
  const zone = tzid ? file.zoneOf(tzid, clock) : floatingZone;
  return { date, instant: iso(instantAt(clock, zone)), zone };
}

function momentOf(component, name, file, floatingZone) {
  const property = component.getFirstProperty(name);
  return property && readMoment(property.jCal[3], property, file, floatingZone);
}

function endAfter(start, duration) {
  const { weeks, days, hours, minutes, seconds, isNegative } = ICAL.Duration.fromString(duration);
  const wholeDays = isNegative ? 0 : weeks * 7 + days;
  const restMs = isNegative ? 0 : ((hours * 60 + minutes) * 60 + seconds) * 1000;
  if (!start.instant) return { date: addDays(start.date, wholeDays + Math.ceil(restMs / DAY_MS)) };
  // Days are counted on the clock, and hours as they pass.
  const clock = clockAt(start.instant, start.zone);
  const later = wholeDays && instantAt(addDays(clock.slice(0, 10), wholeDays) + clock.slice(10), start.zone);
  return { instant: iso((later || Date.parse(start.instant)) + restMs) };
}

function timesOf(start, end, isAllDay) {
  // A file's end is the day after the last.
  if (isAllDay) return { allDay: true, start: start.date, end: laterOf(start.date, addDays(end.date, -1)) };
  const ends = end.instant ?? iso(instantAt(`${end.date}T00:00:00`, start.zone));
  return { allDay: false, start: start.instant, end: end.instant ? ends : laterOf(ends, start.instant) };
}

function reminderOf(component) {
  const minutes = component
    .getAllSubcomponents('valarm')
    .map((alarm) => alarm.getFirstProperty('trigger'))
    .filter((trigger) => /^-?P/.test(trigger?.jCal[3]) && trigger.getFirstParameter('related') !== 'END')
    .map((trigger) => Math.round(-ICAL.Duration.fromString(trigger.jCal[3]).toSeconds() / 60) + 0);
  return minutes.find((value) => value >= 0 && value <= LONGEST_REMINDER_MINUTES) ?? null;
}

function readOne(component, file) {
  const start = momentOf(component, 'dtstart', file);
  if (!start) throw new Error('It has no start (DTSTART).');
  const duration = textOf(component, 'duration');
  const end =
    momentOf(component, 'dtend', file, start.zone) ?? (duration ? endAfter(start, duration) : start);
  // Older Outlook writes an all-day event from midnight to midnight.
  const isMarkedAllDay = textOf(component, 'x-microsoft-cdo-alldayevent').toUpperCase() === 'TRUE';
  const times = timesOf(start, end, !start.instant || (isMarkedAllDay && !start.isUtc && Boolean(end.date)));
  const rules = [...new Set(component.getAllProperties('rrule').map((rule) => rule.jCal[3].trim()))].filter(
    Boolean,
  );
  if (rules.length > 1 || component.hasProperty('exrule'))
    throw new Error('It has more than one repeat rule.');
  return {
    ...BLANK_EVENT,
    ...times,
    title: textOf(component, 'summary', LONGEST.title) || '(No title)',
    place: textOf(component, 'location', LONGEST.place),
    notes: textOf(component, 'description', LONGEST.notes),
    timeZone: !start.zone || (start.isUtc && rules.length === 0) ? file.floatingZone : start.zone,
    dayOff: file.dayOff && times.allDay,
    reminderMinutes: reminderOf(component),
    rrule: rules[0] ?? null,
  };
}

/** The occurrence that an EXDATE or a RECURRENCE-ID means. Programs disagree on its time, so the date decides. */
function keyOf(event, { date, instant, isUtc }) {
  if (!instant) return date;
  const isOwnMidnight = !isUtc || instant.endsWith('T00:00:00.000Z');
  return event.allDay && isOwnMidnight ? date : dateIn(instant, event.timeZone);
}

const valuesOf = (component, name) =>
  component
    .getAllProperties(name)
    .flatMap((property) => property.jCal.slice(3).map((value) => ({ value, property })));

function addedTimes(event, { value, property }, file) {
  const [from, to] = [value].flat();
  const start = readMoment(from, property, file, event.timeZone);
  const key = keyOf(event, start);
  if (event.allDay || !start.instant) return { key, times: { allDay: event.allDay, ...timesOn(event, key) } };
  const sameLength = {
    instant: iso(Date.parse(start.instant) + Date.parse(event.end) - Date.parse(event.start)),
  };
  const end = to && (to.includes('P') ? endAfter(start, to) : readMoment(to, property, file, event.timeZone));
  return { key, times: timesOf(start, end || sameLength, false) };
}

function readExceptions(event, master, overrides, file) {
  const exceptions = {};
  const [added, removed] = ['rdate', 'exdate'].map((name) => valuesOf(master, name));
  if (added.length + removed.length + overrides.length > MOST_EXCEPTIONS) {
    throw new Error(`It has more than ${MOST_EXCEPTIONS} changed dates.`);
  }
  // A day can have several added times, and then the time tells them apart.
  const keyByStart = new Map();
  for (const { key, times } of added.map((entry) => addedTimes(event, entry, file))) {
    const isTaken = isRuleDate(event, key);
    if (keyByStart.has(times.start) || (isTaken && timesOn(event, key).start === times.start)) continue;
    const free = isTaken || exceptions[key] ? `${key}_${keyByStart.size}` : key;
    keyByStart.set(times.start, free);
    exceptions[free] = times;
  }
  const find = (moment) => keyByStart.get(moment.instant) ?? keyOf(event, moment);

  for (const { value, property } of removed) {
    const key = find(readMoment(value, property, file, event.timeZone));
    if (exceptions[key] || isRuleDate(event, key)) exceptions[key] = { cancelled: true };
  }
  for (const override of overrides) {
    if (override.getFirstProperty('recurrence-id').getParameter('range')) {
      throw new Error('It changes "this and future" occurrences in place. Export it as two series.');
    }
    const key = find(momentOf(override, 'recurrence-id', file, event.timeZone));
    if (isCancelled(override)) exceptions[key] = { cancelled: true };
    if (exceptions[key]?.cancelled) continue;
    const own = settleEvent({ ...readOne(override, file), rrule: null });
    const fields = OWN_FIELDS.filter((field) => own[field] !== event[field]).map((field) => [
      field,
      own[field],
    ]);
    exceptions[key] = { allDay: own.allDay, start: own.start, end: own.end, ...Object.fromEntries(fields) };
  }
  return exceptions;
}

/** One event, from its main VEVENT and those that change single occurrences. */
export function readSeries(master, overrides, file) {
  const event = settleEvent(readOne(master, file));
  const exceptions = readExceptions(event, master, overrides, file);
  return Object.keys(exceptions).length > 0 ? settleEvent({ ...event, exceptions }) : event;
}
