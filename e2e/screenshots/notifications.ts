import { HOUR_MS } from '../../src/libs/utils/time';
import { startSignedIn } from '../support/accounts';
import { getTimeFromNow, type Fixtures } from '../support/alerts';
import { LONG_TITLE } from '../support/catalog';
import { waitForText } from '../support/lists';
import { defineScreenshots } from '../support/screenshots';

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
