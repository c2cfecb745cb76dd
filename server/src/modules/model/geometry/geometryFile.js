import { HEADER_BYTES, ModelFormatError } from '#viewer/format/layout.js';
import { readModel } from '#viewer/format/readModel.js';
import { writeModel } from '#viewer/format/writeModel.js';
import { ModelError } from '../errors.js';

// One import's geometry is a model file whose "members" are the file's elements and whose
// "serials" say what each is, followed by the elements' GlobalIds.
export const [MEMBER, FASTENER, SURROUNDING] = [0, 1, 2];

export function writeModelFile(model, options) {
  try {
    return writeModel(model, options);
  } catch (error) {
    throw error instanceof ModelFormatError ? new ModelError('out-of-memory') : error;
  }
}

export function writeGeometry(model, globalIds) {
  const file = writeModelFile(model, { quick: true });
  const length = Buffer.alloc(4);
  length.writeUInt32LE(file.length);
  return Buffer.concat([length, file, Buffer.from(JSON.stringify(globalIds))]);
}

/** The model's header ends with this figure. */
export const unpackedBytes = (bytes) =>
  new DataView(bytes.buffer, bytes.byteOffset).getUint32(HEADER_BYTES, true);

export async function readGeometry(bytes) {
  const geometry = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const end = 4 + geometry.readUInt32LE(0);
  const model = await readModel(geometry.subarray(4, end));
  return { model, roles: model.serials, globalIds: JSON.parse(geometry.toString('utf8', end)) };
}
