import { screen } from '@testing-library/react-native';

import { DAY_MS } from '../src/libs/utils/time';
import {
  createAccount,
  createSignedInDevice,
  pressButton,
  submitLogin,
} from './support/accounts';
import { launchApp } from './support/app';
import { createDeal, createProduct, writeOffer } from './support/catalog';

async function createRatedDeal(fields = {}) {
  const seenAt = new Date(Date.now() - 20.5 * DAY_MS);
  const product = await createProduct({
    offers: [{ price_cents: 17900, seen_at: seenAt }],
  });
  const deal = await createDeal({ product_id: product.id, ...fields });
  return { productId: product.id, path: `/app/deals/${deal.id}` };
}

test('a feed card shows the rating of its price', async () => {
  await createRatedDeal();

  launchApp();

  expect(await screen.findByText('20-day low')).toBeOnTheScreen();
});

test('the rating opens its explanation', async () => {
  launchApp({ path: (await createRatedDeal()).path });

  await pressButton(/\$60 below its usual \$179/);

  expect(await screen.findByText('20 of the last 90')).toBeOnTheScreen();
});

test('a product without history gets no rating', async () => {
  const product = await createProduct();

  launchApp({ path: `/app/products/${product.id}` });

  expect(await screen.findByText('Not enough history yet')).toBeOnTheScreen();
});

test('a refurbished deal says that it is not rated', async () => {
  const { path } = await createRatedDeal({ condition: 'refurbished' });

  launchApp({ path });

  expect(
    await screen.findByText('Refurbished prices aren’t rated'),
  ).toBeOnTheScreen();
});

test('the deal check names a cheaper store', async () => {
  const { productId, path } = await createRatedDeal();
  await writeOffer(productId, { store: 'ByteBarn', price_cents: 11000 });

  launchApp({ path });

  expect(
    await screen.findByText('$9.00 cheaper at ByteBarn'),
  ).toBeOnTheScreen();
});

test('a guest’s report is sent after signing in', async () => {
  await createAccount();
  launchApp({ path: (await createRatedDeal({ coupon_code: 'TEN' })).path });

  await pressButton('Code TEN worked');
  await submitLogin();

  expect(await screen.findByText('Worked just now')).toBeOnTheScreen();
});

test('a deal that the shopper reported as ended says so', async () => {
  const device = await createSignedInDevice(await createAccount());
  launchApp({ device, path: (await createRatedDeal()).path });

  await pressButton('Report that this deal has ended');
  await pressButton('Report as ended');

  expect(await screen.findByText(/Thanks for letting/)).toBeOnTheScreen();
  expect(screen.getByText(/You reported this deal/)).toBeOnTheScreen();
});
