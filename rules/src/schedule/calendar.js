import { z } from 'zod';
import { dateOrInstant, reminderMinutes } from './events.js';

/** One thing on the joined calendar, whatever its source. `link` is its path in the app. */
export const calendarItemSchema = z.object({
  key: z.string(),
  layer: z.string(),
  title: z.string(),
  start: dateOrInstant,
  end: dateOrInstant,
  allDay: z.boolean(),
  link: z.string(),
  reminderMinutes,
  details: z.record(z.string(), z.unknown()).describe('What its layer shows beside the title'),
});

export const eventLink = ({ id, occurrence }) => `/events/${id}${occurrence ? `/${occurrence}` : ''}`;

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
