import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { replaySpan, stagesOn } from '../../src/model/replay.js';
import { STAGES, stageFields } from '../../src/production/stages.js';

const TODAY = '2027-03-20';
const march = (day) => `2027-03-${String(day).padStart(2, '0')}`;

test("going only forward, a member's own dates tell the same story as the timeline", () => {
  const moves = fc.tuple(
    fc.subarray(STAGES.slice(1)),
    fc.array(fc.integer({ min: 1, max: 19 }), { minLength: 4 }),
  );
  fc.assert(
    fc.property(moves, fc.integer({ min: 1, max: 19 }), ([stages, numbers], asked) => {
      const days = numbers.map(march).sort().slice(0, stages.length);
      const member = { serial: 7, stage: 'planned' };
      stages.forEach((stage, i) => Object.assign(member, stageFields(member.stage, stage, { day: days[i] })));
      const timeline = { serials: stages.map(() => 7), days, stages };
      const expected = stages.findLast((_, i) => days[i] <= march(asked)) ?? 'planned';
      assert.equal(stagesOn({ timeline }, march(asked), TODAY)(member), expected);
      assert.equal(stagesOn({}, march(asked), TODAY)(member), expected);
    }),
    { seed: 4 },
  );
});

test('the timeline remembers a stage that was later taken back', () => {
  const timeline = { serials: [1, 1], days: [march(3), march(9)], stages: ['painted', 'fabricated'] };
  const on = (day) => stagesOn({ timeline }, march(day), TODAY)({ serial: 1, stage: 'fabricated' });
  assert.deepEqual([2, 3, 8, 9].map(on), ['planned', 'painted', 'painted', 'fabricated']);
});

test("a day to come ships what is due by then, by its truck's date before its own", () => {
  const shipments = [{ id: 'load', date: march(28) }];
  const members = [
    { stage: 'painted', fabricatedOn: march(4), plannedShipDate: march(25), shipmentId: null },
    { stage: 'inspected', plannedShipDate: march(22), shipmentId: 'load' },
    { stage: 'planned', plannedShipDate: null, shipmentId: null },
  ];
  const on = (day) => members.map(stagesOn({ shipments }, march(day), TODAY));
  assert.deepEqual(on(25), ['shipped', 'inspected', 'planned']);
  assert.deepEqual(on(28), ['shipped', 'shipped', 'planned']);
  assert.deepEqual(replaySpan({ members, shipments }, TODAY), { first: march(4), last: march(28) });
});
