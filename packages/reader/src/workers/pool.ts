import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

import { PROBLEMS } from '../problems';
import type { Job, Outcome, Reply, WorkerSetup } from './jobs';

const BOOT = fileURLToPath(new URL('./boot.mjs', import.meta.url));
const INHERITED = /^(?:PATH|TMPDIR|TEMP|SystemRoot)$/i;
/** A worker that still holds this share of its cap after a job is replaced. */
const WORN_SHARE = 0.8;

/** Processes rather than threads: a decoder that crashes or runs away then takes nothing else with it. */
export class WorkerPool {
  private readonly workers = new Set<ChildProcess>();
  private readonly idle = new Set<ChildProcess>();
  private readonly waiting = new Set<() => void>();
  private readonly closing = new AbortController();
  private running = 0;

  constructor(
    private readonly size: number,
    private readonly setup: WorkerSetup
  ) {}

  /** Rejects only when `cancel` fires or the pool is closed. Time in the queue does not count. */
  async run(job: Job, timeoutMs: number, cancel?: AbortSignal): Promise<Outcome> {
    const signal = this.closing.signal;
    await this.takeTurn(cancel);
    try {
      signal.throwIfAborted();
      cancel?.throwIfAborted();
      const [worker = this.start()] = this.idle;
      this.idle.delete(worker);
      const outcome = await this.ask(worker, job, timeoutMs, cancel);
      signal.throwIfAborted();
      cancel?.throwIfAborted();
      return outcome;
    } finally {
      this.passTurn();
    }
  }

  async close(): Promise<void> {
    this.closing.abort(new Error('The reader is closed.'));
    await Promise.all(
      [...this.workers].map(worker => {
        worker.ref();
        worker.kill('SIGKILL');
        return once(worker, 'exit');
      })
    );
  }

  private async takeTurn(cancel?: AbortSignal): Promise<void> {
    cancel?.throwIfAborted();
    if (this.running < this.size) {
      this.running += 1;
      return;
    }
    await new Promise<void>((resolve, reject) => {
      const leave = (): void => {
        this.waiting.delete(proceed);
        reject(cancel?.reason as Error);
      };
      const proceed = (): void => {
        cancel?.removeEventListener('abort', leave);
        resolve();
      };
      this.waiting.add(proceed);
      cancel?.addEventListener('abort', leave, { once: true });
    });
  }

  private passTurn(): void {
    const [next] = this.waiting;
    if (next) {
      this.waiting.delete(next);
      next();
    } else {
      this.running -= 1;
    }
  }

  private start(): ChildProcess {
    // The server's keys and addresses stay out of a process that opens strangers' files.
    const inherited = Object.entries(process.env).filter(([name]) => INHERITED.test(name));
    const worker = fork(BOOT, [JSON.stringify(this.setup)], {
      execArgv: [],
      env: { ...Object.fromEntries(inherited), MALLOC_ARENA_MAX: '2' },
      serialization: 'advanced',
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    });
    const forget = (): void => {
      this.workers.delete(worker);
      this.idle.delete(worker);
    };
    worker.on('exit', forget).on('error', forget);
    // While a job runs, its timer keeps this process alive; an idle worker does not.
    worker.unref();
    worker.channel?.unref();
    this.workers.add(worker);
    return worker;
  }

  private ask(
    worker: ChildProcess,
    job: Job,
    timeoutMs: number,
    cancel?: AbortSignal
  ): Promise<Outcome> {
    return new Promise(resolve => {
      const finish = (outcome: Outcome, isReusable = false): void => {
        clearTimeout(timer);
        cancel?.removeEventListener('abort', onFault);
        worker.off('message', onReply).off('exit', onExit).off('error', onFault);
        if (isReusable) this.idle.add(worker);
        else worker.kill('SIGKILL');
        resolve(outcome);
      };
      const onReply = ({ outcome, memoryBytes }: Reply): void =>
        finish(outcome, memoryBytes < this.setup.maxMemoryBytes * WORN_SHARE);
      const onFault = (): void => finish({ kind: 'failed', problem: PROBLEMS.crashed });
      const onExit = (_code: number | null, signal: string | null): void =>
        finish({
          kind: 'failed',
          problem: signal === 'SIGKILL' ? PROBLEMS.tooMuchMemory : PROBLEMS.crashed,
        });
      const timer = setTimeout(
        () => finish({ kind: 'failed', problem: PROBLEMS.timedOut }),
        timeoutMs
      );
      cancel?.addEventListener('abort', onFault);
      worker.on('message', onReply).on('exit', onExit).on('error', onFault);
      // A failed send means that the worker died, which its exit reports.
      worker.send(job, () => undefined);
    });
  }
}
