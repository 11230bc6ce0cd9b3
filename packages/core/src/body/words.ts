import { formatDay, type Day } from '../dates';
import { MARKERS } from '../markers';
import {
  FLAG_NAMES,
  formatNumber,
  isOutOfRange,
  needsAttention,
  presentResult,
  type AppliedRange,
  type ChangeVerdict,
  type DrawContext,
  type PresentedResult,
  type Result,
} from '../results';
import type { UnitSystem } from '../units';
import type { WearableMetric } from '../wearables';
import type {
  BriefPoint,
  HistoryPoint,
  MarkerPoint,
  MarkerSummary,
  TestSummary,
  WearablePanel,
} from './types';

/** "Dec ’26". */
export function formatMonth(day: Day): string {
  return formatDay(day).replace(/^\d+ (\w+) \d\d/, '$1 ’');
}

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

export type Judgement = Pick<Result, 'flag'> & Partial<Pick<Result, 'critical' | 'guideline'>>;

/** A result's status in a word or two. A lenient printed range never makes a dangerous value read "Normal". */
export function nameStatus(result: Judgement): string {
  const { flag, critical, guideline } = result;
  if (critical) return isOutOfRange(result) ? `Critically ${flag}` : 'Critical';
  if (guideline && !isOutOfRange(result))
    return guideline.direction === 'low' ? 'Below guideline' : 'Above guideline';
  return flag ? FLAG_NAMES[flag] : 'No range';
}

/** An earlier point of the latest result's series. A brief one has lost its printed form, and is rounded. */
export function presentPoint(
  point: BriefPoint | HistoryPoint,
  latest: MarkerPoint,
  system: UnitSystem
): PresentedResult {
  return presentResult(
    point.testId === latest.testId ? latest : { ...latest, calculated: true, ...point },
    system
  );
}

export interface Step {
  /** Null where the text gives no difference. */
  direction: 'Up' | 'Down' | null;
  text: string;
}

/** The latest result against the one before, in a few words. Only a real change gets a bare difference. */
export function describeStep(
  { latest, recent, change }: MarkerSummary,
  system: UnitSystem
): Step | null {
  const before = recent.at(-2);
  if (!before || !change) return null;
  const was = presentPoint(before, latest, system).value;
  const month = formatMonth(before.drawnAt);
  if (change.verdict === 'unknown') return { direction: null, text: `Was ${was} in ${month}` };
  const difference = Number(presentResult(latest, system).value) - Number(was);
  if (difference === 0) return { direction: null, text: `Same as in ${month}` };
  const size = formatNumber(Math.abs(difference));
  return {
    direction: difference > 0 ? 'Up' : 'Down',
    text: change.verdict === 'within_noise' ? `${size}, within noise` : `${size} since ${month}`,
  };
}

export function describeRangeSource({ source, citation }: AppliedRange): string {
  if (source === 'lab')
    return 'The reference range is your laboratory’s, as printed on the report.';
  if (source === 'none') return 'No reference range applies, so this result has no status.';
  return `No range came with this result, so Vena’s adult range is used. Source: ${citation ?? 'the catalogue'}.`;
}

export type Counts = Pick<TestSummary, 'results' | 'optimal' | 'flagged'>;

export function countResults(results: Result[]): Counts {
  return {
    results: results.length,
    optimal: results.filter(({ flag }) => flag === 'optimal').length,
    flagged: results.filter(needsAttention).length,
  };
}

/** So that "none flagged" is not read as "all is well" where results could not be judged, as in pregnancy. */
export function describeUnjudged(results: Result[]): string | null {
  const names = results
    .filter(result => !result.flag && !result.calculated && !needsAttention(result))
    .map(({ series }) => MARKERS[series].name);
  return names.length
    ? `No range applies to ${names.join(', ')}, so Vena cannot say whether ${names.length > 1 ? 'these are' : 'it is'} in range. Open a result to see why.`
    : null;
}

export function describeCounts({ results, optimal, flagged }: Counts): string {
  return `${flagged || 'None'} flagged · ${optimal} of ${results} optimal`;
}

/** What the member noted about a draw, and what is assumed where they noted nothing. */
export function describeContext(context: DrawContext): string {
  const notes = [
    context.fasted === null ? 'Fasting (assumed)' : context.fasted ? 'Fasting' : 'Not fasting',
    context.morning === null
      ? 'in the morning (assumed)'
      : context.morning
        ? 'in the morning'
        : 'later in the day',
    context.hardTraining && 'after hard training',
    context.illness && 'during or after an illness',
    context.biotin && 'taking biotin',
    context.creatine && 'taking creatine',
    context.pregnant && 'pregnant',
    context.cyclePhase &&
      (context.cyclePhase === 'postmenopausal'
        ? 'after the menopause'
        : `${context.cyclePhase} phase`),
  ];
  return `${notes.filter(Boolean).join(', ')}.`;
}

export const METRIC_LABELS: Record<WearableMetric, string> = {
  sleepMin: 'Sleep',
  hrvMs: 'HRV',
  restingHr: 'Resting pulse',
  steps: 'Steps',
};

export function formatMetric(metric: WearableMetric, amount: number): string {
  const whole = Math.round(amount);
  if (metric === 'sleepMin')
    return whole < 60 ? `${whole}m` : `${Math.floor(whole / 60)}h ${whole % 60}m`;
  if (metric === 'steps') return whole.toLocaleString('en-GB');
  return `${whole} ${metric === 'hrvMs' ? 'ms' : 'bpm'}`;
}

export const CHANGE_NAMES: Record<ChangeVerdict, string> = {
  real_rise: 'Real rise',
  real_fall: 'Real fall',
  within_noise: 'Within noise',
  unknown: 'Change unknown',
};

export function describeUsual({ baseline }: WearablePanel, metric: WearableMetric): string {
  const usual = baseline[metric];
  return usual ? `Usually ${formatMetric(metric, usual.average)}` : 'No baseline yet';
}
