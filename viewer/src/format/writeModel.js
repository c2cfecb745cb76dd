import { Buffer } from 'node:buffer';
import { gzipSync } from 'node:zlib';
import {
  HEADER_BYTES,
  MAGIC,
  MAX_BODY_BYTES,
  MAX_TRIANGLES,
  ModelFormatError,
  STEPS_PER_METRE,
  VERSION,
} from './layout.js';
import { packRotation } from './rotation.js';
import { VarintWriter } from './varints.js';

const toGrid = (metres) => Math.round(metres * STEPS_PER_METRE);

/**
 * Runs on Node. Plain arrays may stand in for the typed ones.
 * @param {import('./layout.js').Model} model
 * @returns {Buffer}
 */
export function writeModel({ origin, serials, shapes, rotations, parts }, { quick = false } = {}) {
  const out = new VarintWriter();
  out.unsigned(serials.length);
  serials.forEach((serial, index) => out.signed(serial - (serials[index - 1] ?? 0)));
  writeShapes(out, shapes);
  out.unsigned(rotations.length / 9);
  for (let at = 0; at < rotations.length; at += 9) packRotation(rotations, at).forEach((n) => out.signed(n));
  writeParts(out, parts);

  const body = Buffer.concat([Buffer.alloc(24), out.bytes]);
  origin.forEach((value, axis) => body.writeDoubleLE(value, axis * 8));
  let triangles = 0;
  for (let i = 0; i < parts.count; i++) triangles += shapes[parts.shape[i]].indices.length / 3;
  if (body.length > MAX_BODY_BYTES || triangles > MAX_TRIANGLES) {
    throw new ModelFormatError('too-large', 'The model has more geometry than a phone can show.');
  }

  const header = Buffer.alloc(HEADER_BYTES);
  header.set([...MAGIC, VERSION]);
  header.writeUInt32LE(body.length, MAGIC.length + 1);
  return Buffer.concat([header, gzipSync(body, { level: quick ? 1 : 9 })]);
}

function writeShapes(out, shapes) {
  out.unsigned(shapes.length);
  for (const { positions, indices } of shapes) {
    out.unsigned(positions.length / 3);
    out.unsigned(indices.length / 3);
    positions.forEach((value, i) => out.signed(toGrid(value) - toGrid(positions[i - 3] ?? 0)));
    indices.forEach((index, i) => out.signed(index - (indices[i - 1] ?? 0)));
  }
}

function writeParts(out, parts) {
  out.unsigned(parts.count);
  const column = (values, stride, offset, toInteger) => {
    for (let i = 0, last = 0; i < parts.count; i++) {
      const value = toInteger(values[i * stride + offset]);
      out.signed(value - last);
      last = value;
    }
  };
  for (const values of [parts.member, parts.shape, parts.rotation]) column(values, 1, 0, Number);
  for (let axis = 0; axis < 3; axis++) column(parts.position, 3, axis, toGrid);
}
