import type { Page } from '@naranhi/domain/api/page';
import { matchesApi } from '@naranhi/domain/matches/api';
import type { Match } from '@naranhi/domain/matches/match';

import { call } from '../api/client';

export function fetchMatches(id: string, cursor?: string): Promise<Page<Match>> {
  return call(matchesApi.list, { id, query: { cursor } });
}

export async function fetchMatchCount(id: string): Promise<number> {
  return (await call(matchesApi.count, { id })).count;
}
