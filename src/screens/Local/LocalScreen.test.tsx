import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { createDevice, launchApp } from '../../../__tests__/support/app';
import { createProduct } from '../../../__tests__/support/catalog';
import {
  createCoupon,
  createDealAt,
  createLocalStore,
} from '../../../__tests__/support/local';
import { startProxy } from '../../../__tests__/support/proxy';
import { createDependencies, hydrateStores } from '../../stores/dependencies';

function createLocatedDevice(options = {}) {
  const device = createDevice(options);
  device.permissions.statuses.location = 'granted';
  return device;
}

const openLocal = (device = createLocatedDevice()) =>
  launchApp({ device, path: '/app/local' }).device;

const press = async (role: string, name: string | RegExp) =>
  userEvent.press(await screen.findByRole(role, { name }));

test('explains before the system prompt appears', async () => {
  const device = openLocal(createDevice());

  expect(await screen.findByText('Find deals near you')).toBeOnTheScreen();
  expect(device.permissions.shownPrompts).toEqual([]);
});

test('granting the permission lists deals with distance and address', async () => {
  await createDealAt(3);
  openLocal(createDevice());

  await press('button', 'Use my location');

  expect(
    await screen.findByText('2.8 mi · 12 Main St, New York'),
  ).toBeOnTheScreen();
});

test('refusing the permission asks for a ZIP code', async () => {
  const device = createDevice();
  device.permissions.promptResults.location = 'requestable';
  openLocal(device);

  await press('button', 'Use my location');

  expect(await screen.findByText('Enter your ZIP code')).toBeOnTheScreen();
});

test('a blocked permission offers the system settings', async () => {
  const device = createDevice();
  device.permissions.statuses.location = 'blocked';
  openLocal(device);

  await press('button', 'Open Settings');

  expect(device.externalApps.settingsOpenCount).toBe(1);
});

test('a denied permission falls back to the home ZIP code', async () => {
  await createDealAt(3);
  const device = createDevice();
  device.permissions.statuses.location = 'blocked';
  const { stores } = createDependencies(device);
  await hydrateStores(stores);
  await stores.preferenceActions.setPreference('home_zip', '10001');

  openLocal(device);

  expect(await screen.findByText('Deal at 3 miles')).toBeOnTheScreen();
  expect(screen.getByText('Near 10001')).toBeOnTheScreen();
});

test('a position that times out asks for a ZIP code', async () => {
  const device = createLocatedDevice();
  device.location.result = { status: 'timeout' };

  openLocal(device);

  expect(await screen.findByText(/took too long/)).toBeOnTheScreen();
});

test('an empty area offers the next radius', async () => {
  await createDealAt(20);
  openLocal();

  await press('button', 'Search 25 miles');

  expect(await screen.findByText('Deal at 20 miles')).toBeOnTheScreen();
});

test('Directions opens the maps app at the store', async () => {
  const { lat, lng } = await createDealAt(3);
  const device = openLocal();

  await press('button', /^Directions to Store 3/);

  expect(device.externalApps.destinations).toEqual([
    { name: 'Store 3', latitude: lat, longitude: lng },
  ]);
});

test('lists only the coupons within the radius', async () => {
  await createCoupon((await createLocalStore('Near', 3)).id, { code: 'NEAR' });
  await createCoupon((await createLocalStore('Far', 30)).id, { code: 'FAR' });
  openLocal();

  await press('tab', 'Nearby coupons');

  expect(await screen.findByText('NEAR')).toBeOnTheScreen();
  expect(screen.queryByText('FAR')).toBeNull();
});

test('"local only" limits a search to the area', async () => {
  for (const [store, miles] of [
    ['Near', 3],
    ['Far', 30],
  ] as const) {
    await createLocalStore(store, miles);
    const offers = [{ store, price_cents: 9900 }];
    await createProduct({ title: `${store} Tablet`, offers });
  }
  launchApp({ device: createLocatedDevice(), path: '/app/search?q=tablet' });
  await screen.findByText('Far Tablet');

  await press('checkbox', 'Local only');

  await waitFor(() => {
    expect(screen.getByText('Near Tablet')).toBeOnTheScreen();
    expect(screen.queryByText('Far Tablet')).not.toBeOnTheScreen();
  });
});

test('a product shows its distance, and no position reaches a URL or the storage', async () => {
  await createLocalStore('Near', 3);
  const { id } = await createProduct({
    offers: [{ store: 'Near', price_cents: 9900 }],
  });
  const urls: string[] = [];
  const apiUrl = await startProxy(url => {
    urls.push(url);
  });
  const device = createLocatedDevice({ apiUrl });
  const readStorage = async () => {
    const keys = await device.storage.getAllKeys();
    return (await Promise.all(keys.map(device.storage.getItem))).join();
  };

  launchApp({ device, path: `/app/products/${id}` });

  expect(await screen.findByText('Local · 2.8 mi')).toBeOnTheScreen();
  await waitFor(async () => expect(await readStorage()).toContain(id));
  expect(urls.join() + (await readStorage())).not.toMatch(
    /-73\.99|distance_miles/,
  );
});
