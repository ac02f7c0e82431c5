import { screen, userEvent, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  createSignedInDevice,
} from '../../../__tests__/support/accounts';
import { launchApp } from '../../../__tests__/support/app';
import { createProduct, createStore } from '../../../__tests__/support/catalog';
import { createCoupon } from '../../../__tests__/support/local';

async function openCoupons(fields = {}) {
  await createCoupon((await createStore({ name: 'Voltmart' })).id, fields);
  return launchApp({ path: '/app/coupons' }).device;
}

const press = async (name: string | RegExp) =>
  userEvent.press(await screen.findByRole('button', { name }));

test('a store has one header for all its coupons', async () => {
  const store = await createStore({ name: 'Voltmart' });
  await createCoupon(store.id, { code: 'ONE' });
  await createCoupon(store.id, { code: 'TWO' });

  launchApp({ path: '/app/coupons' });

  expect(await screen.findAllByText(/^(ONE|TWO)$/)).toHaveLength(2);
  expect(screen.getAllByText('Voltmart')).toHaveLength(1);
});

test('tapping a code copies it and shows a toast', async () => {
  const device = await openCoupons();

  await press('Copy code SAVE10');

  expect(await screen.findByText('Code SAVE10 copied')).toBeOnTheScreen();
  expect(device.clipboard.text).toBe('SAVE10');
});

test('a search without a match says so', async () => {
  await openCoupons();
  await screen.findByText('SAVE10');

  await userEvent.paste(screen.getByLabelText('Store, offer or code'), 'shoes');

  expect(await screen.findByText('No matching coupons')).toBeOnTheScreen();
});

test.each([
  [
    'its printable_url',
    { printable_url: 'https://store.example/coupon.pdf' },
    { url: 'https://store.example/coupon.pdf' },
  ],
  [
    'our layout without one',
    { local: true },
    { html: expect.stringContaining('<svg') },
  ],
])('a coupon prints %s', async (_, fields, expectedJob) => {
  const device = await openCoupons(fields);
  await press(/^10% off any order/);

  await press('Print');

  await waitFor(() =>
    expect(device.printer.jobs).toEqual([
      { title: 'Voltmart coupon', ...expectedJob },
    ]),
  );
});

test('a failed print shows a message', async () => {
  const device = await openCoupons({ local: true });
  device.printer.printDocument = () => Promise.reject(new Error('No printer'));
  await press(/^10% off any order/);

  await press('Print');

  expect(await screen.findByText(/couldn’t be printed/)).toBeOnTheScreen();
});

test("Go to store opens the store's website with the code copied", async () => {
  const websiteUrl = 'https://voltmart.example/';
  const store = await createStore({
    name: 'Voltmart',
    website_url: websiteUrl,
  });
  await createCoupon(store.id);
  const { device } = launchApp({ path: '/app/coupons' });
  await press(/^10% off any order/);

  await press('Go to store');
  await press('Continue to store');

  await screen.findByLabelText('Reload');
  expect(device.storeBrowser.loadedUrls).toEqual([websiteUrl]);
  expect(device.clipboard.text).toBe('SAVE10');
});

test('a report that a code worked shows on its coupon', async () => {
  await createCoupon((await createStore({ name: 'Voltmart' })).id);
  const device = await createSignedInDevice(await createAccount());
  launchApp({ device, path: '/app/coupons' });

  await press('Code SAVE10 worked');

  expect(await screen.findByText('Worked just now')).toBeOnTheScreen();
});

test('a product lists the coupons of its stores', async () => {
  await createCoupon((await createStore({ name: 'Voltmart' })).id);
  const product = await createProduct();

  launchApp({ path: `/app/products/${product.id}` });

  expect(await screen.findByText('SAVE10')).toBeOnTheScreen();
});
