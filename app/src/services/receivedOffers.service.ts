import type { Instant } from '@naranhi/domain/common/time';
import { offersApi } from '@naranhi/domain/offers/api';
import type { ReceivedOffer } from '@naranhi/domain/offers/offer';

import { call } from '../api/client';

export async function fetchReceivedOffers(requestId: string): Promise<ReceivedOffer[]> {
  const { items } = await call(offersApi.received, { id: requestId });
  return items;
}

export function markOffersSeen(requestId: string, upTo: Instant): Promise<void> {
  return call(offersApi.markSeen, { id: requestId, body: { upTo } });
}
