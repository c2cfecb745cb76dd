/**
 * What the writer and the reader agree on. docs/model-format.md describes the bytes.
 *
 * @typedef {object} Model  Lengths are metres and z is up, as in IFC.
 * @property {number[]} origin  World position of the model's zero; all else is relative to it.
 * @property {Uint32Array} serials  By member index: the member's serial, or CONTEXT_SERIAL.
 * @property {{positions: Float32Array, indices: Uint16Array | Uint32Array}[]} shapes
 *   Welded triangle meshes, each in its own frame. Shapes may share one `indices` array.
 * @property {Float32Array} rotations  Nine numbers each: where the shape's x, y and z axes point.
 *   They never scale or mirror.
 * @property {Parts} parts
 *
 * @typedef {object} Parts  Columns, in order of member index. A shape's vertex v is drawn at
 *   position + v.x * xAxis + v.y * yAxis + v.z * zAxis.
 * @property {number} count
 * @property {Uint32Array} member  Index into serials.
 * @property {Uint32Array} shape  Index into shapes.
 * @property {Uint32Array} rotation  Index into rotations.
 * @property {Float32Array} position  Three numbers each.
 */

export const MAGIC = [0x53, 0x54, 0x4c, 0x4d];
export const VERSION = 1;
export const HEADER_BYTES = 9;
/** The body's streams of numbers, in order. */
export const STREAMS = ['counts', 'indices', 'codes', 'values', 'parts'];

/** Serials of real members start at 1. */
export const CONTEXT_SERIAL = 0;
/** A project's model keeps its two kinds of context at these member indices. */
export const FASTENERS_INDEX = 0;
export const SURROUNDINGS_INDEX = 1;

/** Vertices and positions lie on a 0.5 mm grid. */
export const STEPS_PER_METRE = 2000;

export const MAX_BODY_BYTES = 256 * 1024 * 1024;
/** Counted over parts, so it bounds what a page can be asked to expand. */
export const MAX_TRIANGLES = 200_000_000;

export class ModelFormatError extends Error {
  /** @param {'not-a-model' | 'unsupported-version' | 'damaged' | 'too-large'} code */
  constructor(code, message) {
    super(message);
    this.name = 'ModelFormatError';
    this.code = code;
  }
}

export const damaged = (detail) => new ModelFormatError('damaged', `The model file is damaged: ${detail}.`);
