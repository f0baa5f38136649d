import type { Match } from '@naranhi/domain/matches/match';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { MINE } from '../api/cache';
import { fetchMatchCount, fetchMatches } from '../services/matches.service';
import { type Pages, usePages } from './usePages';

export function useMatches(requestId: string): Pages<Match> {
  return usePages([MINE, 'matches', requestId], (cursor) => fetchMatches(requestId, cursor));
}

export function useMatchCount(requestId: string): UseQueryResult<number> {
  return useQuery({
    queryKey: [MINE, 'matchCount', requestId],
    queryFn: () => fetchMatchCount(requestId),
  });
}
