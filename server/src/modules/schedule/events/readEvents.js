import { sql } from 'kysely';
import { badCursor } from '#platform/database/paging.js';
import { unavailable } from '#platform/refusals.js';
import { dateIn } from '#rules/common/dates.js';
import { id, instant } from '#rules/common/fields.js';
import { addDays, datesFrom, earlierOf, laterOf } from '#rules/schedule/days.js';
import { calendarDate } from '#rules/schedule/events.js';
import { clockAt, todayFor } from '../zones.js';
import { findOccurrence, inOrder, nearestOccurrence, occurrencesIn, orderKey } from './occurrences.js';
import { checkZone } from './settleEvent.js';

export const EVENT_COLUMNS = [
  ...['id', 'title', 'place', 'notes', 'allDay', 'start', 'end', 'timeZone', 'dayOff', 'reminderMinutes'],
  ...['rrule', 'lastRepeat', 'exceptions', 'audience', 'departmentId', 'projectId', 'partnerCompanyId'],
];

const WINDOW_DAYS = 50;
const MOST_FOUND = 50;

// One half for each of the table's two indexes.
const eventsAround = (ctx, { from, to }) =>
  ctx.db
    .selectFrom('events')
    .select(EVENT_COLUMNS)
    .where(
      sql`(last_day - first_day <= 7 and first_day between ${addDays(from, -7)} and ${to}
        or last_day - first_day > 7 and last_day >= ${from} and first_day <= ${to})`,
    );

export const checkedRange = (query) => ({ ...query, timeZone: query.timeZone && checkZone(query.timeZone) });

/** Fewer days where so many events repeat daily or weekly that a whole window would be far more than a page. */
function daysToFill(limit, events) {
  const countOf = (freq) => events.filter(({ rrule }) => rrule?.includes(freq)).length;
  const perDay = countOf('DAILY') + countOf('WEEKLY') / 7;
  return Math.min(WINDOW_DAYS, Math.ceil((2 * Math.max(limit, 1000)) / perDay));
}

/** A cursor is the orderKey of a page's last occurrence. */
function readCursor(cursor) {
  const key = Buffer.from(cursor, 'base64url').toString();
  const [at, eventId, occurrence] = key.split(' ');
  if (!instant.safeParse(at).success || !id.safeParse(eventId).success || !occurrence) throw badCursor();
  return key;
}

/** One page of the occurrences in a range. A long range is read in windows, and only as far as the page goes. */
export async function listOccurrences(ctx, { from, to, timeZone = ctx.user.timeZone, limit = 1000, cursor }) {
  const after = cursor ? readCursor(cursor) : '';
  const startDate = ({ allDay, start }) => (allDay ? start : dateIn(start, timeZone));
  const found = [];
  const resumeOn = calendarDate.safeParse(after.slice(0, 10)).data;
  for (
    let opens = resumeOn ? laterOf(from, addDays(resumeOn, -1)) : from;
    opens <= to && found.length <= limit;
  ) {
    const windowOf = (days) => ({ from: opens, to: earlierOf(to, addDays(opens, days - 1)), timeZone });
    const events = await eventsAround(ctx, windowOf(WINDOW_DAYS)).execute();
    const window = windowOf(daysToFill(limit, events));
    const isFresh = (item) =>
      (opens === from || startDate(item) >= opens) && (!after || orderKey(item, timeZone) > after);
    found.push(...inOrder(occurrencesIn(events, window).filter(isFresh), timeZone).slice(0, limit + 1));
    opens = addDays(window.to, 1);
  }
  const items = found.slice(0, limit);
  const last = found.length > limit && orderKey(items.at(-1), timeZone);
  return { items, nextCursor: last ? Buffer.from(last).toString('base64url') : null };
}

/** The caller's days off in a range, as sorted dates. Those that they only wrote for others do not count. */
export async function daysOffIn(ctx, from, to) {
  const range = { from, to, timeZone: ctx.user.timeZone };
  const events = await eventsAround(ctx, range)
    .where(sql`audience_key = any (array(select my_audiences()))`)
    .where(sql`(day_off or exceptions <> '{}')`)
    .execute();
  const dates = occurrencesIn(events, range)
    .filter(({ dayOff, allDay }) => dayOff && allDay)
    .flatMap(({ start, end }) => datesFrom(laterOf(start, from), earlierOf(end, to)));
  return [...new Set(dates)].sort();
}

const audienceName = sql`coalesce(
  (select name from projects where id = project_id),
  (select name from partner_companies where id = partner_company_id),
  (select name from departments where id = department_id))`;

const storedEvents = (ctx) => ctx.db.selectFrom('events').select([...EVENT_COLUMNS, 'firstDay', 'lastDay']);

export function storedEvent(ctx, id) {
  return storedEvents(ctx)
    .select(['editorIds', 'importUid', 'importName', audienceName.as('audienceName')])
    .where('id', '=', id);
}

/** An event with one occurrence's title and times: that of `key`, else the next. */
export async function readEvent(ctx, id, key) {
  const event = await storedEvent(ctx, id).executeTakeFirstOrThrow(unavailable);
  const shown = key ? findOccurrence(event, key) : nearestOccurrence(event, todayFor(ctx), ctx.user.timeZone);
  if (!shown) throw unavailable();
  const local = (value) => (shown.allDay ? value : clockAt(value, shown.timeZone));
  const { lastRepeat, audienceName, importName } = event;
  return {
    ...shown,
    localStart: local(shown.start),
    localEnd: local(shown.end),
    lastRepeat,
    audienceName,
    importName,
  };
}

const mentions = (word) =>
  sql`strpos(lower(concat_ws(' ', title, place, notes, exceptions)), lower(${word})) > 0`;

/** Events with every word of `q`, each at its next occurrence. The ones nearest to today are kept. */
export async function searchEvents(ctx, q) {
  const today = todayFor(ctx);
  const { timeZone } = ctx.user;
  const words = q.toLowerCase().split(/\s+/);
  const textOf = ({ title = '', place = '', notes = '' }) => `${title} ${place} ${notes}`.toLowerCase();
  const matches = (event) => words.every((word) => textOf(event).includes(word));
  const events = await storedEvents(ctx)
    .where((eb) => eb.and(q.split(/\s+/).map(mentions)))
    .orderBy(sql`greatest(first_day - ${today}::date, ${today}::date - last_day, 0)`)
    .limit(MOST_FOUND)
    .execute();
  const found = events.flatMap((event) => {
    if (matches(event)) return nearestOccurrence(event, today, timeZone) ?? [];
    return Object.keys(event.exceptions).flatMap((key) => [findOccurrence(event, key) ?? {}].filter(matches));
  });
  return inOrder(found, timeZone);
}
