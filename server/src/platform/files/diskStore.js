import { createReadStream } from 'node:fs';
import { copyFile, link, mkdir, rm } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { moveFileDurably, syncPath } from '../durable.js';

/** Bytes by key. A stored file never changes. */
export async function openDiskStore(dataDir) {
  const root = join(dataDir, 'files');
  await mkdir(root, { recursive: true, mode: 0o700 });
  await syncPath(dataDir);
  const pathOf = (key) => join(root, key.slice(0, 2), key);

  return {
    /** Takes the file at `path` away from the caller. */
    async put(key, path) {
      await mkdir(dirname(pathOf(key)), { recursive: true });
      await syncPath(root);
      await moveFileDurably(path, pathOf(key));
    },
    read: async (key) => createReadStream(pathOf(key)),
    // A hard link costs no space, and is safe because the file never changes. Another disk needs a copy.
    copyTo: (key, path) => link(pathOf(key), path).catch(() => copyFile(pathOf(key), path)),
    withPath: (key, use) => use(pathOf(key)),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}
