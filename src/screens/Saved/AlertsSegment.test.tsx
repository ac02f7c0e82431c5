import { act, screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../__tests__/support/accounts';
import {
  arrangeShopper,
  createAlerts,
  expectServerAlerts,
} from '../../../__tests__/support/alerts';
import { createDevice, launchApp } from '../../../__tests__/support/app';
import { writeOffer } from '../../../__tests__/support/catalog';

const PATH = '/app/saved?segment=alerts';

async function openAlert({ inStock = true } = {}) {
  const { product, account, device } = await arrangeShopper();
  await createAlerts(account, { product_id: product.id });
  await writeOffer(product.id, { price_cents: 32_000, in_stock: inStock });
  const { app } = launchApp({ device, path: PATH });
  await screen.findByText('Active');
  return { app, account, device };
}

test('a row shows the current price, the target and the channel', async () => {
  await openAlert();

  expect(screen.getByText('$320.00')).toBeOnTheScreen();
  expect(screen.getByText('Target $300.00 · Push')).toBeOnTheScreen();
});

test('a row says that it is quiet while the product is out of stock', async () => {
  await openAlert({ inStock: false });

  expect(
    await screen.findByText('Quiet until it’s back in stock'),
  ).toBeOnTheScreen();
});

test('editing an alert changes its row', async () => {
  await openAlert();

  await pressButton(/^Edit the alert/);
  await fillField('Alert me at or below', '275');
  await pressButton('Save alert');

  expect(await screen.findByText('Target $275.00 · Push')).toBeOnTheScreen();
});

test('a pause made offline survives a restart and syncs on reconnection', async () => {
  const { app, account, device } = await openAlert();
  act(() => device.connectivity.setOnline(false));
  await pressButton(/^Pause the alert/);
  await screen.findByText('Paused');
  app.unmount();
  const nextRun = createDevice({ storage: device.storage });
  nextRun.connectivity.setOnline(false);

  launchApp({ device: nextRun, path: PATH });
  await screen.findByText('Paused');
  act(() => nextRun.connectivity.setOnline(true));

  await expectServerAlerts(account, [{ state: 'paused' }]);
});

test('Undo restores a deleted alert', async () => {
  const { account } = await openAlert();
  await pressButton(/^Delete the alert/);
  await expectServerAlerts(account, []);

  await pressButton('Undo');

  await expectServerAlerts(account, [{ target_price_cents: 30_000 }]);
});
