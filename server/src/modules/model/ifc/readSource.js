import { readFile, stat } from 'node:fs/promises';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import { ModelError } from '../errors.js';

const STEP_START = /^(\xEF\xBB\xBF)?\s*(\/\*.*?\*\/\s*)*ISO-10303-21/s;

/** The IFC text of a plain or zipped file. What the file is called does not matter. */
export async function readSource(path, limitBytes) {
  checkSize((await stat(path)).size, limitBytes);
  const file = await readFile(path);
  const bytes = file.toString('latin1', 0, 2) === 'PK' ? await unzipModel(file, limitBytes) : file;
  const start = bytes.toString('latin1', 0, 4096);
  if (STEP_START.test(start)) return bytes;
  if (bytes.length <= start.length && start.trim() === '') throw new ModelError('empty');
  throw await notIfc(bytes);
}

function checkSize(bytes, limitBytes) {
  if (bytes > limitBytes) throw new ModelError('too-large', { limitMb: Math.round(limitBytes / 2 ** 20) });
}

async function notIfc(bytes) {
  const { fileTypeFromBuffer } = await import('file-type');
  const type = await fileTypeFromBuffer(bytes).catch(() => undefined);
  return new ModelError('not-ifc', { found: type?.ext.toUpperCase() ?? null });
}

async function unzipModel(file, limitBytes) {
  const { default: yauzl } = await import('yauzl');
  // A zip's list of contents is at its end, so that is what a cut-off one lacks.
  const zip = await promisify(yauzl.fromBuffer)(file, { decodeStrings: false }).catch(() => {
    throw new ModelError('cut-off');
  });
  try {
    const models = await listModels(zip);
    if (models.length === 0) throw await notIfc(file);
    if (models.length > 1) throw new ModelError('several-models', { count: models.length });
    const [entry] = models;
    checkSize(entry.uncompressedSize, limitBytes);
    // yauzl fails the stream as soon as it passes the size that the zip declared.
    const bytes = Buffer.allocUnsafe(entry.uncompressedSize);
    let filled = 0;
    for await (const chunk of await promisify(zip.openReadStream).call(zip, entry)) {
      filled += chunk.copy(bytes, filled);
    }
    if (crc32(bytes) !== entry.crc32) throw new Error('its checksum is wrong');
    return bytes;
  } catch (error) {
    if (error instanceof ModelError) throw error;
    throw new ModelError('damaged', { detail: `the zip cannot be unpacked (${error.message})` });
  }
}

const listModels = (zip) =>
  new Promise((resolve, reject) => {
    const models = [];
    zip.on('entry', (entry) => {
      const name = entry.fileName.toString('latin1');
      if (/\.ifc$/i.test(name) && !name.startsWith('__MACOSX/')) models.push(entry);
    });
    zip.on('end', () => resolve(models));
    zip.on('error', reject);
  });
