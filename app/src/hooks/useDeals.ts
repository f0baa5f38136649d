import type { Deal } from '@naranhi/domain/deals/deal';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import { findListed } from '../api/lists';
import {
  cancelDeal,
  completeDeal,
  fetchDeal,
  fetchMyDeals,
  selectOffer,
} from '../services/deals.service';
import { useCachedChange } from './useChange';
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

export function useSelectOffer(): typeof selectOffer {
  return useCachedChange(selectOffer, keyOf);
}

export function useCompleteDeal(): typeof completeDeal {
  return useCachedChange(completeDeal, keyOf);
}

export function useCancelDeal(): typeof cancelDeal {
  return useCachedChange(cancelDeal, keyOf);
}
