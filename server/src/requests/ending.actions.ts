import { enforce } from '@naranhi/domain/api/refusal';
import { subjectOf } from '@naranhi/domain/notifications/notification';
import { refusalUnlessOpen } from '@naranhi/domain/requests/lifeCycle';
import type { OwnRequest } from '@naranhi/domain/requests/request';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import { ownedBy, readOwnRequest } from './reading.actions';
import type { RequestRecord } from './requests.repository';

const EXPIRY_BATCH = 100;

/** Ends a locked, open request. Its live offers are declined, and their senders told. */
export async function endRequest(
  work: Work,
  request: RequestRecord,
  status: 'selected' | 'closed' | 'expired',
): Promise<void> {
  await work.requests.save({ ...request, status });
  for (const offer of await work.offers.declineLive(request.id)) {
    work.notify(offer.offererId, {
      kind: status === 'selected' ? 'offer_declined' : 'offer_lapsed',
      link: { to: 'offer', id: offer.id },
      subject: subjectOf(request.terms),
    });
  }
}

export function closeRequest(core: Core, owner: User, id: string): Promise<OwnRequest> {
  return transact(core, async (work) => {
    const request = ownedBy(owner, await work.requests.lock(id));
    // Closing again is a retry after a lost reply.
    if (request.status !== 'closed') {
      enforce(refusalUnlessOpen(request, work.now));
      await endRequest(work, request, 'closed');
    }
    return readOwnRequest(work, id);
  });
}

export async function closeRequestsOf(work: Work, ownerId: string): Promise<void> {
  for (const request of await work.requests.lockOpenOf(ownerId)) {
    await endRequest(work, request, 'closed');
  }
}

export async function expireRequests(core: Core): Promise<void> {
  let expired: number;
  do expired = await transact(core, expireBatch);
  while (expired === EXPIRY_BATCH);
}

async function expireBatch(work: Work): Promise<number> {
  const overdue = await work.requests.lockOverdue(work.now, EXPIRY_BATCH);
  for (const request of overdue) {
    await endRequest(work, request, 'expired');
    work.notify(request.ownerId, {
      kind: 'request_expired',
      link: { to: 'request', id: request.id },
      subject: subjectOf(request.terms),
    });
  }
  return overdue.length;
}
