import { type ReactElement, useState } from 'react';
import { Modal, StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { GUTTER } from '../../theme/shape';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Photo } from './Photo';
import { Zoomable } from './Zoomable';

interface Props {
  urls: string[];
  startAt?: number;
  isConfidential?: boolean;
  onClose(): void;
}

/** Shows photos full screen, to pinch, double-tap and swipe. Open for as long as it is mounted. */
export function PhotoViewer({ urls, startAt = 0, isConfidential, onClose }: Props): ReactElement {
  const { t } = useWords();
  const { top, bottom } = useSafeAreaInsets();
  const [index, setIndex] = useState(startAt);
  const url = urls[index];
  const place = { number: index + 1, total: urls.length };

  function turn(step: number): void {
    if (urls[index + step]) setIndex(index + step);
  }

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <StatusBar barStyle="light-content" />
      {/* On Android a modal is a window of its own, outside the app's gesture root. */}
      <GestureHandlerRootView style={[styles.viewer, { paddingTop: top, paddingBottom: bottom }]}>
        <Row style={[styles.bar, styles.top]}>
          <IconButton icon="close" tone="primary" label={t('common.close')} onPress={onClose} />
        </Row>
        {url !== undefined && (
          <Zoomable key={url} onSwipe={turn}>
            <Photo
              url={url}
              size="full"
              fit="contain"
              label={t('photos.position', place)}
              isConfidential={isConfidential}
              style={styles.viewer}
            />
          </Zoomable>
        )}
        <Row spread style={styles.bar}>
          {urls.length > 1 && (
            <>
              <IconButton
                icon="chevron-left"
                tone="primary"
                label={t('photos.previous')}
                disabled={place.number === 1}
                onPress={() => turn(-1)}
              />
              <Text step="strong" color="onPrimary">
                {place.number} / {place.total}
              </Text>
              <IconButton
                icon="chevron-right"
                tone="primary"
                label={t('photos.next')}
                disabled={place.number === place.total}
                onPress={() => turn(1)}
              />
            </>
          )}
        </Row>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: colors.heading },
  bar: { minHeight: 64, paddingHorizontal: GUTTER },
  top: { justifyContent: 'flex-end' },
});
