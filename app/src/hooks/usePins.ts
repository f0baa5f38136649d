import { MINUTE } from '@naranhi/domain/common/time';
import type { Pins } from '@naranhi/domain/map/pins';
import type { Bounds } from '@naranhi/domain/places/geography';
import type { BrowseFilters } from '@naranhi/domain/requests/browse';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { fetchPins } from '../services/map.service';
import { LISTINGS } from './useListings';

/** The last area's pins stay until the next area's arrive. */
export function usePins(filters: BrowseFilters, area?: Bounds): UseQueryResult<Pins> {
  return useQuery({
    queryKey: [LISTINGS, 'pins', filters, area],
    queryFn: () => fetchPins({ ...filters, ...area }),
    enabled: area !== undefined,
    placeholderData: keepPreviousData,
    // Every pan makes a new key, and those must not crowd the lists out of the stored cache.
    gcTime: MINUTE,
  });
}
