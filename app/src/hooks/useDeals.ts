import type { Deal } from '@naranhi/domain/deals/deal';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE, queryClient } from '../api/cache';
import { findListed } from '../api/lists';
import {
  cancelDeal,
  completeDeal,
  fetchDeal,
  fetchMyDeals,
  selectOffer,
} from '../services/deals.service';
import { useChange } from './useChange';
import { type Pages, usePages } from './usePages';

export const MY_DEALS: QueryKey = [MINE, 'deals'];

const keyOf = (id: string): QueryKey => [MINE, 'deal', id];

/** A listed deal shows at once, so that its chat does not wait for it. It is fetched all the same. */
export function useDeal(id: string): UseQueryResult<Deal> {
  return useQuery({
    queryKey: keyOf(id),
    queryFn: () => fetchDeal(id),
    initialData: () => findListed<Deal>(MY_DEALS, id),
    staleTime: 0,
  });
}

export function useMyDeals(): Pages<Deal> {
  return usePages(MY_DEALS, fetchMyDeals);
}

/** Caches the new deal, for the deal room that opens next. */
export function useSelectOffer(): typeof selectOffer {
  return useChange(async (offerId) => {
    const deal = await selectOffer(offerId);
    queryClient.setQueryData(keyOf(deal.id), deal);
    return deal;
  });
}

export function useCompleteDeal(): typeof completeDeal {
  return useChange(completeDeal);
}

export function useCancelDeal(): typeof cancelDeal {
  return useChange(cancelDeal);
}
