import { useState } from 'react';

import { searchProducts, type SearchResult } from '../../../api';
import { useDebouncedValue } from '../../../libs/hooks/useDebouncedValue';
import { useRecordList, type RecordListState } from '../lists/useRecordList';

export interface ProductSearch {
  text: string;
  setText: (text: string) => void;
  /** Whether there is nothing to search for yet. */
  isIdle: boolean;
  list: RecordListState<SearchResult>;
}

export function useProductSearch(): ProductSearch {
  const [text, setText] = useState('');
  const query = useDebouncedValue(text.trim());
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
