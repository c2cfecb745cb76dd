import { Buffer } from 'node:buffer';
import { gzipSync } from 'node:zlib';
import {
  HEADER_BYTES,
  MAGIC,
  MAX_BODY_BYTES,
  MAX_TRIANGLES,
  ModelFormatError,
  STEPS_PER_METRE,
  STREAMS,
  VERSION,
} from './layout.js';
import { packRotation } from './rotation.js';
import { writeShapes } from './shapes.js';
import { VarintWriter } from './varints.js';

const toGrid = (metres) => Math.round(metres * STEPS_PER_METRE);

/**
 * Runs on Node. Plain arrays may stand in for the typed ones.
 * @param {import('./layout.js').Model} model
 * @returns {Buffer}
 */
export function writeModel({ origin, serials, shapes, rotations, parts }, { quick = false } = {}) {
  const out = Object.fromEntries(STREAMS.map((name) => [name, new VarintWriter()]));
  writeShapes(out, shapes);
  out.parts.unsigned(serials.length);
  serials.forEach((serial, index) => out.parts.signed(serial - (serials[index - 1] ?? 0)));
  writeRotations(out.parts, rotations);
  writeParts(out.parts, parts);

  const lengths = new VarintWriter();
  const streams = Object.values(out).map(({ bytes }) => bytes);
  for (const { length } of streams) lengths.unsigned(length);
  const body = Buffer.concat([Buffer.alloc(24), lengths.bytes, ...streams]);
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

function writeRotations(out, rotations) {
  out.unsigned(rotations.length / 9);
  for (let at = 0; at < rotations.length; at += 9) {
    const quaternion = packRotation(rotations, at);
    // Its length does not matter, so the low bits that all four leave empty are dropped.
    const bits = quaternion.reduce((all, value) => all | value);
    for (const value of quaternion) out.signed(value / (bits & -bits));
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
