import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Shape } from '../src/page/scene/Shape.js';
import { simplify } from '../src/page/scene/simplify.js';
import { boxShape } from './kit/frame.js';

const millimetres = (low, high) => fc.integer({ min: low, max: high }).map((n) => n / 1000);
const verticesOf = (positions) =>
  Array.from({ length: positions.length / 3 }, (_, i) => positions.slice(i * 3, i * 3 + 3));

test('every vertex of a simplified shape is within a cell of an original, and the other way round', () => {
  const triangles = fc.array(fc.array(millimetres(-300, 300), { minLength: 9, maxLength: 9 }), {
    minLength: 1,
  });
  fc.assert(
    fc.property(triangles, millimetres(2, 800), (corners, cell) => {
      const positions = Float32Array.from(corners.flat());
      const shape = new Shape({
        positions,
        indices: Uint16Array.from({ length: positions.length / 3 }, (_, i) => i),
      });
      fc.pre(shape.width >= cell);
      const [before, after] = [positions, simplify(shape, cell).positions].map(verticesOf);
      const isNear = (others) => (vertex) =>
        others.some((other) => other.every((value, axis) => Math.abs(value - vertex[axis]) <= cell * 1.25));
      assert.ok(before.every(isNear(after)) && after.every(isNear(before)));
    }),
    { seed: 4, numRuns: 300 },
  );
});

test('a rod becomes a line, a plate a sheet, and a block keeps its twelve edges', () => {
  const counts = (size) => {
    const { triangles, lines, edges } = simplify(new Shape(boxShape(size)), 0.05);
    return [triangles.length / 3, lines.length / 2, edges().length / 2];
  };
  assert.deepEqual(counts([3, 0.02, 0.02]), [0, 1, 0]);
  assert.deepEqual(counts([1, 0.5, 0.01]), [4, 0, 4]);
  assert.deepEqual(counts([1, 0.5, 0.5]), [12, 0, 12]);
});

test('a solid wound inwards is turned out, and an open surface gets both sides', () => {
  const { positions, indices } = boxShape([1, 1, 1]);
  assert.deepEqual(new Shape({ positions, indices }).triangles, indices);
  assert.deepEqual(new Shape({ positions, indices: indices.slice().reverse() }).triangles, indices);
  assert.equal(
    new Shape({ positions, indices: indices.slice(6) }).triangles.length,
    (indices.length - 6) * 2,
  );
});
