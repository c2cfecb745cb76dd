import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { backupName } from '#platform/backup/takeBackup.js';
import { openStorage } from '#platform/openStorage.js';
import { readSettings } from '#platform/settings.js';
import { runTask } from './tasks.js';

export default async function backup(args) {
  const settings = readSettings(process.env);
  const [target = join(settings.backupDir, backupName('manual'))] = parseArgs({
    args,
    allowPositionals: true,
  }).positionals;
  const { folder, fileCount } = await runTask(settings, openStorage, 'backup', resolve(target));
  console.log(`Backed up the database and ${fileCount} files to ${folder}`);
}
