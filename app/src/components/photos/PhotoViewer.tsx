import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { IconButton } from '../ui/IconButton';
import { Lightbox } from './Lightbox';
import { Photo } from './Photo';
import { Zoomable } from './Zoomable';

interface Props {
  urls: string[];
  startAt?: number;
  /** Shown in place of the photo's number. */
  title?: string;
  isConfidential?: boolean;
  onClose(): void;
}

/** Shows photos full screen, to pinch, double-tap and swipe. Open for as long as it is mounted. */
export function PhotoViewer({ urls, startAt = 0, ...props }: Props): ReactElement {
  const { t } = useWords();
  const [index, setIndex] = useState(startAt);
  const url = urls[index];
  const title = props.title ?? t('photos.position', { number: index + 1, total: urls.length });

  function turn(step: number): void {
    if (urls[index + step]) setIndex(index + step);
  }

  const arrows = (
    <>
      <IconButton
        icon="chevron-left"
        tone="primary"
        label={t('photos.previous')}
        disabled={index === 0}
        onPress={() => turn(-1)}
      />
      <IconButton
        icon="chevron-right"
        tone="primary"
        label={t('photos.next')}
        disabled={index === urls.length - 1}
        onPress={() => turn(1)}
      />
    </>
  );

  return (
    <Lightbox title={title} controls={urls.length > 1 && arrows} onClose={props.onClose}>
      {url !== undefined && (
        <Zoomable key={url} onSwipe={turn}>
          <Photo
            url={url}
            size="full"
            fit="contain"
            label={title}
            isConfidential={props.isConfidential}
            style={styles.photo}
          />
        </Zoomable>
      )}
    </Lightbox>
  );
}

const styles = StyleSheet.create({
  photo: { flex: 1, backgroundColor: colors.heading },
});
