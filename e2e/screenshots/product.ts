import type { Page } from '@playwright/test';
import { getDemoProduct, LONG_TITLE } from '../support/catalog';
import { defineScreenshots } from '../support/screenshots';

async function openProduct(
  page: Page,
  productId: string,
  expectedText: string,
) {
  await page.goto(`/app/products/${productId}`);
  await page
    .getByText(expectedText)
    .filter({ visible: true })
    .first()
    .waitFor();
}

defineScreenshots('product', {
  loaded: async ({ page, api }) => {
    const { id } = await getDemoProduct(api);
    await openProduct(page, id, 'Lowest total:');
  },
  'chart-selection': async ({ page, api }) => {
    const { id } = await getDemoProduct(api);
    await openProduct(page, id, 'Lowest total:');
    await page.getByRole('radio', { name: '1 year' }).click();
    await page
      .getByText('Today', { exact: true })
      .last()
      .scrollIntoViewIfNeeded();
    await page.getByTestId('price-plot').hover();
    await page.mouse.down();
    await page.getByText('Lowest total:').waitFor({ state: 'hidden' });
  },
  'out-of-stock': async ({ page, api }) => {
    const product = await getDemoProduct(api);
    const offers = product.offers
      .slice(0, 2)
      .map((offer: object) => ({ ...offer, in_stock: false }));
    await api.stubResponse(`/products/${product.id}`, {
      ...product,
      offers,
      lowest_price_cents: null,
      price_rating: null,
    });
    await api.failRequests(`/products/${product.id}/history`);
    await openProduct(page, product.id, 'history didn’t load');
  },
  'no-offers': async ({ page, api }) => {
    const product = await getDemoProduct(api);
    await api.stubResponse(`/products/${product.id}`, {
      ...product,
      offers: [],
      lowest_price_cents: null,
      price_rating: null,
    });
    await api.stubResponse(`/products/${product.id}/history`, { items: [] });
    await api.stubResponse(`/products/${product.id}/coupons`, { items: [] });
    await openProduct(page, product.id, 'No price changes yet');
  },
  'extreme-content': async ({ page, api }) => {
    const product = await getDemoProduct(api);
    const [first, second] = product.offers;
    const offers = [
      {
        ...first,
        total_cents: 1299999,
        shipping_cents: null,
        condition: 'refurbished',
        store: { ...first.store, name: 'The Northern Home Cinema Warehouse' },
      },
      {
        ...second,
        price_cents: 1399999,
        shipping_cents: 19900,
        total_cents: 1419899,
      },
    ];
    await api.stubResponse(`/products/${product.id}`, {
      ...product,
      offers,
      title: LONG_TITLE,
      image_url: null,
      lowest_price_cents: 1299999,
      price_rating: null,
    });
    await openProduct(page, product.id, 'Lowest total:');
  },
  loading: async ({ page, api }) => {
    await api.stallRequests('/products/slow');
    await page.goto('/app/products/slow');
    await page.getByRole('progressbar').waitFor();
  },
  'not-found': ({ page }) => openProduct(page, 'unknown', 'Product not found'),
  error: async ({ page, api }) => {
    await api.failRequests('/products/failing');
    await openProduct(page, 'failing', 'Retry');
  },
});
