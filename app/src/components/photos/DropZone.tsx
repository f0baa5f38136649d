import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useBusyPress } from '../../hooks/useBusyPress';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { IconDisc, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: IconName;
  title: string;
  hint: string;
  /** If it gives a promise, a failure is toasted. */
  onPress(): unknown;
  disabled?: boolean;
}

/** The dashed area that asks for a photo. */
export function DropZone({ icon, title, hint, onPress, disabled }: Props): ReactElement {
  const { press } = useBusyPress(onPress);
  return (
    <Touchable
      aria-label={title}
      accessibilityHint={hint}
      disabled={disabled}
      onPress={press}
      style={styles.zone}
    >
      <IconDisc name={icon} size={56} tone="success" />
      <Text step="strong" align="center" style={styles.title}>
        {title}
      </Text>
      <Text aria-hidden step="caption" align="center">
        {hint}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  zone: {
    alignItems: 'center',
    gap: 4,
    padding: 24,
    borderRadius: radius.section,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.outline,
    backgroundColor: colors.panel,
  },
  title: { marginTop: 8 },
});
