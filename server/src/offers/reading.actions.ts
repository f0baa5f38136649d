import type { Page } from '@naranhi/domain/api/page';
import { found } from '@naranhi/domain/api/refusal';
import type { Instant } from '@naranhi/domain/common/time';
import type { MyOffersQuery } from '@naranhi/domain/offers/api';
import type { OfferDetail, ReceivedOffer } from '@naranhi/domain/offers/offer';
import type { OfferStatus } from '@naranhi/domain/offers/status';

import type { User } from '../accounts/users.repository';
import { readPage } from '../database/paging';
import type { Core } from '../dependencies';
import { ownedBy } from '../requests/access';
import { transact } from '../work';
import { enforceSeal } from './access';
import { detailView, receivedView } from './offers.views';

export async function readOffer(
  { database, clock }: Core,
  viewer: User,
  id: string,
): Promise<OfferDetail> {
  const offer = found(await database.offers.find(id));
  const request = found(await database.requests.find(offer.requestId));
  enforceSeal(viewer, offer, request);

  const [deal] = offer.status === 'selected' ? await database.deals.findByOffers([id]) : [];
  return detailView({ offer, request, deal }, viewer, clock.now());
}

export async function listReceivedOffers(
  { database, clock }: Core,
  owner: User,
  requestId: string,
): Promise<Page<ReceivedOffer>> {
  const request = ownedBy(owner, await database.offers.findRequestWithAll(requestId));
  const now = clock.now();
  return {
    items: request.offers.map((offer) => receivedView(offer, request, now)),
    nextCursor: null,
  };
}

export async function listMyOffers(
  { database, clock }: Core,
  sender: User,
  query: MyOffersQuery,
): Promise<Page<OfferDetail>> {
  const now = clock.now();
  const filter = { offererId: sender.id, status: query.status, now };
  const { items: offers, nextCursor } = await readPage(
    query,
    (slice) => database.offers.listSentBy(filter, slice),
    (offer) => offer,
  );
  const [requests, deals] = await Promise.all([
    database.requests.findAll(offers.map((offer) => offer.requestId)),
    database.deals.findByOffers(offers.map((offer) => offer.id)),
  ]);

  const items = offers.map((offer) => {
    const request = found(requests.find(({ id }) => id === offer.requestId));
    const deal = deals.find(({ offerId }) => offerId === offer.id);
    return detailView({ offer, request, deal }, sender, now);
  });
  return { items, nextCursor };
}

export function countMyOffers(
  { database, clock }: Core,
  sender: User,
): Promise<Record<OfferStatus, number>> {
  return database.offers.countSentBy(sender.id, clock.now());
}

export function markOffersSeen(
  core: Core,
  owner: User,
  requestId: string,
  upTo: Instant,
): Promise<void> {
  return transact(core, async ({ requests, now }) => {
    const request = ownedBy(owner, await requests.lock(requestId));
    const offersSeenAt = upTo < now ? upTo : now;
    if (request.offersSeenAt === null || request.offersSeenAt < offersSeenAt) {
      await requests.save({ ...request, offersSeenAt });
    }
  });
}
