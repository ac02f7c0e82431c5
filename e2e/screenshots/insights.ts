import type { Page } from '@playwright/test';
import { pressButton, startSignedIn } from '../support/accounts';
import { getDemoDeal, getDemoProduct } from '../support/catalog';
import { openCuratorMode } from '../support/curator';
import { openDemoDeal } from '../support/deals';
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
  tentative: false,
};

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

/** Lists two online deals and a product that stores near ZIP 10001 have. */
async function openPlan({ page, api }: Fixtures, name: string) {
  await addFeedDeals(page, LIST_NAME, 2);
  const { items } = await api.getJson(
    '/products/search?q=tv&local=true&zip=10001',
  );
  await page.goto(`/app/products/${items[0].id}`);
  await pressButton(page, 'Add to list');
  await page.getByRole('button', { name: `${LIST_NAME}, ` }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await openList(page, LIST_NAME);
  await pressButton(page, /^Pick up/);
  await page.getByRole('radio', { name }).click();
}

defineScreenshots('insights', {
  'rating-sheet': async fixtures => {
    await openDemoDeal(fixtures);
    await pressButton(fixtures.page, /below its usual/);
    await waitForText(fixtures.page, 'Days with a price');
  },
  'rating-high': fixtures =>
    openDemoDeal(fixtures, { price_rating: HIGH_RATING }),
  'rating-tentative': async fixtures => {
    const rating = { ...HIGH_RATING, history_day_count: 30, tentative: true };
    await openDemoDeal(fixtures, { price_rating: rating });
    await pressButton(fixtures.page, /above the earlier/);
    await waitForText(fixtures.page, 'Days with a price');
  },
  'rating-no-history': fixtures =>
    openDemoDeal(fixtures, { price_rating: null }),
  'rating-refurbished': fixtures =>
    openDemoDeal(fixtures, { price_rating: null, condition: 'refurbished' }),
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
    await openDemoDeal(fixtures);
    await scrollToText(fixtures.page, 'We haven’t seen it');
  },
  'check-error': async fixtures => {
    const deal = await getDemoDeal(fixtures.api);
    await fixtures.api.failRequests(`/deals/${deal.id}/check`);
    await openDemoDeal(fixtures);
    await scrollToText(fixtures.page, 'The deal check didn’t load');
  },
  'check-draft': async ({ page, api }) => {
    const { id } = await getDemoDeal(api);
    await openCuratorMode(page, api, `/deal-form/${id}`);
    await waitForText(page, 'No store we track is cheaper');
    await scrollToText(page, 'Deal check');
  },
  'report-queue': async ({ page, api }) => {
    const deal = await getDemoDeal(api);
    const target = {
      type: 'deal',
      id: deal.id,
      title: deal.title,
      store_name: deal.store.name,
      code: deal.coupon_code,
      ended_count: 3,
      failed_count: 2,
      worked_count: 1,
      reported_at: deal.published_at,
    };
    const couponTarget = {
      ...target,
      type: 'coupon',
      id: deal.product_id,
      title: '10% off headphones and speakers',
      code: 'SOUND10',
      ended_count: 0,
      worked_count: 0,
    };
    await api.stubResponse('/curator/reports', {
      items: [target, couponTarget],
    });
    await openCuratorMode(page, api, '?section=review');
    await page.getByRole('radio', { name: /^Reports/ }).click();
    await waitForText(page, '3 say it ended');
  },
  'report-confirmation': async fixtures => {
    await openDemoDeal(fixtures);
    await pressButton(fixtures.page, 'Report that this deal has ended');
    await waitForText(fixtures.page, 'Has this deal ended?');
  },
  'report-sent': async fixtures => {
    const { page, api } = fixtures;
    await startSignedIn(page, api);
    await openDemoDeal(fixtures);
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
  'plan-split': async ({ page, api }) => {
    await openPlan({ page, api }, 'Cheapest');
    await waitForText(page, 'no tax');
  },
  'plan-single-store': async ({ page, api }) => {
    await openPlan({ page, api }, 'One store');
    await waitForText(page, 'no tax');
  },
  'plan-no-area': async ({ page, api }) => {
    await openPlan({ page, api }, 'Pickup');
    await waitForText(page, 'Choose your area');
  },
  'plan-pickup': async ({ page, api }) => {
    await openPlan({ page, api }, 'Pickup');
    await pressButton(page, 'Choose your area');
    await page.getByRole('textbox', { name: 'ZIP code' }).fill('10001');
    await pressButton(page, 'Use ZIP code');
    await waitForText(page, 'Not in stock nearby');
  },
  'plan-unavailable': async ({ page, api }) => {
    await api.failRequests('/products/purchase-offers');
    await openPlan({ page, api }, 'One store');
    await waitForText(page, 'prices didn’t load');
  },
});
