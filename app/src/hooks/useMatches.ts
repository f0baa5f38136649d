import type { Match } from '@naranhi/domain/matches/match';
import {
  type QueryKey,
  usePrefetchQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { MINE } from '../api/cache';
import { fetchMatchCount, fetchMatches } from '../services/matches.service';
import { type Pages, usePages } from './usePages';

export function useMatches(requestId: string): Pages<Match> {
  return usePages([MINE, 'matches', requestId], (cursor) => fetchMatches(requestId, cursor));
}

function countQuery(requestId: string): { queryKey: QueryKey; queryFn(): Promise<number> } {
  return { queryKey: [MINE, 'matchCount', requestId], queryFn: () => fetchMatchCount(requestId) };
}

export function useMatchCount(requestId: string): UseQueryResult<number> {
  return useQuery(countQuery(requestId));
}

/** Asks beside the request itself, before it is known to be of a kind that has matches. */
export function usePrefetchMatchCount(requestId: string): void {
  usePrefetchQuery(countQuery(requestId));
}
