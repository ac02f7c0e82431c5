import type { ProductSummary } from '../../src/api';
import { MINUTE_MS } from '../../src/libs/utils/time';
import { MAX_LIST_COUNT } from '../../src/stores/lists.actions';
import { createAccount, type Account } from '../support/accounts';
import { server } from '../support/server';
import {
  createProductSummaries,
  launchSignedInDevice,
  timingOutNetwork,
  workingNetwork,
  type Device,
} from './device';

let account: Account;
let products: ProductSummary[];
let phone: Device;

async function addProducts(listId: string) {
  for (const product of products) {
    await phone.addItem(listId, product);
  }
}

async function reconnectPhone() {
  await phone.setNetwork(workingNetwork);
  await phone.synchronize();
}

beforeEach(async () => {
  [account, products] = await Promise.all([
    createAccount(),
    createProductSummaries(2),
  ]);
  phone = await launchSignedInDevice(account);
});

describe('a list that another device deleted', () => {
  let listId: string;

  beforeEach(async () => {
    listId = await phone.createList('Desk');
    await phone.setNetwork(timingOutNetwork);
    const tablet = await launchSignedInDevice(account);
    await tablet.deleteList(listId);
    await tablet.synchronize();
  });

  test('gives one notice for the items that were added offline', async () => {
    await addProducts(listId);

    await reconnectPhone();

    expect(phone.getStatus().notices).toMatchObject([
      { label: 'Desk', code: 'record_deleted' },
    ]);
  });

  test('gives no notice without an edit', async () => {
    await reconnectPhone();

    expect(phone.getStatus().notices).toEqual([]);
  });

  test('gives no notice if this device deleted it too', async () => {
    await addProducts(listId);
    await phone.deleteList(listId);

    await reconnectPhone();

    expect(phone.getStatus().notices).toEqual([]);
  });

  test('gives no notice if a later rename restores it', async () => {
    await addProducts(listId);
    phone.adapters.clock.offsetMs = MINUTE_MS;
    await phone.renameList(listId, 'Office');

    await reconnectPhone();

    expect(phone.getItems(listId)).toHaveLength(2);
    expect(phone.getStatus().notices).toEqual([]);
  });
});

test('a 51st list that was filled offline gives one notice', async () => {
  await phone.setNetwork(timingOutNetwork);
  await addProducts(await phone.createList('Excess'));
  const items = Array.from({ length: MAX_LIST_COUNT }, (_, index) => ({
    id: phone.adapters.idGenerator.generateId(),
    name: `List ${index}`,
    updated_at: new Date().toISOString(),
  }));
  await server.put('/lists', { items }, { headers: account.headers });

  await reconnectPhone();

  expect(phone.getStatus()).toMatchObject({
    pendingEditCount: 0,
    notices: [{ label: 'Excess', code: 'list_limit_reached' }],
  });
});

test('several refused edits of one item give one notice', async () => {
  const listId = await phone.createList('Desk');
  await phone.setNetwork(timingOutNetwork);
  const id = phone.adapters.idGenerator.generateId();
  await phone.addItem(listId, { ...products[0]!, id });
  await phone.setItemQuantity({ list_id: listId, product_id: id }, 2);

  await reconnectPhone();

  expect(phone.getStatus().notices).toMatchObject([
    { code: 'product_not_found' },
  ]);
});
