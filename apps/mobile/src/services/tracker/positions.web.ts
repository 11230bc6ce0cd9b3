import { toFix } from './location';
import type { FixListener } from './types';

let watch: number | undefined;

/** A browser reports positions only while the page is in front. */
export async function startTracking(onFixes: FixListener): Promise<void> {
  await stopTracking();
  watch = navigator.geolocation.watchPosition(position => void onFixes([toFix(position)]), null, {
    enableHighAccuracy: true,
  });
}

export function stopTracking(): Promise<void> {
  if (watch !== undefined) navigator.geolocation.clearWatch(watch);
  watch = undefined;
  return Promise.resolve();
}
