import { parseUnit, type Conversion } from '@vena/core/units';

import { measureOddness, measureRangeOddness, type Bounds } from './typical';
import { saysBand, saysFemale, saysHealthy, saysMale } from '../layout/labels';
import type { PrintedRange } from '../layout/measures';
import { readFigure, type DecimalMark } from '../text/figures';

export type Sex = 'female' | 'male';

/** What is decided once for a whole report. */
export interface Conventions {
  mark: DecimalMark | null;
  sex: Sex | null;
}

export interface ChosenRange extends Bounds {
  printed: PrintedRange | null;
}

export const NO_RANGE: ChosenRange = { refLow: null, refHigh: null, printed: null };
/** A range this many times off the usual one is in another unit, or another marker's. */
export const FOREIGN_RANGE = 6;

function readRange(
  printed: PrintedRange,
  conversion: Conversion | null,
  mark: DecimalMark | null
): ChosenRange | null {
  const read = (figure: string | null): (number | null)[] =>
    figure === null ? [null] : readFigure(figure, mark);
  const pairs = read(printed.high).flatMap(refHigh =>
    read(printed.low).map(refLow => ({ refLow, refHigh, printed }))
  );
  const rate = ({ refLow, refHigh }: Bounds): number =>
    [refLow, refHigh].filter(end => end && conversion && measureOddness(end, conversion) > 100)
      .length;
  return (
    pairs
      .filter(({ refLow, refHigh }) => refLow === null || refHigh === null || refLow < refHigh)
      .sort((a, b) => rate(a) - rate(b))[0] ?? null
  );
}

function isSameUnit(a: string, b: string): boolean {
  const [ours, theirs] = [parseUnit(a), parseUnit(b)];
  return (
    !ours.length ||
    !theirs.length ||
    ours.some(one =>
      theirs.some(
        other => one.dimension === other.dimension && Math.abs(one.size / other.size - 1) < 1e-6
      )
    )
  );
}

const findSex = (label: string): Sex | null =>
  saysFemale(label) === saysMale(label) ? null : saysFemale(label) ? 'female' : 'male';

/** The one range that applies. Where that takes knowing a phase or a sex that we do not, there is none. */
export function chooseRange(
  all: PrintedRange[],
  unit: string | null,
  conversion: Conversion | null,
  { mark, sex }: Conventions
): ChosenRange {
  const ranges = all
    .filter(range => !range.unit || !unit || isSameUnit(range.unit.text, unit))
    .flatMap(range => readRange(range, conversion, mark) ?? [])
    .filter(
      range =>
        !range.printed?.isShared ||
        !conversion ||
        range.printed?.unit ||
        measureRangeOddness(range, conversion) < 2
    );
  const labelOf = ({ printed }: ChosenRange): string => printed?.label ?? '';
  const forUs = ranges.filter(range => [null, sex].includes(findSex(labelOf(range))));
  const [first] = ranges;
  if (first && ranges.length === 1 && (!sex || forUs.length)) return first;
  const plain = forUs.filter(range => !saysBand(labelOf(range)));
  const own = first && !labelOf(first) ? first : undefined;
  return own ?? plain.find(range => saysHealthy(labelOf(range))) ?? plain[0] ?? NO_RANGE;
}
