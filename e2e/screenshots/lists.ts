import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { pressButton, startSignedIn } from '../support/accounts';
import { getDemoProduct, goOffline, LONG_TITLE } from '../support/catalog';
import type { Api } from '../support/fixtures';
import {
  addFeedDeals,
  openList,
  startWithLists,
  waitForText,
} from '../support/lists';
import { defineScreenshots } from '../support/screenshots';

async function openEmptyList(page: Page, name = 'Laptop upgrade') {
  await page.goto('/app/saved');
  await pressButton(page, 'Create a list');
  await page.getByLabel('List name').fill(name);
  await pressButton(page, 'Create list');
  await pressButton(page, `${name}, 0 items`);
  await waitForText(page, 'Nothing on this list yet');
}

async function openFilledList(page: Page, itemCount = 4) {
  await addFeedDeals(page, 'Laptop upgrade', itemCount);
  await openList(page, 'Laptop upgrade');
}

async function findItem(page: Page, text: string) {
  await openEmptyList(page);
  await pressButton(page, 'Find item');
  await page.getByRole('searchbox').fill(text);
}

function checkItem(page: Page, index: number) {
  return page.getByRole('checkbox', { name: 'Check off' }).nth(index).click();
}

async function openSheet(page: Page, api: Api) {
  const { id } = await getDemoProduct(api);
  await page.goto(`/app/products/${id}`);
  await pressButton(page, 'Add to list');
}

defineScreenshots('list', {
  loaded: async ({ page }) => {
    await openFilledList(page);
    await page.getByLabel('Increase quantity').first().click();
    await checkItem(page, 3);
    await waitForText(page, 'Cheapest way to buy 3 items');
  },
  offline: async ({ page, api }) => {
    await startSignedIn(page, api);
    await openFilledList(page);
    await goOffline(page);
    await checkItem(page, 0);
    await waitForText(page, 'to sync');
  },
  'all-checked': async ({ page }) => {
    await openFilledList(page, 1);
    await checkItem(page, 0);
    await waitForText(page, 'All done');
  },
  swiped: async ({ page }) => {
    await openFilledList(page);
    await page.getByLabel('Decrease quantity').nth(1).hover({ force: true });
    const box = (await page
      .getByLabel('Decrease quantity')
      .nth(1)
      .boundingBox())!;
    await page.mouse.down();
    await page.mouse.move(box.x - 160, box.y + box.height / 2, { steps: 12 });
    await page.mouse.up();
    await waitForText(page, 'Undo');
  },
  removing: async ({ page }) => {
    await openFilledList(page);
    await pressButton(page, 'Options for Laptop upgrade');
    await pressButton(page, 'Remove items');
    await waitForText(page, 'Done');
  },
  options: async ({ page }) => {
    await openFilledList(page, 1);
    await pressButton(page, 'Options for Laptop upgrade');
    await waitForText(page, 'Delete list');
  },
  'extreme-content': async ({ page }) => {
    await page.route('**/products/summaries', async route => {
      const { items } = await (await route.fetch()).json();
      const [first, ...others] = items;
      const extreme = {
        ...first,
        title: LONG_TITLE,
        image_url: null,
        lowest_price_cents: 1299999,
        lowest_condition: 'refurbished',
        lowest_local: true,
      };
      const soldOut = others.map((item: object) => ({
        ...item,
        lowest_price_cents: null,
        price_rating: null,
      }));
      await route.fulfill({ json: { items: [extreme, ...soldOut] } });
    });
    await page.route('**/products/purchase-offers', async route => {
      const { items } = await (await route.fetch()).json();
      const extreme = {
        ...items[0],
        price_cents: 1299999,
        total_cents: 1299999,
      };
      await route.fulfill({ json: { items: [extreme] } });
    });
    const name = 'Everything for the new home cinema in the basement, phase 2';
    await addFeedDeals(page, name, 2);
    await openList(page, name);
    await waitForText(page, 'has no price');
  },
  full: async ({ page, api }) => {
    const [list] = await startWithLists(page, api, 1);
    // The demo catalog has fewer than 500 products.
    await page.route('**/sync?since=0', async route => {
      const json = await (await route.fetch()).json();
      json.changes.list_items = Array.from({ length: 500 }, () => ({
        id: randomUUID(),
        list_id: list!.id,
        product_id: randomUUID(),
        qty: 1,
        checked: false,
        added_at: list!.updated_at,
        updated_at: list!.updated_at,
        deleted_at: null,
      }));
      await route.fulfill({ json });
    });
    await page.goto(`/app/lists/${list!.id}`);
    await page.getByRole('checkbox', { name: 'Check off' }).first().waitFor();
    await page.getByText('This list is full').scrollIntoViewIfNeeded();
  },
  empty: ({ page }) => openEmptyList(page),
  'not-found': async ({ page }) => {
    await page.goto('/app/lists/unknown');
    await waitForText(page, 'List not found');
  },
  'dropped-edit': async ({ page, api }) => {
    await startSignedIn(page, api);
    await api.stubResponse('/lists/items', { code: 'item_limit_reached' }, 409);
    await addFeedDeals(page, 'Gifts', 1);
    await waitForText(page, 'wasn’t saved');
  },
  'find-idle': async ({ page }) => {
    await openEmptyList(page);
    await pressButton(page, 'Find item');
    await waitForText(page, 'What do you need?');
  },
  'find-results': async ({ page }) => {
    await findItem(page, 'laptop');
    await page.getByRole('button', { name: 'offers' }).first().click();
    await waitForText(page, 'Added to');
  },
  'find-loading': async ({ page, api }) => {
    await api.stallRequests('/products/search');
    await findItem(page, 'laptop');
    await page.getByRole('progressbar').waitFor();
  },
  'find-empty': async ({ page }) => {
    await findItem(page, 'zzzzqqqq');
    await waitForText(page, 'No results');
  },
  'find-error': async ({ page, api }) => {
    await api.failRequests('/products/search');
    await findItem(page, 'laptop');
    await waitForText(page, 'Retry');
  },
  'add-first': async ({ page, api }) => {
    await openSheet(page, api);
    await waitForText(page, 'Create and add');
  },
  'add-choose': async ({ page, api }) => {
    await addFeedDeals(page, 'Gifts', 4);
    await openSheet(page, api);
    await pressButton(page, 'New list');
    await page.getByLabel('List name').fill('Laptop upgrade');
    await pressButton(page, 'Create and add');
    await waitForText(page, 'Added to');
    await pressButton(page, 'Add to list');
    await waitForText(page, 'On this list');
  },
});
