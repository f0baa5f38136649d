import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '../../theme/colors';
import { GUTTER } from '../../theme/shape';
import { Stack } from './Stack';

/** Holds a screen's main buttons, and any notice about them. Put it after the scrolling content. */
export function ActionBar({ children }: { children: ReactNode }): ReactElement {
  const { bottom } = useSafeAreaInsets();
  return <Stack style={[styles.bar, { paddingBottom: bottom + 12 }]}>{children}</Stack>;
}

const styles = StyleSheet.create({
  bar: {
    paddingTop: 12,
    paddingHorizontal: GUTTER,
    borderTopWidth: 1,
    borderTopColor: colors.field,
    backgroundColor: colors.card,
  },
});
