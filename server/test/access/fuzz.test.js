import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { requestFor } from './requests.js';
import { startWorld, undoEveryRequest } from './world.js';

const TRIES_EACH = Number(process.env.FUZZ_TRIES ?? 15);
const AWKWARD = [
  ...[null, true, '', ' ', [], {}, [[]], 0, -1, 0.5, 2 ** 31, 2 ** 53, 1e308, -1e308],
  ...[
    '\0',
    '\ud800',
    "'); --",
    '=1+1',
    '<b>',
    '%_\\',
    '__proto__',
    'constructor',
    '기둥',
    'x'.repeat(5000),
    '한'.repeat(199),
  ],
  ...[
    '0000-01-01',
    '0001-01-01',
    '9999-12-31',
    '2027-02-30',
    '9999-12-31T23:59:59-12:00',
    '0000-01-01T00:00:00Z',
  ],
  ...['00000000-0000-0000-0000-000000000000', 'FREQ=SECONDLY', 'Mars/Olympus', 'W10', 'WyJ4IiwieCJd'],
];

const world = await startWorld();
after(world.company.close);
undoEveryRequest(world.company);

/** Mostly valid requests with a few awkward values, which get deeper than noise would. */
function seededStyle(seed) {
  const numbers = fc.sample(fc.noBias(fc.nat()), { seed, numRuns: 100_003 });
  let at = 0;
  const among = (choices) => choices[numbers[at++ % numbers.length] % choices.length];
  const oneIn = (count) => among([true, ...Array(count - 1).fill(false)]);
  return { among, include: () => oneIn(3), spoil: (value) => (oneIn(6) ? among(AWKWARD) : value) };
}

test('no request makes a route fail or hang', { timeout: 600_000 }, async () => {
  const style = seededStyle(Number(process.env.FUZZ_SEED ?? 1));
  const { admin, employee, approver, clerk } = world.people;
  const failures = [];
  let accepted = 0;
  for (const route of world.routes) {
    for (let round = 0; round < TRIES_EACH; round += 1) {
      const request = requestFor(route, world, style);
      let answer;
      for (const person of [admin, employee, approver, clerk]) {
        answer = await person.send(...request);
        if (answer.status !== 403) break;
      }
      if (answer.status === 200) accepted += 1;
      if (answer.status >= 500)
        failures.push(
          JSON.stringify(request)
            .replace(/(.)\1{20,}/g, '$1...')
            .slice(0, 400),
        );
    }
  }
  assert.deepEqual(failures, []);
  assert.ok(accepted > (world.routes.length * TRIES_EACH) / 5, 'Too few requests got past the schemas');
});
