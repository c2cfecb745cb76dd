import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

export const findProgram = (name, otherFolders = []) =>
  [...otherFolders, ...process.env.PATH.split(delimiter)]
    .map((folder) => join(folder, name))
    .find(existsSync);

/** Runs a command in the project's root, and throws if it fails. */
export function run(command, args, { cwd = root, env } = {}) {
  const shell = process.platform === 'win32';
  const { status } = spawnSync(command, args, {
    cwd,
    shell,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status !== 0) throw new Error(`Failed: ${command} ${args.slice(0, 3).join(' ')}`);
}

export const runExpo = (args) =>
  run('npx', ['expo', ...args], {
    cwd: `${root}app`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });
