export interface Configuration {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  /** The origin of share links (`/app/deals/{id}`), without a trailing slash. */
  publicUrl: string;
  /** Sent with the device token. Behavior must not branch on it. */
  platform: 'ios' | 'android' | 'web';
}
