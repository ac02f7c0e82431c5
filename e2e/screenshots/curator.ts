import type { Page } from '@playwright/test';
import {
  getDemoDeal,
  getDemoProduct,
  goOffline,
  LONG_TITLE,
} from '../support/catalog';
import {
  clickButton,
  fillField,
  openCuratorMode,
  selectFile,
} from '../support/curator';
import type { Api } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

const UNKNOWN_ID = '00000000-0000-4000-8000-000000000000';
const SUMMARY = {
  draft_count: 3,
  flagged_deal_count: 1,
  price_review_count: 2,
  report_count: 0,
};

const getPastTime = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

const toPage = (items: object[]) => ({
  items: items.map((item, index) => ({ ...item, id: `record-${index}` })),
  next_cursor: null,
});

/** Returns a demo deal in the curator's shape. The demo has no drafts. */
async function buildDeal(api: Api, changes: object = {}) {
  const deal = await getDemoDeal(api);
  const details = {
    version: 1,
    store_name: deal.store.name,
    created_at: getPastTime(4),
  };
  return {
    ...deal,
    ...details,
    state: 'draft',
    source_site: 'Dealwire',
    published_at: null,
    ...changes,
  };
}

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

/** Returns the state that opens `path` and waits for `text`. */
function openAndWait(path: string, text: string | RegExp) {
  return async ({ page, api }: { page: Page; api: Api }) => {
    await openCuratorMode(page, api, path);
    await page.getByText(text).filter({ visible: true }).first().waitFor();
  };
}

function scrollToText(page: Page, text: string) {
  return page
    .getByText(text, { exact: true })
    .evaluate(element => element.scrollIntoView());
}

const RUN = {
  id: UNKNOWN_ID,
  state: 'succeeded',
  file_name: null,
  queued_at: getPastTime(6),
  finished_at: getPastTime(6),
  error_code: null,
  counts: {
    created_count: 4,
    updated_count: 128,
    unchanged_count: 1460,
    rejected_count: 3,
    warning_count: 1,
  },
};
const FAILED_RUN = {
  ...RUN,
  state: 'failed',
  counts: null,
  error_code: 'http_error',
  error_detail: 'pricehawk.example answered with status 503',
};
const SOURCE = {
  id: UNKNOWN_ID,
  name: 'Pricehawk',
  kind: 'deal_feed',
  url: 'https://pricehawk.example/pricehawk.xml',
  store_id: null,
  interval_minutes: 15,
  paused: false,
  active_run: null,
  last_run: FAILED_RUN,
};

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
  reports: async ({ page, api }) => {
    await openCuratorMode(page, api, '?section=review');
    await page.getByRole('radio', { name: /^Reports/ }).click();
    await page.getByRole('progressbar').waitFor({ state: 'hidden' });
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
  coupons: openAndWait('?section=coupons', /^Expire$/),
  'coupon-form': openAndWait('/coupon-form', 'Description'),
  stores: openAndWait('?section=stores', 'No alerts'),
  'store-form-upload-error': async ({ page, api }) => {
    await openAndWait('/store-form', 'Add a logo')({ page, api });
    await selectFile(page, 'notes.txt', Buffer.from('text'));
    await clickButton(page, 'Add a logo');
    await page.getByText('That file isn’t an image').waitFor();
  },
  products: openAndWait('?section=products', 'Find a product'),
  'product-form': openAndWait('/product-form', 'UPC or EAN'),
  offers: async ({ page, api }) =>
    openAndWait(
      `/products/${(await getDemoProduct(api)).id}`,
      /^Checked/,
    )({ page, api }),
  'offer-form': async ({ page, api }) => {
    const { id, offers } = await getDemoProduct(api);
    const offer = offers.find(
      (candidate: { deal_id: string | null }) => !candidate.deal_id,
    );
    await openAndWait(
      `/products/${id}/offer-form/${offer.id}`,
      'In stock',
    )({ page, api });
  },
  sources: async ({ page, api }) => {
    await api.stubResponse(
      '/curator/sources',
      toPage([
        { ...SOURCE, name: 'Dealwire', paused: true, last_run: null },
        SOURCE,
        {
          ...SOURCE,
          name: 'Tickwell catalog',
          kind: 'merchant_feed',
          last_run: RUN,
        },
      ]),
    );
    await openAndWait('?section=sources', 'Pricehawk')({ page, api });
  },
  rechecks: async ({ page, api }) => {
    await openCuratorMode(page, api, '?section=sources');
    await page.getByRole('radio', { name: 'Page rechecks' }).click();
    await page.getByRole('switch').first().waitFor();
  },
  source: async ({ page, api }) => {
    await api.stubResponse(`/curator/sources/${UNKNOWN_ID}`, SOURCE);
    await api.stubResponse(
      `/curator/sources/${UNKNOWN_ID}/runs`,
      toPage([FAILED_RUN, RUN]),
    );
    await openAndWait(`/sources/${UNKNOWN_ID}`, 'Recent runs')({ page, api });
  },
  'source-form': openAndWait('/source-form', 'Feed address'),
  'import-report': async ({ page, api }) => {
    await api.stubResponse(`/curator/source-runs/${UNKNOWN_ID}`, {
      ...RUN,
      file_name: 'offers.csv',
      rejected_rows: [
        { line: 14, cause: "price '10 - 20' is not one amount" },
        { line: 208, cause: 'the row has no title and matches no product' },
        { line: 977, cause: "price '€49.00' is not in US dollars" },
      ],
      warnings: [
        { line: 52, cause: "gtin '8.85E+11' is damaged and was ignored" },
      ],
    });
    await openAndWait(`/runs/${UNKNOWN_ID}`, 'Rejected rows')({ page, api });
  },
});
