import type { Unsubscribe } from './subscription';

export interface Lifecycle {
  /** Whether the app is in the foreground. */
  isActive(): boolean;
  subscribe(listener: (isActive: boolean) => void): Unsubscribe;
}
