import type { WearablePanel } from '../body';
import type { ActionId, Domain, Offer } from '../knowledge';
import type { SeriesCode } from '../markers';
import type { ChangeVerdict, Flag } from '../results';
import type { EmergencyAdvice } from '../safety';
import type { ChangeKind, CheckIn, CycleStatus, PlanChange, Timeline } from './types';

export interface ActionView extends Offer {
  id: ActionId;
  /** "3 times a week" */
  frequency: string;
  why: string;
  /** The DOI where there is one, else an address. */
  evidenceRef: string;
}

export interface PlannedAction extends ActionView {
  /** Counts from 0; the ladder lists every step in words. */
  step: number;
  ladder: string[];
  alternatives: ActionView[];
}

export interface KeyResult {
  kind: 'marker' | 'wearable' | 'feeling';
  /** A marker's code, a wearable metric or a feeling. */
  metric: string;
  name: string;
  /** A marker's are in SI units. Null until there is a reading. */
  baseline: number | null;
  target: number;
  current: number | null;
  /** The same three in the member's units. */
  shown: { baseline: string; target: string; current: string };
  /** From 0 at the baseline to 1 at the target. */
  progress: number;
  /** For a marker with a second result: whether the change is beyond noise. */
  change: ChangeVerdict | null;
  /** Where it stands, in words. */
  standing: string;
  /** Where the target comes from. */
  basis: string;
}

export interface ChangeView extends Pick<
  PlanChange,
  'id' | 'weekNo' | 'on' | 'cause' | 'reason' | 'undone'
> {
  kind: ChangeKind;
  /** The action as it was before the change. */
  actionId: ActionId;
  title: string;
  /** What the plan asks for now. */
  detail: string;
  canUndo: boolean;
}

export interface FocusView {
  focusDomain: Domain;
  focusName: string;
  focusReason: string;
  focusMarkers: { series: SeriesCode; name: string; value: string; flag: Flag | null }[];
}

/** The cycle that starting now would give. */
export interface Proposal extends FocusView {
  actions: ActionView[];
  /** Titles of the actions carried over from the last cycle. */
  kept: string[];
}

export interface CycleSummary {
  text: string;
  stuck: { title: string; percent: number }[];
  moved: string[];
}

export interface CycleView extends Timeline, FocusView {
  number: number;
  status: CycleStatus;
  week: number;
  checkedIn: boolean;
  actions: PlannedAction[];
  keyResults: KeyResult[];
  checkIns: CheckIn[];
  /** Newest first. */
  changes: ChangeView[];
  wearables: WearablePanel | null;
  /** True while a marker's Key Result waits for a late second result. */
  needsRetest: boolean;
  /** A gentle pointer to help, after weeks of low mood. */
  support: string | null;
  /** These two are present once the cycle has ended. */
  summary: CycleSummary | null;
  next: Proposal | null;
}

/** What `GET /me/journey` returns. */
export type JourneyView = CycleView | { status: 'none'; next: Proposal };

/** What `POST /me/journey/check-ins` returns. */
export interface CheckInOutcome {
  summary: string;
  changes: ChangeView[];
  support: string | null;
  emergency: EmergencyAdvice | null;
}
