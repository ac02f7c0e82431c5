import type { Coordinates } from './location';

/** Each method rejects when no installed app handles the request. */
export interface ExternalApps {
  /** Opens `url` in the default browser or mail app. */
  openUrl(url: string): Promise<void>;
  /** Opens this app's page in the system settings; null where none exists. */
  openSettings: (() => Promise<void>) | null;
  openDirections(destination: Coordinates & { name: string }): Promise<void>;
}
