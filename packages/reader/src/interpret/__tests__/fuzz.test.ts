import fc from 'fast-check';
import { expect, test } from 'vitest';

import { isDay } from '@vena/core/dates';
import { conversionFor, parseUnit, toSi } from '@vena/core/units';

import { read, TODAY } from './typeset';
import { matchDay } from '../text/days';
import { readFigure } from '../text/figures';
import { matchLimits } from '../text/limits';

const check = (...parts) => fc.assert(fc.property(...parts), { seed: 7, numRuns: 300 });
const mix = (pieces, maxLength) =>
  fc.array(fc.constantFrom(...pieces), { maxLength }).map(parts => parts.join(''));
const LOCALES = [
  ['en-US', '.'],
  ['en-IN', '.'],
  ['de-DE', ','],
  ['fr-FR', ','],
];

test('a number reads back as it was written, in any locale', () => {
  check(
    fc.nat(999_999_999),
    fc.nat(4),
    fc.constantFrom(...LOCALES),
    (digits, decimals, [locale, mark]) => {
      const value = Number((digits / 10 ** decimals).toFixed(decimals));
      const printed = value.toLocaleString(locale, {
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      });
      expect(readFigure(printed.replace(/\s/g, ' '), mark)[0]).toBe(value);
    }
  );
});

test('any run of digits and marks gives finite numbers or none', () => {
  check(mix([...'0123456789., '], 14), text =>
    readFigure(text, null).every(value => Number.isFinite(value) && value >= 0)
  );
});

test('a range keeps its ends, whatever joins them', () => {
  check(
    fc.nat(900),
    fc.integer({ min: 1, max: 900 }),
    fc.constantFrom('-', ' - ', ' to ', ' à ', ' bis ', '~', ' a ', '\t-\t'),
    (start, width, join) => {
      const [low, high] = [start, start + width].map(end => (end / 10).toFixed(1));
      expect(matchLimits(low + join + high, 0)).toMatchObject({ low, high });
    }
  );
});

test('a date reads back in every form, and never as a day that does not exist', () => {
  const days = fc.date({ min: new Date('1930-01-01'), max: new Date(TODAY), noInvalidDate: true });
  check(
    days,
    fc.constantFrom('en-US', 'en-GB', 'de-DE', 'fr-FR', 'es-ES', 'it-IT', 'nl-NL', 'pt-BR'),
    fc.constantFrom('2-digit', 'short', 'long'),
    (date, locale, month) => {
      const printed = date.toLocaleDateString(locale, {
        timeZone: 'UTC',
        day: 'numeric',
        month,
        year: 'numeric',
      });
      expect(
        matchDay(printed, 0, TODAY)?.readings[locale === 'en-US' ? 'monthFirst' : 'dayFirst'],
        printed
      ).toBe(date.toISOString().slice(0, 10));
    }
  );
  check(mix([...'0123', '29', '31', '/', '.', '-', 'Feb', '2025'], 8), text =>
    Object.values(matchDay(text, 0, TODAY)?.readings ?? {}).every(day => day === null || isDay(day))
  );
});

test('a unit has a positive size or no reading', () => {
  check(mix([...'mµnpkdglL/^*x%() ', '10', '3', '9', 'mol', 'IU', 'mm'], 7), text =>
    parseUnit(text).every(({ size }) => size > 0 && Number.isFinite(size))
  );
});

test('any jumble of a report gives only rows that agree with themselves', () => {
  const pieces = [
    'Glucose',
    'Neutrophils',
    'HbA1c',
    'Urea',
    'Result',
    'Previous',
    'Range',
    '5,4',
    '1.200',
    '0',
    '99',
    '<',
    '>',
    '-',
    '%',
    'mg/dL',
    '/µL',
    'H',
    ':',
    '(',
    ')',
    '3/4/25',
    ' ',
    ' ',
    '   ',
    '   ',
    '\n',
    '\f',
  ];
  check(mix(pieces, 80), fc.constantFrom('text', 'ocr'), (text, source) => {
    for (const row of read(text, { source }).rows) {
      expect(row.siValue).toBe(toSi(row.value, conversionFor(row.markerCode, row.unit)));
      expect((row.refLow ?? -1) < (row.refHigh ?? Infinity)).toBe(true);
      expect(row.needsCheck).toBe(row.reason !== null);
    }
  });
});
