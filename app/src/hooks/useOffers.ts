import type { OfferDetail } from '@naranhi/domain/offers/offer';
import type { OfferStatus } from '@naranhi/domain/offers/status';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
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

export function useOffer(id: string): UseQueryResult<OfferDetail> {
  return useQuery({ queryKey: [MINE, 'offer', id], queryFn: () => fetchOffer(id) });
}

export function useMyOffers(status?: OfferStatus): Pages<OfferDetail> {
  return usePages([MINE, 'offers', { status }], (cursor) => fetchMyOffers({ status, cursor }));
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
