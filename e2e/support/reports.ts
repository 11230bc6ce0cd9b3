import { PDFDocument, StandardFonts } from 'pdf-lib';

import { press } from '.';

const COLUMNS = [50, 250, 330, 430];

/** A one-page text PDF with these rows of name, value, unit and range. */
export async function reportPdf(rows, collected = '14 Dec 2025') {
  const pdf = await PDFDocument.create();
  const font = await pdf.embedFont(StandardFonts.Helvetica);
  const page = pdf.addPage();
  const lines = [
    ['Example Laboratory'],
    [`Collected: ${collected}`],
    [],
    ['Test', 'Result', 'Unit', 'Reference range'],
    ...rows,
  ];
  lines.forEach((cells, line) =>
    cells.forEach((text, column) =>
      page.drawText(text, { x: COLUMNS[column], y: 780 - line * 20, size: 11, font })
    )
  );
  return { name: 'report.pdf', mimeType: 'application/pdf', buffer: Buffer.from(await pdf.save()) };
}

export async function chooseFile(page, file, button = /^Choose a file/) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), press(page, button)]);
  await chooser.setFiles(file);
}
