import type { Day } from '../dates';
import type { OtherResult, PrintedResult } from '../results';

export const UPLOAD_LIMITS = { bytes: 25 * 1024 * 1024, pages: 50, pixels: 60_000_000 };

/** Where a row stands on its upright page, in fractions of the page's width and height. */
export interface PagePlace {
  /** Counted from 0 over all the files of the report. */
  page: number;
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A result found on a report, with value and range in the printed unit. */
export interface ReadRow extends Omit<PrintedResult, 'unit'> {
  /** In a spelling that `testSchema` accepts; null if none was found. */
  unit: string | null;
  siValue: number | null;
  needsCheck: boolean;
  /** Why the row needs a check, in plain words. */
  reason: string | null;
  printedName: string;
  place: PagePlace | null;
  /** Other values that the report gives for this marker, for the member to choose from. */
  alternatives: Omit<PrintedResult, 'markerCode'>[];
}

/** A line that looks like a result and matched no marker. */
export interface UnreadRow extends OtherResult {
  place: PagePlace | null;
}

export interface ReadProblem {
  code:
    | 'password_needed'
    | 'password_wrong'
    | 'unsupported_file'
    | 'broken_file'
    | 'blurred'
    | 'no_results'
    | 'timed_out'
    | 'too_large';
  message: string;
}

export interface ReportReading {
  /** The collection date; null when none was found or `dateChoices` holds several. */
  drawnAt: Day | null;
  /** The readings of a date that could be day first or month first. */
  dateChoices: Day[];
  /** Every reading of the birth date printed on the report. */
  birthDates: Day[];
  rows: ReadRow[];
  unread: UnreadRow[];
  pageCount: number;
  problem: ReadProblem | null;
}

export interface UploadWarning {
  code: 'other_birth_date' | 'already_saved';
  message: string;
  testId?: string;
}

/** What `POST /uploads` returns. */
export interface Upload extends Omit<ReportReading, 'birthDates'> {
  fileId: string;
  warnings: UploadWarning[];
}
