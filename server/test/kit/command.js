import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { SETUP_CODE } from './company.js';
import { eventually } from './live.js';
import { endProcess } from './services.js';

export const cli = fileURLToPath(new URL('../../src/cli.js', import.meta.url));

/** Runs the `work-portal` command as an operator would, with only the settings in `env`. */
function launch(args, env, { command = [process.execPath, cli], cwd } = {}) {
  const [program, ...before] = command;
  const { PATH, TZ } = process.env;
  const child = spawn(program, [...before, ...args], {
    cwd,
    env: { PATH, TZ, PORT: '0', SETUP_CODE, ...env },
  });
  const run = { child, output: '', log: '' };
  child.stdout.on('data', (text) => (run.log += text));
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.output += text));
  return run;
}

export async function runCommand(args, env, options) {
  const run = launch(args, env, options);
  const [status] = await once(run.child, 'close');
  return { status, output: run.output };
}

/** A server in a process of its own, once it is listening. */
export async function startProcess(env, { args = ['start'], ...options } = {}) {
  const run = launch(args, env, options);
  const [, url] = await eventually(() => {
    if (run.child.exitCode !== null) throw new Error(`The server did not start:\n${run.output}`);
    return run.output.match(/is running at (\S+)\n/);
  }, 600_000);
  return Object.assign(run, { url, stop: (signal = 'SIGTERM') => endProcess(run.child, signal) });
}

/** Folders and processes for one test, ended after it in reverse order. */
export function workshop(t) {
  const endings = [];
  t.after(async () => {
    for (const end of endings.reverse()) await end();
  });
  return {
    afterwards: (end) => endings.push(end),
    async folder() {
      const folder = await mkdtemp(join(tmpdir(), 'work-portal-'));
      endings.push(() => rm(folder, { recursive: true, force: true }));
      return folder;
    },
    async start(env, options) {
      const server = await startProcess(env, options);
      endings.push(() => server.stop('SIGKILL'));
      return server;
    },
  };
}
