import {
  HEADER_BYTES,
  MAGIC,
  MAX_BODY_BYTES,
  MAX_TRIANGLES,
  ModelFormatError,
  STEPS_PER_METRE,
  STREAMS,
  VERSION,
  damaged,
} from './layout.js';
import { unpackRotation } from './rotation.js';
import { readShapes } from './shapes.js';
import { VarintReader, checkIndex } from './varints.js';

// Deflate cannot shrink anything further than this.
const MAX_DEFLATE_RATIO = 1032;

/**
 * Runs in the page and on Node. Rejects with a ModelFormatError, whatever the bytes are.
 * @param {ArrayBuffer | Uint8Array} file
 * @returns {Promise<import('./layout.js').Model>}
 */
export async function readModel(file) {
  const body = await inflateBody(ArrayBuffer.isView(file) ? file : new Uint8Array(file));
  if (body.length < 24) throw damaged('it has no origin');
  const view = new DataView(body.buffer);
  const origin = [0, 8, 16].map((at) => view.getFloat64(at, true));
  if (!origin.every(Number.isFinite)) throw damaged('its origin is not a position');

  const streams = splitStreams(body);
  const shapes = readShapes(streams);
  const input = streams.parts;
  const serials = new Uint32Array(input.count(1));
  for (let i = 0, serial = 0; i < serials.length; i++) serials[i] = serial += input.signed();
  const rotations = readRotations(input);
  const parts = readParts(input, serials.length, shapes.length, rotations.length / 9);
  if (STREAMS.some((name) => streams[name].remaining > 0)) throw damaged('it goes on past its end');

  let triangles = 0;
  for (let i = 0; i < parts.count; i++) triangles += shapes[parts.shape[i]].indices.length / 3;
  if (triangles > MAX_TRIANGLES) throw damaged('it lists too many triangles');
  return { origin, serials, shapes, rotations, parts };
}

async function inflateBody(bytes) {
  if (MAGIC.some((byte, i) => i < bytes.length && bytes[i] !== byte)) {
    throw new ModelFormatError('not-a-model', 'This is not a model file.');
  }
  if (bytes.length <= HEADER_BYTES) throw damaged('it is cut off');
  const version = bytes[MAGIC.length];
  if (version !== VERSION) {
    throw new ModelFormatError(
      'unsupported-version',
      `The model file has version ${version}, and this viewer reads version ${VERSION}.`,
    );
  }
  const length = new DataView(bytes.buffer, bytes.byteOffset).getUint32(MAGIC.length + 1, true);
  if (length > Math.min(MAX_BODY_BYTES, bytes.length * MAX_DEFLATE_RATIO)) throw damaged('its size is wrong');

  const body = new Uint8Array(length);
  const { readable, writable } = new DecompressionStream('gzip');
  const writer = writable.getWriter();
  const reader = readable.getReader();
  // A failure shows on the reading side too, and is reported there.
  Promise.all([writer.write(bytes.subarray(HEADER_BYTES)), writer.close()]).catch(() => {});
  let filled = 0;
  try {
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
      body.set(chunk.value, filled);
      filled += chunk.value.length;
    }
  } catch {
    reader.cancel().catch(() => {});
    throw damaged('it is cut off or its contents have changed');
  }
  if (filled !== length) throw damaged('it is cut off');
  return body;
}

function splitStreams(body) {
  const table = new VarintReader(body, 24);
  const lengths = STREAMS.map(() => table.unsigned());
  if (lengths.reduce((sum, length) => sum + length) !== table.remaining) throw damaged('its size is wrong');
  let end = table.offset;
  return Object.fromEntries(
    STREAMS.map((name, n) => [name, new VarintReader(body.subarray(end, (end += lengths[n])))]),
  );
}

function readRotations(input) {
  const rotations = new Float32Array(input.count(4) * 9);
  for (let at = 0; at < rotations.length; at += 9) {
    unpackRotation(input.signed(), input.signed(), input.signed(), input.signed(), rotations, at);
    if (Number.isNaN(rotations[at])) throw damaged('a rotation is empty');
  }
  return rotations;
}

function readParts(input, ...lengths) {
  const count = input.count(6);
  const [member, shape, rotation] = lengths.map((length) => {
    const column = new Uint32Array(count);
    for (let i = 0, index = 0; i < count; i++) column[i] = checkIndex((index += input.signed()), length);
    return column;
  });
  const position = new Float32Array(count * 3);
  for (let axis = 0; axis < 3; axis++) {
    for (let i = 0, steps = 0; i < count; i++)
      position[i * 3 + axis] = (steps += input.signed()) / STEPS_PER_METRE;
  }
  return { count, member, shape, rotation, position };
}
