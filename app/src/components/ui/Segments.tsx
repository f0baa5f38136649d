import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import type { Choice } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches a whole view. */
export function Segments<Value>({ choices, value: chosen, onChange }: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {choices.map(({ value, label }) => (
        <Touchable
          key={label}
          role="tab"
          aria-selected={value === chosen}
          onPress={() => onChange(value)}
          style={[styles.segment, value === chosen && styles.chosen]}
        >
          <Text step="strong" color={value === chosen ? 'onPrimary' : 'secondary'} align="center">
            {label}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  segment: { flex: 1, borderRadius: radius.pill },
  chosen: { backgroundColor: colors.primary },
});
