import { defineConfig } from '@playwright/test';
import { findChromium } from './e2e/support/chromium';
import type { Options } from './e2e/support/fixtures';
import { VARIANTS } from './e2e/support/variants';

export default defineConfig<Options>({
  testDir: 'e2e',
  testIgnore: 'e2e/web/**',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  timeout: 60_000,
  expect: { timeout: 15_000 },
  use: {
    baseURL: process.env.PREVIEW_URL,
    actionTimeout: 15_000,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    {
      name: 'checks',
      testMatch: ['*.spec.ts', 'screenshots/*.ts'],
      use: VARIANTS.phone,
    },
    ...Object.entries(VARIANTS).map(([name, variant]) => ({
      name,
      testMatch: 'screenshots/*.ts',
      use: variant,
    })),
  ],
});
