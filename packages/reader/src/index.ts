import { availableParallelism } from 'node:os';

import type { Day } from '@vena/core/dates';
import { UPLOAD_LIMITS, type ReportReading } from '@vena/core/uploads';

import { clamp, sum } from './numbers';
import { makeEmptyReading, PROBLEMS } from './problems';
import type { Job, Outcome } from './workers/jobs';
import { WorkerPool } from './workers/pool';

export { UnreadableError } from './problems';
export { readCells } from './table';

export interface OpenOptions {
  password?: string;
  signal?: AbortSignal;
}

export interface ReadOptions extends OpenOptions {
  today: Day;
  /** The member's, to settle a date that reads both ways. */
  country?: string | null;
}

export interface Reader {
  /** Reads the files as one report. A fault of theirs is the reading's `problem`; only cancelling or closing rejects. */
  read(files: Uint8Array[], options: ReadOptions): Promise<ReportReading>;
  /** A JPEG of the upright page that a row's `place` refers to; null if there is none to show. */
  renderPage(files: Uint8Array[], pageIndex: number, options?: OpenOptions): Promise<Buffer | null>;
  close(): Promise<void>;
}

const DEFAULT_LIMITS = {
  textWorkers: 2,
  pictureWorkers: clamp(Math.floor(availableParallelism() / 2), 1, 4),
  /** For the text of a whole report, and again for each page that needs OCR. */
  timeoutMs: 60_000,
  maxMemoryBytes: 1_200_000_000,
};

export type ReaderLimits = typeof DEFAULT_LIMITS;

/** Workers start on first use. Text has its own, so that it never waits behind pictures. */
export function createReader(limits: Partial<ReaderLimits> = {}): Reader {
  const { textWorkers, pictureWorkers, timeoutMs, maxMemoryBytes } = {
    ...DEFAULT_LIMITS,
    ...limits,
  };
  const text = new WorkerPool(textWorkers, { hasOcr: false, maxMemoryBytes });
  const pictures = new WorkerPool(pictureWorkers, { hasOcr: true, maxMemoryBytes });

  async function run(job: Job, signal?: AbortSignal): Promise<Outcome> {
    if (sum(job.files.map(file => file.length)) > UPLOAD_LIMITS.bytes)
      return { kind: 'failed', problem: PROBLEMS.tooManyBytes };
    const outcome = await text.run(job, timeoutMs, signal);
    return outcome.kind === 'needs-ocr'
      ? pictures.run(job, timeoutMs * outcome.pageCount, signal)
      : outcome;
  }

  return {
    async read(files, { today, country, password, signal }) {
      const outcome = await run({ kind: 'read', files, today, country, password }, signal);
      return outcome.kind === 'read'
        ? outcome.reading
        : makeEmptyReading(outcome.kind === 'failed' ? outcome.problem : PROBLEMS.crashed);
    },
    async renderPage(files, pageIndex, { password, signal } = {}) {
      const outcome = await run({ kind: 'render', files, pageIndex, password }, signal);
      return outcome.kind === 'rendered' && outcome.jpeg ? Buffer.from(outcome.jpeg) : null;
    },
    async close() {
      await Promise.all([text.close(), pictures.close()]);
    },
  };
}
