import type { SyncResponse } from '../../api';
import type { KeyValueStorage } from '../../types/adapters';
import { listChanges } from './kinds';
import {
  applyChanges,
  NO_PARTITIONS,
  preserveIdentity,
  type Partition,
  type Partitions,
} from './partitions';
import { createVersionedStorage } from './versionedStorage';

/** Raise the version when a record changes shape or a kind is added; a snapshot replaces the cache. */
const CACHE_FORMAT = { version: 2 };
const MANIFEST_NAME = 'manifest';
const MAX_CLOCK_SAMPLE_DURATION_MS = 10_000;

/** What the server last reported. */
export interface ServerState {
  partitions: Partitions;
  /** The poll cursor; null before the first response. */
  revision: number | null;
  /** The server's clock minus the device's. */
  clockOffsetMs: number;
  /** No record that this device has seen is later than this time. */
  latestTimeMs: number;
}

export const EMPTY_SERVER_STATE: ServerState = {
  partitions: NO_PARTITIONS,
  revision: null,
  clockOffsetMs: 0,
  latestTimeMs: 0,
};

/** The device's clock before and after a request. */
export interface RoundTrip {
  sentAtMs: number;
  receivedAtMs: number;
}

export function applyResponse(
  state: ServerState,
  response: SyncResponse,
  { sentAtMs, receivedAtMs }: RoundTrip,
): ServerState {
  const serverTimeMs = Date.parse(response.server_time);
  const changes = response.changes ? listChanges(response.changes) : [];
  const base = response.is_snapshot ? NO_PARTITIONS : state.partitions;
  // A response can wait hours for a suspended app. Its time would backdate the next edits, which
  // would then lose to earlier edits from other devices.
  const isTimeStale = receivedAtMs - sentAtMs > MAX_CLOCK_SAMPLE_DURATION_MS;
  return {
    partitions: preserveIdentity(state.partitions, applyChanges(base, changes)),
    revision: response.revision,
    // Ignoring the latency errs toward the past, so the server does not clamp corrected times.
    clockOffsetMs: isTimeStale
      ? state.clockOffsetMs
      : serverTimeMs - receivedAtMs,
    latestTimeMs: changes.reduce(
      (latest, { record }) => Math.max(latest, Date.parse(record.updated_at)),
      Math.max(state.latestTimeMs, serverTimeMs),
    ),
  };
}

interface Manifest extends Omit<ServerState, 'partitions'> {
  /** The revision at which each partition was written. */
  partitionRevisions: Record<string, number | null>;
}

export interface ServerStateCache {
  loadState(): Promise<ServerState>;
  saveState(state: ServerState): Promise<void>;
  clearState(): Promise<void>;
}

/** Stores one value per partition, so that no value grows beyond one list. */
export function createServerStateCache(
  storage: KeyValueStorage,
  ownerId: string,
): ServerStateCache {
  const namespace = `sync.${ownerId}`;
  const manifests = createVersionedStorage<Manifest>(
    storage,
    `${namespace}.cache`,
    CACHE_FORMAT,
  );
  const storedPartitions = createVersionedStorage<{
    revision: number | null;
    partition: Partition;
  }>(storage, `${namespace}.partition`, CACHE_FORMAT);
  let savedPartitions = NO_PARTITIONS;
  let savedRevisions: Manifest['partitionRevisions'] = {};

  return {
    async loadState() {
      const manifest = await manifests.readValue(MANIFEST_NAME);
      if (!manifest) {
        return EMPTY_SERVER_STATE;
      }
      const { partitionRevisions, ...state } = manifest;
      const partitions = new Map<string, Partition>();
      let isConsistent = true;
      const names = Object.keys(partitionRevisions);
      const values = await Promise.all(names.map(storedPartitions.readValue));
      for (const [index, name] of names.entries()) {
        const stored = values[index];
        isConsistent &&= stored?.revision === partitionRevisions[name];
        if (stored) {
          partitions.set(name, stored.partition);
        }
      }
      if (!isConsistent) {
        // A save was interrupted, or two tabs saved at once. Cursor 0 requests a snapshot.
        return { ...state, partitions, revision: 0 };
      }
      savedPartitions = partitions;
      savedRevisions = partitionRevisions;
      return { ...state, partitions };
    },

    async saveState({ partitions, ...state }) {
      const partitionRevisions: Manifest['partitionRevisions'] = {};
      for (const [name, partition] of partitions) {
        if (savedPartitions.get(name) === partition) {
          partitionRevisions[name] = savedRevisions[name] ?? null;
        } else {
          const { revision } = state;
          await storedPartitions.writeValue(name, { revision, partition });
          partitionRevisions[name] = revision;
        }
      }
      await manifests.writeValue(MANIFEST_NAME, {
        ...state,
        partitionRevisions,
      });
      for (const name of savedPartitions.keys()) {
        if (!partitions.has(name)) {
          await storedPartitions.removeValue(name);
        }
      }
      savedPartitions = partitions;
      savedRevisions = partitionRevisions;
    },

    async clearState() {
      await manifests.removeValue(MANIFEST_NAME);
      const names = await storedPartitions.listNames();
      await Promise.all(names.map(storedPartitions.removeValue));
    },
  };
}
