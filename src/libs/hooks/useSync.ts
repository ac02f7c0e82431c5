import { useStore } from 'zustand';

import type { SyncStatus } from '../../services/sync/sync.service';
import { useStores } from './useDependencies';

/** `selector` must return a primitive or an object that the state holds. */
export function useSyncState<Value>(
  selector: (state: SyncStatus) => Value,
): Value {
  return useStore(useStores().sync, selector);
}

/** Returns the function for Retry and pull to refresh. It never rejects. */
export function useSynchronize(): () => Promise<void> {
  return useStores().syncService.synchronize;
}
