import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { lockFolder } from '../folderLock.js';
import { Connection } from './Connection.js';
import { embeddedEngine } from './embedded.js';
import { sharedTrips } from './sharedTrips.js';

const { INT8, NUMERIC, DATE, TIMESTAMPTZ } = pg.types.builtins;
const DATE_ARRAY = 1182;
const TEXT_ARRAY = 1009;
const readInstant = pg.types.getTypeParser(TIMESTAMPTZ);

// Rows come out as the API gives them: numbers, plain dates and ISO instants.
const parsers = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
  [DATE_ARRAY]: pg.types.getTypeParser(TEXT_ARRAY),
  [TIMESTAMPTZ]: (text) => readInstant(text).toISOString(),
};
const types = { getTypeParser: (oid, format) => parsers[oid] ?? pg.types.getTypeParser(oid, format) };

/** PostgreSQL when `databaseUrl` is set, else the embedded engine. `db` owns the tables and sees every row. */
export function connectDatabase({ databaseUrl, dataDir, inMemory }, log) {
  const unlock = databaseUrl ? undefined : lockFolder(dataDir);
  const embedded = databaseUrl
    ? undefined
    : embeddedEngine(inMemory ?? { folder: join(dataDir, 'database') });
  const pool = new pg.Pool({
    Client: Connection,
    types,
    ...(embedded?.poolOptions ?? {
      connectionString: databaseUrl,
      max: 10,
      pipeline: true,
      options: '-c jit=off',
    }),
  });
  pool.on('error', (error) => log.warn({ err: error }, 'database connection lost'));

  const plugins = [new CamelCasePlugin({ maintainNestedObjectKeys: true })];
  const dialect = new PostgresDialect({ pool });
  const db = new Kysely({ dialect, plugins });
  const onTrip = sharedTrips(pool);

  const [compiler, adapter] = [dialect.createQueryCompiler(), dialect.createAdapter()];

  /** A `db` that sends `first` with each statement, and lets `check(row)` refuse before any answer is seen. */
  function behind(first, check) {
    async function executeQuery({ sql: text, parameters: values }) {
      const [before, { rows }] = await onTrip((client) => client.queryPair(first, { text, values }));
      check(before.rows[0]);
      return { rows };
    }
    // One is made for each request, so it is as little of a driver as Kysely takes.
    const driver = {
      init: async () => {},
      acquireConnection: () => ({ executeQuery }),
      releaseConnection() {},
    };
    const parts = {
      createDriver: () => driver,
      createQueryCompiler: () => compiler,
      createAdapter: () => adapter,
    };
    return new Kysely({ dialect: parts, plugins });
  }

  /** For libraries that bring their own SQL. Unlike `pool.query`, a failure keeps the connection. */
  async function query(text, values) {
    const client = await pool.connect();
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

  async function close() {
    // An ending pool never answers those who still wait for a connection, and they would wait for ever.
    while (pool.waitingCount > 0) await sleep(10);
    await pool.end();
    await embedded?.close();
    unlock?.();
  }

  return { db, behind, query, embedded, close };
}
