import { DAY, SECOND } from '@naranhi/domain/common/time';
import { QueryClient } from '@tanstack/react-query';

/**
 * Starts the key of every query about the user's own affairs. These are fetched again after any
 * change and any news. Lists of other people's things are not, so they never jump under a finger.
 */
export const MINE = 'mine';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Always trying, and only once, is what lets a screen say what happened and offer Retry.
    queries: {
      networkMode: 'always',
      retry: false,
      refetchOnReconnect: true,
      staleTime: 10 * SECOND,
      gcTime: DAY,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

export function refreshMine(): void {
  void queryClient.invalidateQueries({ queryKey: [MINE] });
}
