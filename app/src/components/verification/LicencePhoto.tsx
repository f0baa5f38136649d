import { Image } from 'expo-image';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { device } from '../../config/runtime';
import type { LocalPhoto } from '../../device/photoPicker';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { CameraLightbox } from '../photos/CameraLightbox';
import { DropZone } from '../photos/DropZone';
import { Button } from '../ui/Button';
import { IconButton } from '../ui/IconButton';
import { Notice } from '../ui/Notice';
import { PermissionDenied } from '../ui/PermissionDenied';
import { Row, Stack } from '../ui/Stack';

interface Props {
  photo: LocalPhoto | null;
  onChange(photo: LocalPhoto | null): void;
}

/** Gets a photo of a licence from the camera, or from the picker where the camera is denied. */
export function LicencePhoto({ photo, onChange }: Props): ReactElement {
  const { t } = useWords();
  const [camera, setCamera] = useState<'closed' | 'open' | 'denied' | 'failed'>('closed');

  async function pick(): Promise<void> {
    const [picked] = await device().photoPicker.pick(1);
    if (picked) onChange(picked);
  }

  async function openCamera(): Promise<void> {
    const isAllowed = await device().camera.askPermission();
    setCamera(isAllowed ? 'open' : 'denied');
    if (!isAllowed) await pick();
  }

  function keep(taken: LocalPhoto): void {
    setCamera('closed');
    onChange(taken);
  }

  return (
    <Stack>
      {photo ? (
        <View>
          <Image
            accessible
            accessibilityLabel={t('verification.photo')}
            source={photo.uri}
            contentFit="contain"
            cachePolicy="none"
            style={styles.photo}
          />
          <View style={styles.remove}>
            <IconButton
              icon="close"
              tone="primary"
              label={t('verification.removePhoto')}
              onPress={() => onChange(null)}
            />
          </View>
        </View>
      ) : (
        <DropZone
          icon="card-account-details-outline"
          title={t('verification.addPhoto')}
          hint={t('verification.addPhotoHint')}
          onPress={openCamera}
        />
      )}
      <Row>
        <Button
          grow
          look="secondary"
          size="small"
          icon="camera-outline"
          label={t('verification.useCamera')}
          onPress={openCamera}
        />
        <Button
          grow
          look="secondary"
          size="small"
          icon="image-outline"
          label={t('verification.usePicker')}
          onPress={pick}
        />
      </Row>
      {camera === 'failed' && <Notice isFailure>{t('verification.cameraFailed')}</Notice>}
      {camera === 'denied' && (
        <PermissionDenied icon="camera-off-outline" message={t('verification.cameraDenied')} />
      )}
      {camera === 'open' && (
        <CameraLightbox
          title={t('verification.cameraHint')}
          onTaken={keep}
          onError={() => setCamera('failed')}
          onClose={() => setCamera('closed')}
        />
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  photo: { height: 220, borderRadius: radius.card, backgroundColor: colors.field },
  remove: { position: 'absolute', top: 8, right: 8 },
});
