import { getDemoDeal, getDemoProduct } from '../support/catalog';
import { openCuratorMode } from '../support/curator';
import {
  buildDeal,
  openAndWait,
  SUMMARY,
  toPage,
} from '../support/curator-states';
import { defineScreenshots } from '../support/screenshots';

defineScreenshots('curator', {
  'held-prices': async ({ page, api }) => {
    const product = await getDemoProduct(api);
    const reviews = product.offers.slice(0, 2).map((offer: object) => ({
      ...offer,
      product,
      price_cents: 649,
      median_price_cents: 69900,
    }));
    await api.stubResponse('/curator/summary', SUMMARY);
    await api.stubResponse('/curator/price-reviews', toPage(reviews));
    await openAndWait('?section=review', 'usually $699.00')({ page, api });
  },
  'changed-deals': async ({ page, api }) => {
    await api.stubResponse(
      '/curator/deals',
      toPage([await buildDeal(api, { state: 'live', price_changed: true })]),
    );
    await openCuratorMode(page, api, '?section=review');
    await page.getByRole('radio', { name: /^Changed/ }).click();
    await page.getByText('Price has changed').waitFor();
  },
  'reports-empty': async ({ page, api }) => {
    await api.stubResponse('/curator/reports', { items: [] });
    await openCuratorMode(page, api, '?section=review');
    await page.getByRole('radio', { name: /^Reports/ }).click();
    await page.getByText('No reports to review').waitFor();
  },
  'price-changed-for-shoppers': async ({ page, api }) => {
    const deal = await getDemoDeal(api);
    await api.stubResponse(`/deals/${deal.id}`, {
      ...deal,
      price_changed: true,
    });
    await page.goto(`/app/deals/${deal.id}`);
    await page.getByText('Price has changed').waitFor();
  },
});
