import { screen } from '@testing-library/react-native';

import {
  createAccount,
  createSignedInDevice,
  pressButton,
} from './support/accounts';
import { launchApp } from './support/app';
import { createDeal, createProduct, createStore } from './support/catalog';

const EXCLUDED_OFFER = { store: 'MegaMarket', price_cents: 10_000 };
const EXPLANATION = 'Price alerts aren’t available for MegaMarket.';

beforeEach(() => createStore({ name: 'MegaMarket', alerts_supported: false }));

test('check 6: a product that only the excluded retailer sells disables "Alert me" and says why', async () => {
  const product = await createProduct({ offers: [EXCLUDED_OFFER] });

  launchApp({ path: `/app/products/${product.id}` });

  expect(await screen.findByText(EXPLANATION)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Alert me' })).toBeDisabled();
});

test('a deal of the excluded retailer disables "Alert me" and says why', async () => {
  const product = await createProduct();
  const deal = await createDeal({
    store: 'MegaMarket',
    product_id: product.id,
  });

  launchApp({ path: `/app/deals/${deal.id}` });

  expect(await screen.findByText(EXPLANATION)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Alert me' })).toBeDisabled();
});

test('the sheet of a product that is also sold elsewhere names the store that is not covered', async () => {
  const product = await createProduct({
    offers: [EXCLUDED_OFFER, { price_cents: 11_000 }],
  });
  const device = await createSignedInDevice(await createAccount());
  launchApp({ device, path: `/app/products/${product.id}` });

  await pressButton('Alert me');

  expect(
    await screen.findByText('This alert won’t cover MegaMarket.'),
  ).toBeOnTheScreen();
});
