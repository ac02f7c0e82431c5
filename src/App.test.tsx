import { act, fireEvent, screen } from '@testing-library/react-native';

import { createDevice, launchApp } from '../__tests__/support/app';
import { createDeal } from '../__tests__/support/catalog';
import { darkColors } from './libs/theme';

async function createDarkDevice() {
  const device = createDevice();
  await device.storage.setItem(
    'lowtag.appearance',
    JSON.stringify({ version: 1, state: { appearance: 'dark' } }),
  );
  return device;
}

test('the splash screen is hidden once the first screen is shown', async () => {
  const { device } = launchApp();

  await screen.findByText('No deals right now');

  expect(device.splashScreen.isVisible).toBe(false);
});

test('a stored dark appearance overrides a light system', async () => {
  const device = await createDarkDevice();

  launchApp({ device });

  expect(await screen.findByText('No deals right now')).toHaveStyle({
    color: darkColors.text,
  });
});

test('the system’s dialogs follow a stored appearance', async () => {
  const { device } = launchApp({ device: await createDarkDevice() });

  await screen.findByText('No deals right now');

  expect(device.systemTheme.appearance).toBe('dark');
});

test('the app starts when stored data is unreadable', async () => {
  const device = createDevice();
  await device.storage.setItem('lowtag.recentSearches', '{');

  launchApp({ device });

  expect(await screen.findByText('No deals right now')).toBeOnTheScreen();
});

test('two instances share no state', async () => {
  await createDeal({ title: 'First deal' });
  const first = launchApp();
  const second = launchApp();
  await first.app.findByText('First deal');
  await second.app.findByText('First deal');

  act(() => first.device.connectivity.setOnline(false));

  expect(first.app.queryByText('Prices may be outdated')).not.toBeNull();
  expect(second.app.queryByText('Prices may be outdated')).toBeNull();
});

test('a custom-scheme link opens its screen while the app runs', async () => {
  const deal = await createDeal({ title: 'First deal', note: 'A note' });
  const { device } = launchApp();
  await screen.findByText('First deal');

  act(() => device.incomingLinks.openLink(`lowtag://deals/${deal.id}`));

  expect(await screen.findByText('A note')).toBeOnTheScreen();
});

test('Back from a screen that a link launched leads to the feed', async () => {
  launchApp({ path: '/app/products/unknown' });

  fireEvent.press(await screen.findByRole('button', { name: 'Back' }));

  expect(await screen.findByText('No deals right now')).toBeOnTheScreen();
});
