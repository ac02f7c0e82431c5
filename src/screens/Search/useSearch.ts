import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { searchProducts, type SearchPage, type SearchResult } from '../../api';
import { useArea, type ShopperArea } from '../../libs/hooks/useArea';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { buildAreaRequest } from '../../libs/utils/area';
import {
  cursorPaging,
  flattenPages,
  getListState,
  type ListState,
} from '../../libs/utils/listState';
import {
  parseSearchCriteria,
  type SearchCriteria,
} from '../../libs/utils/searchCriteria';
import type { TabParameters } from '../../types/routes';

export type SearchScreenProps = BottomTabScreenProps<TabParameters, 'Search'>;

export interface Search {
  criteria: SearchCriteria;
  /** Merges `changes` into the criteria. */
  updateCriteria: (changes: SearchCriteria) => void;
  /** Whether there is nothing to search for yet. */
  isIdle: boolean;
  /** Null without the "local only" filter. */
  shopperArea: ShopperArea | null;
  list: ListState<SearchResult>;
  /** How the server interpreted the query. */
  interpretation: SearchPage | undefined;
  hasRefreshFailed: boolean;
}

/** The route's parameters hold the criteria, so navigating to Search with them runs a search. */
export function useSearch({ route, navigation }: SearchScreenProps): Search {
  const client = useApiClient();
  const criteria = useMemo(
    () => parseSearchCriteria(route.params),
    [route.params],
  );
  const isIdle = !criteria.q && !criteria.category;
  const shopperArea = useArea(!!criteria.local);
  const areaRequest =
    criteria.local && shopperArea.area
      ? buildAreaRequest(shopperArea.area)
      : undefined;

  // Each set of criteria has its own cache entry, so a late response can't replace a newer one.
  const pages = useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['search', criteria, areaRequest],
    queryFn: async ({ pageParam, signal }) =>
      (
        await searchProducts({
          client,
          signal,
          query: { ...criteria, ...areaRequest?.query, cursor: pageParam },
          headers: areaRequest?.headers,
        })
      ).data,
    enabled: !isIdle && (!criteria.local || !!areaRequest),
    placeholderData: keepPreviousData,
  });
  const results = useMemo(() => flattenPages(pages.data), [pages.data]);

  return {
    criteria,
    updateCriteria: navigation.setParams,
    isIdle,
    shopperArea: criteria.local ? shopperArea : null,
    list: getListState(pages, results),
    interpretation: pages.data?.pages[0],
    hasRefreshFailed: pages.isRefetchError,
  };
}
