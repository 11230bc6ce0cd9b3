import { PDFDocument, StandardFonts, type PDFFont, type PDFPage } from 'pdf-lib';
import sharp from 'sharp';

import { openPdf } from '../pdf/document';
import { convertToGrey } from '../picture/codec';
import { resample } from '../picture/raster';

export const TODAY = '2026-06-01';

/** Name, value, unit and range. */
export const RESULTS = [
  ['Haemoglobin', '14.2', 'g/dL', '13.0 - 17.0'],
  ['Haematocrit', '42.6', '%', '40.0 - 50.0'],
  ['MCV', '88.1', 'fL', '80.0 - 100.0'],
  ['Platelets', '255', '10^9/L', '150 - 400'],
  ['Sodium', '140', 'mmol/L', '135 - 145'],
  ['Potassium', '4.4', 'mmol/L', '3.5 - 5.1'],
  ['Creatinine', '1.11', 'mg/dL', '0.70 - 1.30'],
  ['Albumin', '45', 'g/L', '35 - 50'],
  ['ALT', '7', 'U/L', '< 41'],
  ['Total Cholesterol', '5.02', 'mmol/L', '< 5.20'],
  ['HDL Cholesterol', '1.31', 'mmol/L', '> 1.00'],
  ['Triglycerides', '0.98', 'mmol/L', '< 1.70'],
  ['Ferritin', '100', 'ng/mL', '30 - 400'],
  ['TSH', '2.15', 'mIU/L', '0.40 - 4.00'],
  ['CRP', '<0.5', 'mg/L', '< 5.0'],
];
export const HEADINGS = ['Test', 'Result', 'Unit', 'Reference range'];
const COLUMNS = [60, 250, 330, 420];

export async function makePdf(
  draw: (page: PDFPage, font: PDFFont, document: PDFDocument) => unknown,
  pageCount = 1
): Promise<Uint8Array> {
  const document = await PDFDocument.create();
  const font = await document.embedFont(StandardFonts.Helvetica);
  for (let count = 0; count < pageCount; count++) {
    const page = document.addPage([595, 842]);
    page.setFont(font);
    page.setFontSize(10);
    await draw(page, font, document);
  }
  return document.save();
}

export function drawReport(page: PDFPage, rows = RESULTS): void {
  page.drawText('Northfield Clinical Laboratory', { x: 60, y: 780, size: 15 });
  page.drawText('Patient: Alex Example', { x: 60, y: 750 });
  page.drawText('Collected: 17 March 2026', { x: 330, y: 750 });
  [HEADINGS, ...rows].forEach((cells, row) =>
    cells.forEach((cell, column) => page.drawText(cell, { x: COLUMNS[column], y: 700 - row * 17 }))
  );
  page.drawText('Discuss these results with the doctor who asked for the tests.', {
    x: 60,
    y: 100,
    size: 9,
  });
}

export const makeReport = (pageCount = 1): Promise<Uint8Array> =>
  makePdf(page => drawReport(page), pageCount);

export interface Look {
  tilt?: number;
  blur?: number;
  longSide?: number;
}

/** A JPEG of a PDF's first page, as a phone held at an angle would take it with the light to one side. */
export async function photograph(
  bytes: Uint8Array,
  { tilt = 2, blur = 0.7, longSide = 2000 }: Look = {}
): Promise<Buffer> {
  const pdf = await openPdf(bytes);
  const paper = await convertToGrey(pdf.render(0, longSide, 0));
  pdf.close();
  const { width, height } = paper;
  const { data } = resample(paper, width, height, (x, y) => {
    const depth = 1.1 - (0.1 * y) / height + (0.04 * x) / width;
    return [width / 2 + (x - width / 2) * depth, height / 2 + (y - height / 2) * depth];
  });
  const shaded = data.map((value, index) => value * (0.95 - (0.4 * (index % width)) / width));
  return sharp(shaded, { raw: { width, height, channels: 1 } })
    .rotate(tilt, { background: '#4a3b2e' })
    .blur(blur)
    .jpeg({ quality: 70 })
    .toBuffer();
}

/** A PDF whose page is a picture, with whatever `drawOver` adds. */
export function makeScan(
  jpeg: Uint8Array,
  drawOver?: (page: PDFPage) => void
): Promise<Uint8Array> {
  return makePdf(async (page, _font, document) => {
    page.drawImage(await document.embedJpg(new Uint8Array(jpeg)), page.getSize());
    drawOver?.(page);
  });
}
