import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { streakOf } from '../../src/lessons/lessons.js';
import { addDays } from '../../src/schedule/days.js';

test('a streak grows by one with each day done, and a missed day resets it', () => {
  const property = fc.property(fc.array(fc.boolean(), { maxLength: 90, size: 'max' }), (doneByDay) => {
    const dates = [];
    let run = 0;
    for (const [day, done] of doneByDay.entries()) {
      const today = addDays('2027-12-01', day);
      assert.equal(streakOf(dates, today), run);
      run = done ? run + 1 : 0;
      if (done) dates.unshift(today);
    }
  });
  fc.assert(property, { seed: 1 });
});
