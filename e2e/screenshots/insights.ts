import type { Page } from '@playwright/test';
import { pressButton, startSignedIn } from '../support/accounts';
import { getDemoDeal, getDemoProduct } from '../support/catalog';
import type { Api } from '../support/fixtures';
import { addFeedDeals, openList, waitForText } from '../support/lists';
import { defineScreenshots } from '../support/screenshots';

interface Fixtures {
  page: Page;
  api: Api;
}

const LIST_NAME = 'Laptop upgrade';
const HIGH_RATING = {
  level: 'high',
  total_cents: 12499,
  median_total_cents: 9900,
  low_total_cents: 8900,
  history_day_count: 61,
};

async function openDeal({ page, api }: Fixtures, changes: object = {}) {
  const deal = await getDemoDeal(api);
  await api.stubResponse(`/deals/${deal.id}`, { ...deal, ...changes });
  await page.goto(`/app/deals/${deal.id}`);
  await waitForText(page, 'Lowest total:');
}

async function stubDealRoute(api: Api, route: string, json: object) {
  const deal = await getDemoDeal(api);
  await api.stubResponse(`/deals/${deal.id}/${route}`, json);
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text)
    .first()
    .evaluate(element => element.scrollIntoView({ block: 'center' }));
}

async function openPlan(page: Page, name: string) {
  await addFeedDeals(page, LIST_NAME, 3);
  await openList(page, LIST_NAME);
  await pressButton(page, /^Pick up/);
  await page.getByRole('radio', { name }).click();
}

defineScreenshots('insights', {
  'rating-sheet': async fixtures => {
    await openDeal(fixtures);
    await pressButton(fixtures.page, /below its usual/);
    await waitForText(fixtures.page, 'Days with a price');
  },
  'rating-high': fixtures => openDeal(fixtures, { price_rating: HIGH_RATING }),
  'rating-no-history': fixtures => openDeal(fixtures, { price_rating: null }),
  'rating-refurbished': fixtures =>
    openDeal(fixtures, { price_rating: null, condition: 'refurbished' }),
  'check-findings': async fixtures => {
    const { offers } = await getDemoProduct(fixtures.api);
    await stubDealRoute(fixtures.api, 'check', {
      cheaper_offer: {
        offer: { ...offers[0], total_cents: 10999 },
        saving_cents: 901,
      },
      inflated_list_price: {
        list_price_cents: 20000,
        highest_price_cents: 17999,
      },
      price_increase: {
        previous_price_cents: 14999,
        price_cents: 17999,
        raised_at: new Date().toISOString(),
      },
    });
    await openDeal(fixtures);
    await scrollToText(fixtures.page, 'We haven’t seen it');
  },
  'check-error': async fixtures => {
    const deal = await getDemoDeal(fixtures.api);
    await fixtures.api.failRequests(`/deals/${deal.id}/check`);
    await openDeal(fixtures);
    await scrollToText(fixtures.page, 'The deal check didn’t load');
  },
  'report-confirmation': async fixtures => {
    await openDeal(fixtures);
    await pressButton(fixtures.page, 'Report that this deal has ended');
    await waitForText(fixtures.page, 'Has this deal ended?');
  },
  'report-sent': async fixtures => {
    const { page, api } = fixtures;
    await startSignedIn(page, api);
    await openDeal(fixtures);
    await pressButton(page, 'Code QUIET20 worked');
    await waitForText(page, 'Worked just now');
    await pressButton(page, 'Report that this deal has ended');
    await pressButton(page, 'Report as ended');
    await scrollToText(page, 'You reported this deal');
  },
  'report-coupons': async ({ page, api }) => {
    const { items } = await api.getJson('/coupons');
    const twoHoursAgo = new Date(Date.now() - 125 * 60_000);
    await api.stubResponse('/coupons', {
      items: items.map((coupon: object, index: number) => ({
        ...coupon,
        worked_at: index < 2 ? twoHoursAgo : null,
        failure_count: index % 3,
      })),
      next_cursor: null,
    });
    await page.goto('/app/coupons');
    await waitForText(page, 'Did this code work?');
  },
  'plan-split': async ({ page }) => {
    await openPlan(page, 'Cheapest');
    await waitForText(page, 'no tax');
  },
  'plan-single-store': async ({ page }) => {
    await openPlan(page, 'One store');
    await waitForText(page, 'no tax');
  },
  'plan-no-area': async ({ page }) => {
    await openPlan(page, 'Pickup');
    await waitForText(page, 'Choose your area');
  },
  'plan-pickup': async ({ page }) => {
    await openPlan(page, 'Pickup');
    await pressButton(page, 'Choose your area');
    await page.getByRole('textbox', { name: 'ZIP code' }).fill('10001');
    await page.getByRole('textbox', { name: 'ZIP code' }).press('Enter');
    await waitForText(page, 'Change area');
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  },
  'plan-unavailable': async ({ page, api }) => {
    await api.failRequests('/products/purchase-offers');
    await openPlan(page, 'One store');
    await waitForText(page, 'prices didn’t load');
  },
});
