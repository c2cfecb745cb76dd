import { Vector3 } from 'three/src/math/Vector3.js';
import { axesOf } from './pose.js';

const MARGIN_SHARE = 0.06;
const SMALLEST_SPAN = 1;
/** However much the app's controls cover, this share of the picture is used. */
const LEAST_ROOM = 0.3;

/** How far the listed parts reach along a direction. */
function reachOf(boxes, parts, { x, y, z }) {
  const [sizeX, sizeY, sizeZ] = [Math.abs(x), Math.abs(y), Math.abs(z)];
  let reach = -Infinity;
  for (let i = 0; i < parts.length; i++) {
    const at = parts[i] * 6;
    const centre = boxes[at] * x + boxes[at + 1] * y + boxes[at + 2] * z;
    const far = centre + boxes[at + 3] * sizeX + boxes[at + 4] * sizeY + boxes[at + 5] * sizeZ;
    if (far > reach) reach = far;
  }
  return reach;
}

/** The free stretch of one side of the picture, as slopes from the line of sight. */
function slopesOf(length, before, after, scale) {
  const squeeze = Math.min(1, (length * (1 - LEAST_ROOM)) / (before + after || 1));
  const margin = (length - (before + after) * squeeze) * MARGIN_SHARE;
  return [(before * squeeze + margin - length / 2) * scale, (length / 2 - after * squeeze - margin) * scale];
}

/** The closest pose from this angle that shows all of `parts` in the room that `insets` leave. */
export function fitParts(boxes, parts, { yaw, pitch, lens }, { width, height }, insets) {
  const { right, up, back } = axesOf({ yaw, pitch });
  const scale = (2 * lens) / height;
  const sides = [
    [right, slopesOf(width, insets.left, insets.right, scale)],
    [up, slopesOf(height, insets.bottom, insets.top, scale)],
  ].map(([axis, [low, high]]) => {
    // Two planes through the eye touch the parts from either side.
    const upper = reachOf(boxes, parts, axis.clone().addScaledVector(back, high));
    const lower = -reachOf(boxes, parts, axis.clone().addScaledVector(back, low).negate());
    return {
      axis,
      middle: (upper + lower) / 2,
      slope: (high + low) / 2,
      stand: (upper - lower) / (high - low),
    };
  });

  const front = reachOf(boxes, parts, back);
  const centre = (front - reachOf(boxes, parts, back.clone().negate())) / 2;
  const stand = Math.max(...sides.map((side) => side.stand), front + SMALLEST_SPAN / 2 / lens);
  const target = new Vector3().addScaledVector(back, centre);
  for (const { axis, middle, slope } of sides) target.addScaledVector(axis, middle - slope * stand);
  return { target: target.toArray(), yaw, pitch, lens, span: (stand - centre) * 2 * lens };
}
