import { waitFor } from '@testing-library/react-native';

import type { FakeAdapters } from '../../dev/fakes';
import type { AlertInput, AlertRecord } from '../../src/api';
import {
  createAccount,
  createSignedInDevice,
  readEmailedCode,
  type Account,
} from './accounts';
import { launchApp } from './app';
import { createProduct } from './catalog';
import { listMail, server } from './server';

/** Includes the start of the worker's process. */
const WORKER_TIMEOUT_MS = 90_000;
export const WORKER_TEST_TIMEOUT_MS = 2 * WORKER_TIMEOUT_MS;

/** Starts the real worker, which runs until the end of the test. */
export function startWorker() {
  return server.post('/harness/worker');
}

export function waitForWorker<Result>(check: () => Result) {
  return waitFor(check, { timeout: WORKER_TIMEOUT_MS, interval: 250 });
}

/** Creates a product at 320.00 and an account that is signed in on a device. */
export async function arrangeShopper(offerFields = {}) {
  const product = await createProduct({
    offers: [{ price_cents: 32_000, ...offerFields }],
  });
  const account = await createAccount();
  const device = await createSignedInDevice(account);
  return { product, account, device, path: `/app/products/${product.id}` };
}

export async function createAlerts(
  { headers }: Account,
  ...alerts: Partial<AlertInput>[]
) {
  const defaults = {
    target_price_cents: 30_000,
    channel: 'push',
    updated_at: new Date().toISOString(),
  };
  const items = alerts.map(alert => ({ ...defaults, ...alert }));
  await server.put('/alerts', { items }, { headers });
}

export async function listServerAlerts({
  headers,
}: Account): Promise<AlertRecord[]> {
  return (await server.get('/alerts', { headers })).data.items;
}

/** Waits until the server's alerts match `expected`. */
export function expectServerAlerts(
  account: Account,
  expected: Partial<AlertRecord>[],
) {
  return waitFor(async () =>
    expect(await listServerAlerts(account)).toMatchObject(expected),
  );
}

/** Confirms the address, which sends the test's first email, and turns on alert emails. */
export async function enableEmailAlerts({ headers }: Account) {
  await server.post('/account/email-confirmation/code', null, { headers });
  const code = await readEmailedCode();
  await server.post('/account/email-confirmation', { code }, { headers });
  await server.put(
    '/me/preferences',
    { email_alerts: true, updated_at: new Date().toISOString() },
    { headers },
  );
}

/** Returns the subjects of the emails other than confirmation codes. */
export async function listAlertSubjects(): Promise<string[]> {
  const subjects = (await listMail()).map(mail => mail.subject);
  return subjects.filter(subject => subject.includes('$'));
}

export function listShownTitles(device: FakeAdapters): string[] {
  return device.notifications.shownNotifications.map(({ title }) => title);
}

/** Launches the app and waits until the device is registered for push. */
export async function launchRegisteredApp(device: FakeAdapters, path?: string) {
  const { app } = launchApp({ device, path });
  await waitFor(async () =>
    expect(await device.storage.getItem('lowtag.push.position')).not.toBeNull(),
  );
  return app;
}
