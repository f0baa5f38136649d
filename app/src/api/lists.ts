import type { Page } from '@naranhi/domain/api/page';
import type { InfiniteData, QueryKey } from '@tanstack/react-query';

import { queryClient } from './cache';

/** Looks in every cached list whose key starts with `queryKey`. */
export function findListed<Item extends { id: string }>(
  queryKey: QueryKey,
  id: string,
): Item | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<Item>>>({ queryKey })
    .flatMap(([, list]) => list?.pages ?? [])
    .flatMap((page) => page.items)
    .find((item) => item.id === id);
}
