import { useStore } from 'zustand';

import type { SyncState } from '../../stores/sync.store';
import { useStores } from './useDependencies';

/** `selector` must return a primitive or an object that the state holds. */
export function useSyncState<Value>(
  selector: (state: SyncState) => Value,
): Value {
  return useStore(useStores().sync, selector);
}

/** Returns the function for Retry and pull to refresh. It never rejects. */
export function useSynchronize(): () => Promise<void> {
  return useStores().syncService.synchronize;
}
