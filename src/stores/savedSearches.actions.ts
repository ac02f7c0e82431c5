import type { SavedSearchRecord } from '../api';
import { ValidationError } from '../services/http.service';
import { selectRecords, type Partitions } from '../services/sync/partitions';
import type { SyncService } from '../services/sync/sync.service';
import type { IdGenerator } from '../types/adapters';

export const MAX_SAVED_SEARCH_COUNT = 50;

/** `filters` holds the query parameters of `/products/search`, other than `q`. */
export interface Search {
  query: string;
  filters: Record<string, SavedSearchRecord['filters'][string] | undefined>;
}

/** For a signed-in user. */
export interface SavedSearchActions {
  /** Does nothing if an equal search is saved. */
  saveSearch(search: Search & { notify?: boolean }): Promise<void>;
  /** Sets whether a new deal that matches the search notifies. */
  setSearchNotify(searchId: string, notify: boolean): Promise<void>;
  deleteSavedSearch(searchId: string): Promise<void>;
  /** Undoes `deleteSavedSearch`, given the search as it was. */
  restoreSavedSearch(search: SavedSearchRecord): Promise<void>;
}

function listSetFilters({ filters }: Search) {
  return Object.entries(filters).flatMap(([name, value]) =>
    value === undefined || value === null ? [] : [[name, value] as const],
  );
}

function serializeSearch(search: Search): string {
  const query = search.query.trim().toLowerCase();
  return JSON.stringify([query, listSetFilters(search).sort()]);
}

export function selectSavedSearch(
  partitions: Partitions,
  search: Search,
): SavedSearchRecord | undefined {
  return selectRecords(partitions, 'saved_searches').find(
    saved => serializeSearch(saved) === serializeSearch(search),
  );
}

export function createSavedSearchActions(
  sync: SyncService,
  idGenerator: IdGenerator,
): SavedSearchActions {
  const kind = 'saved_searches';

  /** Does nothing if another device has deleted the search. */
  function updateSearch(
    searchId: string,
    getValues: (time: string) => Partial<SavedSearchRecord>,
  ) {
    return sync.addEdit((partitions, time) => {
      const search = selectRecords(partitions, kind).find(
        saved => saved.id === searchId,
      );
      if (!search) {
        return null;
      }
      const record = { ...search, ...getValues(time), updated_at: time };
      return { kind, record, label: record.query };
    });
  }

  /** Does nothing if an equal search is saved. */
  function addSearch(buildRecord: (time: string) => SavedSearchRecord) {
    return sync.addEdit((partitions, time) => {
      const record = buildRecord(time);
      if (selectSavedSearch(partitions, record)) {
        return null;
      }
      if (selectRecords(partitions, kind).length >= MAX_SAVED_SEARCH_COUNT) {
        throw new ValidationError(
          'saved_search_limit_reached',
          `A user has at most ${MAX_SAVED_SEARCH_COUNT} saved searches`,
        );
      }
      return { kind, record, label: record.query };
    });
  }

  return {
    saveSearch: search =>
      addSearch(time => ({
        id: idGenerator.generateId(),
        query: search.query.trim(),
        filters: Object.fromEntries(listSetFilters(search)),
        notify: search.notify ?? false,
        created_at: time,
        updated_at: time,
        deleted_at: null,
      })),
    restoreSavedSearch: search =>
      addSearch(time => ({ ...search, updated_at: time })),
    setSearchNotify: (searchId, notify) =>
      updateSearch(searchId, () => ({ notify })),
    deleteSavedSearch: searchId =>
      updateSearch(searchId, time => ({ deleted_at: time })),
  };
}
