import AsyncStorage from '@react-native-async-storage/async-storage';
import { create, type StoreApi, type UseBoundStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

interface Format<State> {
  name: string;
  /** Stored with the data. A new version needs a `migrate`, so that nothing typed is lost. */
  version: number;
  /** Picks what is stored, if not all of it is. */
  partialize?(state: State): State;
}

const restorers: (() => Promise<void> | void)[] = [];
const personalResets: (() => void)[] = [];

/** A store that outlives a restart. */
export function createPhoneStore<State extends object>(
  { name, ...format }: Format<State>,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const storage = createJSONStorage<State>(() => AsyncStorage);
  const store = create<State>()(
    persist(() => initial, { name: `naranhi.${name}`, ...format, storage, skipHydration: true }),
  );
  restorers.push(() => store.persist.rehydrate());
  return store;
}

/** A store that outlives a restart, and belongs to one account. */
export function createPersonalStore<State extends object>(
  format: Format<State>,
  initial: State,
): UseBoundStore<StoreApi<State>> {
  const store = createPhoneStore(format, initial);
  personalResets.push(() => store.setState(initial, true));
  return store;
}

export async function restoreStores(): Promise<void> {
  await Promise.all(restorers.map((restore) => restore()));
}

export function clearPersonalStores(): void {
  for (const reset of personalResets) reset();
}
