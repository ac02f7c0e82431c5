import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { Appearance, KeyValueStorage } from '../types/adapters';
import { getPersistOptions, type PersistedStore } from './persistence';

export interface AppearanceState {
  appearance: Appearance;
  setAppearance: (appearance: Appearance) => void;
}

export function createAppearanceStore(
  storage: KeyValueStorage,
): PersistedStore<AppearanceState> {
  return createStore<AppearanceState>()(
    persist(
      set => ({
        appearance: 'system',
        setAppearance: appearance => set({ appearance }),
      }),
      getPersistOptions('appearance', storage),
    ),
  );
}
