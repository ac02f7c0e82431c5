import { createStore, type StoreApi } from 'zustand';

import type { Client } from '../api/client';
import { createSessionStorage } from '../services/session.service';
import { NO_PARTITIONS, type Partitions } from '../services/sync/partitions';
import {
  createSyncService,
  INITIAL_SYNC_STATUS,
  type SyncService,
} from '../services/sync/sync.service';
import type { Adapters, Unsubscribe } from '../types/adapters';
import { createAlertActions } from './alerts.actions';
import type { DeviceState } from './device.store';
import { createListActions } from './lists.actions';
import { createListProductsStore } from './lists.products.store';
import { createPreferenceActions } from './preferences.actions';
import { createSavedSearchActions } from './savedSearches.actions';
import { createSessionStore } from './session.store';

/** Creates the stores and actions of everything that the shopper owns. */
export function createSyncedStores(adapters: Adapters, client: Client) {
  const { idGenerator, storage } = adapters;
  const sync = createStore(() => INITIAL_SYNC_STATUS);
  const syncService: SyncService = createSyncService(adapters, client, {
    onStatusChange: status => sync.setState(status),
    onUserReceived: user => session.getState().updateUser(user),
  });
  const session = createSessionStore(
    client,
    createSessionStorage(adapters),
    syncService,
  );
  const listProducts = createListProductsStore(client, storage);
  return {
    session,
    sync,
    syncService,
    listProducts,
    listActions: createListActions(syncService, listProducts, idGenerator),
    alertActions: createAlertActions(syncService, listProducts, idGenerator),
    savedSearchActions: createSavedSearchActions(syncService, idGenerator),
    preferenceActions: createPreferenceActions(syncService),
  };
}

export type SyncedStores = ReturnType<typeof createSyncedStores>;

/** The products that lists and alerts show offline. A partition unchanged since `previous` is skipped. */
function listSavedProductIds(
  partitions: Partitions,
  previous = NO_PARTITIONS,
): string[] {
  return [...partitions]
    .filter(([name, partition]) => previous.get(name) !== partition)
    .flatMap(([, { records }]) => records)
    .filter(record => 'product_id' in record)
    .map(record => record.product_id);
}

export async function hydrateSyncedStores({
  session,
  sync,
  listProducts,
}: SyncedStores): Promise<void> {
  await session.getState().restoreSession();
  const productIds = listSavedProductIds(sync.getState().partitions);
  await listProducts.getState().loadProducts(new Set(productIds));
}

/** Fetches the products of items and alerts from other devices, so that they show offline too. */
function prefetchListProducts({
  sync,
  listProducts,
}: SyncedStores): Unsubscribe {
  const requestedIds = new Set<string>();

  function fetchMissingProducts(previous?: Partitions) {
    const { hasLoaded, products, fetchProducts } = listProducts.getState();
    // Until the stored summaries are read, every product would count as missing.
    if (!hasLoaded) {
      return;
    }
    const missingIds = new Set(
      listSavedProductIds(sync.getState().partitions, previous).filter(
        id => !products.has(id) && !requestedIds.has(id),
      ),
    );
    missingIds.forEach(id => requestedIds.add(id));
    fetchProducts([...missingIds]).catch(() =>
      missingIds.forEach(id => requestedIds.delete(id)),
    );
  }

  const subscriptions = [
    listProducts.subscribe((_, previous) => {
      if (!previous.hasLoaded) {
        fetchMissingProducts();
      }
    }),
    sync.subscribe((status, previous) => {
      const hasRecovered = previous.hasFailed && !status.hasFailed;
      fetchMissingProducts(hasRecovered ? undefined : previous.partitions);
    }),
  ];
  return () => subscriptions.forEach(unsubscribe => unsubscribe());
}

/** Syncs while the app is in the foreground and online, until the returned function is called. */
export function startSync(
  stores: SyncedStores,
  device: StoreApi<DeviceState>,
): Unsubscribe {
  const followDevice = ({ isActive, isOnline }: DeviceState) =>
    stores.syncService.setEnabled(isActive && isOnline);
  const stopPrefetching = prefetchListProducts(stores);
  const stopFollowingDevice = device.subscribe(followDevice);
  followDevice(device.getState());
  return () => {
    stopPrefetching();
    stopFollowingDevice();
    stores.syncService.setEnabled(false);
  };
}
