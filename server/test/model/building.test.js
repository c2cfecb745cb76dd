import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { isSameShape } from '#rules/model/fingerprint.js';
import { BUILDING_TYPES } from '../../src/demo/building/layouts.js';
import { writeBuilding } from '../../src/demo/building/writeBuilding.js';
import { convertHere, modelOf, sourceOf } from './convertHere.js';
import { scratchPath } from './fixtures.js';
import { worstVertexError } from './vertexError.js';

async function build(options) {
  const path = scratchPath();
  const written = await writeBuilding(path, options);
  return { path, written, ...(await convertHere(path)) };
}

for (const type of BUILDING_TYPES) {
  test(`a generated ${type} imports whole, and a quarter of its members have a main part of their own`, async () => {
    const building = await build({ type, members: 200, seed: 3 });
    const { members, written } = building;
    assert.equal(members.length, 200);
    assert.deepEqual(building.warnings, []);
    assert.ok(Math.abs(members.reduce((sum, { weightKg }) => sum + weightKg, 0) - written.weightKg) < 0.01);
    assert.ok(new Set(members.map(({ phase }) => phase)).size > 1);
    assert.ok(new Set(members.map(({ mark }) => mark)).size < 150);

    const model = await modelOf([sourceOf(building)]);
    const { member, shape } = model.parts;
    const mainShapes = members.map((_, n) => shape[member.indexOf(model.serials.indexOf(n + 1))]);
    assert.ok(mainShapes.filter((one) => shape.indexOf(one) === shape.lastIndexOf(one)).length >= 50);
    assert.ok((await worstVertexError(building.path, model)) < 0.001);
  });
}

test('a seed gives the same file again, and its phases add up to the whole', async () => {
  const [whole, again, early, late] = [
    await build({}),
    await build({}),
    await build({ phases: [1] }),
    await build({ phases: [2, 3, 4] }),
  ];
  assert.ok(readFileSync(whole.path).equals(readFileSync(again.path)));
  const ids = (members) => members.map(({ globalId, mark }) => globalId + mark).sort();
  assert.deepEqual(ids([...early.members, ...late.members]), ids(whole.members));
});

test('a revision changes, removes and adds the members that it says', async () => {
  const [first, second] = [await build({}), await build({ revision: 1 })];
  const before = new Map(first.members.map((member) => [member.globalId, member]));
  const kept = second.members.filter(({ globalId }) => before.has(globalId));
  const changed = kept.filter(
    ({ globalId, fingerprint }) => !isSameShape(fingerprint, before.get(globalId).fingerprint),
  );
  const counts = [changed.length, before.size - kept.length, second.members.length - kept.length];
  assert.deepEqual(counts, [second.written.changed, second.written.removed, second.written.added]);
  assert.ok(counts.every((count) => count > 0));

  const copy = await build({ newGlobalIds: true });
  assert.ok(copy.members.every(({ globalId }) => !before.has(globalId)));
});
