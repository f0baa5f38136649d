import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';

/** Two towers side by side, drawn on a grid of 32. */
export function BrandMark({ size }: { size: number }): ReactElement {
  const unit = size / 32;
  const tile = { width: size, height: size, borderRadius: 9 * unit, paddingBottom: 7 * unit };
  return (
    <View style={[styles.tile, tile, { gap: 2 * unit }]}>
      <Tower floors={3} unit={unit} />
      <Tower floors={2} unit={unit} />
    </View>
  );
}

function Tower({ floors, unit }: { floors: number; unit: number }): ReactElement {
  const body = {
    width: 8 * unit,
    height: (6 + 4 * floors) * unit,
    padding: 2 * unit,
    paddingTop: 3 * unit,
    gap: 2.5 * unit,
    borderRadius: 2 * unit,
  };
  return (
    <View style={[styles.tower, body]}>
      {Array.from({ length: floors }, (_, floor) => (
        <View key={floor} style={[styles.window, { height: 1.5 * unit, borderRadius: unit }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'center',
    backgroundColor: colors.accent,
  },
  tower: { backgroundColor: colors.heading },
  window: { backgroundColor: colors.accent },
});
