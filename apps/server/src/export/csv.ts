import { stringify } from 'csv-stringify/sync';

import { MARKERS } from '@vena/core/markers';
import type { PrintedResult } from '@vena/core/results';
import type { SavedTest } from '@vena/core/tests';

const HEADINGS = ['Test', 'Result', 'Unit', 'Reference range', 'Collected'];

/** Never with an exponent, which no report prints. */
const writeNumber = (value: number): string =>
  value.toLocaleString('en', { useGrouping: false, maximumSignificantDigits: 15 });

function writeRange({ refLow, refHigh }: Pick<PrintedResult, 'refLow' | 'refHigh'>): string {
  if (refLow === null) return refHigh === null ? '' : `< ${writeNumber(refHigh)}`;
  return refHigh === null
    ? `> ${writeNumber(refLow)}`
    : `${writeNumber(refLow)} - ${writeNumber(refHigh)}`;
}

/** One test as it was printed, in a shape that the upload reads back. */
export function writeCsv({ drawnAt, results, others }: SavedTest): string {
  const rows = [
    ...results
      .filter(result => !result.calculated)
      .map(result => [
        MARKERS[result.series].fullName,
        (result.comparator ?? '') + writeNumber(result.value),
        result.unit,
        writeRange(result),
      ]),
    ...others.map(({ name, value, unit, range }) => [name, value, unit, range]),
  ];
  return stringify([HEADINGS, ...rows.map(row => [...row, drawnAt])], {
    bom: true,
    escape_formulas: true,
  });
}
