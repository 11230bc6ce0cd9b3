import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';

import { PALETTE, RADIUS } from '@/constants';

import { ROUTE_HEIGHT, RouteSketch, spanRoute, type RouteProps } from './RouteSketch';

export function RouteMap({ lines }: RouteProps): ReactNode {
  const points = lines.flat();
  // Without a key, Android's map ends the app.
  if (!points.length || (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey))
    return <RouteSketch lines={lines} />;
  const [[longitude, longitudeDelta], [latitude, latitudeDelta]] = [
    spanRoute(points, 0),
    spanRoute(points, 1),
  ];
  return (
    <MapView
      aria-label="Your route"
      style={styles.map}
      region={{ latitude, longitude, latitudeDelta, longitudeDelta }}
      userInterfaceStyle="dark"
    >
      {lines.map((line, index) => (
        <Polyline
          key={index}
          coordinates={line.map(([x, y]) => ({ longitude: x, latitude: y }))}
          strokeColor={PALETTE.mint}
          strokeWidth={4}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: ROUTE_HEIGHT, borderRadius: RADIUS.card } });
