import { useStore } from 'zustand';

import type { UserResponse } from '../../api';
import type { SessionState } from '../../stores/session.store';
import { useStores } from './useDependencies';

/** Returns null for a guest. */
export function useUser(): UserResponse | null {
  return useStore(useStores().session, state => state.user);
}

/** The user and the account actions. */
export function useSession(): SessionState {
  return useStore(useStores().session);
}
