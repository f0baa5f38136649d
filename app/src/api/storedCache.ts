import { SECOND } from '@naranhi/domain/common/time';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { dehydrate, type DehydratedState, hydrate } from '@tanstack/react-query';
import { Image } from 'expo-image';

import { isWithheld } from '../utils/loading';
import { queryClient } from './cache';

const KEY = 'naranhi.cache';
/** Raise it when a cached reply changes shape. An older cache is then dropped, and fetched again. */
const FORMAT = 1;
// Android cannot read back an entry over 2 MB, and a Korean letter takes three bytes.
const MAX_LENGTH = 650_000;

let nextWrite: ReturnType<typeof setTimeout> | undefined;

/** Reads the stored cache, and keeps storing it from then on. */
export async function restoreCache(): Promise<void> {
  queryClient.getQueryCache().subscribe(storeSoon);
  const stored = JSON.parse((await AsyncStorage.getItem(KEY)) ?? '{}');
  if (stored.format === FORMAT) hydrate(queryClient, stored);
}

export async function clearCache(): Promise<void> {
  queryClient.clear();
  await Promise.all([storeNow(), Image.clearMemoryCache(), Image.clearDiskCache()]);
}

function storeSoon({ type }: { type: string }): void {
  if (type === 'updated' || type === 'removed') nextWrite ??= setTimeout(storeNow, SECOND);
}

function storeNow(): Promise<void> {
  clearTimeout(nextWrite);
  nextWrite = undefined;
  const { queries } = dehydrate(queryClient, {
    // A failed fetch keeps its rows, since that is just when they are needed.
    shouldDehydrateQuery: ({ state }) => state.data !== undefined && !isWithheld(state),
  });
  const kept = freshestThatFit(queries).map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }));
  return AsyncStorage.setItem(KEY, JSON.stringify({ format: FORMAT, queries: kept }));
}

function freshestThatFit(queries: DehydratedState['queries']): DehydratedState['queries'] {
  let room = MAX_LENGTH;
  return queries
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => {
      const { length } = JSON.stringify(query);
      if (length > room) return false;
      room -= length;
      return true;
    });
}
