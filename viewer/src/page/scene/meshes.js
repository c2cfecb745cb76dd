import { CONTEXT_SERIAL } from '../../format/layout.js';
import { CELLS_FOR_MESH } from './sortParts.js';
import { tagOf } from './tag.js';

/** Each attribute is a type, a count and a byte offset: here the position and the tag. */
export const MESH_LAYOUT = {
  stride: 16,
  attributes: [
    ['FLOAT', 3, 0],
    ['UNSIGNED_INT', 1, 12],
  ],
};

const CELLS_FOR_EDGES = 4;
const NONE = [];

/** 0xffff restarts a primitive in WebGL 2, so it cannot name a vertex. */
export const indexArrayFor = (vertexCount) => (vertexCount < 0xffff ? Uint16Array : Uint32Array);

function widestEdge({ positions, edges: edgesOf }, longAxis) {
  const edges = edgesOf();
  let widest = NONE;
  let most = -Infinity;
  for (let i = 0; i < edges.length; i += 2) {
    const run = (axis) =>
      Math.abs(positions[edges[i] * 3 + (axis % 3)] - positions[edges[i + 1] * 3 + (axis % 3)]);
    const across = run(longAxis + 1) + run(longAxis + 2) - run(longAxis);
    if (across > most) [widest, most] = [[edges[i], edges[i + 1]], across];
  }
  return widest;
}

/** Triangles alone can fall between pixel centres, and the full geometry must show every member too. */
function withCentreLine(form, { min, size, longAxis }) {
  const end = (way) => min.map((low, axis) => low + size[axis] * (axis === longAxis ? way : 0.5));
  const count = form.positions.length / 3;
  return { ...form, positions: [...form.positions, ...end(0), ...end(1)], lines: [count, count + 1] };
}

/** Places the shapes of some parts, simplified unless `full`, into one mesh with three runs of indices. */
export function expandMeshes(scene, list, cell, full) {
  const { parts, shapes, rotations } = scene;
  const shapeForm = scene.formsAt(full ? 0 : cell);
  function formOf(part) {
    const shape = parts.shape[part];
    const isHairline = full && shapes[shape].width < cell * CELLS_FOR_MESH && scene.isMain(part);
    return isHairline ? withCentreLine(shapeForm(shape), shapes[shape]) : shapeForm(shape);
  }
  function edgesOf(part, form) {
    const { width, thickness, longAxis } = shapes[parts.shape[part]];
    // Bolts and walls have most of a model's edges, and shading is enough for them.
    if (scene.serials[parts.member[part]] === CONTEXT_SERIAL) return NONE;
    if (width >= cell * CELLS_FOR_EDGES) return form.edges();
    if (width < cell * CELLS_FOR_MESH || !scene.isMain(part)) return NONE;
    // Seen edge-on a plate shows by its edges alone, and so does a thin-walled section seen end-on.
    return thickness < cell * 0.7 ? form.edges() : (form.endEdge ??= widestEdge(form, longAxis));
  }

  let vertexCount = 0;
  const runs = { triangles: 0, lines: 0, edges: 0 };
  for (let i = 0; i < list.length; i++) {
    const form = formOf(list[i]);
    vertexCount += form.positions.length / 3;
    runs.triangles += form.triangles.length;
    runs.lines += form.lines.length;
    runs.edges += edgesOf(list[i], form).length;
  }

  const vertices = new Float32Array(vertexCount * 4);
  const tags = new Uint32Array(vertices.buffer);
  const indices = new (indexArrayFor(vertexCount))(runs.triangles + runs.lines + runs.edges);
  let triangleAt = 0;
  let lineAt = runs.triangles;
  let edgeAt = lineAt + runs.lines;
  let vertex = 0;
  for (let i = 0; i < list.length; i++) {
    const part = list[i];
    const form = formOf(part);
    const { positions, triangles, lines } = form;
    const edges = edgesOf(part, form);
    for (let j = 0; j < triangles.length; j++) indices[triangleAt++] = vertex + triangles[j];
    for (let j = 0; j < lines.length; j++) indices[lineAt++] = vertex + lines[j];
    for (let j = 0; j < edges.length; j++) indices[edgeAt++] = vertex + edges[j];

    const r = parts.rotation[part] * 9;
    const tag = tagOf(scene, part);
    for (let from = 0; from < positions.length; from += 3, vertex++) {
      for (let axis = 0; axis < 3; axis++) {
        vertices[vertex * 4 + axis] =
          parts.position[part * 3 + axis] +
          positions[from] * rotations[r + axis] +
          positions[from + 1] * rotations[r + 3 + axis] +
          positions[from + 2] * rotations[r + 6 + axis];
      }
      tags[vertex * 4 + 3] = tag;
    }
  }
  return { vertices, indices, runs };
}
