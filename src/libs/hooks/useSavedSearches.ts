import type { SavedSearchRecord } from '../../api';
import { selectRecords } from '../../services/sync/partitions';
import {
  selectSavedSearch,
  type SavedSearchActions,
  type Search,
} from '../../stores/savedSearches.actions';
import { useStores } from './useDependencies';
import { useSyncState } from './useSync';

/** Oldest first. */
export function useSavedSearches(): readonly SavedSearchRecord[] {
  return useSyncState(({ partitions }) =>
    selectRecords(partitions, 'saved_searches'),
  );
}

/** Returns the saved search with the same query and filters, if there is one. */
export function useSavedSearch(search: Search): SavedSearchRecord | undefined {
  return useSyncState(({ partitions }) =>
    selectSavedSearch(partitions, search),
  );
}

export function useSavedSearchActions(): SavedSearchActions {
  return useStores().savedSearchActions;
}
