export type HapticFeedback = 'selection' | 'success' | 'error';

export interface Haptics {
  /** Never throws; a device without a vibration motor does nothing. */
  playFeedback(feedback: HapticFeedback): void;
}
