import { fireEvent, screen } from '@testing-library/react-native';

import { createDevice, launchApp } from '../../../__tests__/support/app';
import { createProduct } from '../../../__tests__/support/catalog';
import { createLocalStore } from '../../../__tests__/support/local';
import {
  KNOWN_UPC,
  openScanner,
  scanCode,
} from '../../../__tests__/support/scanner';

const OFFERS = [
  { store: 'ByteBarn', price_cents: 5000, in_stock: false },
  { store: 'Renewed', price_cents: 6000, condition: 'refurbished' },
  { store: 'Voltmart', price_cents: 9000, shipping_cents: 1500 },
  { store: 'Office Hub', price_cents: 9400, shipping_cents: 500 },
];

async function scanProduct(offers, device = createDevice()) {
  await createProduct({ upc: KNOWN_UPC, offers });
  await scanCode(await openScanner(device), KNOWN_UPC);
}

async function checkShelfPrice(text, offers = OFFERS, device = createDevice()) {
  await scanProduct(offers, device);
  fireEvent.changeText(await screen.findByLabelText('Shelf price'), text);
  fireEvent.press(screen.getByLabelText('Check'));
}

test.each([
  ['$122', 'Save $23.00 at Office Hub'],
  ['99.00', 'Buy it here'],
  ['74 95', 'Enter a price like 49.99'],
  ['0', 'Enter a price like 49.99'],
])(
  'against a new, in-stock total of $99.00, %p shows %p',
  async (text, expected) => {
    await checkShelfPrice(text);

    expect(await screen.findByText(expected)).toBeOnTheScreen();
  },
);

test('without a new offer in stock there is no verdict', async () => {
  await scanProduct(OFFERS.slice(0, 2));

  expect(await screen.findByText('Nothing to compare with')).toBeOnTheScreen();
});

test('the cashier sees the total and the date of the cheaper offer', async () => {
  const seenAt = new Date(Date.now() - 86_400_000);
  await checkShelfPrice('122', [{ ...OFFERS[3], seen_at: seenAt }]);

  fireEvent.press(await screen.findByLabelText('Show the cashier'));

  await screen.findByText('Price match');
  const date = seenAt.toLocaleDateString('en-US', { dateStyle: 'medium' });
  expect(screen.getByText('$99.00')).toBeOnTheScreen();
  expect(screen.getByText(date, { exact: false })).toBeOnTheScreen();
});

describe('with local offers 3 and 30 miles away', () => {
  async function checkWithLocation(permission) {
    await createLocalStore('Near', 3);
    await createLocalStore('Far', 30);
    const device = createDevice();
    device.permissions.statuses.location = permission;
    const offers = [
      { store: 'Far', price_cents: 7000 },
      { store: 'Near', price_cents: 8000 },
      { store: 'Voltmart', price_cents: 9000 },
    ];
    await checkShelfPrice('100', offers, device);
  }

  test('the verdict names the cheapest offer within the radius', async () => {
    await checkWithLocation('granted');

    expect(await screen.findByText('Save $20.00 at Near')).toBeOnTheScreen();
    expect(screen.getByText(/in store, 2.8 mi away/)).toBeOnTheScreen();
  });

  test('without an area, only the online offer counts', async () => {
    await checkWithLocation('blocked');

    expect(
      await screen.findByText('Save $10.00 at Voltmart'),
    ).toBeOnTheScreen();
  });

  test("the cashier sees the nearby store's address", async () => {
    await checkWithLocation('granted');
    await screen.findByText('Save $20.00 at Near');

    fireEvent.press(screen.getByLabelText('Show the cashier'));

    expect(await screen.findByText('12 Main St, New York')).toBeOnTheScreen();
  });
});

test('a product opened from a link has no shelf price field', async () => {
  const product = await createProduct();
  launchApp({ path: `/app/products/${product.id}` });

  await screen.findByTestId('offer');

  expect(screen.queryByLabelText('Shelf price')).toBeNull();
});
