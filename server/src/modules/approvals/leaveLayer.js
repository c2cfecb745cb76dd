import { leaveBetween } from './leave.js';

/** The caller's own approved leave, for the calendar. */
export async function leaveLayer(ctx, { from, to, limit }) {
  const requests = await leaveBetween(ctx, from, to)
    .where('status', '=', 'approved')
    .select(['id', 'title', 'firstDay', 'lastDay', 'fields'])
    .limit(limit)
    .execute();
  return requests.map(({ id, title, firstDay, lastDay, fields }) => ({
    key: `leave/${id}`,
    layer: 'leave',
    title,
    start: firstDay,
    end: lastDay,
    allDay: true,
    link: `/approvals/${id}`,
    reminderMinutes: null,
    details: { days: fields.days },
  }));
}
