import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { GUTTER, radius } from '../../theme/shape';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
}

interface ChipProps {
  label: string;
  isChosen: boolean;
  onPress(): void;
  role?: 'radio' | 'checkbox';
  /** Follows the label. */
  icon?: IconName;
  spokenLabel?: string;
}

export function Chip(props: ChipProps): ReactElement {
  const { label, isChosen, role = 'radio', icon } = props;
  const ink = isChosen ? 'onPrimary' : 'secondary';
  return (
    <Touchable
      role={role}
      aria-label={props.spokenLabel ?? label}
      aria-checked={isChosen}
      onPress={props.onPress}
    >
      <View style={[styles.chip, isChosen && styles.chosen]}>
        <Text step="small" color={ink}>
          {label}
        </Text>
        {icon && <Icon name={icon} size={14} color={ink} />}
      </View>
    </Touchable>
  );
}

interface ChipsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  choices: Choice<Value>[];
  value: Value;
  onChange(value: Value): void;
  /** One line that scrolls out to the screen's edges. Otherwise the chips wrap. */
  scrolls?: boolean;
}

/** One choice out of a few. */
export function Chips<Value>(props: ChipsProps<Value>): ReactElement {
  const group = (
    <View
      role="radiogroup"
      aria-label={props.label}
      style={[styles.group, props.scrolls ? styles.line : styles.wrapping]}
    >
      {props.choices.map(({ value, label }) => (
        <Chip
          key={label}
          label={label}
          isChosen={value === props.value}
          onPress={() => props.onChange(value)}
        />
      ))}
    </View>
  );
  if (!props.scrolls) return group;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    minHeight: 36,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    backgroundColor: colors.field,
  },
  chosen: { backgroundColor: colors.primary },
  group: { flexDirection: 'row', columnGap: 8 },
  wrapping: { flexWrap: 'wrap' },
  line: { paddingHorizontal: GUTTER },
  scroller: { flexGrow: 0, marginHorizontal: -GUTTER },
});
