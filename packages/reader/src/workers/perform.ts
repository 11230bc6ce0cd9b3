import { interpretPages } from '../interpret';
import { readSheets } from '../load';
import { encodeJpeg } from '../picture/codec';
import { PROBLEMS, UnreadableError } from '../problems';
import { withSheets, type Sheet, type SheetOpener } from '../sheets';
import type { Job, Outcome } from './jobs';

async function render(sheet: Sheet | undefined): Promise<Uint8Array | null> {
  if (!sheet?.draw) return null;
  if (!sheet.needsOcr) return encodeJpeg(sheet.draw());
  const { straightenPicture } = await import('../ocr');
  return encodeJpeg(await straightenPicture(await sheet.draw()));
}

async function performOn(openers: SheetOpener[], job: Job, hasOcr: boolean): Promise<Outcome> {
  const sheets = openers
    .filter((_, index) => job.kind === 'read' || index === job.pageIndex)
    .map(open => open());
  const pageCount = sheets.filter(sheet => sheet.needsOcr).length;
  if (pageCount && !hasOcr) return { kind: 'needs-ocr', pageCount };
  if (job.kind === 'render') return { kind: 'rendered', jpeg: await render(sheets[0]) };

  const pages = await readSheets(sheets);
  const reading = interpretPages(pages, { today: job.today, country: job.country ?? null });
  return { kind: 'read', reading };
}

export async function performJob(job: Job, hasOcr: boolean): Promise<Outcome> {
  try {
    return await withSheets(job.files, job.password, sheets => performOn(sheets, job, hasOcr));
  } catch (error) {
    if (error instanceof UnreadableError) return { kind: 'failed', problem: error.problem };
    throw error;
  }
}
