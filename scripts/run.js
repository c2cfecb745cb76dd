import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('..', import.meta.url));

export const findProgram = (name, otherFolders = []) =>
  [...otherFolders, ...process.env.PATH.split(delimiter)]
    .map((folder) => join(folder, name))
    .find(existsSync);

/** Runs a command in the project's root, and ends this script if it fails. */
export function run(command, args, { cwd = root, env } = {}) {
  const shell = process.platform === 'win32';
  const { status } = spawnSync(command, args, {
    cwd,
    shell,
    stdio: 'inherit',
    env: { ...process.env, ...env },
  });
  if (status === 0) return;
  console.error(`Failed: ${command} ${args.slice(0, 4).join(' ')}`);
  process.exit(status ?? 1);
}

export const runExpo = (args) =>
  run('npx', ['expo', ...args], {
    cwd: `${root}app`,
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', CI: '1' },
  });

/** Runs `step` unless `stamp` shows that it last ran on these same `files`. */
export async function whenChanged(files, stamp, step) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(file.slice(root.length)).update(readFileSync(file));
  const digest = hash.digest('hex');
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  await step();
  writeFileSync(stamp, digest);
}
