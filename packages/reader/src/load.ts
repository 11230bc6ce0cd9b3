import type { Page } from './page';
import { withSheets, type Sheet } from './sheets';

/** Reads the sheets one at a time, so that memory does not grow with their number. */
export async function readSheets(sheets: Sheet[]): Promise<Page[]> {
  const pages: Page[] = [];
  for (const sheet of sheets) {
    if (sheet.needsOcr) {
      const { readPicture } = await import('./ocr');
      pages.push(await readPicture(await sheet.draw(), sheet.typed));
    } else {
      pages.push(sheet.page);
    }
  }
  return pages;
}

/** The pages of a report's files, in order, read in this process. */
export function loadPages(
  files: Uint8Array[],
  { password }: { password?: string } = {}
): Promise<Page[]> {
  return withSheets(files, password, sheets => readSheets(sheets.map(open => open())));
}
