import { eventLink } from '#rules/schedule/calendar.js';
import { listOccurrences } from '../events/readEvents.js';

export function eventItem(event) {
  const { title, start, end, allDay, reminderMinutes, place, rrule, audience } = event;
  const link = eventLink(event);
  const layer = event.dayOff ? 'daysOff' : 'events';
  return {
    key: link,
    layer,
    title,
    start,
    end,
    allDay,
    link,
    reminderMinutes,
    details: { place, rrule, audience },
  };
}

export async function eventLayer(ctx, range) {
  return (await listOccurrences(ctx, range)).items.map(eventItem);
}
