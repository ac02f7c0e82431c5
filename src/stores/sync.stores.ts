import { createStore, type StoreApi } from 'zustand';

import type { Client } from '../api/client';
import { createSessionStorage } from '../services/session.service';
import { selectRecords, type Partitions } from '../services/sync/partitions';
import {
  createSyncService,
  INITIAL_SYNC_STATUS,
  type SyncService,
} from '../services/sync/sync.service';
import type { Adapters, Unsubscribe } from '../types/adapters';
import { createAlertActions } from './alerts.actions';
import type { DeviceState } from './device.store';
import { createListActions, selectListedProductIds } from './lists.actions';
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

/** The products that lists and alerts show offline. */
function selectSavedProductIds(partitions: Partitions): Set<string> {
  return new Set([
    ...selectListedProductIds(partitions),
    ...selectRecords(partitions, 'alerts').map(alert => alert.product_id),
  ]);
}

export async function hydrateSyncedStores({
  session,
  sync,
  listProducts,
}: SyncedStores): Promise<void> {
  await session.getState().restoreSession();
  const productIds = selectSavedProductIds(sync.getState().partitions);
  await listProducts.getState().loadProducts(productIds);
}

/** Fetches the products of items and alerts from other devices, so that they show offline too. */
function prefetchListProducts({ sync, listProducts }: SyncedStores) {
  const requestedIds = new Set<string>();
  return sync.subscribe((status, previous) => {
    const hasRecovered = previous.hasFailed && !status.hasFailed;
    if (status.partitions === previous.partitions && !hasRecovered) {
      return;
    }
    const { products, fetchProducts } = listProducts.getState();
    const missingIds = [...selectSavedProductIds(status.partitions)].filter(
      id => !products.has(id) && !requestedIds.has(id),
    );
    missingIds.forEach(id => requestedIds.add(id));
    fetchProducts(missingIds).catch(() =>
      missingIds.forEach(id => requestedIds.delete(id)),
    );
  });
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
