import type { FastifyReply, FastifyRequest } from 'fastify';

import { UPLOAD_LIMITS, type ReportReading } from '@vena/core/uploads';

import type { Scope } from '../access';
import { invalid, Refusal, toRefusal } from '../http';
import type { Report } from './storage';

const TOO_LARGE = new Refusal(413, {
  code: 'too_large',
  message: `A report may have at most ${UPLOAD_LIMITS.bytes / 1024 / 1024} MB and ${UPLOAD_LIMITS.pages} pages.`,
});
const NO_FILE = invalid('no_file', 'Send the report as one or more multipart parts named "file".');
const FORM_OVERHEAD_BYTES = 64 * 1024;
/** Any other type is served as plain bytes, so that no upload is ever a page of this site. */
const SERVED_TYPES = /^(application\/pdf|image\/(jpeg|png|webp|heic|heif|tiff)|text\/csv)$/;

async function receiveParts(request: FastifyRequest): Promise<Report> {
  const report: Report = { files: [] };
  let size = 0;
  for await (const part of request.parts({
    limits: {
      fileSize: UPLOAD_LIMITS.bytes,
      files: UPLOAD_LIMITS.pages,
      fields: 10,
      fieldSize: 1024,
    },
  })) {
    if (part.type === 'file') {
      const bytes = await part.toBuffer();
      size += bytes.length;
      if (size > UPLOAD_LIMITS.bytes) throw TOO_LARGE;
      report.files.push({
        type: SERVED_TYPES.test(part.mimetype) ? part.mimetype : 'application/octet-stream',
        bytes,
      });
    } else if (part.fieldname === 'password' && typeof part.value === 'string' && part.value) {
      report.password = part.value;
    }
  }
  return report;
}

/** Ends when the caller goes away, so that no worker goes on reading for nobody. */
export function signalOf(reply: FastifyReply): AbortSignal {
  const controller = new AbortController();
  reply.raw.once('close', () =>
    controller.abort(invalid('cancelled', 'The request was cancelled.'))
  );
  return controller.signal;
}

/** Takes a multipart report and reads it. Slow, so it belongs in a route's `prepare`. */
export async function receiveReport(
  me: Scope,
  request: FastifyRequest,
  reply: FastifyReply
): Promise<{ report: Report; reading: ReportReading }> {
  if (Number(request.headers['content-length']) > UPLOAD_LIMITS.bytes + FORM_OVERHEAD_BYTES)
    throw TOO_LARGE;
  const report = await receiveParts(request).catch((error: unknown) => {
    throw toRefusal(error)?.status === 413 ? TOO_LARGE : NO_FILE;
  });
  if (report.files.length === 0) throw NO_FILE;
  const reading = await me.services.reader.read(
    report.files.map(file => file.bytes),
    {
      today: me.today,
      country: me.profile.country,
      password: report.password,
      signal: signalOf(reply),
    }
  );
  return { report, reading };
}
