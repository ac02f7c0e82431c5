import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useApiClient } from '../../../libs/hooks/useDependencies';
import {
  cursorPaging,
  flattenPages,
  getListState,
  type ListState,
} from '../../../libs/utils/listState';
import { POLL_INTERVAL_MS, type RequestOptions } from '../hooks';

export interface RecordListState<Item> {
  state: ListState<Item>;
  hasRefreshFailed: boolean;
  refresh: () => Promise<unknown>;
}

/** A response without `next_cursor` is a list of one page. */
export function useRecordList<Item>(
  key: unknown[],
  requestPage: (
    options: RequestOptions,
    cursor: string | undefined,
  ) => Promise<{ data: { items: Item[]; next_cursor?: string | null } }>,
): RecordListState<Item> {
  const client = useApiClient();
  const pages = useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['curator', 'list', ...key],
    queryFn: async ({ pageParam, signal }) => {
      const { data } = await requestPage({ client, signal }, pageParam);
      return { items: data.items, next_cursor: data.next_cursor ?? null };
    },
    staleTime: 0,
    refetchInterval: POLL_INTERVAL_MS,
  });
  const items = useMemo(() => flattenPages(pages.data), [pages.data]);
  return {
    state: getListState(pages, items),
    hasRefreshFailed: pages.isRefetchError,
    refresh: pages.refetch,
  };
}
