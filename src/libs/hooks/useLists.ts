import { useQuery } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { ListItemRecord, ListRecord, ProductSummary } from '../../api';
import { selectRecords } from '../../services/sync/partitions';
import { selectList, type ListActions } from '../../stores/lists.actions';
import { getRetryDelayMs } from '../utils/backoff';
import { useStores } from './useDependencies';
import { useSyncState } from './useSync';

/** Oldest first. */
export function useLists(): readonly ListRecord[] {
  return useSyncState(({ partitions }) => selectRecords(partitions, 'lists'));
}

/** Follows a guest's list into the account's list that it was merged with at sign-in. */
export function useMergedListId(listId: string): string {
  return useSyncState(({ accountListIds }) => accountListIds[listId] ?? listId);
}

export function useList(listId: string): ListRecord | undefined {
  return useSyncState(({ partitions }) => selectList(partitions, listId));
}

/** Oldest first. An unchanged item keeps its identity, so a memoized row does not re-render. */
export function useListItems(listId: string): readonly ListItemRecord[] {
  return useSyncState(({ partitions }) =>
    selectRecords(partitions, 'list_items', listId),
  );
}

export function useListActions(): ListActions {
  return useStores().listActions;
}

/** The last known summaries, by product id. An unchanged summary keeps its identity. */
export function useListProducts(): ReadonlyMap<string, ProductSummary> {
  return useStore(useStores().listProducts, state => state.products);
}

/** Unlike `isError`, this stays true while a retry runs. */
function hasLastRequestFailed(query: {
  dataUpdatedAt: number;
  errorUpdatedAt: number;
}): boolean {
  return query.errorUpdatedAt > query.dataUpdatedAt;
}

interface ListPriceRefresh {
  isOutdated: boolean;
  refreshPrices: () => Promise<unknown>;
}

/** Refreshes the prices of a list's products, and retries until that succeeds. */
export function useListPriceRefresh(listId: string): ListPriceRefresh {
  const { listProducts, sync } = useStores();
  const query = useQuery({
    queryKey: ['listPrices', listId],
    staleTime: 0,
    // With `retry` instead, pull to refresh would spin until a request succeeds.
    refetchInterval: ({ state }) =>
      hasLastRequestFailed(state) && getRetryDelayMs(state.errorUpdateCount),
    async queryFn() {
      const { partitions } = sync.getState();
      const items = selectRecords(partitions, 'list_items', listId);
      await listProducts
        .getState()
        .fetchProducts(items.map(item => item.product_id));
      return null;
    },
  });
  return {
    isOutdated: hasLastRequestFailed(query),
    refreshPrices: query.refetch,
  };
}
