import {
  addDays,
  datesFrom,
  DAY_MINUTES,
  daysBetween,
  firstOfMonth,
  lastOfMonth,
  weekdayOf,
} from '@portal/rules/schedule/days.js';
import dayjs from 'dayjs';
import { daysOf } from './deviceDays';

// Long enough for a thumb.
const SHORTEST_MINUTES = 45;

/** The weeks of a date's month, from Sunday, each as seven dates. */
export function weeksOf(date) {
  const first = firstOfMonth(date);
  const start = addDays(first, -weekdayOf(first));
  const count = Math.ceil((daysBetween(start, lastOfMonth(date)) + 1) / 7);
  return Array.from({ length: count }, (_, week) =>
    datesFrom(addDays(start, week * 7), addDays(start, week * 7 + 6)),
  );
}

/** Gives each `{from, to}` the first `lane` that is free, and the number of `lanes` among those it overlaps. */
export function inLanes(spans) {
  const placed = [];
  let cluster = [];
  let laneEnds = [];
  for (const span of [...spans].sort((a, b) => a.from - b.from || b.to - a.to)) {
    if (laneEnds.every((end) => end <= span.from)) [cluster, laneEnds] = [[], []];
    const free = laneEnds.findIndex((end) => end <= span.from);
    const entry = { ...span, lane: free < 0 ? laneEnds.length : free };
    laneEnds[entry.lane] = span.to;
    cluster.push(entry);
    placed.push(entry);
    for (const other of cluster) other.lanes = laneEnds.length;
  }
  return placed;
}

export function isSeveralDays(item) {
  const { first, last } = daysOf(item);
  return first < last;
}

/** The items of several days as bars over a week's columns. */
export function barsOf(week, days) {
  const items = new Set(week.flatMap((date) => days.get(date)).filter(isSeveralDays));
  return inLanes(
    [...items].map((item) => {
      const { first, last } = daysOf(item);
      return {
        item,
        from: Math.max(0, daysBetween(week[0], first)),
        to: Math.min(7, daysBetween(week[0], last) + 1),
      };
    }),
  );
}

export const minuteOfDay = (moment) => dayjs(moment).hour() * 60 + dayjs(moment).minute();

/** A day's items as those that fill it, and blocks of minutes set side by side where they overlap. */
export function blocksOf(items, date) {
  const whole = [];
  const spans = [];
  for (const item of items) {
    const { first, last } = daysOf(item);
    if (item.allDay || (first < date && date < last)) {
      whole.push(item);
      continue;
    }
    const from = Math.min(first < date ? 0 : minuteOfDay(item.start), DAY_MINUTES - SHORTEST_MINUTES);
    const to = dayjs(item.end).isAfter(date, 'day') ? DAY_MINUTES : minuteOfDay(item.end);
    spans.push({ item, from, to: Math.max(to, from + SHORTEST_MINUTES) });
  }
  return { whole, blocks: inLanes(spans) };
}
