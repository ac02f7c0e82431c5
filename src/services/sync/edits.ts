import type { ListRecord } from '../../api';
import { getKind, type Change, type LabeledChange } from './kinds';
import { getRecordPath, listRecordPaths, type Partitions } from './partitions';

export interface Edit extends LabeledChange {
  id: string;
  /** Orders the queue. */
  sequence: number;
}

/** For a record that is neither a list nor an item, returns its key, which names no list. */
function getOwningListId({ kind, record }: Change): string {
  const { getKey, getListId = getKey } = getKind(kind);
  return getListId(record);
}

/** Returns the edits of these lists and of their items. */
export function filterEditsByList(
  edits: readonly Edit[],
  listIds: readonly string[],
): Edit[] {
  return edits.filter(edit => listIds.includes(getOwningListId(edit)));
}

export function findEditsOfSameList(
  edits: readonly Edit[],
  edit: Edit,
): Edit[] {
  return filterEditsByList(edits, [getOwningListId(edit)]);
}

/** Whether `list` is another device's tombstone that overrides some of the queued `edits`. */
export function isOverridingDeletion(
  list: ListRecord,
  edits: readonly Edit[],
): boolean {
  if (!list.deleted_at) {
    return false;
  }
  const listEdits = filterEditsByList(edits, [list.id]);
  const latest = listEdits.filter(edit => edit.kind === 'lists').at(-1)?.record;
  if (latest?.deleted_at) {
    return false;
  }
  // A later edit of the list itself restores it with its items.
  if (latest && Date.parse(latest.updated_at) > Date.parse(list.updated_at)) {
    return false;
  }
  return listEdits.some(edit => !edit.record.deleted_at);
}

export function findEditsOfMissingRecords(
  edits: readonly Edit[],
  previous: Partitions,
  next: Partitions,
): Edit[] {
  const previousPaths = listRecordPaths(previous);
  const nextPaths = listRecordPaths(next);
  return edits.filter(edit => {
    const path = getRecordPath(edit);
    return previousPaths.has(path) && !nextPaths.has(path);
  });
}

/** Returns the edits that the last one replaces. A tombstone is itself redundant without them. */
export function findRedundantEdits(edits: readonly Edit[]): Edit[] {
  const lastEdit = edits.at(-1);
  if (!lastEdit) {
    return [];
  }
  const { kind, record } = lastEdit;
  if (kind === 'lists' && record.deleted_at) {
    return findEditsOfSameList(edits, lastEdit);
  }
  const path = getRecordPath(lastEdit);
  const versions = edits.filter(edit => getRecordPath(edit) === path);
  return record.deleted_at ? versions : versions.slice(0, -1);
}
