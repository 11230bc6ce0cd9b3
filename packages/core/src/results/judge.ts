import { RANGE_SOURCES, type Bounds, type CatalogueRange, type ResultCode } from '../markers';
import { conversionFor, toSi, type Conversion } from '../units';
import { candidateRanges, explainRanges, labelRange, overlapOf, unionOf } from './catalogueRanges';
import { isCritical } from './critical';
import { flagReading, isWithin, type Reading } from './flag';
import { passedGuideline } from './guidelines';
import type { AppliedRange, Flag, PrintedResult, Result, Subject } from './types';

interface Verdict {
  flag: Flag | null;
  range: AppliedRange;
}

function inOptimalBands(si: Reading, candidates: CatalogueRange[]): boolean {
  return candidates.every(({ optimal }) => !optimal || isWithin(si, optimal));
}

function optimalBand(ref: Bounds, candidates: CatalogueRange[]): Bounds | null {
  const bands = candidates.flatMap(({ optimal }) => (optimal ? [optimal] : []));
  return bands.length ? overlapOf([ref, ...bands]) : null;
}

/** Compares in the printed unit, where a value on the limit is exactly on it. */
function againstPrinted(
  printed: PrintedResult<ResultCode>,
  si: Reading,
  conversion: Conversion,
  candidates: CatalogueRange[]
): Verdict {
  const limit = (bound: number | null) =>
    bound === null ? null : Math.max(0, toSi(bound, conversion));
  const ref: Bounds = [limit(printed.refLow), limit(printed.refHigh)];
  return {
    flag: flagReading(printed, [printed.refLow, printed.refHigh], inOptimalBands(si, candidates)),
    range: { source: 'lab', ref, optimal: optimalBand(ref, candidates) },
  };
}

function againstCatalogue(
  si: Reading,
  candidates: CatalogueRange[],
  note: string | undefined
): Verdict {
  const [first] = candidates;
  if (!first)
    return { flag: null, range: { source: 'none', ref: [null, null], optimal: null, note } };
  const flags = new Set(
    candidates.map(range => flagReading(si, range.ref, inOptimalBands(si, [range])))
  );
  const ref = unionOf(candidates.map(range => range.ref));
  const several = candidates.length > 1;
  return {
    flag: flags.size === 1 ? ([...flags][0] ?? null) : 'normal',
    range: {
      source: 'catalogue',
      ref,
      optimal: several
        ? overlapOf(candidates.map(range => range.optimal ?? range.ref))
        : optimalBand(ref, candidates),
      citation: [...new Set(candidates.map(range => RANGE_SOURCES[range.source]))].join('; '),
      candidates: several
        ? candidates.map(range => ({ label: labelRange(range), ref: range.ref }))
        : undefined,
      note,
    },
  };
}

const FREE_TESTOSTERONE_NOTE =
  'Our range is for calculated free testosterone, and direct assays read several times lower. Add the range from your report.';

/** Converts one result to SI and flags it. The unit must have passed `testSchema`. */
export function judgeResult(
  printed: PrintedResult<ResultCode>,
  subject: Subject,
  calculated = false
): Result {
  const conversion = conversionFor(printed.markerCode, printed.unit);
  if (!conversion) throw new Error('A result has a unit that its marker cannot be measured in');
  const { series } = conversion;
  const si = { value: toSi(printed.value, conversion), comparator: printed.comparator };
  const unknownAssay = series === 'FREE_TESTOSTERONE' && !calculated;
  const candidates = unknownAssay ? [] : candidateRanges(series, subject);
  const { flag, range } =
    printed.refLow !== null || printed.refHigh !== null
      ? againstPrinted(printed, si, conversion, candidates)
      : againstCatalogue(
          si,
          candidates,
          unknownAssay ? FREE_TESTOSTERONE_NOTE : explainRanges(series, subject, candidates)
        );
  const guideline = passedGuideline(series, si, subject);
  const critical = isCritical(series, si, subject.context);
  // Field by field, since Node 20 is slow at adding to an object that begins with a spread.
  return {
    markerCode: printed.markerCode,
    value: printed.value,
    unit: printed.unit,
    comparator: printed.comparator,
    refLow: printed.refLow,
    refHigh: printed.refHigh,
    series,
    siValue: si.value,
    flag: flag === 'optimal' && (guideline ?? critical) ? 'normal' : flag,
    critical,
    calculated,
    range,
    guideline,
  };
}
