import { MARKERS, type SeriesCode } from '../../markers';
import type { MemberRecord } from '../../member';
import { criticalAdvice, isAbove, isBelow, type InterpretedTest, type Result } from '../../results';
import { describeResults, sideOfRange } from '../latest';
import { NUTRITION_PATTERNS } from './nutrition';
import { ORGAN_PATTERNS } from './organs';
import { URGENCIES, type Findings, type Pattern } from './types';

export type { Pattern, Urgency } from './types';

export const PATTERN_RULES = [...NUTRITION_PATTERNS, ...ORGAN_PATTERNS];

function examine(test: InterpretedTest, results: Map<SeriesCode, Result>): Findings {
  const compare = (holds: typeof isAbove) => (series: SeriesCode, limit: number) => {
    const result = results.get(series);
    return (
      result !== undefined && holds({ value: result.siValue, comparator: result.comparator }, limit)
    );
  };
  return {
    context: test.context,
    low: series => sideOfRange(results.get(series)) === 'low',
    high: series => sideOfRange(results.get(series)) === 'high',
    inRange: series =>
      Boolean(results.get(series)?.flag) && sideOfRange(results.get(series)) === null,
    below: compare(isBelow),
    above: compare(isAbove),
    pastGuideline: series => results.get(series)?.guideline !== undefined,
  };
}

/** What a test's results can mean together. Critical values come first, and no milder pattern names them. */
export function findPatterns(
  test: InterpretedTest,
  { profile, today }: Pick<MemberRecord, 'profile' | 'today'>
): Pattern[] {
  const results = new Map(test.results.map(result => [result.series, result]));
  const findings = examine(test, results);
  const critical = test.results
    .filter(result => result.critical)
    .map((result): Pattern => ({
      id: `critical_${result.series}`,
      title: `${MARKERS[result.series].name} is at a critical level`,
      urgency: 'critical',
      markers: [result.series],
      text: describeResults([result], profile.units),
      advice: criticalAdvice(test.drawnAt, today),
      evidenceId: null,
    }));
  const others = PATTERN_RULES.filter(rule => rule.holds(findings)).flatMap(
    ({ id, title, urgency, markers, meaning, advice, evidenceId }) => {
      const named = markers.flatMap(series => results.get(series) ?? []);
      if (named.some(result => result.critical)) return [];
      return {
        id,
        title,
        urgency,
        markers: named.map(result => result.series),
        text: `${describeResults(named, profile.units)} ${meaning}`,
        advice,
        evidenceId,
      };
    }
  );
  return [...critical, ...others].sort(
    (a, b) => URGENCIES.indexOf(a.urgency) - URGENCIES.indexOf(b.urgency)
  );
}
