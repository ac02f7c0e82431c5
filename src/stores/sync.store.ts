import { createStore, type StoreApi } from 'zustand';

import {
  INITIAL_SYNC_STATUS,
  type SyncNotice,
  type SyncStatus,
} from '../services/sync/sync.service';

export interface SyncState extends SyncStatus {
  /** Oldest first. Each stays until it is dismissed. */
  notices: SyncNotice[];
  dismissNotice: (noticeId: string) => void;
}

export function createSyncStore(): StoreApi<SyncState> {
  return createStore<SyncState>()(set => ({
    ...INITIAL_SYNC_STATUS,
    notices: [],
    dismissNotice: noticeId =>
      set(({ notices }) => ({
        notices: notices.filter(notice => notice.id !== noticeId),
      })),
  }));
}
