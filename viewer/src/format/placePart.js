/** The vertices of one part, relative to the model's origin. Writes into `out` if it is given. */
export function placePart({ shapes, rotations, parts }, part, out) {
  const { positions } = shapes[parts.shape[part]];
  const placed = out ?? new Float64Array(positions.length);
  const r = parts.rotation[part] * 9;
  for (let axis = 0; axis < 3; axis++) {
    const start = parts.position[part * 3 + axis];
    const x = rotations[r + axis];
    const y = rotations[r + 3 + axis];
    const z = rotations[r + 6 + axis];
    for (let i = 0; i < positions.length; i += 3) {
      placed[i + axis] = start + positions[i] * x + positions[i + 1] * y + positions[i + 2] * z;
    }
  }
  return placed;
}
