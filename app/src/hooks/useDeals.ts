import type { Deal } from '@naranhi/domain/deals/deal';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import {
  cancelDeal,
  completeDeal,
  fetchDeal,
  fetchMyDeals,
  selectOffer,
} from '../services/deals.service';
import { useChange } from './useChange';
import { type Pages, usePages } from './usePages';

export function useDeal(id: string): UseQueryResult<Deal> {
  return useQuery({ queryKey: [MINE, 'deal', id], queryFn: () => fetchDeal(id) });
}

export function useMyDeals(): Pages<Deal> {
  return usePages([MINE, 'deals'], fetchMyDeals);
}

export function useSelectOffer(): typeof selectOffer {
  return useChange(selectOffer);
}

export function useCompleteDeal(): typeof completeDeal {
  return useChange(completeDeal);
}

export function useCancelDeal(): typeof cancelDeal {
  return useChange(cancelDeal);
}
