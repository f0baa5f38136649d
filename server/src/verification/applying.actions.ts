import { enforce, found } from '@naranhi/domain/api/refusal';
import {
  type ApplicationInput,
  refusalToApply,
  standingOf,
  type Verification,
} from '@naranhi/domain/verification/verification';

import { lockActor } from '../accounts/actor';
import type { User } from '../accounts/users.repository';
import { type Attempt, createOnce } from '../attempts/attempts.actions';
import type { Core } from '../dependencies';
import { attachUploads, detachUploads } from '../uploads/attaching.actions';
import { transact, type Work } from '../work';
import { verificationView } from './verification.views';

export function apply(
  core: Core,
  caller: User,
  input: ApplicationInput,
  attempt?: Attempt,
): Promise<Verification> {
  return transact(core, async (work) => {
    const user = await lockActor(work, caller);
    const id = await createOnce(work, attempt, async (id) => {
      enforce(refusalToApply(standingOf(user, await work.verifications.findOf(user.id))));
      await removeVerificationOf(work, user.id);
      await attachUploads(work, {
        ids: [input.uploadId],
        uploaderId: user.id,
        purpose: 'licence',
        field: 'uploadId',
      });
      await work.verifications.add({
        ...input,
        id,
        userId: user.id,
        status: 'pending',
        reason: null,
        createdAt: work.now,
        decidedAt: null,
      });
      await work.users.save({ ...user, verification: 'pending' });
      work.refresh({ role: 'moderator' });
    });
    return verificationView(found(await work.verifications.find(id)));
  });
}

export async function readLatest({ database }: Core, user: User): Promise<Verification | null> {
  const latest = await database.verifications.findOf(user.id);
  return latest ? verificationView(latest) : null;
}

/** Removes a locked user's application, if they have one, and lets go of its licence image. */
export async function removeVerificationOf(work: Work, userId: string): Promise<void> {
  const application = await work.verifications.findOf(userId);
  if (!application) return;
  await work.verifications.remove(application.id);
  await detachUploads(work, [application.uploadId]);
  if (application.status === 'pending') work.refresh({ role: 'moderator' });
}
