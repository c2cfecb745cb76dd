import { z } from 'zod';
import { calendarItemSchema, eventItem } from '#rules/schedule/calendar.js';
import { occurrenceSchema } from '#rules/schedule/events.js';
import { otherItems } from './calendar/layers.js';
import { listOccurrences } from './events/readEvents.js';
import { countOpenTodos } from './todos/todos.js';

const MOST_ON_HOME = 100;

export const scheduleForHome = {
  fields: {
    openTodos: z.int(),
    todayEvents: z.array(occurrenceSchema),
    todayItems: z
      .array(calendarItemSchema)
      .describe('Those events and the trucks, as the calendar shows them'),
  },

  async read(ctx, { today, timeZone }) {
    const range = { from: today, to: today, timeZone, limit: MOST_ON_HOME };
    const { items: todayEvents } = await listOccurrences(ctx, range);
    const todayItems = [...todayEvents.map(eventItem), ...(await otherItems(ctx, range))];
    return { openTodos: await countOpenTodos(ctx), todayEvents, todayItems };
  },
};
