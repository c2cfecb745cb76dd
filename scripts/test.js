// Lint and every test. Name parts to run only those: npm test -- lint unit app browser
import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { emptySnapshot } from '#testkit/databases.js';
import { ensureChromium } from './chromium.js';
import { root, run } from './run.js';

const testsIn = (folder) =>
  readdirSync(root + folder, { recursive: true })
    .filter((name) => name.endsWith('.test.js'))
    .map((name) => join(folder, name));

const nodeTests = (folders, env) =>
  run('node', ['--test', '--test-reporter=spec', ...folders.flatMap(testsIn)], { env });

const PARTS = {
  lint() {
    run('npx', ['eslint', '.']);
    run('npx', ['prettier', '--check', '.']);
  },
  unit: () => nodeTests(['rules/test', 'viewer/test', 'server/test']),
  app: () => run('npm', ['test', '-w', 'app']),
  browser: () => run('npx', ['playwright', 'test']),
};

ensureChromium();
await emptySnapshot();
const asked = process.argv.slice(2);
for (const name of asked.length > 0 ? asked : Object.keys(PARTS)) await PARTS[name]();
