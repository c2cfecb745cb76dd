import { sql } from 'kysely';
import { z } from 'zod';
import { pageOf } from '#platform/database/paging.js';
import { unavailable } from '#platform/refusals.js';
import { meSchema, passwordChange, profileChanges } from '#rules/accounts/schemas.js';
import { id, idParams, instant, pageQuery, pageSchema } from '#rules/common/fields.js';
import { changePassword } from './credentials.js';
import { describe, SIGNED_IN } from './describe.js';
import { readMe } from './users.js';

const deviceSchema = z.object({
  id,
  deviceName: z.string(),
  createdAt: instant,
  lastUsedAt: instant,
  current: z.boolean(),
});

async function changeProfile(ctx, changes) {
  await ctx.db.updateTable('users').set(changes).where('id', '=', ctx.user.id).execute();
  ctx.live.toUsers([ctx.user.id], { topic: 'me' });
  return readMe(ctx);
}

function listDevices(ctx, page) {
  const devices = ctx.db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastUsedAt', sql`id = ${ctx.user.sessionId}`.as('current')]);
  return pageOf(devices, page, ['createdAt', 'id'], 'desc');
}

async function signDeviceOut(ctx, sessionId) {
  await ctx.db
    .deleteFrom('sessions')
    .where('id', '=', sessionId)
    .returning('id')
    .executeTakeFirstOrThrow(unavailable);
  ctx.live.endSession(sessionId);
  return {};
}

export default async function meRoutes(api) {
  api.get('/me', describe(SIGNED_IN, 'The signed-in person', { gives: meSchema }), ({ ctx }) => readMe(ctx));

  api.patch(
    '/me',
    describe(SIGNED_IN, 'Change your work phone', { body: profileChanges, gives: meSchema }),
    ({ ctx, body }) => changeProfile(ctx, body),
  );

  api.post(
    '/me/password',
    describe({ slow: true }, 'Change your password and sign your other devices out', {
      body: passwordChange,
    }),
    ({ user, body }) => changePassword(api, user, body),
  );

  api.get(
    '/me/sessions',
    describe(SIGNED_IN, 'Your signed-in devices', {
      querystring: pageQuery,
      gives: pageSchema(deviceSchema),
    }),
    ({ ctx, query }) => listDevices(ctx, query),
  );

  api.delete(
    '/me/sessions/:id',
    describe(SIGNED_IN, 'Sign one of your devices out', { params: idParams }),
    ({ ctx, params }) => signDeviceOut(ctx, params.id),
  );
}
