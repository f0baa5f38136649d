import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useBusyPress } from '../../hooks/useBusyPress';
import type { Tone } from '../../theme/colors';
import { TOUCH_TARGET } from '../../theme/shape';
import { CountBadge } from './Badge';
import { Icon, IconDisc, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface Props {
  icon: IconName;
  label: string;
  onPress(): unknown;
  /** Draws the icon on a disc. */
  tone?: Tone;
  /** Drawn on its corner. The label must say it too. */
  count?: number;
  disabled?: boolean;
}

export function IconButton({ icon, label, onPress, tone, count, disabled }: Props): ReactElement {
  const { isBusy, press } = useBusyPress(onPress);
  return (
    <Touchable
      aria-label={label}
      disabled={disabled || isBusy}
      onPress={press}
      style={styles.button}
    >
      {tone ? (
        <IconDisc name={icon} size={TOUCH_TARGET} tone={tone} />
      ) : (
        <Icon name={icon} size={24} color="heading" />
      )}
      {count !== undefined && (
        <View aria-hidden style={tone ? styles.discCorner : styles.iconCorner}>
          <CountBadge count={count} />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center' },
  discCorner: { position: 'absolute', top: -4, right: -4 },
  iconCorner: { position: 'absolute', top: 0, right: 0 },
});
