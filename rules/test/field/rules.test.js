import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { holdChange } from '../../src/field/inspections.js';
import { namesInFile } from '../../src/field/names.js';
import { RESULTS } from '../../src/field/schemas.js';

const record = fc.record({ result: fc.constantFrom(...RESULTS), byEmployee: fc.boolean(), at: fc.nat(20) });

test('in any order of arrival, an item is held exactly while a fault has no pass that answers it', () => {
  const property = fc.property(fc.array(record, { maxLength: 8 }), (arrivals) => {
    const history = [];
    let held = false;
    for (const added of arrivals) {
      history.push(added);
      history.sort((a, b) => a.at - b.at);
      held = { set: true, lift: false }[holdChange(history, added)] ?? held;
    }
    const isAnswered = (fault, place) =>
      history
        .slice(place)
        .some((later) => later.result === 'pass' && (later.byEmployee || !fault.byEmployee));
    assert.equal(
      held,
      history.some((each, place) => each.result !== 'pass' && !isAnswered(each, place)),
    );
  });
  fc.assert(property, { seed: 7, numRuns: 2000 });
});

test('a file name suggests a revision only where it says so', () => {
  const cases = {
    'S-101 Rev B.pdf': ['S-101', 'B'],
    'SD_B012_rev.0.PDF': ['SD_B012', '0'],
    'GA-7 (Revision P01).pdf': ['GA-7', 'P01'],
    '기둥-3_R2.pdf': ['기둥-3', '2'],
    'S-101-A.pdf': ['S-101-A', ''],
    'SD-R12.pdf': ['SD-R12', ''],
    'Roof review.pdf': ['Roof review', ''],
  };
  for (const [name, expected] of Object.entries(cases))
    assert.deepEqual(Object.values(namesInFile(name)), expected);
});
