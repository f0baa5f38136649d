import { MINUTE } from '@naranhi/domain/common/time';
import type { Pins } from '@naranhi/domain/map/pins';
import type { Bounds } from '@naranhi/domain/places/geography';
import type { BrowseFilters } from '@naranhi/domain/requests/browse';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { fetchPins } from '../services/map.service';
import type { Loading } from '../utils/loading';
import { LISTINGS } from './useListings';

/** The last area's pins stay until the next area's arrive, even if that call fails. */
export function usePins(
  filters: BrowseFilters,
  area?: Bounds,
): Loading<Pins> & { isFetching: boolean } {
  const [latest, setLatest] = useState<Pins>();
  const { data, error, refetch, isFetching } = useQuery({
    queryKey: [LISTINGS, 'pins', filters, area],
    queryFn: () => fetchPins({ ...filters, ...area }),
    enabled: area !== undefined,
    // Every pan makes a new key, and those must not crowd the lists out of the stored cache.
    gcTime: MINUTE,
  });
  if (data && data !== latest) setLatest(data);
  return { data: latest, error, refetch, isFetching };
}
