import { DAY, SECOND } from '@naranhi/domain/common/time';
import { QueryClient, type QueryKey } from '@tanstack/react-query';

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

/** Brings every query whose key starts with `queryKey` up to date with a change just made. */
export async function fetchAgain(queryKey: QueryKey): Promise<void> {
  const firstLoads = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: 'fetching' })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ queryKey });
  // TanStack Query does not restart a first load, although its reply may be older than the change.
  await queryClient.invalidateQueries({
    predicate: (query) => firstLoads.includes(query) && query.state.status === 'success',
  });
}

export function refreshMine(): void {
  void fetchAgain([MINE]);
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
    await fetchAgain([MINE]);
  }
  isCatchingUp = false;
}
