import { enforce } from '@naranhi/domain/api/refusal';
import { subjectOf } from '@naranhi/domain/notifications/notification';
import { refusalUnlessOpen } from '@naranhi/domain/requests/lifeCycle';
import type { OwnRequest } from '@naranhi/domain/requests/request';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import { transact, type Work } from '../work';
import { ownedBy } from './access';
import { readOwnRequest } from './reading.actions';
import type { Ending, RequestRecord } from './requests.repository';

/** Ends a locked, open request. Live offers that were not selected are declined, and their senders told. */
export async function endRequest(
  work: Work,
  request: RequestRecord,
  ending: Ending,
): Promise<void> {
  for (const offer of await work.requests.end(request.id, ending)) {
    work.notify(offer.offererId, {
      kind: ending.status === 'selected' ? 'offer_declined' : 'offer_lapsed',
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
      await endRequest(work, request, { status: 'closed' });
    }
    return readOwnRequest(work, id);
  });
}

export async function closeRequestsOf(work: Work, ownerId: string): Promise<void> {
  for (const request of await work.requests.lockOpenOf(ownerId)) {
    await endRequest(work, request, { status: 'closed' });
  }
}
