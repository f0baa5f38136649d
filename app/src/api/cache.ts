import { DAY, SECOND } from '@naranhi/domain/common/time';
import { QueryClient } from '@tanstack/react-query';

/**
 * Starts the key of every query about the user's own affairs. These are fetched again after any
 * change and any news. Lists of other people's things are not, so they never jump under a finger.
 */
export const MINE = 'mine';

const GATHERING_TIME = SECOND / 4;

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
  void fetchMineAgain();
}

function fetchMineAgain(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: [MINE] });
}

let hasNews = false;
let isCatchingUp = false;

/** News comes in bursts. One refresh serves all that has gathered, and the next waits for it. */
export async function refreshMineOnNews(): Promise<void> {
  hasNews = true;
  if (isCatchingUp) return;
  isCatchingUp = true;
  while (hasNews) {
    await new Promise<void>((resume) => setTimeout(resume, GATHERING_TIME));
    hasNews = false;
    await fetchMineAgain();
  }
  isCatchingUp = false;
}
