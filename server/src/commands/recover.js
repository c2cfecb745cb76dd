import { readSettings, StartError } from '#platform/settings.js';
import { buildServer } from '../buildServer.js';
import { runTask } from './tasks.js';

export default async function recover(args) {
  if (args.length !== 1) throw new StartError('Usage: work-portal recover ID');
  const settings = { ...readSettings(process.env), logLevel: 'error' };
  const { code, expiresAt } = await runTask(settings, buildServer, 'recover', args[0]);
  console.log(`The one-time code for ${args[0]} is ${code}. Enter it at Sign-in before ${expiresAt}.`);
}
