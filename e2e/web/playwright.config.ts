import { defineConfig } from '@playwright/test';
import previewConfig from '../../playwright.config';
import { findChromium } from '../support/chromium';
import type { Options } from '../support/fixtures';
import { CAMERA_VIDEO_PATH } from './support/camera';

const launchOptions = previewConfig.use?.launchOptions;

/** Tests web/dist as the production server serves it. Run `npm run build:web` first. */
export default defineConfig<Options>({
  ...previewConfig,
  testDir: '.',
  testIgnore: [],
  outputDir: '../../test-results/web',
  globalSetup: './support/global-setup.ts',
  // A journey runs axe on each of its screens.
  timeout: 180_000,
  use: {
    ...previewConfig.use,
    baseURL: process.env.API_URL,
    deviceScaleFactor: 1,
    launchOptions: {
      // The headless shell cannot show notifications.
      executablePath: findChromium(),
      args: [
        ...(launchOptions?.args ?? []),
        '--use-fake-device-for-media-stream',
        `--use-file-for-fake-video-capture=${CAMERA_VIDEO_PATH}`,
      ],
    },
  },
  projects: [
    {
      name: 'phone',
      testMatch: '*.journey.spec.ts',
      use: { viewport: { width: 390, height: 844 } },
    },
    {
      name: 'desktop',
      use: {
        viewport: { width: 1280, height: 800 },
        hasTouch: false,
        isMobile: false,
      },
    },
  ],
});
