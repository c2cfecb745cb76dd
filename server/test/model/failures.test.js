import assert from 'node:assert/strict';
import { truncateSync } from 'node:fs';
import { test } from 'node:test';
import fc from 'fast-check';
import { convertModel } from '#modules/model/convertModel.js';
import { ModelError } from '#modules/model/errors.js';
import { StepFile } from '#modules/model/ifc/StepFile.js';
import { readModel } from '#viewer/format/readModel.js';
import { real, text } from '../../src/demo/building/StepWriter.js';
import { writeBuilding } from '../../src/demo/building/writeBuilding.js';
import { convertHere } from './convertHere.js';
import { column, fileOf, ifcText, scratchPath, zipOf } from './fixtures.js';
import { convertAndCompose } from './kit.js';

const SEED = { seed: 20270106 };
const sound = ifcText([column('C-1', [0, 0, 0]), column('C-2', [5, 0, 0])]);
const zipped = zipOf({ 'job.ifc': sound });

const REFUSED = [
  ['an empty file', '', 'empty', /empty/],
  ['a cut-off file', sound.slice(0, -300), 'cut-off', /cut off/],
  ['a cut-off zip', zipped.subarray(0, -40), 'cut-off', /cut off/],
  ['a PDF renamed', '%PDF-1.7\n1 0 obj\n<<>>\nendobj\n', 'not-ifc', /PDF/],
  ['a zip with no model', zipOf({ 'list.csv': 'a,b' }), 'not-ifc', /ZIP/],
  ['a zip with two models', zipOf({ 'a.ifc': sound, 'b.ifc': sound }), 'several-models', /2 IFC models/],
  ['a zip that unpacks past the limit', zipOf({ 'a.ifc': sound }, 501 * 2 ** 20), 'too-large', /500 MB/],
  ['a zip that hides its size', zipOf({ 'a.ifc': sound }, 100), 'damaged', /cannot be unpacked/],
  [
    'a STEP file from a CAD program',
    sound.replace('IFC2X3', 'AUTOMOTIVE_DESIGN'),
    'unsupported-schema',
    /AUTOMOTIVE/,
  ],
  ['a model with no members', ifcText([{ type: 'IFCWALL', size: [1, 1, 1] }]), 'no-members', /no members/],
];
for (const [what, contents, code, message] of REFUSED) {
  test(`${what} is refused with its cause`, () =>
    assert.rejects(convertHere(fileOf(contents)), { code, message }));
}

test('a file past the size limit is refused unread', async () => {
  const path = fileOf('');
  truncateSync(path, 501 * 2 ** 20);
  await assert.rejects(convertModel({ path }), {
    name: 'ModelError',
    code: 'too-large',
    params: { limitMb: 500 },
  });
});

test('the limits on members, time and memory each end the process with their cause', async () => {
  const under = (limits) => convertModel({ path: fileOf(sound), limits });
  await assert.rejects(under({ members: 1 }), { code: 'too-many-members', params: { count: 2, limit: 1 } });
  await assert.rejects(under({ ms: 1 }), { code: 'out-of-time' });
  await assert.rejects(under({ memoryBytes: 2 ** 20 }), { code: 'out-of-memory' });
});

test('a conversion reports rising progress, and can be cancelled', async () => {
  const seen = [];
  await convertModel({ path: fileOf(sound), onProgress: (fraction) => seen.push(fraction) });
  assert.ok(seen.length > 2 && seen.every((fraction, n) => fraction > (seen[n - 1] ?? 0)));
  assert.equal(seen.at(-1), 1);

  const cancel = new AbortController();
  const running = convertModel({ path: fileOf(sound), signal: cancel.signal });
  cancel.abort();
  await assert.rejects(running, { name: 'AbortError' });
});

test('the process and the thread together give a model file', async () => {
  const path = scratchPath();
  await writeBuilding(path, { members: 1000 });
  const { file } = await convertAndCompose(path);
  assert.equal((await readModel(file)).serials.at(-1), 1000);
});

test('a file cut off anywhere before its data ends is refused as cut off', () => {
  for (let length = 0; length < sound.lastIndexOf('ENDSEC;'); length += 7) {
    assert.throws(() => new StepFile(Buffer.from(sound.slice(0, length))), { code: 'cut-off' });
  }
});

test('any text and any numbers read back as they were written', () => {
  const numbers = fc.array(fc.double({ min: -1e25, max: 1e25, noNaN: true }));
  fc.assert(
    fc.property(
      fc.string({
        unit: fc.oneof(fc.string({ unit: 'binary', maxLength: 1 }), fc.constantFrom(..."'\\;/*#X2")),
      }),
      numbers,
      (words, values) => {
        const line = `#7=IFCTHING(${text(words)},(${values.map(real)}),$,.T.);`;
        const [readWords, readValues, ...rest] = new StepFile(Buffer.from(`DATA;${line}ENDSEC;`)).valuesOf(7);
        assert.equal(readWords, words);
        assert.deepEqual(rest, [null, 'T']);
        values.forEach((value, n) =>
          assert.ok(Math.abs(readValues[n] - value) <= 1e-12 + Math.abs(value) * 1e-14),
        );
      },
    ),
    SEED,
  );
});

test('a file with wrong references or values converts or is refused, and never crashes the converter', async () => {
  const tokens = sound.split(/(#\d+(?!\d*=)|'[^']*'|\$|\d+\.\d*)/);
  const wrong = fc.oneof(
    fc.nat(140).map((id) => `#${id}`),
    fc.constantFrom('$', '()', "'x'", '0.', '1.E308', '(#1,(#2))', 'X(1)', '(', "'"),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(), wrong), { minLength: 1, maxLength: 25, size: 'max' }),
      async (edits) => {
        const changed = [...tokens];
        for (const [at, value] of edits) changed[(at % (tokens.length >> 1)) * 2 + 1] = value;
        const result = await convertHere(fileOf(changed.join(''))).catch((error) => error);
        if (result instanceof Error) assert.ok(result instanceof ModelError, result.stack);
        else assert.ok(result.members.every(({ weightKg, mark }) => weightKg >= 0 && mark.length > 0));
      },
    ),
    { ...SEED, numRuns: 60 },
  );
});
