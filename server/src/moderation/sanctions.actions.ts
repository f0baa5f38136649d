import { randomUUID } from 'node:crypto';

import { enforce, found, Refusal } from '@naranhi/domain/api/refusal';
import type { Target, TargetWithReason } from '@naranhi/domain/moderation/report';
import { refusalToSuspend } from '@naranhi/domain/moderation/rules';

import type { User } from '../accounts/users.repository';
import { signOutEverywhere } from '../auth/sessions.actions';
import type { Core } from '../dependencies';
import { withdrawOffersOf } from '../offers/withdrawal.actions';
import { closeRequestsOf } from '../requests/ending.actions';
import { revokeVerification } from '../verification/deciding.actions';
import { transact, type Work } from '../work';

/** Takes no lock, since the author has to be locked before any request is. */
async function authorIdOf(work: Work, viewer: User, target: Target): Promise<string> {
  const { targetType, targetId } = target;
  switch (targetType) {
    case 'post':
      return found(await work.posts.find(targetId, viewer.id)).authorId;
    case 'comment':
      return found(await work.comments.find(targetId, viewer.id)).authorId;
    case 'offer':
      return found(await work.offers.find(targetId)).offererId;
    case 'request':
      return found(await work.requests.find(targetId)).ownerId;
  }
}

export function revokeAuthorOf(
  core: Core,
  moderator: User,
  { reason, ...target }: TargetWithReason,
): Promise<void> {
  return transact(core, async (work) => {
    await revokeVerification(work, await authorIdOf(work, moderator, target), reason);
  });
}

export function suspendAuthorOf(
  core: Core,
  moderator: User,
  { reason, ...target }: TargetWithReason,
): Promise<void> {
  return transact(core, async (work) => {
    const author = await work.users.lock(await authorIdOf(work, moderator, target));
    if (!author) throw new Refusal('author_deleted');
    enforce(refusalToSuspend({ role: author.role, isSuspended: author.suspendedAt !== null }));

    await work.users.save({ ...author, suspendedAt: work.now });
    await work.suspensions.add({
      id: randomUUID(),
      userId: author.id,
      moderatorId: moderator.id,
      reason,
      createdAt: work.now,
    });
    await closeRequestsOf(work, author.id);
    await withdrawOffersOf(work, author.id);
    await signOutEverywhere(work, author.id);
  });
}

/** What the suspension closed and withdrew stays so. */
export function liftSuspension(core: Core, id: string): Promise<void> {
  return transact(core, async ({ suspensions, users, now }) => {
    const { userId } = found(await suspensions.lift(id, now));
    await users.save({ ...found(await users.lock(userId)), suspendedAt: null });
  });
}
