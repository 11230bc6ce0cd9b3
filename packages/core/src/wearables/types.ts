import type { Day } from '../dates';

export const WEARABLE_METRICS = ['sleepMin', 'hrvMs', 'restingHr', 'steps'] as const;
export type WearableMetric = (typeof WEARABLE_METRICS)[number];

/** A metric that was not recorded is null, never 0. */
export interface WearableDay extends Record<WearableMetric, number | null> {
  date: Day;
  /** Such as `manual`, `healthkit` (HRV as SDNN) or `health_connect` (HRV as RMSSD). */
  source: string;
}
