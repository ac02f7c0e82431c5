import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

import { DEFAULT_RADIUS_MILES, type RadiusMiles } from '../libs/utils/area';
import type { KeyValueStorage } from '../types/adapters';
import { getPersistOptions, type PersistedStore } from './persistence';

/** The shopper's choices. This state is stored, so it must never hold coordinates. */
export interface AreaState {
  radiusMiles: RadiusMiles;
  /** Takes precedence over the device's position. */
  chosenZip: string | null;
  /** Android reports a refused permission as requestable, so the app remembers the refusal. */
  isLocationRefused: boolean;
}

export function createAreaStore(
  storage: KeyValueStorage,
): PersistedStore<AreaState> {
  return createStore<AreaState>()(
    persist(
      (): AreaState => ({
        radiusMiles: DEFAULT_RADIUS_MILES,
        chosenZip: null,
        isLocationRefused: false,
      }),
      getPersistOptions('area', storage),
    ),
  );
}
