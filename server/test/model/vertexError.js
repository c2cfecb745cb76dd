import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { placePart } from '#viewer/format/placePart.js';

const { IfcAPI, LogLevel } = createRequire(import.meta.url)('web-ifc');
const CELL = 0.004;

/**
 * How far, in metres, any vertex of the model is from one of web-ifc's plain, unshared meshing of
 * the whole file, or the other way round. Infinity where the other has none near.
 */
export async function worstVertexError(path, model) {
  const api = new IfcAPI();
  await api.Init();
  api.SetLogLevel(LogLevel.LOG_LEVEL_OFF);
  const id = api.OpenModel(readFileSync(path));
  const [ox, oy, oz] = model.origin;
  const reference = [];
  api.StreamAllMeshes(id, ({ geometries }) => {
    for (let i = 0; i < geometries.size(); i++) {
      const { geometryExpressID, flatTransformation: m } = geometries.get(i);
      const geometry = api.GetGeometry(id, geometryExpressID);
      const v = api.GetVertexArray(geometry.GetVertexData(), geometry.GetVertexDataSize());
      for (const index of new Set(api.GetIndexArray(geometry.GetIndexData(), geometry.GetIndexDataSize()))) {
        const along = (axis) =>
          m[axis] * v[index * 6] +
          m[4 + axis] * v[index * 6 + 1] +
          m[8 + axis] * v[index * 6 + 2] +
          m[12 + axis];
        reference.push([along(0) - ox, -along(2) - oy, along(1) - oz]);
      }
    }
  });

  const ours = [];
  for (let part = 0; part < model.parts.count; part++) {
    const vertices = placePart(model, part);
    for (let at = 0; at < vertices.length; at += 3)
      ours.push([vertices[at], vertices[at + 1], vertices[at + 2]]);
  }
  return Math.max(furthest(ours, reference), furthest(reference, ours));
}

function furthest(points, others) {
  const cellOf = (x, y, z) => (Math.imul(x, 73856093) ^ Math.imul(y, 19349663) ^ Math.imul(z, 83492791)) >> 2;
  const cells = new Map();
  for (const point of others) {
    const key = cellOf(Math.floor(point[0] / CELL), Math.floor(point[1] / CELL), Math.floor(point[2] / CELL));
    if (!cells.has(key)) cells.set(key, []);
    cells.get(key).push(point);
  }
  let worst = 0;
  for (const [x, y, z] of points) {
    const [i, j, k] = [x, y, z].map((value) => Math.floor(value / CELL - 0.5));
    let nearest = Infinity;
    for (let corner = 0; corner < 8; corner++) {
      for (const other of cells.get(cellOf(i + (corner & 1), j + ((corner >> 1) & 1), k + (corner >> 2))) ??
        []) {
        nearest = Math.min(nearest, (other[0] - x) ** 2 + (other[1] - y) ** 2 + (other[2] - z) ** 2);
      }
    }
    worst = Math.max(worst, nearest);
  }
  return Math.sqrt(worst);
}
