const { availableParallelism } = require('node:os');

// Each worker has a server of its own, and PostgreSQL allows 100 connections by default.
const MAX_WORKER_COUNT = 6;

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
  maxWorkers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
  testTimeout: 60_000,
};
