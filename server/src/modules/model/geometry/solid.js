import {
  emptyBox,
  frameAlong,
  growBox,
  invertRigid,
  lengthOf,
  sizeOf,
  transformPoints,
} from './transforms.js';

const WELD_STEPS_PER_METRE = 100_000;
const MAX_SOLID_METRES = 10_000;
// Of two faces that are equal but for rounding, the first wins, so that equal solids get equal frames.
const CLEARLY_LARGER = 1.001;

/** Joins the vertices that web-ifc repeats for each face, and drops triangles that have no area left. */
export function weld(vertices, triangles, metres) {
  const count = vertices.length / 6;
  const slots = new Int32Array(2 ** Math.ceil(Math.log2(count * 2 + 1)));
  const grid = new Int32Array(count * 3);
  const positions = new Float64Array(count * 3);
  const scale = metres * WELD_STEPS_PER_METRE;
  let used = 0;
  const weldVertex = (vertex) => {
    const x = Math.round(vertices[vertex * 6] * scale) | 0;
    const y = Math.round(vertices[vertex * 6 + 1] * scale) | 0;
    const z = Math.round(vertices[vertex * 6 + 2] * scale) | 0;
    let slot = (Math.imul(x, 73856093) ^ Math.imul(y, 19349663) ^ Math.imul(z, 83492791)) >>> 5;
    for (; ; slot++) {
      slot &= slots.length - 1;
      if (slots[slot] === 0) break;
      const at = (slots[slot] - 1) * 3;
      if (grid[at] === x && grid[at + 1] === y && grid[at + 2] === z) return at / 3;
    }
    grid[used * 3] = x;
    grid[used * 3 + 1] = y;
    grid[used * 3 + 2] = z;
    for (let axis = 0; axis < 3; axis++) positions[used * 3 + axis] = vertices[vertex * 6 + axis] * metres;
    slots[slot] = ++used;
    return used - 1;
  };
  const indices = new Uint32Array(triangles.length);
  let filled = 0;
  for (let i = 0; i + 2 < triangles.length; i += 3) {
    if (triangles[i] >= count || triangles[i + 1] >= count || triangles[i + 2] >= count) continue;
    const a = weldVertex(triangles[i]);
    const b = weldVertex(triangles[i + 1]);
    const c = weldVertex(triangles[i + 2]);
    if (a === b || b === c || a === c) continue;
    indices[filled++] = a;
    indices[filled++] = b;
    indices[filled++] = c;
  }
  return { positions: positions.subarray(0, used * 3), indices: indices.slice(0, filled) };
}

/**
 * Brings a mesh to a frame of its own, found from its faces, so that copies of a solid come out the
 * same however the file turned them. `frame` leads back. Null if there is nothing sound to draw.
 */
export function makeSolid({ positions: given, indices }) {
  const frame = given.every(Number.isFinite) && findFrame(areaVectors(given, indices));
  if (!frame) return null;
  const box = growBox(emptyBox(), given, invertRigid(frame));
  const size = sizeOf(box);
  if (!(lengthOf(size) < MAX_SOLID_METRES)) return null;
  frame.splice(9, 3, ...transformPoints(frame, box.slice(0, 3)));
  const positions = transformPoints(invertRigid(frame), given);
  return { positions, indices, frame, size, measures: null, shape: null, distorted: null };
}

/** For each triangle, its normal times twice its area. */
export function areaVectors(points, indices) {
  const vectors = new Float64Array(indices.length);
  for (let i = 0; i < indices.length; i += 3) {
    const a = indices[i] * 3;
    const b = indices[i + 1] * 3;
    const c = indices[i + 2] * 3;
    const ux = points[b] - points[a];
    const uy = points[b + 1] - points[a + 1];
    const uz = points[b + 2] - points[a + 2];
    const vx = points[c] - points[a];
    const vy = points[c + 1] - points[a + 1];
    const vz = points[c + 2] - points[a + 2];
    vectors[i] = uy * vz - uz * vy;
    vectors[i + 1] = uz * vx - ux * vz;
    vectors[i + 2] = ux * vy - uy * vx;
  }
  return vectors;
}

/** z is square to the largest face, and x to the largest face that stands on it: a beam's web and flange. */
function findFrame(faces) {
  const largest = (score) => {
    let best = 0;
    let found = -1;
    for (let i = 0; i < faces.length; i += 3) {
      const value = score(faces[i], faces[i + 1], faces[i + 2]);
      if (value <= best * CLEARLY_LARGER) continue;
      best = value;
      found = i;
    }
    return found < 0 ? null : [faces[found], faces[found + 1], faces[found + 2]];
  };
  const first = largest((x, y, z) => x * x + y * y + z * z);
  if (!first) return null;
  const length = lengthOf(first);
  const [nx, ny, nz] = first.map((value) => value / length);
  const second = largest((x, y, z) => {
    const whole = x * x + y * y + z * z;
    const across = whole - (x * nx + y * ny + z * nz) ** 2;
    return across > whole * 1e-4 ? across : 0;
  });
  return frameAlong(first, second?.map((value) => value / lengthOf(second)) ?? [1, 0, 0], [0, 0, 0]);
}
