import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import {
  getProduct,
  searchProducts,
  type ProductResponse,
  type SearchResult,
} from '../../../api';
import { useApiClient } from '../../../libs/hooks/useDependencies';
import { useRecordList, type RecordListState } from '../lists/useRecordList';

const DEBOUNCE_MS = 250;

export interface ProductSearch {
  text: string;
  setText: (text: string) => void;
  /** Whether there is nothing to search for yet. */
  isIdle: boolean;
  list: RecordListState<SearchResult>;
}

export function useProductSearch(): ProductSearch {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  const isIdle = query === '';
  const list = useRecordList<SearchResult>(
    ['products', query],
    async (options, cursor) =>
      isIdle
        ? { data: { items: [] } }
        : searchProducts({ ...options, query: { q: query, cursor } }),
  );
  return { text, setText, isIdle, list };
}

/** `useProduct` for an optional link. */
export function useLinkedProduct(
  productId: string | null,
): ProductResponse | undefined {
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
  }).data;
}
