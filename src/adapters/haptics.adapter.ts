import {
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticFeedback, Haptics } from '../types/adapters';

const PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: selectionAsync,
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  playFeedback(feedback) {
    // The action that the feedback accompanies has succeeded either way.
    PLAYERS[feedback]().catch(() => undefined);
  },
};
