import type { Sex } from '../account';
import { addDays, daysBetween, type Day } from '../dates';
import type { Bounds, SeriesCode } from '../markers';
import {
  isOutOfRange,
  judgeChange,
  type Change,
  type InterpretedTest,
  type Result,
} from '../results';
import type { ComparedMarker, Comparison, Outcome } from './types';

function distanceFrom([low, high]: Bounds, value: number): number {
  return Math.max(0, (low ?? 0) - value, value - (high ?? Infinity));
}

function outcomeOf(before: Result, after: Result, { verdict }: Change): Outcome {
  if (verdict === 'within_noise') return 'unchanged';
  if (before.siValue === after.siValue && before.comparator === after.comparator)
    return 'unchanged';
  if (verdict === 'unknown') {
    // With no figure for the noise, only entering or leaving the range counts.
    if (!before.flag || !after.flag || isOutOfRange(before) === isOutOfRange(after))
      return 'unknown';
    const sameRange = String(before.range.ref) === String(after.range.ref);
    if (!sameRange || before.comparator || after.comparator) return 'unknown';
    return isOutOfRange(after) ? 'worse' : 'better';
  }
  if (after.critical && !before.critical) return 'worse';
  if (isOutOfRange(before) && isOutOfRange(after) && before.flag !== after.flag) return 'moved';
  // Both against the later range, so that a change of laboratory is not taken for a change in health.
  const band = after.range.optimal ?? after.range.ref;
  const gain = distanceFrom(band, before.siValue) - distanceFrom(band, after.siValue);
  if (gain === 0) return 'moved';
  return gain > 0 ? 'better' : 'worse';
}

const OUTCOME_ORDER: Outcome[] = ['worse', 'better', 'moved', 'unknown', 'unchanged'];

/** Two tests side by side, in the order of their draws whichever is passed first. */
export function compareTests(
  one: InterpretedTest,
  other: InterpretedTest,
  sex: Sex | null
): Comparison {
  const [first, second] = one.drawnAt <= other.drawnAt ? [one, other] : [other, one];
  const earlier = new Map<SeriesCode, Result>(first.results.map(result => [result.series, result]));
  const markers = second.results.flatMap((after): ComparedMarker[] => {
    const before = earlier.get(after.series);
    if (!before) return [];
    const change = judgeChange(
      after.series,
      { ...before, drawnAt: first.drawnAt },
      { ...after, drawnAt: second.drawnAt },
      sex
    );
    return [
      { series: after.series, before, after, change, outcome: outcomeOf(before, after, change) },
    ];
  });
  return {
    before: { id: first.id, drawnAt: first.drawnAt },
    after: { id: second.id, drawnAt: second.drawnAt },
    markers: markers.sort(
      (a, b) => OUTCOME_ORDER.indexOf(a.outcome) - OUTCOME_ORDER.indexOf(b.outcome)
    ),
  };
}

const YEAR_SLACK_DAYS = 183;

/** The test drawn nearest to a year before `drawnAt`, if one is within six months of that. */
export function findYearEarlier<Test extends { drawnAt: Day }>(
  tests: Test[],
  drawnAt: Day
): Test | undefined {
  const gap = (test: Test) => Math.abs(daysBetween(test.drawnAt, addDays(drawnAt, -365)));
  return tests.filter(test => gap(test) < YEAR_SLACK_DAYS).sort((a, b) => gap(a) - gap(b))[0];
}
