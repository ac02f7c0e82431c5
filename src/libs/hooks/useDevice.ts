import { useStore } from 'zustand';

import { useStores } from './useDependencies';

export function useIsOnline(): boolean {
  return useStore(useStores().device, state => state.isOnline);
}

export function useIsAppActive(): boolean {
  return useStore(useStores().device, state => state.isActive);
}

export function useReducedMotion(): boolean {
  return useStore(useStores().device, state => state.isMotionReduced);
}

/** The time for ages and expiry, at most a minute old. It re-renders the caller. */
export function useNow(): number {
  return useStore(useStores().device, state => state.now);
}
