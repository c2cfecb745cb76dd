import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planRevision } from '../../src/production/revision/planRevision.js';
import { summarise } from '../../src/production/revision/summarise.js';
import { rankOf, STAGES } from '../../src/production/stages.js';

const listed = (mark, more) => ({
  mark,
  markGiven: true,
  drawingNo: null,
  profile: 'H-400x200',
  phase: '1',
  weightKg: 100,
  ...more,
});
const modelled = (mark, x, more) =>
  listed(mark, { drawingNo: mark, globalId: `g${x}`, centre: [x, 0, 0], fingerprint: '8:1000', ...more });
const beamsAt = (...places) => places.map((x) => modelled('B-1', x));

/** The members that importing `pieces` would have made, at the given stages. */
const membersFrom = (kind, pieces, stages = []) =>
  pieces.map((piece, at) => ({
    ...piece,
    serial: at + 1,
    drawingNo: piece.drawingNo ?? piece.mark,
    interchangeable: piece.markGiven,
    stage: stages[at] ?? 'planned',
    moved: Boolean(stages[at]),
    retired: false,
    [kind]: { ...piece, source: 1 },
  }));

function countsOf(members, pieces, options) {
  const { outcome } = summarise(planRevision(members, pieces, options));
  return Object.fromEntries(
    Object.entries(outcome).flatMap(([name, { count }]) => (count ? [[name, count]] : [])),
  );
}
const [MODEL, LIST] = [{ kind: 'model' }, { kind: 'list' }];

test('a piece is followed by its GlobalId through a new mark and place, and is not held for either', () => {
  const members = membersFrom('model', beamsAt(0), ['painted']);
  assert.deepEqual(countsOf(members, [modelled('B-7', 9, { globalId: 'g0' })], MODEL), { changed: 1 });
});

test('a made piece is held when its shape, profile or weight changes, and not for noise', () => {
  const members = membersFrom('model', beamsAt(0), ['fabricated']);
  for (const change of [{ fingerprint: '8:2000' }, { profile: 'H-500x200' }, { weightKg: 102 }]) {
    assert.deepEqual(countsOf(members, [modelled('B-1', 0, change)], MODEL), { changed: 1, held: 1 });
  }
  const noisy = modelled('B-1', 0, { fingerprint: '8:1002', weightKg: 100.001 });
  assert.deepEqual(countsOf(members, [noisy], MODEL), { unchanged: 1 });
  assert.deepEqual(countsOf(members, [listed('B-1', { profile: 'H400*200*8', weightKg: 102 })], LIST), {
    changed: 1,
  });
  assert.deepEqual(countsOf(members, [listed('B-1', { weightKg: 130 })], LIST), { changed: 1, held: 1 });
});

test('a revised model does not undo a correction made by hand', () => {
  const [member] = membersFrom('model', beamsAt(0));
  assert.deepEqual(countsOf([{ ...member, phase: 'Lot A' }], beamsAt(0), MODEL), { unchanged: 1 });
});

test('the next phase adds pieces of a known mark, and a new issue of the same phase moves them', () => {
  const built = membersFrom('model', beamsAt(0, 1, 2, 3));
  const next = beamsAt(50, 51, 52, 53);
  assert.deepEqual(countsOf(built, next, MODEL), { added: 4, kept: 4 });
  assert.deepEqual(countsOf(built, next, { ...MODEL, repeatedMarks: 'same' }), { changed: 4 });
  assert.deepEqual(countsOf(built, beamsAt(0, 1, 2, 9), MODEL), { changed: 1, unchanged: 3 });

  const first = membersFrom('list', [listed('B-1'), listed('B-1'), listed('C-1')]);
  const later = (mark) => listed(mark, { phase: '2' });
  assert.deepEqual(countsOf(first, [later('B-1'), later('D-1')], LIST), { added: 2, kept: 3 });
  assert.deepEqual(countsOf(first, [listed('B-1'), listed('B-1'), later('C-1')], LIST), {
    changed: 1,
    unchanged: 2,
  });
});

test('a model that moved as a whole keeps each piece in its own place', () => {
  const members = membersFrom('model', beamsAt(3, 1, 2), ['painted']);
  const { matched } = planRevision(members, beamsAt(101, 102, 103), { ...MODEL, replace: true });
  assert.deepEqual(
    matched.map(({ piece, member }) => piece.centre[0] - member.model.centre[0]),
    [100, 100, 100],
  );
});

test('a list opens a stage only for members that nobody has moved', () => {
  const members = membersFrom('list', [listed('A'), listed('B')], [undefined, 'fabricated']);
  const { matched } = planRevision(
    members,
    ['A', 'B'].map((mark) => listed(mark, { stage: 'shipped' })),
    LIST,
  );
  assert.deepEqual(
    matched.map(({ opening }) => opening),
    ['shipped', undefined],
  );
});

test('what an import retired comes back, and what a person retired does not', () => {
  const [member] = membersFrom('list', [listed('A')], ['painted']);
  const matchesOf = (dropped) =>
    planRevision([{ ...member, retired: true, dropped }], [listed('A')], LIST).matched.length;
  assert.deepEqual([matchesOf(true), matchesOf(false)], [1, 0]);
});

const MARKS = ['B-1', 'B-2', 'C-1'];
const job = fc.uniqueArray(
  fc.record({
    x: fc.nat(30),
    mark: fc.constantFrom(...MARKS),
    phase: fc.constantFrom('1', '2', null),
    stage: fc.constantFrom(...STAGES),
  }),
  { selector: ({ x }) => x, maxLength: 14, size: 'max' },
);
const kinds = fc.constantFrom('model', 'list');
const issues = fc.constantFrom('', 'new');
const fileOf = (kind, items, issue = '') =>
  items.map(({ x, mark, phase }) => {
    const identity = { globalId: `${issue}${mark}/${x}`, fingerprint: `${MARKS.indexOf(mark)}:1` };
    return kind === 'list' ? listed(mark, { phase }) : modelled(mark, x, { phase, ...identity });
  });
const projectOf = (kind, items) =>
  membersFrom(
    kind,
    fileOf(kind, items),
    items.map(({ stage }) => stage),
  );
const options = { seed: 7, numRuns: 1000 };

test('the same job in any order, as a list or a model, with any GlobalIds, changes nothing', () =>
  fc.assert(
    fc.property(job, kinds, kinds, issues, fc.boolean(), (items, first, kind, issue, replace) => {
      const counts = countsOf(projectOf(first, items), fileOf(kind, items.toReversed(), issue), {
        kind,
        replace,
      });
      assert.deepEqual(counts, items.length > 0 ? { unchanged: items.length } : {});
    }),
    options,
  ));

test('every piece and member is accounted for once, and adding retires nothing', () =>
  fc.assert(
    fc.property(job, job, kinds, kinds, fc.boolean(), (before, after, first, kind, replace) => {
      const { added, matched, missing, retired } = planRevision(
        projectOf(first, before),
        fileOf(kind, after),
        { kind, replace },
      );
      assert.equal(new Set([...added, ...matched.map(({ piece }) => piece)]).size, after.length);
      assert.equal(new Set([...missing, ...matched.map(({ member }) => member)]).size, before.length);
      assert.equal(matched.length * 2 + added.length + missing.length, before.length + after.length);
      assert.ok(retired.every(({ stage }) => replace && stage !== 'shipped'));
    }),
    options,
  ));

test('replacing keeps the most advanced pieces of each mark, as many as the file has', () =>
  fc.assert(
    fc.property(job, job, kinds, kinds, issues, (before, after, first, kind, issue) => {
      const { matched } = planRevision(projectOf(first, before), fileOf(kind, after, issue), {
        kind,
        replace: true,
      });
      for (const mark of MARKS) {
        const ranksOf = (items) =>
          items
            .filter((item) => item.mark === mark)
            .map(({ stage }) => rankOf(stage))
            .sort()
            .reverse();
        const kept = ranksOf(matched.map(({ member }) => member));
        assert.deepEqual(kept, ranksOf(before).slice(0, ranksOf(after).length));
      }
    }),
    options,
  ));
