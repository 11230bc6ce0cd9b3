import { BLOOD } from './blood';
import { DERIVED } from './derived';
import { HORMONES } from './hormones';
import { INFLAMMATION } from './inflammation';
import { ORGANS } from './organs';
import { VITAMINS } from './vitamins';
import type { Category, MarkerFacts } from '../types';

const MEASURED = { ...BLOOD, ...ORGANS, ...VITAMINS, ...INFLAMMATION, ...HORMONES };

/** One of the 86 markers that a laboratory can report. */
export type MarkerCode = keyof typeof MEASURED;
export type DerivedCode = keyof typeof DERIVED;
export type ResultCode = MarkerCode | DerivedCode;
/** A line on a chart. Lp(a) by mass has its own, since it cannot be converted to moles. */
export type SeriesCode = ResultCode | 'LPA_MASS';

export interface Marker extends MarkerFacts {
  code: SeriesCode;
  category: Category;
}

const LPA_MASS: MarkerFacts = {
  ...BLOOD.LPA,
  name: 'Lipoprotein(a), mass',
  siUnit: 'mg/dL',
  conventionalUnit: 'mg/dL',
  plausible: [0.05, 700],
};

const BY_CATEGORY: [Category, Record<string, MarkerFacts>][] = [
  ['blood', { ...BLOOD, LPA_MASS, ...DERIVED }],
  ['organs', ORGANS],
  ['vitamins', VITAMINS],
  ['inflammation', INFLAMMATION],
  ['hormones', HORMONES],
];

export const MARKERS = Object.fromEntries(
  BY_CATEGORY.flatMap(([category, markers]) =>
    Object.entries(markers).map(([code, facts]) => [code, { ...facts, code, category }])
  )
) as Record<SeriesCode, Marker>;

export const MARKER_CODES = Object.keys(MEASURED) as MarkerCode[];
export const SERIES_CODES = Object.keys(MARKERS) as SeriesCode[];
export const PANEL_CODES = MARKER_CODES.filter(code => !MARKERS[code].addOn);

export const CATEGORY_NAMES: Record<Category, string> = {
  blood: 'Blood',
  organs: 'Organs',
  vitamins: 'Vitamins',
  inflammation: 'Inflammation',
  hormones: 'Hormones',
};

const MEASURED_CODES = new Set<unknown>(MARKER_CODES);
const ALL_CODES = new Set<unknown>(SERIES_CODES);

export function isMarkerCode(code: unknown): code is MarkerCode {
  return MEASURED_CODES.has(code);
}

export function isSeriesCode(code: unknown): code is SeriesCode {
  return ALL_CODES.has(code);
}

/** Healthy people's reports print 0 for these; every other value must be greater than 0. */
export function mayBeZero(code: MarkerCode): boolean {
  return MARKERS[code].plausible[0] === 0;
}

export function isPlausible(series: SeriesCode, siValue: number): boolean {
  const [low, high] = MARKERS[series].plausible;
  return siValue >= low && siValue <= high;
}
