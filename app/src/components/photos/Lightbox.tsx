import type { ReactElement, ReactNode } from 'react';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCloseWhenCovered } from '../../hooks/useCloseWhenCovered';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { GUTTER } from '../../theme/shape';
import { IconButton } from '../ui/IconButton';
import { Row, Stack } from '../ui/Stack';
import { Text } from '../ui/Text';

interface Props {
  title: string;
  children: ReactNode;
  /** Centred under the content. */
  controls: ReactNode;
  onClose(): void;
}

/** A dark frame over the whole screen, for a picture. Open for as long as it is mounted. */
export function Lightbox({ title, children, controls, onClose }: Props): ReactElement {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  useCloseWhenCovered(onClose);
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.frame, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={styles.header}>
          <Text grow role="heading" step="cardTitle" color="onPrimary">
            {title}
          </Text>
          <IconButton icon="close" tone="primary" label={t('common.close')} onPress={onClose} />
        </Row>
        <Stack grow>{children}</Stack>
        <Row gap={24} style={styles.controls}>
          {controls}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.heading },
  header: { minHeight: 64, paddingHorizontal: GUTTER },
  controls: { minHeight: 64, justifyContent: 'center', paddingVertical: 16 },
});
