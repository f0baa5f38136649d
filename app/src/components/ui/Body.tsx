import type { ReactElement, ReactNode } from 'react';
import { RefreshControl, ScrollView, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBusyPress } from '../../hooks/useBusyPress';
import { GUTTER } from '../../theme/shape';

interface Props {
  children: ReactNode;
  gap?: number;
  /** Offers pull to refresh. */
  onRefresh?(): Promise<unknown>;
}

/** The margins of scrolling content, whose end clears the home bar. */
export function useContentStyle(gap: number): ViewStyle {
  const { bottom } = useSafeAreaInsets();
  return {
    flexGrow: 1,
    gap,
    paddingHorizontal: GUTTER,
    paddingTop: 12,
    paddingBottom: 32 + bottom,
  };
}

/** A screen's scrolling content. */
export function Body({ children, gap = 16, onRefresh }: Props): ReactElement {
  const { isBusy, press } = useBusyPress(() => onRefresh?.());
  return (
    <ScrollView
      contentContainerStyle={useContentStyle(gap)}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl refreshing={isBusy} onRefresh={press} />}
    >
      {children}
    </ScrollView>
  );
}
