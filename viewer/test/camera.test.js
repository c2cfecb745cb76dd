import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { Box3 } from 'three/src/math/Box3.js';
import { Vector3 } from 'three/src/math/Vector3.js';
import { fitParts } from '../src/page/camera/fit.js';
import { VIEWS, focusOn, orbit, pan, poseLookingAt, zoom } from '../src/page/camera/pose.js';
import { View } from '../src/page/camera/View.js';

const SIZE = { width: 390, height: 700, pixelRatio: 2 };
const BOUNDS = new Box3(new Vector3(-60, -60, -60), new Vector3(60, 60, 60));
const RUNS = { seed: 4, numRuns: 200 };

const within = (low, high) => fc.integer({ min: low * 100, max: high * 100 }).map((n) => n / 100);
const triple = (low, high) => fc.tuple(within(low, high), within(low, high), within(low, high));
const poses = fc.record({
  target: triple(-5, 5),
  yaw: within(-6, 6),
  pitch: within(-1.5, 1.5),
  span: within(30, 90),
  lens: fc.constant(VIEWS.home.lens),
});
const points = triple(-5, 5).map((point) => new Vector3(...point));
const placeOf = (pose, point) => new View(pose, SIZE, BOUNDS).project(point);

function assertNear(actual, expected) {
  assert.ok(
    Math.hypot(actual.x - expected.x, actual.y - expected.y) < 0.01,
    JSON.stringify([actual, expected]),
  );
}

test('the touched point stays under the finger while turning and zooming', () => {
  fc.assert(
    fc.property(poses, points, within(-2, 2), within(0.2, 3), (pose, pivot, angle, factor) => {
      assertNear(placeOf(orbit(pose, pivot, angle, angle / 2), pivot), placeOf(pose, pivot));
      assertNear(placeOf(zoom(pose, pivot, factor), pivot), placeOf(pose, pivot));
    }),
    RUNS,
  );
});

test('the touched point follows the finger while sliding', () => {
  fc.assert(
    fc.property(poses, points, within(-200, 200), within(-200, 200), (pose, point, dx, dy) => {
      const { x, y } = placeOf(pose, point);
      const slid = pan(focusOn(pose, point), dx / SIZE.height, dy / SIZE.height);
      assertNear(placeOf(slid, point), { x: x + dx, y: y + dy });
    }),
    RUNS,
  );
});

test('a fitted box fills the room that the controls leave, from any view', () => {
  const insets = { top: 60, right: 50, bottom: 220, left: 0 };
  const angles = fc.oneof(poses, fc.constantFrom(...Object.values(VIEWS)));
  fc.assert(
    fc.property(angles, triple(-20, 20), triple(1, 30), (angle, centre, half) => {
      const pose = fitParts(Float32Array.of(...centre, ...half), [0], angle, SIZE, insets);
      const places = [0, 1, 2, 3, 4, 5, 6, 7].map((corner) =>
        placeOf(
          pose,
          new Vector3(...centre.map((at, axis) => at + half[axis] * ((corner >> axis) & 1 ? 1 : -1))),
        ),
      );
      const [xs, ys] = [places.map(({ x }) => x), places.map(({ y }) => y)];
      assert.ok(
        Math.min(...xs) > 0 && Math.max(...xs) < 340 && Math.min(...ys) > 60 && Math.max(...ys) < 480,
      );
      const filled = Math.max(
        (Math.max(...xs) - Math.min(...xs)) / 340,
        (Math.max(...ys) - Math.min(...ys)) / 420,
      );
      assert.ok(filled > 0.7, `fills ${filled}`);
    }),
    RUNS,
  );
});

test('a pose made from an eye and a target stands at that eye', () => {
  const pose = poseLookingAt({ eye: [12, -7, 9], target: [1, 2, 3], fov: 45 });
  assert.ok(new View(pose, SIZE, BOUNDS).eye.distanceTo(new Vector3(12, -7, 9)) < 1e-9);
});
