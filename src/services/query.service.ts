import { QueryClient } from '@tanstack/react-query';

import { MINUTE_MS } from '../libs/utils/time';

/** Prefixes the keys of the queries that any new sync revision can make outdated. */
export const REVISED_QUERY_KEY = 'revised';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: MINUTE_MS,
        // A failure shows at once, with Retry, instead of after more 10 s timeouts.
        retry: false,
        // TanStack's online and focus managers are global. Each app instance
        // follows its own adapters instead; see `startDependencies`.
        networkMode: 'always',
        refetchOnWindowFocus: false,
      },
      mutations: { networkMode: 'always' },
    },
  });
}
