import { areaVector } from './surface.js';

/**
 * @typedef {object} Form  A shape as it is drawn at one level of detail.
 * @property {ArrayLike<number>} positions
 * @property {ArrayLike<number>} triangles
 * @property {number[]} lines  What has become too thin for triangles.
 * @property {() => number[]} edges  Creases, inked over the triangles.
 */

/** Vertices lie on a 0.5 mm grid, so a lattice this fine would merge next to nothing. */
export const FINEST_CELL = 0.001;

/**
 * Merges the vertices that share a cell of a lattice laid over the shape, which moves none by much more
 * than a cell along an axis. So a flange becomes a sheet, a bolt hole closes, and a curved rail a line.
 * @returns {Form}
 */
export function simplify(shape, cell) {
  if (cell <= FINEST_CELL) return formOf(shape.positions, shape.triangles, [], () => shape.creases);
  const { positions, merged } = snap(shape, cell);
  const { triangles, slivers } = mergeTriangles(shape.triangles, merged, positions);
  return formOf(positions, triangles, linesLeft(slivers, triangles, positions, cell), () =>
    triangles.length > 0 ? distinctPairs(shape.creases.map((vertex) => merged[vertex])) : [],
  );
}

function formOf(positions, triangles, lines, findEdges) {
  let edges;
  return { positions, triangles, lines, edges: () => (edges ??= findEdges()) };
}

/** An even number of steps puts a lattice plane through the middle, where a web lies. */
function stepsAcross(size, cell) {
  if (size < cell / 2) return 0;
  return size < cell * 1.5 ? 1 : 2 * Math.ceil(size / cell / 2 - 0.25);
}

function snap({ positions: source, min, size }, cell) {
  // Plain arrays: a model has hundreds of small shapes, and a typed array is slow to make.
  const count = source.length / 3;
  const keys = new Array(count).fill(0);
  const snapped = new Array(source.length).fill(0);
  for (let axis = 0; axis < 3; axis++) {
    const steps = stepsAcross(size[axis], cell);
    const scale = steps === 0 ? 0 : steps / size[axis];
    // Each plane sits at the mean of its vertices, so faces along the axes stay flat and in place.
    const sums = new Array((steps + 1) * 2).fill(0);
    for (let i = axis; i < source.length; i += 3) {
      const plane = Math.round((source[i] - min[axis]) * scale);
      sums[plane * 2] += source[i];
      sums[plane * 2 + 1]++;
    }
    for (let vertex = 0, i = axis; vertex < count; vertex++, i += 3) {
      const plane = Math.round((source[i] - min[axis]) * scale);
      const outer = steps > 0 && (plane === 0 || plane === steps);
      snapped[i] = outer ? min[axis] + (size[axis] * plane) / steps : sums[plane * 2] / sums[plane * 2 + 1];
      keys[vertex] = keys[vertex] * (steps + 1) + plane;
    }
  }

  const byKey = new Map();
  const positions = [];
  const merged = new Array(count);
  for (let vertex = 0; vertex < count; vertex++) {
    let kept = byKey.get(keys[vertex]);
    if (kept === undefined) {
      byKey.set(keys[vertex], (kept = byKey.size));
      positions.push(snapped[vertex * 3], snapped[vertex * 3 + 1], snapped[vertex * 3 + 2]);
    }
    merged[vertex] = kept;
  }
  return { positions, merged };
}

const normal = new Float64Array(3);

function mergeTriangles(source, merged, positions) {
  const count = positions.length / 3;
  const keyOf = (a, b, c) => (a * count + b) * count + c;
  const seen = new Set();
  const triangles = [];
  const slivers = [];
  for (let i = 0; i < source.length; i += 3) {
    const a = merged[source[i]];
    const b = merged[source[i + 1]];
    const c = merged[source[i + 2]];
    if (a === b && b === c) continue;
    if (a === b || b === c || c === a || areaVector(positions, a, b, c, normal) < 1e-10) {
      slivers.push(a, b, b, c);
      continue;
    }
    // The same whichever corner the triangle starts from.
    const key = Math.min(keyOf(a, b, c), keyOf(b, c, a), keyOf(c, a, b));
    if (!seen.has(key)) triangles.push(a, b, c);
    seen.add(key);
  }
  return { triangles, slivers };
}

// Small for small shapes, since a set is much quicker with integers of 31 bits.
const pairKey = (a, b) => (a < b ? b * b + a : a * a + b);

function distinctPairs(pairs, seen = new Set()) {
  const distinct = [];
  for (let i = 0; i < pairs.length; i += 2) {
    const key = pairKey(pairs[i], pairs[i + 1]);
    if (pairs[i] !== pairs[i + 1] && !seen.has(key)) distinct.push(pairs[i], pairs[i + 1]);
    seen.add(key);
  }
  return distinct;
}

function gap(positions, a, b) {
  let squared = 0;
  for (let axis = 0; axis < 3; axis++) squared += (positions[a * 3 + axis] - positions[b * 3 + axis]) ** 2;
  return Math.sqrt(squared);
}

/** Flattened triangles stand as lines, unless the remaining surface covers them already. */
function linesLeft(slivers, triangles, positions, cell) {
  if (slivers.length === 0) return slivers;
  const onSurface = new Array(positions.length / 3).fill(0);
  const sides = new Set();
  for (let i = 0; i < triangles.length; i++) {
    onSurface[triangles[i]] = 1;
    sides.add(pairKey(triangles[i], triangles[i % 3 === 2 ? i - 2 : i + 1]));
  }
  const loose = [];
  for (let i = 0; i < slivers.length; i += 2) {
    const a = slivers[i];
    const b = slivers[i + 1];
    if (!onSurface[a] || !onSurface[b] || gap(positions, a, b) > cell * 3) loose.push(a, b);
  }
  return distinctPairs(loose, sides);
}
