import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { DAY_MS, HOUR_MS } from '../../src/libs/utils/time';
import { pressButton, startSignedIn } from '../support/accounts';
import { getDemoProduct, goOffline, LONG_TITLE } from '../support/catalog';
import type { Api } from '../support/fixtures';
import { waitForText } from '../support/lists';
import { defineScreenshots } from '../support/screenshots';

interface Fixtures {
  page: Page;
  api: Api;
}

function getTimeFromNow(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** Changes the real server's answers for states that only the worker produces. */
function editResponses(page: Page, pathname: string, editJson) {
  return page.route(
    url => url.pathname === pathname,
    async route => {
      const json = await (await route.fetch()).json();
      editJson(json);
      await route.fulfill({ json });
    },
  );
}

async function openSheet({ page, api }: Fixtures) {
  await startSignedIn(page, api);
  await page.goto(`/app/products/${(await getDemoProduct(api)).id}`);
  await pressButton(page, 'Alert me');
  await waitForText(page, '10% off');
}

async function typeTarget({ page }: Fixtures, text: string) {
  await page.getByLabel('Alert me at or below').fill(text);
}

/** Signs in with one alert for each of `alerts`, on the products of the newest deals. */
async function createAlerts({ page, api }: Fixtures, alerts: object[]) {
  const { headers } = await startSignedIn(page, api);
  const deals = (await api.getJson('/deals')).items.filter(
    deal => deal.product_id && deal.store.alerts_supported,
  );
  const items = alerts.map((alert, index) => ({
    product_id: deals[index].product_id,
    target_price_cents: deals[index].deal_price_cents - 1000,
    channel: 'push',
    updated_at: getTimeFromNow(-index * HOUR_MS),
    ...alert,
  }));
  await page.request.put(`${api.url}/alerts`, {
    headers,
    data: { items },
    failOnStatusCode: true,
  });
  return { headers, deals, items };
}

async function openAlerts(page: Page, expectedText: string) {
  await page.goto('/app/saved?segment=alerts');
  await waitForText(page, expectedText);
}

async function checkOffItems(
  fixtures: Fixtures,
  itemCount: number,
  alerts: object[] = [],
) {
  const { page, api } = fixtures;
  const { headers, deals } = await createAlerts(fixtures, alerts);
  const list = {
    id: randomUUID(),
    name: 'Home office',
    updated_at: getTimeFromNow(0),
  };
  const items = deals.slice(0, 3).map(({ product_id }) => ({
    id: randomUUID(),
    list_id: list.id,
    product_id,
    qty: 1,
    checked: false,
    updated_at: list.updated_at,
  }));
  const options = { headers, failOnStatusCode: true };
  await page.request.put(`${api.url}/lists`, {
    ...options,
    data: { items: [list] },
  });
  await page.request.put(`${api.url}/lists/items`, {
    ...options,
    data: { items },
  });
  await page.goto(`/app/lists/${list.id}`);
  for (let index = 0; index < itemCount; index += 1) {
    await page.getByRole('checkbox').nth(index).click();
  }
  await waitForText(page, itemCount > 1 ? `Bought ${itemCount}` : 'Bought it');
}

async function stubNotifications({ page, api }: Fixtures) {
  await startSignedIn(page, api);
  const deals = (await api.getJson('/deals')).items.slice(0, 4);
  const bodies = [
    'Your $125.00 target is reached at Voltmart.',
    'Office Hub has it for $50.00 less than you paid. $659.98 with shipping.',
    'Down $102.00 at Circuit Bay. Refurbished.',
    'Matches your search “unlocked phone” at Voltmart.',
  ];
  const items = deals.map((deal, index) => ({
    id: deal.id,
    sequence: deals.length - index,
    title: `Now $${(deal.deal_price_cents / 100).toFixed(2)}: ${
      index === 2 ? LONG_TITLE : deal.title
    }`,
    body: bodies[index],
    path: `/app/deals/${deal.id}`,
    image_url: index === 2 ? null : deal.image_url,
    created_at: getTimeFromNow(-(index * 9 + 0.2) * HOUR_MS),
    read_at: index < 2 ? null : getTimeFromNow(0),
  }));
  await api.stubResponse('/notifications', {
    items,
    next_cursor: null,
    unread_count: 2,
  });
}

defineScreenshots('alert-sheet', {
  target: openSheet,
  suggestion: async fixtures => {
    await openSheet(fixtures);
    await pressButton(fixtures.page, 'Lowest ever');
    await waitForText(fixtures.page, 'Last on');
  },
  'at-target': async fixtures => {
    await openSheet(fixtures);
    await typeTarget(fixtures, '12,999.99');
    await waitForText(fixtures.page, 'already at your target');
  },
  'any-drop-email': async fixtures => {
    await openSheet(fixtures);
    await fixtures.page.getByRole('radio', { name: 'Any drop' }).click();
    await fixtures.page.getByRole('radio', { name: 'Push and email' }).click();
  },
  'invalid-offline': async fixtures => {
    await openSheet(fixtures);
    await goOffline(fixtures.page);
    await typeTarget(fixtures, '74 95');
    await pressButton(fixtures.page, 'Save alert');
    await waitForText(fixtures.page, 'Enter a price like');
  },
  'email-code': async fixtures => {
    await openSheet(fixtures);
    await fixtures.page.getByRole('radio', { name: 'Push and email' }).click();
    await pressButton(fixtures.page, 'Allow email and save');
    await waitForText(fixtures.page, 'Confirm your email');
  },
  limit: async fixtures => {
    const { page, api } = fixtures;
    await createAlerts(fixtures, [{}]);
    // The demo catalog has fewer products than the limit.
    await editResponses(page, '/sync', ({ changes }) => {
      if (changes?.alerts.length) {
        changes.alerts = Array.from({ length: 100 }, () => ({
          ...changes.alerts[0],
          product_id: randomUUID(),
        }));
      }
    });
    await page.goto(`/app/products/${(await getDemoProduct(api)).id}`);
    await pressButton(page, 'Alert me');
    await waitForText(page, 'You have 100 active alerts');
    await waitForText(page, '10% off');
  },
  'excluded-retailer': async ({ page, api }) => {
    const product = await getDemoProduct(api);
    const offers = product.offers.filter(
      ({ store }) => !store.alerts_supported,
    );
    await api.stubResponse(`/products/${product.id}`, { ...product, offers });
    await page.goto(`/app/products/${product.id}`);
    await waitForText(page, 'aren’t available for');
  },
});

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

defineScreenshots('notifications', {
  loaded: async fixtures => {
    await stubNotifications(fixtures);
    await fixtures.page.goto('/app/notifications');
    await waitForText(fixtures.page, 'kept for 90 days');
  },
  badge: async fixtures => {
    await stubNotifications(fixtures);
    await fixtures.page.goto('/app/');
    await fixtures.page.getByLabel('Notifications, 2 unread').waitFor();
  },
  empty: async ({ page, api }) => {
    await startSignedIn(page, api);
    await page.goto('/app/notifications');
    await waitForText(page, 'Nothing yet');
  },
  loading: async ({ page, api }) => {
    await startSignedIn(page, api);
    await api.stallRequests('/notifications');
    await page.goto('/app/notifications');
    await page.getByRole('heading', { name: 'Notifications' }).waitFor();
  },
  error: async ({ page, api }) => {
    await startSignedIn(page, api);
    await api.failRequests('/notifications');
    await page.goto('/app/notifications');
    await waitForText(page, 'That didn’t load');
  },
});

defineScreenshots('watch', {
  offer: fixtures => checkOffItems(fixtures, 1),
  picker: async fixtures => {
    await checkOffItems(fixtures, 3);
    await pressButton(fixtures.page, 'Watch');
    await waitForText(fixtures.page, 'Tell us what you paid');
  },
  sheet: async fixtures => {
    await checkOffItems(fixtures, 1);
    await pressButton(fixtures.page, 'Watch');
    await waitForText(fixtures.page, ' now at ');
  },
  replace: async fixtures => {
    await checkOffItems(fixtures, 1, [{}, {}, {}]);
    await pressButton(fixtures.page, 'Watch');
    await pressButton(fixtures.page, 'Watch the price');
    await waitForText(fixtures.page, 'Replace your alert?');
  },
});
