import type { Page } from '@playwright/test';
import { goOffline, LONG_TITLE } from '../support/catalog';
import type { Api } from '../support/fixtures';
import { defineScreenshots } from '../support/screenshots';

async function openCoupons(page: Page, expectedText = 'STORAGE12') {
  await page.goto('/app/coupons');
  await page.getByText(expectedText).first().waitFor();
}

async function openSheet(page: Page, description: string) {
  await openCoupons(page);
  await page.getByRole('button', { name: description }).click();
  await page.getByRole('button', { name: 'Close' }).waitFor();
}

async function openExtremeCoupon(page: Page, api: Api) {
  const [coupon] = (await api.getJson('/coupons')).items;
  const code = 'SPRING-CINEMA-UPGRADE-EVENT-0123456789AB';
  await api.stubResponse('/coupons', {
    items: [{ ...coupon, description: LONG_TITLE, code }],
    next_cursor: null,
  });
  await openCoupons(page, code);
}

defineScreenshots('coupons', {
  copied: async ({ page }) => {
    await openCoupons(page);
    await page.getByRole('button', { name: 'Copy code STORAGE12' }).click();
    await page.getByText('STORAGE12 copied').waitFor();
  },
  'sheet-online': ({ page }) => openSheet(page, '12% off drives'),
  'store-notice': async ({ page }) => {
    await openSheet(page, '12% off drives');
    await page.getByRole('button', { name: 'Go to store' }).click();
    await page.getByText('Code copied').waitFor();
  },
  'sheet-without-code': ({ page }) => openSheet(page, 'Free setup'),
  'extreme-content': ({ page, api }) => openExtremeCoupon(page, api),
  'sheet-extreme-content': async ({ page, api }) => {
    await openExtremeCoupon(page, api);
    await page.getByRole('button', { name: LONG_TITLE }).click();
    await page.getByRole('button', { name: 'Close' }).waitFor();
  },
  'no-results': async ({ page }) => {
    await openCoupons(page);
    await page.getByRole('searchbox').last().fill('garden hose');
    await page.getByText('No matching coupons').waitFor();
  },
  empty: async ({ page, api }) => {
    await api.stubResponse('/coupons', { items: [], next_cursor: null });
    await openCoupons(page, 'No coupons right now');
  },
  loading: async ({ page, api }) => {
    await api.stallRequests('/coupons');
    await page.goto('/app/coupons');
    await page.getByRole('progressbar').waitFor();
  },
  offline: async ({ page }) => {
    await openCoupons(page);
    await goOffline(page);
    await page.getByRole('searchbox').last().fill('laptop');
    await page.getByText('You’re offline').waitFor();
  },
  'print-layout': async ({ page, api }) => {
    const [coupon] = (await api.getJson('/coupons?q=BAY20')).items;
    await page.goto(`${api.url}/coupons/${coupon.id}/print`);
  },
});
