import type { Instant } from '@naranhi/domain/common/time';
import { statusAt } from '@naranhi/domain/requests/lifeCycle';
import type { OwnRequest } from '@naranhi/domain/requests/request';
import { type QueryKey, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import {
  closeRequest,
  editRequest,
  fetchMyRequests,
  fetchOwnRequest,
  postRequest,
} from '../services/requests.service';
import { both, type Loading } from '../utils/loading';
import { useCachedChange } from './useChange';
import { type Pages, usePages } from './usePages';

export function useMyRequests(state?: 'open' | 'past'): Pages<OwnRequest> {
  return usePages([MINE, 'requests', { state }], (cursor) => fetchMyRequests({ state, cursor }));
}

interface RequestsByState {
  open: OwnRequest[];
  past: OwnRequest[];
  hasMoreOpen: boolean;
}

/** A request that has run out since it was fetched is past, without waiting for the server. */
export function useRequestsByState(now: Instant): Loading<RequestsByState> {
  const openPages = useMyRequests('open');
  const lists = both(openPages, useMyRequests('past'));
  if (!lists.data) return { ...lists, data: undefined };

  const [fetchedOpen, past] = lists.data;
  // The two lists arrive apart, so for a moment a request that has just ended is in both.
  const unended = fetchedOpen.filter(({ id }) => !past.some((ended) => ended.id === id));
  const open = unended.filter((request) => statusAt(request, now) === 'open');
  const runOut = unended.filter((request) => !open.includes(request));
  return {
    ...lists,
    data: { open, past: [...runOut, ...past], hasMoreOpen: openPages.hasNextPage },
  };
}

const keyOf = (id: string): QueryKey => [MINE, 'request', id];

export function useOwnRequest(id: string): UseQueryResult<OwnRequest> {
  return useQuery({ queryKey: keyOf(id), queryFn: () => fetchOwnRequest(id) });
}

export function usePostRequest(): typeof postRequest {
  return useCachedChange(postRequest, keyOf);
}

export function useEditRequest(): typeof editRequest {
  return useCachedChange(editRequest, keyOf);
}

export function useCloseRequest(): typeof closeRequest {
  return useCachedChange(closeRequest, keyOf);
}
