import { UPLOAD_LIMITS } from '@vena/core/uploads';

import { findFileType } from './fileType';
import type { Page } from './page';
import { openPdf, type PdfDocument } from './pdf/document';
import { judgeTextLayer } from './pdf/trust';
import { checkPicture, convertToGrey, decodePicture } from './picture/codec';
import type { Raster } from './picture/raster';
import { PROBLEMS, UnreadableError } from './problems';
import { loadTable } from './table';

const SCAN_SIDE = 2600;
const PREVIEW_SIDE = 1800;

/** One page of a report, as far as it can be known without OCR. */
export type Sheet =
  | { needsOcr: false; page: Page; draw?: () => Raster }
  | {
      needsOcr: true;
      /** The part of the page that is real text. */ typed?: Page;
      draw: () => Promise<Raster>;
    };

/** A page is parsed only when asked for. */
export type SheetOpener = () => Sheet;

function openPdfSheet(pdf: PdfDocument, index: number): Sheet {
  const layer = pdf.readText(index);
  const verdict = judgeTextLayer(layer);
  if (verdict === 'whole')
    return {
      needsOcr: false,
      page: layer.page,
      draw: () => pdf.render(index, PREVIEW_SIDE, layer.turns),
    };
  return {
    needsOcr: true,
    typed: verdict === 'partial' ? layer.page : undefined,
    draw: () => convertToGrey(pdf.render(index, SCAN_SIDE, layer.turns)),
  };
}

/** Opens a report's files and checks them against the limits before any page is read. */
export async function withSheets<T>(
  files: Uint8Array[],
  password: string | undefined,
  work: (sheets: SheetOpener[]) => Promise<T>
): Promise<T> {
  const documents: PdfDocument[] = [];
  const sheets: SheetOpener[] = [];
  const add = (count: number, open: (index: number) => Sheet): void => {
    if (sheets.length + count > UPLOAD_LIMITS.pages)
      throw new UnreadableError(PROBLEMS.tooManyPages);
    sheets.push(...Array.from({ length: count }, (_, index) => () => open(index)));
  };
  try {
    for (const file of files) {
      const type = findFileType(file);
      if (type === 'pdf') {
        const pdf = await openPdf(file, password);
        documents.push(pdf);
        add(pdf.pageCount, index => openPdfSheet(pdf, index));
      } else if (type === 'picture') {
        await checkPicture(file);
        add(1, () => ({ needsOcr: true, draw: () => decodePicture(file) }));
      } else {
        add(1, () => ({ needsOcr: false, page: loadTable(file) }));
      }
    }
    return await work(sheets);
  } finally {
    for (const pdf of documents) pdf.close();
  }
}
