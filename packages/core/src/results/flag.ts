import type { Bounds } from '../markers';
import type { Comparator, Flag, Result } from './types';

/** A value, or with a comparator every value beyond it. */
export interface Reading {
  value: number;
  comparator: Comparator | null;
}

/** True only if it holds for every value that the reading could be. */
export function isBelow({ value, comparator }: Reading, limit: number | null | undefined): boolean {
  if (limit == null || comparator === '>') return false;
  return comparator ? value <= limit : value < limit;
}

export function isAbove({ value, comparator }: Reading, limit: number | null | undefined): boolean {
  if (limit == null || comparator === '<') return false;
  return comparator ? value >= limit : value > limit;
}

export function isWithin({ value, comparator }: Reading, [low, high]: Bounds): boolean {
  const clearsLow = !low || (comparator !== '<' && value >= low);
  const clearsHigh = high === null || (comparator !== '>' && value <= high);
  return clearsLow && clearsHigh;
}

/** Low, then high, then optimal, else normal. `inOptimalBand` is judged apart, in SI units. */
export function flagReading(reading: Reading, ref: Bounds, inOptimalBand: boolean): Flag {
  if (isBelow(reading, ref[0])) return 'low';
  if (isAbove(reading, ref[1])) return 'high';
  return inOptimalBand && isWithin(reading, ref) ? 'optimal' : 'normal';
}

export function isOutOfRange({ flag }: Pick<Result, 'flag'>): boolean {
  return flag === 'low' || flag === 'high';
}

type Judged = Pick<Result, 'flag' | 'critical' | 'guideline'>;

/** Out of range, critical, or past a guideline's threshold inside a lenient printed range. */
export function needsAttention(result: Judged): boolean {
  return result.critical || result.guideline !== undefined || isOutOfRange(result);
}

function urgency(result: Judged): number {
  if (result.critical) return 5;
  if (result.guideline) return 4;
  if (isOutOfRange(result)) return 3;
  return result.flag === 'normal' ? 2 : Number(result.flag === 'optimal');
}

/** Sorts flagged results first. */
export function byUrgency(a: Judged, b: Judged): number {
  return urgency(b) - urgency(a);
}

export const FLAG_NAMES: Record<Flag, string> = {
  low: 'Low',
  optimal: 'Optimal',
  normal: 'Normal',
  high: 'High',
};
