import fc from 'fast-check';
import { expect, test } from 'vitest';

import { interpretPages } from '..';
import { DRAWN_AT, layouts, printReport } from './generate';
import { describeRows, parseRows, read, TODAY, typeset } from './typeset';

const RUNS = { seed: 20261220, numRuns: 150 };
const expected = truth =>
  parseRows(
    truth.map(({ code, value, unit, range }) => `${code} ${value} ${unit} ${range}`).join(';')
  );

test('every generated layout is read exactly, with no row marked', () => {
  fc.assert(
    fc.property(layouts, layout => {
      const { text, truth } = printReport(layout);
      const reading = read(text);
      expect(describeRows(reading), text).toEqual(expected(truth));
      expect(reading.drawnAt).toBe(DRAWN_AT);
    }),
    RUNS
  );
});

test('the order of the words, the scale of the page and a little jitter change nothing', () => {
  fc.assert(
    fc.property(layouts, fc.integer({ min: 1, max: 6 }), (layout, scale) => {
      const { text, truth } = printReport(layout);
      const pages = typeset(text).map(page => ({
        ...page,
        words: page.words.toReversed().map((word, index) => {
          const lift = ((index * 7) % 5) / 2 - 1;
          return {
            ...word,
            left: word.left * scale,
            right: word.right * scale,
            top: (word.top + lift) * scale,
            bottom: (word.bottom + lift) * scale,
          };
        }),
      }));
      expect(describeRows(interpretPages(pages, { today: TODAY, country: null }))).toEqual(
        expected(truth)
      );
    }),
    { ...RUNS, numRuns: 40 }
  );
});

test('a value that OCR robbed of its decimal point is never passed unmarked', () => {
  fc.assert(
    fc.property(layouts, layout => {
      const { text, truth } = printReport({ ...layout, mark: '.', groups: '' });
      const victim = truth.find(({ value }) => /^[1-9]\d*\.\d+$/.test(value));
      fc.pre(victim !== undefined);
      const damaged = text.replaceAll(
        new RegExp(`(?<![\\d.])${victim.value.replace('.', '\\.')}`, 'g'),
        victim.value.replace('.', '') + ''
      );
      const row = read(damaged, { source: 'ocr' }).rows.find(
        ({ markerCode }) => markerCode === victim.code
      );
      expect(row?.needsCheck ?? true, damaged).toBe(true);
    }),
    { ...RUNS, numRuns: 60 }
  );
});

test.each([-7, 7])('names set %d points off their values stay with them', offset => {
  const [page] = typeset(
    'Sodium       140   mmol/L\n\nChloride     101   mmol/L\n\nBicarbonate  25    mmol/L'
  );
  const words = page.words.map(word =>
    word.left ? word : { ...word, top: word.top + offset, bottom: word.bottom + offset }
  );
  expect(
    describeRows(interpretPages([{ ...page, words }], { today: TODAY, country: null }))
  ).toEqual(parseRows('SODIUM 140 mmol/L; CHLORIDE 101 mmol/L; BICARBONATE 25 mmol/L'));
});
