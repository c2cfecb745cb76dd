import { LRUCache } from 'lru-cache';
import { Temporal } from 'temporal-polyfill';
import { dateIn } from '#rules/common/dates.js';
import { DAY_MS } from '#rules/schedule/days.js';

const offsetAt = (ms, zone) =>
  Temporal.Instant.fromEpochMilliseconds(ms).toZonedDateTimeISO(zone).offsetNanoseconds / 1e6;

const dayOffsets = new LRUCache({ max: 50_000 });

/** A zone's offset if it holds for a day on either side of `ms`, as it nearly always does; else false. */
function steadyOffset(ms, zone) {
  const day = Math.floor(ms / DAY_MS);
  const key = `${zone} ${day}`;
  if (!dayOffsets.has(key)) {
    const offset = offsetAt((day - 1) * DAY_MS, zone);
    dayOffsets.set(key, offset === offsetAt((day + 2) * DAY_MS, zone) && offset);
  }
  return dayOffsets.get(key);
}

export function isZone(name) {
  try {
    // Temporal also finds a zone in a whole date-time, which Intl does not.
    return Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

/** What a zone's clock reads at an instant, as 'YYYY-MM-DDTHH:mm:ss'. */
export function clockAt(instant, zone) {
  const ms = new Date(instant).getTime();
  return new Date(ms + (steadyOffset(ms, zone) || offsetAt(ms, zone))).toISOString().slice(0, 19);
}

/** When a zone's clock reads `clock`, in milliseconds. A time that a clock change skips moves forward. */
export function instantAt(clock, zone) {
  const asUtc = Date.parse(`${clock}Z`);
  const offset = steadyOffset(asUtc, zone);
  return offset === false
    ? Temporal.PlainDateTime.from(clock).toZonedDateTime(zone).epochMilliseconds
    : asUtc - offset;
}

export const midnightAt = (date, zone) => instantAt(`${date}T00:00:00`, zone);

/** The company's date. */
export const todayFor = (ctx) => dateIn(ctx.now, ctx.user.timeZone);
