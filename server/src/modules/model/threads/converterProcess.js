import { ModelError, packError } from '../errors.js';
import { runInThread } from './runInThread.js';

// The work runs in a thread so that this one stays free to watch it. V8's heap limit does not
// cover web-ifc's memory, and a server that dies must not leave a converter running.
const die = () => process.kill(process.pid, 'SIGKILL');
process.on('disconnect', die);

process.once('message', async (input) => {
  const watch = setInterval(() => {
    if (process.memoryUsage.rss() <= input.limits.memoryBytes) return;
    clearInterval(watch);
    process.send({ error: packError(new ModelError('out-of-memory')) });
  }, 50);
  try {
    const result = await runInThread('convert', input, {
      onProgress: (progress) => process.send({ progress }),
    });
    const { survey, geometry } = result;
    process.send({
      result: {
        ...result,
        survey: Buffer.from(survey),
        geometry: Buffer.from(geometry),
        peakMemoryBytes: process.resourceUsage().maxRSS * 1024,
      },
    });
  } catch (error) {
    process.send({ error: packError(error) });
  }
});
