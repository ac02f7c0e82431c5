import { fireEvent, screen } from '@testing-library/react-native';

import {
  fillField,
  pressButton,
  submitLogin,
} from '../../../__tests__/support/accounts';
import {
  arrangeShopper,
  createAlerts,
  expectServerAlerts,
} from '../../../__tests__/support/alerts';
import { launchApp } from '../../../__tests__/support/app';
import { createProduct } from '../../../__tests__/support/catalog';
import { formatPriceInput } from '../../libs/utils/money';
import { DAY_MS } from '../../libs/utils/time';

const TARGET_LABEL = 'Alert me at or below';

async function openSheet(shopper?) {
  const { device, path, ...rest } = shopper ?? (await arrangeShopper());
  launchApp({ device, path });
  await pressButton('Alert me');
  return { device, ...rest };
}

test.each([
  ['$1,349.99', 134_999],
  ['.75', 75],
])('a target of %s is saved as %i cents', async (text, cents) => {
  const { account } = await openSheet();

  await fillField(TARGET_LABEL, text);
  await pressButton('Save alert');

  await expectServerAlerts(account, [{ target_price_cents: cents }]);
});

test.each([
  ['74 95', 'Enter a price like 49.99'],
  ['0', 'Enter a price above $0'],
  ['', 'Enter a price above $0'],
])('a target of "%s" gets a message', async (text, message) => {
  await openSheet();

  await fillField(TARGET_LABEL, text);
  await pressButton('Save alert');

  expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the suggested target is below the price, not only below the total', async () => {
  await openSheet(await arrangeShopper({ shipping_cents: 5000 }));

  expect(await screen.findByLabelText(TARGET_LABEL)).toHaveDisplayValue(
    formatPriceInput(30_400),
  );
});

test('"Any drop" with "New only" saves an alert without a target', async () => {
  const { account } = await openSheet();

  fireEvent.press(await screen.findByRole('radio', { name: 'Any drop' }));
  fireEvent(screen.getByLabelText('New only'), 'valueChange', true);
  await pressButton('Save alert');

  await expectServerAlerts(account, [
    { target_price_cents: null, new_only: true },
  ]);
});

test.each([
  ['320', 'The price is already at your target'],
  ['300', /^Reached once since /],
  ['200', 'Not reached so far'],
])('a target of %s is described from the history', async (text, expected) => {
  const shopper = await arrangeShopper();
  const offers = [33_000, 29_000, 32_000].map((price_cents, index) => ({
    price_cents,
    seen_at: new Date(Date.now() - (3 - index) * DAY_MS),
  }));
  const product = await createProduct({ title: 'Monitor', offers });
  await openSheet({ ...shopper, path: `/app/products/${product.id}` });

  await fillField(TARGET_LABEL, text);

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('permission is requested only when a push alert is saved', async () => {
  const { device } = await openSheet();
  await screen.findByLabelText(TARGET_LABEL);
  expect(device.permissions.shownPrompts).toEqual([]);

  await pressButton('Save alert');

  await screen.findByText('Alert saved');
  expect(device.permissions.shownPrompts).toEqual(['notifications']);
});

test('a refused permission keeps the alert and says that the device stays silent', async () => {
  const { account, device } = await openSheet();
  device.permissions.promptResults.notifications = 'blocked';

  await pressButton('Save alert');

  await screen.findByText('Saved, but notifications are off on this device');
  await expectServerAlerts(account, [{ channel: 'push' }]);
});

test('a guest signs in and then finds the sheet open', async () => {
  const { path } = await arrangeShopper();
  await openSheet({ path });

  await submitLogin();

  expect(await screen.findByLabelText(TARGET_LABEL)).toBeOnTheScreen();
});

test('closing the sheet with a typed target asks first', async () => {
  await openSheet();
  await fillField(TARGET_LABEL, '250');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('the 101st alert is refused with the limit', async () => {
  const shopper = await arrangeShopper();
  const alerts = [];
  for (let index = 0; index < 100; index += 1) {
    const { id } = await createProduct({ title: `Cable ${index}`, offers: [] });
    alerts.push({ product_id: id });
  }
  await createAlerts(shopper.account, ...alerts);

  await openSheet(shopper);

  await screen.findByText(/^You have 100 active alerts/);
  expect(screen.getByRole('button', { name: 'Save alert' })).toBeDisabled();
});
