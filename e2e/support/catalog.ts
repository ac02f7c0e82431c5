import type { Page } from '@playwright/test';
import type { Api } from './fixtures';

export const LONG_TITLE =
  'Kestrel Grand Cinema 98" 8K mini-LED smart TV with anti-glare panel, 144 Hz game mode, hands-free voice control, built-in 6.2.4 speakers and a zero-gap wall mount, graphite black (newest model year)';

/** Returns the demo's newest deal, which has a product, a coupon code and a note. */
export async function getDemoDeal(api: Api) {
  const { items } = await api.getJson('/deals');
  return items.find(
    (deal: { coupon_code: string }) => deal.coupon_code === 'QUIET20',
  );
}

/** Returns the demo's laptop, which every online store offers. */
export async function getDemoProduct(api: Api) {
  const { items } = await api.getJson('/products/search?q=NA14-512S');
  return api.getJson(`/products/${items[0].id}`);
}

export function goOffline(page: Page) {
  return page.evaluate(() => lowtagFakes.connectivity.setOnline(false));
}
