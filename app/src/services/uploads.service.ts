import { MINUTE } from '@naranhi/domain/common/time';
import { uploadsApi } from '@naranhi/domain/uploads/api';
import type { Purpose, Upload } from '@naranhi/domain/uploads/upload';

import { call } from '../api/client';
import type { LocalPhoto } from '../device/photoPicker';

/** A photo on a weak signal takes longer than any other call may. */
const UPLOAD_TIMEOUT = MINUTE;

/** `onProgress` hears the share that has been sent, from 0 to 1. */
export function uploadPhoto(
  purpose: Purpose,
  photo: LocalPhoto,
  onProgress?: (share: number) => void,
): Promise<Upload> {
  const form = new FormData();
  form.append('purpose', purpose);
  // The standard types do not know React Native's `{uri}` files.
  form.append('file', photo.file as Blob);
  // No Content-Type is set: React Native writes it, with the boundary.
  return call(uploadsApi.upload, undefined, {
    data: form,
    timeout: UPLOAD_TIMEOUT,
    onUploadProgress: ({ progress }) => onProgress?.(progress ?? 0),
  });
}
