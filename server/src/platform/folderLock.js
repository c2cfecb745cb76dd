import { closeSync, mkdirSync, openSync } from 'node:fs';
import { join } from 'node:path';
import locks from 'fs-native-extensions';
import { StartError } from './settings.js';

export class FolderInUse extends StartError {}

/** Claims a data folder until the returned function is called. The kernel frees it after a crash. */
export function lockFolder(folder) {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const descriptor = openSync(join(folder, 'lock'), 'a');
  if (!locks.tryLock(descriptor)) {
    closeSync(descriptor);
    throw new FolderInUse(`Another server is using ${folder}. Stop it, or set another DATA_DIR.`);
  }
  return () => closeSync(descriptor);
}
