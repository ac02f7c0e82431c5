import type { UserResponse } from '../../api';
import type { Client } from '../../api/client';
import { createEmitter } from '../../libs/utils/emitter';
import type { ServerEvent, Unsubscribe } from '../../types/adapters';
import { countLists, createCycle } from './cycle';
import { createMutex, type RunExclusive } from './mutex';
import type { SyncNotice } from './notices';
import { NO_PARTITIONS, type Partitions } from './partitions';
import {
  openReplica,
  type BuildChange,
  type Replica,
  type ReplicaAdapters,
} from './replica';
import {
  createScheduler,
  type Scheduler,
  type SchedulerAdapters,
} from './scheduler';

const GUEST_ID = 'guest';

export interface SyncStatus {
  /** The current owner's records, with pending edits on top. */
  partitions: Partitions;
  /** Edits that the server has not confirmed. Always 0 for a guest. */
  pendingEditCount: number;
  /** False until an account's records have reached this device once. */
  hasLoaded: boolean;
  /** Whether the last cycle failed. */
  hasFailed: boolean;
  /** Whether the guest's lists have yet to be sent to the account. */
  isMergePending: boolean;
  /** The account's list that holds each merged guest list, by the guest list's id. */
  accountListIds: Readonly<Record<string, string>>;
  /** Guest lists that the account could not take. They stay on the device. */
  unmergedListCount: number;
  /** The account's dropped edits, oldest first. Each stays until it is dismissed. */
  notices: readonly SyncNotice[];
}

export const INITIAL_SYNC_STATUS: SyncStatus = {
  partitions: NO_PARTITIONS,
  pendingEditCount: 0,
  hasLoaded: false,
  hasFailed: false,
  isMergePending: false,
  accountListIds: {},
  unmergedListCount: 0,
  notices: [],
};

interface SyncListener {
  onStatusChange(status: Partial<SyncStatus>): void;
  onUserReceived(user: UserResponse): Promise<void>;
}

export interface Credentials {
  token: string;
  userId: string;
}

export interface SyncService {
  /** Switches to an account's records, or to the guest's for null. Call it before any edit. */
  setAccount(credentials: Credentials | null): Promise<void>;
  /** Removes a former account's data. Its queue stays unless `shouldDropEdits` is set. */
  forgetAccount(userId: string, shouldDropEdits: boolean): Promise<void>;
  /** Resolves once the edit is on disk and visible. */
  addEdit(buildChange: BuildChange): Promise<void>;
  /** Never rejects; a notice that stays in storage shows again after a restart. */
  dismissNotice(noticeId: string): Promise<void>;
  /** Runs a cycle now. Never rejects; a failure sets `hasFailed`. */
  synchronize(): Promise<void>;
  /** Enables the poll and the event stream. */
  setEnabled(isEnabled: boolean): void;
  /** Shares the one event stream. */
  subscribeToEvents(listener: (event: ServerEvent) => void): Unsubscribe;
  /** Reports each new revision. A new or read notification also advances it. */
  subscribeToRevisions(listener: () => void): Unsubscribe;
}

interface Connection {
  account: Replica;
  scheduler: Scheduler;
  abortController: AbortController;
}

export function createSyncService(
  adapters: ReplicaAdapters & SchedulerAdapters,
  client: Client,
  { onStatusChange, onUserReceived }: SyncListener,
): SyncService {
  const runExclusive = createMutex();
  const events = createEmitter<ServerEvent>();
  const revisions = createEmitter<void>();
  let guest: Replica;
  let connection: Connection | null = null;
  let isEnabled = false;

  function publishRecords() {
    const account = connection?.account;
    const replica = account ?? guest;
    onStatusChange({
      partitions: replica.getView(),
      notices: replica.getNotices(),
      pendingEditCount: account?.getEdits().length ?? 0,
      hasLoaded: !account || account.getRevision() !== null,
    });
  }

  function createConnection(account: Replica, token: string): Connection {
    const abortController = new AbortController();
    const { signal } = abortController;
    // The explicit header keeps a late request from using the next account's token.
    const headers = { Authorization: `Bearer ${token}` };
    const runUpdate: RunExclusive = task =>
      runExclusive(async () => {
        if (signal.aborted) {
          throw new Error('The account changed during the sync cycle.');
        }
        return task().finally(publishRecords);
      });
    const runCycle = createCycle({
      account,
      guest,
      clock: adapters.clock,
      requestOptions: { client, headers, signal },
      runUpdate,
      onUserReceived,
      onMergeEnd: accountListIds =>
        onStatusChange({
          isMergePending: false,
          accountListIds,
          unmergedListCount: countLists(guest),
        }),
    });
    const scheduler = createScheduler(adapters, {
      token,
      getRevision: account.getRevision,
      onEvent: events.emit,
      async runCycle() {
        const previousRevision = account.getRevision();
        const hasFailed = await runCycle().then(
          () => false,
          () => true,
        );
        if (!signal.aborted) {
          onStatusChange({ hasFailed });
          if (account.getRevision() !== previousRevision) {
            revisions.emit();
          }
        }
        return !hasFailed;
      },
    });
    return { account, scheduler, abortController };
  }

  return {
    subscribeToEvents: events.subscribe,
    subscribeToRevisions: revisions.subscribe,

    setAccount: credentials =>
      runExclusive(async () => {
        connection?.abortController.abort();
        connection?.scheduler.setEnabled(false);
        connection = null;
        guest = await openReplica(adapters, GUEST_ID);
        if (credentials) {
          const account = await openReplica(adapters, credentials.userId);
          connection = createConnection(account, credentials.token);
          connection.scheduler.setEnabled(isEnabled);
        }
        onStatusChange({
          hasFailed: false,
          isMergePending: credentials !== null && countLists(guest) > 0,
          accountListIds: {},
          unmergedListCount: 0,
        });
        publishRecords();
      }),

    forgetAccount: (userId, shouldDropEdits) =>
      runExclusive(async () => {
        const account = await openReplica(adapters, userId);
        if (shouldDropEdits) {
          await account.removeEdits(account.getEdits());
        }
        // A waiting queue needs the cache to recognize records that are deleted meanwhile.
        if (account.getEdits().length === 0) {
          await account.clearCache();
          for (const notice of account.getNotices()) {
            await account.removeNotice(notice.id);
          }
        }
      }),

    addEdit: buildChange =>
      runExclusive(async () => {
        await (connection?.account ?? guest).addEdit(buildChange);
        publishRecords();
        if (connection) {
          void connection.scheduler.requestCycle();
        } else {
          await guest.compactEdits();
        }
      }),

    dismissNotice: noticeId =>
      runExclusive(async () => {
        await connection?.account.removeNotice(noticeId).catch(() => undefined);
        publishRecords();
      }),

    synchronize: async () => connection?.scheduler.requestCycle(),

    setEnabled(value) {
      isEnabled = value;
      connection?.scheduler.setEnabled(isEnabled);
    },
  };
}
