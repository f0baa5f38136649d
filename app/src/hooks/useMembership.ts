import type {
  HistoryEntry,
  Membership,
  QueuedPlusRequest,
} from '@naranhi/domain/membership/membership';
import { requestsToEnd } from '@naranhi/domain/membership/slots';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { MINE } from '../api/cache';
import {
  declinePlus,
  fetchMembership,
  fetchMembershipHistory,
  fetchPlusQueue,
  grantPlus,
  leavePlus,
  requestPlus,
  withdrawPlusRequest,
} from '../services/membership.service';
import { useChange } from './useChange';
import { type Pages, usePages } from './usePages';

export function useMembership(): UseQueryResult<Membership> {
  return useQuery({ queryKey: [MINE, 'membership'], queryFn: fetchMembership });
}

/** Calls back when the server says that there is room for a request. A cached answer does not count. */
export function useOnFreeSlot(callback: () => void): void {
  const { data, isSuccess, isFetchedAfterMount } = useMembership();
  const hasFreeSlot = isSuccess && isFetchedAfterMount && requestsToEnd(data.slots) === 0;
  const onFreeSlot = useEffectEvent(callback);
  useEffect(() => {
    if (hasFreeSlot) onFreeSlot();
  }, [hasFreeSlot]);
}

export function useMembershipHistory(): Pages<HistoryEntry> {
  return usePages([MINE, 'membershipHistory'], fetchMembershipHistory);
}

export function useRequestPlus(): typeof requestPlus {
  return useChange(requestPlus);
}

export function useWithdrawPlusRequest(): typeof withdrawPlusRequest {
  return useChange(withdrawPlusRequest);
}

export function useLeavePlus(): typeof leavePlus {
  return useChange(leavePlus);
}

export function usePlusQueue(): Pages<QueuedPlusRequest> {
  return usePages([MINE, 'plusQueue'], fetchPlusQueue);
}

export function useGrantPlus(): typeof grantPlus {
  return useChange(grantPlus);
}

export function useDeclinePlus(): typeof declinePlus {
  return useChange(declinePlus);
}
