import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { emptyBox, growBox, sizeOf } from '#modules/model/geometry/transforms.js';
import { needsSamples, samplePath } from '#testkit/samples.js';
import { convertHere, modelOf, sourceOf } from './convertHere.js';
import { partBoxes } from './fixtures.js';
import { worstVertexError } from './vertexError.js';

const expectations = needsSamples.skip ? {} : JSON.parse(readFileSync(samplePath('models/expected.json')));

for (const [name, expected] of Object.entries(expectations)) {
  test(`${name} gives its known members, marks, weight and size, and vertices within 1 mm`, async () => {
    const path = samplePath(`models/${name}`);
    const converted = await convertHere(path);
    const { members } = converted;
    const marks = members.filter((member) => member.markGiven).map((member) => member.mark);
    assert.equal(converted.exporter, expected.exporter);
    assert.equal(members.length, expected.members);
    assert.equal(members.filter((member) => member.kind === 'assembly').length, expected.assemblies);
    assert.equal(new Set(marks).size, expected.distinctMarks);
    for (const [mark, count] of Object.entries(expected.commonestMarks)) {
      assert.equal(marks.filter((other) => other === mark).length, count, mark);
    }
    const weight = members.reduce((sum, member) => sum + member.weightKg, 0);
    if (expected.totalWeightKg !== null) {
      const slack = name === 'tekla-german.ifc' ? expected.totalWeightKg * 0.02 : 0.005;
      assert.ok(Math.abs(weight - expected.totalWeightKg) < slack, `${weight} kg`);
    }

    const model = await modelOf([sourceOf(converted)]);
    const boxes = [...model.serials.keys()].flatMap((index) => partBoxes(model, index));
    sizeOf(boxes.reduce((all, box) => growBox(all, box), emptyBox())).forEach((metres, axis) => {
      assert.ok(Math.abs(metres - expected.sizeMetres[axis]) <= 0.005, `${metres} m along axis ${axis}`);
    });
    assert.ok((await worstVertexError(path, model)) < 0.001);
  });
}

test('a German export gives its drawing number, profile and phase', needsSamples, async () => {
  const [member] = (await convertHere(samplePath('models/tekla-german.ifc'))).members;
  assert.deepEqual([member.drawingNo, member.profile, member.phase], ['17', 'U160', '1']);
});

test('a file that declares grams but labels its weights kg is read in kg', needsSamples, async () => {
  const { members, warnings } = await convertHere(samplePath('models/archicad-steel.ifc'));
  assert.ok(members.some((member) => member.weightKg === 330.00738 && !member.weightEstimated));
  assert.ok(!warnings.some(({ code }) => code === 'weight-unit'));
});
