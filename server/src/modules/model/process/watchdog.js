import { workerData } from 'node:worker_threads';

// The converter's own thread is too busy to watch itself. V8's heap limit does not cover web-ifc's
// memory, and a server that dies must not leave a converter running.

function isServerAlive() {
  try {
    return process.kill(workerData.server, 0);
  } catch {
    return false;
  }
}

function check() {
  if (process.memoryUsage.rss() > workerData.memoryBytes || !isServerAlive())
    process.kill(process.pid, 'SIGKILL');
}

check();
setInterval(check, 50);
