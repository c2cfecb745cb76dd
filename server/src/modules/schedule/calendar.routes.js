import { z } from 'zod';
import { unavailable } from '#platform/refusals.js';
import { calendarItemSchema } from '#rules/schedule/calendar.js';
import { rangeQuery } from '#rules/schedule/events.js';
import { feedContents, feedOwner, readFeed, renewFeed, revokeFeed, writeFeed } from './calendar/feed.js';
import { calendarItems } from './calendar/layers.js';
import { checkedRange } from './events/readEvents.js';

const MOST_ITEMS = 3000;
const tags = ['schedule'];

const FEED_ROUTES = [
  ['GET', 'Get the address of my private feed, if I have one', readFeed],
  ['POST', 'Make a new address for my private feed, and end the old one', renewFeed],
  ['DELETE', 'End my private feed', revokeFeed],
];

export default async function calendarRoutes(api) {
  api.get(
    '/calendar',
    {
      schema: {
        tags,
        summary: `Join my events, days off and trucks in a range, up to ${MOST_ITEMS} of them`,
        querystring: rangeQuery,
        response: { 200: z.object({ items: z.array(calendarItemSchema), truncated: z.boolean() }) },
      },
    },
    ({ ctx, query }) => calendarItems(ctx, { ...checkedRange(query), limit: MOST_ITEMS }),
  );

  for (const [method, summary, useCase] of FEED_ROUTES) {
    api.route({
      method,
      url: '/calendar/feed',
      config: { secretAnswer: true },
      schema: { tags, summary, response: { 200: z.object({ path: z.string().nullable() }) } },
      handler: ({ ctx }) => useCase(ctx),
    });
  }

  api.get(
    '/feeds/:file',
    {
      config: { public: true },
      schema: { tags, summary: "A person's calendar as iCalendar", params: z.object({ file: z.string() }) },
    },
    async ({ params }, reply) => {
      const owner = await feedOwner(api.database.db, params.file.replace(/\.ics$/, ''));
      if (!owner) throw unavailable();
      const feed = writeFeed(await api.asUser(owner, feedContents));
      return reply
        .type('text/calendar; charset=utf-8')
        .header('cache-control', 'private, no-store')
        .send(feed);
    },
  );
}
