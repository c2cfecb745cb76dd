import { Worker } from 'node:worker_threads';
import { ModelError } from '../errors.js';

process.once('message', async (input) => {
  const workerData = { memoryBytes: input.limits.memoryBytes, server: process.ppid };
  new Worker(new URL('./watchdog.js', import.meta.url), { workerData });
  try {
    // Loaded only now, so that the watchdog starts meanwhile.
    const { convertIfc } = await import('../ifc/convertIfc.js');
    const result = await convertIfc(input, (progress) => process.send({ progress }));
    process.send({ result: { ...result, peakMemoryBytes: process.resourceUsage().maxRSS * 1024 } });
  } catch (error) {
    // An error loses its class between processes.
    process.send(
      error instanceof ModelError ? { refusal: [error.code, error.params] } : { fault: error.stack },
    );
  }
});
