import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import {
  hashKey,
  partialMatchKey,
  type InfiniteData,
  type Query,
  type QueryClient,
  type QueryKey,
} from '@tanstack/react-query';
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistedClient,
} from '@tanstack/react-query-persist-client';

import { DAY_MS } from '../libs/utils/time';
import type { KeyValueStorage, Unsubscribe } from '../types/adapters';
import { REVISED_QUERY_KEY } from './query.service';

export const CATALOG_CACHE_KEY = 'lowtag.catalogCache';
/** Increment it when the data of a cached query changes shape. Another version is discarded. */
const CACHE_VERSION = '1';
/** In UTF-16 code units, so at most 1.5 MB of UTF-8. Android cannot read a value over 2 MB. */
export const MAX_CACHE_LENGTH = 500_000;
export const MAX_FEED_PAGE_COUNT = 5;
const MAX_AGE_MS = 14 * DAY_MS;

const FEED_KEY = ['deals', 'feed'];
const NOTIFICATIONS_KEY = [REVISED_QUERY_KEY, 'notifications'];
const PAGED_KEY_PREFIXES = [FEED_KEY, NOTIFICATIONS_KEY];
const CACHED_KEY_PREFIXES = [
  ...PAGED_KEY_PREFIXES,
  ['deals', 'detail'],
  ['products'],
];
/** Stored for offline use like the catalog, but private to a user. */
const PRIVATE_KEY_PREFIXES = [NOTIFICATIONS_KEY, ['products', 'listOffers']];
const UNFILTERED_FEED_HASH = hashKey([...FEED_KEY, {}]);

type StoredQuery = PersistedClient['clientState']['queries'][number];

export interface CatalogCache {
  /** Never rejects: an unreadable cache is an empty one. */
  restoreQueries(): Promise<void>;
  /** Stores each response, at most once a second, until the returned function is called. */
  startSaving(): Unsubscribe;
  /** Discards all data but the public catalog's, in memory and in storage. */
  resetUserQueries(): void;
}

function hasKeyPrefix(queryKey: QueryKey, prefixes: QueryKey[]): boolean {
  return prefixes.some(prefix => partialMatchKey(queryKey, prefix));
}

/** A query keeps its data when a refresh fails, so its status is not a criterion. */
function isCachedQuery({ queryKey, state }: Query): boolean {
  return (
    state.data !== undefined && hasKeyPrefix(queryKey, CACHED_KEY_PREFIXES)
  );
}

function isUserQuery({ queryKey }: Query): boolean {
  return (
    hasKeyPrefix(queryKey, PRIVATE_KEY_PREFIXES) ||
    !hasKeyPrefix(queryKey, CACHED_KEY_PREFIXES)
  );
}

function truncatePages({ pages, pageParams }: InfiniteData<unknown>) {
  return {
    pages: pages.slice(0, MAX_FEED_PAGE_COUNT),
    pageParams: pageParams.slice(0, MAX_FEED_PAGE_COUNT),
  };
}

/** A restored query renders at once and is refreshed by its first observer. */
function toStoredQuery(query: StoredQuery): StoredQuery {
  const { data } = query.state;
  return {
    ...query,
    state: {
      ...query.state,
      data: hasKeyPrefix(query.queryKey, PAGED_KEY_PREFIXES)
        ? truncatePages(data as InfiniteData<unknown>)
        : data,
      status: 'success',
      error: null,
      fetchFailureReason: null,
      fetchMeta: null,
      isInvalidated: true,
    },
  };
}

function getPriority({ queryHash, state }: StoredQuery): number {
  return queryHash === UNFILTERED_FEED_HASH ? Infinity : state.dataUpdatedAt;
}

/** Keeps the unfiltered feed, then the most recent queries that fit in MAX_CACHE_LENGTH. */
function serializeClient(client: PersistedClient): string {
  const candidates = client.clientState.queries
    .map(toStoredQuery)
    .sort((a, b) => getPriority(b) - getPriority(a));
  const queries: StoredQuery[] = [];
  const stored = { ...client, clientState: { mutations: [], queries } };
  let length = JSON.stringify(stored).length;
  for (const query of candidates) {
    const queryLength = JSON.stringify(query).length + ','.length;
    if (length + queryLength <= MAX_CACHE_LENGTH) {
      queries.push(query);
      length += queryLength;
    }
  }
  return JSON.stringify(stored);
}

/** Keeps feed pages, deals, products and notifications under one key, apart from the user's records. */
export function createCatalogCache(
  queryClient: QueryClient,
  storage: KeyValueStorage,
): CatalogCache {
  // A query that was garbage-collected would be missing from the next write.
  CACHED_KEY_PREFIXES.forEach(prefix =>
    queryClient.setQueryDefaults(prefix, { gcTime: Infinity }),
  );
  const options = {
    queryClient,
    buster: CACHE_VERSION,
    persister: createAsyncStoragePersister({
      storage,
      key: CATALOG_CACHE_KEY,
      serialize: serializeClient,
    }),
  };

  function saveQueries() {
    void persistQueryClientSave({
      ...options,
      dehydrateOptions: { shouldDehydrateQuery: isCachedQuery },
    });
  }

  return {
    resetUserQueries() {
      void queryClient.resetQueries({ predicate: isUserQuery });
      saveQueries();
    },
    restoreQueries: () =>
      persistQueryClientRestore({ ...options, maxAge: MAX_AGE_MS }).catch(
        () => undefined,
      ),
    startSaving: () =>
      queryClient.getQueryCache().subscribe(event => {
        const isResponse =
          event.type === 'updated' && event.action.type === 'success';
        if (isResponse && isCachedQuery(event.query)) {
          saveQueries();
        }
      }),
  };
}
