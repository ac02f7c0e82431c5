import type { Page } from '@playwright/test';
import { pressButton } from '../support/accounts';
import { goOffline, LONG_TITLE } from '../support/catalog';
import { waitForText } from '../support/lists';
import { defineScreenshots } from '../support/screenshots';

async function grantLocation(page: Page) {
  await page.goto('/app/local');
  await pressButton(page, 'Use my location');
}

async function refuseLocation(page: Page) {
  await page.goto('/app/local');
  await waitForText(page, 'Find deals near you');
  await page.evaluate(() => {
    lowtagFakes.permissions.promptResults.location = 'blocked';
  });
  await pressButton(page, 'Use my location');
  await waitForText(page, 'Enter your ZIP code');
}

async function enterZip(page: Page, zip: string) {
  await refuseLocation(page);
  await page.getByRole('textbox', { name: 'ZIP code' }).fill(zip);
  await pressButton(page, 'Show nearby');
}

async function openNearbyCoupons(page: Page) {
  await grantLocation(page);
  await page.getByRole('tab', { name: 'Nearby coupons' }).click();
  await waitForText(page, 'BAY20');
}

defineScreenshots('local', {
  explanation: async ({ page }) => {
    await page.goto('/app/local');
    await waitForText(page, 'Find deals near you');
  },
  denied: ({ page }) => refuseLocation(page),
  'zip-error': async ({ page }) => {
    await enterZip(page, '09001');
    await waitForText(page, 'can’t place');
  },
  deals: async ({ page }) => {
    await enterZip(page, '10001');
    await waitForText(page, 'Directions');
  },
  coupons: ({ page }) => openNearbyCoupons(page),
  'coupon-sheet': async ({ page }) => {
    await openNearbyCoupons(page);
    await pressButton(page, /^30% off one ink/);
    await waitForText(page, 'Show this at the register');
  },
  'area-sheet': async ({ page }) => {
    await grantLocation(page);
    await pressButton(page, /^Change area/);
    await waitForText(page, 'GeoNames');
  },
  'extreme-content': async ({ page, api }) => {
    const [deal] = (await api.getJson('/deals?zip=10001')).items;
    const extremeDeal = {
      ...deal,
      title: LONG_TITLE,
      image_url: null,
      deal_price_cents: 1299999,
      list_price_cents: 2199999,
      condition: 'refurbished',
      store: { ...deal.store, name: 'The Northern Home Cinema Warehouse' },
    };
    await api.stubResponse('/deals', {
      items: [extremeDeal],
      next_cursor: null,
    });
    await grantLocation(page);
    await waitForText(page, 'everything within');
    await goOffline(page);
    await waitForText(page, 'Prices may be outdated');
  },
  empty: async ({ page }) => {
    await enterZip(page, '59001');
    await waitForText(page, 'No deals within');
  },
  loading: async ({ page, api }) => {
    await api.stallRequests('/deals');
    await grantLocation(page);
    await waitForText(page, 'Near you');
  },
  error: async ({ page, api }) => {
    await api.failRequests('/deals');
    await grantLocation(page);
    await waitForText(page, 'Retry');
  },
  search: async ({ page }) => {
    await page.goto('/app/search?q=laptop&local=true');
    await pressButton(page, 'Use my location');
    await waitForText(page, 'offers');
  },
  product: async ({ page, api }) => {
    const { items } = await api.getJson(
      '/products/search?q=laptop&local=true&zip=10001',
    );
    await page.goto(`/app/products/${items[0].id}`);
    await pressButton(page, 'Show distances to stores');
    await pressButton(page, 'Use my location');
    await waitForText(page, 'Local · ');
    await page.getByText('Copy').first().scrollIntoViewIfNeeded();
  },
});
