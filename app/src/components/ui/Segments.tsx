import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { CountBadge } from './Badge';
import type { Choice } from './Chips';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface Props<Value> {
  /** A count is drawn beside the label, and its hint says it to a screen reader. */
  choices: (Choice<Value> & { count?: number; hint?: string })[];
  value: Value;
  onChange(value: Value): void;
}

/** Switches a whole view. */
export function Segments<Value>({ choices, value: chosen, onChange }: Props<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {choices.map(({ value, label, count = 0, hint }) => (
        <Touchable
          key={label}
          role="tab"
          aria-label={label}
          accessibilityHint={hint}
          aria-selected={value === chosen}
          onPress={() => onChange(value)}
          style={[styles.segment, value === chosen && styles.chosen]}
        >
          <Text step="strong" color={value === chosen ? 'onPrimary' : 'secondary'} align="center">
            {label}
          </Text>
          <CountBadge count={count} />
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
  segment: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.primary },
});
