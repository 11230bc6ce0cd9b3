import { collectSeries, type MarkerPoint } from '../body';
import { formatDay } from '../dates';
import {
  ACTIONS,
  ACUTE_CRP,
  DOMAIN_MARKERS,
  effectOn,
  EVIDENCE,
  findHelped,
  sideOfOptimal,
  sideOfRange,
  type Action,
} from '../knowledge';
import { MARKERS } from '../markers';
import { formatAmount, judgeChange, noiseAround, presentResult } from '../results';
import type { Situation } from './situation';
import type { Cycle } from './types';
import type { KeyResult } from './viewTypes';

const MAX_MARKER_RESULTS = 2;

interface Aim {
  target: number;
  basis: string;
  /** Lower ranks are shown first. */
  rank: number;
}

export function measureProgress(
  baseline: number | null,
  target: number,
  current: number | null
): number {
  if (baseline === null || current === null || target === baseline) return 0;
  return Math.max(0, Math.min(1, (current - baseline) / (target - baseline)));
}

/** The largest single effect in the plan: trials do not show that effects add up. */
function findLargestEffect(
  baseline: MarkerPoint,
  actions: Action[]
): { action: Action; size: number } | undefined {
  return actions
    .filter(action => findHelped(action, [baseline]).length > 0)
    .map(action => {
      const { amount = 0, percent = 0 } = effectOn(action, baseline.series) ?? {};
      return { action, size: amount + (baseline.siValue * percent) / 100 };
    })
    .filter(({ size }) => size > 0)
    .sort((a, b) => b.size - a.size)[0];
}

function aimFor(baseline: MarkerPoint, actions: Action[], { member }: Situation): Aim | null {
  const { series, siValue, range } = baseline;
  const side = sideOfOptimal(baseline);
  if (!side)
    return baseline.flag === 'optimal'
      ? {
          target: siValue,
          basis: 'It is optimal already, so the aim is to keep it there.',
          rank: 4,
        }
      : null;
  const end = side === 'high' ? 1 : 0;
  const sign = side === 'high' ? -1 : 1;
  const edge = (range.optimal ?? range.ref)[end] ?? null;
  const capped = (target: number) =>
    edge !== null && sign * (edge - siValue) > 0 && sign * (target - edge) > 0 ? edge : target;
  const urgency = sideOfRange(baseline) ? 0 : 1;
  const effect = findLargestEffect(baseline, actions);
  if (effect) {
    const { title, evidenceId, kind } = effect.action;
    const source = kind === 'medical' ? 'iron prescribed by a doctor' : `“${title}”`;
    return {
      target: capped(siValue + sign * effect.size),
      basis: `The target follows the average effect of ${source} (${EVIDENCE[evidenceId].citation}).`,
      rank: urgency,
    };
  }
  const beyondNoise = noiseAround(series, siValue, member.profile.sex)?.[1 - end];
  if (beyondNoise == null || !actions.some(action => effectOn(action, series))) return null;
  return {
    target: capped(beyondNoise),
    basis:
      'We have no trial figure for this plan, so the target is the optimal band or the smallest change beyond noise, whichever is nearer.',
    rank: 2 + urgency,
  };
}

function report(
  baseline: MarkerPoint,
  current: MarkerPoint,
  { target, basis }: Aim,
  { member: { profile } }: Situation
): KeyResult {
  const { series } = baseline;
  const units = profile.units ?? 'si';
  const change = current === baseline ? null : judgeChange(series, baseline, current, profile.sex);
  const hidden =
    target !== baseline.siValue &&
    judgeChange(series, baseline, { ...baseline, siValue: target }, profile.sex).verdict ===
      'within_noise';
  const held = target === baseline.siValue && current.flag === 'optimal';
  return {
    kind: 'marker',
    metric: series,
    name: MARKERS[series].name,
    baseline: baseline.siValue,
    target: Number(target.toPrecision(4)),
    current: current.siValue,
    shown: {
      baseline: presentResult(baseline, units).text,
      target: formatAmount(series, target, units),
      current: presentResult(current, units).text,
    },
    progress: held ? 1 : measureProgress(baseline.siValue, target, current.siValue),
    change: change?.verdict ?? null,
    standing:
      change?.text ?? `Measured on ${formatDay(baseline.drawnAt)}. It updates with your next test.`,
    basis: hidden ? `${basis} One retest cannot tell a change this small from noise.` : basis,
  };
}

/** Up to two markers, from the latest result at the start, or from the first one since. */
export function trackMarkers(cycle: Cycle, situation: Situation): KeyResult[] {
  const all = collectSeries(situation.member.tests);
  const actions = [...cycle.firstPlan.map(({ id }) => ACTIONS[id]), ACTIONS.ask_about_iron];
  const focused = DOMAIN_MARKERS[cycle.focus.domain];
  const moved = cycle.firstPlan.flatMap(({ id }) =>
    ACTIONS[id].effects.map(({ series }) => series)
  );
  const aims = [...new Set([...focused, ...moved])]
    .flatMap(series => {
      const points = all.get(series) ?? [];
      const baseline =
        points.filter(({ testId }) => cycle.baselineTestIds.includes(testId)).at(-1) ?? points[0];
      const current = points.at(-1);
      if (
        !baseline ||
        !current ||
        baseline.critical ||
        baseline.comparator ||
        (series === 'CRP' && baseline.siValue > ACUTE_CRP)
      )
        return [];
      const aim = aimFor(baseline, actions, situation);
      return aim
        ? { baseline, current, aim, order: aim.rank + (focused.includes(series) ? 0 : 2.5) }
        : [];
    })
    .sort((a, b) => a.order - b.order);
  // Total cholesterol would only repeat what LDL says.
  const moving = aims.filter(
    ({ aim, baseline }) =>
      aim.target !== baseline.siValue && !(baseline.series === 'CHOL' && all.has('LDL'))
  );
  return (moving.length > 0 ? moving.slice(0, MAX_MARKER_RESULTS) : aims.slice(0, 1)).map(
    ({ baseline, current, aim }) => report(baseline, current, aim, situation)
  );
}
