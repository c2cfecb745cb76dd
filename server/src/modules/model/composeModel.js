import { offThread } from '#platform/offThread.js';
import { ModelError } from './errors.js';
import { unpackedBytes } from './geometry/geometryFile.js';
import { mergeSources } from './geometry/mergeSources.js';

const MERGE = new URL('./geometry/mergeSources.js', import.meta.url);
// Geometry this small is merged in less time than a thread takes to start.
const SMALL_BYTES = 200_000;

/**
 * Builds a project's one model file from the geometry of its imports.
 * @param {object} input
 * @param {{geometry: Uint8Array, serials: [element: number, serial: number][]}[]} input.sources
 *   Oldest first. The latest source that lists a serial draws it; an unlisted element is context.
 * @param {number[]} [input.retired]  Serials that are not drawn at all.
 * @returns {Promise<Buffer>}
 */
export async function composeModel({ sources, retired = [], signal }) {
  const input = { sources, retired };
  const bytes = sources.reduce((sum, { geometry }) => sum + unpackedBytes(geometry), 0);
  if (bytes < SMALL_BYTES) return mergeSources(input);
  const file = await offThread(MERGE, 'mergeSources', input, { signal }).catch((error) => {
    throw error?.name === 'ModelError' ? new ModelError(error.code, error.params) : error;
  });
  return Buffer.from(file.buffer, file.byteOffset, file.length);
}
