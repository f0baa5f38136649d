import { createHash } from 'node:crypto';

import { isProfessional } from '@naranhi/domain/accounts/roles';
import { enforce, found, Refusal } from '@naranhi/domain/api/refusal';
import { after } from '@naranhi/domain/common/time';
import {
  type ImageSize,
  imageSize,
  refusalToView,
  UNUSED_UPLOAD_LIFETIME,
  type Upload,
  uploadUrl,
} from '@naranhi/domain/uploads/upload';

import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import { type Attempt, createOnce } from '../attempts/attempts.actions';
import type { Dependencies } from '../dependencies';
import type { FileStore } from '../gateways/fileStore';
import { ACCOUNT_LIMITS } from '../rateLimits/accountLimits';
import { countCall } from '../rateLimits/rateLimits.actions';
import { transact, type Work } from '../work';
import { redraw } from './images';
import type { UploadForm } from './multipart';
import type { UploadRecord } from './uploads.repository';

const REMOVALS_A_ROUND = 100;

function fileName(id: string, size: ImageSize): string {
  return `${id}.${size}.jpg`;
}

export async function storeUpload(
  deps: Dependencies,
  uploader: User,
  { purpose, file }: UploadForm,
  attempt?: Attempt,
): Promise<Upload> {
  if (purpose === 'licence' && !isProfessional(uploader.role)) throw new Refusal('wrong_role');
  await countCall(deps, ACCOUNT_LIMITS.uploads, uploader.id);
  const images = await redraw(file);
  // The attempt knows only JSON bodies, and this one is a form.
  const bodyHash = createHash('sha256').update(purpose).update(file).digest('hex');

  const id = await transact(deps, async (work) => {
    await lockActor(work, uploader);
    return createOnce(work, attempt && { ...attempt, bodyHash }, async (id) => {
      await work.uploads.add({
        id,
        uploaderId: uploader.id,
        purpose,
        isPublic: false,
        createdAt: work.now,
        removeAt: after(work.now, UNUSED_UPLOAD_LIFETIME),
      });
      for (const size of imageSize.options) {
        await deps.fileStore.write(fileName(id, size), images[size]);
      }
    });
  });
  return { id, url: uploadUrl(id) };
}

export async function readImage(
  { database, fileStore }: Dependencies,
  viewer: User,
  id: string,
  size: ImageSize,
): Promise<Buffer> {
  enforce(refusalToView(found(await database.uploads.find(id)), viewer));
  return fileStore.read(fileName(id, size));
}

export function removeUnusedUploads(deps: Dependencies): Promise<void> {
  return transact(deps, async (work) => {
    const due = await work.uploads.lockDue(work.now, REMOVALS_A_ROUND);
    await removeUploads(work, deps.fileStore, due);
  });
}

/** Files go before the commit, so that a failure leaves rows to try again and never a stray file. */
export async function removeUploads(
  work: Work,
  fileStore: FileStore,
  locked: UploadRecord[],
): Promise<void> {
  await work.uploads.removeAll(locked.map(({ id }) => id));
  for (const { id } of locked) {
    for (const size of imageSize.options) await fileStore.remove(fileName(id, size));
  }
}
