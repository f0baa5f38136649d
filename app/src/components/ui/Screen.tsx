import type { ReactElement, ReactNode } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { recheckConnection } from '../../api/connection';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { Banner } from './Banner';

interface Props {
  header: ReactNode;
  children: ReactNode;
  /** Shrinks the screen above the keyboard, for one that ends in a composer. A `Form` needs none. */
  hasComposer?: boolean;
}

/** The frame of every screen: the safe area, the header and the Offline banner. */
export function Screen({ header, children, hasComposer }: Props): ReactElement {
  const { t } = useWords();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const isOnline = useIsOnline();

  const screen = (
    <View style={[styles.screen, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      <StatusBar barStyle="dark-content" />
      {header}
      {!isOnline && (
        <Banner
          icon="cloud-off-outline"
          message={t('common.offline')}
          onRetry={recheckConnection}
        />
      )}
      {children}
    </View>
  );
  if (!hasComposer) return screen;
  return (
    // The keyboard covers the home bar, whose room the composer has already left.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      {screen}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
});
