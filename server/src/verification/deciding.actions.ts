import type { Page, PageQuery } from '@naranhi/domain/api/page';
import { found, Refusal } from '@naranhi/domain/api/refusal';
import type { Application, Verification } from '@naranhi/domain/verification/verification';

import { readPage } from '../database/paging';
import type { Core } from '../dependencies';
import { withdrawOffersOf } from '../offers/withdrawal.actions';
import { transact, type Work } from '../work';
import { applicationView, verificationView } from './verification.views';

type Decision = { status: 'approved'; reason: null } | { status: 'rejected'; reason: string };

export function listQueue({ database }: Core, query: PageQuery): Promise<Page<Application>> {
  return readPage(query, (slice) => database.verifications.listPending(slice), applicationView);
}

export function decide(core: Core, id: string, decision: Decision): Promise<Verification> {
  return transact(core, async (work) => {
    const { userId } = found(await work.verifications.find(id));
    const applicant = found(await work.users.lock(userId));
    // Read again, now that no other moderator can be deciding it.
    const application = found(await work.verifications.find(id));
    // The same decision again is a retry after a lost reply.
    const isRetry =
      application.status === decision.status && application.reason === decision.reason;
    if (isRetry) return verificationView(application);
    if (application.status !== 'pending') throw new Refusal('application_decided');

    const decided = { ...application, ...decision, decidedAt: work.now };
    await work.verifications.saveDecision(decided);
    await work.users.save({ ...applicant, verification: decision.status });
    work.notify(userId, {
      kind: `verification_${decision.status}`,
      link: { to: 'verification' },
      values: decision.reason === null ? undefined : { reason: decision.reason },
    });
    work.refresh({ role: 'moderator' });
    return verificationView(decided);
  });
}

/** Locks the user, so call it before locking a request. They can apply again. */
export async function revokeVerification(
  work: Work,
  userId: string,
  reason: string,
): Promise<void> {
  const user = await work.users.lock(userId);
  if (user?.verification !== 'approved') throw new Refusal('nothing_to_revoke');

  const approval = await work.verifications.findOf(userId);
  if (approval) {
    const decidedAt = work.now;
    await work.verifications.saveDecision({ ...approval, status: 'revoked', reason, decidedAt });
  }
  await work.users.save({ ...user, verification: 'rejected' });
  await withdrawOffersOf(work, userId);
  work.notify(userId, {
    kind: 'verification_revoked',
    link: { to: 'verification' },
    values: { reason },
  });
}
