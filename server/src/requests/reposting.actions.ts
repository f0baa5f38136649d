import { enforce, found } from '@naranhi/domain/api/refusal';
import { refusalToRepostAfter } from '@naranhi/domain/deals/lifeCycle';
import { subjectOf } from '@naranhi/domain/notifications/notification';
import { refusalOfNewCategory, refusalToRepost } from '@naranhi/domain/requests/lifeCycle';
import { isApartment } from '@naranhi/domain/requests/request';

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
  const takesDirectOffers = isApartment(copy.terms) && copy.terms.directVisible;
  for (const { offererId, offererRole, status } of await work.offers.listSendersOn(originalId)) {
    const wasPassedOver = status === 'declined' || status === 'sent';
    if (!wasPassedOver || (offererRole === 'consumer' && !takesDirectOffers)) continue;
    work.notify(offererId, {
      kind: 'request_reposted',
      link: { to: 'listing', id: copy.id },
      subject: subjectOf(copy.terms),
    });
  }
}
