import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../__tests__/support/accounts';
import {
  createProduct,
  createStore,
  writeOffer,
} from '../../../__tests__/support/catalog';
import {
  getJson,
  launchAsCurator,
  selectOption,
  setSwitch,
  updateRecord,
} from '../../../__tests__/support/curator';
import { createCoupon } from '../../../__tests__/support/local';
import { KNOWN_UPC } from '../../../__tests__/support/scanner';

describe('a live coupon', () => {
  beforeEach(async () => {
    await createCoupon((await createStore({ name: 'Voltmart' })).id);
    await launchAsCurator('/app/curator?section=coupons');
  });

  test('shows its edited code in the list', async () => {
    fireEvent.press(await screen.findByText('10% off any order'));
    await fillField('Code', 'SAVE15');

    await pressButton('Save');

    expect(await screen.findByText('SAVE15')).toBeOnTheScreen();
  });

  test('is featured for shoppers', async () => {
    await pressButton('Feature');

    await screen.findByRole('button', { name: 'Unfeature' });
    expect((await getJson('/coupons')).items).toMatchObject([
      { featured: true },
    ]);
  });

  test('is hidden from shoppers once expired', async () => {
    await pressButton('Expire');
    await pressButton('Expire coupon');

    await screen.findByText('No live coupons');
    expect((await getJson('/coupons')).items).toEqual([]);
  });
});

describe('the store form', () => {
  test('adds a store to the list', async () => {
    await launchAsCurator('/app/curator?section=stores');
    await pressButton('New store');
    await fillField('Name', 'Voltmart');
    await fillField('Website', 'voltmart.example');

    await pressButton('Save');

    expect(await screen.findByText('voltmart.example')).toBeOnTheScreen();
  });

  test("keeps another curator's new name", async () => {
    const { id } = await createStore({ name: 'Voltmart' });
    const { headers } = await launchAsCurator(`/app/curator/store-form/${id}`);
    await setSwitch('Price alerts', false);
    await updateRecord(`/curator/stores/${id}`, { name: 'ByteBarn' }, headers);

    await pressButton('Save');
    await pressButton('Back to the form');
    await pressButton('Save');

    await screen.findByText('Store saved');
    expect((await getJson('/stores')).items).toMatchObject([
      { name: 'ByteBarn', alerts_supported: false },
    ]);
  });
});

test('a new product opens its prices and is found by its code', async () => {
  await launchAsCurator('/app/curator?section=products');
  await pressButton('New product');
  await fillField('Title', 'Kettle');
  await fillField('UPC or EAN', KNOWN_UPC);

  await pressButton('Save');

  await screen.findByText('No prices yet');
  expect(await getJson(`/products/by-code/${KNOWN_UPC}`)).toMatchObject({
    title: 'Kettle',
  });
});

describe('the price form', () => {
  async function addPrice(productId: string, storeName: string) {
    await launchAsCurator(`/app/curator/products/${productId}`);
    await pressButton('New price');
    await pressButton(/^Store,/);
    await selectOption(storeName);
    await fillField('Price', '89');
    await fillField('Shipping', '5');
    await pressButton('Save');
  }

  test("adds another store's offer", async () => {
    const product = await createProduct();
    await createStore({ name: 'ByteBarn' });

    await addPrice(product.id, 'ByteBarn');

    await screen.findByText('$89.00');
    expect(await getJson(`/products/${product.id}`)).toMatchObject({
      lowest_price_cents: 9400,
    });
  });

  test('refuses a second offer of one store', async () => {
    const product = await createProduct();

    await addPrice(product.id, 'Voltmart');

    expect(
      await screen.findByText(/^This store already has a price/),
    ).toBeOnTheScreen();
  });

  test('shows the price that a feed wrote meanwhile', async () => {
    const product = await createProduct();
    await launchAsCurator(`/app/curator/products/${product.id}`);
    fireEvent.press(await screen.findByText('Voltmart'));
    await fillField('Price', '79.99');
    await writeOffer(product.id, { price_cents: 8999 });

    await pressButton('Save');

    expect(
      await screen.findByRole('radio', { name: '$89.99, Theirs' }),
    ).toBeOnTheScreen();
  });
});

test.each([
  ['Accept', 4900],
  ['Reject', 79_900],
])(
  '"%s" on a held price leaves a lowest price of %i cents',
  async (decision, expectedCents) => {
    const product = await createProduct({ offers: [{ price_cents: 79_900 }] });
    await writeOffer(product.id, { store: 'ByteBarn', price_cents: 4900 });
    await launchAsCurator('/app/curator?section=review');

    await pressButton(decision);
    await pressButton(`${decision} price`);

    await screen.findByText('No prices to review');
    expect(await getJson(`/products/${product.id}`)).toMatchObject({
      lowest_price_cents: expectedCents,
    });
  },
);

test('a new coupon is listed for shoppers', async () => {
  await createStore({ name: 'Voltmart' });
  await launchAsCurator('/app/curator/coupon-form');
  await pressButton(/^Store,/);
  await selectOption('Voltmart');
  await fillField('Description', '$25 off $250');
  await fillField('Code', 'DESK25');

  await pressButton('Save');

  await screen.findByText('Coupon saved');
  expect((await getJson('/coupons')).items).toMatchObject([{ code: 'DESK25' }]);
});

test('a corrected price becomes the lowest price', async () => {
  const product = await createProduct();
  await launchAsCurator(`/app/curator/products/${product.id}`);
  fireEvent.press(await screen.findByText('Voltmart'));
  await fillField('Price', '79.99');

  await pressButton('Save');

  await screen.findByText('$79.99');
  expect(await getJson(`/products/${product.id}`)).toMatchObject({
    lowest_price_cents: 7999,
  });
});

test('an edited product has its new title above its prices', async () => {
  const product = await createProduct();
  await launchAsCurator(`/app/curator/products/${product.id}`);
  await pressButton('Edit product');
  await fillField('Title', 'Kettle');

  await pressButton('Save');

  expect(
    await screen.findByRole('heading', { name: 'Kettle' }),
  ).toBeOnTheScreen();
});
