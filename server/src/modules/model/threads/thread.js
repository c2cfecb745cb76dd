import { parentPort, workerData } from 'node:worker_threads';
import { packError } from '../errors.js';

// Each task loads only its own code: starting up is most of the time that a small model takes.
const TASKS = {
  convert: async () => (await import('../ifc/convertIfc.js')).convertIfc,
  choose: async () => (await import('../members/previewMembers.js')).previewStoredSurvey,
  compose: async () => (await import('../geometry/mergeSources.js')).mergeSources,
};

try {
  const run = await TASKS[workerData.task]();
  const result = await run(workerData.input, (progress) => parentPort.postMessage({ progress }));
  parentPort.postMessage({ result });
} catch (error) {
  parentPort.postMessage({ error: packError(error) });
}
