import { indexArrayFor } from './meshes.js';
import { tagOf } from './tag.js';

/** An end of the part, the tag, and the two half sides of its cross-section. */
export const RIBBON_LAYOUT = {
  stride: 32,
  attributes: [
    ['FLOAT', 3, 0],
    ['UNSIGNED_INT', 1, 12],
    ['SHORT', 3, 16],
    ['SHORT', 3, 24],
  ],
};
export const RIBBON_STEPS_PER_METRE = 2000;

const QUAD = [0, 1, 2, 0, 2, 3];
// Long enough to keep a direction, and short enough for 16 bits.
const halfSide = (size) => Math.min(32_000, Math.max(8, (size * RIBBON_STEPS_PER_METRE) / 2));

export function quadIndices(count) {
  const indices = new (indexArrayFor(count * 4))(count * 6);
  for (let quad = 0; quad < count; quad++) {
    for (let corner = 0; corner < 6; corner++) indices[quad * 6 + corner] = quad * 4 + QUAD[corner];
  }
  return indices;
}

/** A part a few pixels wide is one quad, which the shader turns to the eye and widens to match it. */
export function expandRibbons(scene, list) {
  const { parts, shapes, rotations, boxes } = scene;
  const vertices = new Float32Array(list.length * 32);
  const tags = new Uint32Array(vertices.buffer);
  const sides = new Int16Array(vertices.buffer);
  for (let i = 0; i < list.length; i++) {
    const part = list[i];
    const { size, length, longAxis } = shapes[parts.shape[part]];
    const r = parts.rotation[part] * 9;
    const second = (longAxis + 1) % 3;
    const third = (longAxis + 2) % 3;
    const tag = tagOf(scene, part);
    for (let axis = 0; axis < 3; axis++) {
      const half = (rotations[r + longAxis * 3 + axis] * length) / 2;
      const across = Math.round(rotations[r + second * 3 + axis] * halfSide(size[second]));
      const through = Math.round(rotations[r + third * 3 + axis] * halfSide(size[third]));
      for (let corner = 0, vertex = i * 4; corner < 4; corner++, vertex++) {
        // At either end, the cross product of the two sides points out of the part.
        const end = corner < 2 ? 1 : -1;
        vertices[vertex * 8 + axis] = boxes[part * 6 + axis] + half * end;
        sides[vertex * 16 + 8 + axis] = across;
        sides[vertex * 16 + 12 + axis] = through * end;
        tags[vertex * 8 + 3] = tag;
      }
    }
  }
  return { vertices, indices: quadIndices(list.length), runs: { ribbons: list.length * 6 } };
}
