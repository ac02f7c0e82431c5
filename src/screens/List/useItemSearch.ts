import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { searchProducts } from '../../api';
import { useApiClient } from '../../libs/hooks/useDependencies';

const DEBOUNCE_MS = 200;

/** Returns the first page of results for the typed text. */
export function useItemSearch(initialText = '') {
  const client = useApiClient();
  const [text, setText] = useState(initialText);
  const [query, setQuery] = useState(initialText);

  useEffect(() => {
    const timer = setTimeout(() => setQuery(text.trim()), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const results = useQuery({
    queryKey: ['itemSearch', query],
    queryFn: async ({ signal }) =>
      (await searchProducts({ client, signal, query: { q: query } })).data
        .items,
    enabled: query !== '',
    placeholderData: keepPreviousData,
  });
  return { text, setText, isIdle: query === '', results };
}
