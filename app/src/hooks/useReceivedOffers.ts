import type { ReceivedOffer } from '@naranhi/domain/offers/offer';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { MINE, refreshMine } from '../api/cache';
import { fetchReceivedOffers, markOffersSeen } from '../services/receivedOffers.service';
import { useIsInView } from './useIsInView';

/** All the offers on one of the user's requests, oldest first. */
export function useReceivedOffers(requestId: string): UseQueryResult<ReceivedOffer[]> {
  return useQuery({
    queryKey: [MINE, 'receivedOffers', requestId],
    queryFn: () => fetchReceivedOffers(requestId),
    refetchOnMount: 'always',
  });
}

/**
 * Tells the server that the new offers have been seen. Gives their ids, which stay for as long as
 * the screen is open, so that the marks do not vanish before they are read.
 */
export function useNewOfferMarks(requestId: string, offers: ReceivedOffer[]): ReadonlySet<string> {
  const isInView = useIsInView();
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set());

  const unseen = offers.filter(({ isNew }) => isNew);
  if (unseen.some(({ id }) => !markedIds.has(id))) {
    setMarkedIds(new Set([...markedIds, ...unseen.map(({ id }) => id)]));
  }

  const newest = unseen.at(-1)?.createdAt;
  useEffect(() => {
    // If this fails, the offers are only marked new once more.
    if (isInView && newest) markOffersSeen(requestId, newest).then(refreshMine, () => {});
  }, [isInView, newest, requestId]);

  return markedIds;
}
