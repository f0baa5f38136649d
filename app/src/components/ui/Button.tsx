import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { useBusyPress } from '../../hooks/useBusyPress';
import { useIsOnline } from '../../hooks/useIsOnline';
import { type Color, colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const INKS = {
  primary: 'onPrimary',
  secondary: 'primary',
  outlined: 'primary',
  plain: 'primary',
  destructive: 'danger',
} as const satisfies Record<string, Color>;

export interface ButtonProps {
  label: string;
  /** If it gives a promise, the button shows a spinner until that settles, and toasts a failure. */
  onPress(): unknown;
  look?: keyof typeof INKS;
  /** `bar` for action bars, sheets and dialogs, `pill` in content, `small` in cards. */
  size?: 'bar' | 'pill' | 'small';
  icon?: IconName;
  disabled?: boolean;
  /** Its work was started some other way. */
  isBusy?: boolean;
  /** Disabled while offline. */
  needsNetwork?: boolean;
  /** Shares a row equally with its neighbours. */
  grow?: boolean;
  /** For a screen reader, where the label alone does not say what it acts on. */
  spokenLabel?: string;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, look = 'primary', size = 'bar', icon } = props;
  const own = useBusyPress(props.onPress);
  const isBusy = own.isBusy || props.isBusy;
  const isOnline = useIsOnline();
  return (
    <Touchable
      aria-label={props.spokenLabel ?? label}
      aria-busy={isBusy}
      disabled={props.disabled || (props.needsNetwork && !isOnline)}
      onPress={() => !isBusy && own.press()}
      style={[styles.button, styles[look], styles[size], props.grow && styles.grow]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors[INKS[look]]} />
      ) : (
        <>
          {icon && <Icon name={icon} size={size === 'small' ? 16 : 20} color={INKS[look]} />}
          <Text step={size === 'small' ? 'strong' : 'cardTitle'} color={INKS[look]} align="center">
            {label}
          </Text>
        </>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', gap: 8, paddingVertical: 6 },
  grow: { flex: 1 },

  primary: { backgroundColor: colors.primary },
  secondary: { backgroundColor: colors.field },
  outlined: { borderWidth: 1, borderColor: colors.hairline },
  plain: {},
  destructive: { borderWidth: 1.5, borderColor: colors.dangerSoft },

  bar: { minHeight: 52, borderRadius: radius.card, paddingHorizontal: 12 },
  pill: { minHeight: 48, borderRadius: radius.pill, paddingHorizontal: 24 },
  small: { borderRadius: radius.pill, paddingHorizontal: 16 },
});
