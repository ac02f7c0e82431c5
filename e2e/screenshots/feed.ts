import { goOffline, LONG_TITLE } from '../support/catalog';
import { defineScreenshots } from '../support/screenshots';

const EMPTY_PAGE = { items: [], next_cursor: null };

defineScreenshots('feed', {
  loaded: async ({ page }) => {
    await page.goto('/app/');
    await page.getByText('% off').first().waitFor();
  },
  loading: async ({ page, api }) => {
    await api.stallRequests('/deals');
    await page.goto('/app/');
    await page.getByRole('progressbar').waitFor();
  },
  empty: async ({ page, api }) => {
    await api.stubResponse('/deals', EMPTY_PAGE);
    await api.stubResponse('/deals/new-count', { count: 0 });
    await page.goto('/app/');
    await page.getByText('No deals right now').waitFor();
  },
  'empty-filter': async ({ page, api }) => {
    await api.stubResponse('/deals', EMPTY_PAGE);
    await api.stubResponse('/deals/new-count', { count: 0 });
    await page.goto('/app/');
    await page.getByRole('checkbox', { name: 'Today only' }).click();
    await page.getByText('Show all deals').waitFor();
  },
  error: async ({ page, api }) => {
    await api.failRequests('/deals');
    await page.goto('/app/');
    await page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  offline: async ({ page }) => {
    await page.goto('/app/');
    await page.getByText('% off').first().waitFor();
    await goOffline(page);
    await page.getByText('Prices may be outdated').waitFor();
  },
  'new-deals': async ({ page, api }) => {
    await api.stubResponse('/deals/new-count', { count: 3 });
    await page.goto('/app/');
    await page.getByText('New deals').waitFor();
  },
  'extreme-content': async ({ page, api }) => {
    const [first, second] = (await api.getJson('/deals')).items;
    const extremeDeal = {
      ...first,
      title: LONG_TITLE,
      image_url: null,
      condition: 'refurbished',
      deal_price_cents: 1299999,
      list_price_cents: 2199999,
      store: { ...first.store, name: 'The Northern Home Cinema Warehouse' },
    };
    await api.stubResponse('/deals', {
      ...EMPTY_PAGE,
      items: [extremeDeal, second],
    });
    await page.goto('/app/');
    await page.getByText('all caught up').waitFor();
  },
});
