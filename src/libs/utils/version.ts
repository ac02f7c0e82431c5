/** Equals `versionName` on Android and `MARKETING_VERSION` on iOS; a test compares them. */
export const APP_VERSION = '1.0';
