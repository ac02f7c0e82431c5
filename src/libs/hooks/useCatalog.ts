import {
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getProductHistory, getProduct, type ProductResponse } from '../../api';
import type { PriceChange } from '../utils/priceChart';
import { useApiClient } from './useDependencies';

/** Sends no request while `productId` is null. */
export function useProduct(
  productId: string | null,
): UseQueryResult<ProductResponse> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['products', productId],
    queryFn:
      productId === null
        ? skipToken
        : async ({ signal }) =>
            (
              await getProduct({
                client,
                signal,
                path: { product_id: productId },
              })
            ).data,
  });
}

/** The lowest in-stock total over time, oldest first. */
export function usePriceHistory(
  productId: string,
): UseQueryResult<PriceChange[]> {
  const client = useApiClient();
  return useQuery({
    queryKey: ['products', productId, 'history'],
    queryFn: async ({ signal }) => {
      const { data } = await getProductHistory({
        client,
        signal,
        path: { product_id: productId },
      });
      return data.items.map(point => ({
        time: Date.parse(point.at),
        cents: point.total_cents,
      }));
    },
  });
}
