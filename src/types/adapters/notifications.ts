import type { Unsubscribe } from './subscription';

export interface LocalNotification {
  id: string;
  title: string;
  body: string;
  /** The link that a press opens, such as `lowtag://products/{id}`. */
  url: string;
  /** What Android's notification settings call Lowtag's notifications. */
  channelName: string;
}

export interface Notifications {
  /** Shows each `id` once, also across restarts and background runs. */
  showNotification(notification: LocalNotification): Promise<void>;
  /** Removes every shown notification from the system's tray. */
  clearNotifications(): Promise<void>;
  /** Returns the link of the notification whose press launched the app. */
  getInitialUrl(): Promise<string | null>;
  /**
   * Reports the link of each pressed notification, and holds a press until there is a listener.
   * iOS reports the press that launched the app only here, a second after JavaScript starts.
   */
  subscribeToPresses(listener: (url: string) => void): Unsubscribe;
}
