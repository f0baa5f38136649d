import type { Instant } from '@naranhi/domain/common/time';
import { offerStatusAt } from '@naranhi/domain/offers/lifeCycle';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import type { ListedRequest, OwnRequest, RequestSummary } from '@naranhi/domain/requests/request';

import type { Listing } from './listings.repository';
import type { OwnRequestRecord, RequestRecord } from './requests.repository';

export function summaryView(request: RequestRecord, now: Instant): RequestSummary {
  return {
    id: request.id,
    status: statusAt(request, now),
    version: request.version,
    ownerAlias: request.ownerAlias,
    offerCount: request.offerCount,
    createdAt: request.createdAt,
    expiresAt: request.expiresAt,
    ...request.terms,
  };
}

export function ownView(request: OwnRequestRecord, now: Instant): OwnRequest {
  const isOpen = statusAt(request, now) === 'open';
  return {
    isMine: true,
    ownerId: request.ownerId,
    autoRepost: request.autoRepost,
    newOfferCount: isOpen ? request.newOfferCount : 0,
    lowestOfferKrw: isOpen ? request.lowestOfferKrw : null,
    dealId: request.dealId,
    ...summaryView(request, now),
  };
}

export function listedView(listing: Listing, now: Instant): ListedRequest {
  const { myOffer } = listing;
  return {
    isMine: false,
    myOffer: myOffer && { id: myOffer.id, status: offerStatusAt(myOffer, listing, now) },
    ...summaryView(listing, now),
  };
}
