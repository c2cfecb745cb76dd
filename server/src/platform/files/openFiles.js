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

export async function openFiles({ dataDir, s3 }, db) {
  const scratchDir = join(dataDir, 'scratch');
  await mkdir(scratchDir, { recursive: true, mode: 0o700 });
  const scratchPath = () => join(scratchDir, randomUUID());
  // The S3 client is large, so it loads only where it is used.
  const store = await (s3
    ? (await import('./s3Store.js')).openS3Store(s3, scratchPath)
    : openDiskStore(dataDir));

  /** Stores a scratch file, or `bytes`, for good, outside any transaction. Pass the result to `recordFile`. */
  async function put({ name, bytes, path = scratchPath() }) {
    if (bytes) await writeFile(path, bytes);
    const file = {
      key: randomUUID(),
      name,
      contentType: await contentTypeOf(path),
      size: (await stat(path)).size,
    };
    await db.insertInto('looseFiles').values({ key: file.key }).execute();
    await store.put(file.key, path);
    return file;
  }

  return { ...store, put, putAs: store.put, scratchDir, scratchPath };
}
