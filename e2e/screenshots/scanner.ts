import type { Page } from '@playwright/test';
import { pressButton } from '../support/accounts';
import { getDemoProduct, goOffline, LONG_TITLE } from '../support/catalog';
import type { Api } from '../support/fixtures';
import { waitForText } from '../support/lists';
import { defineScreenshots } from '../support/screenshots';

const UNKNOWN_UPC = '036000291452';

async function openScanner(page: Page) {
  await page.goto('/app/scan');
  await page.getByLabel('Turn on the flashlight').waitFor();
}

async function openScannerAfter(page: Page, arrangeFakes: () => void) {
  await page.goto('/app');
  await page.getByLabel('Scan a code').waitFor();
  await page.evaluate(arrangeFakes);
  await pressButton(page, 'Scan a code');
  await page.getByLabel('Barcode number').waitFor();
}

async function scanCode(page: Page, code: string, expectedText: string) {
  await page.evaluate(value => {
    lowtagFakes.scanner.emitFrame(value);
    lowtagFakes.scanner.emitFrame(value);
  }, code);
  await waitForText(page, expectedText);
}

async function startAdding(page: Page) {
  await openScanner(page);
  await page.getByRole('radio', { name: 'Add to list' }).click();
  await pressButton(page, 'Create and scan');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

async function checkShelfPrice(page: Page, api: Api, price: string) {
  const { upc } = await getDemoProduct(api);
  await openScanner(page);
  await scanCode(page, upc, 'Shelf price');
  await page.getByLabel('Shelf price').fill(price);
  await pressButton(page, 'Check');
}

defineScreenshots('scanner', {
  compare: ({ page }) => openScanner(page),
  'list-empty': ({ page }) => startAdding(page),
  'list-added': async ({ page, api }) => {
    const product = await getDemoProduct(api);
    await startAdding(page);
    await pressButton(page, 'Turn on the flashlight');
    await api.stubResponse('/scans/resolve', {
      product: {
        ...product,
        id: '00000000-0000-4000-8000-000000000000',
        title: LONG_TITLE,
        image_url: null,
        lowest_price_cents: 1299999,
      },
    });
    await scanCode(page, UNKNOWN_UPC, '$12,999.99');
    await api.stubResponse('/scans/resolve', { product });
    await scanCode(page, product.upc, product.title);
  },
  'looking-up': async ({ page, api }) => {
    await api.stallRequests('/scans/resolve');
    await openScanner(page);
    await scanCode(page, UNKNOWN_UPC, 'Looking it up');
  },
  'invalid-typed': async ({ page }) => {
    await openScanner(page);
    await pressButton(page, 'Enter a code');
    await page.getByLabel('Barcode number').fill('012345678906');
    await pressButton(page, 'Look up');
    await page.getByText('Invalid code').waitFor();
  },
  'invalid-scanned': async ({ page }) => {
    await openScanner(page);
    await scanCode(page, '012345678906', 'Invalid code');
  },
  'not-found': async ({ page }) => {
    await openScanner(page);
    await scanCode(page, UNKNOWN_UPC, 'Not found');
  },
  offline: async ({ page }) => {
    await openScanner(page);
    await goOffline(page);
    await scanCode(page, UNKNOWN_UPC, 'Your code');
  },
  error: async ({ page, api }) => {
    await api.failRequests('/scans/resolve');
    await openScanner(page);
    await scanCode(page, UNKNOWN_UPC, 'Your code');
  },
  denied: ({ page }) =>
    openScannerAfter(page, () => {
      lowtagFakes.permissions.statuses.camera = 'blocked';
    }),
  'camera-error': ({ page }) =>
    openScannerAfter(page, () => {
      lowtagFakes.permissions.requestPermission = () =>
        Promise.reject(new Error('The permission request failed.'));
    }),
  'no-camera': ({ page }) =>
    openScannerAfter(page, () => {
      lowtagFakes.scanner.hasCamera = false;
    }),
});

defineScreenshots('price-check', {
  'buy-here': async ({ page, api }) => {
    await checkShelfPrice(page, api, '499');
    await page.getByText('Buy it here').waitFor();
  },
  saving: async ({ page, api }) => {
    await checkShelfPrice(page, api, '799.99');
    await page.getByLabel('Show the cashier').waitFor();
  },
  cashier: async ({ page, api }) => {
    await checkShelfPrice(page, api, '799.99');
    await pressButton(page, 'Show the cashier');
    await page.getByText('Price checked').waitFor();
  },
  'no-comparison': async ({ page, api }) => {
    const product = await getDemoProduct(api);
    const path = `/products/${product.id}`;
    await api.stubResponse(path, { ...product, offers: [] });
    await page.goto(`/app${path}/price-match`);
    await page.getByText('Nothing to compare with').waitFor();
  },
});
