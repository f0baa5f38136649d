import { type ComponentType, type ReactElement, type Ref, useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import {
  Camera as CameraView,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';

import { type LocalPhoto, photoAt } from './photoPicker';

export interface Shutter {
  takePhoto(): Promise<LocalPhoto>;
}

export interface ViewfinderProps {
  ref: Ref<Shutter>;
  onReady(): void;
  onError(): void;
}

export interface Camera {
  /** The system asks only until it has had an answer, and repeats that answer from then on. */
  askPermission(): Promise<boolean>;
  /** Fills its parent with what the back camera sees, for as long as it is mounted. */
  Viewfinder: ComponentType<ViewfinderProps>;
}

function Viewfinder({ ref, onReady, onError }: ViewfinderProps): ReactElement {
  const output = usePhotoOutput({
    // An iPhone would otherwise save HEIC, which the server cannot read.
    containerFormat: 'jpeg',
    targetResolution: CommonResolutions.QHD_4_3,
  });
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const { filePath } = await output.capturePhotoToFile({}, {});
      return photoAt(`file://${filePath}`);
    },
  }));

  return (
    <CameraView
      isActive
      enableNativeTapToFocusGesture
      device="back"
      outputs={[output]}
      resizeMode="contain"
      onStarted={onReady}
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}

export const camera: Camera = {
  askPermission: () => VisionCamera.requestCameraPermission(),
  Viewfinder,
};
