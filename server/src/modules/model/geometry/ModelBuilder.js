import { hash } from 'node:crypto';
import { STEPS_PER_METRE } from '#viewer/format/layout.js';
import { packRotation, unpackRotation } from '#viewer/format/rotation.js';
import { emptyBox, growBox, lengthOf, sizeOf } from './transforms.js';

/** Nothing further than this from a model's origin is drawn: it is a stray, or in other coordinates. */
export const REACH_METRES = 20_000;

// Steel has dimensions such as 4.25 mm, which lie halfway between two steps. Rounding a little off
// the half keeps noise from sending equal solids different ways.
const toSteps = (metres) => Math.floor(metres * STEPS_PER_METRE + 0.507);

function hasSameAxes(a, b) {
  for (let i = 0; i < 6; i++) if (a[i] !== b[i]) return false;
  return true;
}

/** Collects parts into a model, keeping each shape and each rotation once. */
export class ModelBuilder {
  #origin;
  #shapes = [];
  #shapeByKey = new Map();
  #coarseness = [];
  #rotations = [];
  #rotationByKey = new Map();
  #rotationsOfShape = [];
  #parts = { member: [], shape: [], rotation: [], position: [] };

  /** @param {number[]} origin  In whole metres, so that all models share one grid. */
  constructor(origin) {
    this.#origin = origin;
  }

  addShape({ positions, indices }) {
    const steps = new Int32Array(positions.length + indices.length + 1);
    for (let i = 0; i < positions.length; i++) steps[i] = toSteps(positions[i]);
    steps.set(indices, positions.length);
    steps[steps.length - 1] = positions.length;
    const key = hash('sha1', steps, 'latin1');
    if (!this.#shapeByKey.has(key)) {
      const snapped = new Float64Array(positions.length);
      for (let i = 0; i < snapped.length; i++) snapped[i] = steps[i] / STEPS_PER_METRE;
      this.#shapeByKey.set(key, this.#shapes.push({ positions: snapped, indices }) - 1);
      // A small part can do with a coarse rotation. Each of these moves a vertex by under 0.1 mm.
      const reach = lengthOf(sizeOf(growBox(emptyBox(), snapped)));
      this.#coarseness.push(reach < 0.2 ? 512 : reach < 3 ? 32 : 1);
    }
    return this.#shapeByKey.get(key);
  }

  /** The rotation of a transform, as exact as this shape needs it. */
  addRotation(transform, shape) {
    const step = this.#coarseness[shape];
    // Most parts of a shape stand as one of a few others do, and comparing is quicker than packing.
    const known = (this.#rotationsOfShape[shape] ??= []);
    const same = known.find((other) => hasSameAxes(other.transform, transform));
    if (same) return same.rotation;
    const [x, y, z, w] = packRotation(transform).map((value) => Math.round(value / step) * step);
    const key = `${x},${y},${z},${w}`;
    let rotation = this.#rotationByKey.get(key);
    if (rotation === undefined) {
      rotation = this.#rotations.length / 9;
      this.#rotationByKey.set(key, rotation);
      unpackRotation(x, y, z, w, this.#rotations, this.#rotations.length);
    }
    if (known.length < 32) known.push({ transform, rotation });
    return rotation;
  }

  /** Parts come in order of member. The position is in the world. */
  addPart(member, shape, rotation, x, y, z) {
    const [ox, oy, oz] = this.#origin;
    this.#parts.member.push(member);
    this.#parts.shape.push(shape);
    this.#parts.rotation.push(rotation);
    this.#parts.position.push(
      toSteps(x - ox) / STEPS_PER_METRE,
      toSteps(y - oy) / STEPS_PER_METRE,
      toSteps(z - oz) / STEPS_PER_METRE,
    );
  }

  /** @returns {import('#viewer/format/layout.js').Model} */
  finish(serials) {
    const parts = { ...this.#parts, count: this.#parts.member.length };
    return { origin: this.#origin, serials, shapes: this.#shapes, rotations: this.#rotations, parts };
  }
}
