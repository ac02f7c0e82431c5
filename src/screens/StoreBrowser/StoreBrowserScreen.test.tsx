import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { createDevice, launchApp } from '../../../__tests__/support/app';
import {
  createDeal,
  createProduct,
  expireDeal,
} from '../../../__tests__/support/catalog';

const DEAL_URL = 'https://www.voltmart.example/q45';
const CHECKOUT_URL = 'https://pay.example/checkout';

const pressControl = async label =>
  fireEvent.press(await screen.findByLabelText(label));

async function openNotice(device = createDevice()) {
  const deal = await createDeal({ url: DEAL_URL, coupon_code: 'QUIET20' });
  launchApp({ device, path: `/app/deals/${deal.id}` });
  await pressControl('Go to store');
  return device;
}

async function openStore(loadResult: number | string = 1) {
  const device = createDevice();
  device.storeBrowser.loadResult = loadResult;
  await openNotice(device);
  await pressControl('Continue to store');
  await screen.findByLabelText('Reload');
  return device;
}

async function openCheckout() {
  const device = await openStore();
  act(() => device.storeBrowser.followLink(CHECKOUT_URL));
  return device;
}

afterEach(() => jest.restoreAllMocks());

test('the notice copies the coupon code before any page loads', async () => {
  const device = await openNotice();

  await screen.findByText('Code copied. Paste it at checkout.');

  expect(device.clipboard.text).toBe('QUIET20');
  expect(device.storeBrowser.loadedUrls).toEqual([]);
});

test('the code of an expired deal is not copied', async () => {
  const deal = await createDeal({ coupon_code: 'QUIET20' });
  await expireDeal(deal.id);
  const { device } = launchApp({ path: `/app/deals/${deal.id}` });

  await pressControl('Go to store');

  await screen.findByLabelText('Continue to store');
  expect(device.clipboard.text).toBeNull();
});

test('an offer opens its own page', async () => {
  const url = 'https://voltmart.example/slate';
  const product = await createProduct({ offers: [{ price_cents: 9000, url }] });
  const { device } = launchApp({ path: `/app/products/${product.id}` });

  fireEvent.press(await screen.findByTestId('offer'));
  await pressControl('Continue to store');

  await screen.findByTestId('store-page');
  expect(device.storeBrowser.loadedUrls).toEqual([url]);
});

test("an offer that comes from a deal copies the deal's code", async () => {
  const product = await createProduct({ offers: [] });
  await createDeal({ product_id: product.id, coupon_code: 'QUIET20' });
  const { device } = launchApp({ path: `/app/products/${product.id}` });

  fireEvent.press(await screen.findByTestId('offer'));

  await screen.findByText('Code copied. Paste it at checkout.');
  expect(device.clipboard.text).toBe('QUIET20');
});

test('a platform without an embedded browser opens the page outside', async () => {
  const openPage = jest.fn();
  await openNotice({
    ...createDevice(),
    storeBrowser: { kind: 'external', openPage },
  });

  await pressControl('Continue to store');

  expect(openPage).toHaveBeenCalledWith(DEAL_URL);
});

test('the header shows the host of the current page', async () => {
  await openCheckout();

  expect(
    screen.getByLabelText('Secure connection to pay.example'),
  ).toBeOnTheScreen();
});

test('a loading page shows its progress', async () => {
  await openStore(0.4);

  expect(screen.getByLabelText('Loading the page')).toHaveAccessibilityValue({
    now: 40,
  });
});

test.each([
  ['Previous page', DEAL_URL],
  ['Reload', CHECKOUT_URL],
])('%p on the checkout page loads %s', async (label, expectedUrl) => {
  const { storeBrowser } = await openCheckout();

  await pressControl(label);

  expect(storeBrowser.loadedUrls.slice(2)).toEqual([expectedUrl]);
});

test('the hardware back button returns to the previous page', async () => {
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  const { storeBrowser } = await openCheckout();
  const [, pressBack] = addListener.mock.calls[0];

  act(() => {
    pressBack();
  });

  expect(storeBrowser.loadedUrls.slice(2)).toEqual([DEAL_URL]);
});

test('Close leaves the store from any page', async () => {
  await openCheckout();

  await pressControl('Close');

  expect(await screen.findByLabelText('Go to store')).toBeOnTheScreen();
});

test('"Open in browser" hands over the current page', async () => {
  const { externalApps } = await openCheckout();

  await pressControl('Open in browser');

  expect(externalApps.openedUrls).toEqual([CHECKOUT_URL]);
});

test('Retry loads a failed page again', async () => {
  const { storeBrowser } = await openStore('load-failed');
  storeBrowser.loadResult = 1;

  await pressControl('Retry');

  expect(screen.getByTestId('store-page')).toBeOnTheScreen();
});

test('after an insecure link, the last secure page loads again', async () => {
  const { storeBrowser } = await openStore();
  storeBrowser.loadResult = 'insecure';
  act(() => storeBrowser.followLink('http://voltmart.example/cart'));
  storeBrowser.loadResult = 1;

  await pressControl('Back to the store');

  expect(storeBrowser.loadedUrls.at(-1)).toBe(DEAL_URL);
});
