import { createStore, type StoreApi } from 'zustand';

import type { CuratorParameters } from '../types/curatorRoutes';

/** A curator's form that had unsaved input when the session ended. */
export interface InterruptedForm {
  userId: string;
  route: { key: string; name: keyof CuratorParameters; params?: object };
  editedValues: Record<string, unknown>;
}

export interface InterruptedFormsState {
  /** In stack order: a deal's form can open the form of a new store. */
  forms: InterruptedForm[];
  addForm: (form: InterruptedForm) => void;
  /** Removes and returns the form of `routeKey`. */
  takeForm: (routeKey: string) => InterruptedForm | undefined;
}

export function createInterruptedFormsStore(): StoreApi<InterruptedFormsState> {
  return createStore<InterruptedFormsState>()((set, get) => ({
    forms: [],
    addForm: form => set({ forms: [...get().forms, form] }),
    takeForm(routeKey) {
      const { forms } = get();
      const takenForm = forms.find(({ route }) => route.key === routeKey);
      set({ forms: forms.filter(form => form !== takenForm) });
      return takenForm;
    },
  }));
}
