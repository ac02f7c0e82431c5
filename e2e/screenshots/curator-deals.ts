import type { Page } from '@playwright/test';
import { getDemoProduct, goOffline, LONG_TITLE } from '../support/catalog';
import { clickButton, fillField, openCuratorMode } from '../support/curator';
import {
  buildDeal,
  openAndWait,
  SUMMARY,
  toPage,
  UNKNOWN_ID,
} from '../support/curator-states';
import type { Api } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

async function openDrafts(page: Page, api: Api) {
  const { items: deals } = await api.getJson('/deals');
  const draft = await buildDeal(api);
  const { title, image_url } = deals[2];
  await api.stubResponse('/curator/summary', SUMMARY);
  await api.stubResponse(
    '/curator/deals',
    toPage([
      draft,
      {
        ...draft,
        title,
        image_url,
        store_id: null,
        store_name: null,
        source_site: 'Dealwire, Pricehawk',
      },
      {
        ...draft,
        title: LONG_TITLE,
        image_url: null,
        deal_price_cents: 1299999,
        list_price_cents: 2199999,
      },
    ]),
  );
  await openCuratorMode(page, api);
  await page.getByText('Needs a store').waitFor();
}

async function openDealForm(page: Page, api: Api, changes?: object) {
  const deal = await buildDeal(api, changes);
  await api.stubResponse(`/curator/deals/${deal.id}`, deal);
  await api.stubResponse(`/curator/deals/${deal.id}/origins`, {
    items: [
      {
        source_name: 'Dealwire',
        store_name: deal.store_name,
        title: `${deal.title} $119 + free shipping`,
        link: 'https://dealwire.example/1',
      },
    ],
  });
  await openCuratorMode(page, api, `/deal-form/${deal.id}`);
  await page.getByText('As the sites wrote it').waitFor();
  return deal;
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView());
}

defineScreenshots('curator', {
  drafts: ({ page, api }) => openDrafts(page, api),
  'publish-confirmation': async ({ page, api }) => {
    await openDrafts(page, api);
    await clickButton(page, 'Publish');
    await page.getByText('Publish this deal?').waitFor();
  },
  'live-offline': async ({ page, api }) => {
    await openCuratorMode(page, api);
    await page.getByRole('radio', { name: 'Live' }).click();
    await page.getByText('Expire', { exact: true }).first().waitFor();
    await goOffline(page);
    await page
      .getByText('Prices may be outdated')
      .filter({ visible: true })
      .waitFor();
  },
  empty: async ({ page, api }) => {
    await api.stubResponse('/curator/deals', toPage([]));
    await openAndWait('', 'No drafts waiting')({ page, api });
  },
  loading: async ({ page, api }) => {
    await api.stallRequests('/curator/deals');
    await openAndWait('', 'Curator mode')({ page, api });
  },
  error: async ({ page, api }) => {
    await api.failRequests('/curator/deals');
    await openAndWait('', 'Retry')({ page, api });
  },
  'deal-form': ({ page, api }) => openDealForm(page, api),
  'deal-form-preview': async ({ page, api }) => {
    await openDealForm(page, api);
    await scrollToText(page, 'Deal price');
  },
  'deal-form-details': async ({ page, api }) => {
    await openDealForm(page, api);
    await scrollToText(page, 'Coupon code');
  },
  'deal-form-schedule': async ({ page, api }) => {
    await openDealForm(page, api);
    await scrollToText(page, 'When and where');
  },
  'deal-form-loading': async ({ page, api }) => {
    await api.stallRequests(`/curator/deals/${UNKNOWN_ID}`);
    await openAndWait(`/deal-form/${UNKNOWN_ID}`, 'Edit deal')({ page, api });
  },
  'deal-form-invalid': async ({ page, api }) => {
    await openCuratorMode(page, api, '/deal-form');
    await clickButton(page, 'Publish');
    await page.getByText('Choose one').waitFor();
  },
  'deal-form-filled': async ({ page, api }) => {
    const { title, image_url } = await getDemoProduct(api);
    const url = 'https://shop.example/air-14';
    await api.stubResponse('/curator/product-page', {
      url,
      title,
      image_url,
      deal_price_cents: 64999,
      store_name: 'Shop',
    });
    await openCuratorMode(page, api, '/deal-form');
    await fillField(page, 'Link to the store’s page', url);
    await page.getByText('Filled in from the page').waitFor();
  },
  'deal-form-not-found': openAndWait(
    `/deal-form/${UNKNOWN_ID}`,
    'No longer here',
  ),
  'store-picker': async ({ page, api }) => {
    await openDealForm(page, api);
    await clickButton(page, /^Store,/);
    await page.getByText('New store').waitFor();
  },
  'product-picker': async ({ page, api }) => {
    await openCuratorMode(page, api, '/deal-form');
    await clickButton(page, /^Product,/);
    await page.getByRole('dialog').getByRole('searchbox').fill('norvik');
    await page.getByText('NA14-512S').waitFor();
  },
  discard: async ({ page, api }) => {
    await openDealForm(page, api);
    await fillField(page, 'Title', 'Headphones');
    await clickButton(page, 'Back');
    await page.getByText('Discard your changes?').waitFor();
  },
  conflict: async ({ page, api }) => {
    const deal = await openDealForm(page, api);
    await fillField(page, 'Deal price', '109');
    await api.stubResponse(`/deals/${deal.id}`, { code: 'deal_changed' }, 409);
    await api.stubResponse(`/curator/deals/${deal.id}`, {
      ...deal,
      version: 2,
      deal_price_cents: 11499,
      coupon_code: 'QUIET25',
    });
    await clickButton(page, 'Save draft');
    await page.getByText('Changed while you edited').waitFor();
  },
  'session-ended': async ({ page, api }) => {
    const deal = await openDealForm(page, api);
    await fillField(page, 'Title', 'Headphones');
    await api.stubResponse(`/deals/${deal.id}`, { code: 'invalid_token' }, 401);
    await clickButton(page, 'Save draft');
    await page.getByText('Your input is kept').waitFor();
    await clickButton(page, 'Sign in');
    await page.getByText('finish your edit').waitFor();
  },
});
