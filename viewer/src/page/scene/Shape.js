import { creasesOf, outwardTriangles } from './surface.js';

/** A mesh that many parts may share, with its measures. What is costly is worked out on first use. */
export class Shape {
  #triangles = null;
  #creases = null;

  constructor({ positions, indices }) {
    this.positions = positions;
    this.indices = indices;
    this.min = [0, 0, 0];
    this.size = [0, 0, 0];
    for (let axis = 0; axis < 3 && positions.length > 0; axis++) {
      let low = positions[axis];
      let high = low;
      for (let i = axis + 3; i < positions.length; i += 3) {
        if (positions[i] < low) low = positions[i];
        else if (positions[i] > high) high = positions[i];
      }
      this.min[axis] = low;
      this.size[axis] = high - low;
    }
    const { size } = this;
    this.length = Math.max(size[0], size[1], size[2]);
    this.longAxis = size.indexOf(this.length);
    this.width = Math.max(size[(this.longAxis + 1) % 3], size[(this.longAxis + 2) % 3]);
    this.thickness = Math.min(size[0], size[1], size[2]);
  }

  get triangles() {
    return (this.#triangles ??= outwardTriangles(this));
  }

  get creases() {
    return (this.#creases ??= creasesOf(this));
  }
}
