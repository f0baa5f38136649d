import { type ReactElement, useImperativeHandle, useRef } from 'react';

import type { Camera, ViewfinderProps } from '../../../app/src/device/camera';
import { CERTIFICATE } from '../../src/standIns/certificate';

/** It always sees a drawn certificate, so that no webcam is needed. */
function Viewfinder({ ref, onReady }: ViewfinderProps): ReactElement {
  const picture = useRef<HTMLImageElement>(null);
  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const canvas = new OffscreenCanvas(900, 1200);
      if (picture.current) canvas.getContext('2d')?.drawImage(picture.current, 0, 0, 900, 1200);
      const file = await canvas.convertToBlob({ type: 'image/jpeg' });
      return { uri: URL.createObjectURL(file), file };
    },
  }));

  return (
    <img
      ref={picture}
      alt=""
      src={`data:image/svg+xml,${encodeURIComponent(CERTIFICATE)}`}
      onLoad={onReady}
      style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'contain' }}
    />
  );
}

export const camera: Camera = {
  /** To see it denied, block the camera in the browser's site settings. */
  async askPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state !== 'denied';
  },
  Viewfinder,
};
