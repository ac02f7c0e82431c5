import path from 'node:path';
import { writeFile, mkdir } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { findAccessibilityViolations } from './accessibility';
import { type Api, expect, test } from './fixtures';
import { overrideWindowFontScale, scaleText } from './font-scale';
import { SCREENSHOT_DIRECTORY } from './variants';

const COLOR_SCHEMES = ['light', 'dark'] as const;
const MAX_CAPTURE_COUNT = 6;
// Stops CSS animations, such as a spinner's, so that two frames can be equal.
const CAPTURE_OPTIONS = { animations: 'disabled' } as const;

/** Brings the app into one state, and resolves once that state is visible. */
type ArrangeState = (fixtures: { page: Page; api: Api }) => Promise<unknown>;

/** Captures until two frames are equal. */
async function captureStableFrame(page: Page): Promise<Buffer> {
  await page.waitForFunction(() =>
    [...document.images].every(
      image => image.complete || image.loading === 'lazy',
    ),
  );
  let frame = await page.screenshot(CAPTURE_OPTIONS);
  for (let count = 1; count < MAX_CAPTURE_COUNT; count++) {
    const previousFrame = frame;
    frame = await page.screenshot(CAPTURE_OPTIONS);
    if (frame.equals(previousFrame)) {
      break;
    }
  }
  return frame;
}

/**
 * Declares a feature's screens and states. `npm run screenshots` saves each in light and dark;
 * `npm test` checks each for console errors and accessibility violations.
 */
export function defineScreenshots(
  feature: string,
  states: Record<string, ArrangeState>,
) {
  for (const [state, arrangeState] of Object.entries(states)) {
    const name = `${feature}-${state}`;
    test(name, async ({ page, api, fontScale }, { project }) => {
      if (fontScale !== 1) {
        await overrideWindowFontScale(page, fontScale);
      }
      await arrangeState({ page, api });
      if (fontScale !== 1) {
        await page.evaluate(scaleText, fontScale);
      }
      for (const colorScheme of COLOR_SCHEMES) {
        await page.emulateMedia({ colorScheme });
        const frame = await captureStableFrame(page);
        if (project.name === 'checks') {
          expect
            .soft(await findAccessibilityViolations(page), colorScheme)
            .toEqual([]);
        } else {
          const directory = path.join(SCREENSHOT_DIRECTORY, project.name);
          await mkdir(directory, { recursive: true });
          await writeFile(
            path.join(directory, `${name}.${colorScheme}.png`),
            frame,
          );
        }
      }
    });
  }
}
