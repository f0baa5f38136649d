import type { Instant } from '@naranhi/domain/common/time';
import { offerStatusAt } from '@naranhi/domain/offers/lifeCycle';
import {
  dealBand,
  type Offer,
  type OfferDetail,
  type ReceivedOffer,
} from '@naranhi/domain/offers/offer';

import type { User } from '../accounts/users.repository';
import type { DealRecord } from '../deals/deals.repository';
import type { RequestRecord } from '../requests/requests.repository';
import { summaryView } from '../requests/requests.views';
import type { DetailedOffer, RatedOffer } from './offers.repository';

function maskedView(offer: RatedOffer, request: RequestRecord, now: Instant): Offer {
  return {
    id: offer.id,
    requestId: offer.requestId,
    status: offerStatusAt(offer, request, now),
    offererRole: offer.offererRole,
    alias: offer.alias,
    isVerified: offer.isVerified,
    dealBand: dealBand(offer.completedDeals),
    createdAt: offer.createdAt,
    ...offer.terms,
  };
}

export function receivedView(
  offer: RatedOffer,
  request: RequestRecord,
  now: Instant,
): ReceivedOffer {
  const masked = maskedView(offer, request, now);
  const isUnseen = request.offersSeenAt === null || offer.createdAt > request.offersSeenAt;
  return { isNew: isUnseen && masked.status === 'sent', ...masked };
}

/** A withdrawn offer shows the request that it answered: later terms may not be for its sender. */
export function detailView(
  { offer, request, deal }: { offer: DetailedOffer; request: RequestRecord; deal?: DealRecord },
  viewer: User,
  now: Instant,
): OfferDetail {
  const isMine = offer.offererId === viewer.id;
  return {
    isMine,
    offererId: isMine || deal ? offer.offererId : undefined,
    request: summaryView({ ...request, ...offer.answered }, now),
    deal: deal
      ? {
          id: deal.id,
          offerer: { displayName: deal.offerer.displayName, phone: deal.offerer.phone },
        }
      : null,
    ...maskedView(offer, request, now),
  };
}
