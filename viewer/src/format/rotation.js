// 16 bits were too coarse for long parts. This is 0.05 mm at the end of a 100 m part.
const STEPS = 2 ** 21;

/** Four integers (a quaternion) for the rotation whose x, y and z axes are the nine numbers at `at`. */
export function packRotation(axes, at = 0) {
  const [xx, xy, xz, yx, yy, yz, zx, zy, zz] = axes.slice(at, at + 9);
  // Each row is a multiple of the quaternion; the one with the largest diagonal is the most exact.
  const rows = [
    [1 + xx - yy - zz, xy + yx, xz + zx, yz - zy],
    [xy + yx, 1 - xx + yy - zz, yz + zy, zx - xz],
    [xz + zx, yz + zy, 1 - xx - yy + zz, xy - yx],
    [yz - zy, zx - xz, xy - yx, 1 + xx + yy + zz],
  ];
  let best = 0;
  for (let i = 1; i < 4; i++) if (rows[i][i] > rows[best][best] + 1e-4) best = i;
  return rows[best].map((value) => Math.round((value / rows[best][best]) * STEPS) | 0);
}

/** Writes the nine numbers of a packed rotation. The quaternion need not have unit length. */
export function unpackRotation(x, y, z, w, axes, at = 0) {
  const s = 2 / (x * x + y * y + z * z + w * w);
  axes[at] = 1 - s * (y * y + z * z);
  axes[at + 1] = s * (x * y + z * w);
  axes[at + 2] = s * (x * z - y * w);
  axes[at + 3] = s * (x * y - z * w);
  axes[at + 4] = 1 - s * (x * x + z * z);
  axes[at + 5] = s * (y * z + x * w);
  axes[at + 6] = s * (x * z + y * w);
  axes[at + 7] = s * (y * z - x * w);
  axes[at + 8] = 1 - s * (x * x + y * y);
}
