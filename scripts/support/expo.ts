/** Keeps Expo CLI from calling Expo's services, opening a browser or editing tsconfig.json. */
export const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  // Otherwise each start downloads the desktop DevTools and advertises itself on the network.
  EXPO_UNSTABLE_HEADLESS: '1',
};
