import type { OfferDetail } from '@naranhi/domain/offers/offer';
import type { OfferStatus } from '@naranhi/domain/offers/status';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import { findListed } from '../api/lists';
import {
  fetchMyOffers,
  fetchOffer,
  fetchOfferCounts,
  sendOffer,
  withdrawOffer,
} from '../services/offers.service';
import { discardDraft } from '../stores/drafts.store';
import { useChange } from './useChange';
import { refreshListings } from './useListings';
import { type Pages, usePages } from './usePages';

const MY_OFFERS = [MINE, 'offers'];

export function useOffer(id: string): UseQueryResult<OfferDetail> {
  return useQuery({
    queryKey: [MINE, 'offer', id],
    queryFn: () => fetchOffer(id),
    initialData: () => findListed<OfferDetail>(MY_OFFERS, id),
    initialDataUpdatedAt: 0,
  });
}

export function useMyOffers(status?: OfferStatus): Pages<OfferDetail> {
  return usePages([...MY_OFFERS, { status }], (cursor) => fetchMyOffers({ status, cursor }));
}

export function useOfferCounts(): UseQueryResult<Record<OfferStatus, number>> {
  return useQuery({ queryKey: [MINE, 'offerCounts'], queryFn: fetchOfferCounts });
}

export function useSendOffer(): typeof sendOffer {
  const send = useChange(sendOffer);
  return (...offer) => send(...offer).finally(refreshListings);
}

export function useWithdrawOffer(): typeof withdrawOffer {
  const withdraw = useChange(withdrawOffer);
  return async (id) => {
    const withdrawn = await withdraw(id).finally(refreshListings);
    // A lost reply leaves the offer's draft behind, and sending that again would only repeat it.
    discardDraft(offerDraftKey(withdrawn.requestId));
    return withdrawn;
  };
}

export function offerDraftKey(requestId: string): string {
  return `offer.${requestId}`;
}
