import type { Page } from '@playwright/test';
import { test } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

test.use({ storageState: { cookies: [], origins: [] } });

async function openSlide(page: Page, slideNumber: number) {
  await page.goto('/app/');
  for (let pageNumber = 2; pageNumber <= slideNumber; pageNumber++) {
    await page.getByRole('button', { name: 'Next' }).click();
    await page.getByLabel(`Page ${pageNumber} of 3`).waitFor();
  }
  await page.getByLabel(`Page ${slideNumber} of 3`).waitFor();
}

defineScreenshots('introduction', {
  compare: ({ page }) => openSlide(page, 1),
  scan: ({ page }) => openSlide(page, 2),
  track: ({ page }) => openSlide(page, 3),
});
