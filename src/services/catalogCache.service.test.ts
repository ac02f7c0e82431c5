import { waitFor } from '@testing-library/react-native';

import { createAccount } from '../../__tests__/support/accounts';
import { createDevice } from '../../__tests__/support/app';
import { createDeal } from '../../__tests__/support/catalog';
import { server } from '../../__tests__/support/server';
import {
  launchDevice,
  launchSignedInDevice,
  timingOutNetwork,
} from '../../__tests__/sync/device';
import {
  CATALOG_CACHE_KEY,
  MAX_CACHE_LENGTH,
  MAX_FEED_PAGE_COUNT,
} from './catalogCache.service';

const FEED_KEY = ['deals', 'feed', {}];

/** Saves each `[queryKey, data]` as a response, oldest first, and returns the stored text. */
async function saveResponses({ dependencies, adapters }, responses) {
  const { queryClient, stores } = dependencies;
  responses.forEach(([queryKey, data], index) =>
    queryClient.setQueryData(queryKey, data, { updatedAt: index + 1 }),
  );
  const stopSaving = stores.catalogCache.startSaving();
  queryClient.setQueryData(['products', 'marker'], {});
  stopSaving();
  const readCache = () => adapters.storage.getItem(CATALOG_CACHE_KEY);
  await waitFor(async () => expect(await readCache()).toContain('marker'));
  return readCache();
}

async function restoreData({ adapters }, queryKey) {
  const { dependencies } = await launchDevice(adapters);
  return dependencies.queryClient.getQueryData(queryKey);
}

test('after 300 feed pages and a restart, the cache is bounded and the queue is intact', async () => {
  await createDeal();
  const [deal] = (await server.get('/deals')).data.items;
  const page = { items: Array(20).fill(deal), next_cursor: 'cursor' };
  const feed = {
    pages: Array(300).fill(page),
    pageParams: Array(300).fill(''),
  };
  const device = await launchSignedInDevice(await createAccount());
  await device.setNetwork(timingOutNetwork);
  await device.createList('Queued');

  const text = await saveResponses(device, [[FEED_KEY, feed]]);
  const restarted = await launchDevice(device.adapters, timingOutNetwork);

  expect(text.length).toBeLessThan(MAX_CACHE_LENGTH);
  expect((await restoreData(device, FEED_KEY)).pages).toHaveLength(
    MAX_FEED_PAGE_COUNT,
  );
  expect(restarted.getStatus().pendingEditCount).toBe(1);
});

test('a full cache evicts the oldest products and keeps the feed', async () => {
  const device = await launchDevice();
  const products = Array.from({ length: 200 }, (_, index) => [
    ['products', index],
    '商'.repeat(10_000),
  ]);

  const text = await saveResponses(device, [
    [FEED_KEY, { pages: ['x'.repeat(20_000)], pageParams: [null] }],
    ...products,
  ]);

  expect(Buffer.byteLength(text)).toBeLessThanOrEqual(1_500_000);
  expect(await restoreData(device, FEED_KEY)).toBeDefined();
  expect(await restoreData(device, ['products', 199])).toBeDefined();
  expect(await restoreData(device, ['products', 0])).toBeUndefined();
});

test('a product whose refresh failed stays cached', async () => {
  const device = await launchDevice();
  const queryKey = ['products', 1];
  const { queryClient } = device.dependencies;
  queryClient.setQueryData(queryKey, 'product');
  await queryClient.prefetchQuery({
    queryKey,
    staleTime: 0,
    queryFn: () => Promise.reject(new Error('timeout')),
  });

  await saveResponses(device, []);

  expect(await restoreData(device, queryKey)).toBe('product');
});

test('search results are not stored', async () => {
  const device = await launchDevice();

  const text = await saveResponses(device, [[['search', 'tv'], 'result']]);

  expect(text).not.toContain('result');
  device.dependencies.queryClient.clear();
});

test('a cache of another version is discarded', async () => {
  const device = await launchDevice(createDevice());
  const text = await saveResponses(device, [[['products', 1], 'product']]);

  await device.adapters.storage.setItem(
    CATALOG_CACHE_KEY,
    JSON.stringify({ ...JSON.parse(text), buster: '0' }),
  );

  expect(await restoreData(device, ['products', 1])).toBeUndefined();
});
