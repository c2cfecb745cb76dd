import { unpackError } from '../errors.js';

/**
 * Listens to a worker or child process until it sends its result or its error.
 * `explainEnd` gives the error for one that ends without either.
 */
export async function awaitResult(sender, { signal, onProgress, explainEnd }) {
  let abort;
  try {
    return await new Promise((resolve, reject) => {
      abort = () => reject(signal.reason);
      signal?.addEventListener('abort', abort);
      sender.on('message', ({ progress, result, error }) => {
        if (error) reject(unpackError(error));
        else if (result) resolve(result);
        else onProgress?.(progress);
      });
      sender.on('error', reject);
      sender.on('exit', (code, killedBy) => reject(explainEnd(killedBy ?? code)));
    });
  } finally {
    signal?.removeEventListener('abort', abort);
  }
}
