// Expo's fetch needs its native module. Without this setting, axios returns `data: undefined`.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

function createProject(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  // Jest accepts this option only at the top level.
  delete preset.watchPlugins;
  return {
    ...preset,
    displayName: platform,
    modulePathIgnorePatterns: ['<rootDir>/(android|ios|server|\\.cache)/'],
    testMatch: ['**/*.test.{ts,tsx}'],
    resolver: '<rootDir>/__tests__/support/resolver.js',
    setupFiles: [
      ...preset.setupFiles,
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
    ],
    setupFilesAfterEnv: ['<rootDir>/__tests__/support/setup.ts'],
    transformIgnorePatterns: [
      '/node_modules/(?!(@?react-native|@?expo|@react-navigation|@shopify/flash-list|standard-navigation))',
      ...preset.transformIgnorePatterns.slice(1),
    ],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: '<rootDir>/__tests__/support/global-setup.ts',
  globalTeardown: '<rootDir>/__tests__/support/global-teardown.ts',
  // Each worker has a server process of its own.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
