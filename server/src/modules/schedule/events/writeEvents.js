import { randomUUID } from 'node:crypto';
import { invalidField, parseInput, unavailable } from '#platform/refusals.js';
import { eventAudienceSchema } from '#rules/schedule/events.js';
import { readRule, writeRule } from '#rules/schedule/repeatRule.js';
import { announce, upcoming } from './announce.js';
import { changedTimes, editAll, editOne, splitSeries, withException } from './editSeries.js';
import { findOccurrence, isSeries } from './occurrences.js';
import { EVENT_COLUMNS, readEvent, storedEvent } from './readEvents.js';
import { firstDateOf } from './ruleDates.js';
import { BLANK_EVENT, checkZone, refusingBadRules, settleEvent } from './settleEvent.js';

const NO_NARROWING = { departmentId: null, projectId: null, partnerCompanyId: null };
const WRITTEN = [...EVENT_COLUMNS, 'firstDay', 'lastDay', 'importUid', 'importName'];

/** The audience of `fields`, with every narrowing named. */
export function audienceOf(ctx, fields) {
  const audience = { ...NO_NARROWING, ...parseInput(eventAudienceSchema, fields) };
  if (audience.projectId && !ctx.user.projectIds.includes(audience.projectId)) throw unavailable();
  return audience;
}

const editorsOf = (ctx, event) => [...new Set([...(event.editorIds ?? []), ctx.user.id])];

export function rowOf(ctx, event) {
  if (event.lastRepeat && event.lastRepeat < firstDateOf(event) && !event.importUid) {
    throw invalidField('rrule', 'repeat_ends_early', 'The repeats end before the event starts.');
  }
  return {
    ...Object.fromEntries(WRITTEN.map((column) => [column, event[column] ?? null])),
    exceptions: JSON.stringify(event.exceptions),
    editorIds: editorsOf(ctx, event),
    updatedAt: ctx.now,
  };
}

const insert = (ctx, event) => ctx.db.insertInto('events').values(rowOf(ctx, event)).execute();
const update = (ctx, event) =>
  ctx.db.updateTable('events').set(rowOf(ctx, event)).where('id', '=', event.id).execute();
const remove = (ctx, event) => ctx.db.deleteFrom('events').where('id', '=', event.id).execute();

export async function addEvent(ctx, { notify, ...fields }) {
  const timeZone = fields.timeZone ? checkZone(fields.timeZone) : ctx.user.timeZone;
  const event = settleEvent({
    ...BLANK_EVENT,
    ...fields,
    ...audienceOf(ctx, fields),
    timeZone,
    id: randomUUID(),
  });
  await insert(ctx, event);
  await announce(ctx, { after: upcoming(ctx, event), editorIds: [ctx.user.id], notify });
  return readEvent(ctx, event.id, firstDateOf(event));
}

/** Locks an event, and finds the occurrence and the scope that a request means. */
async function openForEdit(ctx, id, { scope, occurrence }) {
  const event = await storedEvent(ctx, id).forUpdate().executeTakeFirstOrThrow(unavailable);
  if (!isSeries(event)) return { event, shown: findOccurrence(event), scope: 'all' };
  if (!occurrence && scope && scope !== 'all')
    throw invalidField('occurrence', 'required', 'Name the occurrence.');
  const shown = occurrence
    ? findOccurrence(event, occurrence)
    : findOccurrence({ ...event, exceptions: { added: {} } }, firstDateOf(event));
  if (!shown) throw unavailable();
  return { event, shown, scope: scope ?? (occurrence ? 'this' : 'all') };
}

/** Drops what is sent back as it was, so that it neither alerts anyone nor overrides an exception. */
function realChanges(ctx, shown, fields) {
  const wanted = { ...fields };
  if (wanted.timeZone) checkZone(wanted.timeZone);
  if ('rrule' in wanted) wanted.rrule = wanted.rrule ? writeRule(readRule(wanted.rrule)) : null;
  const audience = {
    ...shown,
    ...(wanted.audience && wanted.audience !== shown.audience && NO_NARROWING),
    ...wanted,
  };
  const isNewAudience = ['audience', ...Object.keys(NO_NARROWING)].some(
    (key) => audience[key] !== shown[key],
  );
  if (isNewAudience) Object.assign(wanted, audienceOf(ctx, audience));

  const times = changedTimes(shown, wanted);
  const differing = (object) => Object.entries(object).filter(([field, value]) => value !== shown[field]);
  const { allDay, start, end, ...rest } = wanted;
  return { ...Object.fromEntries(differing(rest)), ...(differing(times).length > 0 && times) };
}

function applyEdit({ event, shown, scope }, changes) {
  if (scope === 'this') return { edited: editOne(event, shown, changes) };
  const { head, tail } = scope === 'following' ? splitSeries(event, shown.occurrence) : { tail: event };
  return { head, edited: { ...editAll(tail, shown, changes), ...(head && { id: randomUUID() }) } };
}

/** The occurrence that `shown` became. */
function successorOf(edited, shown, changes) {
  const date = firstDateOf({ ...shown, ...changes });
  const moved = Object.keys(edited.exceptions).find(
    (key) => edited.exceptions[key].start === (changes.start ?? shown.start),
  );
  return findOccurrence(edited, moved ?? date);
}

export async function editEvent(ctx, id, { scope, occurrence, notify, ...fields }) {
  const opened = await openForEdit(ctx, id, { scope, occurrence });
  const { event, shown } = opened;
  const changes = refusingBadRules(() => realChanges(ctx, shown, fields));
  if (Object.keys(changes).length === 0) return readEvent(ctx, id, occurrence);

  const { head, edited } = refusingBadRules(() => applyEdit(opened, changes));
  await update(ctx, head ?? edited);
  if (head) await insert(ctx, edited);

  const successor = successorOf(edited, shown, changes);
  const [before, after] =
    opened.scope === 'this' ? [shown, successor] : [upcoming(ctx, event), upcoming(ctx, edited)];
  await announce(ctx, { before, after, editorIds: editorsOf(ctx, event), notify });
  return readEvent(ctx, edited.id, successor?.occurrence);
}

export async function cancelEvent(ctx, id, request) {
  const { event, shown, scope } = await openForEdit(ctx, id, request);
  const { head, tail } = scope === 'following' ? splitSeries(event, shown.occurrence) : { tail: event };
  const rest = scope === 'this' ? withException(event, shown.occurrence, { cancelled: true }) : head;
  await (rest && upcoming(ctx, rest) ? update(ctx, rest) : remove(ctx, event));
  const before = scope === 'this' ? shown : upcoming(ctx, tail);
  await announce(ctx, { before, editorIds: editorsOf(ctx, event), notify: true });
  return { id };
}
