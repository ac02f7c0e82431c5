import { screen } from '@testing-library/react-native';

import { createAccount, pressButton } from '../../__tests__/support/accounts';
import { launchApp } from '../../__tests__/support/app';
import { createList } from '../../__tests__/support/lists';
import {
  launchSignedInDevice,
  timingOutNetwork,
} from '../../__tests__/sync/device';
import { createSessionStorage } from '../services/session.service';
import { MAX_LIST_COUNT } from '../stores/lists.actions';

test('a dropped edit is named on the feed until it is dismissed', async () => {
  const stores = await launchSignedInDevice(await createAccount());
  const listId = await stores.createList('Gifts');
  await stores.setNetwork(timingOutNetwork);
  const id = stores.adapters.idGenerator.generateId();
  await stores.addItem(listId, { id, title: 'Withdrawn product' });
  launchApp({ device: stores.adapters });
  await screen.findByText('Your change to “Withdrawn product” wasn’t saved');
  expect(screen.getByText(/no longer in our catalog/)).toBeOnTheScreen();

  await pressButton('Dismiss');

  expect(screen.queryByText(/wasn’t saved/)).toBeNull();
});

test('a notice shortens a long title', async () => {
  const stores = await launchSignedInDevice(await createAccount());
  const id = stores.adapters.idGenerator.generateId();
  const title = 'x'.repeat(200);
  await stores.addItem(await stores.createList('Gifts'), { id, title });
  await stores.synchronize();

  launchApp({ device: stores.adapters });

  expect(await screen.findByText(/“x{40}…”/)).toBeOnTheScreen();
});

test('a dropped preference is named by its title', async () => {
  const stores = await launchSignedInDevice(await createAccount());
  await stores.setPreference('home_zip', '09001');
  await stores.synchronize();

  launchApp({ device: stores.adapters });

  expect(
    await screen.findByText('Your change to “Home ZIP code” wasn’t saved'),
  ).toBeOnTheScreen();
});

test('a guest list that does not fit the account is reported', async () => {
  const session = await createAccount();
  const stores = await launchSignedInDevice(session);
  for (let index = 0; index < MAX_LIST_COUNT; index += 1) {
    await stores.createList(`List ${index}`);
  }
  await stores.synchronize();
  const { device } = await createList();
  await createSessionStorage(device).saveSession(session);

  launchApp({ device });

  expect(
    await screen.findByText('1 list wasn’t added to your account'),
  ).toBeOnTheScreen();
});
