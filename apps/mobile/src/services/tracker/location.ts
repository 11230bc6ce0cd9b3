import {
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
  type LocationObject,
  type LocationPermissionResponse,
} from 'expo-location';

import type { Fix } from '@vena/core/tracker';

export type LocationAccess = 'granted' | 'unasked' | 'denied';

/** An approximate position, which both systems offer, is too coarse to measure a route. */
function readAnswer({ granted, status, android, ios }: LocationPermissionResponse): LocationAccess {
  if (granted)
    return android?.accuracy === 'coarse' || ios?.accuracy === 'reduced' ? 'denied' : 'granted';
  return (status as string) === 'undetermined' ? 'unasked' : 'denied';
}

export async function getLocationAccess(): Promise<LocationAccess> {
  return readAnswer(await getForegroundPermissionsAsync());
}

export async function askForLocation(): Promise<LocationAccess> {
  return readAnswer(await requestForegroundPermissionsAsync());
}

export function toFix({
  coords,
  timestamp,
}: {
  coords: Pick<LocationObject['coords'], 'longitude' | 'latitude' | 'accuracy'>;
  timestamp: number;
}): Fix {
  return { at: [coords.longitude, coords.latitude], time: timestamp, accuracyM: coords.accuracy };
}
