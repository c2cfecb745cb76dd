import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { leaveCharges } from '../../src/approvals/leave.js';
import { afterVerdict, canWithdraw, currentApprover, startLine } from '../../src/approvals/line.js';
import { addDays } from '../../src/schedule/days.js';

test('a line asks each approver in turn, and stops at the first rejection', () => {
  const verdicts = fc.array(fc.constantFrom('approved', 'approved', 'rejected'), {
    minLength: 1,
    maxLength: 5,
  });
  const property = fc.property(verdicts, (planned) => {
    let request = { status: 'pending', steps: startLine(planned.map((_, index) => index)) };
    const asked = [];
    while (request.status === 'pending') {
      assert.equal(canWithdraw(request), asked.length === 0);
      asked.push(currentApprover(request));
      request = afterVerdict(request, planned[asked.at(-1)], {});
    }
    const rejectedAt = planned.indexOf('rejected');
    assert.equal(request.status, rejectedAt < 0 ? 'approved' : 'rejected');
    assert.deepEqual(asked, [...planned.keys()].slice(0, rejectedAt + 1 || undefined));
    assert.ok(!canWithdraw(request) && request.steps.every(({ state }) => state !== 'pending'));
  });
  fc.assert(property, { seed: 1 });
});

test('whole weeks of leave cost the work week each, wherever they start and whichever years they cross', () => {
  const workWeeks = fc.uniqueArray(fc.nat(6), { minLength: 1 });
  const property = fc.property(
    fc.nat(800),
    fc.integer({ min: 1, max: 52 }),
    workWeeks,
    (offset, weeks, workWeek) => {
      const startDate = addDays('2027-01-01', offset);
      const charges = leaveCharges(
        { startDate, endDate: addDays(startDate, 7 * weeks - 1) },
        { workWeek, daysOff: [] },
      );
      assert.equal(
        Object.values(charges).reduce((sum, days) => sum + days),
        weeks * workWeek.length,
      );
    },
  );
  fc.assert(property, { seed: 1 });
});
