import type { KeyValueStorage } from '../../types/adapters';
import type { KindName, LabeledChange } from './kinds';
import { getRecordPath } from './partitions';
import { createVersionedStorage } from './versionedStorage';

/** Reports the dropped edits of one record. */
export interface SyncNotice {
  /** The record's path. */
  id: string;
  kind: KindName;
  label: string;
  /** The problem document's code, or `record_deleted`. */
  code: string;
  /** Orders the notices. */
  sequence: number;
}

/** One owner's notices. Each is stored until it is dismissed, so a restart hides none. */
export async function openNotices(storage: KeyValueStorage, ownerId: string) {
  const storedNotices = createVersionedStorage<SyncNotice>(
    storage,
    `sync.${ownerId}.notice`,
    { version: 1 },
  );
  let notices: readonly SyncNotice[] = (
    await storedNotices.readAllValues()
  ).sort((a, b) => a.sequence - b.sequence);

  return {
    /** Oldest first. */
    getNotices: () => notices,

    /** Replaces an earlier notice of the same record. */
    async addNotice(change: LabeledChange, code: string): Promise<void> {
      const id = getRecordPath(change);
      const sequence = (notices.at(-1)?.sequence ?? 0) + 1;
      const { kind, label } = change;
      const notice = { id, kind, label, code, sequence };
      await storedNotices.writeValue(id, notice);
      notices = [...notices.filter(other => other.id !== id), notice];
    },

    async removeNotice(noticeId: string): Promise<void> {
      notices = notices.filter(notice => notice.id !== noticeId);
      await storedNotices.removeValue(noticeId);
    },
  };
}
