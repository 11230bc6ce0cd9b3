import type { WearableDayInput } from './schemas';
import { WEARABLE_METRICS, type WearableDay } from './types';

/**
 * A new reading replaces the old one, and a metric left out stays. Null clears a reading only for
 * the source that the day has, so that a watch with no figure does not erase one typed by hand.
 * Returns null when the day has no reading left.
 */
export function mergeWearableDay(
  old: WearableDay | undefined,
  input: WearableDayInput
): WearableDay | null {
  const { date, source } = input;
  const day: WearableDay = {
    date,
    sleepMin: null,
    hrvMs: null,
    restingHr: null,
    steps: null,
    ...old,
    source,
  };
  for (const metric of WEARABLE_METRICS) {
    const value = input[metric];
    if (value != null || (value === null && old?.source === source)) day[metric] = value;
  }
  // The source says which measure of HRV this is, so it stays with the HRV.
  if (old && day.hrvMs !== null && input.hrvMs == null) day.source = old.source;
  return WEARABLE_METRICS.some(metric => day[metric] !== null) ? day : null;
}
