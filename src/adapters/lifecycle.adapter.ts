import { AppState } from 'react-native';

import type { Lifecycle } from '../types/adapters';

export const lifecycle: Lifecycle = {
  isActive: () => AppState.currentState === 'active',

  subscribe(listener) {
    const subscription = AppState.addEventListener('change', state =>
      listener(state === 'active'),
    );
    // iOS becomes active during launch, possibly after the caller read `isActive`.
    listener(lifecycle.isActive());
    return () => subscription.remove();
  },
};
