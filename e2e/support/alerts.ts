import type { Page } from '@playwright/test';
import { HOUR_MS } from '../../src/libs/utils/time';
import { startSignedIn } from './accounts';
import type { Api } from './fixtures';

export interface Fixtures {
  page: Page;
  api: Api;
}

export function getTimeFromNow(offsetMs: number) {
  return new Date(Date.now() + offsetMs).toISOString();
}

/** Changes the real server's answers for states that only the worker produces. */
export function editResponses(page: Page, pathname: string, editJson) {
  return page.route(
    url => url.pathname === pathname,
    async route => {
      const json = await (await route.fetch()).json();
      editJson(json);
      await route.fulfill({ json });
    },
  );
}

/** Signs in with one alert for each of `alerts`, on the products of the newest deals. */
export async function createAlerts({ page, api }: Fixtures, alerts: object[]) {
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
