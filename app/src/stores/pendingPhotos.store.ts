import type { LocalPhoto } from '../device/photoPicker';
import { createPersonalStore } from './persisted';

/** Picked for a post, and not in its draft yet. */
export interface PendingPhoto extends LocalPhoto {
  key: string;
  draftKey: string;
  /** How much has been sent, from 0 to 1. */
  progress: number;
  failure?: unknown;
  /** Set once it is uploaded. */
  url?: string;
}

export const usePendingPhotosStore = createPersonalStore<{ photos: PendingPhoto[] }>(
  {
    name: 'pendingPhotos',
    version: 1,
    // An error cannot be stored, so after a restart its photo is tried again.
    partialize: ({ photos }) => ({ photos: photos.map(({ failure: _, ...photo }) => photo) }),
  },
  { photos: [] },
);

export function isPending({ key }: PendingPhoto): boolean {
  return usePendingPhotosStore.getState().photos.some((photo) => photo.key === key);
}

export function addPending(added: PendingPhoto[]): void {
  usePendingPhotosStore.setState(({ photos }) => ({ photos: [...photos, ...added] }));
}

export function updatePending({ key }: PendingPhoto, change: Partial<PendingPhoto>): void {
  usePendingPhotosStore.setState(({ photos }) => ({
    photos: photos.map((photo) => (photo.key === key ? { ...photo, ...change } : photo)),
  }));
}

export function removePending({ key }: PendingPhoto): void {
  usePendingPhotosStore.setState(({ photos }) => ({
    photos: photos.filter((photo) => photo.key !== key),
  }));
}
