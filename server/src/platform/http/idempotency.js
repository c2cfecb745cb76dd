import { againstRule, invalid } from '../refusals.js';

const LONGEST_KEY = 200;

export function idempotencyKeyOf(request) {
  const key = request.headers['idempotency-key'];
  if (key?.length > LONGEST_KEY)
    throw invalid('bad_key', `Idempotency-Key is over ${LONGEST_KEY} characters.`);
  return key;
}

/** Runs a write once for each `Idempotency-Key`, keeping its answer in the write's own transaction. */
export async function onlyOnce(ctx, request, reply, write) {
  if (request.method === 'GET' || request.routeOptions.config.secretAnswer) return write();
  const key = idempotencyKeyOf(request);
  if (!key) return write();

  const route = `${request.method} ${request.url}`;
  const thisKey = (eb) => eb.and({ userId: ctx.user.id, key });
  // A repeat that arrives while the first is running waits here for it.
  const claimed = await ctx.db
    .insertInto('idempotencyKeys')
    .values({ userId: ctx.user.id, key, route })
    .onConflict((conflict) => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();

  if (!claimed) {
    const first = await ctx.db.selectFrom('idempotencyKeys').selectAll().where(thisKey).executeTakeFirst();
    if (first.route !== route)
      throw againstRule('key_reused', `This Idempotency-Key was used for ${first.route}.`);
    reply.code(first.status);
    return first.answer;
  }

  const answer = await write();
  await ctx.db
    .updateTable('idempotencyKeys')
    .set({ status: reply.statusCode, answer: JSON.stringify(answer ?? null) })
    .where(thisKey)
    .execute();
  return answer;
}
