import { fireEvent, screen } from '@testing-library/react-native';

import {
  createAccount,
  pressButton,
  submitLogin,
} from '../../../__tests__/support/accounts';
import { launchApp } from '../../../__tests__/support/app';
import { createProduct } from '../../../__tests__/support/catalog';
import { launchSignedInDevice } from '../../../__tests__/sync/device';
import { MAX_SAVED_SEARCH_COUNT } from '../../stores/savedSearches.actions';

async function launchWithSearches(searches, path) {
  const stores = await launchSignedInDevice(await createAccount());
  for (const search of searches) {
    await stores.saveSearch({ filters: {}, ...search });
  }
  await stores.synchronize();
  launchApp({ device: stores.adapters, path });
}

beforeEach(async () => {
  await createProduct({ title: 'Norvik laptop', category: 'laptops' });
  await createProduct({
    title: 'Norvik television',
    category: 'tvs',
    offers: [{ price_cents: 135000 }],
  });
});

test('a guest who saves a search signs in and finds it saved', async () => {
  await createAccount();
  launchApp({ path: '/app/search?q=norvik&max=90000' });

  await pressButton('Save search');
  await submitLogin();
  await pressButton('View');

  expect(await screen.findByLabelText('norvik, Under $900')).toBeOnTheScreen();
});

test('tapping a saved search reruns it with its filters and no others', async () => {
  await launchWithSearches(
    [{ query: 'norvik', filters: { max: 90000 } }],
    '/app/search?category=tvs',
  );
  await screen.findByText('Norvik television');
  fireEvent.press(screen.getByLabelText('Saved'));
  fireEvent.press(await screen.findByRole('tab', { name: 'Searches' }));

  await pressButton('norvik, Under $900');

  expect(await screen.findByText('Norvik laptop')).toBeOnTheScreen();
  expect(screen.queryByText('Norvik television')).toBeNull();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('norvik');
});

test('a search without a query is named after its category', async () => {
  await launchWithSearches([], '/app/search?category=tvs');

  await pressButton('Save search');
  await pressButton('View');

  expect(
    await screen.findByLabelText('Remove TVs from saved searches'),
  ).toBeOnTheScreen();
});

test('Undo restores a removed search', async () => {
  await launchWithSearches(
    [{ query: 'norvik' }],
    '/app/saved?segment=searches',
  );
  await pressButton('Remove norvik from saved searches');
  await screen.findByText('No saved searches yet');

  await pressButton('Undo');

  expect(await screen.findByText('norvik')).toBeOnTheScreen();
});

test('Undo keeps the notify switch of a removed search', async () => {
  await launchWithSearches(
    [{ query: 'norvik', notify: true }],
    '/app/saved?segment=searches',
  );
  await pressButton('Remove norvik from saved searches');

  await pressButton('Undo');

  expect(await screen.findByRole('switch')).toBeChecked();
});

test('the 51st search is refused with the limit', async () => {
  await launchWithSearches(
    Array.from({ length: MAX_SAVED_SEARCH_COUNT }, (_, index) => ({
      query: `query ${index}`,
    })),
    '/app/search?q=norvik',
  );

  await pressButton('Save search');

  expect(await screen.findByText(/50 saved searches/)).toBeOnTheScreen();
});

test('the segment says when it is at the limit', async () => {
  await launchWithSearches(
    Array.from({ length: MAX_SAVED_SEARCH_COUNT }, (_, index) => ({
      query: `query ${index}`,
    })),
    '/app/saved?segment=searches',
  );

  expect(await screen.findByText(/^You have 50 saved/)).toBeOnTheScreen();
});
