import { CompiledQuery, sql } from 'kysely';
import { notSignedIn } from '../refusals.js';

const APP_ROLE = 'portal_app';
const signInWith = (settings) => `select begin_request($1, $2, $3) as person, ${settings}`;
const AS_APP = `set_config('role', '${APP_ROLE}', true)`;
const SIGN_IN = signInWith(AS_APP);
const SIGN_IN_TO_READ = signInWith(`${AS_APP} || set_config('transaction_read_only', 'on', true)`);

function userOf({ person }, sessionId) {
  if (!person) throw notSignedIn('signed_out', 'Sign in again.');
  return { ...person, sessionId };
}

const useRole = (db, role) => sql`select set_config('role', ${role}, true)`.execute(db);

/** Runs use cases, each in one transaction with a `ctx`. docs/server.md lists what `ctx` holds. */
export function transactionRunner({ database, clock, live, jobs, log }) {
  async function run(enter, work, { readOnly } = {}) {
    const committed = [];
    const transaction = database.db.transaction();
    const result = await (readOnly ? transaction.setAccessMode('read only') : transaction).execute(
      async (db) => {
        let role = 'none';
        const ctx = {
          db,
          now: clock.now(),
          afterCommit: (effect) => committed.push(effect),
          async become(userId, sessionId = null) {
            role = APP_ROLE;
            const { rows } = await db.executeQuery(CompiledQuery.raw(SIGN_IN, [userId, sessionId, ctx.now]));
            ctx.user = userOf(rows[0], sessionId);
          },
          reloadUser: () => ctx.elevated(() => ctx.become(ctx.user.id, ctx.user.sessionId)),
          async elevated(step) {
            const before = role;
            if (before === 'none') return step();
            await useRole(db, (role = 'none'));
            try {
              return await step();
            } finally {
              // 25P02: the step already failed the transaction, and its error is the one to report.
              await useRole(db, (role = before)).catch((error) => {
                if (error.code !== '25P02') throw error;
              });
            }
          },
        };
        ctx.live = live.afterCommit(ctx);
        ctx.jobs = jobs.within(ctx);
        await enter(ctx);
        return work(ctx);
      },
    );
    for (const effect of committed) {
      // The write stands, so a failed side effect must not turn its answer into an error.
      await (async () => effect())().catch((error) => log.error({ err: error }, 'after commit'));
    }
    return result;
  }

  /** For a read of one statement, which travels with the sign-in check. `ctx.user` is set once it has run. */
  function inOneTrip({ userId, sessionId = null }, admit) {
    const now = clock.now();
    const signIn = { name: 'sign in', text: SIGN_IN_TO_READ, values: [userId, sessionId, now.toISOString()] };
    const ctx = { now, db: database.behind(signIn, (row) => admit((ctx.user = userOf(row, sessionId)))) };
    return ctx;
  }

  return {
    inOneTrip,
    asUser: ({ userId, sessionId }, work, options) =>
      run((ctx) => ctx.become(userId, sessionId), work, options),
    asSystem: (work) => run((ctx) => sql`select set_clock(${ctx.now})`.execute(ctx.db), work),
  };
}
