import { LAYER } from '../../protocol.js';
import { REST_PIXELS, cellFor } from '../scene/detail.js';
import { expandMeshes } from '../scene/meshes.js';
import { quadIndices } from '../scene/ribbons.js';
import { PartTree } from '../scene/PartTree.js';
import { upload } from './upload.js';

const FLOATS = 7;
const LAYOUT = {
  stride: FLOATS * 4,
  attributes: [
    ['FLOAT', 3, 0],
    ['FLOAT', 4, 12],
  ],
};
const MOST_INDICES = 90_000;

/** A band round the selected members. They keep their own colour, so a change of stage shows at once. */
export class Outline {
  #looksVersion = -1;
  #selection = null;
  #cell = 0;
  #mesh = null;

  constructor(gl, scene) {
    this.gl = gl;
    this.scene = scene;
  }

  /** Brings the mesh up to date. In motion, the one at hand will do. */
  prepare(looks, view, moving) {
    const { gl, scene } = this;
    if (looks.version !== this.#looksVersion) {
      this.dispose();
      this.#looksVersion = looks.version;
      const parts = scene.partsOf((member) => looks.layerOf(member) === LAYER.selected);
      this.#selection = new PartTree(parts, scene.boxes);
    }
    const cell = cellFor(view, this.#selection.box, REST_PIXELS);
    if (this.#mesh && (moving || cell === this.#cell)) return;
    this.dispose();
    this.#cell = cell;
    const quads = quadsAlong(expandWithinBudget(scene, this.#selection.parts, cell));
    this.#mesh = upload(gl, quads, LAYOUT);
  }

  draw() {
    this.#mesh.runs.quads?.draw(this.gl.TRIANGLES);
  }

  dispose() {
    this.#mesh?.dispose();
    this.#mesh = null;
  }
}

function expandWithinBudget(scene, parts, cell) {
  const mesh = expandMeshes(scene, parts, cell);
  return mesh.runs.triangles > MOST_INDICES ? expandWithinBudget(scene, parts, cell * 4) : mesh;
}

function quadsAlong({ vertices: source, indices, runs }) {
  const ends = Array.from(indices.subarray(runs.triangles, runs.triangles + runs.lines));
  for (let i = 0; i < runs.triangles; i++) {
    // Every side is walked in both directions; one is enough.
    const next = indices[i % 3 === 2 ? i - 2 : i + 1];
    if (indices[i] < next) ends.push(indices[i], next);
  }
  const vertices = new Float32Array(ends.length * 2 * FLOATS);
  for (let vertex = 0; vertex < ends.length * 2; vertex++) {
    const end = vertex >> 1;
    for (let axis = 0; axis < 3; axis++) {
      vertices[vertex * FLOATS + axis] = source[ends[end] * 4 + axis];
      vertices[vertex * FLOATS + 3 + axis] = source[ends[end ^ 1] * 4 + axis];
    }
    vertices[vertex * FLOATS + 6] = vertex % 2 ? 1 : -1;
  }
  return { vertices, indices: quadIndices(ends.length / 2), runs: { quads: ends.length * 3 } };
}
