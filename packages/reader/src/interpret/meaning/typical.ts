import { CATALOGUE_RANGES, MARKERS, type SeriesCode } from '@vena/core/markers';
import type { Conversion } from '@vena/core/units';

import { remember } from '../remember';

export interface Bounds {
  refLow: number | null;
  refHigh: number | null;
}

/** From the lowest to the highest limit that healthy adults are given, in SI. */
function findUsualSpan(series: SeriesCode): [number, number] {
  const limits = (CATALOGUE_RANGES[series] ?? [])
    .flatMap(({ ref, optimal = [] }) => [...ref, ...optimal])
    .filter((limit): limit is number => Boolean(limit));
  return limits.length ? [Math.min(...limits), Math.max(...limits)] : MARKERS[series].plausible;
}

const getUsualSpan = remember(findUsualSpan);

/** By what factor a printed figure lies outside the usual span; 1 inside it. */
export function measureOddness(figure: number, conversion: Conversion): number {
  const [low, high] = getUsualSpan(conversion.series);
  const si = Math.max(figure * conversion.factor + conversion.offset, Number.MIN_VALUE);
  return Math.max(1, low / si, si / high);
}

/** The same for a printed range, by its upper end if it has one. */
export function measureRangeOddness({ refLow, refHigh }: Bounds, conversion: Conversion): number {
  const end = refHigh ?? refLow;
  return end ? measureOddness(end, conversion) : 1;
}
