import { useStore } from 'zustand';

import type { Toast } from '../../stores/toast.store';
import { useStores } from './useDependencies';

/** Returns `showToast`. A new toast replaces the visible one. */
export function useToast(): (toast: Toast) => void {
  return useStore(useStores().toast, state => state.showToast);
}
