import { createStore, type StoreApi } from 'zustand';

export interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

export interface ToastState {
  toast: Toast | null;
  /** The hosts of the open overlays, topmost last. */
  hostIds: string[];
  showToast: (toast: Toast) => void;
  dismissToast: () => void;
  /** Returns the function that unregisters `hostId`. */
  registerHost: (hostId: string) => () => void;
}

export function createToastStore(): StoreApi<ToastState> {
  return createStore<ToastState>()(set => ({
    toast: null,
    hostIds: [],
    showToast: toast => set({ toast }),
    dismissToast: () => set({ toast: null }),
    registerHost: hostId => {
      set(({ hostIds }) => ({ hostIds: [...hostIds, hostId] }));
      return () =>
        set(({ hostIds }) => ({
          hostIds: hostIds.filter(id => id !== hostId),
        }));
    },
  }));
}
