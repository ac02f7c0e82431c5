import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '../../src/libs/utils/time';
import { startSignedIn } from '../support/accounts';
import { createAlerts, editResponses, getTimeFromNow } from '../support/alerts';
import { getDemoProduct, goOffline } from '../support/catalog';
import { waitForText } from '../support/lists';
import { defineScreenshots } from '../support/screenshots';

async function openAlerts(page: Page, expectedText: string) {
  await page.goto('/app/saved?segment=alerts');
  await waitForText(page, expectedText);
}

defineScreenshots('alerts', {
  loaded: async fixtures => {
    const { page } = fixtures;
    const { items: alerts } = await createAlerts(fixtures, [
      { target_price_cents: 12_500, channel: 'both' },
      { target_price_cents: null, state: 'paused', new_only: true },
      {
        target_price_cents: null,
        paid_price_cents: 1_299_999,
        ends_at: getTimeFromNow(20 * DAY_MS),
      },
      {},
    ]);
    const [sent, , , soldOut] = alerts;
    const editRecord = (records, { product_id }, values: object) =>
      Object.assign(
        records.find(record => record.product_id === product_id) ?? {},
        values,
      );
    await editResponses(page, '/sync', ({ changes }) =>
      editRecord(changes?.alerts ?? [], sent, {
        state: 'triggered',
        last_notified_at: getTimeFromNow(-2.5 * HOUR_MS),
      }),
    );
    await editResponses(page, '/alerts/statuses', ({ items }) => {
      editRecord(items, sent, { quiet_reason: 'recently_notified' });
      editRecord(items, soldOut, { quiet_reason: 'out_of_stock', offer: null });
    });
    await openAlerts(page, 'Sent 2h ago');
  },
  offline: async fixtures => {
    await createAlerts(fixtures, [{}, { channel: 'email' }]);
    await openAlerts(fixtures.page, 'email alerts are off');
    await goOffline(fixtures.page);
    await fixtures.page.getByLabel('Pause the alert').first().click();
    await waitForText(fixtures.page, '1 change to sync');
  },
  empty: async ({ page, api }) => {
    await startSignedIn(page, api);
    await openAlerts(page, 'No alerts yet');
  },
  outdated: async fixtures => {
    await createAlerts(fixtures, [{}]);
    await fixtures.api.failRequests('/alerts/statuses');
    await openAlerts(fixtures.page, 'Prices may be outdated');
  },
  guest: ({ page }) => openAlerts(page, 'Never miss a price drop'),
  'deal-bar': async fixtures => {
    const { deals } = await createAlerts(fixtures, [{}]);
    await fixtures.page.goto(`/app/deals/${deals[0].id}`);
    await waitForText(fixtures.page, 'Alert set');
  },
  searches: async ({ page, api }) => {
    const { headers } = await startSignedIn(page, api);
    const items = [
      { query: 'oled tv', filters: { max: 90_000 }, notify: true },
      { query: 'laptop', filters: { local: true } },
    ].map(search => ({
      ...search,
      id: randomUUID(),
      updated_at: getTimeFromNow(0),
    }));
    await page.request.put(`${api.url}/saved-searches`, {
      headers,
      data: { items },
      failOnStatusCode: true,
    });
    await page.goto('/app/saved?segment=searches');
    await page.getByRole('switch', { name: /laptop/ }).click();
    await waitForText(page, 'Add your home ZIP code');
  },
  'price-changed': async ({ page, api }) => {
    const { id } = await getDemoProduct(api);
    await page.goto(`/app/products/${id}?notifiedPriceCents=59900`);
    await waitForText(page, 'It was $599.00');
  },
});
