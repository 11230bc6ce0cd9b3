import { describe, expect, test } from 'vitest';

import { testSchema } from '@vena/core/results';

import { read } from './typeset';

const only = (text, options) => {
  const { rows } = read(text, options);
  expect(rows).toHaveLength(1);
  return rows[0];
};

describe('faults reported of other readers', () => {
  test('every row of ten pages is read or listed', () => {
    const names = [
      'Sodium',
      'Chloride',
      'Ferritin',
      'Glucose',
      'ALT',
      'AST',
      'GGT',
      'Lipase',
      'Amylase',
      'LDH',
    ];
    const units = ['mmol/L', 'mmol/L', 'ug/L', 'mg/dL'];
    const pages = names.map(
      (name, page) =>
        `${name}    110    ${units[page] ?? 'U/L'}\nFactor ${'ABCDEFGHIJ'[page]}x    4.2    ng/mL    1 - 5`
    );
    const { rows, unread, pageCount } = read(pages.join('\f'));
    expect(rows.map(({ place }) => place.page)).toEqual([...names.keys()]);
    expect([unread.length, pageCount]).toEqual([10, 10]);
  });

  test.each(['BUN 14 mg/dL', 'Urea 30 mg/dL'])('%s is 5.0 mmol/L', text => {
    expect(only(text).siValue).toBeCloseTo(5, 1);
  });

  test('one result in two units, or on a page sent twice, is one row', () => {
    expect(only('Calcium 96 mg/L\nCalcium 2.40 mmol/L')).toMatchObject({
      needsCheck: false,
      alternatives: [],
    });
    expect(only('Calcium 96 mg/L\fCalcium 96 mg/L').needsCheck).toBe(false);
  });

  test('a count in the wrong unit is questioned', () => {
    expect(only('WBC 6200 10^9/L').reason).toMatch(/not plausible/);
  });

  test('a fraction printed as a percentage is questioned, and a small percentage is not', () => {
    expect(only('Lymphocytes 0.31 % (0.20-0.45)').reason).toMatch(/fraction/);
    expect(only('Basophils 0.6 % (0-2)')).toMatchObject({ value: 0.6, needsCheck: false });
  });

  test('signs stay with their values, and limits with their ranges', () => {
    expect(only('CRP <0.5 mg/L')).toMatchObject({ value: 0.5, comparator: '<', refHigh: null });
    expect(only('TSH >100 mIU/L 0.4-4.2')).toMatchObject({ value: 100, comparator: '>' });
    expect(only('eGFR 104 (>60)')).toMatchObject({
      value: 104,
      refLow: 60,
      refHigh: null,
      needsCheck: false,
    });
    expect(only('Ferritin 18 µg/L')).toMatchObject({ refLow: null, refHigh: null });
  });

  test('a decimal comma is no thousands mark', () => {
    expect(only('Kalium 4,2 mmol/l').value).toBe(4.2);
  });
});

describe('dates', () => {
  const dateOf = (text, country) => read(`${text}\nSodium  140  mmol/L`, { country });

  test.each([
    ['another date', 'Collected: 04/09/2025  DOB: 23/11/1979', 'US', '2025-09-04'],
    ['the day of the report', 'Collected: 04/09/2025  Reported: 04/10/2025', 'GB', '2025-04-09'],
    ['the language', 'Prélevé le 04/09/2025', 'US', '2025-09-04'],
    ['an address', 'Collected: 04/09/2025  Austin, TX 73301', 'GB', '2025-04-09'],
    ["the member's country", 'Collected: 04/09/2025', 'US', '2025-04-09'],
  ])('04/09/2025 is settled by %s', (_, text, country, day) => {
    expect(dateOf(text, country)).toMatchObject({ drawnAt: day, dateChoices: [] });
  });

  test.each([null, 'CA'])('with country %s the member is asked', country => {
    expect(dateOf('Collected: 04/09/2025', country)).toMatchObject({
      drawnAt: null,
      dateChoices: ['2025-09-04', '2025-04-09'],
    });
  });

  test('neither a birth date nor a day to come is the day of the draw', () => {
    expect(dateOf('Date of birth: 3 May 2005  Date: 4 May 2031')).toMatchObject({
      drawnAt: null,
      birthDates: ['2005-05-03'],
    });
  });
});

describe('doubts', () => {
  test.each([
    ['Glucose  5.1  mmol/L\nGlucose  6.9  mmol/L', /more than one value/],
    ['Glucose  92  mg/dL\n         7.1  mmol/L', /more than one value/],
    ['Sodium  140 H  mmol/L  135-145', /flag/],
    ['Ferritin  1,200  ng/mL', /1\.2 or 1200|1200 or 1\.2/],
    ['Ferritin  31  44  ng/mL  15-150', /several values/],
    ['Creatinine  88', /No unit/],
    ['Albumin  4.1  g/dL  35-50', /range is unusual/],
    ['Zinc Protoporphyrin  60  ug/dL  0-100', /printed name/],
  ])('%j is marked', (text, reason) => {
    expect(only(text)).toMatchObject({ needsCheck: true, reason: expect.stringMatching(reason) });
  });

  test('rows that cannot all be true are marked, and the others are not', () => {
    const { rows } = read('Cholesterol  1.9  mmol/L\nLDL  3.4  mmol/L\nSodium  140  mmol/L');
    expect(rows.map(({ needsCheck }) => needsCheck)).toEqual([true, true, false]);
  });

  test("a picture's row whose value is hidden is listed", () => {
    const { unread } = read(
      'Test        Result   Unit    Range\nUric acid            mg/dL   3.5-7.2',
      { source: 'ocr' }
    );
    expect(unread).toMatchObject([{ name: 'Uric acid', value: '?' }]);
  });
});

test('what is read can be saved as it is', async () => {
  const { rows, unread } = read(
    'Harnstoff  30  mg/dl  17-43\nLp(a)  12  mg/dl  <30\nLeukozyten  5,2  x 10³/µl\nKupfer  + 160  µg/dl  70-140'
  );
  expect(unread).toMatchObject([{ name: 'Kupfer', value: '160', range: '70-140', flag: 'high' }]);
  const saved = await testSchema.validate(
    { drawnAt: '2026-01-05', results: rows, others: unread },
    { context: { today: '2026-12-20' } }
  );
  expect(saved.results).toHaveLength(3);
});

test('a page with no results says so', () => {
  expect(read('Please fast for 12 hours.').problem.code).toBe('no_results');
});
