import { pressButton } from '../support/accounts';
import { getDemoDeal } from '../support/catalog';
import { replaceCameraLabel } from './support/camera';
import {
  expect,
  getField,
  getVisibleText,
  HARNESS_URL,
  signUp,
  test,
} from './support/fixtures';

const SPEAKER_HEADING = { name: /Roam Mini Bluetooth speaker/ };
/** UPC-E 04252614, which abbreviates UPC-A 042100005264. */
const UPC_E_MODULES =
  '101 0011101 0010011 0111001 0011011 0101111 0011001 010101';
const WORKER_TIMEOUT_MS = 90_000;

test('the scanner reads a barcode from the camera', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['camera']);
  await page.goto('/app/');

  await pressButton(page, 'Scan a code');

  await expect(page.getByRole('heading', SPEAKER_HEADING)).toBeVisible();
});

test('the scanner reads a UPC-E barcode', async ({ page, context }) => {
  await context.grantPermissions(['camera']);
  await replaceCameraLabel(page, UPC_E_MODULES);

  await page.goto('/app/scan');

  await expect(page.getByRole('textbox')).toHaveValue('0042100005264');
});

test('the decoder is not downloaded before a scan', async ({ page }) => {
  const urls: string[] = [];
  page.on('request', request => urls.push(request.url()));

  await page.goto('/app/');
  await getVisibleText(page, '% off').waitFor();

  expect(urls.filter(url => url.endsWith('.js'))).toEqual([
    expect.stringContaining('/main-'),
  ]);
});

test('without the camera permission, the code is typed', async ({
  page,
  context,
}) => {
  // Denies every permission.
  await context.grantPermissions([]);
  await page.goto('/app/scan');

  await getField(page, 'Barcode number').fill('012345678905');
  await pressButton(page, 'Look up');

  await expect(page.getByRole('heading', SPEAKER_HEADING)).toBeVisible();
});

test('without a share sheet, Share copies the link', async ({
  page,
  context,
  api,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.addInitScript(() =>
    Reflect.deleteProperty(Navigator.prototype, 'canShare'),
  );
  await page.goto(`/app/deals/${(await getDemoDeal(api)).id}`);

  await pressButton(page, 'Share');

  await expect(getVisibleText(page, 'Link copied')).toBeVisible();
  expect(await page.evaluate(() => navigator.clipboard.readText())).toBe(
    page.url(),
  );
});

test('a store opens in a new tab that cannot reach the app', async ({
  page,
  context,
  api,
}) => {
  const deal = await getDemoDeal(api);
  await context.grantPermissions(['clipboard-write']);
  await context.route(deal.url, route => route.fulfill({ body: 'Store' }));
  await page.goto(`/app/deals/${deal.id}`);
  await pressButton(page, 'Go to store');

  const [storePage] = await Promise.all([
    context.waitForEvent('page'),
    pressButton(page, 'Continue to store'),
  ]);

  await expect(storePage).toHaveURL(deal.url);
  expect(await storePage.evaluate(() => window.opener)).toBeNull();
});

test.describe('in Manhattan', () => {
  test.use({
    permissions: ['geolocation'],
    geolocation: { latitude: 40.7506, longitude: -73.9972 },
  });

  test('Local lists deals near the browser’s position', async ({ page }) => {
    await page.goto('/app/local');

    await expect(getVisibleText(page, /\d\.\d mi\b/)).toBeVisible();
  });

  test('a coupon is printed without the app around it', async ({
    page,
    api,
  }) => {
    const { items } = await api.getJson('/coupons?zip=10001');
    const coupon = items.find(
      (item: { barcode: unknown; local: boolean }) =>
        item.barcode && item.local,
    );
    const printedTexts: string[] = [];
    await page.exposeFunction('recordPrint', (text: string) =>
      printedTexts.push(text),
    );
    await page.addInitScript(
      'window.print = () => top.recordPrint(document.body.textContent)',
    );
    await page.goto('/app/local');
    await page.getByRole('tab', { name: 'Coupons' }).click();
    await page
      .getByRole('button', { name: coupon.description })
      .first()
      .click();

    await pressButton(page, 'Print');

    await expect
      .poll(() => printedTexts)
      .toEqual([expect.stringContaining('Printed with Lowtag')]);
  });
});

test('a price drop shows a notification while the tab is open', async ({
  page,
  context,
  api,
}) => {
  await context.grantPermissions(['notifications']);
  const { items: stores } = await api.getJson('/stores');
  const store = stores.find(
    ({ name }: { name: string }) => name === 'Voltmart',
  );
  const writeOffer = (data: object) =>
    page.request.post(`${HARNESS_URL}/harness/offers`, {
      data: { store_id: store.id, ...data },
      failOnStatusCode: true,
    });
  const { product_id } = await (
    await writeOffer({ title: 'Pocket projector', price_cents: 35_000 })
  ).json();
  await signUp(page);
  await page.goto(`/app/products/${product_id}`);
  await pressButton(page, 'Alert me');
  await getField(page, 'Alert me at or below').fill('300');
  await Promise.all([
    page.waitForResponse(
      response => response.url().endsWith('/alerts') && response.ok(),
    ),
    pressButton(page, 'Save alert'),
  ]);

  await writeOffer({ product_id, price_cents: 28_900 });

  const listNotificationUrls = () =>
    page.evaluate(async () => {
      const registration = await navigator.serviceWorker.getRegistration();
      const shown = (await registration?.getNotifications()) ?? [];
      return shown.map(({ data }) => data.url);
    });
  await expect
    .poll(listNotificationUrls, { timeout: WORKER_TIMEOUT_MS })
    .toEqual([expect.stringContaining(`/app/products/${product_id}`)]);
});
