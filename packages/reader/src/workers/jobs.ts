import type { Day } from '@vena/core/dates';
import type { ReadProblem, ReportReading } from '@vena/core/uploads';

export type Job = { files: Uint8Array[]; password?: string } & (
  { kind: 'read'; today: Day; country?: string | null } | { kind: 'render'; pageIndex: number }
);

export type Outcome =
  | { kind: 'read'; reading: ReportReading }
  | { kind: 'rendered'; jpeg: Uint8Array | null }
  | { kind: 'failed'; problem: ReadProblem }
  /** The job belongs with a worker that has the OCR models. */
  | { kind: 'needs-ocr'; pageCount: number };

export interface Reply {
  outcome: Outcome;
  memoryBytes: number;
}

export interface WorkerSetup {
  hasOcr: boolean;
  maxMemoryBytes: number;
}
