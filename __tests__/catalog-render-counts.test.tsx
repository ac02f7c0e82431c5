import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { FakeAdapters } from '../dev/fakes';
import * as productImageModule from '../src/components/ProductImage';
import { CATALOG_CACHE_KEY } from '../src/services/catalogCache.service';
import { createDevice, launchApp } from './support/app';
import { createDeal, createProduct } from './support/catalog';
import { waitUntilCached } from './support/lists';
import { startProxy } from './support/proxy';

/** Each card and result renders one `ProductImage`, which is not memoized. */
let renderRow: jest.SpyInstance;

beforeEach(() => {
  renderRow = jest.spyOn(productImageModule, 'ProductImage');
});

afterEach(() => renderRow.mockRestore());

const stallRequest = () => new Promise<void>(() => {});

/** Leaves a feed of two deals in the cache of `device`. */
async function cacheFeed(device: FakeAdapters) {
  await createDeal({ title: 'Laptop deal' });
  await createDeal({ title: 'Tablet deal' });
  const { app } = launchApp({ device });
  await waitUntilCached(device, 'Tablet deal');
  app.unmount();
  renderRow.mockClear();
}

test('each cached card renders once before any response', async () => {
  const intercept = jest.fn();
  const device = createDevice({ apiUrl: await startProxy(intercept) });
  await cacheFeed(device);
  intercept.mockImplementation(stallRequest);

  launchApp({ device });

  await screen.findByText('Laptop deal');
  expect(renderRow).toHaveBeenCalledTimes(2);
});

test('an unchanged feed response re-renders no cached card', async () => {
  const device = createDevice();
  await cacheFeed(device);
  const setItem = jest.spyOn(device.storage, 'setItem');

  launchApp({ device });

  // The cache is written after each response.
  await waitFor(() =>
    expect(setItem).toHaveBeenCalledWith(CATALOG_CACHE_KEY, expect.anything()),
  );
  expect(renderRow).toHaveBeenCalledTimes(2);
});

test('typing re-renders no result before the next response', async () => {
  await createProduct({ title: 'Norvik Air laptop' });
  const intercept = jest.fn();
  const device = createDevice({ apiUrl: await startProxy(intercept) });
  launchApp({ device, path: '/app/search?q=norvik' });
  await screen.findByText('Norvik Air laptop');
  intercept.mockImplementation(stallRequest);
  renderRow.mockClear();

  for (const text of ['norvik a', 'norvik ai', 'norvik air']) {
    fireEvent.changeText(screen.getByRole('searchbox'), text);
  }

  await waitFor(() =>
    expect(intercept).toHaveBeenCalledWith(expect.stringContaining('air')),
  );
  expect(renderRow).not.toHaveBeenCalled();
});
