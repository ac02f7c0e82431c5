import { getChanges, type SyncResponse, type UserResponse } from '../../api';
import type { Clock } from '../../types/adapters';
import { getErrorCode, getErrorStatus } from '../http.service';
import {
  filterEditsByList,
  findEditsOfSameList,
  isOverridingDeletion,
  type Edit,
} from './edits';
import { sendGuestLists } from './guestMerge';
import { getKind, type RequestOptions } from './kinds';
import type { RunExclusive } from './mutex';
import { selectRecords } from './partitions';
import type { Replica } from './replica';

/** These statuses say nothing about the edit itself, so it stays queued. */
const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

interface CycleOptions {
  account: Replica;
  guest: Replica;
  clock: Clock;
  requestOptions: RequestOptions;
  /** Runs a task that changes a replica. */
  runUpdate: RunExclusive;
  onUserReceived(user: UserResponse): Promise<void>;
  onMergeEnd(accountListIds: Record<string, string>): void;
}

function isRefusal(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return (
    status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}

export function countLists(replica: Replica): number {
  return selectRecords(replica.getView(), 'lists').length;
}

/** Returns a function that pulls, replays the queue and merges guest lists, or else rejects. */
export function createCycle({
  account,
  guest,
  clock,
  requestOptions,
  runUpdate,
  onUserReceived,
  onMergeEnd,
}: CycleOptions): () => Promise<void> {
  /** Accepted edits stay queued until a pull includes them, so that the screen never reverts. */
  const acceptedIds = new Set<string>();
  /** The number of account lists when the last merge ended; only fewer can make room. */
  let listCountAfterMerge = Infinity;
  let accountListIds: Record<string, string> = {};

  /** The server accepts an edit of a deleted list's item, so no refusal reports it. */
  async function reportDeletedLists({ changes }: SyncResponse) {
    for (const record of changes?.lists ?? []) {
      if (isOverridingDeletion(record, account.getEdits())) {
        await account.addNotice(
          { kind: 'lists', record, label: record.name },
          'record_deleted',
        );
      }
    }
  }

  async function pullChanges() {
    const sentAtMs = clock.now();
    const { data } = await getChanges({
      ...requestOptions,
      query: { since: account.getRevision() ?? 0 },
    });
    const roundTrip = { sentAtMs, receivedAtMs: clock.now() };
    await runUpdate(async () => {
      await reportDeletedLists(data);
      for (const edit of await account.receiveResponse(data, roundTrip)) {
        if (!edit.record.deleted_at && !acceptedIds.has(edit.id)) {
          await account.addNotice(edit, 'record_deleted');
        }
      }
      await account.removeEdits(
        account.getEdits().filter(edit => acceptedIds.has(edit.id)),
      );
    });
    acceptedIds.clear();
    await onUserReceived(data.user);
  }

  async function dropEdit(edit: Edit, code: string) {
    // The later edits of a list that was never created would each be refused too.
    const droppedEdits =
      code === 'list_limit_reached'
        ? findEditsOfSameList(account.getEdits(), edit)
        : [edit];
    // In this order, an interruption never drops an edit without its notice.
    await account.addNotice(edit, code);
    await account.removeEdits(droppedEdits);
  }

  async function pushEdits() {
    for (const edit of account.getEdits()) {
      // An earlier refusal can have dropped it.
      if (!account.getEdits().includes(edit)) {
        continue;
      }
      try {
        await getKind(edit.kind).sendRecord(edit.record, requestOptions);
        acceptedIds.add(edit.id);
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
        await runUpdate(() => dropEdit(edit, getErrorCode(error)));
      }
    }
    await pullChanges();
  }

  async function mergeGuestLists() {
    const guestEdits = guest.getEdits();
    try {
      const result = await sendGuestLists(guest.getView(), requestOptions);
      accountListIds = { ...accountListIds, ...result.accountListIds };
      await pullChanges();
      await runUpdate(() =>
        guest.removeEdits(
          filterEditsByList(guestEdits, result.acknowledgedIds),
        ),
      );
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
    }
    listCountAfterMerge = countLists(account);
    onMergeEnd(accountListIds);
  }

  return async () => {
    // Pulling first corrects the queued times and reveals pruned records before anything is sent.
    await pullChanges();
    if (account.getEdits().length > 0) {
      await pushEdits();
    }
    if (countLists(guest) > 0 && countLists(account) < listCountAfterMerge) {
      await mergeGuestLists();
    }
  };
}
