import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../__tests__/support/accounts';
import { launchApp } from '../../../__tests__/support/app';
import { createProduct, createStore } from '../../../__tests__/support/catalog';
import { createCoupon } from '../../../__tests__/support/local';
import { DAY_MS } from '../../libs/utils/time';

async function openProduct(offers) {
  const product = await createProduct({ title: 'Norvik Air', offers });
  launchApp({ path: `/app/products/${product.id}` });
}

function openProductWithHistory() {
  return openProduct([
    {
      store: 'Voltmart',
      price_cents: 50000,
      seen_at: new Date(Date.now() - 20 * DAY_MS),
    },
    {
      store: 'ByteBarn',
      price_cents: 40000,
      seen_at: new Date(Date.now() - DAY_MS),
    },
  ]);
}

async function openProductWithCoupons() {
  for (const name of ['Alpha', 'Beta', 'Gamma']) {
    const store = await createStore({ name });
    await createCoupon(store.id, { description: `${name} coupon` });
  }
  await openProduct([
    { store: 'Alpha', price_cents: 9000 },
    { store: 'Beta', price_cents: 8000 },
    { store: 'Gamma', price_cents: 7000 },
  ]);
}

test('offers are ranked by total, with out-of-stock offers last', async () => {
  await openProduct([
    { store: 'ByteBarn', price_cents: 5000, in_stock: false },
    { store: 'Voltmart', price_cents: 9000, shipping_cents: 1500 },
    { store: 'Office Hub', price_cents: 9900, shipping_cents: 0 },
  ]);

  const offers = await screen.findAllByTestId('offer');

  expect(offers.map(offer => offer.props.accessibilityLabel)).toEqual([
    'Office Hub, $99.00, Lowest, Online, Free shipping, Checked just now',
    'Voltmart, $105.00, +$6.00, Online, Incl. $15.00 shipping, Checked just now',
    'ByteBarn, $50.00, Out of stock, Online, Checked just now',
  ]);
});

test('missing shipping reads "Shipping not listed"', async () => {
  await openProduct([{ price_cents: 9000, shipping_cents: null }]);

  expect(await screen.findByText(/Shipping not listed/)).toBeOnTheScreen();
});

test('an offer that is not new shows its condition', async () => {
  await openProduct([{ price_cents: 9000, condition: 'refurbished' }]);

  expect(await screen.findByText('Refurbished')).toBeOnTheScreen();
});

test('a product with nothing in stock says so', async () => {
  await openProduct([{ price_cents: 9000, in_stock: false }]);

  expect(
    await screen.findByText('Out of stock at every store we track'),
  ).toBeOnTheScreen();
});

test('the coupons of the two cheapest stores are shown first', async () => {
  await openProductWithCoupons();

  const coupons = await screen.findAllByText(/^\w+ coupon$/);

  expect(coupons.map(coupon => coupon.props.children)).toEqual([
    'Gamma coupon',
    'Beta coupon',
  ]);
});

test('"Show all" reveals the other coupons', async () => {
  await openProductWithCoupons();

  await pressButton('Show all 3 coupons');

  expect(screen.getByText('Alpha coupon')).toBeOnTheScreen();
});

test('a product first seen today has no chart', async () => {
  await openProduct([{ price_cents: 9000 }]);

  expect(await screen.findByText('No price changes yet')).toBeOnTheScreen();
});

test('the chart has a summary for screen readers', async () => {
  await openProductWithHistory();

  expect(
    await screen.findByLabelText(
      /Lowest \$400.00 on .+, highest \$500.00. Now: \$400.00/,
    ),
  ).toBeOnTheScreen();
});

test('a low that still holds is dated from its start', async () => {
  await openProductWithHistory();

  expect(
    await screen.findByText(/^Lowest total: \$400.00 since /),
  ).toBeOnTheScreen();
});

test('touching the chart between two prices reads the earlier one', async () => {
  await openProductWithHistory();
  const plot = await screen.findByTestId('price-plot');
  fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300 } } });

  fireEvent(plot, 'responderGrant', { nativeEvent: { locationX: 150 } });

  expect(screen.getByText(/^\$500.00 on /)).toBeOnTheScreen();
});
