import { nanoid } from 'nanoid/non-secure';
import { useEffect } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { device } from '../config/runtime';
import { uploadInTurn } from '../services/postPhotos.service';
import {
  addPending,
  isPending,
  type PendingPhoto,
  removePending,
  updatePending,
  usePendingPhotosStore,
} from '../stores/pendingPhotos.store';

export interface PostPhotos {
  pending: PendingPhoto[];
  pick(limit: number): Promise<void>;
  retry(photo: PendingPhoto): void;
  remove(photo: PendingPhoto): void;
}

/**
 * Uploads carry on when the composer closes. When it opens again it takes the photos that have
 * arrived since, and sends those that a restart cut off.
 */
export function usePostPhotos(draftKey: string, onUploaded: (url: string) => void): PostPhotos {
  const pending = usePendingPhotosStore(
    useShallow(({ photos }) => photos.filter((photo) => photo.draftKey === draftKey)),
  );

  useEffect(() => {
    for (const photo of pending.filter(isPending)) {
      if (photo.url) {
        onUploaded(photo.url);
        removePending(photo);
      } else if (!photo.failure) {
        uploadInTurn(photo);
      }
    }
  }, [pending, onUploaded]);

  return {
    pending,
    async pick(limit) {
      const picked = await device().photoPicker.pick(limit);
      addPending(picked.map((photo) => ({ ...photo, key: nanoid(), draftKey, progress: 0 })));
    },
    retry: (photo) => updatePending(photo, { progress: 0, failure: undefined }),
    remove: removePending,
  };
}
