import {
  Accuracy,
  getCurrentPositionAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

export interface Position {
  lat: number;
  lng: number;
}

/** Asks for permission if need be. Null if it is refused, or the device has no fix. */
export async function findPosition(): Promise<Position | null> {
  try {
    if (!(await requestForegroundPermissionsAsync()).granted) return null;
    const { coords } = await getCurrentPositionAsync({ accuracy: Accuracy.Balanced });
    return { lat: coords.latitude, lng: coords.longitude };
  } catch {
    return null;
  }
}
