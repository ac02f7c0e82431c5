import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import {
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getCurationSummary, type StoreResponse } from '../../api';
import type { Client } from '../../api/client';
import { useStoreList } from '../../libs/hooks/useStoreList';
import { useApiClient } from '../../libs/hooks/useDependencies';
import type { CuratorParameters } from '../../types/curatorRoutes';

/** Sources and other curators change the lists without any action on this device. */
export const POLL_INTERVAL_MS = 20_000;

export interface RequestOptions {
  client: Client;
  signal: AbortSignal;
}

export function useCuratorNavigation() {
  return useNavigation<NativeStackNavigationProp<CuratorParameters>>();
}

/** Nothing is cached after its screen closes, so a form always starts from the latest version. */
export function useCuratorQuery<Data>(
  key: unknown[],
  sendRequest: (options: RequestOptions) => Promise<{ data: Data }>,
  getPollInterval?: (data: Data | undefined) => number,
): UseQueryResult<Data> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['curator', ...key],
    queryFn: async ({ signal }) => (await sendRequest({ client, signal })).data,
    refetchInterval: query => getPollInterval?.(query.state.data) ?? false,
    gcTime: 0,
  });
}

export function useSummary() {
  return useCuratorQuery(
    ['summary'],
    getCurationSummary,
    () => POLL_INTERVAL_MS,
  ).data;
}

export function useStoreById(
  storeId: string | null,
): StoreResponse | undefined {
  return useStoreList().data?.find(store => store.id === storeId);
}

/** A curator's write can change any catalog query. The promise waits only for curator mode's. */
export function useRefreshCatalog(): () => Promise<void> {
  const queryClient = useQueryClient();
  return () => {
    queryClient.invalidateQueries({
      predicate: query => query.queryKey[0] !== 'curator',
    });
    return queryClient.invalidateQueries({ queryKey: ['curator'] });
  };
}
