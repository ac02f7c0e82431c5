import {
  saveAlerts,
  saveListItems,
  saveLists,
  savePreferences,
  saveSearches,
  type ChangeSet,
} from '../../api';
import type { Client } from '../../api/client';

export type KindName = keyof ChangeSet;
export type SyncedRecord<Kind extends KindName = KindName> =
  ChangeSet[Kind][number];

/** A version of one record. A record with `deleted_at` is a tombstone. */
export interface Change<Kind extends KindName = KindName> {
  kind: Kind;
  record: SyncedRecord<Kind>;
}

export interface LabeledChange extends Change {
  /** Names the record in a notice: a list's name, a product's title, a query. */
  label: string;
}

export interface RequestOptions {
  client: Client;
  headers: { Authorization: string };
  signal: AbortSignal;
}

interface RecordKind<Value> {
  /** Unique within the kind, or within the parent list if there is one. */
  getKey(record: Value): string;
  /** The list that the record belongs to, and disappears with. */
  getListId?(record: Value): string;
  getCreationTime(record: Value): string;
  sendRecord(record: Value, options: RequestOptions): Promise<unknown>;
}

const KINDS: { [Kind in KindName]: RecordKind<SyncedRecord<Kind>> } = {
  lists: {
    getKey: list => list.id,
    getCreationTime: list => list.created_at,
    sendRecord: (list, options) =>
      saveLists({ ...options, body: { items: [list] } }),
  },
  list_items: {
    getKey: item => item.product_id,
    getListId: item => item.list_id,
    getCreationTime: item => item.added_at,
    sendRecord: (item, options) =>
      saveListItems({ ...options, body: { items: [item] } }),
  },
  saved_searches: {
    getKey: search => search.id,
    getCreationTime: search => search.created_at,
    sendRecord: (search, options) =>
      saveSearches({ ...options, body: { items: [search] } }),
  },
  preferences: {
    getKey: preference => preference.key,
    getCreationTime: preference => preference.updated_at,
    sendRecord: ({ key, value, updated_at }, options) =>
      savePreferences({ ...options, body: { [key]: value, updated_at } }),
  },
  alerts: {
    getKey: alert => alert.product_id,
    getCreationTime: alert => alert.created_at,
    sendRecord: (alert, options) =>
      saveAlerts({ ...options, body: { items: [alert] } }),
  },
};

export function getKind<Kind extends KindName>(
  kind: Kind,
): RecordKind<SyncedRecord<Kind>> {
  return KINDS[kind];
}

export function listChanges(changeSet: ChangeSet): Change[] {
  const kinds = Object.keys(KINDS) as KindName[];
  return kinds.flatMap(kind =>
    changeSet[kind].map(record => ({ kind, record })),
  );
}
