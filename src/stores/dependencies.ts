import type { QueryClient } from '@tanstack/react-query';
import type { i18n } from 'i18next';

import { createClient, type Client } from '../api/client';
import { createI18n } from '../libs/i18n';
import { createCatalogCache } from '../services/catalogCache.service';
import { createHttpClient } from '../services/http.service';
import { createQueryClient } from '../services/query.service';
import type { Adapters, Unsubscribe } from '../types/adapters';
import { createAppearanceStore } from './appearance.store';
import { createAreaStore } from './area.store';
import { createDeviceStore, watchDevice } from './device.store';
import { createInterruptedFormsStore } from './interruptedForms.store';
import { createIntroductionStore } from './introduction.store';
import { startNotifications } from './notifications';
import { createRecentSearchesStore } from './recentSearches.store';
import {
  createSyncedStores,
  hydrateSyncedStores,
  startSync,
} from './sync.stores';
import { createToastStore } from './toast.store';

function createStores(
  adapters: Adapters,
  apiClient: Client,
  queryClient: QueryClient,
) {
  return {
    appearance: createAppearanceStore(adapters.storage),
    area: createAreaStore(adapters.storage),
    catalogCache: createCatalogCache(queryClient, adapters.storage),
    device: createDeviceStore(adapters),
    interruptedForms: createInterruptedFormsStore(),
    introduction: createIntroductionStore(adapters.storage),
    recentSearches: createRecentSearchesStore(adapters.storage),
    toast: createToastStore(),
    ...createSyncedStores(adapters, apiClient),
  };
}

export type Stores = ReturnType<typeof createStores>;

/** All state of one app instance. No module holds any, so instances are independent. */
export interface Dependencies {
  adapters: Adapters;
  /** Pass it as `client` to the functions of `src/api`. */
  apiClient: Client;
  i18n: i18n;
  queryClient: QueryClient;
  stores: Stores;
}

export function createDependencies(adapters: Adapters): Dependencies {
  const { apiUrl } = adapters.configuration;
  const httpClient = createHttpClient(
    apiUrl,
    (): boolean => stores.device.getState().isOnline,
  );
  const apiClient = createClient({ axios: httpClient, throwOnError: true });
  const queryClient = createQueryClient();
  const stores = createStores(adapters, apiClient, queryClient);
  return {
    adapters,
    apiClient,
    i18n: createI18n(),
    queryClient,
    stores,
  };
}

/** Reads the stored state. The app renders its first screen after this resolves. */
export async function hydrateStores(stores: Stores): Promise<void> {
  await Promise.all([
    stores.appearance.persist.rehydrate(),
    stores.area.persist.rehydrate(),
    stores.catalogCache.restoreQueries(),
    stores.introduction.persist.rehydrate(),
    stores.recentSearches.persist.rehydrate(),
    hydrateSyncedStores(stores),
  ]);
}

/** Starts the subscriptions and timers, and returns the function that stops them. */
export function startDependencies(dependencies: Dependencies): Unsubscribe {
  const { adapters, queryClient, stores } = dependencies;
  const stopWatchingDevice = watchDevice(stores.device, adapters);
  const stopCaching = stores.catalogCache.startSaving();
  const stopNotifications = startNotifications(dependencies);
  const stopSync = startSync(stores, stores.device);
  const stopWatchingSession = stores.session.subscribe(({ user }, previous) => {
    if (previous.user && previous.user.id !== user?.id) {
      stores.catalogCache.resetUserQueries();
    }
  });
  const stopRefetching = stores.device.subscribe((device, previous) => {
    const canRefetch = device.isOnline && device.isActive;
    if (canRefetch && !(previous.isOnline && previous.isActive)) {
      queryClient.refetchQueries({ type: 'active', stale: true });
    }
  });
  return () => {
    stopRefetching();
    stopWatchingSession();
    stopSync();
    stopNotifications();
    stopCaching();
    stopWatchingDevice();
    queryClient.clear();
  };
}
