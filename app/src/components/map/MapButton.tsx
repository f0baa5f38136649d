import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useBusyPress } from '../../hooks/useBusyPress';
import { colors } from '../../theme/colors';
import { radius, shadows } from '../../theme/shape';
import { Icon, type IconName } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
}

/** Floats in the lower right corner of a `MapFrame`. */
export function MapButton({ icon, label, onPress }: Props): ReactElement {
  const { isBusy, press } = useBusyPress(onPress);
  return (
    <Touchable aria-label={label} aria-busy={isBusy} onPress={press} style={styles.button}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.control} />
      ) : (
        <Icon name={icon} size={22} color="control" />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: 12,
    bottom: 12,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.card,
    boxShadow: shadows.floating,
  },
});
