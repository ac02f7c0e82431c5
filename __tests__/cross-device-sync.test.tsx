import { fireEvent } from '@testing-library/react-native';
import { createAccount, createSignedInDevice } from './support/accounts';
import { launchApp } from './support/app';
import { createList } from './support/lists';

// The fake event stream delivers nothing, so this relies on the poll alone.
test('check 9: an item checked on one device is checked on another within 10 seconds', async () => {
  const session = await createAccount();
  const { device, path } = await createList({
    session,
    items: [{ title: 'USB cable' }],
  });
  const secondDevice = await createSignedInDevice(session);
  const second = launchApp({ device: secondDevice, path }).app;
  await second.findByRole('checkbox', { name: /USB cable/, checked: false });
  const first = launchApp({ device, path }).app;

  fireEvent.press(await first.findByRole('checkbox', { name: /USB cable/ }));

  expect(
    await second.findByRole('checkbox', { checked: true }, { timeout: 10_000 }),
  ).toBeTruthy();
});
