import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import type { ListItemRecord, ListRecord, ProductSummary } from '../../api';
import { selectRecords } from '../../services/sync/partitions';
import { selectList, type ListActions } from '../../stores/lists.actions';
import { useStores } from './useDependencies';
import { useSyncState } from './useSync';

/** Oldest first. */
export function useLists(): readonly ListRecord[] {
  return useSyncState(({ partitions }) => selectRecords(partitions, 'lists'));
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

/** Refreshes the prices of a list's products. `isError` means that they may be outdated. */
export function useListPriceRefresh(listId: string): UseQueryResult<null> {
  const { listProducts, sync } = useStores();
  return useQuery({
    queryKey: ['listPrices', listId],
    staleTime: 0,
    async queryFn() {
      const { partitions } = sync.getState();
      const items = selectRecords(partitions, 'list_items', listId);
      await listProducts
        .getState()
        .fetchProducts(items.map(item => item.product_id));
      return null;
    },
  });
}
