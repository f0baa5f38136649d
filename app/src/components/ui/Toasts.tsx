import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig, type ToastConfigParams } from 'react-native-toast-message';

import { colors } from '../../theme/colors';
import { GUTTER, radius, shadows } from '../../theme/shape';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

function drawToast({ type, text1, isVisible }: ToastConfigParams<unknown>): ReactElement | null {
  if (!text1) return null;
  return (
    <Row aria-hidden={!isVisible} gap={10} style={styles.toast}>
      <Icon name={type === 'error' ? 'alert-circle' : 'check-circle'} color="highlight" />
      <Text step="strong" color="onPrimary">
        {text1}
      </Text>
    </Row>
  );
}

const LOOKS: ToastConfig = { success: drawToast, error: drawToast };

/** Where `showToast` draws: under the header, so that the way back stays in reach. */
export function Toasts(): ReactElement {
  return <Toast config={LOOKS} topOffset={useSafeAreaInsets().top + 64} />;
}

const styles = StyleSheet.create({
  toast: {
    marginHorizontal: GUTTER,
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: radius.card,
    // Keeps it apart from the navy block that tops many screens.
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.heading,
    boxShadow: shadows.floating,
  },
});
