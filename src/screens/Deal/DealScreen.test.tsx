import { act, fireEvent, screen } from '@testing-library/react-native';

import { launchApp } from '../../../__tests__/support/app';
import {
  createDeal,
  createProduct,
  expireDeal,
} from '../../../__tests__/support/catalog';
import { HOUR_MS } from '../../libs/utils/time';

async function openDeal(fields) {
  const deal = await createDeal(fields);
  return launchApp({ path: `/app/deals/${deal.id}` });
}

test('pressing the coupon code copies it', async () => {
  const { device } = await openDeal({ coupon_code: 'QUIET20' });

  fireEvent.press(
    await screen.findByRole('button', { name: 'Copy code QUIET20' }),
  );

  expect(await screen.findByText('Code QUIET20 copied')).toBeOnTheScreen();
  expect(device.clipboard.text).toBe('QUIET20');
});

test("the curator's note is shown", async () => {
  await openDeal({ note: 'The case is included.' });

  expect(await screen.findByText('The case is included.')).toBeOnTheScreen();
});

test('the time left is shown', async () => {
  await openDeal({ expires_at: new Date(Date.now() + 50 * HOUR_MS) });

  expect(await screen.findByText(/Ends in 2 days/)).toBeOnTheScreen();
});

test('a list price at or below the deal price is not shown', async () => {
  await openDeal({ deal_price_cents: 5000, list_price_cents: 4000 });

  await screen.findByText('$50.00');

  expect(screen.queryByText(/\$40.00|% off/)).toBeNull();
});

test('an expired deal is marked and offers no code', async () => {
  const deal = await createDeal({ coupon_code: 'QUIET20' });
  await expireDeal(deal.id);

  launchApp({ path: `/app/deals/${deal.id}` });

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByText('QUIET20')).toBeNull();
});

test('"Compare all offers" opens the product', async () => {
  const product = await createProduct({ title: 'Auralis Q45' });
  await openDeal({ product_id: product.id });

  fireEvent.press(await screen.findByText('Compare all offers'));

  expect(await screen.findByText('Totals include shipping')).toBeOnTheScreen();
});

test('"Compare all offers" names the condition of the lowest total', async () => {
  const product = await createProduct({
    offers: [{ store: 'Renewed', price_cents: 6000, condition: 'refurbished' }],
  });

  await openDeal({ product_id: product.id });

  expect(
    await screen.findByText('2 offers from $60.00 · Refurbished'),
  ).toBeOnTheScreen();
});

test('a card opens its deal while offline', async () => {
  await createDeal({ title: 'Cached deal', coupon_code: 'QUIET20' });
  const { device } = launchApp();
  const card = await screen.findByText('Cached deal');
  act(() => device.connectivity.setOnline(false));

  fireEvent.press(card);

  expect(await screen.findByText('QUIET20')).toBeOnTheScreen();
});

test('a link to an unknown deal leads to the feed', async () => {
  launchApp({ path: '/app/deals/unknown' });

  fireEvent.press(await screen.findByRole('button', { name: 'Browse deals' }));

  expect(await screen.findByText('No deals right now')).toBeOnTheScreen();
});
