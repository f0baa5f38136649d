import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Icon } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** The round mark alone. Whatever holds it is the checkbox. */
export function Tick({ isOn }: { isOn: boolean }): ReactElement {
  return (
    <Icon
      name={isOn ? 'check-circle' : 'checkbox-blank-circle-outline'}
      size={24}
      color={isOn ? 'control' : 'outline'}
    />
  );
}

interface ToggleProps {
  label: string;
  isOn: boolean;
  onChange(isOn: boolean): void;
  disabled?: boolean;
}

export function TickRow({ label, isOn, onChange, disabled }: ToggleProps): ReactElement {
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onChange(!isOn)}
    >
      <Row gap={12}>
        <Tick isOn={isOn} />
        <Text grow>{label}</Text>
      </Row>
    </Touchable>
  );
}

export function SwitchRow(props: ToggleProps & { hint?: string }): ReactElement {
  const { label, hint, isOn } = props;
  return (
    <Touchable
      role="switch"
      aria-label={label}
      accessibilityHint={hint}
      aria-checked={isOn}
      disabled={props.disabled}
      onPress={() => props.onChange(!isOn)}
    >
      <Row gap={16}>
        <Stack grow gap={2}>
          <Text step="strong">{label}</Text>
          {hint !== undefined && <Text step="caption">{hint}</Text>}
        </Stack>
        <View style={[styles.track, isOn && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.control },
  thumb: { width: 20, height: 20, borderRadius: radius.pill, backgroundColor: colors.card },
});
