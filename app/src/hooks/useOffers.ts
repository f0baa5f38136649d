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
  return (id) => withdraw(id).finally(refreshListings);
}
