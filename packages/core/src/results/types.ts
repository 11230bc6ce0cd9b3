import type { Day } from '../dates';
import type { Bounds, CyclePhase, MarkerCode, ResultCode, SeriesCode } from '../markers';

export const COMPARATORS = ['<', '>'] as const;
export type Comparator = (typeof COMPARATORS)[number];
export type Flag = 'low' | 'optimal' | 'normal' | 'high';

/** A result as the laboratory printed it. The range is in the printed unit. */
export interface PrintedResult<Code extends ResultCode = MarkerCode> {
  markerCode: Code;
  value: number;
  unit: string;
  comparator: Comparator | null;
  refLow: number | null;
  refHigh: number | null;
}

/** A result from outside the catalogue: kept as printed, and not interpreted. */
export interface OtherResult {
  name: string;
  value: string;
  unit: string | null;
  range: string | null;
  /** The laboratory's own flag. */
  flag: 'low' | 'high' | 'abnormal' | null;
}

/** What the member noted about a draw. Null is "not said": we take it as fasting and in the morning. */
export interface DrawContext {
  fasted: boolean | null;
  morning: boolean | null;
  hardTraining: boolean;
  illness: boolean;
  biotin: boolean;
  creatine: boolean;
  cyclePhase: CyclePhase | null;
  pregnant: boolean;
}

export const UNSTATED_CONTEXT: DrawContext = {
  fasted: null,
  morning: null,
  hardTraining: false,
  illness: false,
  biotin: false,
  creatine: false,
  cyclePhase: null,
  pregnant: false,
};

/** Everything that is stored of a test's content. Flags are derived from it and the profile. */
export interface PrintedTest {
  drawnAt: Day;
  context: DrawContext;
  results: PrintedResult[];
  others: OtherResult[];
}

/** Who was tested, as of the draw. */
export interface Subject {
  sex: 'female' | 'male' | null;
  age: number | null;
  context: DrawContext;
}

/** The limits that a result was judged against, in SI units. */
export interface AppliedRange {
  source: 'lab' | 'catalogue' | 'none';
  ref: Bounds;
  /** Null where no band has a source, and the reference range serves as the optimal one. */
  optimal: Bounds | null;
  /** Who published a catalogue range. */
  citation?: string;
  /** Present when several ranges could apply; `ref` then spans them all. */
  candidates?: { label: string; ref: Bounds }[];
  /** What was assumed, or why no range applies, in words for the member. */
  note?: string;
}

/** A guideline's disease threshold that a result has passed, whatever range was printed. */
export interface GuidelineNote {
  direction: 'low' | 'high';
  text: string;
  evidenceId: string;
}

export interface Result extends PrintedResult<ResultCode> {
  series: SeriesCode;
  /** In `MARKERS[series].siUnit`. */
  siValue: number;
  /** Null where no range applies. */
  flag: Flag | null;
  critical: boolean;
  calculated: boolean;
  range: AppliedRange;
  guideline?: GuidelineNote;
}

/** A test with its results judged, and its calculated results added. */
export interface InterpretedTest extends Omit<PrintedTest, 'results'> {
  id: string;
  results: Result[];
}

export type TestSource = 'lab' | 'upload';
export type TestStatus = 'pending' | 'resulted' | 'in_review' | 'reviewed';
export type ChangeVerdict = 'real_rise' | 'real_fall' | 'within_noise' | 'unknown';
