import { hash } from 'node:crypto';
import { makeSolid, weld } from '../geometry/solid.js';
import { IDENTITY, isRigid, multiply, splitRigid, transformPoints } from '../geometry/transforms.js';
import { Bodies } from './Bodies.js';
import { buildMeshes } from './webIfc.js';

/**
 * Gives each element its `profile` and `hasBody`, and returns solidsOf(element), which lists its
 * solids as [{ solid, transform }]. Each transform is rigid, and leads to the world in metres.
 */
export async function buildSolids(step, elements, { schema, metres, onProgress }) {
  const bodies = new Bodies(step, metres);
  const built = new Map();
  const needed = step.idsOf('IFCPROJECT');
  const plans = new Map();
  let inheritsVoids = false;

  for (const element of elements) {
    if (element.shape == null) continue;
    let items = bodies.itemsOf(element.shape);
    element.hasBody = items.length > 0;
    if (!element.hasBody) continue;
    if (element.kind !== 'fastener') element.profile = bodies.profileOf(items[0].id);
    let placement = bodies.placementOf(element.placement);
    const voids = [...(element.voids ?? []), ...(element.parent?.voids ?? [])];
    if (!placement || voids.length > 0) {
      // Openings are cut from the element as a whole, which web-ifc then places as well.
      items = [{ id: element.id, transform: IDENTITY }];
      placement = IDENTITY;
      for (const relation of voids) needed.push(relation);
      inheritsVoids ||= Boolean(element.parent?.voids);
    }
    for (const { id } of items) if (!built.has(id)) built.set(id, []);
    plans.set(element, { items, placement });
  }

  const ids = [...built.keys()];
  const file = step.extract(needed.concat(ids, inheritsVoids ? step.idsOf('IFCRELAGGREGATES') : []), schema);
  const solidByMesh = new Map();
  await buildMeshes(file, ids, {
    metres,
    onProgress,
    onMesh(id, vertices, indices, transform) {
      const key = hash('sha1', vertices, 'latin1') + hash('sha1', indices, 'latin1');
      if (!solidByMesh.has(key)) solidByMesh.set(key, makeSolid(weld(vertices, indices, metres)));
      const solid = solidByMesh.get(key);
      if (solid) built.get(id).push({ solid, transform: multiply(transform, solid.frame) });
    },
  });

  return function solidsOf(element) {
    const solids = [];
    const plan = plans.get(element);
    for (const item of plan?.items ?? []) {
      const placement = multiply(plan.placement, item.transform);
      for (const { solid, transform } of built.get(item.id)) {
        const placed = placeSolid(solid, multiply(placement, transform));
        if (placed) solids.push(placed);
      }
    }
    return solids;
  };
}

/** The model format has no scaling or mirroring, so a solid that is placed with either becomes a new one. */
function placeSolid(solid, transform) {
  if (!Number.isFinite(transform[9] + transform[10] + transform[11])) return null;
  if (isRigid(transform)) return { solid, transform };
  const { rigid, distortion } = splitRigid(transform);
  const key = distortion.map((value) => Math.round(value * 1e6)).join();
  solid.distorted ??= new Map();
  if (!solid.distorted.has(key)) {
    const mirrored = distortion[0] * distortion[4] * distortion[8] < 0;
    const indices = mirrored ? solid.indices.toReversed() : solid.indices;
    solid.distorted.set(key, makeSolid({ positions: transformPoints(distortion, solid.positions), indices }));
  }
  const distorted = solid.distorted.get(key);
  return distorted && { solid: distorted, transform: multiply(rigid, distorted.frame) };
}
