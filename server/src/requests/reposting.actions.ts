import { enforce, found } from '@naranhi/domain/api/refusal';
import { refusalToRepostAfter } from '@naranhi/domain/deals/lifeCycle';
import { subjectOf } from '@naranhi/domain/notifications/notification';
import { isClosedTo } from '@naranhi/domain/offers/eligibility';
import { refusalOfNewCategory, refusalToRepost } from '@naranhi/domain/requests/lifeCycle';

import type { User } from '../accounts/users.repository';
import type { Work } from '../work';
import { ownedBy } from './access';
import type { RequestRecord } from './requests.repository';

/** Checks that the copy can follow the original, and invites those who were passed over. */
export async function followOn(
  work: Work,
  owner: User,
  originalId: string,
  copy: RequestRecord,
): Promise<void> {
  const original = ownedBy(owner, await work.requests.findOwn(originalId));
  enforce(refusalToRepost(original, work.now));
  if (original.dealId) enforce(refusalToRepostAfter(found(await work.deals.find(original.dealId))));
  enforce(refusalOfNewCategory(original.terms, copy.terms));

  await invitePassedOver(work, originalId, copy);
}

async function invitePassedOver(
  work: Work,
  originalId: string,
  copy: RequestRecord,
): Promise<void> {
  for (const { offererId, offererRole, status } of await work.offers.listSendersOn(originalId)) {
    // An offer is still stored as sent until the expiry job reaches its request.
    const wasPassedOver = status === 'declined' || status === 'sent';
    if (!wasPassedOver || isClosedTo(offererRole, copy.terms)) continue;
    work.notify(offererId, {
      kind: 'request_reposted',
      link: { to: 'listing', id: copy.id },
      subject: subjectOf(copy.terms),
    });
  }
}
