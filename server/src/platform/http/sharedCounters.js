import { sql } from 'kysely';

const CLAIMS_PER_LIMIT = 50;
const MOST_REMEMBERED = 20_000;

/**
 * A store for @fastify/rate-limit that counts across processes. Each process claims a block of requests
 * from the database at a time, so the limit is never passed and most requests cost no query.
 */
export function sharedCounters(db) {
  const blocks = new Map();

  async function claim(block, key, windowMs, size) {
    const { rows } = await sql`
      insert into request_counts as counted values (${key}, ${size}, now() + ${windowMs} * interval '1 ms')
      on conflict (key) do update set
        claimed = excluded.claimed + case when counted.ends_at > now() then counted.claimed else 0 end,
        ends_at = case when counted.ends_at > now() then counted.ends_at else excluded.ends_at end
      returning claimed, extract(epoch from ends_at - now()) * 1000 as left_ms`.execute(db);
    const [{ claimed, leftMs }] = rows;
    Object.assign(block, { used: claimed - size, last: claimed, endsAt: Date.now() + Math.ceil(leftMs) });
  }

  async function count(key, windowMs, max) {
    if (blocks.size > MOST_REMEMBERED) blocks.clear();
    if (!blocks.has(key)) blocks.set(key, { endsAt: 0 });
    const block = blocks.get(key);
    while (block.endsAt < Date.now() || (block.used >= block.last && block.used < max)) {
      block.claiming ??= claim(block, key, windowMs, Math.ceil(max / CLAIMS_PER_LIMIT)).finally(() => {
        block.claiming = undefined;
      });
      await block.claiming;
    }
    return { current: ++block.used, ttl: block.endsAt - Date.now() };
  }

  return class Counters {
    scope = '';

    incr(key, done, windowMs, max) {
      // With the limit in the key, blocks claimed under a higher one do not use up a lower one.
      count(`${this.scope}${max} ${key}`, windowMs, max).then((state) => done(null, state), done);
    }

    /** A route with a limit of its own counts apart. */
    child({ routeInfo }) {
      return Object.assign(new Counters(), { scope: `${routeInfo.method} ${routeInfo.url} ` });
    }
  };
}
