import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { searchProducts } from '../../api';
import { useDebouncedValue } from '../../libs/hooks/useDebouncedValue';
import { useApiClient } from '../../libs/hooks/useDependencies';
import {
  cursorPaging,
  flattenPages,
  getListState,
} from '../../libs/utils/listState';

export function useItemSearch(initialText = '') {
  const client = useApiClient();
  const [text, setText] = useState(initialText);
  const q = useDebouncedValue(text.trim());
  const pages = useInfiniteQuery({
    ...cursorPaging,
    queryKey: ['itemSearch', q],
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await searchProducts({ client, signal, query: { q, cursor } })).data,
    enabled: q !== '',
    placeholderData: keepPreviousData,
  });
  const products = useMemo(() => flattenPages(pages.data), [pages.data]);
  return { text, setText, query: q, results: getListState(pages, products) };
}
