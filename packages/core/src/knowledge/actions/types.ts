import type { SeriesCode } from '../../markers';
import type { WearableMetric } from '../../wearables';
import type { Caution } from '../cautions';
import type { Domain } from '../domains';
import type { EvidenceId } from '../evidence';

export interface Step {
  dose: string;
  perWeek: number;
}

/** A marker that an action moves. A size is given only where the source confirms one. */
export interface MarkerEffect {
  series: SeriesCode;
  direction: 'lowers' | 'raises';
  /** In SI units, at the standard step. */
  amount?: number;
  percent?: number;
}

export interface ActionFacts {
  title: string;
  kind: 'food' | 'supplement' | 'training' | 'routine' | 'medical';
  /** The Journey domains that it serves. A medical action has none: it is no weekly habit. */
  domains: Domain[];
  how: string;
  /** Smallest, easier, standard and harder. A medical action has one step only. */
  steps: [Step, Step, Step, Step] | [Step];
  /** What to expect, in words for the member. */
  expected: string;
  evidenceId: EvidenceId;
  effects: MarkerEffect[];
  metrics?: WearableMetric[];
  excludedBy: Caution[];
  /** Actions of one family overlap, so a member is offered one of them. */
  family?: string;
  /** Minutes that it takes on a day, to choose a quicker action for someone short of time. */
  minutes: number;
  /** For a supplement: the amount in every step, and the tolerable upper intake, in µg a day. */
  intake?: { micrograms: number; upperLimit: number };
  /** Matches a habit's name that amounts to this action. */
  words?: RegExp;
}

type Rung = [dose: string, perWeek: number];

export function ladder(...rungs: [Rung, Rung, Rung, Rung]): [Step, Step, Step, Step] {
  return rungs.map(([dose, perWeek]) => ({ dose, perWeek })) as [Step, Step, Step, Step];
}

/** A ladder whose dose stays the same, and whose days a week rise. */
export function byDays(
  dose: string,
  days: [number, number, number, number]
): [Step, Step, Step, Step] {
  return ladder([dose, days[0]], [dose, days[1]], [dose, days[2]], [dose, days[3]]);
}

export function lowers(
  series: SeriesCode,
  size: Pick<MarkerEffect, 'amount' | 'percent'> = {}
): MarkerEffect {
  return { series, direction: 'lowers', ...size };
}

export function raises(
  series: SeriesCode,
  size: Pick<MarkerEffect, 'amount' | 'percent'> = {}
): MarkerEffect {
  return { series, direction: 'raises', ...size };
}
