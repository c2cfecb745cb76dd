import { isMainThread, parentPort, Worker, workerData } from 'node:worker_threads';
import { Refusal, tooLarge } from './refusals.js';

const HEAP_MB = 1024;
const LONGEST_MS = 3 * 60_000;

const overBudget = () =>
  tooLarge('too_complex', 'The file needs more time or memory than the server allows.');

/**
 * Calls an export of a module on a thread of its own, so that heavy work never stalls other requests.
 * Its input and result are plain data. A Refusal that it throws is thrown here.
 */
export function offThread(moduleUrl, exportName, input, { signal } = {}) {
  signal?.throwIfAborted();
  const worker = new Worker(new URL(import.meta.url), {
    workerData: { call: { moduleUrl: String(moduleUrl), exportName, input } },
    resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
  });
  const { promise, resolve, reject } = settleable();
  const timer = setTimeout(() => reject(overBudget()), LONGEST_MS);
  const abort = () => reject(signal.reason);
  signal?.addEventListener('abort', abort);
  worker.once('message', ({ result, refusal }) =>
    refusal ? reject(new Refusal(...refusal)) : resolve(result),
  );
  worker.once('error', (error) => reject(error.code === 'ERR_WORKER_OUT_OF_MEMORY' ? overBudget() : error));
  return promise.finally(() => {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
    worker.terminate();
  });
}

function settleable() {
  const parts = {};
  parts.promise = new Promise((resolve, reject) => Object.assign(parts, { resolve, reject }));
  return parts;
}

async function answer({ moduleUrl, exportName, input }) {
  try {
    return { result: await (await import(moduleUrl))[exportName](input) };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    return { refusal: [error.statusCode, error.code, error.message, error.details] };
  }
}

// Not awaited, since the called module may import this one.
if (!isMainThread && workerData?.call)
  answer(workerData.call).then((message) => parentPort.postMessage(message));
