import { createBufferFromTypedArray } from 'twgl.js';

/** Puts a mesh on the graphics card. Each of its runs of indices that is not empty can then be drawn. */
export function upload(gl, { vertices, indices, runs: counts }, { stride, attributes }) {
  if (indices.length === 0) return { runs: {}, bytes: 0, dispose() {} };
  const array = gl.createVertexArray();
  gl.bindVertexArray(array);
  const buffers = [
    createBufferFromTypedArray(gl, vertices),
    createBufferFromTypedArray(gl, indices, gl.ELEMENT_ARRAY_BUFFER),
  ];
  attributes.forEach(([type, count, offset], location) => {
    gl.enableVertexAttribArray(location);
    if (type === 'FLOAT') gl.vertexAttribPointer(location, count, gl.FLOAT, false, stride, offset);
    else gl.vertexAttribIPointer(location, count, gl[type], stride, offset);
  });

  const indexType = indices instanceof Uint16Array ? gl.UNSIGNED_SHORT : gl.UNSIGNED_INT;
  const runs = {};
  let filled = 0;
  for (const [name, count] of Object.entries(counts)) {
    const offset = filled * indices.BYTES_PER_ELEMENT;
    filled += count;
    if (count === 0) continue;
    runs[name] = {
      draw(mode) {
        gl.bindVertexArray(array);
        gl.drawElements(mode, count, indexType, offset);
      },
    };
  }
  return {
    runs,
    bytes: vertices.byteLength + indices.byteLength,
    dispose() {
      gl.deleteVertexArray(array);
      buffers.forEach((buffer) => gl.deleteBuffer(buffer));
    },
  };
}
