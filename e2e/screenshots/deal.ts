import type { Page } from '@playwright/test';
import { getDemoDeal, goOffline, LONG_TITLE } from '../support/catalog';
import type { Api } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

async function openDeal(
  page: Page,
  api: Api,
  changes: Record<string, unknown> = {},
) {
  const deal = await getDemoDeal(api);
  await api.stubResponse(`/deals/${deal.id}`, { ...deal, ...changes });
  await page.goto(`/app/deals/${deal.id}`);
  await page
    .getByRole('heading', { name: String(changes.title ?? deal.title) })
    .waitFor();
}

function waitForChart(page: Page) {
  return page.getByText('Lowest total:').waitFor();
}

defineScreenshots('deal', {
  loaded: async ({ page, api }) => {
    await openDeal(page, api);
    await waitForChart(page);
  },
  scrolled: async ({ page, api }) => {
    await openDeal(page, api, {
      note: 'The lowest price we have seen for these. '.repeat(9),
      source_site: 'Deal Digest',
    });
    await waitForChart(page);
    await page.getByText('Found on').scrollIntoViewIfNeeded();
  },
  'code-copied': async ({ page, api }) => {
    await openDeal(page, api);
    await waitForChart(page);
    await page.getByRole('button', { name: 'Copy code' }).click();
    await page.getByText('Code QUIET20 copied').waitFor();
  },
  expired: async ({ page, api }) => {
    await openDeal(page, api, { state: 'expired' });
    await waitForChart(page);
  },
  offline: async ({ page, api }) => {
    await openDeal(page, api);
    await waitForChart(page);
    await goOffline(page);
    await page
      .getByText('Prices may be outdated')
      .filter({ visible: true })
      .waitFor();
  },
  'extreme-content': ({ page, api }) =>
    openDeal(page, api, {
      title: LONG_TITLE,
      product_id: null,
      image_url: null,
      condition: 'open_box',
      deal_price_cents: 1299999,
      list_price_cents: 2199999,
    }),
  loading: async ({ page, api }) => {
    await api.stallRequests(`/deals/${UNKNOWN_ID}`);
    await page.goto(`/app/deals/${UNKNOWN_ID}`);
    await page.getByRole('progressbar').waitFor();
  },
  'not-found': async ({ page }) => {
    await page.goto(`/app/deals/${UNKNOWN_ID}`);
    await page.getByText('Deal not found').waitFor();
  },
  error: async ({ page, api }) => {
    await api.failRequests(`/deals/${UNKNOWN_ID}`);
    await page.goto(`/app/deals/${UNKNOWN_ID}`);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
  },
});
