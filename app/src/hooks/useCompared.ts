import { bestToCompare, rankOffers } from '@naranhi/domain/comparing/ranking';
import type { Offer } from '@naranhi/domain/offers/offer';
import type { OwnRequest } from '@naranhi/domain/requests/request';
import { useMemo, useState } from 'react';

import { both, type Loading } from '../utils/loading';
import { useReceivedOffers } from './useReceivedOffers';
import { useOwnRequest } from './useRequests';

export interface Compared {
  request: OwnRequest;
  /** Best first. */
  offers: Offer[];
}

/** The ticked offers, or else the best ones. They are chosen once, so no column comes or goes. */
export function useCompared(requestId: string, tickedIds: string[]): Loading<Compared> {
  const query = both(useOwnRequest(requestId), useReceivedOffers(requestId));
  const [ids, setIds] = useState(tickedIds.length > 0 ? tickedIds : null);
  const [request, received] = query.data ?? [];

  const data = useMemo(() => {
    if (!request || !received) return undefined;
    const offers = ids
      ? received.filter(({ id }) => ids.includes(id))
      : bestToCompare(request, received);
    return { request, offers: rankOffers(request, offers) };
  }, [request, received, ids]);

  if (data && !ids) setIds(data.offers.map(({ id }) => id));
  return { ...query, data };
}
