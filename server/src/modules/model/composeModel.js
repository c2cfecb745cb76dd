import { runInThread } from './threads/runInThread.js';

/**
 * Builds a project's one model file from the geometry of its imports.
 * @param {object} input
 * @param {{geometry: Uint8Array, serials: [element: number, serial: number][]}[]} input.sources
 *   Oldest first. The latest source that lists a serial draws it; an unlisted element is context.
 * @param {number[]} [input.retired]  Serials that are not drawn at all.
 * @returns {Promise<Buffer>}
 */
export async function composeModel({ sources, retired = [], signal }) {
  const file = await runInThread('compose', { sources, retired }, { signal });
  return Buffer.from(file.buffer, file.byteOffset, file.length);
}
