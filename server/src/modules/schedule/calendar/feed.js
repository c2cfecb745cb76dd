import { randomBytes } from 'node:crypto';
import ICAL from 'ical.js';
import { addDays } from '#rules/schedule/days.js';
import { todayFor } from '../zones.js';
import { calendarItems } from './layers.js';

const DAYS_BACK = 60;
const DAYS_AHEAD = 400;
const MOST_ITEMS = 10_000;

const asFeed = (row) => ({ path: row ? `/feeds/${row.token}.ics` : null });

export const readFeed = async (ctx) =>
  asFeed(await ctx.db.selectFrom('calendarFeeds').selectAll().executeTakeFirst());

export async function revokeFeed(ctx) {
  await ctx.db.deleteFrom('calendarFeeds').execute();
  return asFeed();
}

export async function renewFeed(ctx) {
  const token = randomBytes(32).toString('base64url');
  await ctx.db
    .insertInto('calendarFeeds')
    .values({ userId: ctx.user.id, token })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ token }))
    .execute();
  return asFeed({ token });
}

export const feedOwner = (db, token) =>
  db
    .selectFrom('calendarFeeds')
    .innerJoin('users', 'users.id', 'userId')
    .select('userId')
    .where('token', '=', token)
    .where('status', '=', 'active')
    .executeTakeFirst();

export async function feedContents(ctx) {
  const today = todayFor(ctx);
  const range = { from: addDays(today, -DAYS_BACK), to: addDays(today, DAYS_AHEAD), limit: MOST_ITEMS };
  const { items } = await calendarItems(ctx, range);
  const { name } = await ctx.db.selectFrom('company').select('name').executeTakeFirst();
  return { name, items, now: ctx.now };
}

// ical.js escapes a line feed, but a bare carriage return would start a new line in some readers.
const text = (name, value) => [name, {}, 'text', value.replace(/\r\n?/g, '\n')];
const instant = (name, value) => [name, {}, 'date-time', `${value.slice(0, 19)}Z`];

function asComponent({ key, title, start, end, allDay, details }, now) {
  const times = allDay
    ? [
        ['dtstart', {}, 'date', start],
        ['dtend', {}, 'date', addDays(end, 1)],
      ]
    : [instant('dtstart', start), ...(end > start ? [instant('dtend', end)] : [])];
  const properties = [
    text('uid', `${key.slice(1).replaceAll('/', '-')}@work-portal`),
    instant('dtstamp', now.toISOString()),
    ...times,
    text('summary', title),
    ...(details.place ? [text('location', details.place)] : []),
  ];
  return ['vevent', properties, []];
}

/** Each occurrence is written by itself and in UTC, so no calendar program can follow a rule differently. */
export function writeFeed({ name, items, now }) {
  const properties = [
    text('version', '2.0'),
    text('prodid', '-//Work Portal//Calendar//EN'),
    ['x-wr-calname', {}, 'unknown', name.replace(/\s+/g, ' ')],
    ['refresh-interval', {}, 'duration', 'PT1H'],
    ['x-published-ttl', {}, 'unknown', 'PT1H'],
  ];
  return ICAL.stringify(['vcalendar', properties, items.map((item) => asComponent(item, now))]);
}
