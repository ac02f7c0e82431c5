import type { KeyValueStorage } from '../../types/adapters';
import type { KindName } from './kinds';
import { createVersionedStorage } from './versionedStorage';

/** Reports an edit that was dropped. */
export interface SyncNotice {
  /** The id of the dropped edit. */
  id: string;
  kind: KindName;
  label: string;
  /** The problem document's code, or `record_deleted`. */
  code: string;
  /** The dropped edit's position in the queue. */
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

    async addNotice(
      { id, kind, label, sequence }: Omit<SyncNotice, 'code'>,
      code: string,
    ): Promise<void> {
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
