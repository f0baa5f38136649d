import type { OwnRequest } from '@naranhi/domain/requests/request';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import {
  closeRequest,
  editRequest,
  fetchMyRequests,
  fetchOwnRequest,
  postRequest,
} from '../services/requests.service';
import { useChange } from './useChange';
import { type Pages, usePages } from './usePages';

export function useMyRequests(state?: 'open' | 'past'): Pages<OwnRequest> {
  return usePages([MINE, 'requests', { state }], (cursor) => fetchMyRequests({ state, cursor }));
}

export function useOwnRequest(id: string): UseQueryResult<OwnRequest> {
  return useQuery({ queryKey: [MINE, 'request', id], queryFn: () => fetchOwnRequest(id) });
}

export function usePostRequest(): typeof postRequest {
  return useChange(postRequest);
}

export function useEditRequest(): typeof editRequest {
  return useChange(editRequest);
}

export function useCloseRequest(): typeof closeRequest {
  return useChange(closeRequest);
}
