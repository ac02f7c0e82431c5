import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import type { KeyValueStorage } from '../types/adapters';
import { getPersistOptions, type PersistedStore } from './persistence';

export interface IntroductionState {
  isCompleted: boolean;
  completeIntroduction: () => void;
}

export function createIntroductionStore(
  storage: KeyValueStorage,
): PersistedStore<IntroductionState> {
  return createStore<IntroductionState>()(
    persist(
      set => ({
        isCompleted: false,
        completeIntroduction: () => set({ isCompleted: true }),
      }),
      getPersistOptions('introduction', storage),
    ),
  );
}
