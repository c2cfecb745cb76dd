import { IDENTITY, dot, frameAlong, fromAxes, lengthOf, multiply, scaled } from '../geometry/transforms.js';
import { asList, asText } from './StepFile.js';

const NOT_A_BODY = /^(axis|box|footprint|annotation|profile|clearance|lighting|cog|plan|surveypoints)$/i;
const MAX_NESTING = 64;
// Nested maps multiply, so a few lines could otherwise ask for millions of solids.
const MAX_ITEMS = 100_000;

/**
 * Follows placements and mapped items down to the solids, in metres and double precision. A solid
 * that many elements share, such as a bolt, then has to be built only once.
 */
export class Bodies {
  #step;
  #metres;
  #placements = new Map();
  #directions = new Map();
  #frames = new Map();
  #items = new Map();

  constructor(step, metres) {
    this.#step = step;
    this.#metres = metres;
  }

  /** An object's place in the world; null for a kind that only web-ifc follows, such as a grid placement. */
  placementOf(id, depth = 0) {
    if (id == null) return IDENTITY;
    let placement = this.#placements.get(id);
    if (placement !== undefined) return placement;
    if (this.#step.typeOf(id) !== 'IFCLOCALPLACEMENT' || depth > MAX_NESTING) return null;
    const [parentId, frame] = this.#step.valuesOf(id);
    const parent = this.placementOf(parentId, depth + 1);
    placement = parent && multiply(parent, this.#frame(frame));
    if (depth > 0) this.#placements.set(id, placement);
    return placement;
  }

  /** The solids of a product's shape, as [{ id, transform }] relative to the product. */
  itemsOf(shapeId) {
    const all = asList(this.#step.valuesOf(shapeId, 2)[2]).map((id) => this.#step.valuesOf(id));
    const bodies = all.filter(([, name]) => /^body$/i.test(name));
    const chosen = bodies.length > 0 ? bodies : all.filter(([, name]) => !NOT_A_BODY.test(name));
    return this.#flatten(chosen.length === 1 ? asList(chosen[0][3]) : chosen.flatMap((v) => asList(v[3])), 0);
  }

  /** The name of the section that a solid is swept from, if it has one. */
  profileOf(itemId) {
    let id = itemId;
    for (let cuts = 0; cuts < MAX_NESTING && this.#step.typeOf(id)?.startsWith('IFCBOOLEAN'); cuts++) {
      id = this.#step.valuesOf(id)[1];
    }
    if (!this.#step.typeOf(id)?.includes('AREASOLID')) return null;
    return asText(this.#step.valuesOf(this.#step.valuesOf(id)[0])[1]);
  }

  #flatten(itemIds, depth) {
    const items = [];
    for (const id of itemIds) {
      if (this.#step.typeOf(id) !== 'IFCMAPPEDITEM') {
        items.push({ id, transform: IDENTITY });
        continue;
      }
      const [map, operator] = this.#step.valuesOf(id);
      const target = this.#operator(operator);
      for (const item of this.#mapped(map, depth)) {
        items.push({ id: item.id, transform: multiply(target, item.transform) });
      }
      if (items.length > MAX_ITEMS) return [];
    }
    return items;
  }

  #mapped(mapId, depth) {
    if (!this.#items.has(mapId) && depth < MAX_NESTING) {
      // Set first, so that a map that contains itself ends.
      this.#items.set(mapId, []);
      const [origin, representation] = this.#step.valuesOf(mapId);
      const frame = this.#frame(origin);
      const items = this.#flatten(asList(this.#step.valuesOf(representation, 3)[3]), depth + 1);
      this.#items.set(
        mapId,
        items.map(({ id, transform }) => ({ id, transform: multiply(frame, transform) })),
      );
    }
    return this.#items.get(mapId) ?? [];
  }

  #frame(id) {
    const [location, first, second] = this.#step.valuesOf(id);
    const [z, x] = this.#step.typeOf(id) === 'IFCAXIS2PLACEMENT2D' ? [null, first] : [first, second];
    return this.#axes(z, x, location);
  }

  #axes(zId, xId, locationId) {
    const key = (zId ?? 0) * 2 ** 26 + (xId ?? 0);
    const shared = zId < 2 ** 26 && xId < 2 ** 26;
    let axes = shared && this.#frames.get(key);
    if (!axes) {
      axes = frameAlong(this.#direction(zId) ?? [0, 0, 1], this.#direction(xId) ?? [1, 0, 0], [0, 0, 0]);
      if (shared) this.#frames.set(key, axes);
    }
    const frame = axes.slice();
    const location = asList(this.#step.valuesOf(locationId)[0]);
    for (let axis = 0; axis < 3; axis++) frame[9 + axis] = (location[axis] ?? 0) * this.#metres;
    return frame;
  }

  #operator(id) {
    const [xId, yId, origin, scale, zId, scaleY, scaleZ] = this.#step.valuesOf(id);
    const frame = this.#axes(zId ?? null, xId, origin);
    if (yId == null && (scale ?? 1) === 1 && scaleY == null && scaleZ == null) return frame;
    const y = frame.slice(3, 6);
    const mirror = dot(y, this.#direction(yId) ?? y) < 0 ? -1 : 1;
    return fromAxes(
      scaled(frame, scale ?? 1),
      scaled(y, mirror * (scaleY ?? scale ?? 1)),
      scaled(frame.slice(6), scaleZ ?? scale ?? 1),
      frame.slice(9),
    );
  }

  #direction(id) {
    if (!this.#directions.has(id)) {
      const [x = 0, y = 0, z = 0] = asList(this.#step.valuesOf(id)[0]);
      this.#directions.set(id, lengthOf([x, y, z]) > 0 ? [x, y, z] : null);
    }
    return this.#directions.get(id);
  }
}
