import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createEventStream } from '../src/adapters/event-stream.adapter';
import { showPendingPushMessages } from '../src/services/push/push.service';
import { fillField, pressButton, readEmailedCode } from './support/accounts';
import {
  arrangeShopper,
  createAlerts,
  enableEmailAlerts,
  expectServerAlerts,
  launchRegisteredApp,
  listAlertSubjects,
  listShownTitles,
  startWorker,
  waitForWorker,
  WORKER_TEST_TIMEOUT_MS,
} from './support/alerts';
import { createDevice, launchApp } from './support/app';
import { createDeal, createProduct, writeOffer } from './support/catalog';
import { createList, waitUntilCached } from './support/lists';
import { server } from './support/server';

jest.setTimeout(WORKER_TEST_TIMEOUT_MS);

beforeEach(startWorker);

const FIRST_TITLE = 'Now $289.00: Slate 11 Tablet';

/** Fires an alert on another product. Its arrival proves that earlier changes were evaluated. */
async function fireSentinelAlert(account) {
  const { id } = await createProduct({
    title: 'Cable',
    offers: [{ price_cents: 1000 }],
  });
  await createAlerts(account, {
    product_id: id,
    target_price_cents: 900,
    channel: 'both',
  });
  await writeOffer(id, { price_cents: 900 });
  return 'Now $9.00: Cable';
}

/** Fires an alert while the app is closed, after a first run has registered the device. */
async function fireAlertWhileClosed(priceCents: number) {
  const shopper = await arrangeShopper();
  const { product, account, device } = shopper;
  await createAlerts(account, { product_id: product.id });
  (await launchRegisteredApp(device)).unmount();
  await writeOffer(product.id, { price_cents: priceCents });
  await waitForWorker(async () => {
    const { data } = await server.get('/notifications', account);
    expect(data.items).toHaveLength(1);
  });
  return shopper;
}

function expectEmailPreference(account, isEnabled: boolean) {
  return waitFor(async () => {
    const { data } = await server.get('/me/preferences', account);
    expect(data.email_alerts).toBe(isEnabled);
  });
}

test('check 7: a drop to 289.00 sends one push and one email, and a second drop sends nothing', async () => {
  const { product, account, device, path } = await arrangeShopper();
  Object.assign(device, { eventStream: createEventStream(fetch) });
  await launchRegisteredApp(device, path);
  await pressButton('Alert me');
  await fillField('Alert me at or below', '300.00');
  fireEvent.press(screen.getByRole('radio', { name: 'Push and email' }));
  await pressButton('Allow email and save');
  await fillField('6-digit code', await readEmailedCode());
  await pressButton('Turn on email alerts');
  await expectServerAlerts(account, [{ channel: 'both' }]);
  const expectDeliveries = (titles: string[]) =>
    waitForWorker(async () => {
      expect(listShownTitles(device)).toEqual(titles);
      expect(await listAlertSubjects()).toEqual(titles);
    });

  await writeOffer(product.id, { price_cents: 28_900 });
  await expectDeliveries([FIRST_TITLE]);

  await writeOffer(product.id, { price_cents: 27_000 });
  await expectDeliveries([FIRST_TITLE, await fireSentinelAlert(account)]);
});

test('a push fired at 180.00 and tapped at 220.00 opens the product from a cold start with both prices', async () => {
  const { product, device } = await fireAlertWhileClosed(18_000);
  await showPendingPushMessages(device);
  await writeOffer(product.id, { price_cents: 22_000 });
  const nextRun = createDevice({ storage: device.storage });
  nextRun.notifications.initialUrl =
    device.notifications.shownNotifications[0].url;

  launchApp({ device: nextRun });

  expect(
    await screen.findByText('It was $180.00. The lowest total is now $220.00.'),
  ).toBeOnTheScreen();
});

test('a message that a background run showed is not shown again by the next run', async () => {
  const { device } = await fireAlertWhileClosed(28_900);
  const nextRun = createDevice({ storage: device.storage });

  await showPendingPushMessages(device);
  await showPendingPushMessages(nextRun);

  expect(listShownTitles(device)).toEqual([FIRST_TITLE]);
  expect(listShownTitles(nextRun)).toEqual([]);
});

test('background fetch shows a message while the app is in the background', async () => {
  const { product, account, device } = await arrangeShopper();
  await createAlerts(account, { product_id: product.id });
  await launchRegisteredApp(device);
  act(() => device.lifecycle.setActive(false));

  await writeOffer(product.id, { price_cents: 28_900 });

  await waitForWorker(async () => {
    await device.backgroundFetch.task!();
    expect(listShownTitles(device)).toEqual([FIRST_TITLE]);
  });
});

test('a message whose delivery failed is shown after the next sync cycle', async () => {
  const { product, account, device } = await arrangeShopper();
  await createAlerts(account, { product_id: product.id });
  await launchRegisteredApp(device);
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
  jest
    .spyOn(device.notifications, 'showNotification')
    .mockRejectedValueOnce(new Error('The display call failed.'));

  await writeOffer(product.id, { price_cents: 28_900 });

  await waitForWorker(() =>
    expect(listShownTitles(device)).toEqual([FIRST_TITLE]),
  );
});

test('viewing the history shows the notification and clears the unread badge', async () => {
  const { device } = await fireAlertWhileClosed(28_900);
  launchApp({ device });

  await pressButton('Notifications, 1 unread');
  await screen.findByRole('button', { name: /^New, Now \$289.00/ });
  await pressButton('Back');

  expect(
    await screen.findByRole('button', { name: 'Notifications' }),
  ).toBeOnTheScreen();
});

test('a viewed history shows after an offline launch', async () => {
  const { device } = await fireAlertWhileClosed(28_900);
  const { app } = launchApp({ device, path: '/app/notifications' });
  await waitUntilCached(device, 'Now $289.00');
  app.unmount();
  device.connectivity.setOnline(false);

  launchApp({ device, path: '/app/notifications' });

  expect(await screen.findByText(/^Now \$289.00/)).toBeOnTheScreen();
});

test('email turned off offline stays off after a restart, so a drop sends only the push', async () => {
  const { product, account, device } = await arrangeShopper();
  await enableEmailAlerts(account);
  await createAlerts(account, { product_id: product.id, channel: 'both' });
  const app = await launchRegisteredApp(device, '/app/account');
  await screen.findByText(/^Sent to /);
  act(() => device.connectivity.setOnline(false));
  fireEvent(screen.getByLabelText('Email alerts'), 'valueChange', false);
  await screen.findByText('1 change to sync');
  app.unmount();
  const nextRun = createDevice({ storage: device.storage });
  launchApp({ device: nextRun, path: '/app/account' });
  await expectEmailPreference(account, false);

  await writeOffer(product.id, { price_cents: 28_900 });
  await waitForWorker(() =>
    expect(listShownTitles(nextRun)).toEqual([FIRST_TITLE]),
  );

  // An email of the first drop would precede this one in the outbox.
  fireEvent(await screen.findByLabelText('Email alerts'), 'valueChange', true);
  await expectEmailPreference(account, true);
  const sentinelTitle = await fireSentinelAlert(account);
  await waitForWorker(async () =>
    expect(await listAlertSubjects()).toEqual([sentinelTitle]),
  );
});

test('a watch started from a list notifies when the price falls below the price paid', async () => {
  const { product, account, device } = await arrangeShopper();
  const list = await createList({ items: [product], session: account, device });
  await launchRegisteredApp(device, list.path);
  fireEvent.press(await screen.findByRole('checkbox'));
  await pressButton('Watch');
  await pressButton('Watch the price');
  await expectServerAlerts(account, [{ paid_price_cents: 32_000 }]);

  await writeOffer(product.id, { price_cents: 27_000 });

  await waitForWorker(() =>
    expect(device.notifications.shownNotifications).toMatchObject([
      { body: 'Voltmart has it for $50.00 less than you paid.' },
    ]),
  );
});

test('a saved search with its switch on notifies about a new matching deal', async () => {
  const { account, device } = await arrangeShopper();
  const search = {
    id: randomUUID(),
    query: 'slate',
    filters: {},
    updated_at: new Date().toISOString(),
  };
  await server.put('/saved-searches', { items: [search] }, account);
  await launchRegisteredApp(device, '/app/saved?segment=searches');
  fireEvent(
    await screen.findByLabelText('Notify me of new deals for slate'),
    'valueChange',
    true,
  );
  await waitFor(async () => {
    const { data } = await server.get('/saved-searches', account);
    expect(data.items).toMatchObject([{ notify: true }]);
  });

  await createDeal();

  await waitForWorker(() =>
    expect(listShownTitles(device)).toEqual([
      'New deal at $119.00: Slate 11 Tablet',
    ]),
  );
});
