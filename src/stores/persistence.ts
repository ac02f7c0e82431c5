import type { StoreApi } from 'zustand';
import { createJSONStorage, type PersistOptions } from 'zustand/middleware';

import type { KeyValueStorage } from '../types/adapters';

export type PersistedStore<State> = StoreApi<State> & {
  persist: { rehydrate: () => Promise<void> | void };
};

/** Options for zustand's `persist`. `hydrateStores` reads the stored state. */
export function getPersistOptions<State>(
  name: string,
  storage: KeyValueStorage,
): PersistOptions<State> {
  return {
    name: `lowtag.${name}`,
    version: 1,
    storage: createJSONStorage(() => storage),
    skipHydration: true,
  };
}
