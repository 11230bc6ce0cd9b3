import { UPLOAD_LIMITS, type ReadProblem, type ReportReading } from '@vena/core/uploads';

export const PROBLEMS = {
  passwordNeeded: {
    code: 'password_needed',
    message: 'This PDF is locked. Enter its password to read it.',
  },
  passwordWrong: { code: 'password_wrong', message: 'That password does not open this PDF.' },
  unsupported: {
    code: 'unsupported_file',
    message:
      'This kind of file cannot be read. Send a PDF, a CSV file, or a JPEG, PNG, WebP or HEIC picture.',
  },
  workbook: {
    code: 'unsupported_file',
    message: 'This is an Office file or an archive. Save the results as PDF or CSV and send that.',
  },
  empty: { code: 'broken_file', message: 'The file is empty.' },
  brokenPdf: {
    code: 'broken_file',
    message: 'This PDF is damaged or incomplete. Download it again.',
  },
  brokenPicture: {
    code: 'broken_file',
    message: 'This picture is damaged or incomplete. Take it again.',
  },
  brokenTable: {
    code: 'broken_file',
    message: 'This CSV file has a quotation mark that is never closed.',
  },
  notUtf8: {
    code: 'unsupported_file',
    message:
      'This text file is not in UTF-8, so units such as µg/L could be misread. Save it as "CSV UTF-8" and send it again.',
  },
  crashed: { code: 'broken_file', message: 'This file could not be read. Try another copy of it.' },
  blurred: {
    code: 'blurred',
    message:
      'The print is too blurred or too small to read reliably. Take the picture again from closer, in good light.',
  },
  timedOut: {
    code: 'timed_out',
    message: 'Reading took too long. Send only the pages with results.',
  },
  tooManyBytes: {
    code: 'too_large',
    message: `A report can be at most ${UPLOAD_LIMITS.bytes / 2 ** 20} MB.`,
  },
  tooManyPages: {
    code: 'too_large',
    message: `A report can have at most ${UPLOAD_LIMITS.pages} pages.`,
  },
  tooManyPixels: {
    code: 'too_large',
    message: `A picture can have at most ${UPLOAD_LIMITS.pixels / 1e6} megapixels.`,
  },
  tooMuchText: {
    code: 'too_large',
    message: 'This file holds far more text than a lab report does.',
  },
  tooMuchMemory: {
    code: 'too_large',
    message: 'This file is too complex to read. Send only the pages with results.',
  },
} satisfies Record<string, ReadProblem>;

/** A fault of the file, which the member can be told about. */
export class UnreadableError extends Error {
  constructor(readonly problem: ReadProblem) {
    super(problem.message);
  }
}

export function makeEmptyReading(problem: ReadProblem): ReportReading {
  return {
    drawnAt: null,
    dateChoices: [],
    birthDates: [],
    rows: [],
    unread: [],
    pageCount: 0,
    problem,
  };
}
