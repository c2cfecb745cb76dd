import { open, readdir, rename } from 'node:fs/promises';
import { dirname, join } from 'node:path';

export async function syncPath(path) {
  const handle = await open(path, 'r');
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}

/** After this a power cut leaves `to` whole; before it, `to` does not exist. */
export async function moveFileDurably(from, to) {
  await syncPath(from);
  await rename(from, to);
  await syncPath(dirname(to));
}

export async function moveFolderDurably(from, to) {
  const entries = await readdir(from, { recursive: true });
  for (const entry of entries) await syncPath(join(from, entry));
  await moveFileDurably(from, to);
}
