import type { BrowseFilters } from '@naranhi/domain/requests/browse';
import type { ListedRequest } from '@naranhi/domain/requests/request';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchAgain, MINE } from '../api/cache';
import { findListed } from '../api/lists';
import { fetchListing, fetchListings } from '../services/listings.service';
import { type Pages, usePages } from './usePages';

/** Starts the key of every list of other people's requests. */
export const LISTINGS = 'listings';
const BROWSED = [LISTINGS, 'browse'];

export function useListings(filters: BrowseFilters): Pages<ListedRequest> {
  return usePages([...BROWSED, filters], (cursor) => fetchListings({ ...filters, cursor }));
}

/** It holds the user's own offer, and so counts among their affairs. */
export function useListing(id: string): UseQueryResult<ListedRequest> {
  return useQuery({
    queryKey: [MINE, 'listing', id],
    queryFn: () => fetchListing(id),
    initialData: () => findListed<ListedRequest>(BROWSED, id),
    initialDataUpdatedAt: 0,
  });
}

/** The lists mark where the user has offered, so sending or withdrawing changes them. */
export function refreshListings(): void {
  void fetchAgain([LISTINGS]);
}
