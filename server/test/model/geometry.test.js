import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isSameShape } from '#rules/model/fingerprint.js';
import { FASTENERS_INDEX, SURROUNDINGS_INDEX } from '#viewer/format/layout.js';
import { convertHere, modelOf, sourceOf } from './convertHere.js';
import { column, ifcFile, partBoxes } from './fixtures.js';
import { worstVertexError } from './vertexError.js';

const convert = (...file) => convertHere(ifcFile(...file));
const boxesOf = (model, serial) => partBoxes(model, model.serials.indexOf(serial));
const tops = (boxes) => boxes.map((box) => Number(box[5].toFixed(3))).sort((a, b) => a - b);

test('all three parts of an assembly with no shape of its own belong to its member, and its bolt is context', async () => {
  const converted = await convert([column('C-1', [10, 20, 0])]);
  const model = await modelOf([sourceOf(converted, [42])]);
  assert.deepEqual([...model.serials], [0, 0, 42]);
  assert.deepEqual(tops(boxesOf(model, 42)), [0, 4, 4.02]);
  assert.equal(partBoxes(model, FASTENERS_INDEX).length, 1);
  assert.deepEqual(converted.members[0].centre, [10, 20, 2]);
});

test('of ten assemblies, the one whose shape cannot be built counts and is named', async () => {
  const columns = Array.from({ length: 10 }, (_, n) => column(`C-${n}`, [n, 0, 0]));
  const solid = (step) => step.add('IFCEXTRUDEDAREASOLID', '#99999', '$', '#99998', '-1.');
  columns[6].parts = [{ solid }];
  columns[8].parts[1] = { solid };
  const { members, warnings } = await convert(columns);
  assert.equal(members.length, 10);
  assert.deepEqual(
    members.filter(({ drawn }) => !drawn).map(({ mark }) => mark),
    ['C-6'],
  );
  assert.match(warnings.find(({ code }) => code === 'not-drawn').message, /C-6/);
  assert.deepEqual(warnings.find(({ code }) => code === 'partly-drawn').params.marks, ['C-8']);
});

test('a frame is the same within 1 mm at the origin, 200 km east and 550 km north, and in inches', async () => {
  const holed = {
    size: [6, 0.2, 0.4],
    at: [3, 0, 4],
    along: [0.8, 0.6, 0],
    hole: { size: [0.3, 1, 0.1], at: [1, 0, 0.15] },
  };
  const frame = [
    column('C-1', [0, 0, 0]),
    column('C-2', [6.0004, 0.3331, 0], { along: [0.6, 0.8, 0] }),
    holed,
  ];
  const plain = ifcFile(frame);
  const first = await convertHere(plain);
  const far = [200_000.123, 550_000.456, 0];
  for (const options of [
    { offset: far },
    { unit: 'inch' },
    { unit: 'inch', offset: far },
    { unit: 'metre' },
  ]) {
    const other = await convert(frame, options);
    const model = await modelOf([sourceOf(other)]);
    const origin = model.origin.map((metres, axis) => metres - (options.offset?.[axis] ?? 0));
    assert.ok((await worstVertexError(plain, { ...model, origin })) < 0.001, JSON.stringify(options));
    other.members.forEach(({ fingerprint }, n) =>
      assert.ok(isSameShape(fingerprint, first.members[n].fingerprint)),
    );
  }
});

test('mapped shapes may be scaled and mirrored', async () => {
  const mapped = (y, scale) => (step, box) => {
    const body = step.add('IFCSHAPEREPRESENTATION', '$', "'Body'", "'SweptSolid'", [box([0.1, 0.2, 1])]);
    const map = step.add('IFCREPRESENTATIONMAP', step.frame([0, 300, 0]), body);
    const axes = [step.direction([1, 0, 0]), step.direction([0, y, 0])];
    const operator = step.add(
      'IFCCARTESIANTRANSFORMATIONOPERATOR3D',
      ...axes,
      step.point([0, 0, 500]),
      scale,
      '$',
    );
    return step.add('IFCMAPPEDITEM', map, operator);
  };
  const path = ifcFile([{ solid: mapped(1, '$') }, { solid: mapped(-1, '$') }, { solid: mapped(1, '2.') }]);
  const model = await modelOf([sourceOf(await convertHere(path))]);
  assert.ok(boxesOf(model, 2)[0][4] < 0);
  assert.ok((await worstVertexError(path, model)) < 0.001);
});

test('a marker left at the map’s zero does not spoil a model 5,000 km away', async () => {
  const converted = await convert([
    column('C-1', [400_000, 5_000_000, 0]),
    { type: 'IFCBUILDINGELEMENTPROXY', size: [1, 1, 1] },
  ]);
  assert.deepEqual(converted.sizeMetres, [0.5, 0.5, 4.07]);
  assert.equal(converted.warnings.find(({ code }) => code === 'far-away').params.count, 1);
});

test('a fingerprint changes with a length, a plate or a hole, and not with where the piece stands', async () => {
  const variant = (change) => {
    const piece = column('C-1', [0, 0, 0]);
    piece.parts[0].hole = { size: [0.022, 1, 0.022], at: [0, 0, 2] };
    change(piece, piece.parts);
    return piece;
  };
  const { members } = await convert([
    variant(() => {}),
    variant((piece) => Object.assign(piece, { at: [71.3, -8.21, 4], along: [0.28, 0.96, 0] })),
    variant((piece, parts) => parts.reverse()),
    variant((piece, [main]) => (main.size[2] -= 0.005)),
    variant((piece, [main]) => (main.hole.at[2] += 0.01)),
    variant((piece, [, plate]) => (plate.at[0] += 0.01)),
    variant((piece, parts) => parts.splice(1, 1)),
  ]);
  const same = members.map(({ fingerprint }) => isSameShape(fingerprint, members[0].fingerprint));
  assert.deepEqual(same, [true, true, true, false, false, false, false]);
});

test('a fingerprint tells a piece from its other hand, and not from itself turned', async () => {
  const cleated = (side, placed) => {
    const piece = { ...column('C-1', [0, 0, 0]), ...placed };
    piece.parts.push({ ...piece.parts[1], id: 'cleat', size: [0.2, 0.01, 0.1], at: [0.3, side * 0.1, 3] });
    return piece;
  };
  const { members } = await convert([
    cleated(1),
    cleated(1, { at: [9, 4, 1], along: [-0.6, 0.8, 0] }),
    cleated(-1),
  ]);
  const same = members.map(({ fingerprint }) => isSameShape(fingerprint, members[0].fingerprint));
  assert.deepEqual(same, [true, true, false]);
});

const slab = (top) => ({ type: 'IFCSLAB', id: 'slab', size: [30, 10, 0.2], at: [10, 0, top - 0.2] });
const columnsAt = (xs, more) => xs.map((x) => column(`C-${x}`, [x, 0, 0], more));

test('phases stand together, and a revision replaces its members and their bolts alone', async () => {
  const first = sourceOf(await convert([...columnsAt([0, 5]), slab(0)]), [1, 2]);
  const second = sourceOf(await convert([...columnsAt([100, 105]), slab(-1)]), [3, 4]);
  const revision = sourceOf(await convert(columnsAt([5], { height: 6, id: 'new' })), [2]);
  const model = await modelOf([first, second, revision]);
  assert.deepEqual(
    [1, 2, 3, 4].map((serial) => tops(boxesOf(model, serial))[1]),
    [4, 6, 4, 4],
  );
  assert.equal(boxesOf(model, 4)[0][0].toFixed(3), '104.850');
  assert.deepEqual(tops(partBoxes(model, FASTENERS_INDEX)), [4.05, 4.05, 4.05, 6.05]);
  assert.deepEqual(tops(partBoxes(model, SURROUNDINGS_INDEX)), [-1]);
});

test('the same file twice draws nothing twice, and neither does context that each phase repeats', async () => {
  const once = sourceOf(await convert([...columnsAt([0, 5]), slab(0)]));
  const drawn = (model) => [...model.serials.keys()].map((index) => partBoxes(model, index));
  assert.deepEqual(drawn(await modelOf([once, once])), drawn(await modelOf([once])));
  const other = sourceOf(await convert([...columnsAt([20]), { ...slab(0), id: 'copy' }]), [3]);
  assert.equal(partBoxes(await modelOf([once, other]), SURROUNDINGS_INDEX).length, 1);
});

test('a retired member drops out with its bolts, and one that was left out is context', async () => {
  const converted = await convertHere(ifcFile([...columnsAt([0, 5]), { size: [1, 1, 9] }, slab(0)]), {
    leaveOutKinds: ['beam'],
  });
  const model = await modelOf([sourceOf(converted)], [1]);
  assert.deepEqual([...model.serials], [0, 0, 2]);
  assert.equal(partBoxes(model, FASTENERS_INDEX).length, 1);
  assert.deepEqual(tops(partBoxes(model, SURROUNDINGS_INDEX)), [0, 9]);
});
