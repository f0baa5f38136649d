import { isPending, type PendingPhoto, updatePending } from '../stores/pendingPhotos.store';
import { uploadPhoto } from './uploads.service';

const queuedKeys = new Set<string>();
let queue = Promise.resolve();

/** Uploads one photo after another, so that they arrive in the order in which they were picked. */
export function uploadInTurn(photo: PendingPhoto): void {
  if (queuedKeys.has(photo.key)) return;
  queuedKeys.add(photo.key);
  queue = queue.then(() => upload(photo));
}

async function upload(photo: PendingPhoto): Promise<void> {
  const showProgress = (progress: number): void => updatePending(photo, { progress });
  try {
    if (!isPending(photo)) return;
    const { url } = await uploadPhoto('post', photo, showProgress);
    updatePending(photo, { url });
  } catch (failure) {
    updatePending(photo, { failure });
  } finally {
    queuedKeys.delete(photo.key);
  }
}
