import type { QueryKey } from '@tanstack/react-query';
import { useCallback } from 'react';

import { queryClient, refreshMine } from '../api/cache';

/**
 * Wraps a service call that changes something, so that the user's screens show the change.
 * They are refreshed after a failure too, since a refusal usually means that they were stale.
 */
export function useChange<Args extends unknown[], Reply>(
  change: (...args: Args) => Promise<Reply>,
): (...args: Args) => Promise<Reply> {
  return useCallback((...args) => change(...args).finally(refreshMine), [change]);
}

/** Like `useChange`, for a call that answers with what it changed. That shows without a refresh. */
export function useCachedChange<Args extends unknown[], Reply extends { id: string }>(
  change: (...args: Args) => Promise<Reply>,
  keyOf: (id: string) => QueryKey,
): (...args: Args) => Promise<Reply> {
  return useChange(async (...args: Args) => {
    const changed = await change(...args);
    queryClient.setQueryData(keyOf(changed.id), changed);
    return changed;
  });
}
