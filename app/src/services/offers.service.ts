import type { Page } from '@naranhi/domain/api/page';
import { type MyOffersQuery, offersApi } from '@naranhi/domain/offers/api';
import type { OfferDetail, OfferInput } from '@naranhi/domain/offers/offer';
import type { OfferStatus } from '@naranhi/domain/offers/status';

import { call } from '../api/client';

export function fetchOffer(id: string): Promise<OfferDetail> {
  return call(offersApi.read, { id });
}

export function fetchMyOffers(query: Partial<MyOffersQuery>): Promise<Page<OfferDetail>> {
  return call(offersApi.mine, { query });
}

export function fetchOfferCounts(): Promise<Record<OfferStatus, number>> {
  return call(offersApi.counts);
}

export function sendOffer(
  requestId: string,
  body: OfferInput,
  idempotencyKey: string,
): Promise<OfferDetail> {
  return call(offersApi.send, { id: requestId, body, idempotencyKey });
}

export function withdrawOffer(id: string): Promise<OfferDetail> {
  return call(offersApi.withdraw, { id });
}
