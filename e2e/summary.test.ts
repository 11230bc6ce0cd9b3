import { PDFDocument } from 'pdf-lib';
import { expect, it } from 'vitest';

import { press, see, setUpApp } from './support';
import { MARKER_CODES, MARKERS } from '../packages/core/src/markers';
import { UNSTATED_CONTEXT } from '../packages/core/src/results';
import { candidateRanges } from '../packages/core/src/results/catalogueRanges';

const app = setUpApp();

/** Every marker of the catalogue, with one in five above its range. */
function fullPanel(drawnAt) {
  const results = MARKER_CODES.map((markerCode, index) => {
    const { siUnit, plausible } = MARKERS[markerCode];
    const [low, high] =
      candidateRanges(markerCode, { sex: 'female', age: 38, context: UNSTATED_CONTEXT })[0]?.ref ??
      plausible;
    const value = high === null ? low * 1.2 : index % 5 ? ((low ?? 0) + high) / 2 : high * 1.05;
    return { markerCode, unit: siUnit, confirmed: true, value: Number(value.toPrecision(3)) };
  });
  return { drawnAt, results };
}

it('prints a whole panel on one page, with the member’s words as text', async () => {
  const member = await app.member({
    name: 'Maya <img src=x> Lind',
    medicines: ['</p><h1>levothyroxine'],
  });
  await member.post('/me/tests', fullPanel('2024-03-01'));
  const { body: test } = await member.post('/me/tests', fullPanel('2025-03-01'));
  expect(test).toHaveProperty('id');
  const page = await app.openAs(member, `/app/tests/${test.id}`);
  await see(page, 'Compare with another test');
  const printed = page.evaluate(
    () =>
      new Promise(resolve =>
        document.addEventListener(
          'load',
          ({ target }) => {
            if (target.srcdoc)
              target.contentWindow.print = () =>
                resolve({
                  markup: target.srcdoc,
                  margin: getComputedStyle(target.contentDocument.body).margin,
                });
          },
          true
        )
      )
  );
  await press(page, /^Summary for my own doctor/);
  const { markup, margin } = await printed;
  // The app's own content security policy also binds the frame, and must let its style through.
  expect(margin).toBe('0px');

  const paper = await page.context().newPage();
  await paper.setContent(markup);
  expect(await paper.locator('tbody tr').count()).toBe(test.results.length);
  expect(await paper.locator('body').innerText()).toContain('Maya <img src=x> Lind');
  expect(await paper.locator('img, h1').count()).toBe(1);
  for (const format of ['A4', 'Letter']) {
    const folder = process.env.VENA_SCREENSHOTS;
    const pdf = await paper.pdf({ format, path: folder && `${folder}/summary-${format}.pdf` });
    expect((await PDFDocument.load(pdf)).getPageCount()).toBe(1);
  }
});
