import { datesFrom, earlierOf, laterOf } from '@portal/rules/schedule/days.js';
import dayjs from 'dayjs';

// All-day items keep their dates everywhere. Timed ones fall on the days of the device's clock.

const twoDigits = (number) => String(number).padStart(2, '0');

// A month asks this of every event several times over, and dayjs's `format` is slow.
export function deviceDate(value) {
  const day = dayjs(value);
  return `${day.year()}-${twoDigits(day.month() + 1)}-${twoDigits(day.date())}`;
}

export const deviceToday = () => deviceDate(dayjs());
export const deviceZone = () => new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** The first and last day that an item is on. One that ends at midnight does not reach the next. */
export function daysOf({ allDay, start, end }) {
  if (allDay) return { first: start, last: end };
  return { first: deviceDate(start), last: deviceDate(end > start ? Date.parse(end) - 1 : end) };
}

// Days off and other all-day items lead; a truck has no hour and comes last.
const rankOf = ({ layer, allDay }) => (layer === 'trucks' ? 3 : layer === 'daysOff' ? 0 : allDay ? 1 : 2);
const byRankAndStart = (a, b) =>
  rankOf(a) - rankOf(b) || (a.start < b.start ? -1 : Number(a.start > b.start));

/** A map from each date of a range to its items, in the order in which a day lists them. */
export function itemsByDay(items, from, to) {
  const days = new Map(datesFrom(from, to).map((date) => [date, []]));
  for (const item of [...items].sort(byRankAndStart)) {
    const { first, last } = daysOf(item);
    for (const date of datesFrom(laterOf(first, from), earlierOf(last, to))) days.get(date).push(item);
  }
  return days;
}
