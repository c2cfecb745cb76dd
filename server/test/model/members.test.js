import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { chooseMembers } from '#modules/model/chooseMembers.js';
import { convertHere } from './convertHere.js';
import { column, fileOf, ifcFile, ifcText, zipOf } from './fixtures.js';

// A beam of this size weighs 78.5 kg in steel.
const size = [0.1, 0.1, 1];
const kg = (value) => ({ 'Tekla Quantity': { Weight: `IFCMASSMEASURE(${value})` } });
const assembly = (parts, sets) => ({ type: 'IFCELEMENTASSEMBLY', parts, sets });
const membersOf = async (...file) => (await convertHere(ifcFile(...file))).members;
const weights = (members) =>
  members.map(({ weightKg, weightEstimated }) => [Number(weightKg.toFixed(1)), weightEstimated]);

test('a member is a top-level assembly, or a beam, column, member or plate outside any', async () => {
  const { members, kinds } = await convertHere(
    ifcFile(
      [
        { ...assembly([column('INNER', [0, 0, 0]), { size }]), name: 'Truss' },
        { type: 'IFCBUILDINGELEMENTPROXY', parts: [column('C-1', [5, 0, 0])] },
        {
          type: 'IFCBEAM',
          name: 'Built up',
          parts: [
            { type: 'IFCBUILDINGELEMENTPART', size },
            { type: 'IFCPLATE', size },
          ],
        },
        { type: 'IFCMEMBERSTANDARDCASE', size },
        { type: 'IFCELEMENTASSEMBLY', name: 'Empty' },
        { type: 'IFCWALL', size },
        { type: 'IFCMECHANICALFASTENER', size },
      ],
      { schema: 'IFC4' },
    ),
  );
  assert.deepEqual(
    members.map(({ kind, mark, markGiven, drawn }) => [kind, mark, markGiven, drawn]),
    [
      ['assembly', 'Truss', false, true],
      ['assembly', 'C-1', true, true],
      ['beam', 'Built up', false, true],
      ['member', 'Member', false, true],
      ['assembly', 'Empty', false, false],
    ],
  );
  assert.deepEqual(kinds[0], { name: 'assembly', count: 3, leftOut: false });
});

test('Korean marks read the same in upper-case hex, lower-case hex and UTF-8', async () => {
  const marks = [
    '\\X2\\AE30B465\\X0\\-1',
    '\\X2\\ae30b465\\X0\\-1',
    '기둥-1',
    '기둥-1'.normalize('NFD'),
    ' 007 ',
    'B/0(?)',
  ];
  const members = await membersOf(marks.map((mark, x) => column(mark, [x, 0, 0])));
  assert.deepEqual(
    members.map(({ mark }) => mark),
    ['기둥-1', '기둥-1', '기둥-1', '기둥-1', '007', 'B/0(?)'],
  );
});

test('weight is the sum of the parts, else the assembly’s own figure, else an estimate', async () => {
  const own = { 'Tekla Assembly': { 'Assembly/Cast unit weight': 'IFCMASSMEASURE(150.)' } };
  const bolt = { type: 'IFCMECHANICALFASTENER', size, sets: kg('9.') };
  const members = await membersOf([
    assembly([{ size, sets: kg('80.') }, { size, sets: kg('81.') }, bolt], own),
    assembly([{ size, sets: kg('80.') }, { size }], own),
    assembly([
      { size, sets: kg('80.') },
      { size, sets: kg('0.') },
    ]),
    assembly([assembly([{ size, sets: kg('80.') }], own), { size, sets: kg('82.') }]),
    { size },
    { size, material: 'Concrete C30/37' },
    assembly([
      { size, sets: own },
      { size, sets: own },
    ]),
    { size, sets: kg('80.'), parts: [{ type: 'IFCDISCRETEACCESSORY', size, sets: kg('79.') }] },
  ]);
  assert.deepEqual(weights(members), [
    [161, false],
    [150, false],
    [158.5, true],
    [162, false],
    [78.5, true],
    [24, true],
    [150, false],
    [159, false],
  ]);
});

test('an estimate is the same whichever way each face of a surface is wound', async () => {
  const corners = Array.from({ length: 8 }, (_, n) =>
    size.map((side, axis) => ((n >> axis) & 1) * side * 1000),
  );
  const sides = ['0231', '4576', '0154', '2673', '0462', '1375'];
  const surface = (flips) => (step) => {
    const faces = sides.map((side, at) => {
      const points = [...side].map((corner) => step.point(corners[corner]));
      const loop = step.add('IFCPOLYLOOP', flips[at] ? points.reverse() : points);
      return step.add('IFCFACE', [step.add('IFCFACEOUTERBOUND', loop, '.T.')]);
    });
    return step.add('IFCFACEBASEDSURFACEMODEL', [step.add('IFCCONNECTEDFACESET', faces)]);
  };
  const windings = fc.sample(fc.tuple(...sides.map(() => fc.boolean())), { seed: 7, numRuns: 30 });
  const members = await membersOf(windings.map((flips) => ({ solid: surface(flips) })));
  assert.deepEqual(weights(members), Array(30).fill([78.5, true]));
});

test('concrete that is named after its steel is weighed as concrete', async () => {
  const names = ['Stahlbeton C25', 'Steel fibre concrete', '철골철근콘크리트', 'Betonstahl B500'];
  const members = await membersOf(names.map((material) => ({ size, material })));
  assert.deepEqual(
    weights(members).map(([weight]) => weight),
    [24, 24, 24, 78.5],
  );
});

test('weights come out in kilograms whatever unit the file uses or claims', async () => {
  const weigh = async (name, value, options) =>
    weights(await membersOf([{ size, sets: { Data: { [name]: value } } }], options))[0];
  assert.deepEqual(await weigh('Weight', 'IFCMASSMEASURE(80000.)', { mass: '$' }), [80, false]);
  assert.deepEqual(await weigh('Weight', 'IFCMASSMEASURE(80.)', { mass: '$' }), [80, false]);
  assert.deepEqual(await weigh('Weight (t)', 'IFCREAL(0.08)'), [80, false]);
  assert.deepEqual(await weigh('Weight', 'IFCREAL(176.37)', { unit: 'inch' }), [80, false]);
  assert.deepEqual(await weigh('Weight', "IFCLABEL('80,5 kg')"), [80.5, false]);
});

test('other choices of property and material apply to the stored survey', async () => {
  const sets = (mark, lot) => ({
    Shop: { Mark: `IFCLABEL('${mark}')`, Piece: `IFCINTEGER(${lot})`, Billed: 'IFCREAL(90.)' },
    ...kg('80.'),
  });
  const first = await convertHere(
    ifcFile([
      { size, name: 'A', material: 'S355', sets: sets('B-1', 7) },
      { size, name: 'B', material: 'Concrete', sets: sets('B-2', 8) },
    ]),
  );
  const choose = (choices) => chooseMembers({ survey: first.survey, choices });
  assert.equal(first.properties.chosen.mark, 'Shop.Mark');
  assert.deepEqual(
    first.properties.candidates.find(({ key }) => key === 'Shop.Piece'),
    { key: 'Shop.Piece', count: 2, examples: ['7', '8'], numeric: true },
  );

  const chosen = await choose({
    properties: { mark: 'Shop.Piece', weight: 'Shop.Billed' },
    leaveOutMaterials: ['Concrete'],
  });
  assert.deepEqual(
    chosen.members.map(({ mark, drawingNo, weightKg }) => [mark, drawingNo, weightKg]),
    [['7', '7', 90]],
  );
  assert.deepEqual(chosen.materials[1], { name: 'Concrete', count: 1, leftOut: true });
  assert.deepEqual(
    (await choose({ properties: { mark: null } })).members.map(({ mark }) => mark),
    ['A', 'B'],
  );
  assert.deepEqual((await choose({ leaveOutKinds: ['beam'] })).members, []);
  assert.deepEqual((await choose({ properties: { mark: 'Gone.Since' } })).members, first.members);
  assert.deepEqual((await choose({ properties: first.properties.chosen })).members, first.members);
});

test('a GlobalId that the file repeats identifies nobody', async () => {
  const { members, warnings } = await convertHere(
    ifcFile([{ size, id: 'same' }, { size, id: 'same' }, { size }]),
  );
  assert.deepEqual(
    members.map(({ globalId }) => globalId !== null),
    [false, false, true],
  );
  assert.equal(warnings.find(({ code }) => code === 'repeated-ids').params.count, 2);
});

test('a zip, a byte-order mark, comments and broken lines give the same as the plain file', async () => {
  const text = ifcText([column('C;1 /* x */', [0, 0, 0])]);
  const { members } = await convertHere(fileOf(text));
  const variants = [
    zipOf({ '__MACOSX/._job.ifc': 'junk', 'notes.txt': 'hello', 'job/Job.IFC': text }),
    `\ufeff${text.replaceAll('\n', '\r\n')}`,
    text.replaceAll(',#', ',\n  #').replaceAll('= ', ' = ').replace('DATA;', "DATA; /* it's; here */"),
    text.replaceAll('\n', ''),
    text.replace(/#(\d+)/g, (_, id) => `#${id * 4096}`),
  ];
  for (const variant of variants) assert.deepEqual((await convertHere(fileOf(variant))).members, members);
});
