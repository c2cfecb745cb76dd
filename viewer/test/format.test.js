import assert from 'node:assert/strict';
import { test } from 'node:test';
import { gunzipSync, gzipSync } from 'node:zlib';
import fc from 'fast-check';
import { HEADER_BYTES, ModelFormatError } from '../src/format/layout.js';
import { placePart } from '../src/format/placePart.js';
import { readModel } from '../src/format/readModel.js';
import { unpackRotation } from '../src/format/rotation.js';
import { writeModel } from '../src/format/writeModel.js';

const SEEDED = { seed: 20270106, numRuns: 200 };
const metres = (limit) => fc.integer({ min: -limit * 1e5, max: limit * 1e5 }).map((n) => n / 1e5);
const point = (limit) => fc.tuple(metres(limit), metres(limit), metres(limit));

const shape = fc
  .tuple(
    fc.array(point(30), { minLength: 3, maxLength: 9 }),
    fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat())),
  )
  .map(([points, triangles]) => ({
    positions: points.flat(),
    indices: triangles.flat().map((n) => n % points.length),
  }));
// Shapes with the same triangles and a few vertices moved, as beams of several lengths are.
const shapeFamily = fc
  .tuple(shape, fc.array(metres(5), { maxLength: 3 }))
  .map(([first, stretches]) => [
    first,
    ...stretches.map((by) => ({ ...first, positions: first.positions.map((v, i) => (i % 6 ? v : v + by)) })),
  ]);

const rotation = fc
  .array(fc.integer({ min: -9999, max: 9999 }), { minLength: 4, maxLength: 4 })
  .filter((quaternion) => quaternion.some(Boolean))
  .map((quaternion) => {
    const axes = [];
    unpackRotation(...quaternion, axes);
    return axes;
  });

const anyModel = fc
  .record({
    origin: point(20_000).map((p) => p.map((v) => v * 50)),
    serials: fc.array(fc.nat(), { minLength: 1 }),
    shapes: fc.array(shapeFamily, { minLength: 1, maxLength: 4 }).map((families) => families.flat()),
    rotations: fc.array(rotation, { minLength: 1 }),
    rows: fc.array(fc.tuple(fc.nat(), fc.nat(), fc.nat(), point(500)), { maxLength: 40, size: 'max' }),
  })
  .map(({ rows, rotations, ...model }) => ({
    ...model,
    rotations: rotations.flat(),
    parts: {
      count: rows.length,
      member: rows.map((row) => row[0] % model.serials.length).sort((a, b) => a - b),
      shape: rows.map((row) => row[1] % model.shapes.length),
      rotation: rows.map((row) => row[2] % rotations.length),
      position: rows.flatMap((row) => row[3]),
    },
  }));

test('a model reads back with the same members and triangles, and vertices within 1 mm', async () => {
  await fc.assert(
    fc.asyncProperty(anyModel, async (model) => {
      const read = await readModel(writeModel(model));
      assert.deepEqual(read.origin, model.origin);
      assert.deepEqual([...read.serials], model.serials);
      assert.deepEqual([...read.parts.member], model.parts.member);
      for (let part = 0; part < model.parts.count; part++) {
        const { indices } = read.shapes[read.parts.shape[part]];
        assert.deepEqual([...indices], model.shapes[model.parts.shape[part]].indices);
        const [a, b] = [placePart(model, part), placePart(read, part)];
        for (let i = 0; i < a.length; i += 3) {
          assert.ok(Math.hypot(a[i] - b[i], a[i + 1] - b[i + 1], a[i + 2] - b[i + 2]) < 0.001);
        }
      }
    }),
    SEEDED,
  );
});

test('a file that is cut off anywhere is refused as damaged', async () => {
  await fc.assert(
    fc.asyncProperty(anyModel, fc.nat(), async (model, cut) => {
      const file = writeModel(model);
      await assert.rejects(readModel(file.subarray(0, cut % file.length)), { code: 'damaged' });
    }),
    SEEDED,
  );
});

test('a changed byte is refused, or leaves the model as it was', async () => {
  await fc.assert(
    fc.asyncProperty(anyModel, fc.nat(), fc.integer({ min: 1, max: 255 }), async (model, at, flip) => {
      const file = writeModel(model);
      const original = await readModel(file);
      file[at % file.length] ^= flip;
      const result = await readModel(file).catch((error) => error);
      if (!(result instanceof ModelFormatError)) assert.deepEqual(result, original);
    }),
    SEEDED,
  );
});

test('wrong contents under a right checksum never give a model that points outside itself', async () => {
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
  await fc.assert(
    fc.asyncProperty(anyModel, edits, async (model, changes) => {
      const file = writeModel(model);
      const body = gunzipSync(file.subarray(HEADER_BYTES));
      for (const [at, byte] of changes) body[at % body.length] = byte;
      const forged = Buffer.concat([file.subarray(0, HEADER_BYTES), gzipSync(body)]);
      const result = await readModel(forged).catch((error) => error);
      if (result instanceof ModelFormatError) return;
      for (const { positions, indices } of result.shapes) {
        assert.ok(indices.every((index) => index * 3 < positions.length));
      }
      for (let part = 0; part < result.parts.count; part++) {
        assert.ok(result.parts.member[part] < result.serials.length);
        assert.ok(placePart(result, part).every(Number.isFinite));
      }
    }),
    { ...SEEDED, numRuns: 1000 },
  );
});

test('another kind of file and a later version are each named', async () => {
  await assert.rejects(readModel(Buffer.from('{"error":"The link has expired"}')), { code: 'not-a-model' });
  const file = writeModel(fc.sample(anyModel, SEEDED)[0]);
  file[4] += 1;
  await assert.rejects(readModel(file), { code: 'unsupported-version' });
});
