import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Ray } from 'three/src/math/Ray.js';
import { Vector3 } from 'three/src/math/Vector3.js';
import { placePart } from '../src/format/placePart.js';
import { readModel } from '../src/format/readModel.js';
import { expandMeshes } from '../src/page/scene/meshes.js';
import { pick } from '../src/page/scene/pick.js';
import { Scene } from '../src/page/scene/Scene.js';
import { Section } from '../src/page/scene/Section.js';
import { FINEST_CELL } from '../src/page/scene/simplify.js';
import { LAYER } from '../src/protocol.js';
import { TEST_MODELS } from './kit/models.js';

/** Every triangle of every part, with no tree and no bounds. */
function bruteForce(model, placed, ray, counts) {
  const [a, b, c, point] = [0, 1, 2, 3].map(() => new Vector3());
  const hits = [];
  placed.forEach((vertices, part) => {
    const member = model.parts.member[part];
    const { indices } = model.shapes[model.parts.shape[part]];
    for (let i = 0; i < indices.length; i += 3) {
      a.fromArray(vertices, indices[i] * 3);
      b.fromArray(vertices, indices[i + 1] * 3);
      c.fromArray(vertices, indices[i + 2] * 3);
      if (!ray.intersectTriangle(a, b, c, false, point) || !counts(member, point)) continue;
      hits.push({ member, distance: point.distanceTo(ray.origin) });
    }
  });
  const nearest = Math.min(...hits.map((hit) => hit.distance));
  // Members that touch share a face.
  return hits.filter((hit) => hit.distance < nearest + 1e-4).map((hit) => hit.member);
}

for (const { name, skip, load } of TEST_MODELS) {
  test(name, { skip }, async (t) => {
    const model = await readModel(await load());
    const scene = new Scene(model);
    const parts = scene.partsOf(() => true);
    const placed = Array.from(model.parts.shape, (_, part) => placePart(model, part));

    await t.test('close up, every vertex drawn is within 0.1 mm of the file', () => {
      assert.equal(parts.length, model.parts.count);
      const { vertices } = expandMeshes(scene, parts, FINEST_CELL);
      let at = 0;
      let worst = 0;
      for (const part of parts) {
        for (let i = 0; i < placed[part].length; i += 3, at += 4) {
          worst = Math.max(
            worst,
            Math.hypot(...[0, 1, 2].map((axis) => vertices[at + axis] - placed[part][i + axis])),
          );
        }
      }
      assert.equal(at, vertices.length);
      assert.ok(worst < 0.0001, `${worst} m`);
    });

    await t.test('picks agree with a brute-force ray, with members hidden and the model cut', () => {
      const offset = fc.integer({ min: -30_000, max: 30_000 }).map((n) => n / 1000 + 0.0137);
      const cases = fc.record({
        part: fc.nat(model.parts.count - 1),
        from: fc.tuple(offset, offset, offset),
        hide: fc.boolean(),
        cut: fc.boolean(),
      });
      let hits = 0;
      for (const { part, from, hide, cut } of fc.sample(cases, { seed: 4, numRuns: 40, unbiased: true })) {
        const aim = new Vector3().fromArray(scene.boxes, part * 6);
        const ray = new Ray(aim.clone().add(new Vector3(...from))).lookAt(aim.addScalar(0.0011));
        const layerOf = (member) => (hide && member % 3 === 0 ? LAYER.hidden : LAYER.solid);
        const section = cut ? new Section({ axis: 'x', at: 0.6 }, scene.frame.box) : null;
        const counts = (member, point) =>
          layerOf(member) === LAYER.solid && !(cut && point.x > section.offset);
        const expected = bruteForce(model, placed, ray, counts);
        const picked = pick(scene, ray, { layerOf, section });
        if (expected.length === 0) assert.equal(picked, null);
        else assert.ok(expected.includes(picked?.member), `${picked?.member} is not among ${expected}`);
        hits += expected.length > 0;
      }
      assert.ok(hits >= 10, `only ${hits} rays met the model`);
    });
  });
}
