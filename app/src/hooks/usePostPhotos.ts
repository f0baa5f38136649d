import { nanoid } from 'nanoid/non-secure';
import { useRef, useState } from 'react';

import { device } from '../config/runtime';
import type { LocalPhoto } from '../device/photoPicker';
import { uploadPhoto } from '../services/uploads.service';

export interface PendingPhoto extends LocalPhoto {
  key: string;
  /** How much has been sent, from 0 to 1. */
  progress: number;
  failure?: unknown;
}

export interface PostPhotos {
  /** Picked, and not uploaded yet. */
  pending: PendingPhoto[];
  pick(limit: number): Promise<void>;
  retry(photo: PendingPhoto): void;
  remove(photo: PendingPhoto): void;
}

/** Uploads one photo after another, so that they arrive in the order in which they were picked. */
export function usePostPhotos(onUploaded: (url: string) => void): PostPhotos {
  const [pending, setPending] = useState<PendingPhoto[]>([]);
  const queue = useRef(Promise.resolve());
  const removedKeys = useRef(new Set<string>());

  function update({ key }: PendingPhoto, change: Partial<PendingPhoto>): void {
    setPending((all) => all.map((photo) => (photo.key === key ? { ...photo, ...change } : photo)));
  }

  function remove({ key }: PendingPhoto): void {
    removedKeys.current.add(key);
    setPending((all) => all.filter((photo) => photo.key !== key));
  }

  async function upload(photo: PendingPhoto): Promise<void> {
    if (removedKeys.current.has(photo.key)) return;
    const { url } = await uploadPhoto('post', photo, (progress) => update(photo, { progress }));
    if (removedKeys.current.has(photo.key)) return;
    remove(photo);
    onUploaded(url);
  }

  function enqueue(photo: PendingPhoto): void {
    queue.current = queue.current
      .then(() => upload(photo))
      .catch((failure: unknown) => update(photo, { failure }));
  }

  return {
    pending,
    remove,
    async pick(limit) {
      const picked = await device().photoPicker.pick(limit);
      const photos = picked.map((photo) => ({ ...photo, key: nanoid(), progress: 0 }));
      setPending((all) => [...all, ...photos]);
      photos.forEach(enqueue);
    },
    retry(photo) {
      update(photo, { progress: 0, failure: undefined });
      enqueue(photo);
    },
  };
}
