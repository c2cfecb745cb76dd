import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createJobs } from '#platform/jobs.js';
import { startServer } from '#testkit/company.js';

test('a job whose outcome cannot be saved does not end the process, and runs again', async (t) => {
  const server = await startServer({ postgresUrl: null });
  t.after(server.close);
  await server.api.jobs.stop();
  const { database } = server.api;

  let lost = false;
  const query = (...statement) => (lost ? Promise.reject(new Error('lost')) : database.query(...statement));
  const queues = (handler, error) => {
    const jobs = createJobs({ database: { ...database, query }, log: { error } });
    jobs.handle('chore', {}, handler);
    return jobs;
  };

  let first, second;
  const logged = await new Promise((resolve, reject) => {
    first = queues(() => void (lost = true), resolve);
    const ctx = { db: database.db, elevated: (step) => step(), afterCommit: () => {} };
    first
      .start()
      .then(() => first.within(ctx).send('chore', { id: 7 }))
      .catch(reject);
  });
  await first.stop();
  assert.equal(logged.err.message, 'lost');

  lost = false;
  const data = await new Promise((resolve, reject) => (second = queues(resolve, reject)).start());
  await second.stop();
  assert.deepEqual(data, { id: 7 });
});
