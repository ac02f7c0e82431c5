import {
  skipToken,
  useQuery,
  useQueryClient,
  type InfiniteData,
  type QueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getDeal, type DealResponse } from '../../api';
import { flattenPages, type Page } from '../utils/listState';
import { useApiClient } from './useDependencies';

function findFeedDeal(
  queryClient: QueryClient,
  dealId: string | null,
): DealResponse | undefined {
  return queryClient
    .getQueriesData<InfiniteData<Page<DealResponse>>>({
      queryKey: ['deals', 'feed'],
    })
    .flatMap(([, data]) => flattenPages(data))
    .find(deal => deal.id === dealId);
}

/** Starts from the feed's copy, so a card opens at once and also offline. Null loads nothing. */
export function useDeal(dealId: string | null): UseQueryResult<DealResponse> {
  const client = useApiClient();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['deals', 'detail', dealId],
    queryFn:
      dealId === null
        ? skipToken
        : async ({ signal }) =>
            (await getDeal({ client, signal, path: { deal_id: dealId } })).data,
    initialData: () => findFeedDeal(queryClient, dealId),
    // A curator can expire a deal at any time.
    staleTime: 0,
  });
}
