import { createContext, useContext } from 'react';

import type { Client } from '../../api/client';
import type { Dependencies, Stores } from '../../stores/dependencies';
import type { Adapters } from '../../types/adapters';

export const DependenciesContext = createContext<Dependencies | null>(null);

function useDependencies(): Dependencies {
  const dependencies = useContext(DependenciesContext);
  if (!dependencies) {
    throw new Error('DependenciesContext has no value; render inside <App>.');
  }
  return dependencies;
}

export function useAdapters(): Adapters {
  return useDependencies().adapters;
}

export function useApiClient(): Client {
  return useDependencies().apiClient;
}

/** Read a store with `useStore(useStores().name, selector)`. */
export function useStores(): Stores {
  return useDependencies().stores;
}
