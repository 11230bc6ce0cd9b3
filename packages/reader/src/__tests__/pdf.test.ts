import { degrees, rgb, setTextRenderingMode, TextRenderingMode } from 'pdf-lib';
import { describe, expect, it } from 'vitest';

import { loadPages } from '../load';
import { withSheets } from '../sheets';
import { drawReport, makePdf, makeReport, makeScan, photograph } from './samples';

const readTexts = async pdf => (await loadPages([await pdf]))[0].words.map(word => word.text);
const needsOcr = async pdf => withSheets([await pdf], undefined, async ([open]) => open().needsOcr);

describe('the words of a text PDF', () => {
  it('stand where they are printed, measured from the top', async () => {
    const [page] = await loadPages([await makeReport()]);
    expect(page).toMatchObject({ width: 595, height: 842, source: 'text' });
    const value = page.words.find(word => word.text === '14.2');
    expect([value.left, value.top, value.right, value.bottom].map(Math.round)).toEqual([
      250, 151, 269, 161,
    ]);
  });

  it('leave out slanted and large pale watermarks', async () => {
    const marked = makePdf(page => {
      page.drawText('SAMPLE 2024', { x: 100, y: 450, size: 14, rotate: degrees(40) });
      page.drawText('COPY 1', { x: 150, y: 600, size: 44, color: rgb(0.85, 0.85, 0.85) });
      drawReport(page);
    });
    expect(await readTexts(marked)).toEqual(await readTexts(makeReport()));
  });

  it('count overprinted bold once and keep real doubles', async () => {
    const bold = makePdf(page => {
      for (const shift of [0, 0.3]) page.drawText('Ferritin 1100 ng/mL', { x: 60 + shift, y: 700 });
    });
    expect(await readTexts(bold)).toEqual(['Ferritin', '1100', 'ng/mL']);
  });

  it('keep a power with its base and a footnote apart from its value', async () => {
    const raised = makePdf((page, font) => {
      let x = 60;
      for (const [text, size, rise] of [
        ['WBC 6.1', 10, 0],
        ['2', 6, 4],
        ['   10', 10, 0],
        ['9', 6, 4],
        ['/L', 10, 0],
      ]) {
        page.drawText(text, { x, y: 700 + rise, size });
        x += font.widthOfTextAtSize(text, size);
      }
    });
    expect((await readTexts(raised)).sort()).toEqual(['10^9/L', '6.1', 'WBC', '^2']);
  });

  it.each([90, 180, 270])('are upright on a page turned by %i degrees', async angle => {
    const turned = await makePdf(page => {
      drawReport(page);
      page.setRotation(degrees(angle));
    });
    expect(await loadPages([turned])).toEqual(await loadPages([await makeReport()]));
  });

  it('include what was typed into a form', async () => {
    const form = makePdf((page, _font, document) => {
      page.drawText('Fasting glucose in mmol/L', { x: 60, y: 700 });
      const field = document.getForm().createTextField('glucose');
      field.setText('5.4');
      field.addToPage(page, { x: 250, y: 695, width: 60, height: 16 });
    });
    expect(await readTexts(form)).toContain('5.4');
  });
});

describe('the choice of OCR', () => {
  const picture = makeReport().then(pdf => photograph(pdf, { longSide: 300 }));

  it('is not made for text on a letterhead, or for a blank page', async () => {
    expect(await needsOcr(makeScan(await picture, page => drawReport(page)))).toBe(false);
    expect(await needsOcr(makePdf(() => undefined))).toBe(false);
  });

  it("is made for a scan under a typed stamp or a scanner's hidden text", async () => {
    expect(
      await needsOcr(
        makeScan(await picture, page =>
          page.drawText('Received by fax on line 2, page 1 of 1, at the front desk', {
            x: 20,
            y: 825,
          })
        )
      )
    ).toBe(true);
    const hidden = makeScan(await picture, page => {
      page.pushOperators(setTextRenderingMode(TextRenderingMode.Invisible));
      drawReport(page);
    });
    expect(await needsOcr(hidden)).toBe(true);
  });

  it('is made for a text layer that is a cipher', async () => {
    const cipher = makePdf(page => {
      for (let row = 0; row < 8; row++)
        page.drawText('+DHPRJORELQ 3ODWHOHWV &UHDWLQLQH PPRO/ 5HVXOW', {
          x: 60,
          y: 700 - row * 17,
        });
    });
    expect(await needsOcr(cipher)).toBe(true);
  });
});
