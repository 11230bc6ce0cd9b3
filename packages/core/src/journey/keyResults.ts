import { averageWearables, formatMetric, METRIC_LABELS } from '../body';
import { addDays } from '../dates';
import type { Domain } from '../knowledge';
import type { WearableMetric } from '../wearables';
import { measureProgress, trackMarkers } from './markerResults';
import type { Situation } from './situation';
import type { Cycle, Feeling } from './types';
import type { KeyResult } from './viewTypes';

const BASELINE_DAYS = 28;
const NO_READING = '—';

/** Modest aims of our own. None goes past the level at which its guideline or study levels off. */
const WEARABLE_AIMS: Record<WearableMetric, { from: (baseline: number) => number; basis: string }> =
  {
    steps: {
      from: steps => Math.max(steps, Math.min(Math.round(steps / 100) * 100 + 1500, 10_000)),
      basis:
        'Our own aim: 1,500 more steps a day, up to the 10,000 at which the benefit levels off.',
    },
    sleepMin: {
      from: minutes => Math.max(minutes, Math.min(minutes + 30, 450)),
      basis: 'Our own aim: half an hour more a night, up to seven and a half hours.',
    },
    restingHr: {
      from: pulse => Math.min(pulse, Math.max(pulse - 2, 55)),
      basis: 'Our own aim: two beats lower, and not below 55.',
    },
    hrvMs: { from: hrv => hrv, basis: 'Our own aim: to stay at your usual level or above it.' },
  };

const METRIC_ORDER: Record<Domain, WearableMetric[]> = {
  cardiometabolic: ['steps', 'restingHr', 'sleepMin', 'hrvMs'],
  fitness: ['steps', 'restingHr', 'sleepMin', 'hrvMs'],
  inflammation: ['sleepMin', 'steps', 'restingHr', 'hrvMs'],
  nutrients: ['sleepMin', 'steps', 'restingHr', 'hrvMs'],
  sleep_recovery: ['sleepMin', 'hrvMs', 'restingHr', 'steps'],
};

type Figures = Pick<KeyResult, 'baseline' | 'target' | 'current'>;

function present(
  { baseline, target, current }: Figures,
  format: (value: number) => string,
  lowerIsBetter = false
): Figures & Pick<KeyResult, 'shown' | 'progress' | 'change'> {
  const show = (value: number | null) => (value === null ? NO_READING : format(value));
  const reached = current !== null && (lowerIsBetter ? current <= target : current >= target);
  return {
    baseline,
    target,
    current,
    change: null,
    progress: reached ? 1 : measureProgress(baseline, target, current),
    shown: { baseline: show(baseline), target: show(target), current: show(current) },
  };
}

function trackWearable({ startsOn, focus }: Cycle, { member, wearables }: Situation): KeyResult[] {
  const days = member.wearables ?? [];
  const before = averageWearables(days, addDays(startsOn, -BASELINE_DAYS), addDays(startsOn, -1));
  const firstDay = days.find(({ date }) => date >= startsOn)?.date ?? startsOn;
  const early = averageWearables(days, firstDay, addDays(firstDay, 6));
  const metric = METRIC_ORDER[focus.domain].find(
    candidate => before[candidate] ?? early[candidate]
  );
  const start = metric && (before[metric] ?? early[metric]);
  if (!metric || !start) return [];
  const baseline = Math.round(start.average);
  const recent = wearables?.recent[metric];
  const { from, basis } = WEARABLE_AIMS[metric];
  const figures = {
    baseline,
    target: from(baseline),
    current: recent ? Math.round(recent.average) : null,
  };
  return [
    {
      kind: 'wearable',
      metric,
      name: METRIC_LABELS[metric],
      basis,
      ...present(figures, value => formatMetric(metric, value), metric === 'restingHr'),
      standing: recent
        ? `The average of ${recent.days} of the last seven days.`
        : 'No reading in the last seven days.',
    },
  ];
}

const GOOD_RATING = 4;

function trackFeeling({ focus, checkIns }: Cycle): KeyResult {
  const metric: Feeling = focus.domain === 'sleep_recovery' ? 'sleep' : 'energy';
  const baseline = checkIns[0]?.[metric] ?? null;
  const target =
    baseline === null ? GOOD_RATING : Math.max(baseline, Math.min(baseline + 2, GOOD_RATING));
  return {
    kind: 'feeling',
    metric,
    name: metric === 'sleep' ? 'How you sleep' : 'Energy',
    ...present(
      { baseline, target, current: checkIns.at(-1)?.[metric] ?? null },
      value => `${value} of 5`
    ),
    standing:
      baseline === null ? 'Your first check-in sets the baseline.' : 'From your latest check-in.',
    basis: 'Our own aim: up to two points better, towards 4 of 5.',
  };
}

/** Worked out afresh each time, so they follow new tests, corrections, wearable days and check-ins. */
export function trackKeyResults(cycle: Cycle, situation: Situation): KeyResult[] {
  return [
    ...trackMarkers(cycle, situation),
    ...trackWearable(cycle, situation),
    trackFeeling(cycle),
  ];
}
