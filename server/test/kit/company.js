import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { readSettings } from '#platform/settings.js';
import { buildServer } from '../../src/buildServer.js';
import { apiClient } from '../../src/demo/apiClient.js';
import { movableClock } from '../../src/demo/movableClock.js';
import { admitPerson, setUpAdmin, signInAs } from '../../src/demo/people.js';
import { emptySnapshot, scratchPostgres } from './databases.js';
import { faultSwitches } from './faults.js';

export const PASSWORD = 'correct horse';
export const SETUP_CODE = 'TEST-CODE';

/**
 * The real server on loopback with no company yet: in memory, or on disk so that it can `restart`, or on
 * the PostgreSQL server that TEST_DATABASE_URL names.
 */
export async function startServer({
  onDisk = false,
  postgresUrl = process.env.TEST_DATABASE_URL,
  ...overrides
} = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), 'work-portal-'));
  const postgres = postgresUrl ? await scratchPostgres(postgresUrl) : undefined;
  const settings = {
    ...readSettings({
      DATA_DIR: dataDir,
      DATABASE_URL: postgres?.databaseUrl,
      SETUP_CODE,
      LOG_LEVEL: 'error',
    }),
    inMemory: postgres || onDisk ? undefined : { snapshot: await emptySnapshot() },
    checkAnswers: true,
    rateLimit: 1e9,
    ...overrides,
  };
  const clock = movableClock();
  const { faults, mount } = faultSwitches();

  async function listen(port) {
    server.api = await buildServer(settings, { clock, extend: mount });
    server.url = await server.api.listen({ host: '127.0.0.1', port });
  }

  function stop() {
    // A browser keeps spare connections open that never carried a request.
    server.api.server.closeAllConnections();
    return server.api.close();
  }

  const server = {
    settings,
    clock,
    faults,
    /** `whileDown` runs between the stop and the start. */
    async restart(whileDown) {
      await stop();
      await whileDown?.();
      await listen(Number(new URL(server.url).port));
    },
    async close() {
      await stop();
      await postgres?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
  await listen(0);
  return Object.assign(server, { anonymous: apiClient(server.url) });
}

export function setUp({ url }, timeZone = 'Asia/Seoul') {
  const company = { code: SETUP_CODE, companyName: 'Test Steel', timeZone };
  return setUpAdmin(url, { ...company, name: 'Admin', loginId: 'admin', password: PASSWORD });
}

/** A server with a company and its `admin`. Each person is also a client that calls as them. */
export async function startCompany({ timeZone, ...options } = {}) {
  const server = await startServer(options);
  const admin = await setUp(server, timeZone);
  let count = 0;

  return Object.assign(server, {
    admin,
    signIn: (loginId, password = PASSWORD) => signInAs(server.url, loginId, password),
    /** Takes `roles`, `projectIds`, `departmentId`, `name`, and `partnerCompanyId` for a partner. */
    addPerson(person = {}) {
      count += 1;
      const defaults = { loginId: `person${count}`, name: `Person ${count}`, password: PASSWORD };
      return admitPerson(server.url, admin, { ...defaults, ...person });
    },
    /** Runs `work(db)` under a person's row-level security, with no route in the way. */
    queryAs: (person, work) => server.api.asUser({ userId: person.id }, (ctx) => work(ctx.db)),
  });
}
