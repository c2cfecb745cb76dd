import { notSignedIn } from '#platform/refusals.js';
import { loadSecret, sameSecret, signatureOf } from '#platform/secrets.js';
import { DAY_MS } from '#rules/schedule/days.js';
import { readMe } from './users.js';

const IDLE_MS = 60 * DAY_MS;

/** A refresh token is a session, a generation and a signature of both, so no token is stored. */
export async function openSessions(api) {
  const secret = await loadSecret(api.database.db, 'refresh tokens');
  const tokenFor = (id, generation) => `${id}.${generation}.${signatureOf(secret, `${id}.${generation}`)}`;

  function readToken(token) {
    const [id, generation] = token.split('.');
    return sameSecret(token, tokenFor(id, generation)) ? { id, generation: Number(generation) } : null;
  }

  async function answerWith(ctx, { id, userId, generation }) {
    await ctx.become(userId, id);
    const accessToken = api.tokens.issue({ userId, sessionId: id });
    return { accessToken, refreshToken: tokenFor(id, generation), sessionId: id, user: await readMe(ctx) };
  }

  return {
    async begin(ctx, userId, deviceName) {
      const insert = ctx.db.insertInto('sessions').values({ userId, deviceName });
      return answerWith(ctx, await insert.returningAll().executeTakeFirst());
    },

    async renew(ctx, refreshToken) {
      const token = readToken(refreshToken);
      // The generation before the current one still works, and gives the current one again:
      // that is a retry after a lost reply.
      const session =
        token &&
        (await ctx.db
          .updateTable('sessions')
          .set({ generation: token.generation + 1, lastUsedAt: ctx.now })
          .where('id', '=', token.id)
          .where('generation', '<=', token.generation + 1)
          .where('lastUsedAt', '>', new Date(ctx.now - IDLE_MS))
          .returningAll()
          .executeTakeFirst());
      if (!session) throw notSignedIn('signed_out', 'Sign in again.');
      return answerWith(ctx, session);
    },

    /** A session's id is random and told only to its owner. It can end the session, and do nothing else. */
    async end(ctx, { refreshToken, sessionId = readToken(refreshToken)?.id }) {
      if (!sessionId) return;
      await ctx.db.deleteFrom('sessions').where('id', '=', sessionId).execute();
      ctx.live.endSession(sessionId);
    },
  };
}

/** Signs a person out of every device, or of all but the session `keep`. */
export async function endSessions(ctx, userId, { keep = null } = {}) {
  const ended = await ctx.elevated(() =>
    ctx.db
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('id', 'is distinct from', keep)
      .returning('id')
      .execute(),
  );
  for (const { id } of ended) ctx.live.endSession(id);
}
