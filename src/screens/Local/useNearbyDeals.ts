import { useInfiniteQuery } from '@tanstack/react-query';

import { listDeals } from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';
import { useNow } from '../../libs/hooks/useDevice';
import { buildAreaRequest, type Area } from '../../libs/utils/area';
import { isDealExpired } from '../../libs/utils/deals';
import {
  cursorPaging,
  flattenPages,
  getListState,
} from '../../libs/utils/listState';

export function useNearbyDeals(area: Area) {
  const client = useApiClient();
  const now = useNow();
  const request = buildAreaRequest(area);
  const pages = useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['deals', 'nearby', request],
    queryFn: async ({ pageParam, signal }) => {
      const query = { ...request.query, cursor: pageParam };
      return (await listDeals({ client, signal, ...request, query })).data;
    },
  });
  const deals = flattenPages(pages.data).filter(
    deal => !isDealExpired(deal, now),
  );
  return {
    list: getListState(pages, deals),
    refresh: pages.refetch,
    hasRefreshFailed: pages.isRefetchError,
  };
}
