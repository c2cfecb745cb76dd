import { Worker } from 'node:worker_threads';
import { ModelError } from '../errors.js';

// The server answers nobody while it unpacks a message, so the members go in several.
const BATCH = 2000;

process.once('message', async (input) => {
  const workerData = { memoryBytes: input.limits.memoryBytes, server: process.ppid };
  new Worker(new URL('./watchdog.js', import.meta.url), { workerData });
  try {
    // Loaded only now, so that the watchdog starts meanwhile.
    const { convertIfc } = await import('../ifc/convertIfc.js');
    const { members, ...result } = await convertIfc(input, (progress) => process.send({ progress }));
    for (let at = 0; at < members.length; at += BATCH) process.send({ batch: members.slice(at, at + BATCH) });
    process.send({ result: { ...result, peakMemoryBytes: process.resourceUsage().maxRSS * 1024 } });
  } catch (error) {
    // An error loses its class between processes.
    process.send(
      error instanceof ModelError ? { refusal: [error.code, error.params] } : { fault: error.stack },
    );
  }
});
