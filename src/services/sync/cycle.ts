import { getChanges, type UserResponse } from '../../api';
import type { Clock } from '../../types/adapters';
import { getErrorCode, getErrorStatus } from '../http.service';
import { filterEditsByList, sendGuestLists } from './guestMerge';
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
  onListsUnmerged(listCount: number): void;
}

function isRefusal(error: unknown): boolean {
  const status = getErrorStatus(error) ?? 0;
  return (
    status >= 400 && status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(status)
  );
}

/** Returns a function that pulls, replays the queue and merges guest lists, or else rejects. */
export function createCycle({
  account,
  guest,
  clock,
  requestOptions,
  runUpdate,
  onUserReceived,
  onListsUnmerged,
}: CycleOptions): () => Promise<void> {
  /** Accepted edits stay queued until a pull includes them, so that the screen never reverts. */
  const acceptedIds = new Set<string>();
  /** The number of account lists when the last merge ended; only fewer can make room. */
  let listCountAfterMerge = Infinity;

  async function pullChanges() {
    const sentAtMs = clock.now();
    const { data } = await getChanges({
      ...requestOptions,
      query: { since: account.getRevision() ?? 0 },
    });
    const roundTrip = { sentAtMs, receivedAtMs: clock.now() };
    await runUpdate(async () => {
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

  async function pushEdits() {
    for (const edit of account.getEdits()) {
      try {
        await getKind(edit.kind).sendRecord(edit.record, requestOptions);
        acceptedIds.add(edit.id);
      } catch (error) {
        if (!isRefusal(error)) {
          throw error;
        }
        await runUpdate(async () => {
          // In this order, an interruption never drops an edit without its notice.
          await account.addNotice(edit, getErrorCode(error));
          await account.removeEdits([edit]);
        });
      }
    }
    await pullChanges();
  }

  function countLists(replica: Replica): number {
    return selectRecords(replica.getView(), 'lists').length;
  }

  async function mergeGuestLists() {
    const guestEdits = guest.getEdits();
    try {
      const mergedIds = await sendGuestLists(guest.getView(), requestOptions);
      await pullChanges();
      await runUpdate(() =>
        guest.removeEdits(filterEditsByList(guestEdits, mergedIds)),
      );
    } catch (error) {
      if (!isRefusal(error)) {
        throw error;
      }
    }
    listCountAfterMerge = countLists(account);
    onListsUnmerged(countLists(guest));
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
