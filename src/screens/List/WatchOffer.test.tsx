import { fireEvent, screen } from '@testing-library/react-native';

import {
  createAccount,
  fillField,
  pressButton,
  submitLogin,
} from '../../../__tests__/support/accounts';
import {
  arrangeShopper,
  createAlerts,
  expectServerAlerts,
  listServerAlerts,
} from '../../../__tests__/support/alerts';
import { launchApp } from '../../../__tests__/support/app';
import { createProduct } from '../../../__tests__/support/catalog';
import { createList, setOnline } from '../../../__tests__/support/lists';
import { formatPriceInput } from '../../libs/utils/money';
import { DAY_MS } from '../../libs/utils/time';

async function checkOffItems({
  hasAlert = false,
  otherItems = [] as {}[],
  shippingCents = 0,
}) {
  const { product, account, device } = await arrangeShopper({
    shipping_cents: shippingCents,
  });
  if (hasAlert) {
    await createAlerts(account, { product_id: product.id });
  }
  const items = [product, ...otherItems];
  const { path } = await createList({ items, session: account, device });
  launchApp({ device, path });
  const checkboxes = await screen.findAllByRole('checkbox');
  checkboxes.forEach(checkbox => fireEvent.press(checkbox));
  return { account, device };
}

test('a watch records the price paid and ends in 30 days', async () => {
  const { account } = await checkOffItems({});

  await pressButton('Watch');
  await fillField('Price you paid', '310');
  await pressButton('Watch the price');

  await expectServerAlerts(account, [
    { paid_price_cents: 31_000, target_price_cents: null },
  ]);
  const [{ ends_at }] = await listServerAlerts(account);
  expect((Date.parse(ends_at!) - Date.now()) / DAY_MS).toBeCloseTo(30, 1);
});

test('the suggested price paid excludes shipping, offline too', async () => {
  const { device } = await checkOffItems({ shippingCents: 999 });
  setOnline(device, false);

  await pressButton('Watch');

  expect(
    await screen.findByDisplayValue(formatPriceInput(32_000)),
  ).toBeOnTheScreen();
});

test('the picker starts a watch for the chosen item', async () => {
  const { account } = await checkOffItems({
    otherItems: [{ title: 'Cable', offers: [{ price_cents: 1000 }] }],
  });
  await screen.findByText('Bought 2 items? Watch their prices');
  await pressButton('Watch');

  fireEvent.press(await screen.findByLabelText('Cable'));
  await pressButton('Watch the price');

  await expectServerAlerts(account, [{ paid_price_cents: 1000 }]);
});

test('checking off several items makes one offer and opens nothing', async () => {
  await checkOffItems({ otherItems: [{ title: 'Cable' }, { title: 'Case' }] });

  await screen.findByText('Bought 3 items? Watch their prices');

  expect(screen.queryByText('Watch after buying')).toBeNull();
});

test.each([
  ['Replace it', { target_price_cents: null, paid_price_cents: 32_000 }],
  ['Keep my alert', { target_price_cents: 30_000, paid_price_cents: null }],
])('"%s" decides what happens to an existing alert', async (name, expected) => {
  const { account } = await checkOffItems({ hasAlert: true });
  await pressButton('Watch');
  await pressButton('Watch the price');

  await pressButton(name);

  await expectServerAlerts(account, [expected]);
});

test('a guest who signs in finds the sheet open on the merged list', async () => {
  const items = [await createProduct()];
  await createList({ name: 'Home', items, session: await createAccount() });
  launchApp(await createList({ items }));
  fireEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Watch');

  await submitLogin();

  expect(await screen.findByLabelText('Price you paid')).toBeOnTheScreen();
});
