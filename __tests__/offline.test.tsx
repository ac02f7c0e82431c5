import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { CATALOG_CACHE_KEY } from '../src/services/catalogCache.service';
import { DAY_MS, HOUR_MS } from '../src/libs/utils/time';
import { createAccount, pressButton } from './support/accounts';
import { createDevice, launchApp } from './support/app';
import { createDeal, createProduct } from './support/catalog';
import {
  createList,
  getServerLists,
  setOnline,
  waitUntilCached,
} from './support/lists';
import { timingOutNetwork } from './sync/device';

const BANNER = 'Prices may be outdated';
const DEFAULT_ADAPTER = axios.defaults.adapter;

/** Runs the app until `text` is cached, then terminates it. */
async function cacheScreen(text, options = {}) {
  const { app, device } = launchApp(options);
  await screen.findAllByText(text);
  await waitUntilCached(device, text);
  app.unmount();
  return device;
}

/** Apps that launch later get no response. Calling the result lets their 10 seconds elapse. */
function stallRequests() {
  let elapseTimeout;
  const timeoutElapsed = new Promise(resolve => (elapseTimeout = resolve));
  axios.defaults.adapter = async config => {
    // A request with any other timeout stays unanswered, which fails the test.
    await (config.timeout === 10_000 ? timeoutElapsed : new Promise(() => {}));
    return timingOutNetwork(config);
  };
  return elapseTimeout;
}

afterEach(() => {
  axios.defaults.adapter = DEFAULT_ADAPTER;
});

test('check 12: offline, the feed shows cached cards and an added item syncs later', async () => {
  const product = await createProduct();
  await createDeal({ title: 'Tablet deal', product_id: product.id });
  const session = await createAccount();
  const { device } = await createList({ session });
  await cacheScreen('Tablet deal', { device });
  device.connectivity.setOnline(false);
  launchApp({ device });
  expect(await screen.findByText(BANNER)).toBeOnTheScreen();

  await pressButton('Add Tablet deal to a list');
  await pressButton('Groceries, 0 items');
  await pressButton('View');

  expect(await screen.findByText('1 change to sync')).toBeOnTheScreen();
  expect(screen.getByText('$119.00 at Voltmart')).toBeOnTheScreen();
  expect(await getServerLists(session)).toMatchObject([{ items: [] }]);
  setOnline(device, true);
  await waitFor(async () =>
    expect(await getServerLists(session)).toMatchObject([
      { items: [{ product_id: product.id }] },
    ]),
  );
});

test('the cached feed renders before any response, and warns after the timeout', async () => {
  await createDeal({ title: 'Tablet deal' });
  const device = await cacheScreen('Tablet deal');
  const elapseTimeout = stallRequests();
  launchApp({ device });
  expect(await screen.findByText('Tablet deal')).toBeOnTheScreen();
  expect(screen.queryByText(BANNER)).toBeNull();

  elapseTimeout();

  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
});

test('when requests time out, a list shows with the banner and can be edited', async () => {
  const { device, path } = await createList({
    session: await createAccount(),
    items: [{ title: 'USB cable' }],
  });
  const elapseTimeout = stallRequests();
  launchApp({ device, path });

  fireEvent.press(await screen.findByRole('checkbox', { name: /USB cable/ }));

  await screen.findByRole('checkbox', { checked: true });
  elapseTimeout();
  expect(await screen.findByText(BANNER)).toBeOnTheScreen();
  expect(screen.getByText('1 change to sync')).toBeOnTheScreen();
});

test('a cold start replaces the cached feed with the current one', async () => {
  await createDeal({ title: 'Old deal' });
  const device = await cacheScreen('Old deal');
  await createDeal({ title: 'New deal' });

  launchApp({ device });

  expect(await screen.findByText('New deal')).toBeOnTheScreen();
});

test('a card that expired while the app was closed is not shown', async () => {
  await createDeal({ title: 'Live deal' });
  await createDeal({
    title: 'Short deal',
    expires_at: new Date(Date.now() + HOUR_MS),
  });
  const device = await cacheScreen('Short deal');
  device.connectivity.setOnline(false);
  device.clock.offsetMs = 2 * HOUR_MS;

  launchApp({ device });

  await screen.findByText('Live deal');
  expect(screen.queryByText('Short deal')).toBeNull();
});

test('a viewed product shows with its offers and history after an offline cold start', async () => {
  const { id } = await createProduct({
    title: 'Slate tablet',
    offers: [
      { price_cents: 12_000, seen_at: new Date(Date.now() - 20 * DAY_MS) },
      { price_cents: 10_000 },
    ],
  });
  const path = `/app/products/${id}`;
  const { app, device } = launchApp({ path });
  await waitUntilCached(device, '"history"');
  app.unmount();
  device.connectivity.setOnline(false);

  launchApp({ device, path });

  expect(await screen.findByText('Slate tablet')).toBeOnTheScreen();
  expect(screen.getByText('Voltmart')).toBeOnTheScreen();
  expect(screen.getByText(BANNER)).toBeOnTheScreen();
  expect(screen.getByText(/^Lowest total:/)).toBeOnTheScreen();
});

test('a damaged cache is discarded', async () => {
  await createDeal({ title: 'Tablet deal' });
  const device = createDevice();
  await device.storage.setItem(CATALOG_CACHE_KEY, '{"timestamp":');
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  launchApp({ device });

  expect(await screen.findByText('Tablet deal')).toBeOnTheScreen();
});
