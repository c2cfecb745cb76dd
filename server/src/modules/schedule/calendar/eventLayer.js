import { eventItem } from '#rules/schedule/calendar.js';
import { listOccurrences } from '../events/readEvents.js';

export async function eventLayer(ctx, range) {
  return (await listOccurrences(ctx, range)).items.map(eventItem);
}
