import { formatFingerprint } from '#rules/model/fingerprint.js';
import { facingsOf } from './facings.js';
import { areaVectors } from './solid.js';
import { cross, dot, lengthOf, scaled, subtract } from './transforms.js';

// Faces nearer to parallel than this count as one, and slivers have no direction to trust.
const MIN_SINE = 0.02;
const MIN_DOUBLE_AREA = 1e-8;

function measure(solid) {
  if (solid.measures) return solid.measures;
  const { positions, indices, size } = solid;
  const faces = areaVectors(positions, indices);
  const areaAt = (i) => Math.sqrt(faces[i] ** 2 + faces[i + 1] ** 2 + faces[i + 2] ** 2) / 2;
  const facings = facingsOf(indices, (triangle) => areaAt(triangle * 3));
  const centre = [0, 0, 0];
  let volume = 0;
  let area = 0;
  for (let i = 0; i < indices.length; i += 3) {
    const faceArea = areaAt(i);
    area += faceArea;
    for (let axis = 0; axis < 3; axis++) {
      const a = positions[indices[i] * 3 + axis];
      volume += (facings[i / 3] * faces[i + axis] * a) / 6;
      centre[axis] +=
        (faceArea * (a + positions[indices[i + 1] * 3 + axis] + positions[indices[i + 2] * 3 + axis])) / 3;
    }
  }
  solid.measures = {
    // A mesh that is not closed has no true volume, and its box is the most that it can be.
    volume: Math.min(Math.abs(volume), size[0] * size[1] * size[2]),
    area,
    centre: scaled(centre, 1 / area),
    corners: findCorners(solid, faces),
  };
  return solid.measures;
}

/** The vertices where three planes meet. Cutting a face into other triangles adds none. */
function findCorners({ positions, indices }, faces) {
  const planes = new Uint8Array(positions.length / 3);
  // With one plane seen, its normal; with two, the direction of the edge between them.
  const seen = new Float64Array(positions.length);
  const corners = [];
  for (let i = 0; i < indices.length; i += 3) {
    const length = Math.sqrt(faces[i] ** 2 + faces[i + 1] ** 2 + faces[i + 2] ** 2);
    if (length < MIN_DOUBLE_AREA) continue;
    const x = faces[i] / length;
    const y = faces[i + 1] / length;
    const z = faces[i + 2] / length;
    for (let corner = i; corner < i + 3; corner++) {
      const vertex = indices[corner];
      const at = vertex * 3;
      if (planes[vertex] === 3) continue;
      if (planes[vertex] === 2) {
        if (Math.abs(seen[at] * x + seen[at + 1] * y + seen[at + 2] * z) < MIN_SINE) continue;
        corners.push(positions[at], positions[at + 1], positions[at + 2]);
      } else {
        const first = planes[vertex] === 0;
        const ex = first ? x : seen[at + 1] * z - seen[at + 2] * y;
        const ey = first ? y : seen[at + 2] * x - seen[at] * z;
        const ez = first ? z : seen[at] * y - seen[at + 1] * x;
        const sine = Math.sqrt(ex * ex + ey * ey + ez * ez);
        if (sine < MIN_SINE) continue;
        seen[at] = ex / sine;
        seen[at + 1] = ey / sine;
        seen[at + 2] = ez / sine;
      }
      planes[vertex]++;
    }
  }
  return corners.length > 0 ? corners : positions;
}

export const volumeOf = (solids) => solids.reduce((sum, { solid }) => sum + measure(solid).volume, 0);

/**
 * How a piece's corners spread along its three principal directions, and how far their centre lies
 * from the centre of its surface. A new length, section, hole or plate position changes these, and
 * so does the other hand of a piece.
 */
export function fingerprintOf(solids) {
  const start = solids[0].transform.slice(9);
  const sum = [0, 0, 0];
  const products = new Array(9).fill(0);
  const surface = [0, 0, 0];
  let count = 0;
  let totalArea = 0;
  for (const { solid, transform } of solids) {
    const { corners, centre, area } = measure(solid);
    const m = transform.slice();
    for (let axis = 0; axis < 3; axis++) m[9 + axis] -= start[axis];
    for (let i = 0; i < corners.length; i += 3, count++) {
      const x = m[0] * corners[i] + m[3] * corners[i + 1] + m[6] * corners[i + 2] + m[9];
      const y = m[1] * corners[i] + m[4] * corners[i + 1] + m[7] * corners[i + 2] + m[10];
      const z = m[2] * corners[i] + m[5] * corners[i + 1] + m[8] * corners[i + 2] + m[11];
      sum[0] += x;
      sum[1] += y;
      sum[2] += z;
      products[0] += x * x;
      products[1] += x * y;
      products[2] += x * z;
      products[4] += y * y;
      products[5] += y * z;
      products[8] += z * z;
    }
    for (let axis = 0; axis < 3; axis++) {
      surface[axis] +=
        area * (m[axis] * centre[0] + m[3 + axis] * centre[1] + m[6 + axis] * centre[2] + m[9 + axis]);
    }
    totalArea += area;
  }
  const mean = scaled(sum, 1 / count);
  const spread = (a, b) => products[a * 3 + b] / count - mean[a] * mean[b];
  const rows = [0, 1, 2].map((a) => [0, 1, 2].map((b) => spread(Math.min(a, b), Math.max(a, b))));
  const variances = eigenvalues(rows);
  const offset = subtract(mean, scaled(surface, 1 / totalArea));
  // The part of the offset that runs across a long piece, which the whole would drown.
  const trace = rows[0][0] + rows[1][1] + rows[2][2];
  const stretched = (vector) => rows.map((row) => dot(row, vector) / trace);
  const along = stretched(offset);
  const across = subtract(offset, along);
  // Turning the piece leaves this volume as it is, and mirroring changes its sign. Scaled to a length
  // no longer than the offset's least component, so that it is no noisier than the rest.
  const volume = dot(cross(offset, along), stretched(along));
  const hand = (volume * trace) / (variances[1] * lengthOf(offset) * lengthOf(across) + 1e-15);
  const radii = variances.map((value) => Math.sqrt(Math.max(value, 0)));
  return formatFingerprint(count, [...radii, lengthOf(offset), lengthOf(across), hand]);
}

/** Of a symmetric 3 × 3 matrix, largest first. */
function eigenvalues([[xx, xy, xz], [, yy, yz], [, , zz]]) {
  const mean = (xx + yy + zz) / 3;
  const [a, b, c] = [xx - mean, yy - mean, zz - mean];
  const radius = Math.sqrt((a * a + b * b + c * c + 2 * (xy * xy + xz * xz + yz * yz)) / 6);
  if (radius < 1e-15) return [mean, mean, mean];
  const determinant = a * (b * c - yz * yz) - xy * (xy * c - yz * xz) + xz * (xy * yz - b * xz);
  const angle = Math.acos(Math.max(-1, Math.min(1, determinant / (2 * radius ** 3)))) / 3;
  return [0, 2, 1].map((third) => mean + 2 * radius * Math.cos(angle + (third * 2 * Math.PI) / 3));
}
