import { CompiledQuery } from 'kysely';
import PgBoss from 'pg-boss';

/** Background work on pg-boss. A job can run again after a crash, so handlers must be safe to repeat. */
export function createJobs({ database, log }) {
  const handlers = new Map();

  async function executeSql(text, values) {
    const client = await database.pool.connect();
    try {
      return await client.query(text, values);
    } catch (error) {
      // pg-boss sends BEGIN ... COMMIT as one text, and a failure leaves that transaction open.
      await client.query('rollback');
      throw error;
    } finally {
      client.release();
    }
  }

  const boss = new PgBoss({ db: { executeSql } });
  boss.on('error', (error) => log.error({ err: error }, 'job queue'));

  async function run(name, data) {
    try {
      await handlers.get(name).handler(data);
    } catch (error) {
      log.error({ err: error, job: name }, 'job failed');
      throw error;
    }
  }

  return {
    /** `options` are pg-boss queue options, and `cron` for work that recurs. */
    handle(name, options, handler) {
      handlers.set(name, { options, handler });
    },
    run,
    within: (ctx) => ({
      /** Queued in the caller's transaction, so the job exists exactly when the write does. */
      async send(name, data, options) {
        const db = { executeSql: (text, values) => ctx.db.executeQuery(CompiledQuery.raw(text, values)) };
        await ctx.elevated(() => boss.send(name, data, { ...options, db }));
        ctx.afterCommit(() => boss.notifyWorker(handlers.get(name).workerId));
      },
    }),
    async start() {
      await boss.start();
      for (const [name, entry] of handlers) {
        const { cron, ...options } = entry.options;
        await boss.createQueue(name, { name, retryLimit: 5, retryDelay: 2, retryBackoff: true, ...options });
        if (cron) await boss.schedule(name, cron);
        entry.workerId = await boss.work(name, { pollingIntervalSeconds: 5 }, async ([job]) => {
          await run(name, job.data);
          // More may be waiting behind this one.
          boss.notifyWorker(entry.workerId);
        });
      }
    },
    stop: () => boss.stop({ timeout: 5000 }),
  };
}
