import { Worker } from 'node:worker_threads';
import { ModelError } from '../errors.js';
import { awaitResult } from './awaitResult.js';

/** Runs one of the tasks of thread.js off the main thread. */
export async function runInThread(task, input, { signal, onProgress } = {}) {
  signal?.throwIfAborted();
  const worker = new Worker(new URL('./thread.js', import.meta.url), {
    workerData: { task, input },
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: 3072, maxYoungGenerationSizeMb: 96 },
  });
  try {
    const explainEnd = (code) => new Error(`The ${task} thread stopped with ${code}.`);
    return await awaitResult(worker, { signal, onProgress, explainEnd });
  } catch (error) {
    throw error?.code === 'ERR_WORKER_OUT_OF_MEMORY' ? new ModelError('out-of-memory') : error;
  } finally {
    worker.terminate();
  }
}
