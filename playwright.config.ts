import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { findChromium, findHeadlessShell } from './e2e/support/chromium';
import type { Options } from './e2e/support/fixtures';
import { VARIANTS } from './e2e/support/variants';

// The workers share one server process.
const MAX_WORKER_COUNT = 6;

// The demo's daily deals end at the server's midnight, so the server shares the browser's zone.
process.env.TZ = 'America/New_York';

export default defineConfig<Options>({
  testDir: 'e2e',
  testIgnore: 'e2e/web/**',
  globalSetup: './e2e/support/global-setup.ts',
  fullyParallel: true,
  workers: Math.min(availableParallelism(), MAX_WORKER_COUNT),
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
    timezoneId: process.env.TZ,
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findHeadlessShell() ?? findChromium(),
      args: ['--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
    },
  },
  projects: [
    {
      name: 'checks',
      testMatch: ['*.spec.ts', 'screenshots/*.ts'],
      use: { ...VARIANTS.phone, deviceScaleFactor: 1 },
    },
    ...Object.entries(VARIANTS).map(([name, variant]) => ({
      name,
      testMatch: 'screenshots/*.ts',
      use: variant,
    })),
  ],
});
