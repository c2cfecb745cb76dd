import ICAL from 'ical.js';
import { findIana } from 'windows-iana';
import { addDays } from '#rules/schedule/days.js';
import { instantAt, isZone } from '../zones.js';

const WEEKS = 53;

/** An IANA name, a Windows name, or an IANA name behind a prefix such as /mozilla.org/20050126_1/. */
export function zoneNamed(name = '') {
  const path = name.split('/');
  const names = [findIana(name, '001')[0], name, path.slice(-3).join('/'), path.slice(-2).join('/')];
  return names.find((candidate) => candidate && isZone(candidate));
}

/** For a name that the file never defines: "UTC+01", "(UTC-05:00) Eastern Time", or a list of cities. */
function zoneLabelled(label) {
  const [, sign, hours] = /^(?:UTC|GMT) ?([+-])(\d\d?)(?::?00)?$/.exec(label) ?? [];
  // The signs of these zones are the other way round.
  if (sign) return zoneNamed(`Etc/GMT${sign === '+' ? '-' : '+'}${Number(hours)}`);
  const places = label
    .replace(/\(.*?\)/g, '')
    .split(',')
    .map((place) => place.trim());
  const ofCity = (city) =>
    Intl.supportedValuesOf('timeZone').find((zone) => zone.endsWith(`/${city.replaceAll(' ', '_')}`));
  return places
    .map((place) => ofCity(place) ?? findIana(place.replace(/ Time$/, ' Standard Time'), '001')[0])
    .find(Boolean);
}

/** The instant at which a VTIMEZONE's clock reads a time. */
function clockOf(definition) {
  for (const property of definition.getAllSubcomponents().flatMap((part) => part.getAllProperties('rrule'))) {
    const rule = ICAL.Recur.fromString(property.jCal[3]);
    if (rule.freq !== 'YEARLY') throw new Error('Its time zone changes more often than yearly.');
    property.setValue(rule);
  }
  const zone = new ICAL.Timezone(definition);
  return (clock) => Date.parse(`${clock}Z`) - zone.utcOffset(ICAL.Time.fromDateTimeString(clock)) * 1000;
}

/** The real zone that agrees with a file's own at `clock`, and most often in the year after it. */
function closestZone(ownInstant, clock, preferred) {
  const agrees = (zone, at) => instantAt(at, zone) === ownInstant(at);
  const year = Array.from(
    { length: WEEKS },
    (_, week) => `${addDays(clock.slice(0, 10), week * 7)}T12:00:00`,
  );
  let best = { score: -1 };
  for (const zone of [...preferred, ...Intl.supportedValuesOf('timeZone')]) {
    const score = agrees(zone, clock) ? year.filter((at) => agrees(zone, at)).length : -1;
    if (score > best.score) best = { zone, score };
    if (score === WEEKS) break;
  }
  return best.zone;
}

/** Gives `zoneOf(tzid, clock)`: the IANA zone that a TZID of this file means around that time. */
export function fileZones(calendar, preferred) {
  const known = new Map();
  const once = (key, find) => known.get(key) ?? known.set(key, find() ?? false).get(key);
  // Outlook quotes a name in one place and escapes its commas in the other.
  const plain = (name) => String(name).replace(/[\\"]/g, '').trim();

  return function zoneOf(tzid, clock) {
    const name = plain(tzid);
    const named = once(name, () => zoneNamed(name));
    if (named) return named;

    const ownInstant = once(`clock of ${name}`, () => {
      const definitions = calendar.getAllSubcomponents('vtimezone');
      const definition = definitions.find((part) => plain(part.getFirstPropertyValue('tzid')) === name);
      return definition && clockOf(definition);
    });
    if (!ownInstant) {
      const labelled = once(`label ${name}`, () => zoneLabelled(name));
      if (!labelled) throw new Error(`The file does not define its time zone "${name}".`);
      return labelled;
    }
    const offset = ownInstant(clock) - Date.parse(`${clock}Z`);
    const guess = once(`${name} ${clock.slice(0, 4)} ${offset}`, () =>
      closestZone(ownInstant, clock, preferred),
    );
    const fits = guess && instantAt(clock, guess) === ownInstant(clock);
    const zone = fits ? guess : closestZone(ownInstant, clock, preferred);
    if (!zone) throw new Error(`Its time zone "${name}" matches no real one.`);
    return zone;
  };
}
