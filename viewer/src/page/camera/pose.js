import { clamp, lerp } from 'three/src/math/MathUtils.js';
import { Vector3 } from 'three/src/math/Vector3.js';

/**
 * @typedef {object} Pose  Where the camera stands, as plain data that the app can keep and send back.
 * @property {number[]} target  The point in the middle of the picture.
 * @property {number} yaw  Radians about z; at 0 the camera looks along +y.
 * @property {number} pitch  Radians above the horizon.
 * @property {number} span  Metres that the picture's height covers at the target.
 * @property {number} lens  Tangent of half the vertical field of view.
 */

export const NORMAL_LENS = 0.42;
/** So long a lens that plans and elevations have no perspective: a floor hides those below it to the pixel. */
const FLAT_LENS = 0.00002;

export const VIEWS = {
  home: { yaw: 0.62, pitch: 0.5, lens: NORMAL_LENS },
  top: { yaw: 0, pitch: Math.PI / 2, lens: FLAT_LENS },
  front: { yaw: 0, pitch: 0, lens: FLAT_LENS },
  side: { yaw: Math.PI / 2, pitch: 0, lens: FLAT_LENS },
};

export const distanceOf = ({ span, lens }) => span / 2 / lens;

export function axesOf({ yaw, pitch }) {
  const right = new Vector3(Math.cos(yaw), Math.sin(yaw), 0);
  const back = new Vector3(right.y * Math.cos(pitch), -right.x * Math.cos(pitch), Math.sin(pitch));
  return { right, up: new Vector3().crossVectors(back, right), back };
}

const targetOf = (pose) => new Vector3(...pose.target);

export function poseLookingAt({ eye, target, fov }) {
  const back = new Vector3(...eye).sub(new Vector3(...target));
  const lens = Math.tan((fov * Math.PI) / 360);
  const pitch = Math.asin(back.z / back.length());
  return { target, yaw: Math.atan2(back.x, -back.y), pitch, span: back.length() * 2 * lens, lens };
}

/** Turns about `pivot`, which keeps its place in the picture. */
export function orbit(pose, pivot, yawBy, pitchBy) {
  const turned = {
    ...pose,
    yaw: pose.yaw + yawBy,
    pitch: clamp(pose.pitch + pitchBy, -Math.PI / 2, Math.PI / 2),
  };
  const offset = targetOf(pose).sub(pivot);
  const before = axesOf(pose);
  const target = pivot.clone();
  for (const [name, axis] of Object.entries(axesOf(turned)))
    target.addScaledVector(axis, offset.dot(before[name]));
  return { ...turned, target: target.toArray() };
}

/** Slides the picture right and down, by fractions of its height. */
export function pan(pose, right, down) {
  const axes = axesOf(pose);
  const target = targetOf(pose)
    .addScaledVector(axes.right, -right * pose.span)
    .addScaledVector(axes.up, down * pose.span);
  return { ...pose, target: target.toArray() };
}

/** Moves towards `pivot`, which keeps its place in the picture. A factor under 1 comes closer. */
export function zoom(pose, pivot, factor) {
  return { ...pose, span: pose.span * factor, target: pivot.clone().lerp(targetOf(pose), factor).toArray() };
}

/** The same picture with the target at the depth of `point`, so that a pan keeps that point under the finger. */
export function focusOn(pose, point) {
  const { back } = axesOf(pose);
  const nearer = point.clone().sub(targetOf(pose)).dot(back);
  const span = (distanceOf(pose) - nearer) * 2 * pose.lens;
  return span > 0 ? { ...pose, span, target: targetOf(pose).addScaledVector(back, nearer).toArray() } : pose;
}

export function between(from, to, t) {
  const turn = to.yaw - from.yaw;
  const span = from.span * (to.span / from.span) ** t;
  // Moving in step with the zoom keeps the destination in the picture all the way.
  const moved = Math.abs(to.span / from.span - 1) > 0.01 ? (span - from.span) / (to.span - from.span) : t;
  return {
    target: targetOf(from).lerp(targetOf(to), moved).toArray(),
    yaw: from.yaw + Math.atan2(Math.sin(turn), Math.cos(turn)) * t,
    pitch: lerp(from.pitch, to.pitch, t),
    span,
    lens: lerp(from.lens, to.lens, t),
  };
}
