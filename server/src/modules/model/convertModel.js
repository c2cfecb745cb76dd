import { fork } from 'node:child_process';
import { ModelError } from './errors.js';

const MB = 1024 * 1024;

export const MODEL_LIMITS = { bytes: 500 * MB, members: 100_000, memoryBytes: 4096 * MB, ms: 20 * 60_000 };

/**
 * Converts an IFC or ifcZIP file in a process of its own, so that no file can stall or crash the server.
 * Resolves to the preview (see members/previewMembers.js) and two buffers to keep: `survey` for
 * chooseMembers, and `geometry` for composeModel. Rejects with a ModelError that names the cause.
 */
export async function convertModel({ path, choices, onProgress, signal, limits: overrides }) {
  signal?.throwIfAborted();
  const limits = { ...MODEL_LIMITS, ...overrides };
  const child = fork(new URL('./process/converter.js', import.meta.url), {
    serialization: 'advanced',
    execArgv: ['--max-old-space-size=3072', '--min-semi-space-size=16', '--max-semi-space-size=64'],
    // The converter reads files from outside the company, and needs none of the server's secrets.
    env: {},
    stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
  });
  let timer;
  let abort;
  try {
    return await new Promise((resolve, reject) => {
      const minutes = Math.ceil(limits.ms / 60_000);
      timer = setTimeout(() => reject(new ModelError('out-of-time', { minutes })), limits.ms);
      abort = () => reject(signal.reason);
      signal?.addEventListener('abort', abort);
      const members = [];
      child.on('message', ({ progress, batch, result, refusal, fault }) => {
        if (refusal) reject(new ModelError(...refusal));
        else if (fault) reject(new Error(fault));
        else if (batch) members.push(...batch);
        else if (result) resolve({ ...result, members });
        else onProgress?.(progress);
      });
      child.on('error', reject);
      child.on('exit', (code, killedBy) => reject(explainEnd(killedBy ?? code)));
      child.send({ path, choices, limits });
    });
  } finally {
    clearTimeout(timer);
    signal?.removeEventListener('abort', abort);
    child.kill('SIGKILL');
  }
}

// The watchdog or the system kills a process that takes too much memory, and V8 aborts one.
const explainEnd = (cause) =>
  ['SIGKILL', 'SIGABRT'].includes(cause)
    ? new ModelError('out-of-memory')
    : new Error(`The model converter stopped with ${cause}.`);
