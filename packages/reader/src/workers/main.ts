import { constants, getPriority, setPriority } from 'node:os';
import { Worker } from 'node:worker_threads';

import type { Job, Reply, WorkerSetup } from './jobs';
import { performJob } from './perform';

const { hasOcr, maxMemoryBytes } = JSON.parse(process.argv[2] ?? '') as WorkerSetup;

// Requests to the API come before pictures.
if (hasOcr) setPriority(Math.max(getPriority(), constants.priority.PRIORITY_BELOW_NORMAL));
new Worker(new URL('./watchdog.mjs', import.meta.url), {
  workerData: { maxMemoryBytes, parent: process.ppid },
}).unref();

async function answer(job: Job): Promise<void> {
  const reply: Reply = {
    outcome: await performJob(job, hasOcr),
    memoryBytes: process.memoryUsage.rss(),
  };
  process.send?.(reply);
}

process.on('message', (job: Job) => {
  answer(job).catch((error: unknown) => {
    // An error's message may quote the report, so only its kind and its frames are logged.
    const { name, code, stack = '' } = error as NodeJS.ErrnoException;
    process.stderr.write(
      `Reader failed: ${name} ${code ?? ''}\n${stack.match(/^ +at .*$/gm)?.join('\n') ?? ''}\n`
    );
    process.exit(1);
  });
});
