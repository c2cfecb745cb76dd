import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { RRuleTemporal } from 'rrule-temporal';
import { Temporal } from 'temporal-polyfill';
import { changedTimes, editAll, splitSeries } from '#modules/schedule/events/editSeries.js';
import { inOrder, occurrencesIn } from '#modules/schedule/events/occurrences.js';
import { BLANK_EVENT, settleEvent } from '#modules/schedule/events/settleEvent.js';
import { clockAt, instantAt } from '#modules/schedule/zones.js';
import { addDays, weekdayOf } from '#rules/schedule/days.js';
import { asUntil, nthWeekdayOf, WEEKDAYS } from '#rules/schedule/repeatRule.js';

const RUNS = { seed: 5, numRuns: 150 };
const zones = fc.constantFrom(
  'Asia/Seoul',
  'UTC',
  'America/Los_Angeles',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
);
const dates = fc.integer({ min: 0, max: 800 }).map((days) => addDays('2027-01-01', days));

const PATTERNS = {
  daily: () => 'FREQ=DAILY',
  weekly: (date) => `FREQ=WEEKLY;BYDAY=${WEEKDAYS[weekdayOf(date)]}`,
  twiceWeekly: (date) =>
    `FREQ=WEEKLY;BYDAY=${WEEKDAYS[weekdayOf(date)]},${WEEKDAYS[(weekdayOf(date) + 3) % 7]}`,
  monthly: () => 'FREQ=MONTHLY',
  monthlyByWeekday: (date) => `FREQ=MONTHLY;BYDAY=${nthWeekdayOf(date, true)}`,
};

const seriesOf = (...patterns) =>
  fc
    .record({
      date: dates,
      time: fc.constantFrom('00:00', '08:30', '23:30'),
      timeZone: zones,
      pattern: fc.constantFrom(...patterns),
      interval: fc.integer({ min: 1, max: 3 }),
      count: fc.integer({ min: 2, max: 12 }),
      byDate: fc.boolean(),
    })
    .map(({ date, time, timeZone, pattern, interval, count, byDate }) => {
      const end = byDate ? `UNTIL=${asUntil(addDays(date, count * 20))}` : `COUNT=${count}`;
      const rrule = `${PATTERNS[pattern](date)};INTERVAL=${interval};${end}`;
      return settleEvent({ ...BLANK_EVENT, start: `${date}T${time}`, end: `${date}T23:45`, timeZone, rrule });
    });

const anySeries = seriesOf(...Object.keys(PATTERNS));
const allOf = (...events) =>
  inOrder(
    occurrencesIn(events.filter(Boolean), { from: '2026-12-01', to: '2034-12-31', timeZone: 'UTC' }),
    'UTC',
  );
const startsOf = (...events) => allOf(...events).map(({ start }) => start);

test('clock times convert as Temporal does, around clock changes too', () => {
  fc.assert(
    fc.property(
      zones,
      fc.constantFrom('2027-03-13', '2027-04-03', '2027-10-02', '2027-11-06'),
      fc.nat(150),
      (zone, date, halfHours) => {
        const clock = Temporal.PlainDateTime.from(date).add({ minutes: halfHours * 30 });
        const zoned = clock.toZonedDateTime(zone);
        assert.equal(instantAt(String(clock), zone), zoned.epochMilliseconds);
        assert.equal(clockAt(zoned.epochMilliseconds, zone), String(zoned.toPlainDateTime()));
      },
    ),
    { ...RUNS, numRuns: 1000 },
  );
});

test('following a rule on plain dates gives what following it in its zone gives', () => {
  fc.assert(
    fc.property(anySeries, (event) => {
      const start = clockAt(event.start, event.timeZone).replace(/[-:]/g, '');
      const rule = new RRuleTemporal({
        rruleString: `DTSTART;TZID=${event.timeZone}:${start}\nRRULE:${event.rrule}`,
      });
      const expected = rule.all().map((at) => new Date(at.epochMilliseconds).toISOString());
      assert.deepEqual(startsOf(event), expected);
      assert.ok(event.firstDay < expected[0] && expected.at(-1) < event.lastDay);
    }),
    RUNS,
  );
});

test('a split at any occurrence keeps every occurrence once', () => {
  fc.assert(
    fc.property(anySeries, fc.nat(), (event, pick) => {
      const all = allOf(event);
      const { head, tail } = splitSeries(event, all[pick % all.length].occurrence);
      assert.deepEqual(startsOf(head, tail), startsOf(event));
      assert.equal(startsOf(head).length, pick % all.length);
    }),
    RUNS,
  );
});

test('moving a daily or weekly series from any occurrence moves every one alike', () => {
  fc.assert(
    fc.property(
      seriesOf('daily', 'weekly', 'twiceWeekly'),
      fc.nat(),
      fc.constantFrom(-2, -1, 1, 2),
      (event, pick, days) => {
        const all = allOf(event);
        const shown = all[pick % all.length];
        const moved = editAll(
          event,
          shown,
          changedTimes(shown, { start: `${addDays(shown.occurrence, days)}T12:00` }),
        );
        const clocks = startsOf(moved).map((start) => clockAt(start, event.timeZone));
        assert.deepEqual(
          clocks,
          all.map(({ occurrence }) => `${addDays(occurrence, days)}T12:00:00`),
        );
      },
    ),
    RUNS,
  );
});
