import type { Page } from '@playwright/test';
import { getDemoDeal, getDemoProduct, goOffline } from '../support/catalog';
import type { Api } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

async function openDealNotice(page: Page, api: Api) {
  const deal = await getDemoDeal(api);
  await page.goto(`/app/deals/${deal.id}`);
  await page.getByRole('button', { name: 'Go to store' }).click();
  await page.getByText('Code copied').waitFor();
}

async function continueToStore(
  page: Page,
  loadResult: 'load-failed' | 'insecure' | number,
) {
  await page.evaluate(result => {
    lowtagFakes.storeBrowser.loadResult = result;
  }, loadResult);
  await page.getByRole('button', { name: 'Continue to store' }).click();
  await page.getByLabel('Reload').waitFor();
}

defineScreenshots('store', {
  'deal-notice': ({ page, api }) => openDealNotice(page, api),
  'offer-notice': async ({ page, api }) => {
    const product = await getDemoProduct(api);
    await page.goto(`/app/products/${product.id}`);
    await page.getByTestId('offer').nth(1).click();
    await page.getByText('Continue to store').waitFor();
  },
  loading: async ({ page, api }) => {
    await openDealNotice(page, api);
    await continueToStore(page, 0.6);
  },
  error: async ({ page, api }) => {
    await openDealNotice(page, api);
    await continueToStore(page, 'load-failed');
  },
  insecure: async ({ page, api }) => {
    await openDealNotice(page, api);
    await continueToStore(page, 'insecure');
  },
  offline: async ({ page, api }) => {
    await openDealNotice(page, api);
    await goOffline(page);
    await continueToStore(page, 'load-failed');
  },
});
