import type { Column } from './columns';
import { hasKind, type Finding } from './finding';
import { readFigure } from '../text/figures';
import { pickTokens, type TokenOf } from '../text/tokens';

/** Fewer rows could be three earlier results that happen to look like limits. */
const MIN_ROWS = 4;
const ORDERS = [
  ['result', 'low', 'high'],
  ['low', 'high', 'result'],
] as const;

function listBareNumbers({ columns, identity, head }: Finding): TokenOf<'number'>[] {
  const numbers = pickTokens(head.rest, 'number');
  const isBare =
    identity &&
    !columns.length &&
    !hasKind([head], 'range') &&
    pickTokens(head.rest, 'unit').length < 2 &&
    numbers.every(({ comparator }) => !comparator);
  return isBare && numbers.length === 3 ? numbers : [];
}

/**
 * Gives columns to a table of three numbers a row and no headings. Two of them are the limits if they
 * rise in every row and hold the third in most.
 */
export function headBareLimits(findings: Finding[]): Finding[] {
  const rows = findings.map(listBareNumbers);
  const table = rows
    .filter(numbers => numbers.length)
    .map(numbers => numbers.map(({ figure }) => readFigure(figure, null)[0] ?? NaN));
  if (table.length < MIN_ROWS) return findings;
  const order = ORDERS.find(roles => {
    const read = table.map(row => ORDERS[0].map(role => row[roles.indexOf(role)] ?? NaN));
    const held = read.filter(([value = 0, low = 0, high = 0]) => low <= value && value <= high);
    return read.every(([, low = 0, high = 0]) => low < high) && held.length * 2 > read.length;
  });
  return findings.map((finding, index) => {
    const columns = (order ?? []).flatMap((role, place): Column[] => {
      const number = rows[index]?.[place];
      return number ? [{ role, left: number.left, right: number.right }] : [];
    });
    return columns.length ? { ...finding, columns } : finding;
  });
}
