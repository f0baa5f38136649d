import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import { device } from '../../config/runtime';
import type { Shutter } from '../../device/camera';
import type { LocalPhoto } from '../../device/photoPicker';
import { useBusyPress } from '../../hooks/useBusyPress';
import { useWords } from '../../i18n/words';
import { colors } from '../../theme/colors';
import { radius } from '../../theme/shape';
import { Touchable } from '../ui/Touchable';
import { Lightbox } from './Lightbox';

interface Props {
  title: string;
  onTaken(photo: LocalPhoto): void;
  onError(): void;
  onClose(): void;
}

/** Takes one photo. Mount it only once the permission has been given. */
export function CameraLightbox({ title, onTaken, onError, onClose }: Props): ReactElement {
  const { t } = useWords();
  const { Viewfinder } = device().camera;
  const shutter = useRef<Shutter>(null);
  const [isReady, setIsReady] = useState(false);
  const { isBusy, press } = useBusyPress(() => shutter.current?.takePhoto().then(onTaken, onError));

  const shutterButton = (
    <Touchable
      aria-label={t('photos.shutter')}
      disabled={!isReady || isBusy}
      onPress={press}
      style={styles.shutter}
    />
  );

  return (
    <Lightbox title={title} controls={shutterButton} onClose={onClose}>
      <Viewfinder ref={shutter} onReady={() => setIsReady(true)} onError={onError} />
    </Lightbox>
  );
}

const styles = StyleSheet.create({
  shutter: {
    width: 72,
    height: 72,
    borderRadius: radius.pill,
    borderWidth: 5,
    borderColor: colors.accent,
    backgroundColor: colors.onPrimary,
  },
});
