import { waitFor } from '@testing-library/react-native';

import type { ProductSummary, SessionResponse } from '../../src/api';
import { DAY_MS, HOUR_MS } from '../../src/libs/utils/time';
import { startDependencies } from '../../src/stores/dependencies';
import { createAccount } from '../support/accounts';
import { apiUrl } from '../support/server';
import {
  createProductSummaries,
  createRefusingNetwork,
  getListNames,
  launchDevice,
  launchSignedInDevice,
  timingOutNetwork,
  workingNetwork,
  type Device,
} from './device';

let session: SessionResponse;
let products: ProductSummary[];
let phone: Device;
let tablet: Device;
let listId: string;

const getFirstItem = (device: Device) => device.getItems(listId)[0]!;

async function reconnectPhone() {
  await phone.setNetwork(workingNetwork);
  await phone.synchronize();
  await tablet.synchronize();
}

beforeEach(async () => {
  [session, products] = await Promise.all([
    createAccount(),
    createProductSummaries(4),
  ]);
  phone = await launchSignedInDevice(session);
  listId = await phone.createList('Desk');
  for (const product of products) {
    await phone.addItem(listId, product);
  }
  await phone.synchronize();
  tablet = await launchSignedInDevice(session);
});

test('an item removed offline is absent on both devices after reconnecting', async () => {
  await phone.setNetwork(timingOutNetwork);
  await phone.removeItem(getFirstItem(phone));

  await reconnectPhone();

  expect(phone.getItems(listId)).toHaveLength(3);
  expect(tablet.getItems(listId)).toEqual(phone.getItems(listId));
});

test('while requests time out, a cold start shows the cached list and can edit it', async () => {
  const restarted = await launchDevice(phone.adapters, timingOutNetwork);

  await restarted.setItemQuantity(getFirstItem(restarted), 5);
  await restarted.synchronize();

  expect(getFirstItem(restarted).qty).toBe(5);
  expect(restarted.getStatus().hasFailed).toBe(true);
  expect(
    restarted.dependencies.stores.listProducts.getState().products.size,
  ).toBe(4);
});

test('an older poll response does not uncheck items', async () => {
  await tablet.setItemQuantity(getFirstItem(tablet), 2);
  await tablet.synchronize();
  const checkedCounts = new Set<number>();
  phone.network = async (config, send) => {
    phone.network = workingNetwork;
    const olderResponse = await send(config);
    for (const item of phone.getItems(listId)) {
      await phone.setItemChecked(item, true);
    }
    phone.dependencies.stores.sync.subscribe(() =>
      checkedCounts.add(phone.getItems(listId).filter(i => i.checked).length),
    );
    return olderResponse;
  };

  await phone.synchronize();

  expect([...checkedCounts]).toEqual([4]);
});

test('unchecking offline with a frozen clock wins over the earlier check', async () => {
  phone.adapters.clock.frozenTime = Date.now();
  await phone.setItemChecked(getFirstItem(phone), true);
  await phone.setNetwork(timingOutNetwork);
  await phone.setItemChecked(getFirstItem(phone), false);

  await reconnectPhone();

  expect(getFirstItem(phone).checked).toBe(false);
  expect(getFirstItem(tablet).checked).toBe(false);
});

test('a fast clock does not make an earlier offline edit win', async () => {
  phone.adapters.clock.offsetMs = DAY_MS;
  await phone.setNetwork(timingOutNetwork);
  await phone.renameList(listId, 'Earlier');
  await tablet.setPreference('home_zip', '10001');
  await tablet.synchronize();
  await tablet.renameList(listId, 'Later');
  await tablet.synchronize();

  await reconnectPhone();

  expect(getListNames(phone)).toEqual(['Later']);
});

test('a response that waited for a suspended app does not backdate the next edit', async () => {
  await phone.setNetwork(async (config, send) => {
    phone.network = timingOutNetwork;
    const response = await send(config);
    await tablet.setPreference('home_zip', '10001');
    await tablet.synchronize();
    await tablet.renameList(listId, 'Earlier');
    await tablet.synchronize();
    phone.adapters.clock.offsetMs = 5 * HOUR_MS;
    return response;
  });
  await phone.synchronize();
  await phone.renameList(listId, 'Later');

  await reconnectPhone();

  expect(getListNames(tablet)).toEqual(['Later']);
});

test('a launch drains the queue without user action', async () => {
  await phone.setNetwork(timingOutNetwork);
  await phone.renameList(listId, 'Office');
  await phone.createList('Gifts');
  const restarted = await launchDevice(phone.adapters);

  const stop = startDependencies(restarted.dependencies);
  await waitFor(() =>
    expect(restarted.getStatus().pendingEditCount).toBe(0),
  ).finally(stop);

  await tablet.synchronize();
  expect(getListNames(tablet)).toEqual(['Office', 'Gifts']);
});

test.each([408, 429, 500])('a %i keeps the edit queued', async status => {
  await phone.setNetwork(createRefusingNetwork(status));

  await phone.renameList(listId, 'Office');
  await phone.synchronize();

  expect(phone.getStatus()).toMatchObject({ pendingEditCount: 1, notices: [] });
});

test('a refused edit is dropped with a notice, and the next one is sent', async () => {
  await phone.setNetwork(timingOutNetwork);
  await phone.setPreference('home_zip', '09001');
  await phone.renameList(listId, 'Office');

  await reconnectPhone();

  expect(phone.getStatus().notices).toMatchObject([
    { label: 'home_zip', code: 'zip_without_coordinates' },
  ]);
  expect(getListNames(tablet)).toEqual(['Office']);
});

describe('the notice of a dropped edit', () => {
  beforeEach(async () => {
    await phone.setPreference('home_zip', '09001');
    await phone.synchronize();
  });

  test('survives a restart', async () => {
    const restarted = await launchDevice(phone.adapters);

    expect(restarted.getStatus().notices).toMatchObject([
      { label: 'home_zip' },
    ]);
  });

  test('stays dismissed after a restart', async () => {
    const { syncService } = phone.dependencies.stores;
    await syncService.dismissNotice(phone.getStatus().notices[0].id);

    const restarted = await launchDevice(phone.adapters);

    expect(restarted.getStatus().notices).toEqual([]);
  });

  test('is hidden after sign-out', async () => {
    await phone.getSession().signOut();

    expect(phone.getStatus().notices).toEqual([]);
  });
});

test('an edit that cannot be stored is rejected and does not show', async () => {
  phone.adapters.storage.setItem = () => Promise.reject(new Error('Disk full'));

  await expect(phone.renameList(listId, 'Office')).rejects.toThrow('Disk full');

  expect(getListNames(phone)).toEqual(['Desk']);
});

test('two tabs keep each other’s queued edits', async () => {
  const tabs = [
    await launchDevice(phone.adapters, timingOutNetwork),
    await launchDevice(phone.adapters, timingOutNetwork),
  ];
  await Promise.all(tabs.map((tab, index) => tab.createList(`Tab ${index}`)));

  const restarted = await launchDevice(phone.adapters, timingOutNetwork);

  expect(getListNames(restarted).sort()).toEqual(['Desk', 'Tab 0', 'Tab 1']);
});

test('a snapshot keeps a queued edit from restoring a deleted list', async () => {
  await phone.setNetwork(timingOutNetwork);
  await tablet.deleteList(listId);
  await tablet.synchronize();
  await phone.renameList(listId, 'Office');
  // Cursor 0 gets the response that a cursor older than the pruned tombstones gets.
  await phone.setNetwork((config, send) => {
    phone.network = workingNetwork;
    return send({ ...config, url: `${apiUrl}/sync?since=0` });
  });

  await phone.synchronize();

  await tablet.synchronize();
  expect(getListNames(tablet)).toEqual([]);
  expect(phone.getStatus().notices).toMatchObject([{ code: 'record_deleted' }]);
});

test('a launch with a damaged cache recovers the records', async () => {
  const { storage } = phone.adapters;
  const keys = await storage.getAllKeys();
  await storage.setItem(
    keys.find(key => key.endsWith(listId))!,
    '{"vers',
  );
  const restarted = await launchDevice(phone.adapters);

  await restarted.synchronize();

  expect(restarted.getItems(listId)).toHaveLength(4);
});

test('checking an item changes the identity of only that item', async () => {
  const itemsBefore = phone.getItems(listId);

  await phone.setItemChecked(getFirstItem(phone), true);
  await phone.synchronize();

  expect(
    phone.getItems(listId).map((item, index) => item === itemsBefore[index]),
  ).toEqual([false, true, true, true]);
});

test('an unchanged poll changes no object', async () => {
  const partitionsBefore = phone.getPartitions();

  await phone.synchronize();

  expect(phone.getPartitions()).toBe(partitionsBefore);
});

test('restoring a removed item returns it to its position on both devices', async () => {
  const item = getFirstItem(phone);
  await phone.removeItem(item);
  await phone.synchronize();

  await phone.restoreItem(item);
  await reconnectPhone();

  expect(getFirstItem(tablet).product_id).toBe(item.product_id);
});
