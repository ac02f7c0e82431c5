import { startDependencies } from '../../src/stores/dependencies';
import { createAccount, EMAIL, PASSWORD } from '../support/accounts';
import { server } from '../support/server';
import {
  createProductSummaries,
  getListNames,
  launchDevice,
  launchSignedInDevice,
  timingOutNetwork,
  workingNetwork,
  type Device,
} from './device';

const CREDENTIALS = { email: EMAIL, password: PASSWORD };

async function listStoredEditKeys(device: Device) {
  const keys = await device.adapters.storage.getAllKeys();
  return keys.filter(key => key.includes('.edit.'));
}

/** Returns a device whose session was revoked while it had a pending edit. */
async function launchExpiredDevice() {
  const session = await createAccount();
  const device = await launchSignedInDevice(session);
  await server.post('/auth/logout', null, { headers: session.headers });
  await device.createList('Pending');
  await device.synchronize();
  return device;
}

test('a guest’s lists survive a restart', async () => {
  const device = await launchDevice();
  await device.renameList(await device.createList('Desk'), 'Office');

  const restarted = await launchDevice(device.adapters);

  expect(getListNames(restarted)).toEqual(['Office']);
});

test('a guest’s deleted list leaves nothing in storage', async () => {
  const [product] = await createProductSummaries(1);
  const device = await launchDevice();
  const listId = await device.createList('Desk');
  await device.addItem(listId, product!);

  await device.deleteList(listId);

  expect(await listStoredEditKeys(device)).toEqual([]);
});

test('a guest’s repeated edits of one list take one stored edit', async () => {
  const device = await launchDevice();
  const listId = await device.createList('Desk');

  await device.renameList(listId, 'Office');

  expect(await listStoredEditKeys(device)).toHaveLength(1);
});

test('the 51st list is refused on the device', async () => {
  const device = await launchDevice();
  for (let index = 0; index < 50; index += 1) {
    await device.createList(`List ${index}`);
  }

  await expect(device.createList('Excess')).rejects.toMatchObject({
    code: 'list_limit_reached',
  });
});

test('signing in merges the guest’s list with the larger quantity', async () => {
  const [product] = await createProductSummaries(1);
  const account = await launchSignedInDevice(await createAccount());
  const guest = await launchDevice();
  for (const [device, quantity] of [
    [account, 3],
    [guest, 2],
  ] as const) {
    const listId = await device.createList('Desk');
    await device.addItem(listId, product!);
    await device.setItemQuantity(device.getItems(listId)[0]!, quantity);
    await device.synchronize();
  }

  await guest.getSession().signIn(CREDENTIALS);

  const items = guest.getLists().flatMap(list => guest.getItems(list.id));
  expect(items).toMatchObject([{ qty: 3 }]);
  expect(await listStoredEditKeys(guest)).toEqual([]);
});

test('guest lists stay on the device until the merge is acknowledged', async () => {
  const device = await launchDevice(undefined, async (config, send) => {
    const response = await send(config);
    return config.url?.endsWith('/lists/merge')
      ? timingOutNetwork(config, send)
      : response;
  });
  await device.createList('Desk');
  await device.getSession().signUp(CREDENTIALS);

  await device.getSession().signOut();

  expect(getListNames(device)).toEqual(['Desk']);
});

test('a guest list past the limit is merged once there is room', async () => {
  const account = await launchSignedInDevice(await createAccount());
  for (let index = 0; index < 50; index += 1) {
    await account.createList(`List ${index}`);
  }
  await account.synchronize();
  const device = await launchDevice();
  await device.createList('Excess');
  await device.getSession().signIn(CREDENTIALS);
  expect(device.getStatus().unmergedListCount).toBe(1);

  await device.deleteList(device.getLists()[0]!.id);
  await device.synchronize();

  expect(getListNames(device)).toContain('Excess');
  expect(device.getStatus().unmergedListCount).toBe(0);
});

test('a 401 returns the app to guest mode', async () => {
  const device = await launchExpiredDevice();

  expect(device.getSession()).toMatchObject({ user: null, hasExpired: true });
  expect(await device.adapters.tokenStorage.getToken()).toBeNull();
  expect(getListNames(device)).toEqual([]);
});

test('after a 401 the queue is sent when the same user signs in', async () => {
  const device = await launchExpiredDevice();

  await device.getSession().signIn(CREDENTIALS);

  expect(getListNames(device)).toEqual(['Pending']);
  expect(device.getStatus().pendingEditCount).toBe(0);
});

test('after a 401 another user does not receive the queue', async () => {
  const device = await launchExpiredDevice();
  const email = 'grace@shopper.example';

  await device.getSession().signUp({ ...CREDENTIALS, email });

  expect(getListNames(device)).toEqual([]);
});

test('signing out offline hides the account’s lists, also after a restart', async () => {
  const device = await launchSignedInDevice(await createAccount());
  await device.createList('Private');
  await device.setNetwork(timingOutNetwork);

  await device.getSession().signOut();

  const restarted = await launchDevice(device.adapters, workingNetwork);
  expect(restarted.getSession().user).toBeNull();
  expect(getListNames(restarted)).toEqual([]);
});

test.each([
  [['curator', 'list', 'drafts'], undefined],
  [['products', 'listOffers', 'list'], undefined],
  [['revised', 'notifications', 'user'], undefined],
  [['products', 'product'], 'data'],
])('after sign-out the query %j holds %p', async (queryKey, expectedData) => {
  const device = await launchSignedInDevice(await createAccount());
  const { queryClient } = device.dependencies;
  const stop = startDependencies(device.dependencies);
  queryClient.setQueryData(queryKey, 'data');

  await device.getSession().signOut();

  const data = queryClient.getQueryData(queryKey);
  stop();
  expect(data).toBe(expectedData);
});

test('with an unreadable keychain, the app starts as a guest who can edit', async () => {
  const { adapters } = await launchSignedInDevice(await createAccount());
  jest
    .spyOn(adapters.tokenStorage, 'getToken')
    .mockRejectedValue(new Error('The keystore is locked'));
  const restarted = await launchDevice(adapters);

  await restarted.createList('Desk');

  expect(getListNames(restarted)).toEqual(['Desk']);
});

test('deleting the account removes its data from the device', async () => {
  const session = await createAccount();
  const device = await launchSignedInDevice(session);
  await device.createList('Private');
  await device.synchronize();

  await device.getSession().deleteAccount();

  const keys = await device.adapters.storage.getAllKeys();
  expect(keys.filter(key => key.includes(session.user.id))).toEqual([]);
});
