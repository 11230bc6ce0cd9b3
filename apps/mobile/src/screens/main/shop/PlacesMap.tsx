import Constants from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

import { RADIUS } from '@/constants';

import { frame, MAP_HEIGHT, type PlacesMapProps } from './placesMapProps';

export function PlacesMap({ places, here, onPick }: PlacesMapProps): ReactNode {
  // Without a key, Android's map ends the app.
  if (Platform.OS === 'android' && !Constants.expoConfig?.extra?.hasMapsKey) return null;
  return (
    <MapView
      style={styles.map}
      region={frame({ places, here })}
      showsUserLocation={here !== null}
      userInterfaceStyle="dark"
    >
      {places.map(place => (
        <Marker
          key={place.id}
          coordinate={{ latitude: place.lat, longitude: place.lng }}
          title={place.name}
          description="Choose a time"
          onCalloutPress={() => onPick(place)}
        />
      ))}
    </MapView>
  );
}

const styles = StyleSheet.create({ map: { height: MAP_HEIGHT, borderRadius: RADIUS.card } });
