import type { Page } from '@playwright/test';
import { pressButton } from './accounts';

export function waitForText(page: Page, text: string) {
  return page.getByText(text).filter({ visible: true }).first().waitFor();
}

/** Creates the user's first list from the feed's first `dealCount` cards. */
export async function addFeedDeals(
  page: Page,
  name: string,
  dealCount: number,
) {
  await page.goto('/app/');
  for (let index = 0; index < dealCount; index += 1) {
    await page
      .getByLabel(/^Add .* to a list$/)
      .nth(index)
      .click();
    if (index === 0) {
      await page.getByLabel('List name').fill(name);
      await pressButton(page, 'Create and add');
    } else {
      await page.getByRole('button', { name: `${name}, ` }).click();
    }
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
  }
}

/** Reloads the app, so that no toast remains. */
export async function openList(page: Page, name: string) {
  await page.goto('/app/saved');
  await page.getByRole('button', { name: `${name}, ` }).click();
  await page.getByRole('checkbox', { name: 'Check off' }).first().waitFor();
}
