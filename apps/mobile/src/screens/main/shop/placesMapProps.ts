import type { Position } from '@/services/device/position';
import type { Location } from '@vena/core/shop';

export interface PlacesMapProps {
  places: Location[];
  here: Position | null;
  onPick: (place: Location) => void;
}

export const MAP_HEIGHT = 190;
const LEAST_SPAN = 0.02;
const MARGIN = 1.3;

/** A region that holds every point, in the shape that react-native-maps takes. */
export function frame({
  places,
  here,
}: Omit<PlacesMapProps, 'onPick'>): Record<
  'latitude' | 'longitude' | 'latitudeDelta' | 'longitudeDelta',
  number
> {
  const along = (axis: keyof Position): [number, number] => {
    const values = [...places, ...(here ? [here] : [])].map(point => point[axis]);
    const [low, high] = [Math.min(...values), Math.max(...values)];
    return [(low + high) / 2, Math.max(LEAST_SPAN, (high - low) * MARGIN)];
  };
  const [[latitude, latitudeDelta], [longitude, longitudeDelta]] = [along('lat'), along('lng')];
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
