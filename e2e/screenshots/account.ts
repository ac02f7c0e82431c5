import type { Page } from '@playwright/test';
import {
  DEMO_CURATOR_EMAIL,
  openFromAccount,
  pressButton,
  startSignedIn,
} from '../support/accounts';
import { getDemoProduct, goOffline } from '../support/catalog';
import { defineScreenshots } from '../support/screenshots';

function selectOption(page: Page, name: string) {
  return page.getByRole('checkbox', { name, exact: true }).click();
}

async function saveZip(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'ZIP code' }).fill(text);
  await pressButton(page, 'Save');
}

defineScreenshots('account', {
  guest: async ({ page }) => {
    await page.goto('/app/account');
    await page.getByText('Turn on').waitFor();
  },
  curator: async ({ page, api }) => {
    await startSignedIn(page, api, DEMO_CURATOR_EMAIL);
    await openFromAccount(page, 'Turn on');
    await page.getByText('On for this device').waitFor();
  },
  'push-blocked': async ({ page, api }) => {
    await startSignedIn(page, api);
    await page.goto('/app/account');
    await page.getByText('Turn on').waitFor();
    await page.evaluate(() => {
      lowtagFakes.permissions.promptResults.notifications = 'blocked';
    });
    await pressButton(page, 'Turn on');
    await page.getByText(/^Lowtag \d/).scrollIntoViewIfNeeded();
  },
  categories: async ({ page }) => {
    await openFromAccount(page, /^Preferred categories/);
    await selectOption(page, 'Laptops');
    await selectOption(page, 'TVs');
  },
  stores: async ({ page }) => {
    await openFromAccount(page, /^Preferred stores/);
    await page.getByRole('checkbox').nth(1).click();
  },
  'stores-loading': async ({ page, api }) => {
    await api.stallRequests('/stores');
    await openFromAccount(page, /^Preferred stores/);
    await page.getByRole('progressbar').waitFor();
  },
  'stores-error': async ({ page, api }) => {
    await api.failRequests('/stores');
    await openFromAccount(page, /^Preferred stores/);
    await page.getByRole('button', { name: 'Retry' }).waitFor();
  },
  'zip-unknown': async ({ page }) => {
    await openFromAccount(page, /^Home ZIP code/);
    await saveZip(page, '00000');
    await page.getByText('couldn’t find that ZIP').waitFor();
  },
  'email-code': async ({ page, api }) => {
    await startSignedIn(page, api);
    await page.goto('/app/account');
    await page.getByRole('switch', { name: 'Email alerts' }).click();
    await page.getByText('Confirm your email').waitFor();
  },
  'sign-out-pending': async ({ page, api }) => {
    await startSignedIn(page, api);
    await openFromAccount(page, /^Home ZIP code/);
    await goOffline(page);
    await saveZip(page, '10001');
    await page.getByText('1 change to sync').waitFor();
    await pressButton(page, 'Sign out');
    await page.getByText('Sign out anyway').waitFor();
  },
  deletion: async ({ page, api }) => {
    await startSignedIn(page, api);
    await openFromAccount(page, 'Delete account');
    await page.getByText('Delete your account?').waitFor();
  },
  'for-you': async ({ page }) => {
    await openFromAccount(page, /^Preferred categories/);
    await selectOption(page, 'TVs');
    await pressButton(page, 'Done');
    await pressButton(page, 'Back');
    await selectOption(page, 'For you');
    await page.getByText('% off').first().waitFor();
  },
  'preferred-offer': async ({ page, api }) => {
    const product = await getDemoProduct(api);
    await openFromAccount(page, /^Preferred stores/);
    await selectOption(page, product.offers[1].store.name);
    await page.getByText('1 chosen').waitFor();
    await page.goto(`/app/products/${product.id}`);
    await page.getByText('Preferred').first().scrollIntoViewIfNeeded();
  },
});
