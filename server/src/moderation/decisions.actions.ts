import { found, Refusal } from '@naranhi/domain/api/refusal';
import { isWriting, type Target, type TargetWithReason } from '@naranhi/domain/moderation/report';
import { subjectOf } from '@naranhi/domain/notifications/notification';
import { offerStatusAt } from '@naranhi/domain/offers/lifeCycle';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';

import type { User } from '../accounts/users.repository';
import { type LockedWriting, lockWriting } from '../community/access';
import type { Core } from '../dependencies';
import type { LockedOffer } from '../offers/offers.repository';
import { withdrawIfLive } from '../offers/withdrawal.actions';
import { endRequest } from '../requests/ending.actions';
import type { RequestRecord } from '../requests/requests.repository';
import { transact, type Work } from '../work';
import { hide, restoreIfHidden } from './hiding.actions';
import type { Resolution } from './reports.repository';

type LockedTarget = LockedWriting | LockedOffer | { request: RequestRecord };

async function lockTarget(work: Work, moderator: User, target: Target): Promise<LockedTarget> {
  if (isWriting(target)) return lockWriting(work, moderator, target);
  if (target.targetType === 'offer') return found(await work.offers.lock(target.targetId));
  return { request: found(await work.requests.lock(target.targetId)) };
}

/** Locks the target and resolves its open reports. */
async function resolve(
  work: Work,
  moderator: User,
  target: Target,
  outcome: Resolution['outcome'],
): Promise<{ locked: LockedTarget; wasReported: boolean }> {
  const locked = await lockTarget(work, moderator, target);
  const resolution = { outcome, moderatorId: moderator.id, resolvedAt: work.now };
  const resolved = await work.reports.resolveOpen(target.targetId, resolution);
  work.refresh({ role: 'moderator' });
  return { locked, wasReported: resolved > 0 };
}

/** A moderator who comes across something may take it down before anyone has reported it. */
export function uphold(core: Core, moderator: User, input: TargetWithReason): Promise<void> {
  return transact(core, async (work) => {
    const { locked, wasReported } = await resolve(work, moderator, input, 'upheld');
    if ('offer' in locked) return takeDownOffer(work, locked, input.reason);
    if ('request' in locked) return takeDownRequest(work, locked.request, input.reason);

    const isRepeat = locked.writing.hiddenAt !== null && !wasReported;
    if (!isRepeat) await hide(work, locked, input.reason);
  });
}

/** Refused once another moderator has decided, so that it cannot undo their hiding unawares. */
export function dismiss(core: Core, moderator: User, target: Target): Promise<void> {
  return transact(core, async (work) => {
    const { locked, wasReported } = await resolve(work, moderator, target, 'dismissed');
    if (!wasReported) throw new Refusal('reports_already_resolved');
    if ('writing' in locked) await restoreIfHidden(work, locked);
  });
}

export function restore(core: Core, moderator: User, target: Target): Promise<void> {
  return transact(core, async (work) => {
    const { locked } = await resolve(work, moderator, target, 'dismissed');
    if ('writing' in locked) await restoreIfHidden(work, locked);
  });
}

async function takeDownOffer(work: Work, locked: LockedOffer, reason: string): Promise<void> {
  const { offer, request } = locked;
  if (offerStatusAt(offer, request, work.now) !== 'sent') return;
  await withdrawIfLive(work, locked);
  work.notify(offer.offererId, {
    kind: 'offer_taken_down',
    link: { to: 'offer', id: offer.id },
    subject: subjectOf(request.terms),
    values: { reason },
  });
}

async function takeDownRequest(work: Work, request: RequestRecord, reason: string): Promise<void> {
  if (statusAt(request, work.now) !== 'open') return;
  await endRequest(work, request, { status: 'closed' });
  work.notify(request.ownerId, {
    kind: 'request_taken_down',
    link: { to: 'request', id: request.id },
    subject: subjectOf(request.terms),
    values: { reason },
  });
}
