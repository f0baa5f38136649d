import { launchImageLibrary } from 'react-native-image-picker';

/** A photo on this phone that has not been uploaded yet. */
export interface LocalPhoto {
  /** For showing it. */
  uri: string;
  /** For sending it: what this platform's `FormData` takes as a file. */
  file: Blob | { uri: string; name: string; type: string };
}

export interface PhotoPicker {
  /** Opens the system's picker, which needs no permission. Closing it gives no photos. */
  pick(limit: number): Promise<LocalPhoto[]>;
}

/** The server keeps no more than this, so sending more would only cost time and data. */
const LONGEST_SIDE = 2048;

export function photoAt(uri: string): LocalPhoto {
  // Android refuses a part with no type. The server goes by the content, whatever is said here.
  return { uri, file: { uri, name: 'photo.jpg', type: 'image/jpeg' } };
}

export const photoPicker: PhotoPicker = {
  async pick(limit) {
    const { assets = [], errorCode } = await launchImageLibrary({
      mediaType: 'photo',
      selectionLimit: limit,
      maxWidth: LONGEST_SIDE,
      maxHeight: LONGEST_SIDE,
      // Any quality under 1 makes both platforms save HEIC, which the server cannot read, as JPEG.
      quality: 0.8,
    });
    if (errorCode) throw new Error(`The photo picker failed: ${errorCode}`);
    // Android's older picker ignores the limit.
    return assets.slice(0, limit).flatMap(({ uri }) => (uri ? [photoAt(uri)] : []));
  },
};
