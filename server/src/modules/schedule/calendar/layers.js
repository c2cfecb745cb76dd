import { leaveLayer } from '../../approvals/leaveLayer.js';
import { eventLayer } from './eventLayer.js';
import { truckLayer } from './truckLayer.js';

// A layer is `(ctx, {from, to, timeZone, limit})`, and gives up to `limit` items of calendarItemSchema.
// The app draws each item's `layer` by its entry in helpers/schedule/layers.js.
const OTHER_LAYERS = [leaveLayer, truckLayer];

export async function otherItems(ctx, range) {
  const items = [];
  for (const layer of OTHER_LAYERS) items.push(...(await layer(ctx, range)));
  return items;
}

/** Everything on the caller's calendar in a range. `truncated` says that there was more than `limit`. */
export async function calendarItems(ctx, { limit, ...range }) {
  const oneMore = { ...range, limit: limit + 1 };
  const items = [...(await otherItems(ctx, oneMore)), ...(await eventLayer(ctx, oneMore))];
  return { items: items.slice(0, limit), truncated: items.length > limit };
}
