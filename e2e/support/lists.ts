import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { pressButton, startSignedIn } from './accounts';
import type { Api } from './fixtures';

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

const LIST_NAMES = ['Home office', 'Gifts', 'Back to school', 'Movie night'];

/** Like `startSignedIn`, for a new account that has `listCount` empty lists. */
export async function startWithLists(page: Page, api: Api, listCount: number) {
  const { headers } = await startSignedIn(page, api);
  const items = Array.from({ length: listCount }, (_, index) => ({
    id: randomUUID(),
    name: LIST_NAMES[index] ?? `List ${index + 1}`,
    updated_at: new Date(index).toISOString(),
  }));
  await page.request.put(`${api.url}/lists`, {
    headers,
    data: { items },
    failOnStatusCode: true,
  });
  return items;
}
