import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /**
   * Reports the current state soon after subscribing, then each change.
   * `isOnline` means that a network is connected; requests can still time out.
   */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
}
