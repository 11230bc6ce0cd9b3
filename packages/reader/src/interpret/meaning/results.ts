import { isPlausible, type MarkerCode } from '@vena/core/markers';
import type { Comparator } from '@vena/core/results';
import { parseUnit, toSi, type Conversion } from '@vena/core/units';

import type { Identity } from './names';
import { chooseRange, FOREIGN_RANGE, type ChosenRange, type Conventions } from './ranges';
import { measureOddness, measureRangeOddness } from './typical';
import { fitUnit, listLookalikes, listPossibleUnits, type UnitChoice } from './units';
import type { Finding } from '../layout/finding';
import type { Measure } from '../layout/measures';
import { readFigure } from '../text/figures';

/** A measure understood as one of our markers. */
export interface Result {
  code: MarkerCode;
  value: number;
  comparator: Comparator | null;
  unit: string;
  conversion: Conversion;
  siValue: number;
  range: ChosenRange;
  /** `mended` was misread; `inferred` was not printed, and only one fits; `guessed` is the likeliest of several. */
  unitSource: 'printed' | 'mended' | 'inferred' | 'guessed';
  /** The other value that the printed number can have, where both could be real. */
  otherReading: number | null;
  identity: Identity;
  finding: Finding;
  measure: Measure;
}

/** Per day, per gram of creatinine, per field of view. */
const NOT_BLOOD = /\/(?:24|day|die$|g$|g ?cr|mmol|[hl]pf|campo|kg|100 ?(?:wbc|leu))/i;

export const couldBeReal = ({
  conversion,
  siValue,
  comparator,
}: Pick<Result, 'conversion' | 'siValue' | 'comparator'>): boolean =>
  isPlausible(conversion.series, siValue) ||
  (comparator === '<' && isPlausible(conversion.series, siValue * 10));

/** How strange a reading is: by its range, which is the same for the sick and the well, else by its value. */
function rate(result: Result): number {
  const { range, conversion, value } = result;
  const byValue = value ? measureOddness(value, conversion) : 1;
  return (
    (range.printed
      ? measureRangeOddness(range, conversion) *
        byValue ** 0.1 *
        (range.refLow ? measureOddness(range.refLow, conversion) ** 0.1 : 1)
      : byValue) * (couldBeReal(result) ? 1 : 1000)
  );
}

export function resolveMeasure(
  finding: Finding,
  measure: Measure,
  conventions: Conventions
): Result | null {
  const { identity } = finding;
  const { comparator, figure } = measure.value;
  const readings = readFigure(figure, conventions.mark);
  if (!identity || !readings.length) return null;

  const build = (
    { code, unit, conversion }: UnitChoice,
    unitSource: Result['unitSource']
  ): Result => {
    const range = chooseRange(
      measure.ranges,
      unitSource === 'printed' ? unit : null,
      conversion,
      conventions
    );
    const real = readings.filter(value =>
      couldBeReal({ conversion, comparator, siValue: toSi(value, conversion) })
    );
    const end = range.refHigh ?? range.refLow;
    // Where the report's own mark is no guide, a range is: the two readings are a thousand times apart.
    if (!conventions.mark && end)
      real.sort((a, b) => Math.abs(Math.log(a / end)) - Math.abs(Math.log(b / end)));
    const value = real[0] ?? readings[0] ?? 0;
    const otherReading = conventions.mark || end ? null : (real[1] ?? null);
    return {
      code,
      value,
      comparator,
      unit,
      conversion,
      siValue: toSi(value, conversion),
      range,
      unitSource,
      otherReading,
      identity,
      finding,
      measure,
    };
  };
  const rank = (choices: UnitChoice[], source: Result['unitSource']): Result[] =>
    choices.map(choice => build(choice, source)).sort((a, b) => rate(a) - rate(b));

  const units = measure.units.map(({ text }) => text);
  const [printed] = rank(
    units.map(unit => fitUnit(identity, unit)).find(choices => choices.length) ?? [],
    'printed'
  );
  const isScanned = measure.entry.line.source === 'ocr';
  if (printed && rate(printed) < FOREIGN_RANGE) return printed;
  const [mended] = rank(
    units.flatMap(unit =>
      isScanned || !printed || !couldBeReal(printed) ? listLookalikes(identity, unit) : []
    ),
    'mended'
  );
  if (mended && rate(mended) < (printed ? 3 : FOREIGN_RANGE)) return mended;
  if (printed) return printed;
  // A sound unit of another kind means another quantity under the same name.
  if (units.some(unit => parseUnit(unit).length || NOT_BLOOD.test(unit))) return null;

  const [best, ...others] = rank(listPossibleUnits(identity, readings), 'inferred');
  if (!best) return null;
  const isOnlyFit =
    rate(best) < 2 &&
    others.every(
      other =>
        (other.code === best.code && other.siValue === best.siValue) || rate(other) > 2 * rate(best)
    );
  const isKnown = best.code === 'EGFR' || (best.range.printed && !units.length);
  return isOnlyFit && isKnown ? best : { ...best, unitSource: 'guessed' };
}
