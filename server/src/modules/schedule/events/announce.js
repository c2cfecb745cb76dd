import { eventLink } from '#rules/schedule/calendar.js';
import { peopleIn } from '../../alerts/audience.js';
import { sendAlert } from '../../alerts/sendAlert.js';
import { todayFor } from '../zones.js';
import { nearestOccurrence } from './occurrences.js';

/** What an alert about a whole series speaks of: its next occurrence. */
export const upcoming = (ctx, event) => nearestOccurrence(event, todayFor(ctx), ctx.user.timeZone);

const isOver = (ctx, { allDay, end }) => end < (allDay ? todayFor(ctx) : ctx.now.toISOString());

/**
 * Tells people of an occurrence that went from `before` to `after`; either may be missing. Whoever left the
 * audience hears that it is cancelled, in the old words. Nobody is alerted to the past.
 */
export async function announce(ctx, { before, after, editorIds, notify }) {
  const had = new Set(before ? await peopleIn(ctx, before) : []);
  const has = new Set(after ? await peopleIn(ctx, after) : []);
  ctx.live.toUsers([...new Set([...had, ...has, ...editorIds])], { topic: 'events' });
  if (!notify || [before, after].every((shown) => !shown || isOver(ctx, shown))) return;

  async function alert(kind, people, shown, link) {
    const others = people.filter((id) => id !== ctx.user.id);
    if (others.length === 0) return;
    const params = { start: shown.start, allDay: shown.allDay };
    await sendAlert(ctx, others, { category: 'schedule', kind, title: shown.title, params, link });
  }

  if (after) {
    const people = [...has];
    await alert(
      'event.added',
      people.filter((id) => !had.has(id)),
      after,
      eventLink(after),
    );
    await alert(
      'event.changed',
      people.filter((id) => had.has(id)),
      after,
      eventLink(after),
    );
  }
  await alert(
    'event.cancelled',
    [...had].filter((id) => !has.has(id)),
    before,
    '/schedule',
  );
}
