import type { AptFields } from '@naranhi/domain/requests/apartment';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MapFrame } from '../map/MapFrame';
import { usePlaceScene } from './usePlaceScene';

/** A still picture of a request's place, which scrolls with the page. */
export function PlaceMap({ place }: { place: AptFields }): ReactElement {
  const scene = usePlaceScene(place, place.radiusKm);
  return (
    <View style={styles.still}>
      <MapFrame {...scene} />
    </View>
  );
}

const styles = StyleSheet.create({
  still: { pointerEvents: 'none' },
});
