import { sql } from 'kysely';
import { Refusal } from '#platform/refusals.js';

const MOST_FAILURES = 5;
const LOCK_MS = 15 * 60_000;

/** For a query that reads `users` without row-level security: when their lock ends, or null. */
export const lockedUntil = sql`(
  select last_failed_at + ${sql.lit(`${LOCK_MS} ms`)}::interval from sign_in_failures
  where login_key = users.login_key and failures >= ${sql.lit(MOST_FAILURES)}
    and last_failed_at + ${sql.lit(`${LOCK_MS} ms`)}::interval > request_time())`;

export const clearFailures = (ctx, loginKey) =>
  ctx.elevated(() => ctx.db.deleteFrom('signInFailures').where('loginKey', '=', loginKey).execute());

/**
 * Counts one attempt and returns the refusal if the ID is locked. Attempts queue on the ID's row, so of
 * any number of guesses that arrive at once only five learn whether they were right.
 */
export async function countAttempt(ctx, loginKey, wasRight) {
  const { failures, lastFailedAt } = await ctx.db
    .insertInto('signInFailures')
    .values({ loginKey })
    .onConflict((conflict) => conflict.column('loginKey').doUpdateSet({ loginKey }))
    .returningAll()
    .executeTakeFirst();

  const retryAt = new Date(Date.parse(lastFailedAt) + LOCK_MS);
  const recent = retryAt > ctx.now ? failures : 0;
  if (recent >= MOST_FAILURES) {
    const details = { retryAt: retryAt.toISOString() };
    return new Refusal(
      423,
      'locked',
      'Too many wrong passwords. The account is locked for 15 minutes.',
      details,
    );
  }

  if (wasRight) await clearFailures(ctx, loginKey);
  else {
    const failure = { failures: recent + 1, lastFailedAt: ctx.now };
    await ctx.db.updateTable('signInFailures').set(failure).where('loginKey', '=', loginKey).execute();
  }
}

/** `work` returns `{refusal}` or `{answer}`. A refusal is thrown after the commit, so that the attempt counts. */
export async function attempt(api, work) {
  const { refusal, answer } = await api.asSystem(work);
  if (refusal) throw refusal;
  return answer;
}
