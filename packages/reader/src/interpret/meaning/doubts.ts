import { SHARE_OF } from '@vena/core/aliases';
import { MARKERS, type MarkerCode } from '@vena/core/markers';

import { FOREIGN_RANGE } from './ranges';
import { couldBeReal, type Result } from './results';
import { measureOddness, measureRangeOddness } from './typical';
import { countDecimals } from '../text/figures';

const MIN_CONFIDENCE = 0.6;
const SHARES = Object.values(SHARE_OF);

const isScanned = ({ measure }: Result): boolean => measure.entry.line.source === 'ocr';

function findSide(value: number, { range: { refLow, refHigh } }: Result): 'low' | 'high' | null {
  if (refLow !== null && value < refLow) return 'low';
  return refHigh !== null && value > refHigh ? 'high' : null;
}

function contradictsFlag(result: Result): boolean {
  const { value, comparator, range, measure } = result;
  const limit =
    measure.flag === 'high' ? range.refHigh : measure.flag === 'low' ? range.refLow : null;
  return (
    !comparator && limit !== null && value !== limit && findSide(value, result) !== measure.flag
  );
}

/** A whole number far above a range that has decimals, and which a decimal point would bring near it. */
function mayHaveLostPoint(result: Result): boolean {
  const { value, range, measure, conversion } = result;
  if (!isScanned(result) || countDecimals(measure.value.figure)) return false;
  if (/^0\d/.test(measure.value.figure) && countDecimals(range.printed?.high ?? '')) return true;
  if (range.refHigh === null)
    return measureOddness(value, conversion) > 4 && measureOddness(value / 10, conversion) < 1.5;
  return (
    value > 2.5 * range.refHigh &&
    (measure.flag !== 'high' || countDecimals(range.printed?.high ?? '') > 0)
  );
}

function isFractionAsPercent({ code, value, range, conversion }: Result): boolean {
  return (
    SHARES.includes(code) &&
    conversion.factor === 1 &&
    value < 1 &&
    (range.refHigh === null
      ? code === 'NEUT_PCT' || code === 'LYMPH_PCT'
      : range.refHigh < (code === 'BASO_PCT' ? 0.1 : 1))
  );
}

/** No laboratory's upper limit for urea is as low as this, in mmol/L; BUN's read as urea is. */
const LOWEST_UREA_LIMIT = 4.5;

const mayBeNitrogen = ({ unit, range, conversion }: Result): boolean =>
  unit.endsWith('urea') && (range.refHigh ?? Infinity) * conversion.factor < LOWEST_UREA_LIMIT;

/** Laboratories agree closely on these ranges, so a small difference gives away urine or an ionised share. */
const RANGE_LEEWAY: Partial<Record<MarkerCode, number>> = {
  SODIUM: 1.3,
  CHLORIDE: 1.3,
  CALCIUM: 1.4,
  POTASSIUM: 1.5,
  MAGNESIUM: 1.8,
  GLUCOSE: 3,
};

type Check = (result: Result) => string | false;

const CHECKS: Check[] = [
  result =>
    isFractionAsPercent(result) &&
    'This looks like a fraction, though it is printed as a percentage.',
  result =>
    !couldBeReal(result) &&
    `This value is not plausible in ${result.unit}. Check the number and the unit.`,
  ({ unitSource, unit }) =>
    unitSource === 'guessed' && `No unit could be read. We assumed ${unit}.`,
  ({ otherReading, value }) =>
    otherReading !== null && `This number could mean ${value} or ${otherReading}.`,
  ({ measure }) =>
    measure.hasRival && 'The line has several values. Check that this is the current one.',
  ({ identity, code }) =>
    (identity.strangers > 0 || identity.slips > 1) &&
    `We took the printed name to mean ${MARKERS[code].name}.`,
  ({ code, range, conversion }) =>
    measureRangeOddness(range, conversion) > (RANGE_LEEWAY[code] ?? FOREIGN_RANGE) &&
    'The printed range is unusual for this marker and unit.',
  result =>
    mayBeNitrogen(result) && 'The range looks like that of urea nitrogen (BUN). Check the unit.',
  result => contradictsFlag(result) && "The laboratory's flag does not fit this value and range.",
  result => mayHaveLostPoint(result) && 'A decimal point may have been missed.',
  ({ measure }) => measure.value.confidence < MIN_CONFIDENCE && 'The number was hard to read.',
];

/** Why the member should look at this row, judged by the row alone. */
export function findDoubt(result: Result): string | null {
  for (const check of CHECKS) {
    const reason = check(result);
    if (reason) return reason;
  }
  return null;
}

/** The first marker equals `expect` of the others, in SI, give or take `tolerance`. */
type Relation = [codes: MarkerCode[], expect: (...others: number[]) => number, tolerance: number];

const RELATIONS: Relation[] = [
  [['MCH', 'HGB', 'RBC'], (hgb, rbc) => hgb / rbc, 0.08],
  [['MCV', 'HCT', 'RBC'], (hct, rbc) => (1000 * hct) / rbc, 0.08],
  [['MCHC', 'HGB', 'HCT'], (hgb, hct) => hgb / hct, 0.08],
  [['NON_HDL', 'CHOL', 'HDL'], (total, hdl) => total - hdl, 0.06],
  [['TSAT', 'IRON', 'TIBC'], (iron, capacity) => (100 * iron) / capacity, 0.15],
  ...Object.entries(SHARE_OF).map(([count, share]): Relation => [
    [count as MarkerCode, share, 'WBC'],
    (percent, all) => (percent * all) / 100,
    0.2,
  ]),
];
/** Each marker is a part of the next, so cannot exceed it. */
const PARTS: [MarkerCode, MarkerCode][] = [
  ['BILI_DIRECT', 'BILI_TOTAL'],
  ['HDL', 'CHOL'],
  ['LDL', 'CHOL'],
  ['ALBUMIN', 'PROTEIN_TOTAL'],
];
/** Where every digit is sure, only a slip of unit, column or decimal point is looked for. */
const WIDE_TOLERANCE = 1.5;
const SURE = 0.95;
/** Small counts are printed to one decimal, which is most of their size. */
const COUNT_ROUNDING = 0.1;

/** The markers whose values do not fit the rows that they are worked out from. */
export function findClashes(results: Result[]): Set<MarkerCode> {
  const byCode = new Map(
    results.filter(({ comparator }) => !comparator).map(result => [result.code, result])
  );
  const [clashing, cleared] = [new Set<MarkerCode>(), new Set<MarkerCode>()];
  for (const [codes, expect, tolerance] of RELATIONS) {
    const rows = codes.flatMap(code => byCode.get(code) ?? []);
    const [actual, ...others] = rows.map(({ siValue }) => siValue);
    if (rows.length < codes.length || actual === undefined) continue;
    const expected = expect(...others);
    const slack =
      Math.min(actual, expected) *
        (rows.some(({ measure }) => measure.value.confidence < SURE) ? tolerance : WIDE_TOLERANCE) +
      (codes.includes('WBC') ? COUNT_ROUNDING : 0);
    for (const code of codes) (Math.abs(actual - expected) > slack ? clashing : cleared).add(code);
  }
  const suspects = new Set([...clashing].filter(code => !cleared.has(code)));
  for (const pair of PARTS) {
    const [part, whole] = pair.map(code => byCode.get(code)?.siValue);
    if (part && whole && part > whole) pair.forEach(code => suspects.add(code));
  }
  return suspects;
}
