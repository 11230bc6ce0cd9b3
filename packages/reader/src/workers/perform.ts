import { interpretPages } from '../interpret';
import { readSheets } from '../load';
import type { Page } from '../page';
import { encodeJpeg } from '../picture/codec';
import { PROBLEMS, UnreadableError } from '../problems';
import { withSheets, type Sheet, type SheetOpener } from '../sheets';
import type { Job, Outcome } from './jobs';

const BLURRED = 0.8;
const STRAY_WORDS = 8;

/** A blank page or a signature is illegible too, and matters only when there is nothing else. */
function isBlurred(pages: Page[], hasResults: boolean): boolean {
  const illegible = pages.filter(page => (page.legibility ?? 1) < BLURRED);
  return (
    illegible.some(page => page.words.length > STRAY_WORDS) ||
    (!hasResults && illegible.length > 0 && illegible.length === pages.length)
  );
}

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
  return {
    kind: 'read',
    reading: isBlurred(pages, reading.rows.length > 0)
      ? { ...reading, problem: PROBLEMS.blurred }
      : reading,
  };
}

export async function performJob(job: Job, hasOcr: boolean): Promise<Outcome> {
  try {
    return await withSheets(job.files, job.password, sheets => performOn(sheets, job, hasOcr));
  } catch (error) {
    if (error instanceof UnreadableError) return { kind: 'failed', problem: error.problem };
    throw error;
  }
}
