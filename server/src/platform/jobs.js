import { CompiledQuery, sql } from 'kysely';
import PgBoss from 'pg-boss';

const HEARTBEAT_MS = 5000;
const SILENT_SECONDS = 30;
const MOST_REVIVALS = 40;

/** Background work on pg-boss. A job can run again after a crash, so handlers must be safe to repeat. */
export function createJobs({ database, log }) {
  const handlers = new Map();
  const runningIds = new Set();
  let state = 'starting';
  let heartbeat;
  const report = (error) => state !== 'stopped' && log.error({ err: error }, 'job queue');

  // pg-boss does not wait for a job's outcome to be saved, so a failure there would end the process.
  // The job stays active instead, and is revived.
  const executeSql = (text, values) =>
    database.query(text, values).catch((error) => {
      if (state === 'starting') throw error;
      report(error);
      return {};
    });
  const boss = new PgBoss({ db: { executeSql } }).on('error', report);

  async function run(name, data) {
    try {
      await handlers.get(name).handler(data);
    } catch (error) {
      log.error({ err: error, job: name }, 'job failed');
      throw error;
    }
  }

  // pg-boss gives up on a dead process's job only at the job's time limit, which for a conversion is long.
  // So running jobs are touched, and those that nobody touches go back in the queue.
  async function reviveOrphans(silentSeconds) {
    await sql`update pgboss.job set started_on = now() where state = 'active' and id = any (${[...runningIds]})`.execute(
      database.db,
    );
    // Being cut off is not the job's fault and costs it no retry, unless it happens so often that it may be.
    await sql`
      update pgboss.job set
        retry_limit = retry_limit + 1,
        state = case when retry_count < ${MOST_REVIVALS} then 'retry' else 'failed' end::pgboss.job_state
      where state = 'active' and started_on <= now() - ${silentSeconds} * interval '1 second'
    `.execute(database.db);
  }

  async function work(name, entry) {
    const { cron, ...own } = entry.options;
    const options = { name, retryLimit: 5, retryDelay: 2, retryBackoff: true, ...own };
    await boss.createQueue(name, options);
    await boss.updateQueue(name, options);
    if (cron) await boss.schedule(name, cron);
    entry.workerId = await boss.work(name, { pollingIntervalSeconds: 5 }, async ([job]) => {
      runningIds.add(job.id);
      await run(name, job.data).finally(() => runningIds.delete(job.id));
      // More may be waiting behind this one.
      boss.notifyWorker(entry.workerId);
    });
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
      // An embedded database has no other process, so whatever was running is dead.
      await reviveOrphans(database.embedded ? 0 : SILENT_SECONDS);
      heartbeat = setInterval(() => reviveOrphans(SILENT_SECONDS).catch(report), HEARTBEAT_MS).unref();
      for (const [name, entry] of handlers) await work(name, entry);

      const restored = await database.db.selectFrom('restoredJobs').selectAll().execute();
      for (const { id, name, data, startAfter } of restored) {
        await boss.send(name, data, { id, startAfter });
        await database.db.deleteFrom('restoredJobs').where('id', '=', id).execute();
      }
      state = 'running';
    },
    async stop() {
      clearInterval(heartbeat);
      await boss.stop({ timeout: 5000 });
      state = 'stopped';
    },
  };
}
