import { Refusal } from '#platform/refusals.js';

const MOST_FAILURES = 5;
const LOCK_MS = 15 * 60_000;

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

  const write = wasRight
    ? ctx.db.deleteFrom('signInFailures')
    : ctx.db.updateTable('signInFailures').set({ failures: recent + 1, lastFailedAt: ctx.now });
  await write.where('loginKey', '=', loginKey).execute();
}
