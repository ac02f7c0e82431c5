import { act, screen, waitFor } from '@testing-library/react-native';

import { createFakePushGateway } from '../dev/fakes/push-gateway.fake';
import { pressButton } from './support/accounts';
import {
  arrangeShopper,
  launchRegisteredApp,
  listShownTitles,
} from './support/alerts';
import { createDevice, launchApp } from './support/app';

const MESSAGE = {
  id: '7c0c5b0e-3a51-4a53-9f0e-0d1f5a6b7c8d',
  sequence: 1,
  title: 'Now $320.00: Slate 11 Tablet',
  body: 'Down $10.00 at Voltmart.',
  path: '/app/',
};

function launchWithFakeGateway(device, path?: string) {
  const pushGateway = createFakePushGateway();
  const { app } = launchApp({ device: { ...device, pushGateway }, path });
  return waitFor(() => {
    expect(pushGateway.isRegistered).toBe(true);
    return { app, pushGateway };
  });
}

async function signOut() {
  await pressButton('Sign out');
  await screen.findByText('Signed out');
}

test('a restart registers the same token', async () => {
  const { device } = await arrangeShopper();
  const firstRun = await launchWithFakeGateway(device);
  firstRun.app.unmount();

  const { pushGateway } = await launchWithFakeGateway(
    createDevice({ storage: device.storage }),
  );

  expect(pushGateway.registrations).toEqual([
    {
      token: firstRun.pushGateway.registrations[0].token,
      platform: device.configuration.platform,
    },
  ]);
});

test('signing out unregisters the token and hides a late message', async () => {
  const { device } = await arrangeShopper();
  const { pushGateway } = await launchWithFakeGateway(device, '/app/account');

  await signOut();
  await pushGateway.replayMessage(MESSAGE);

  expect(pushGateway.isRegistered).toBe(false);
  expect(listShownTitles(device)).toEqual([]);
});

test('signing out removes the shown notifications', async () => {
  const { device } = await arrangeShopper();
  const { pushGateway } = await launchWithFakeGateway(device, '/app/account');
  await pushGateway.replayMessage(MESSAGE);
  expect(listShownTitles(device)).toEqual([MESSAGE.title]);

  await signOut();

  expect(listShownTitles(device)).toEqual([]);
});

test('signing out offline stops background fetch', async () => {
  const { device } = await arrangeShopper();
  await launchRegisteredApp(device, '/app/account');
  expect(device.backgroundFetch.task).not.toBeNull();
  act(() => device.connectivity.setOnline(false));

  await signOut();

  await waitFor(() => expect(device.backgroundFetch.task).toBeNull());
});

test('a launch without a network registers the device after reconnecting', async () => {
  const { device } = await arrangeShopper();
  device.connectivity.setOnline(false);
  const registration = launchRegisteredApp(device);
  await waitFor(() => expect(device.backgroundFetch.task).not.toBeNull());

  act(() => device.connectivity.setOnline(true));

  await expect(registration).resolves.toBeDefined();
});

test('a message arrives over the stream that sync already has open', async () => {
  const { device } = await arrangeShopper();
  await launchRegisteredApp(device);

  device.eventStream.emitEvent({
    type: 'notification',
    data: JSON.stringify(MESSAGE),
  });

  await waitFor(() => expect(listShownTitles(device)).toEqual([MESSAGE.title]));
  expect(device.eventStream.openStreams).toHaveLength(1);
});

test('tapping a notification while the app runs opens the product and confirms its price', async () => {
  const { device, path } = await arrangeShopper();
  const { pushGateway } = await launchWithFakeGateway(device);
  await screen.findByRole('button', { name: 'Notifications' });
  await pushGateway.replayMessage({
    ...MESSAGE,
    path: `${path}?notifiedPriceCents=32000`,
  });
  const { pressNotification, shownNotifications } = device.notifications;

  act(() => pressNotification(shownNotifications[0]));

  expect(
    await screen.findByText('Still $320.00 at Voltmart'),
  ).toBeOnTheScreen();
});
