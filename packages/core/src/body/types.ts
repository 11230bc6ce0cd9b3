import type { Day } from '../dates';
import type { Offer } from '../knowledge';
import type { SeriesCode } from '../markers';
import type {
  Change,
  ChangeVerdict,
  DrawContext,
  Result,
  TestSource,
  TestStatus,
} from '../results';
import type { WearableMetric } from '../wearables';

/** One result in its series. */
export interface MarkerPoint extends Result {
  testId: string;
  drawnAt: Day;
}

/** As much of a point as a chart draws. */
export type BriefPoint = Pick<
  MarkerPoint,
  'testId' | 'drawnAt' | 'siValue' | 'comparator' | 'flag' | 'critical' | 'guideline'
>;

export interface MarkerSummary {
  series: SeriesCode;
  latest: MarkerPoint;
  /** The last few points, oldest first and ending with the latest, so that a chart works offline. */
  recent: BriefPoint[];
  /** The latest against the one before; null with a single result. */
  change: Change | null;
}

export interface TestSummary {
  id: string;
  drawnAt: Day;
  source: TestSource;
  status: TestStatus;
  /** Counts of measured results. */
  results: number;
  optimal: number;
  flagged: number;
  critical: number;
}

export interface MetricAverage {
  average: number;
  /** How many days had a reading. */
  days: number;
}

export type WearableAverages = Record<WearableMetric, MetricAverage | null>;

export interface WearablePanel {
  /** The last seven days. */
  recent: WearableAverages;
  /** The member's own norm: the 60 days before those. */
  baseline: WearableAverages;
}

/** What `GET /me/body` returns. Its size does not grow with the member's history. */
export interface BodyOverview {
  /** The latest result of every series, most urgent first. */
  markers: MarkerSummary[];
  testCount: number;
  /** The most recent tests, newest first. */
  tests: TestSummary[];
  /** Null without the wearables consent. */
  wearables: WearablePanel | null;
}

export interface HistoryPoint
  extends BriefPoint, Pick<MarkerPoint, 'value' | 'unit' | 'calculated'> {
  /** Against the point before; absent on the first. */
  change?: ChangeVerdict;
}

/** A series in full: the part of `GET /me/markers/:code` that follows from tests alone. */
export interface MarkerHistory {
  series: SeriesCode;
  /** Oldest first. */
  points: HistoryPoint[];
  latest: MarkerPoint | null;
  /** The latest draw's context. */
  context: DrawContext | null;
  /** Compares the last two points. */
  change: ChangeVerdict;
  changeDetail: Change | null;
}

/** What `GET /me/markers/:code` returns. */
export interface MarkerDetail extends MarkerHistory {
  /** The 14 days before each of the latest draws that has any wearable data, newest first. */
  beforeDraws: { drawnAt: Day; averages: WearableAverages }[];
  /** The related actions that are allowed for this member. */
  actions: Offer[];
}

export type Outcome = 'better' | 'worse' | 'unchanged' | 'moved' | 'unknown';

export interface ComparedMarker {
  series: SeriesCode;
  before: Result;
  after: Result;
  change: Change;
  /** `moved` is a real change that is neither better nor worse, such as one inside the optimal band. */
  outcome: Outcome;
}

export interface Comparison {
  before: { id: string; drawnAt: Day };
  after: { id: string; drawnAt: Day };
  /** The series that both tests hold: worse first, then better. */
  markers: ComparedMarker[];
}
