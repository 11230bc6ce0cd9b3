import type { SeriesCode } from '../catalogue';
import type { RANGE_SOURCES } from './sources';

export const CYCLE_PHASES = ['follicular', 'midcycle', 'luteal', 'postmenopausal'] as const;
export type CyclePhase = (typeof CYCLE_PHASES)[number];

/** Inclusive limits; null where there is none. */
export type Bounds = [low: number | null, high: number | null];

/** A default adult range in SI units, for results whose laboratory printed none. */
export interface CatalogueRange {
  sex?: 'female' | 'male';
  ages?: Bounds;
  condition?: 'fasting' | 'morning' | CyclePhase;
  ref: Bounds;
  optimal?: Bounds;
  /** The id of the evidence behind the optimal band. */
  optimalSource?: string;
  source: keyof typeof RANGE_SOURCES;
}

export type RangeTable = Partial<Record<SeriesCode, CatalogueRange[]>>;
