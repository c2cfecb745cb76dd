import { createHash } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import ICAL from 'ical.js';
import { invalid, tooLarge } from '#platform/refusals.js';
import { RuleFault } from '#rules/schedule/repeatRule.js';
import { fileZones, zoneNamed } from './fileZones.js';
import { isCancelled, readSeries, textOf } from './readSeries.js';

const MOST_EVENTS = 20_000;
const MOST_SERIES = 2000;

// This module runs on a thread of its own, so these settings reach no other use of ical.js.
ICAL.design.strict = false;
ICAL.design.icalendar.value.recur.fromICAL = (rule) => rule;

// The app words each `variant` in its own language.
const broken = (variant, cause, details) =>
  invalid('broken_calendar', `Nothing was imported. ${cause}`, { variant, ...details });

function decode(bytes) {
  if (bytes.subarray(0, 2).toString() === 'PK')
    throw broken('zip', 'This is a zip file. Unpack it and choose the .ics.');
  // A long line may be folded in the middle of a character, so it is joined before it is decoded.
  const unfolded = Buffer.from(bytes.toString('latin1').replace(/(\r*\n|\r)[ \t]/g, ''), 'latin1');
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(unfolded).trim();
  } catch {
    throw broken(
      'encoding',
      'The file is not UTF-8 text, as a calendar must be. Export it again, or save it as UTF-8.',
    );
  }
}

function parseCalendars(text) {
  if (!/^BEGIN:VCALENDAR/i.test(text))
    throw broken('other_file', 'This is not an iCalendar file: it lacks BEGIN:VCALENDAR.');
  if (!/END:VCALENDAR$/i.test(text))
    throw broken('cut_off', 'The file is cut off: it does not end with END:VCALENDAR.');
  try {
    const parsed = ICAL.parse(text.replace(/[ \t]*[\r\n]+/g, '\r\n'));
    return (Array.isArray(parsed[0]) ? parsed : [parsed]).map((jCal) => new ICAL.Component(jCal));
  } catch (error) {
    const fault = error.message.slice(0, 200);
    throw broken('syntax', `The file has a fault: ${fault}`, { fault });
  }
}

// Some files give no UID, or the same one to different events. Those are known by their start and title.
function ownUid(component) {
  const said = ['uid', 'dtstart', 'summary', 'recurrence-id'].map((name) => textOf(component, name));
  return createHash('sha256').update(said.join('\n')).digest('hex');
}

/** The VEVENTs by UID, as `{master, overrides}`. Of two versions of one event, the later counts. */
function groupEvents(components) {
  const version = (component) => Number(textOf(component, 'sequence')) || 0;
  const uidOf = (component) => textOf(component, 'uid', 500) || ownUid(component);
  const isOverride = (component) => component.hasProperty('recurrence-id');
  const inOrder = components.toSorted((a, b) => version(a) - version(b));
  const groups = new Map();
  for (const master of inOrder.filter((component) => !isOverride(component))) {
    const held = groups.get(uidOf(master))?.master;
    const isAnother = held && version(held) === version(master) && ownUid(held) !== ownUid(master);
    groups.set(isAnother ? ownUid(master) : uidOf(master), { master, overrides: [] });
  }
  for (const override of inOrder.filter(isOverride)) {
    const series = groups.get(uidOf(override));
    if (series) series.overrides.push(override);
    // An invitation to one occurrence comes without its series.
    else
      groups.set(`${uidOf(override)} ${textOf(override, 'recurrence-id')}`, {
        master: override,
        overrides: [],
      });
  }
  return groups;
}

function checkSize(components) {
  const series = components.filter((component) => component.hasProperty('rrule')).length;
  if (components.length <= MOST_EVENTS && series <= MOST_SERIES) return;
  const message = `A file can have at most ${MOST_EVENTS} events, of which ${MOST_SERIES} may repeat.`;
  throw tooLarge('too_many_events', message, { limit: MOST_EVENTS, seriesLimit: MOST_SERIES });
}

function readEvents(calendar, { timeZone, dayOff }, found) {
  const ownZone = zoneNamed(textOf(calendar, 'x-wr-timezone'));
  const floatingZone = ownZone ?? timeZone;
  const file = {
    zoneOf: fileZones(calendar, [floatingZone]),
    floatingZone,
    utcZone: ownZone ?? 'UTC',
    dayOff,
  };
  for (const [importUid, { master, overrides }] of groupEvents(calendar.getAllSubcomponents('vevent'))) {
    // A personal calendar holds its owner's private appointments too.
    const isPrivate = /^(PRIVATE|CONFIDENTIAL)$/i.test(textOf(master, 'class'));
    if (isPrivate) found.privateCount += 1;
    if (isPrivate || isCancelled(master)) {
      found.withdrawnUids.push(importUid);
      continue;
    }
    try {
      found.events.set(importUid, { ...readSeries(master, overrides, file), importUid });
    } catch (error) {
      const event = textOf(master, 'summary', 80) || importUid;
      const fault = error.message.slice(0, 200);
      throw broken(error instanceof RuleFault ? 'rule' : 'event', `The event "${event}": ${fault}`, {
        event,
        fault,
      });
    }
  }
}

/** Reads an .ics file whole, or refuses it. Call it through `offThread`. */
export async function readCalendarFile({ path, ...options }) {
  const calendars = parseCalendars(decode(await readFile(path)));
  const components = calendars.flatMap((calendar) => calendar.getAllSubcomponents('vevent'));
  if (components.length === 0) throw broken('empty', 'The file has no events.');
  checkSize(components);
  const found = { events: new Map(), withdrawnUids: [], privateCount: 0 };
  for (const calendar of calendars) readEvents(calendar, options, found);
  return { ...found, events: [...found.events.values()], name: textOf(calendars[0], 'x-wr-calname', 200) };
}
