import { Box3 } from 'three/src/math/Box3.js';

const LEAF_PARTS = 48;

/** A run of parts that lie together. It splits in two when first asked, so only what is looked at is sorted. */
export class PartTree {
  #boxes;
  #children;
  #spread;
  box = new Box3();

  /**
   * @param {Uint32Array} parts  Reordered in place as the tree splits.
   * @param {Float32Array} boxes  By part: the centre and the half sizes of its bounds.
   */
  constructor(parts, boxes) {
    this.parts = parts;
    this.#boxes = boxes;
    let widest = 0;
    for (let axis = 0; axis < 3; axis++) {
      let low = Infinity;
      let high = -Infinity;
      let lowCentre = Infinity;
      let highCentre = -Infinity;
      for (let i = 0; i < parts.length; i++) {
        const centre = boxes[parts[i] * 6 + axis];
        const half = boxes[parts[i] * 6 + axis + 3];
        if (centre - half < low) low = centre - half;
        if (centre + half > high) high = centre + half;
        if (centre < lowCentre) lowCentre = centre;
        if (centre > highCentre) highCentre = centre;
      }
      this.box.min.setComponent(axis, low);
      this.box.max.setComponent(axis, high);
      if (highCentre - lowCentre > widest) {
        widest = highCentre - lowCentre;
        this.#spread = { axis, middle: (lowCentre + highCentre) / 2 };
      }
    }
  }

  get isLeaf() {
    return this.parts.length <= LEAF_PARTS || !this.#spread;
  }

  get children() {
    return (this.#children ??= this.#split());
  }

  #split() {
    const { parts } = this;
    const boxes = this.#boxes;
    const { axis, middle } = this.#spread;
    let below = 0;
    for (let i = 0; i < parts.length; i++) {
      const part = parts[i];
      if (boxes[part * 6 + axis] >= middle) continue;
      parts[i] = parts[below];
      parts[below++] = part;
    }
    return [parts.subarray(0, below), parts.subarray(below)].map((half) => new PartTree(half, boxes));
  }
}
