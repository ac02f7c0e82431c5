import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { listStores, type StoreResponse } from '../../api';
import { useApiClient } from './useDependencies';

/** The catalog's retailers, by name. */
export function useStoreList(): UseQueryResult<StoreResponse[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['stores'],
    queryFn: async ({ signal }) =>
      (await listStores({ client, signal })).data.items,
  });
}
