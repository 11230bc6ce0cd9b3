import type { Day } from '../dates';

/** A supplement, way of eating or kind of training that the member kept up for a period. */
export interface Habit {
  id: string;
  kind: 'supplement' | 'diet' | 'training' | 'fasting' | 'other';
  /** In the member's own words. */
  name: string;
  /** The action of the library that it amounts to, if any. */
  actionId: string | null;
  startsOn: Day;
  endsOn: Day | null;
}
