import { z } from 'zod';
import { alertSchema, pushEnabledChanges } from '#rules/alerts/schemas.js';
import { flag, idParams, instant, pageQuery, pageSchema } from '#rules/common/fields.js';
import { listAlerts, readAlert, readAlertsUntil, setPushEnabled } from './inbox.js';

const tags = ['alerts'];
const marked = { 200: z.object({ marked: z.int() }) };

export default async function alertRoutes(api) {
  api.get(
    '/notifications',
    {
      schema: {
        tags,
        summary: 'Your alerts, newest first',
        querystring: pageQuery.extend({
          unread: flag.optional(),
          category: alertSchema.shape.category.optional(),
        }),
        response: { 200: pageSchema(alertSchema) },
      },
    },
    ({ ctx, query }) => listAlerts(ctx, query),
  );

  api.post(
    '/notifications/:id/read',
    { schema: { tags, summary: 'Mark an alert as read', params: idParams, response: marked } },
    async ({ ctx, params }) => ({ marked: await readAlert(ctx, params.id) }),
  );

  api.post(
    '/notifications/read-all',
    {
      schema: {
        tags,
        summary: 'Mark your alerts as read',
        body: z.object({ until: instant.optional() }).nullish(),
        response: marked,
      },
    },
    async ({ ctx, body }) => ({ marked: await readAlertsUntil(ctx, body?.until) }),
  );

  api.patch(
    '/me/push-enabled',
    {
      schema: {
        tags,
        summary: 'Mute or unmute categories of alert',
        body: pushEnabledChanges,
        response: { 200: pushEnabledChanges },
      },
    },
    ({ ctx, body }) => setPushEnabled(ctx, body),
  );
}
