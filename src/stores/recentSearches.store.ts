import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { KeyValueStorage } from '../types/adapters';
import { getPersistOptions, type PersistedStore } from './persistence';

const MAX_QUERY_COUNT = 8;

export interface RecentSearchesState {
  /** Newest first, unique without regard to case. */
  queries: string[];
  addQuery: (query: string) => void;
  removeQuery: (query: string) => void;
  setQueries: (queries: string[]) => void;
}

function omitQuery(queries: string[], query: string): string[] {
  return queries.filter(other => other.toLowerCase() !== query.toLowerCase());
}

export function createRecentSearchesStore(
  storage: KeyValueStorage,
): PersistedStore<RecentSearchesState> {
  return createStore<RecentSearchesState>()(
    persist(
      set => ({
        queries: [],
        addQuery: query => {
          if (query !== '') {
            set(({ queries }) => ({
              queries: [query, ...omitQuery(queries, query)].slice(
                0,
                MAX_QUERY_COUNT,
              ),
            }));
          }
        },
        removeQuery: query =>
          set(({ queries }) => ({ queries: omitQuery(queries, query) })),
        setQueries: queries => set({ queries }),
      }),
      getPersistOptions('recentSearches', storage),
    ),
  );
}
