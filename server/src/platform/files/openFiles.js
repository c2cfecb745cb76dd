import { randomUUID } from 'node:crypto';
import { mkdir, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileTypeFromFile } from 'file-type';
import { openDiskStore } from './diskStore.js';

// Anything else is served as a download, so that an upload can never run as a page.
export const VIEWABLE_TYPES = ['image/jpeg', 'image/png', 'image/webp', 'image/gif', 'application/pdf'];

export async function contentTypeOf(path) {
  const { mime } = (await fileTypeFromFile(path)) ?? {};
  return VIEWABLE_TYPES.includes(mime) ? mime : 'application/octet-stream';
}

export async function openFiles({ dataDir }) {
  const store = await openDiskStore(dataDir);
  const scratchDir = join(dataDir, 'scratch');
  await mkdir(scratchDir, { recursive: true, mode: 0o700 });
  const scratchPath = () => join(scratchDir, randomUUID());

  /** Stores a scratch file, or `bytes`, for good. Pass the result to `recordFile`. */
  async function put({ name, bytes, path = scratchPath() }) {
    if (bytes) await writeFile(path, bytes);
    const file = {
      key: randomUUID(),
      name,
      contentType: await contentTypeOf(path),
      size: (await stat(path)).size,
    };
    await store.put(file.key, path);
    return file;
  }

  return { ...store, put, scratchDir, scratchPath };
}
