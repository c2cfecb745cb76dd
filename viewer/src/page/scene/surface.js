// What a shape's triangles say about its surface.
import { isEvenlyWound } from '../../format/winding.js';

const CREASE_COSINE = Math.cos((35 * Math.PI) / 180);

/** Twice the triangle's area, as a vector along its normal. Corners are vertex numbers. */
export function areaVector(positions, a, b, c, out, at = 0) {
  const ux = positions[b * 3] - positions[a * 3];
  const uy = positions[b * 3 + 1] - positions[a * 3 + 1];
  const uz = positions[b * 3 + 2] - positions[a * 3 + 2];
  const vx = positions[c * 3] - positions[a * 3];
  const vy = positions[c * 3 + 1] - positions[a * 3 + 1];
  const vz = positions[c * 3 + 2] - positions[a * 3 + 2];
  const x = (out[at] = uy * vz - uz * vy);
  const y = (out[at + 1] = uz * vx - ux * vz);
  const z = (out[at + 2] = ux * vy - uy * vx);
  return Math.sqrt(x * x + y * y + z * z);
}

const normal = new Float64Array(3);

/**
 * The triangles wound so that back faces can be skipped. Exporters wind them either way, and some
 * leave a surface open or mixed; such a surface gets both sides.
 */
export function outwardTriangles({ positions, indices }) {
  const isEven = isEvenlyWound(indices);
  let volume = 0;
  for (let i = 0; i < indices.length; i += 3) {
    areaVector(positions, indices[i], indices[i + 1], indices[i + 2], normal);
    for (let axis = 0; axis < 3; axis++) volume += normal[axis] * positions[indices[i] * 3 + axis];
  }
  if (isEven && volume > 0) return indices;
  const reversed = indices.slice().reverse();
  if (isEven) return reversed;
  const both = new indices.constructor(indices.length * 2);
  both.set(indices);
  both.set(reversed, indices.length);
  return both;
}

/** Pairs of vertices where the surface folds sharply. */
export function creasesOf({ positions, indices }) {
  const vertexCount = positions.length / 3;
  const normals = new Array(indices.length).fill(0);
  const firstFace = new Map();
  const creases = [];
  for (let face = 0; face < indices.length; face += 3) {
    const area = areaVector(positions, indices[face], indices[face + 1], indices[face + 2], normals, face);
    if (area === 0) continue;
    for (let axis = 0; axis < 3; axis++) normals[face + axis] /= area;
    for (let corner = 0; corner < 3; corner++) {
      const a = indices[face + corner];
      const b = indices[face + ((corner + 1) % 3)];
      const key = a < b ? a * vertexCount + b : b * vertexCount + a;
      const other = firstFace.get(key);
      if (other === undefined) firstFace.set(key, face);
      else if (other >= 0) {
        let cosine = 0;
        for (let axis = 0; axis < 3; axis++) cosine += normals[face + axis] * normals[other + axis];
        if (Math.abs(cosine) > CREASE_COSINE) continue;
        creases.push(a, b);
        firstFace.set(key, -1);
      }
    }
  }
  return creases;
}
