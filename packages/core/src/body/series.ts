import type { Sex } from '../account';
import type { SeriesCode } from '../markers';
import {
  byUrgency,
  judgeChange,
  needsAttention,
  type Change,
  type InterpretedTest,
} from '../results';
import type { BriefPoint, MarkerHistory, MarkerPoint, MarkerSummary, TestSummary } from './types';

/**
 * Every series of these tests, oldest point first. The same result saved twice for one day, as when
 * a report is uploaded again, is one point.
 */
export function collectSeries(tests: InterpretedTest[]): Map<SeriesCode, MarkerPoint[]> {
  const all = new Map<SeriesCode, MarkerPoint[]>();
  for (const { id, drawnAt, results } of [...tests].sort((a, b) =>
    a.drawnAt.localeCompare(b.drawnAt)
  )) {
    for (const result of results) {
      const points = all.get(result.series) ?? [];
      const point = { testId: id, drawnAt, ...result };
      const last = points.at(-1);
      const sameDay = last?.drawnAt === drawnAt;
      if (sameDay && point.calculated && !last.calculated) continue;
      if (sameDay && ((last.calculated && !point.calculated) || isRepeat(last, point)))
        points.pop();
      points.push(point);
      all.set(result.series, points);
    }
  }
  return all;
}

/** Within 1%, which allows for a report that prints one result in two rounded units. */
function isRepeat(a: MarkerPoint, b: MarkerPoint): boolean {
  return (
    a.comparator === b.comparator &&
    a.flag === b.flag &&
    Math.abs(a.siValue - b.siValue) <= 0.01 * a.siValue
  );
}

function changeAt(points: MarkerPoint[], index: number, sex: Sex | null): Change | null {
  const [before, after] = [points[index - 1], points[index]];
  return before && after ? judgeChange(after.series, before, after, sex) : null;
}

function abridge({
  testId,
  drawnAt,
  siValue,
  comparator,
  flag,
  critical,
  guideline,
}: MarkerPoint): BriefPoint {
  return { testId, drawnAt, siValue, comparator, flag, critical, guideline };
}

const RECENT_POINTS = 6;

export function summariseMarkers(
  all: Map<SeriesCode, MarkerPoint[]>,
  sex: Sex | null
): MarkerSummary[] {
  return [...all]
    .flatMap(([series, points]) => {
      const latest = points.at(-1);
      const recent = points.slice(-RECENT_POINTS).map(abridge);
      return latest
        ? { series, latest, recent, change: changeAt(points, points.length - 1, sex) }
        : [];
    })
    .sort((a, b) => byUrgency(a.latest, b.latest));
}

export function traceHistory(
  series: SeriesCode,
  points: MarkerPoint[],
  tests: InterpretedTest[],
  sex: Sex | null
): MarkerHistory {
  const latest = points.at(-1) ?? null;
  const changeDetail = changeAt(points, points.length - 1, sex);
  return {
    series,
    points: points.map((point, index) => ({
      value: point.value,
      ...abridge(point),
      unit: point.unit,
      calculated: point.calculated,
      change: changeAt(points, index, sex)?.verdict,
    })),
    latest,
    context: tests.find(test => test.id === latest?.testId)?.context ?? null,
    change: changeDetail?.verdict ?? 'unknown',
    changeDetail,
  };
}

export function summariseTest(
  test: InterpretedTest & Pick<TestSummary, 'source' | 'status'>
): TestSummary {
  const measured = test.results.filter(result => !result.calculated);
  return {
    id: test.id,
    drawnAt: test.drawnAt,
    source: test.source,
    status: test.status,
    results: measured.length + test.others.length,
    optimal: measured.filter(result => result.flag === 'optimal').length,
    flagged:
      measured.filter(needsAttention).length + test.others.filter(other => other.flag).length,
    critical: measured.filter(result => result.critical).length,
  };
}
