import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { restoreBackup } from '#platform/backup/restoreBackup.js';
import { openStorage } from '#platform/openStorage.js';
import { readSettings, StartError } from '#platform/settings.js';

export default async function restore(args) {
  const { positionals, values } = parseArgs({
    args,
    allowPositionals: true,
    options: { replace: { type: 'boolean' } },
  });
  if (positionals.length !== 1) throw new StartError('Usage: work-portal restore FOLDER [--replace]');
  const settings = readSettings(process.env);
  const storage = await openStorage(settings);
  const options = { ...values, backupDir: settings.backupDir };
  const { takenAt, replacedKeptIn } = await restoreBackup(storage, resolve(positionals[0]), options).finally(
    storage.close,
  );
  if (replacedKeptIn) console.log(`What was here is kept in ${replacedKeptIn}`);
  console.log(`Restored the company as it was at ${takenAt}`);
}
