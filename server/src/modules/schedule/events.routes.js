import { z } from 'zod';
import { idParams, pageSchema, requiredText } from '#rules/common/fields.js';
import * as schemas from '#rules/schedule/events.js';
import { checkedRange, listOccurrences, readEvent, searchEvents } from './events/readEvents.js';
import { addEvent, cancelEvent, editEvent } from './events/writeEvents.js';

const tags = ['schedule'];
const config = { roles: ['notice.post'] };
const oneEvent = { 200: schemas.eventSchema };
const occurrences = { 200: pageSchema(schemas.occurrenceSchema) };

export default async function eventRoutes(api) {
  api.get(
    '/events',
    {
      schema: {
        tags,
        summary: 'List each occurrence in a range of dates',
        querystring: schemas.rangeQuery,
        response: occurrences,
      },
    },
    ({ ctx, query }) => listOccurrences(ctx, checkedRange(query)),
  );

  api.get(
    '/events/search',
    {
      schema: {
        tags,
        summary: 'Find the 50 nearest events by title, place or notes',
        querystring: z.object({ q: requiredText(100) }),
        response: occurrences,
      },
    },
    async ({ ctx, query }) => ({ items: await searchEvents(ctx, query.q), nextCursor: null }),
  );

  api.get(
    '/events/:id',
    {
      schema: {
        tags,
        summary: 'Read an event at one occurrence, by default its next',
        params: idParams,
        querystring: schemas.scopeQuery.pick({ occurrence: true }),
        response: oneEvent,
      },
    },
    ({ ctx, params, query }) => readEvent(ctx, params.id, query.occurrence),
  );

  api.post(
    '/events',
    { config, schema: { tags, summary: 'Add an event', body: schemas.newEventSchema, response: oneEvent } },
    ({ ctx, body }) => addEvent(ctx, body),
  );

  api.patch(
    '/events/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Change one occurrence, it and the following, or all',
        description:
          'With an `occurrence`, `start` and `end` are its new times, and the others in scope follow.',
        params: idParams,
        body: schemas.eventChangesSchema,
        response: oneEvent,
      },
    },
    ({ ctx, params, body }) => editEvent(ctx, params.id, body),
  );

  api.delete(
    '/events/:id',
    {
      config,
      schema: {
        tags,
        summary: 'Cancel one occurrence, it and the following, or all',
        params: idParams,
        querystring: schemas.scopeQuery,
        response: { 200: idParams },
      },
    },
    ({ ctx, params, query }) => cancelEvent(ctx, params.id, query),
  );
}
