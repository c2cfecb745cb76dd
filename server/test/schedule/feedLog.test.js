import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { test } from 'node:test';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const script = fileURLToPath(new URL('useFeedOnce.js', import.meta.url));

test("a feed's token never appears in the log", async () => {
  const { stdout, stderr } = await promisify(execFile)(process.execPath, [script]);
  const [, token] = /\/feeds\/(.+)\.ics/.exec(stderr);
  assert.match(stdout, /\/feeds\/:file/);
  assert.ok(!stdout.includes(token));
});
