import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { useWords } from '../../i18n/words';
import { GUTTER, radius } from '../../theme/shape';
import { Photo } from '../photos/Photo';
import { PhotoViewer } from '../photos/PhotoViewer';
import { Badge } from '../ui/Badge';
import { Row } from '../ui/Stack';
import { Touchable } from '../ui/Touchable';

const GAP = 8;

/** A post's photos, with the next one peeking in. A tap opens them full screen. */
export function PhotoPager({ urls }: { urls: string[] }): ReactElement {
  const { t } = useWords();
  const width = useWindowDimensions().width - 2 * GUTTER;
  const [openedAt, setOpenedAt] = useState<number>();

  return (
    <>
      <ScrollView
        horizontal
        snapToInterval={width + GAP}
        decelerationRate="fast"
        showsHorizontalScrollIndicator={false}
        style={styles.pager}
        contentContainerStyle={styles.strip}
      >
        {urls.map((url, index) => (
          <Touchable
            key={url}
            aria-label={t('photos.position', { number: index + 1, total: urls.length })}
            onPress={() => setOpenedAt(index)}
          >
            <Photo url={url} size="full" style={[styles.photo, { width }]} />
            {urls.length > 1 && (
              <Row aria-hidden style={styles.position}>
                <Badge tone="primary" label={`${index + 1} / ${urls.length}`} />
              </Row>
            )}
          </Touchable>
        ))}
      </ScrollView>
      {openedAt !== undefined && (
        <PhotoViewer urls={urls} startAt={openedAt} onClose={() => setOpenedAt(undefined)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  pager: { flexGrow: 0, marginHorizontal: -GUTTER },
  strip: { gap: GAP, paddingHorizontal: GUTTER },
  photo: { aspectRatio: 4 / 3, borderRadius: radius.panel },
  position: { position: 'absolute', top: 12, right: 12 },
});
