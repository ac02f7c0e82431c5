import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../__tests__/support/accounts';
import { createDevice, launchApp } from '../../../__tests__/support/app';
import { createList } from '../../../__tests__/support/lists';
import { startProxy } from '../../../__tests__/support/proxy';
import { launchDevice } from '../../../__tests__/sync/device';
import { MAX_LIST_COUNT } from '../../stores/lists.actions';

test.each(['   ', 'x'.repeat(61)])(
  'the list name %p is refused beside the field',
  async name => {
    launchApp({ path: '/app/saved' });
    await pressButton('Create a list');
    await fillField('List name', name);

    await pressButton('Create list');

    expect(await screen.findByText(/1 to 60 characters/)).toBeOnTheScreen();
  },
);

test('closing the form asks before it discards a typed name', async () => {
  launchApp({ path: '/app/saved' });
  await pressButton('Create a list');
  await fillField('List name', 'Gifts');

  await pressButton('Close');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('List name')).toHaveDisplayValue('Gifts');
});

test('a renamed list shows its new name', async () => {
  const { device } = await createList({ items: [{}] });
  launchApp({ device, path: '/app/saved' });
  await pressButton('Options for Groceries');
  await pressButton('Rename list');
  await fillField('List name', ' Gifts ');

  await pressButton('Save');

  expect(await screen.findByLabelText('Gifts, 1 item')).toBeOnTheScreen();
});

test('a launch does not request the products that the device has stored', async () => {
  const { device } = await createList({ items: [{}] });
  const urls: string[] = [];
  const apiUrl = await startProxy(url => {
    urls.push(url);
  });

  launchApp({ device: createDevice({ apiUrl, storage: device.storage }) });

  await screen.findByText('No deals right now');
  expect(urls).not.toContain('/products/summaries');
});

test('cancelling a deletion keeps the list', async () => {
  const { device } = await createList();
  launchApp({ device, path: '/app/saved' });
  await pressButton('Options for Groceries');
  await pressButton('Delete list');

  await pressButton('Cancel');
  await pressButton('Close');

  expect(screen.getByLabelText('Groceries, 0 items')).toBeOnTheScreen();
});

test('at 50 lists, "New list" is disabled with the reason', async () => {
  const stores = await launchDevice();
  for (let index = 0; index < MAX_LIST_COUNT; index += 1) {
    await stores.createList(`List ${index}`);
  }

  launchApp({ device: stores.adapters, path: '/app/saved' });

  expect(await screen.findByText(/You have 50 lists/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New list')).toBeDisabled();
});
