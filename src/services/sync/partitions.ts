import { replaceEqualDeep } from '@tanstack/react-query';

import {
  getKind,
  type Change,
  type KindName,
  type SyncedRecord,
} from './kinds';

/** The live records of one kind, or of one list, oldest first. */
export interface Partition {
  kind: KindName;
  listId?: string;
  records: readonly SyncedRecord[];
}

/** Immutable. A partition is the unit of storage and of re-rendering. */
export type Partitions = ReadonlyMap<string, Partition>;

export const NO_PARTITIONS: Partitions = new Map();
const NO_RECORDS: readonly never[] = [];

function getPartitionName(kind: KindName, listId?: string): string {
  return listId === undefined ? kind : `${kind}.${listId}`;
}

export function selectRecords<Kind extends KindName>(
  partitions: Partitions,
  kind: Kind,
  listId?: string,
): readonly SyncedRecord<Kind>[] {
  const partition = partitions.get(getPartitionName(kind, listId));
  return (partition?.records ?? NO_RECORDS) as readonly SyncedRecord<Kind>[];
}

/** Identifies a record among all kinds. */
export function getRecordPath({ kind, record }: Change): string {
  const { getKey, getListId } = getKind(kind);
  return `${getPartitionName(kind, getListId?.(record))}/${getKey(record)}`;
}

export function listRecordPaths(partitions: Partitions): Set<string> {
  return new Set(
    [...partitions.values()].flatMap(({ kind, records }) =>
      records.map(record => getRecordPath({ kind, record })),
    ),
  );
}

function indexRecords({ kind, records }: Partition): Map<string, SyncedRecord> {
  return new Map(records.map(record => [getKind(kind).getKey(record), record]));
}

function applyToPartition(
  partition: Partition,
  changedRecords: readonly SyncedRecord[],
): Partition {
  const { getKey, getCreationTime } = getKind(partition.kind);
  const recordsByKey = indexRecords(partition);
  for (const record of changedRecords) {
    if (record.deleted_at) {
      recordsByKey.delete(getKey(record));
    } else {
      recordsByKey.set(getKey(record), record);
    }
  }
  const records = [...recordsByKey]
    .map(([key, record]) => ({
      key,
      record,
      time: Date.parse(getCreationTime(record)),
    }))
    .sort((a, b) => a.time - b.time || (a.key < b.key ? -1 : 1))
    .map(({ record }) => record);
  return { ...partition, records };
}

/** Applies `changes` in order, then discards the items of lists that do not exist. */
export function applyChanges(
  partitions: Partitions,
  changes: readonly Change[],
): Partitions {
  const groups = new Map<string, Partition & { records: SyncedRecord[] }>();
  for (const { kind, record } of changes) {
    const listId = getKind(kind).getListId?.(record);
    const name = getPartitionName(kind, listId);
    const group = groups.get(name) ?? { kind, listId, records: [] };
    group.records.push(record);
    groups.set(name, group);
  }

  const result = new Map(partitions);
  for (const [name, group] of groups) {
    const partition = result.get(name) ?? { ...group, records: NO_RECORDS };
    result.set(name, applyToPartition(partition, group.records));
  }

  const listIds = new Set(selectRecords(result, 'lists').map(list => list.id));
  for (const [name, { listId }] of result) {
    if (listId !== undefined && !listIds.has(listId)) {
      result.delete(name);
    }
  }
  return result;
}

function reusePartition(previous: Partition, next: Partition): Partition {
  const previousRecords = indexRecords(previous);
  const records = next.records.map(record => {
    const candidate = previousRecords.get(getKind(next.kind).getKey(record));
    return candidate ? replaceEqualDeep(candidate, record) : record;
  });
  const isUnchanged =
    records.length === previous.records.length &&
    records.every((record, index) => record === previous.records[index]);
  return isUnchanged ? previous : { ...next, records };
}

/** Returns `next`, made of the objects of `previous` wherever they are equal. */
export function preserveIdentity(
  previous: Partitions,
  next: Partitions,
): Partitions {
  const result = new Map(next);
  for (const [name, partition] of next) {
    const candidate = previous.get(name);
    if (candidate && candidate !== partition) {
      result.set(name, reusePartition(candidate, partition));
    }
  }
  const isUnchanged =
    result.size === previous.size &&
    [...result].every(([name, partition]) => previous.get(name) === partition);
  return isUnchanged ? previous : result;
}
