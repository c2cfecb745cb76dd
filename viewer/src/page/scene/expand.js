/**
 * A vertex is three floats and a tag. From its lowest bit the tag holds the member index (20 bits),
 * the part's width (8 bits, in eighths of a doubling from 1 mm), the world axis that the part runs
 * along (2 bits), and whether the vertex is nudged a pixel aside.
 */
export const TAG = { widthShift: 20, axisShift: 28, nudgeShift: 30 };
export const VERTEX_BYTES = 16;

/** A part shorter than this many cells is left out, unless it is its member's main part. */
export const CELLS_TO_SHOW = 1.5;

/**
 * Places the simplified shapes of some parts into one mesh. Its indices are in four runs: triangles,
 * lines, dots and edges. A dot is a line one pixel long, which shows a thin member seen end-on.
 */
export function expandParts(scene, list, cell) {
  const { parts, shapes, rotations } = scene;
  const formOf = scene.formsAt(cell);
  const isDotted = (part) => shapes[parts.shape[part]].thickness < cell && scene.isMain(part);

  const shown = new Uint32Array(list.length);
  let count = 0;
  let vertexCount = 0;
  const runs = { triangles: 0, lines: 0, dots: 0, edges: 0 };
  for (let i = 0; i < list.length; i++) {
    const part = list[i];
    if (shapes[parts.shape[part]].length < cell * CELLS_TO_SHOW && !scene.isMain(part)) continue;
    const form = formOf(parts.shape[part]);
    shown[count++] = part;
    vertexCount += form.positions.length / 3;
    runs.triangles += form.triangles.length;
    runs.lines += form.lines.length;
    runs.edges += form.edges.length;
    if (isDotted(part)) runs.dots += 2;
  }
  vertexCount += runs.dots / 2;

  const vertices = new Float32Array(vertexCount * 4);
  const tags = new Uint32Array(vertices.buffer);
  // 0xffff restarts a primitive in WebGL 2, so it cannot name a vertex.
  const IndexArray = vertexCount < 0xffff ? Uint16Array : Uint32Array;
  const indices = new IndexArray(runs.triangles + runs.lines + runs.dots + runs.edges);
  const members = new Uint32Array(count);
  let triangleAt = 0;
  let lineAt = runs.triangles;
  let dotAt = lineAt + runs.lines;
  let edgeAt = dotAt + runs.dots;
  let vertex = 0;
  for (let i = 0; i < count; i++) {
    const part = shown[i];
    const { positions, triangles, lines, edges } = formOf(parts.shape[part]);
    const r = parts.rotation[part] * 9;
    const tag = (members[i] = parts.member[part]) | shapeTag(shapes[parts.shape[part]], rotations, r);
    const first = vertex;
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
    for (let j = 0; j < triangles.length; j++) indices[triangleAt++] = first + triangles[j];
    for (let j = 0; j < lines.length; j++) indices[lineAt++] = first + lines[j];
    for (let j = 0; j < edges.length; j++) indices[edgeAt++] = first + edges[j];
    if (isDotted(part)) {
      for (let axis = 0; axis < 3; axis++) vertices[vertex * 4 + axis] = vertices[first * 4 + axis];
      tags[vertex * 4 + 3] = tag | (1 << TAG.nudgeShift);
      indices[dotAt++] = first;
      indices[dotAt++] = vertex++;
    }
  }
  return { vertices, indices, runs, members };
}

function shapeTag({ width, longAxis }, rotations, r) {
  const x = Math.abs(rotations[r + longAxis * 3]);
  const y = Math.abs(rotations[r + longAxis * 3 + 1]);
  const z = Math.abs(rotations[r + longAxis * 3 + 2]);
  const along = z > x && z > y ? 2 : Number(y > x);
  const widthCode = Math.round(8 * Math.log2(Math.max(1, width * 1000)));
  return (widthCode << TAG.widthShift) | (along << TAG.axisShift);
}
