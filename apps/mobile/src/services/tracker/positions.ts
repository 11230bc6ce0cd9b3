import {
  Accuracy,
  ActivityType,
  hasStartedLocationUpdatesAsync,
  startLocationUpdatesAsync,
  stopLocationUpdatesAsync,
  type LocationObject,
} from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { AppState } from 'react-native';

import { toFix } from './location';
import type { FixListener } from './types';

const TASK = 'vena.tracker';
let listener: FixListener | undefined;

/** Call while the bundle loads: the system delivers positions with no screen mounted. */
export function receiveFixes(onFixes: FixListener): void {
  listener = onFixes;
  defineTask<{ locations: LocationObject[] }>(TASK, async ({ data, error }) => {
    if (!error) await listener?.(data.locations.map(toFix));
  });
}

/** Started in the foreground, this goes on behind a locked screen with "while in use" permission. */
export async function startTracking(onFixes: FixListener): Promise<void> {
  listener = onFixes;
  // Android refuses to start the service again from the background.
  if (AppState.currentState !== 'active' && (await hasStartedLocationUpdatesAsync(TASK))) return;
  await startLocationUpdatesAsync(TASK, {
    accuracy: Accuracy.BestForNavigation,
    activityType: ActivityType.Fitness,
    timeInterval: 1000,
    distanceInterval: 0,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: {
      notificationTitle: 'Vena is tracking your workout',
      notificationBody: 'Open Vena to pause or finish.',
      killServiceOnDestroy: false,
    },
  });
}

export async function stopTracking(): Promise<void> {
  if (await hasStartedLocationUpdatesAsync(TASK)) await stopLocationUpdatesAsync(TASK);
}
