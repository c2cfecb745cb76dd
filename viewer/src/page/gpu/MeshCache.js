import { MESH_LAYOUT, expandMeshes } from '../scene/meshes.js';
import { RIBBON_LAYOUT, expandRibbons } from '../scene/ribbons.js';
import { sortParts } from '../scene/sortParts.js';
import { upload } from './upload.js';

const BUDGET_BYTES = 40 * 2 ** 20;

/** Meshes are made when a frame first needs them, and the longest unused go when memory runs short. */
export class MeshCache {
  #byNode = new Map();
  #bytes = 0;
  #frame = 0;

  constructor(gl, scene) {
    this.gl = gl;
    this.scene = scene;
  }

  meshesFor(detail, full) {
    this.#frame++;
    const meshes = detail.map(({ node, cell }) => {
      if (!this.#byNode.has(node)) this.#byNode.set(node, new Map());
      const levels = this.#byNode.get(node);
      const key = full ? -cell : cell;
      if (!levels.has(key)) levels.set(key, { node, key, ...this.#make(node, cell, full) });
      return Object.assign(levels.get(key), { usedAt: this.#frame });
    });
    if (this.#bytes > BUDGET_BYTES) this.#trim(BUDGET_BYTES * 0.6, this.#frame);
    return meshes;
  }

  dispose() {
    this.#trim(-1, Infinity);
  }

  #make(node, cell, full) {
    const { gl, scene } = this;
    const { meshed, thin, members } = sortParts(scene, node.parts, cell, full);
    const uploads = [
      upload(gl, expandMeshes(scene, meshed, cell, full), MESH_LAYOUT),
      upload(gl, expandRibbons(scene, thin), RIBBON_LAYOUT),
    ];
    const bytes = uploads[0].bytes + uploads[1].bytes;
    this.#bytes += bytes;
    return { ...uploads[0].runs, ...uploads[1].runs, uploads, bytes, members, layers: 0, looksVersion: -1 };
  }

  #trim(toBytes, usedBefore) {
    const all = [...this.#byNode.values()].flatMap((levels) => [...levels.values()]);
    const idle = all.filter((mesh) => mesh.usedAt < usedBefore).sort((a, b) => a.usedAt - b.usedAt);
    for (const mesh of idle) {
      if (this.#bytes <= toBytes) break;
      mesh.uploads.forEach((uploaded) => uploaded.dispose());
      this.#bytes -= mesh.bytes;
      this.#byNode.get(mesh.node).delete(mesh.key);
    }
    if (idle.length > 0) this.scene.forgetForms();
  }
}
