import { useIsFocused } from '@react-navigation/native';
import {
  infiniteQueryOptions,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import {
  countNewDeals,
  listDeals,
  type Category,
  type DealResponse,
  type ListDealsData,
} from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useIsAppActive, useNow } from '../../libs/hooks/useDevice';
import { usePreference } from '../../libs/hooks/usePreference';
import { isDealExpired } from '../../libs/utils/deals';
import {
  cursorPaging,
  flattenPages,
  getListState,
  type ListState,
} from '../../libs/utils/listState';
import { getEndOfDay, MINUTE_MS } from '../../libs/utils/time';

const PAGE_SIZE = 20;
const NEW_DEALS_POLL_INTERVAL_MS = 30_000;
// Cards don't move under a shopper who returns sooner; the pill offers newer ones.
const FEED_STALE_TIME_MS = 15 * MINUTE_MS;

export interface FeedFilter {
  category?: Category;
  /** Deals in the preferred categories or from the preferred stores. */
  isForYou?: boolean;
  isTodayOnly?: boolean;
}

type FeedQuery = Omit<NonNullable<ListDealsData['query']>, 'cursor' | 'limit'>;

export interface Feed {
  filter: FeedFilter;
  setFilter: (filter: FeedFilter) => void;
  hasPreferences: boolean;
  list: ListState<DealResponse>;
  hasNewDeals: boolean;
  hasRefreshFailed: boolean;
  /** Replaces every loaded page with the current first page. */
  refresh: () => Promise<void>;
}

export function useFeed(): Feed {
  const client = useApiClient();
  const queryClient = useQueryClient();
  const now = useNow();
  const categories = usePreference('preferred_categories');
  const storeIds = usePreference('preferred_stores');
  const hasPreferences = categories.length + storeIds.length > 0;
  const [selectedFilter, setFilter] = useState<FeedFilter>({});
  const filter = hasPreferences
    ? selectedFilter
    : { ...selectedFilter, isForYou: undefined };

  const query: FeedQuery = {
    category: filter.category,
    ends_before: filter.isTodayOnly
      ? getEndOfDay(now).toISOString()
      : undefined,
    ...(filter.isForYou && {
      preferred_categories: categories,
      preferred_stores: storeIds,
    }),
  };
  const options = infiniteQueryOptions({
    ...cursorPaging,
    queryKey: ['deals', 'feed', query],
    queryFn: async ({ pageParam, signal }) =>
      (
        await listDeals({
          client,
          signal,
          query: { ...query, cursor: pageParam, limit: PAGE_SIZE },
        })
      ).data,
    staleTime: FEED_STALE_TIME_MS,
  });
  const pages = useInfiniteQuery(options);
  const deals = useMemo(
    () => flattenPages(pages.data).filter(deal => !isDealExpired(deal, now)),
    [pages.data, now],
  );
  const hasNewDeals = useHasNewDeals(query, pages.data?.pages[0]?.items);

  const refresh = async () => {
    await queryClient.cancelQueries({ queryKey: options.queryKey });
    await queryClient.prefetchInfiniteQuery({
      ...options,
      pages: 1,
      staleTime: 0,
    });
  };

  return {
    filter,
    setFilter,
    hasPreferences,
    list: getListState(pages, deals),
    hasNewDeals,
    hasRefreshFailed: pages.isRefetchError,
    refresh,
  };
}

/** While the feed is on screen, polls for deals published after the head of `firstPage`. */
function useHasNewDeals(
  query: FeedQuery,
  firstPage: DealResponse[] | undefined,
): boolean {
  const client = useApiClient();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const since = firstPage?.[0]?.published_at ?? new Date(0).toISOString();
  const { data: newDealCount = 0 } = useQuery({
    queryKey: ['newDealCount', query, since],
    queryFn: async ({ signal }) =>
      (await countNewDeals({ client, signal, query: { ...query, since } })).data
        .count,
    enabled: firstPage !== undefined,
    // Unlike `enabled`, this cancels a pending count, which would be outdated on return.
    subscribed: isFocused && isAppActive,
    staleTime: 0,
    refetchInterval: NEW_DEALS_POLL_INTERVAL_MS,
  });
  return newDealCount > 0;
}
