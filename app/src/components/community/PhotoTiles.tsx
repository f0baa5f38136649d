import { Image } from 'expo-image';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useWords } from '../../i18n/words';
import type { PendingPhoto } from '../../stores/pendingPhotos.store';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { IconDisc } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface TileProps {
  /** Its place among the post's photos, from 1. */
  number: number;
  onRemove(): void;
  children: ReactNode;
}

/** A square in the composer, with its own way to be removed. */
export function PhotoTile({ number, onRemove, children }: TileProps): ReactElement {
  const { t } = useWords();
  return (
    <View style={styles.tile}>
      {children}
      <Touchable
        aria-label={t('community.write.removePhoto', { number })}
        onPress={onRemove}
        style={styles.remove}
      >
        <IconDisc name="close" size={26} tone="primary" />
      </Touchable>
    </View>
  );
}

interface UploadProps {
  photo: PendingPhoto;
  number: number;
  onRetry(): void;
}

/** Fills a tile while its photo is being sent, or after that has failed. */
export function PhotoUpload({ photo, number, onRetry }: UploadProps): ReactElement {
  const { t } = useWords();
  const percent = Math.round(photo.progress * 100);
  return (
    <>
      <Image source={{ uri: photo.uri }} style={StyleSheet.absoluteFill} />
      {photo.failure ? (
        <Touchable
          aria-label={t('community.write.retryPhoto', { number })}
          onPress={onRetry}
          style={styles.veil}
        >
          <IconDisc name="refresh" size={36} tone="danger" />
        </Touchable>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={t('community.write.uploadingPhoto', { number })}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={styles.veil}
        >
          <View style={styles.track}>
            <View style={[styles.sent, { width: `${percent}%` }]} />
          </View>
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  tile: { width: 90, height: 90, overflow: 'hidden', borderRadius: radius.card },
  remove: {
    position: 'absolute',
    top: 0,
    right: 0,
    alignItems: 'flex-end',
    justifyContent: 'flex-start',
    padding: 4,
  },
  veil: { flex: 1, justifyContent: 'flex-end', padding: 10, backgroundColor: colors.scrim },
  track: { overflow: 'hidden', borderRadius: radius.pill, backgroundColor: colors.trackOnPrimary },
  sent: { height: 6, backgroundColor: colors.highlight },
});
