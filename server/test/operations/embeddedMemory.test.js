import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';
import { embeddedEngine } from '#platform/database/embedded.js';
import { emptySnapshot } from '#testkit/databases.js';

test('the embedded database does not keep the answers that it has given', async (t) => {
  const engine = embeddedEngine({ snapshot: await emptySnapshot() });
  const pool = new pg.Pool(engine.poolOptions);
  t.after(() => pool.end().then(engine.close));
  const memoryAfter = async (megabytes) => {
    for (let read = 0; read < megabytes; read += 1) await pool.query(`select repeat('x', 1000000)`);
    return process.memoryUsage.rss() / 1e6;
  };

  const before = await memoryAfter(50);
  const growth = (await memoryAfter(300)) - before;
  assert.ok(growth < 150, `300 MB of answers left ${growth} MB behind`);
});
