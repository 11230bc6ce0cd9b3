import type { MarkerPoint } from '../body';
import { MARKERS, type SeriesCode } from '../markers';
import { isAbove, isBelow, presentResult, type InterpretedTest, type Result } from '../results';
import type { UnitSystem } from '../units';

export type Side = 'low' | 'high';
export type LatestResults = Map<SeriesCode, MarkerPoint>;

/** The most recent result of every series. Tests come oldest first. */
export function findLatestResults(tests: InterpretedTest[]): LatestResults {
  const latest: LatestResults = new Map();
  for (const { id, drawnAt, results } of [...tests].reverse())
    for (const result of results)
      if (!latest.has(result.series)) latest.set(result.series, { ...result, testId: id, drawnAt });
  return latest;
}

/** The side on which a result is out of range or past a guideline's threshold. */
export function sideOfRange(result: Result | undefined): Side | null {
  if (result?.flag === 'low' || result?.flag === 'high') return result.flag;
  return result?.guideline?.direction ?? null;
}

/** The side on which a result is known to miss its optimal band. `CRP <5` is not known to. */
export function sideOfOptimal(result: Result | undefined): Side | null {
  const side = sideOfRange(result);
  if (side || result?.flag !== 'normal' || !result.range.optimal) return side;
  const reading = { value: result.siValue, comparator: result.comparator };
  if (isBelow(reading, result.range.optimal[0])) return 'low';
  return isAbove(reading, result.range.optimal[1]) ? 'high' : null;
}

/** A marker's name as it reads inside a sentence: "ferritin", "vitamin D", "LDL cholesterol". */
export function nameInSentence(series: SeriesCode): string {
  return MARKERS[series].name.replace(/^(?!Apo|Pheno)[A-Z](?=[a-z]{2})/, first =>
    first.toLowerCase()
  );
}

export function joinWithAnd(parts: string[]): string {
  return parts.length < 2
    ? parts.join('')
    : `${parts.slice(0, -1).join(', ')} and ${parts.at(-1) ?? ''}`;
}

function describeStanding(result: Result): string {
  const side = sideOfOptimal(result);
  if (!side) return '';
  if (result.flag === side) return ` (${side})`;
  return ` (${side === 'high' ? 'above' : 'below'} the ${result.guideline ? 'guideline limit' : 'optimal band'})`;
}

/** "Your LDL cholesterol is 4.2 mmol/L (high) and ApoB is 1.2 g/L (high)." */
export function describeResults(results: Result[], units: UnitSystem | null): string {
  const parts = results.map(
    result =>
      `${nameInSentence(result.series)} is ${presentResult(result, units ?? 'si').text}${describeStanding(result)}`
  );
  return `Your ${joinWithAnd(parts)}.`;
}
