import { act, waitFor } from '@testing-library/react-native';

import type { FakeAdapters } from '../../dev/fakes';
import type { SessionResponse } from '../../src/api';
import { CATALOG_CACHE_KEY } from '../../src/services/catalogCache.service';
import { launchDevice, launchSignedInDevice } from '../sync/device';
import { createDevice } from './app';
import { createProduct } from './catalog';
import { server } from './server';

type ProductFields = NonNullable<Parameters<typeof createProduct>[0]>;

interface ListFields {
  name?: string;
  /** A product without `id` is created. */
  items?: (ProductFields & { id?: string; qty?: number })[];
  /** Signs the device in. Without it, the list is a guest's. */
  session?: SessionResponse;
  device?: FakeAdapters;
}

/** Stores a list on a device, as an earlier run of the app would have. */
export async function createList({
  name = 'Groceries',
  items = [],
  session,
  device = createDevice(),
}: ListFields = {}) {
  const stores = session
    ? await launchSignedInDevice(session, device)
    : await launchDevice(device);
  const listId = await stores.createList(name);
  for (const { id, qty = 1, ...fields } of items) {
    const productId = id ?? (await createProduct(fields)).id;
    const { data } = await server.post('/products/summaries', {
      product_ids: [productId],
    });
    await stores.addItem(listId, data.items[0]);
    await stores.setItemQuantity(
      { list_id: listId, product_id: productId },
      qty,
    );
  }
  await stores.synchronize();
  return { device, listId, path: `/app/lists/${listId}` };
}

/** Returns the account's lists, each with its items, as the server has them. */
export async function getServerLists({ token }: SessionResponse) {
  const headers = { Authorization: `Bearer ${token}` };
  return (await server.get('/lists', { headers })).data.items;
}

export function setOnline(device: FakeAdapters, isOnline: boolean) {
  act(() => device.connectivity.setOnline(isOnline));
}

/** The catalog cache is written at most once a second. */
export function waitUntilCached(device: FakeAdapters, text: string) {
  return waitFor(async () =>
    expect(await device.storage.getItem(CATALOG_CACHE_KEY)).toContain(text),
  );
}
