import { CONTEXT_SERIAL } from '../../format/layout.js';
import { PartTree } from './PartTree.js';
import { Shape } from './Shape.js';
import { simplify } from './simplify.js';

/** Bolts, cleats and stiffeners: most of a model's parts, and too small to see from afar. */
export const FITTING_METRES = 0.6;

/** A model made ready to draw and to pick from. */
export class Scene {
  #fittingParts;
  #fittings = null;
  #forms = new Map();

  /** @param {import('../../format/layout.js').Model} model */
  constructor({ serials, shapes, rotations, parts }) {
    this.serials = serials;
    this.rotations = rotations;
    this.parts = parts;
    this.shapes = shapes.map((shape) => new Shape(shape));
    /** By part: the centre and the half sizes of its bounds. Filled as each tree is made. */
    this.boxes = new Float32Array(parts.count * 6);

    const lengths = Float32Array.from(this.shapes, (shape) => (shape.indices.length ? shape.length : -1));
    /** By member: its longest part, which is drawn however far away it is. */
    this.mainParts = longestParts(parts, lengths, serials);

    const order = new Uint32Array(parts.count);
    let large = 0;
    let small = parts.count;
    let area = 0;
    for (let part = 0; part < parts.count; part++) {
      const length = lengths[parts.shape[part]];
      area += length * this.shapes[parts.shape[part]].width;
      if (length >= FITTING_METRES || this.isMain(part)) order[large++] = part;
      else if (length >= 0) order[--small] = part;
    }
    this.#fittingParts = order.subarray(small);
    this.frame = this.#treeOf(order.subarray(0, large));
    this.bounds = this.frame.box.clone().expandByScalar(FITTING_METRES);
    /** The parts' area from the side, over the square of the model's diagonal. */
    this.fullness = area / this.bounds.min.distanceToSquared(this.bounds.max);
  }

  get fittings() {
    if (!this.#fittings) {
      this.#fittings = this.#treeOf(this.#fittingParts);
      this.bounds.union(this.#fittings.box);
    }
    return this.#fittings;
  }

  isMain(part) {
    return this.mainParts[this.parts.member[part]] === part;
  }

  /** The parts of the members that pass `test`, with their boxes filled. */
  partsOf(test) {
    const passing = [this.frame, this.fittings].map(({ parts }) =>
      parts.filter((part) => test(this.parts.member[part])),
    );
    const all = new Uint32Array(passing[0].length + passing[1].length);
    all.set(passing[0]);
    all.set(passing[1], passing[0].length);
    return all;
  }

  /** The simplified shapes for one cell size, made as they are asked for. */
  formsAt(cell) {
    if (!this.#forms.has(cell)) this.#forms.set(cell, new Array(this.shapes.length));
    const forms = this.#forms.get(cell);
    return (shape) => (forms[shape] ??= simplify(this.shapes[shape], cell));
  }

  forgetForms() {
    this.#forms.clear();
  }

  #treeOf(list) {
    const { boxes, rotations, shapes } = this;
    const { shape, rotation, position } = this.parts;
    for (let i = 0; i < list.length; i++) {
      const part = list[i];
      const { min, size } = shapes[shape[part]];
      const halfX = size[0] / 2;
      const halfY = size[1] / 2;
      const halfZ = size[2] / 2;
      for (let axis = 0, r = rotation[part] * 9; axis < 3; axis++, r++) {
        const x = rotations[r];
        const y = rotations[r + 3];
        const z = rotations[r + 6];
        boxes[part * 6 + axis] =
          position[part * 3 + axis] + (min[0] + halfX) * x + (min[1] + halfY) * y + (min[2] + halfZ) * z;
        boxes[part * 6 + axis + 3] = halfX * Math.abs(x) + halfY * Math.abs(y) + halfZ * Math.abs(z);
      }
    }
    return new PartTree(list, boxes);
  }
}

function longestParts(parts, lengths, serials) {
  const longest = new Int32Array(serials.length).fill(-1);
  const best = new Float32Array(serials.length).fill(-1);
  for (let part = 0; part < parts.count; part++) {
    const member = parts.member[part];
    const length = lengths[parts.shape[part]];
    if (length <= best[member] || serials[member] === CONTEXT_SERIAL) continue;
    best[member] = length;
    longest[member] = part;
  }
  return longest;
}
