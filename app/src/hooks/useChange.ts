import { useCallback } from 'react';

import { refreshMine } from '../api/cache';

/**
 * Wraps a service call that changes something, so that the user's screens show the change.
 * They are refreshed after a failure too, since a refusal usually means that they were stale.
 */
export function useChange<Args extends unknown[], Reply>(
  change: (...args: Args) => Promise<Reply>,
): (...args: Args) => Promise<Reply> {
  return useCallback((...args) => change(...args).finally(refreshMine), [change]);
}
