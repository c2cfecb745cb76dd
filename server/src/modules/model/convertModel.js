import { fork } from 'node:child_process';
import { ModelError } from './errors.js';
import { awaitResult } from './threads/awaitResult.js';

const MB = 1024 * 1024;

export const MODEL_LIMITS = { bytes: 500 * MB, members: 100_000, memoryBytes: 3072 * MB, ms: 20 * 60_000 };

/**
 * Converts an IFC or ifcZIP file in a process of its own, so that no file can stall or crash the server.
 * Resolves to the preview (see members/previewMembers.js) and two buffers to keep: `survey` for
 * chooseMembers, and `geometry` for composeModel. Rejects with a ModelError that names the cause.
 */
export async function convertModel({ path, choices, onProgress, signal, limits: overrides }) {
  signal?.throwIfAborted();
  const limits = { ...MODEL_LIMITS, ...overrides };
  const child = fork(new URL('./threads/converterProcess.js', import.meta.url), {
    serialization: 'advanced',
    execArgv: [],
    // The converter reads files from outside the company, and needs none of the server's secrets.
    env: {},
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  const deadline = new AbortController();
  const minutes = Math.ceil(limits.ms / 60_000);
  const timer = setTimeout(() => deadline.abort(new ModelError('out-of-time', { minutes })), limits.ms);
  try {
    child.send({ path, choices, limits });
    const stop = AbortSignal.any([deadline.signal, signal].filter(Boolean));
    return await awaitResult(child, { signal: stop, onProgress, explainEnd });
  } finally {
    clearTimeout(timer);
    child.kill('SIGKILL');
  }
}

// The system kills a process that it has no memory for, and V8 aborts one.
const explainEnd = (cause) =>
  ['SIGKILL', 'SIGABRT'].includes(cause)
    ? new ModelError('out-of-memory')
    : new Error(`The model converter stopped with ${cause}.`);
