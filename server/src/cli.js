#!/usr/bin/env node
import { StartError } from '#platform/settings.js';

const COMMANDS = {
  start: 'Run the company in DATA_DIR',
  demo: 'Run a sample company',
};

const [name, ...args] = process.argv.slice(2);

if (Object.hasOwn(COMMANDS, name)) {
  try {
    await (await import(`./commands/${name}.js`)).default(args);
  } catch (error) {
    console.error(error instanceof StartError ? error.message : error);
    process.exit(1);
  }
} else {
  const lines = Object.entries(COMMANDS).map(([command, about]) => `  ${command.padEnd(10)}${about}`);
  console.log(['Usage: work-portal <command>', '', ...lines].join('\n'));
  process.exitCode = [undefined, 'help', '--help'].includes(name) ? 0 : 2;
}
