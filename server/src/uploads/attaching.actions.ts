import { Refusal } from '@naranhi/domain/api/refusal';
import type { Purpose } from '@naranhi/domain/uploads/upload';

import type { Work } from '../work';

interface Attachment {
  ids: string[];
  uploaderId: string;
  purpose: Purpose;
  /** The field of the call that named the ids. */
  field: string;
}

/** Keeps the uploads until they are detached. Each must be the uploader's own, and not yet in use. */
export async function attachUploads(
  { uploads, now }: Work,
  { ids, uploaderId, purpose, field }: Attachment,
): Promise<void> {
  const usable = (await uploads.lockAll(ids)).filter(
    (upload) =>
      upload.uploaderId === uploaderId &&
      upload.purpose === purpose &&
      upload.removeAt !== null &&
      upload.removeAt > now,
  );
  if (usable.length < ids.length) throw Refusal.ofField(field, 'upload_unusable');
  await uploads.setRemoveAt(ids, null);
}

/** Hides the uploads at once, and leaves them for the next clean-up. */
export async function detachUploads({ uploads, now }: Work, ids: string[]): Promise<void> {
  await uploads.setPublic(ids, false);
  await uploads.setRemoveAt(ids, now);
}
