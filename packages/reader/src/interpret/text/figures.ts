export type DecimalMark = '.' | ',';

/** The source of a pattern for a number with any marks but spaces. */
export const FIGURE = String.raw`(?:\d+(?:[.,]\d+)*|[.,]\d+)`;
/** Thousands set apart by spaces, as in `4 700 000`. */
export const SPACED_FIGURE = String.raw`[1-9]\d{0,2}(?: \d{3})+(?:[.,]\d+)?(?!\d)`;

const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The mark that this number must be using for decimals, where its form leaves no choice. */
function findProvenMark(figure: string): DecimalMark | null {
  const match = /^\d*([.,])\d+$/.exec(figure);
  return match && !EITHER_WAY.test(figure) ? (match[1] as DecimalMark) : null;
}

/** The mark that nearly all of a report's numbers use; null where they are mixed or silent. */
export function chooseDecimalMark(figures: string[]): DecimalMark | null {
  const marks = figures.map(findProvenMark);
  const points = marks.filter(mark => mark === '.').length;
  const commas = marks.filter(mark => mark === ',').length;
  if (points > 4 * commas) return '.';
  return commas > 4 * points ? ',' : null;
}

/**
 * The values that a printed number can have, the likelier first: `5,100` has two, and something
 * malformed such as `1.2.3` has none.
 */
export function readFigure(printed: string, mark: DecimalMark | null): number[] {
  const figure = printed.replaceAll(' ', '');
  const decimal = Number(figure.replace(',', '.'));
  if (EITHER_WAY.test(figure)) {
    const thousands = Number(figure.replace(/[.,]/, ''));
    return figure.includes(mark ?? '.') ? [decimal, thousands] : [thousands, decimal];
  }
  if (/^\d*[.,]?\d+$/.test(figure)) return Number.isFinite(decimal) ? [decimal] : [];
  // Groups of two are Indian lakhs, as in 2,50,000.
  const [, whole, , fraction] =
    /^([1-9]\d{0,2}(?=([.,]))(?:\2\d{2,3})*\2\d{3})(?:(?!\2)[.,](\d+))?$/.exec(figure) ?? [];
  return whole ? [Number(`${whole.replace(/[.,]/g, '')}.${fraction ?? 0}`)] : [];
}

export function countDecimals(figure: string): number {
  return /[.,](\d+)$/.exec(figure)?.[1]?.length ?? 0;
}
