import { enforce } from '@naranhi/domain/api/refusal';
import { subjectOf } from '@naranhi/domain/notifications/notification';
import { refusalUnlessOpen } from '@naranhi/domain/requests/lifeCycle';
import type { OwnRequest } from '@naranhi/domain/requests/request';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import { ownedBy, readOwnRequest } from './reading.actions';
import type { RequestRecord } from './requests.repository';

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
