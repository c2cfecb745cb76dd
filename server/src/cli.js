#!/usr/bin/env node
import { StartError } from '#platform/settings.js';

const COMMANDS = {
  start: 'Run the company in DATA_DIR',
  demo: 'Run a sample company',
  backup: '[FOLDER]: back up the database and files, also while the server runs',
  restore: 'FOLDER [--replace]: restore a backup, with the server stopped',
  recover: 'ID: unlock an admin and print a one-time code for a new password',
};

const [name, ...args] = process.argv.slice(2);

if (Object.hasOwn(COMMANDS, name)) {
  try {
    await (await import(`./commands/${name}.js`)).default(args);
  } catch (error) {
    console.error(
      error instanceof StartError || error.syscall || /^ERR_PARSE_ARGS/.test(error.code)
        ? error.message
        : error,
    );
    process.exit(1);
  }
} else {
  const lines = Object.entries(COMMANDS).map(([command, about]) => `  ${command.padEnd(10)}${about}`);
  console.log(['Usage: work-portal <command>', '', ...lines].join('\n'));
  process.exitCode = [undefined, 'help', '--help'].includes(name) ? 0 : 2;
}
