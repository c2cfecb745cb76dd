import { writeModel } from '../../src/format/writeModel.js';

export const SERIALS = { column: 1, beam: 2, brace: 3, farColumn: 4 };

const BOX_FACES = [
  0, 2, 1, 1, 2, 3, 4, 5, 6, 5, 7, 6, 0, 1, 4, 1, 5, 4, 2, 6, 3, 3, 6, 7, 0, 4, 2, 2, 4, 6, 1, 3, 5, 3, 7, 5,
];

/** A box about its own centre, wound outwards. */
export function boxShape(size) {
  const corners = [0, 1, 2, 3, 4, 5, 6, 7].flatMap((corner) =>
    size.map((length, axis) => ((corner >> axis) & 1 ? 0.5 : -0.5) * length),
  );
  return { positions: Float32Array.from(corners), indices: Uint16Array.from(BOX_FACES) };
}

export const PLATE_CENTRES = [
  [0, 0, -0.01],
  [0, -0.45, 3],
];
export const BRACE_CENTRE = [3, 0, 2];

/** A portal frame: a column with two plates, a beam, a 6 mm rod, a second column, a bolt and a wall in front. */
export function frameFile() {
  const parts = [
    [0, [0.03, 0.03, 0.03], [0.25, -0.25, 0.015]],
    [1, [1, 0.2, 1], [6, -1, 1]],
    [2, [0.3, 0.3, 4], [0, 0, 2]],
    [2, [0.7, 0.7, 0.02], PLATE_CENTRES[0]],
    [2, [0.02, 0.58, 0.5], PLATE_CENTRES[1]],
    [3, [5.7, 0.2, 0.4], [3, 0, 3.8]],
    [4, [5.7, 0.006, 0.006], BRACE_CENTRE],
    [5, [0.3, 0.3, 4], [6, 0, 2]],
  ];
  return writeModel({
    origin: [0, 0, 0],
    serials: [0, 0, ...Object.values(SERIALS)],
    shapes: parts.map(([, size]) => boxShape(size)),
    rotations: [1, 0, 0, 0, 1, 0, 0, 0, 1],
    parts: {
      count: parts.length,
      member: parts.map(([member]) => member),
      shape: parts.map((_, index) => index),
      rotation: parts.map(() => 0),
      position: parts.flatMap(([, , centre]) => centre),
    },
  });
}
