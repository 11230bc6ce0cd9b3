// Runs on a thread of its own, because WebAssembly and native code hold the main one while they allocate.
import { setInterval } from 'node:timers';
import { workerData } from 'node:worker_threads';

setInterval(() => {
  const isOrphan = process.ppid !== workerData.parent;
  if (isOrphan || process.memoryUsage.rss() > workerData.maxMemoryBytes)
    process.kill(process.pid, 'SIGKILL');
}, 100);
