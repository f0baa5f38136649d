import { bestFirst, type Sort, sortOffers } from '@naranhi/domain/comparing/sorting';
import type { Offer } from '@naranhi/domain/offers/offer';
import type { RequestTerms } from '@naranhi/domain/requests/request';
import { useCallback, useMemo, useState } from 'react';

interface SteadyOrder {
  rows: Offer[];
  /** How many offers wait at the end of the rows, not yet sorted in. */
  arrivalCount: number;
  sort: Sort;
  sortBy(sort: Sort): void;
}

/**
 * Sorts the offers and then holds that order, so that nothing moves under a finger. A withdrawn
 * offer keeps its place and an arrival joins at the end, until the user sorts again.
 */
export function useSteadyOrder(
  request: RequestTerms,
  offers: Offer[],
  isFromCache: boolean,
): SteadyOrder {
  const [sort, setSort] = useState(() => bestFirst(request, 'price'));
  const [held, setHeld] = useState<Offer[] | null>(null);
  if (!held && !isFromCache && offers.length > 0) setHeld(offers);
  const whenSorted = held ?? offers;

  const rows = useMemo(() => {
    const sorted = sortOffers(request, whenSorted, sort);
    // A Map keeps each key's first place and its last value.
    return [...new Map([...sorted, ...offers].map((offer) => [offer.id, offer])).values()];
  }, [request, offers, whenSorted, sort]);

  const sortBy = useCallback((next: Sort) => {
    setSort(next);
    setHeld(null);
  }, []);

  return { rows, arrivalCount: rows.length - whenSorted.length, sort, sortBy };
}
