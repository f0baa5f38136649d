import { DAY, SECOND } from '@naranhi/domain/common/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { type PersistedClient, persistQueryClient } from '@tanstack/react-query-persist-client';
import { Image } from 'expo-image';

/** Raise it when a cached reply changes shape. An older cache is then dropped, and fetched again. */
const CACHE_FORMAT = '1';
const KEPT_FOR = 14 * DAY;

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
      gcTime: KEPT_FOR,
    },
    mutations: { networkMode: 'always', gcTime: 0 },
  },
});

// Android cannot read back an entry over 2 MB, and a Korean letter takes three bytes.
const MAX_STORED_LENGTH = 650_000;

/** Keeps the most recently fetched queries that fit. */
function serialize(client: PersistedClient): string {
  let room = MAX_STORED_LENGTH;
  const queries = [...client.clientState.queries]
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    })
    // A stored error would come back as a bare object. The query is fetched again anyway.
    .map((query) => ({ ...query, state: { ...query.state, status: 'success', error: null } }));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'naranhi.cache',
  serialize,
});

/** Reads the stored cache, and keeps storing it from then on. */
export async function restoreCache(): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: KEPT_FOR,
    buster: CACHE_FORMAT,
    // By default a query is dropped once a fetch fails, which is just when its rows are needed.
    dehydrateOptions: { shouldDehydrateQuery: ({ state }) => state.data !== undefined },
  });
  await restored;
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await Promise.all([persister.removeClient(), Image.clearMemoryCache(), Image.clearDiskCache()]);
}

export function refreshMine(): void {
  void queryClient.invalidateQueries({ queryKey: [MINE] });
}
