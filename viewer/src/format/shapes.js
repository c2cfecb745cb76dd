import { STEPS_PER_METRE } from './layout.js';
import { checkIndex } from './varints.js';

// Beams of one section differ only in their length, so shapes are coded in families that share their
// triangles. The first shape of a family is coded by itself, and each later one against the one before.

const RECENT = 32;

/** A small move-to-front list: most coordinates of a solid are ones that it has just used. */
class RecentValues {
  #values = new Int32Array(RECENT);

  write(out, value) {
    const place = this.#values.indexOf(value);
    if (place < 0) {
      out.codes.unsigned(RECENT);
      out.values.signed(value - this.#values[0]);
    } else out.codes.unsigned(place);
    this.#use(place < 0 ? RECENT - 1 : place, value);
  }

  read(input) {
    const place = checkIndex(input.codes.unsigned(), RECENT + 1);
    const value = place === RECENT ? this.#values[0] + input.values.signed() : this.#values[place];
    this.#use(Math.min(place, RECENT - 1), value);
    return value;
  }

  #use(place, value) {
    for (let i = place; i > 0; i--) this.#values[i] = this.#values[i - 1];
    this.#values[0] = value;
  }
}

/** `out` has a stream for each kind of number, since like numbers compress best together. */
export function writeShapes(out, shapes) {
  const families = new Map();
  out.counts.unsigned(shapes.length);
  for (const { positions, indices } of shapes) {
    const key = `${positions.length}:${indices.join()}`;
    if (!families.has(key)) families.set(key, { number: families.size, steps: null });
    const family = families.get(key);
    out.counts.unsigned(family.number);
    if (!family.steps) {
      out.counts.unsigned(positions.length / 3);
      out.counts.unsigned(indices.length / 3);
      for (let i = 0; i < indices.length; i++) out.indices.signed(indices[i] - (i < 3 ? 0 : indices[i - 3]));
    }
    const steps = new Int32Array(positions.length);
    for (let i = 0; i < steps.length; i++) steps[i] = Math.round(positions[i] * STEPS_PER_METRE);
    for (let axis = 0; axis < 3; axis++) {
      const recent = new RecentValues();
      for (let i = axis; i < steps.length; i += 3) recent.write(out, steps[i] - (family.steps?.[i] ?? 0));
    }
    family.steps = steps;
  }
}

export function readShapes(input) {
  const families = [];
  return Array.from({ length: input.counts.count(1) }, () => {
    const number = checkIndex(input.counts.unsigned(), families.length + 1);
    const { steps, indices } = (families[number] ??= readFamily(input));
    const positions = new Float32Array(input.codes.expect(steps.length, 1));
    for (let axis = 0; axis < 3; axis++) {
      const recent = new RecentValues();
      for (let i = axis; i < steps.length; i += 3)
        positions[i] = (steps[i] += recent.read(input)) / STEPS_PER_METRE;
    }
    return { positions, indices };
  });
}

function readFamily(input) {
  const vertexCount = input.codes.expect(input.counts.unsigned(), 3);
  const triangleCount = input.indices.expect(input.counts.unsigned(), 3);
  const indices = new (vertexCount > 0xffff ? Uint32Array : Uint16Array)(triangleCount * 3);
  for (let i = 0; i < indices.length; i++) {
    indices[i] = checkIndex(input.indices.signed() + (i < 3 ? 0 : indices[i - 3]), vertexCount);
  }
  return { steps: new Int32Array(vertexCount * 3), indices };
}
