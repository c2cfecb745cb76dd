// A transform is twelve numbers: where the x, y and z axes point, then the position.

export const IDENTITY = [1, 0, 0, 0, 1, 0, 0, 0, 1, 0, 0, 0];

export const dot = (a, b) => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a, b) => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
export const scaled = (a, factor) => [a[0] * factor, a[1] * factor, a[2] * factor];
export const subtract = (a, b) => [a[0] - b[0], a[1] - b[1], a[2] - b[2]];
export const lengthOf = (a) => Math.sqrt(dot(a, a));
export const normalised = (a) => scaled(a, 1 / lengthOf(a));

export const fromAxes = (x, y, z, at) => [
  x[0],
  x[1],
  x[2],
  y[0],
  y[1],
  y[2],
  z[0],
  z[1],
  z[2],
  at[0],
  at[1],
  at[2],
];

/** Square, right-handed axes with this z, and x as near to `towards` as it can be. */
export function frameAlong(direction, towards, at) {
  const z = normalised(direction);
  let y = cross(z, towards);
  if (lengthOf(y) < 1e-9) y = cross(z, Math.abs(z[0]) < 0.9 ? [1, 0, 0] : [0, 1, 0]);
  y = normalised(y);
  return fromAxes(cross(y, z), y, z, at);
}

/** The transform that applies `b`, then `a`. */
export function multiply(a, b) {
  if (b === IDENTITY) return a;
  if (a === IDENTITY) return b;
  const product = [0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0, 0];
  for (let at = 0; at < 12; at += 3) {
    for (let axis = 0; axis < 3; axis++) {
      product[at + axis] = a[axis] * b[at] + a[3 + axis] * b[at + 1] + a[6 + axis] * b[at + 2];
    }
  }
  for (let axis = 9; axis < 12; axis++) product[axis] += a[axis];
  return product;
}

export function transformPoints(m, points) {
  const moved = new Float64Array(points.length);
  for (let i = 0; i < points.length; i += 3) {
    for (let axis = 0; axis < 3; axis++) {
      moved[i + axis] =
        m[axis] * points[i] + m[3 + axis] * points[i + 1] + m[6 + axis] * points[i + 2] + m[9 + axis];
    }
  }
  return moved;
}

/** The inverse of a transform that neither scales nor mirrors. */
export function invertRigid(m) {
  const back = (at) => -(m[at] * m[9] + m[at + 1] * m[10] + m[at + 2] * m[11]);
  return [m[0], m[3], m[6], m[1], m[4], m[7], m[2], m[5], m[8], back(0), back(3), back(6)];
}

export function isRigid(m) {
  const near = (value, wanted) => Math.abs(value - wanted) < 1e-7;
  return (
    near(m[0] * m[0] + m[1] * m[1] + m[2] * m[2], 1) &&
    near(m[3] * m[3] + m[4] * m[4] + m[5] * m[5], 1) &&
    near(m[0] * m[3] + m[1] * m[4] + m[2] * m[5], 0) &&
    near(m[1] * m[5] - m[2] * m[4], m[6]) &&
    near(m[2] * m[3] - m[0] * m[5], m[7]) &&
    near(m[0] * m[4] - m[1] * m[3], m[8])
  );
}

/** Splits a transform into a rigid one, and the scaling or mirroring that comes before it. */
export function splitRigid(m) {
  const rigid = frameAlong(m.slice(6, 9), m.slice(0, 3), m.slice(9));
  return { rigid, distortion: [...multiply(invertRigid(rigid), m).slice(0, 9), 0, 0, 0] };
}

export const emptyBox = () => [Infinity, Infinity, Infinity, -Infinity, -Infinity, -Infinity];
export const centreOf = (box) => [0, 1, 2].map((axis) => (box[axis] + box[axis + 3]) / 2);
export const sizeOf = (box) => [0, 1, 2].map((axis) => box[axis + 3] - box[axis]);

/** Grows a box (least corner, then greatest) to hold the transformed points. */
export function growBox(box, points, m = IDENTITY) {
  for (let axis = 0; axis < 3; axis++) {
    const [x, y, z] = [m[axis], m[3 + axis], m[6 + axis]];
    let least = Infinity;
    let greatest = -Infinity;
    for (let i = 0; i < points.length; i += 3) {
      const value = x * points[i] + y * points[i + 1] + z * points[i + 2];
      if (value < least) least = value;
      if (value > greatest) greatest = value;
    }
    box[axis] = Math.min(box[axis], least + m[9 + axis]);
    box[axis + 3] = Math.max(box[axis + 3], greatest + m[9 + axis]);
  }
  return box;
}
