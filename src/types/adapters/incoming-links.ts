import type { Unsubscribe } from './subscription';

export interface IncomingLinks {
  /** Returns the link that launched the app. */
  getInitialUrl(): Promise<string | null>;
  /** Reports links that open while the app runs. */
  subscribe(listener: (url: string) => void): Unsubscribe;
}
