import { createBufferFromTypedArray } from 'twgl.js';
import { VERTEX_BYTES, expandParts } from '../scene/expand.js';

const BUDGET_BYTES = 40 * 2 ** 20;

/** Uploads a mesh whose vertices are a position and one more attribute, which `describe` points at. */
export function uploadMesh(gl, { vertices, indices }, stride, describe) {
  const array = gl.createVertexArray();
  gl.bindVertexArray(array);
  const buffers = [
    createBufferFromTypedArray(gl, vertices),
    createBufferFromTypedArray(gl, indices, gl.ELEMENT_ARRAY_BUFFER),
  ];
  gl.enableVertexAttribArray(0);
  gl.enableVertexAttribArray(1);
  gl.vertexAttribPointer(0, 3, gl.FLOAT, false, stride, 0);
  describe();
  const indexBytes = indices.BYTES_PER_ELEMENT;
  return {
    bytes: vertices.byteLength + indices.byteLength,
    draw(mode, first, count) {
      if (count === 0) return;
      gl.bindVertexArray(array);
      gl.drawElements(
        mode,
        count,
        indexBytes === 2 ? gl.UNSIGNED_SHORT : gl.UNSIGNED_INT,
        first * indexBytes,
      );
    },
    dispose() {
      gl.deleteVertexArray(array);
      buffers.forEach((buffer) => gl.deleteBuffer(buffer));
    },
  };
}

/** Meshes are made when a frame first needs them, and the longest unused go when memory runs short. */
export class MeshCache {
  #byNode = new Map();
  #bytes = 0;
  #frame = 0;

  constructor(gl, scene) {
    this.gl = gl;
    this.scene = scene;
  }

  meshesFor(detail) {
    this.#frame++;
    const meshes = detail.map(({ node, cell }) => {
      if (!this.#byNode.has(node)) this.#byNode.set(node, new Map());
      const levels = this.#byNode.get(node);
      if (!levels.has(cell)) levels.set(cell, this.#make(node, cell));
      return Object.assign(levels.get(cell), { usedAt: this.#frame });
    });
    if (this.#bytes > BUDGET_BYTES) this.#trim(BUDGET_BYTES * 0.6, this.#frame);
    return meshes;
  }

  dispose() {
    this.#trim(-1, Infinity);
  }

  #make(node, cell) {
    const { gl } = this;
    const expanded = expandParts(this.scene, node.parts, cell);
    const mesh = uploadMesh(gl, expanded, VERTEX_BYTES, () =>
      gl.vertexAttribIPointer(1, 1, gl.UNSIGNED_INT, VERTEX_BYTES, 12),
    );
    this.#bytes += mesh.bytes;
    return {
      ...mesh,
      node,
      cell,
      runs: expanded.runs,
      members: expanded.members,
      layers: 0,
      looksVersion: -1,
    };
  }

  #trim(toBytes, usedBefore) {
    const all = [...this.#byNode.values()].flatMap((levels) => [...levels.values()]);
    const idle = all.filter((mesh) => mesh.usedAt < usedBefore).sort((a, b) => a.usedAt - b.usedAt);
    for (const mesh of idle) {
      if (this.#bytes <= toBytes) break;
      mesh.dispose();
      this.#bytes -= mesh.bytes;
      this.#byNode.get(mesh.node).delete(mesh.cell);
    }
    if (idle.length > 0) this.scene.forgetForms();
  }
}
