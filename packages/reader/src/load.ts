import type { Page } from './page';
import { openPdf } from './pdf/document';

/** The pages of a report's files, in order. */
export async function loadPages(
  files: Uint8Array[],
  { password }: { password?: string } = {}
): Promise<Page[]> {
  const pages: Page[] = [];
  for (const file of files) {
    const pdf = await openPdf(file, password);
    for (let index = 0; index < pdf.pageCount; index++) pages.push(pdf.readText(index).page);
    pdf.close();
  }
  return pages;
}
