import type { SyncResponse } from '../../api';
import type { Adapters } from '../../types/adapters';
import {
  findEditsOfMissingRecords,
  findRedundantEdits,
  type Edit,
} from './edits';
import type { LabeledChange } from './kinds';
import { openNotices } from './notices';
import {
  applyChanges,
  NO_PARTITIONS,
  preserveIdentity,
  type Partitions,
} from './partitions';
import {
  applyResponse,
  createServerStateCache,
  type RoundTrip,
  type ServerState,
} from './serverState';
import { createVersionedStorage, type Format } from './versionedStorage';

/** Edits cannot be fetched again, so each new version needs an entry in `migrations`. */
const EDIT_FORMAT: Format = { version: 1, migrations: {} };
const CLOCK_OFFSET_TOLERANCE_MS = 1000;

/** `time` is the edit's `updated_at`. Returning null makes no edit. */
export type BuildChange = (
  partitions: Partitions,
  time: string,
) => LabeledChange | null;

export type ReplicaAdapters = Pick<
  Adapters,
  'clock' | 'idGenerator' | 'storage'
>;

export type Replica = Awaited<ReturnType<typeof openReplica>>;

function getEditTime(edit: Edit): number {
  return Date.parse(edit.record.updated_at);
}

/**
 * One owner's data on this device: the server's state, the queue of edits and the notices. A guest
 * has only the queue. Each edit has its own storage key, so tabs never overwrite each other's.
 * The caller must not run two of the asynchronous methods at once.
 */
export async function openReplica(
  { clock, idGenerator, storage }: ReplicaAdapters,
  ownerId: string,
) {
  const cache = createServerStateCache(storage, ownerId);
  const storedEdits = createVersionedStorage<Edit>(
    storage,
    `sync.${ownerId}.edit`,
    EDIT_FORMAT,
  );
  let server = await cache.loadState();
  let savedClockOffsetMs = server.clockOffsetMs;
  let edits: readonly Edit[] = [];
  let view = NO_PARTITIONS;

  function setState(nextServer: ServerState, nextEdits: readonly Edit[]) {
    const hasChanged =
      nextServer.partitions !== server.partitions || nextEdits !== edits;
    server = nextServer;
    edits = nextEdits;
    if (hasChanged) {
      view = preserveIdentity(view, applyChanges(server.partitions, edits));
    }
  }

  /** The corrected time, made later than every known version of every record. */
  function getNextTime(previousEdit: Edit | undefined): number {
    return Math.max(
      clock.now() + server.clockOffsetMs,
      server.latestTimeMs + 1,
      previousEdit ? getEditTime(previousEdit) + 1 : 0,
    );
  }

  /** Resolves to the edits that remain. */
  async function removeStoredEdits(removedEdits: readonly Edit[]) {
    const removedIds = new Set(removedEdits.map(edit => edit.id));
    for (const id of removedIds) {
      await storedEdits.removeValue(id);
    }
    return edits.filter(edit => !removedIds.has(edit.id));
  }

  async function removeEdits(removedEdits: readonly Edit[]) {
    if (removedEdits.length > 0) {
      setState(server, await removeStoredEdits(removedEdits));
    }
  }

  /**
   * Moves times that a wrong clock put in the future back to the present. The server would clamp
   * them anew on each replay, which could overwrite another device's later edit.
   */
  async function correctEditTimes() {
    const correctedEdits: Edit[] = [];
    for (const edit of edits) {
      const maxTime = getNextTime(correctedEdits.at(-1));
      if (getEditTime(edit) > maxTime) {
        const updated_at = new Date(maxTime).toISOString();
        const corrected = { ...edit, record: { ...edit.record, updated_at } };
        await storedEdits.writeValue(edit.id, corrected);
        correctedEdits.push(corrected);
      } else {
        correctedEdits.push(edit);
      }
    }
    if (correctedEdits.some((edit, index) => edit !== edits[index])) {
      setState(server, correctedEdits);
    }
  }

  const loadedEdits = await storedEdits.readAllValues();
  setState(
    server,
    loadedEdits.sort((a, b) => a.sequence - b.sequence),
  );

  return {
    ...(await openNotices(storage, ownerId)),
    removeEdits,
    clearCache: cache.clearState,
    getEdits: () => edits,
    getRevision: () => server.revision,
    /** The server's state with the pending edits on top. */
    getView: () => view,

    async addEdit(buildChange: BuildChange): Promise<void> {
      const previousEdit = edits.at(-1);
      const time = getNextTime(previousEdit);
      const change = buildChange(view, new Date(time).toISOString());
      if (change) {
        const sequence = Math.max(time, (previousEdit?.sequence ?? 0) + 1);
        const edit = { ...change, id: idGenerator.generateId(), sequence };
        await storedEdits.writeValue(edit.id, edit);
        edits = [...edits, edit];
        view = applyChanges(view, [edit]);
      }
    },

    /** For a guest, whose edits are never sent: removes those that the last edit made redundant. */
    async compactEdits(): Promise<void> {
      // The view stays as it is, and rebuilding it would take time for every stored item.
      edits = await removeStoredEdits(findRedundantEdits(edits));
    },

    /** Returns the edits that were dropped because a snapshot no longer holds their record. */
    async receiveResponse(
      response: SyncResponse,
      roundTrip: RoundTrip,
    ): Promise<Edit[]> {
      const next = applyResponse(server, response, roundTrip);
      // Their tombstones may be pruned, so sending them could restore deleted records.
      const obsoleteEdits = response.is_snapshot
        ? findEditsOfMissingRecords(edits, server.partitions, next.partitions)
        : [];
      await removeEdits(obsoleteEdits);
      const offsetChangeMs = Math.abs(next.clockOffsetMs - savedClockOffsetMs);
      if (
        next.revision !== server.revision ||
        offsetChangeMs > CLOCK_OFFSET_TOLERANCE_MS
      ) {
        await cache.saveState(next);
        savedClockOffsetMs = next.clockOffsetMs;
      }
      setState(next, edits);
      await correctEditTimes();
      return obsoleteEdits;
    },
  };
}
