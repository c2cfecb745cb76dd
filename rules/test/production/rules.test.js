import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { curveOf, forecastOf, weekStartOf } from '../../src/production/figures.js';
import { labelTextOf, memberIdIn } from '../../src/production/labels.js';
import { compareMarks, searchKey } from '../../src/production/marks.js';
import { progressOf } from '../../src/production/stages.js';
import { addDays } from '../../src/schedule/days.js';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 7 });
const TODAY = '2027-03-10';
const shipped = (daysAgo) => ({ stage: 'shipped', shippedOn: addDays(TODAY, -daysAgo) });
const waiting = (count) => Array(count).fill({ stage: 'planned' });

test('progress is rounded down in whole numbers', () => {
  assert.deepEqual([progressOf(0, 0), progressOf(29, 100), progressOf(99_999, 100_000)], [0, 29, 99]);
  check(fc.nat(100_000), fc.integer({ min: 1, max: 100_000 }), (some, total) => {
    const done = some % (total + 1);
    return progressOf(done, total) === Number((BigInt(done) * 100n) / BigInt(total));
  });
});

test('marks sort by their numbers, and only the same mark compares equal', () => {
  check(fc.constantFrom('B-', 'b', '기둥 ', '1-'), fc.nat(), fc.nat(), (prefix, one, other) => {
    return compareMarks(prefix + one, prefix + other) === Math.sign(one - other);
  });
  assert.deepEqual(['12', '7', '1-2', '007'].sort(compareMarks), ['1-2', '007', '7', '12']);
});

test('a search ignores case, width, spaces and every kind of hyphen', () => {
  const spellings = ['B-204', 'b 204', 'B–204', 'Ｂ－２０４', ' b204\u00a0'];
  assert.deepEqual([...new Set(spellings.map(searchKey))], ['b204']);
});

test('a label gives its member back, also as a scanner types it on another keyboard layout', () => {
  check(fc.uuid(), (id) => {
    const retyped = `${labelTextOf(id).replace(':', 'Ö').replaceAll('-', 'ß').toLowerCase()}\r`;
    assert.deepEqual([memberIdIn(labelTextOf(id)), memberIdIn(retyped), memberIdIn(id)], [id, id, null]);
  });
});

test('a week starts on Monday', () => {
  assert.deepEqual(['2027-03-07', '2027-03-08'].map(weekStartOf), ['2027-03-01', '2027-03-08']);
});

test('the forecast follows the recent rate, and is left out when there is too little to go on', () => {
  const steady = [13, 13, 7, 7, 7, 0, 0].map(shipped);
  assert.deepEqual(forecastOf([...steady, ...waiting(10)], TODAY), { date: '2027-03-30', perWeek: 3.5 });
  assert.equal(forecastOf([...steady, shipped(90), ...waiting(10)], TODAY).date, addDays(TODAY, 40));

  const opening = Array(50).fill({ stage: 'shipped', shippedOn: null });
  for (const history of [opening, [20, 10].map(shipped), [2, 1, 0].map(shipped), [60, 50, 40].map(shipped)]) {
    assert.equal(forecastOf([...history, ...waiting(10)], TODAY), null);
  }
  assert.equal(forecastOf(steady, TODAY), null);
});

test('each point of the chart equals a count, and the chart reaches every date', () => {
  const member = fc.tuple(fc.option(fc.nat(900)), fc.integer({ min: -900, max: 900 })).map(([ago, due]) => ({
    ...(ago === null ? waiting(1)[0] : shipped(ago)),
    plannedShipDate: addDays(TODAY, due),
  }));
  check(fc.array(member, { minLength: 1 }), (members) => {
    const curve = curveOf(members, TODAY);
    const countBy = (field, date) => members.filter((each) => each[field] <= date).length;
    for (const { date, planned, actual } of curve) {
      assert.deepEqual(
        [planned, actual],
        [countBy('plannedShipDate', date), date > TODAY ? null : countBy('shippedOn', date)],
      );
    }
    assert.deepEqual([curve[0].planned, curve[0].actual, curve.at(-1).planned], [0, 0, members.length]);
    assert.ok(curve.length <= 63 && curve.some(({ date }) => date === TODAY));
  });
});
