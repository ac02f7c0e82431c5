import { goOffline, LONG_TITLE } from '../support/catalog';
import { openDemoDeal } from '../support/deals';
import { expect } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';

defineScreenshots('deal', {
  loaded: fixtures => openDemoDeal(fixtures),
  scrolled: async ({ page, api }) => {
    await openDemoDeal(
      { page, api },
      {
        note: 'The lowest price we have seen for these. '.repeat(9),
        source_site: 'Deal Digest',
      },
    );
    await page.getByText('Found on').scrollIntoViewIfNeeded();
  },
  'code-copied': async ({ page, api }) => {
    await openDemoDeal({ page, api });
    await page.getByRole('button', { name: 'Copy code' }).click();
    await page.getByText('Code QUIET20 copied').waitFor();
  },
  expired: fixtures => openDemoDeal(fixtures, { state: 'expired' }),
  'price-changed': async ({ page, api }) => {
    await openDemoDeal({ page, api }, { price_changed: true });
    // The check would compare other stores with a price that no longer holds.
    await expect(page.getByText('Deal check')).toBeHidden();
  },
  offline: async ({ page, api }) => {
    await openDemoDeal({ page, api });
    await goOffline(page);
    await page
      .getByText('Prices may be outdated')
      .filter({ visible: true })
      .waitFor();
  },
  'extreme-content': ({ page, api }) =>
    openDemoDeal(
      { page, api },
      {
        title: LONG_TITLE,
        product_id: null,
        image_url: null,
        condition: 'open_box',
        deal_price_cents: 1299999,
        list_price_cents: 2199999,
      },
    ),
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
