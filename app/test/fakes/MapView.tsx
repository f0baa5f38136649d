import { act, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent } from 'react';
import { Pressable, View } from 'react-native';

/** Shows exactly its focus, and its markers as plain views. */
export function FakeMapView({ markers, ...map }) {
  const settle = useEffectEvent((visible) => map.onSettle?.(visible));
  useEffect(() => void settle(map.focus), [map.focus]);

  return (
    <View testID="map" {...map}>
      {markers.map(({ id, label, view, onPress }) => (
        <Pressable key={id} role={onPress ? 'button' : 'img'} aria-label={label} onPress={onPress}>
          {view}
        </Pressable>
      ))}
    </View>
  );
}

/** The `focus` and `circle` of the map on the screen. */
export const shownMap = () => screen.getByTestId('map').props;

export const tapMap = ({ lat, lng }) => act(async () => shownMap().onPick(lat, lng));
