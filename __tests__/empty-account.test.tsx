import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  createAccount,
  createSignedInDevice,
  fillField,
  pressButton,
} from './support/accounts';
import { launchApp } from './support/app';
import { getServerLists } from './support/lists';

test('check 1: a new account has no lists, and a created one shows 0 items', async () => {
  const session = await createAccount();
  launchApp({ device: await createSignedInDevice(session) });
  fireEvent.press(await screen.findByLabelText('Saved'));
  await screen.findByText('No lists yet');

  await pressButton('Create a list');
  await fillField('List name', 'Laptop upgrade');
  await pressButton('Create list');

  expect(
    await screen.findByRole('button', { name: 'Laptop upgrade, 0 items' }),
  ).toBeOnTheScreen();
  await waitFor(async () =>
    expect(await getServerLists(session)).toMatchObject([
      { name: 'Laptop upgrade', items: [] },
    ]),
  );
});
