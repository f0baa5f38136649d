import { randomUUID } from 'node:crypto';

import { enforce, found } from '@naranhi/domain/api/refusal';
import type { Deal } from '@naranhi/domain/deals/deal';
import { subjectOf } from '@naranhi/domain/notifications/notification';
import { refusalUnlessLive } from '@naranhi/domain/offers/lifeCycle';
import type { RevealedContact } from '@naranhi/domain/offers/offer';

import type { User } from '../accounts/users.repository';
import type { Core } from '../dependencies';
import type { LockedOffer } from '../offers/offers.repository';
import { ownedBy } from '../requests/access';
import { endRequest } from '../requests/ending.actions';
import { transact, type Work } from '../work';
import type { DealRecord } from './deals.repository';
import { dealView } from './deals.views';

export function selectOffer(core: Core, owner: User, offerId: string): Promise<Deal> {
  return transact(core, async (work) => {
    const locked = found(await work.offers.lock(offerId));
    const { offer, request } = locked;
    ownedBy(owner, request);
    if (offer.status === 'selected') {
      const [existing] = await work.deals.findByOffers([offerId]);
      return dealView(existing, owner);
    }
    enforce(refusalUnlessLive(offer, request, work.now));

    const [deal] = await Promise.all([
      openDeal(work, owner, locked),
      endRequest(work, request, { status: 'selected', offerId }),
    ]);
    return dealView(deal, owner);
  });
}

async function openDeal(
  work: Work,
  owner: User,
  { offer, request, senderContact }: LockedOffer,
): Promise<DealRecord> {
  const deal: DealRecord = {
    id: randomUUID(),
    requestId: request.id,
    offerId: offer.id,
    chatId: randomUUID(),
    ownerId: owner.id,
    offererId: offer.offererId,
    status: 'active',
    owner: { ...contactOf(owner), alias: request.ownerAlias, role: 'consumer' },
    offerer: { ...found(senderContact), alias: offer.alias, role: offer.offererRole },
    requestTerms: request.terms,
    offerTerms: offer.terms,
    brokerage: false,
    brokerageCase: null,
    cancellation: null,
    lastSeq: 0,
    ownerReadSeq: 0,
    offererReadSeq: 0,
    createdAt: work.now,
    endedAt: null,
  };
  await work.deals.add(deal);

  for (const userId of [owner.id, offer.offererId]) {
    work.announce({ userId }, 'deal:created', { dealId: deal.id, requestId: request.id });
  }
  work.notify(offer.offererId, {
    kind: 'offer_selected',
    link: { to: 'deal', id: deal.id },
    subject: subjectOf(request.terms),
  });
  return deal;
}

function contactOf({ displayName, phone }: User): RevealedContact {
  return { displayName, phone };
}
