// Lint and every test. Name parts to run only those: npm test -- lint unit postgres app browser
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { emptySnapshot } from '#testkit/databases.js';
import { needsPostgres, startPostgres } from '#testkit/services.js';
import { ensureChromium } from './chromium.js';
import { root, run } from './run.js';

const testsIn = (folder) =>
  readdirSync(root + folder, { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join(folder, name));

const nodeTests = (files, env) => run('node', ['--test', '--test-reporter=spec', ...files], { env });

// These start their own databases, or use none.
const SAME_ON_BOTH = /^server.test.(operations|model)/;

const PARTS = {
  lint() {
    run('npx', ['eslint', '.']);
    run('npx', ['prettier', '--check', '.']);
  },
  unit: () => nodeTests(['server/test', 'viewer/test', 'rules/test'].flatMap(testsIn)),
  async postgres() {
    if (needsPostgres.skip)
      return console.log(`Skipped the server's tests on PostgreSQL: ${needsPostgres.skip}`);
    const postgres = await startPostgres();
    try {
      const files = testsIn('server/test').filter((file) => !SAME_ON_BOTH.test(file));
      nodeTests(files, { TEST_DATABASE_URL: postgres.url });
    } finally {
      await postgres.close();
    }
  },
  app: () => run('npm', ['test', '-w', 'app']),
  browser: () => run('npx', ['playwright', 'test']),
};

ensureChromium();
await emptySnapshot();
const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(PARTS)) await PARTS[name]();
