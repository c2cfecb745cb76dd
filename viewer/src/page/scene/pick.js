import { Box3 } from 'three/src/math/Box3.js';
import { Matrix4 } from 'three/src/math/Matrix4.js';
import { Ray } from 'three/src/math/Ray.js';
import { Vector3 } from 'three/src/math/Vector3.js';
import { LAYER } from '../../protocol.js';

const box = new Box3();
const placement = new Matrix4();
const inverse = new Matrix4();
const localRay = new Ray();
const corners = [new Vector3(), new Vector3(), new Vector3()];
const point = new Vector3();
const half = new Vector3();

/**
 * The member that a ray meets first, on the exact geometry. If it meets none, the member that comes
 * closest to it within `spread` (the tangent of an angle), so that a tap near a thin brace is enough.
 * Selected members are drawn over the rest, so they are met first.
 * @returns {{member: number, point: Vector3} | null}
 */
export function pick(scene, ray, { layerOf, section, spread = 0 }) {
  let best = null;
  const offer = (member, rank) => {
    point.applyMatrix4(placement);
    if (!section?.cuts(point) && (!best || rank < best.rank)) best = { member, rank, point: point.clone() };
  };

  forTrianglesAlong(scene, ray, 0, layerOf, (member) => {
    if (!localRay.intersectTriangle(...corners, false, point)) return;
    const distance = point.distanceTo(localRay.origin);
    offer(member, layerOf(member) === LAYER.selected ? -1 / distance : distance);
  });
  if (best || spread === 0) return best;

  forTrianglesAlong(scene, ray, spread, layerOf, (member) => {
    for (let side = 0; side < 3; side++) {
      const squared = localRay.distanceSqToSegment(corners[side], corners[(side + 1) % 3], null, point);
      const angle = Math.sqrt(Math.max(0, squared)) / point.distanceTo(localRay.origin);
      if (angle <= spread) offer(member, angle);
    }
  });
  return best;
}

/** Calls back with `corners`, `localRay` and `placement` set, for the parts whose bounds the cone touches. */
function forTrianglesAlong(scene, ray, spread, layerOf, visit) {
  const touches = () => {
    const reach = box.getCenter(point).distanceTo(ray.origin) + box.getSize(half).length() / 2;
    return ray.intersectsBox(box.expandByScalar(reach * spread + 1e-4));
  };
  const pending = [scene.frame, scene.fittings];
  while (pending.length > 0) {
    const node = pending.pop();
    box.copy(node.box);
    if (node.parts.length === 0 || !touches()) continue;
    if (!node.isLeaf) {
      pending.push(...node.children);
      continue;
    }
    for (const part of node.parts) {
      const member = scene.parts.member[part];
      if (layerOf(member) < LAYER.solid) continue;
      box.min.fromArray(scene.boxes, part * 6);
      box.max.copy(box.min);
      box.expandByVector(half.fromArray(scene.boxes, part * 6 + 3));
      if (touches()) forTrianglesOf(scene, part, ray, () => visit(member));
    }
  }
}

function forTrianglesOf({ parts, shapes, rotations }, part, ray, visit) {
  corners.forEach((axis, i) => axis.fromArray(rotations, parts.rotation[part] * 9 + i * 3));
  placement.makeBasis(...corners).setPosition(point.fromArray(parts.position, part * 3));
  localRay.copy(ray).applyMatrix4(inverse.copy(placement).invert());
  const { positions, indices } = shapes[parts.shape[part]];
  for (let i = 0; i < indices.length; i += 3) {
    for (let corner = 0; corner < 3; corner++) corners[corner].fromArray(positions, indices[i + corner] * 3);
    visit();
  }
}
