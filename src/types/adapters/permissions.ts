export type PermissionName = 'camera' | 'location' | 'notifications';

/**
 * - `requestable`: a request can show the system prompt.
 * - `blocked`: only the system settings can grant it. Android reveals this
 *   only in the result of a request.
 * - `unavailable`: the device lacks the feature.
 */
export type PermissionStatus =
  'granted' | 'requestable' | 'blocked' | 'unavailable';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Any result other than `granted` is a refusal. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
}
