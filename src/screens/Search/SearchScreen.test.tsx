import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDevice, launchApp } from '../../../__tests__/support/app';
import { createProduct } from '../../../__tests__/support/catalog';
import { startProxy } from '../../../__tests__/support/proxy';
import { server } from '../../../__tests__/support/server';

async function typeQuery(text) {
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

async function applyPriceRange(minimum, maximum) {
  await pressButton('Price');
  fireEvent.changeText(screen.getByLabelText('Minimum'), minimum);
  fireEvent.changeText(screen.getByLabelText('Maximum'), maximum);
  await pressButton('Show results');
}

beforeEach(async () => {
  await createProduct({
    title: 'Norvik Air laptop',
    category: 'laptops',
    offers: [
      { store: 'Voltmart', price_cents: 9000, shipping_cents: 1500 },
      { store: 'Office Hub', price_cents: 9900, shipping_cents: 0 },
    ],
  });
  await createProduct({
    title: 'Norvik View television',
    category: 'tvs',
    offers: [{ price_cents: 135000 }],
  });
});

test('a result shows its lowest total and offer count', async () => {
  launchApp({ path: '/app/search' });

  await typeQuery('norvik air');

  expect(
    await screen.findByLabelText('Norvik Air laptop, $99.00, 2 offers'),
  ).toBeOnTheScreen();
});

test('a corrected typo is named', async () => {
  launchApp({ path: '/app/search?q=norvk' });

  expect(
    await screen.findByText('Showing results for norvik'),
  ).toBeOnTheScreen();
});

test('an older response does not replace a newer one', async () => {
  let releaseOlderRequest;
  const apiUrl = await startProxy(url =>
    url.includes('q=laptop')
      ? new Promise(resolve => (releaseOlderRequest = resolve))
      : undefined,
  );
  launchApp({ device: createDevice({ apiUrl }), path: '/app/search?q=laptop' });
  await waitFor(() => expect(releaseOlderRequest).toBeDefined());
  await typeQuery('television');
  await screen.findByText('Norvik View television');

  // The second request for the older query completes after the released one.
  await act(async () => {
    releaseOlderRequest();
    await server.get('/products/search?q=laptop');
  });

  expect(screen.queryByText('Norvik Air laptop')).toBeNull();
});

test('a maximum typed as "$1,349.99" excludes a product at $1,350.00', async () => {
  launchApp({ path: '/app/search?q=norvik' });
  await screen.findByText('Norvik View television');

  await applyPriceRange('', '$1,349.99');

  await waitFor(() =>
    expect(screen.queryByText('Norvik View television')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('Under $1,349.99')).toBeOnTheScreen();
});

test.each([
  ['', '74 95', 'Enter a price like 49.99'],
  ['200', '100', 'Enter at least the minimum'],
])(
  'the price range %p to %p is refused with %p',
  async (minimum, maximum, message) => {
    launchApp({ path: '/app/search?q=norvik' });

    await applyPriceRange(minimum, maximum);

    expect(await screen.findByText(message)).toBeOnTheScreen();
  },
);

test('"Lowest price" lists the cheapest product first', async () => {
  await createProduct({
    title: 'Cable for Norvik devices',
    offers: [{ price_cents: 900 }],
  });
  launchApp({ path: '/app/search?q=norvik' });
  await pressButton('Best match');
  fireEvent.press(screen.getByRole('radio', { name: 'Lowest price' }));

  await pressButton('Show results');

  await waitFor(() =>
    expect(
      screen
        .UNSAFE_getByType(FlashList)
        .props.data.map(product => product.lowest_price_cents),
    ).toEqual([900, 9900, 135000]),
  );
});

test('a category tile lists its products', async () => {
  launchApp({ path: '/app/search' });

  await pressButton('TVs');

  expect(await screen.findByText('Norvik View television')).toBeOnTheScreen();
  expect(screen.queryByText('Norvik Air laptop')).toBeNull();
});

test('"Clear filters" repeats an empty search without its filters', async () => {
  launchApp({ path: '/app/search?q=norvik&max=100' });

  await pressButton('Clear filters');

  expect(await screen.findByText('Norvik Air laptop')).toBeOnTheScreen();
});

test('a search without results can be saved for later', async () => {
  launchApp({ path: '/app/search?q=norvik&max=100' });

  await screen.findByText('No results');

  expect(screen.getByRole('button', { name: 'Save search' })).toBeOnTheScreen();
});

test('invalid filters in a link are ignored', async () => {
  launchApp({
    path: '/app/search?q=norvik&max=cheap&min=99999999999&category=boats',
  });

  expect(await screen.findByText('Norvik Air laptop')).toBeOnTheScreen();
});

test('a query that led to a product can be rerun after a restart', async () => {
  const { app, device } = launchApp({ path: '/app/search?q=air' });
  fireEvent.press(await screen.findByText('Norvik Air laptop'));
  await screen.findByText('Totals include shipping');
  app.unmount();
  launchApp({ device, path: '/app/search' });

  await pressButton('air');

  expect(await screen.findByText('Norvik Air laptop')).toBeOnTheScreen();
  expect(screen.getByRole('searchbox')).toHaveDisplayValue('air');
});

test('Undo restores cleared recent searches', async () => {
  launchApp({ path: '/app/search?q=air' });
  fireEvent(await screen.findByRole('searchbox'), 'submitEditing');
  await pressButton('Clear text');
  await pressButton('Clear');

  await pressButton('Undo');

  expect(screen.getByRole('button', { name: 'air' })).toBeOnTheScreen();
});

test('searching while offline shows the offline message', async () => {
  const device = createDevice();
  device.connectivity.setOnline(false);
  launchApp({ device, path: '/app/search' });

  await typeQuery('norvik');

  expect(
    await screen.findByText(/Search needs a connection/),
  ).toBeOnTheScreen();
});
