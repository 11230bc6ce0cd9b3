import type { Day } from '../dates';
import type { ActionId, Domain } from '../knowledge';
import type { SeriesCode } from '../markers';

export const BARRIERS = [
  'time',
  'forgot',
  'too_hard',
  'disliked',
  'side_effects',
  'ill_or_away',
] as const;
export type Barrier = (typeof BARRIERS)[number];

export const FEELINGS = ['mood', 'energy', 'sleep'] as const;
export type Feeling = (typeof FEELINGS)[number];

/** An action in a plan, at one of its steps. */
export interface Slot {
  id: ActionId;
  step: number;
}

export interface Effort {
  id: ActionId;
  done: number;
  planned: number;
  barrier: Barrier | null;
}

export interface CheckIn extends Record<Feeling, number> {
  weekNo: number;
  filledOn: Day;
  efforts: Effort[];
  note: string | null;
  /** What changed in the plan, or why nothing did. */
  summary: string;
}

export type ChangeKind =
  'lightened' | 'raised' | 'swapped' | 'dropped' | 'stopped' | 'excluded' | 'undone';

export interface PlanChange {
  /** Counts from 1 within a cycle. */
  id: number;
  weekNo: number;
  on: Day;
  kind: ChangeKind;
  cause: 'check_in' | 'member' | 'safety';
  from: Slot | null;
  to: Slot | null;
  reason: string;
  undone: boolean;
}

/** The days from `from` up to, but without, `to` do not count. */
export interface Pause {
  from: Day;
  to: Day | null;
}

/** All that the calendar needs, so that the app can tell the week without a connection. */
export interface Timeline {
  startsOn: Day;
  pauses: Pause[];
  abandonedOn: Day | null;
  /** Misses before this week no longer count towards asking about a pause. */
  freshStartWeek: number;
  checkIns: Pick<CheckIn, 'weekNo'>[];
  ticks: Record<Day, ActionId[]>;
}

export interface Focus {
  domain: Domain;
  basis: 'results' | 'tie' | 'all_optimal' | 'no_test';
  /** Whether a goal of the profile named this domain. */
  byGoal: boolean;
  markers: SeriesCode[];
}

/** One 12-week cycle, as it is stored. */
export interface Cycle extends Timeline {
  number: number;
  focus: Focus;
  /** The tests that the member had at the start, which give the baselines. */
  baselineTestIds: string[];
  firstPlan: Slot[];
  plan: Slot[];
  changes: PlanChange[];
  /** By week. */
  checkIns: CheckIn[];
  /** What caused side effects, in this cycle or an earlier one. It never returns. */
  harmful: ActionId[];
  /** What was disliked. It is offered only when nothing else is left. */
  disliked: ActionId[];
}

export type CycleStatus = 'active' | 'paused' | 'completed' | 'abandoned';
