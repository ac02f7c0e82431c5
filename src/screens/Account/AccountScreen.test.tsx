import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  createSignedInDevice,
  EMAIL,
  fillField,
  PASSWORD,
  pressButton,
  readEmailedCode,
  submitLogin,
} from '../../../__tests__/support/accounts';
import { createDevice, launchApp } from '../../../__tests__/support/app';
import { createDeal, createProduct } from '../../../__tests__/support/catalog';
import { listMail, server } from '../../../__tests__/support/server';
import { darkColors } from '../../libs/theme';

const GUEST_TITLE = 'Take your lists everywhere';

async function openAccount(device = createDevice()) {
  launchApp({ device });
  await pressButton('Account');
  return device;
}

async function openSignedInAccount() {
  const account = await createAccount();
  const device = await openAccount(await createSignedInDevice(account));
  return { account, device };
}

async function selectOption(rowName, optionName) {
  await pressButton(rowName);
  fireEvent.press(await screen.findByRole('checkbox', { name: optionName }));
  await pressButton('Done');
}

async function saveZip(text) {
  await pressButton(/^Home ZIP code/);
  await fillField('ZIP code', text);
  await pressButton('Save');
}

async function switchEmailAlerts(isEnabled) {
  const control = await screen.findByRole('switch', { name: 'Email alerts' });
  fireEvent(control, 'valueChange', isEnabled);
}

async function confirmEmail() {
  await fillField('6-digit code', await readEmailedCode());
  await pressButton('Turn on email alerts');
}

function expectServerPreferences({ headers }, expected) {
  return waitFor(async () =>
    expect(
      (await server.get('/me/preferences', { headers })).data,
    ).toMatchObject(expected),
  );
}

describe('preferred categories and stores', () => {
  test('two quick taps both reach the server', async () => {
    const { account } = await openSignedInAccount();
    await pressButton(/^Preferred categories/);

    fireEvent.press(screen.getByRole('checkbox', { name: 'TVs' }));
    fireEvent.press(screen.getByRole('checkbox', { name: 'Shoes' }));

    await expectServerPreferences(account, {
      preferred_categories: ['tvs', 'shoes'],
    });
  });

  test('"For you" shows the deals of either preference', async () => {
    await createDeal({ title: 'TV deal', category: 'tvs' });
    await createDeal({ title: 'Hub deal', store: 'Office Hub' });
    await createDeal({ title: 'Other deal' });
    await openAccount();
    await selectOption(/^Preferred categories/, 'TVs');
    await selectOption(/^Preferred stores/, 'Office Hub');
    await pressButton('Back');

    fireEvent.press(await screen.findByRole('checkbox', { name: 'For you' }));

    await screen.findByText('TV deal');
    expect(screen.getByText('Hub deal')).toBeOnTheScreen();
    expect(screen.queryByText('Other deal')).toBeNull();
  });

  test('only the offers of a preferred store are marked', async () => {
    const product = await createProduct({
      offers: [
        { store: 'Voltmart', price_cents: 100 },
        { store: 'Office Hub', price_cents: 200 },
      ],
    });
    const device = await openAccount();
    await selectOption(/^Preferred stores/, 'Office Hub');

    act(() => device.incomingLinks.openLink(`lowtag://products/${product.id}`));

    await screen.findByLabelText(/^Office Hub.*Preferred/);
    expect(screen.getAllByText('Preferred')).toHaveLength(1);
  });

  test('a new account keeps the preferences of the guest', async () => {
    await openAccount();
    await selectOption(/^Preferred categories/, 'TVs');
    await screen.findByText('1 chosen');

    await pressButton('Create account');
    await fillField('Email', EMAIL);
    await fillField('Password', PASSWORD);
    await pressButton('Create account');

    await screen.findByText('Sign out');
    expect(await screen.findByText('1 chosen')).toBeOnTheScreen();
  });
});

describe('home ZIP code', () => {
  test('a ZIP+4 code is saved as five digits', async () => {
    const { account } = await openSignedInAccount();

    await saveZip('10001-1234');

    await screen.findByText('Home set to New York, NY');
    await expectServerPreferences(account, { home_zip: '10001' });
  });

  test.each([
    ['1000', 'Enter a 5-digit ZIP code'],
    ['00000', 'We couldn’t find that ZIP code'],
    ['09001', /can’t place that ZIP code/],
  ])('%s is refused with its cause', async (text, message) => {
    await openAccount();

    await saveZip(text);

    expect(await screen.findByRole('alert')).toHaveTextContent(message);
  });

  test('is not lost without a question', async () => {
    await openAccount();
    await pressButton(/^Home ZIP code/);
    await fillField('ZIP code', '100');

    await pressButton('Close');

    expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
  });

  test('can be removed', async () => {
    await openAccount();
    await saveZip('10001');
    await pressButton('Home ZIP code, 10001');

    await pressButton('Remove');

    expect(await screen.findByText('Not set')).toBeOnTheScreen();
  });
});

describe('email alerts', () => {
  test('the first opt-in takes the emailed code', async () => {
    const { account } = await openSignedInAccount();

    await switchEmailAlerts(true);
    await confirmEmail();

    await expectServerPreferences(account, { email_alerts: true });
  });

  test('a later opt-in sends no code', async () => {
    await openSignedInAccount();
    await switchEmailAlerts(true);
    await confirmEmail();
    await screen.findByText(`Sent to ${EMAIL}`);
    await switchEmailAlerts(false);
    await screen.findByText('Off');

    await switchEmailAlerts(true);

    await screen.findByText(`Sent to ${EMAIL}`);
    expect(await listMail()).toHaveLength(1);
  });

  test('the opt-in of a guest continues after sign-in', async () => {
    await createAccount();
    await openAccount();
    await switchEmailAlerts(true);

    await submitLogin();

    expect(await screen.findByText('Confirm your email')).toBeOnTheScreen();
  });

  test('the opt-in of a guest is discarded with the sign-in form', async () => {
    await createAccount();
    await openAccount();
    await switchEmailAlerts(true);
    await screen.findByText('Welcome back');
    await pressButton('Back');

    await pressButton('Sign in');
    await submitLogin();

    await saveZip('10001');
    await screen.findByText('10001');
    expect(await listMail()).toEqual([]);
  });
});

describe('push permission', () => {
  test('"Turn on" shows the system prompt', async () => {
    const device = await openAccount();

    await pressButton('Turn on');

    await screen.findByText('On for this device');
    expect(device.permissions.shownPrompts).toEqual(['notifications']);
  });

  test('a refusal leads to the system settings', async () => {
    const device = await openAccount();
    device.permissions.promptResults.notifications = 'requestable';
    await pressButton('Turn on');

    await pressButton('Settings');

    expect(device.externalApps.settingsOpenCount).toBe(1);
  });

  test('a grant in the system settings shows on return', async () => {
    const device = createDevice();
    device.permissions.statuses.notifications = 'blocked';
    await openAccount(device);
    await screen.findByText('Settings');

    act(() => device.lifecycle.setActive(false));
    device.permissions.statuses.notifications = 'granted';
    act(() => device.lifecycle.setActive(true));

    expect(await screen.findByText('On for this device')).toBeOnTheScreen();
  });
});

test('the dark appearance applies at once', async () => {
  await openAccount();

  fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(screen.getByText(GUEST_TITLE)).toHaveStyle({ color: darkColors.text });
});

describe('ending the session', () => {
  test('sign-out returns to guest mode', async () => {
    const { device } = await openSignedInAccount();

    await pressButton('Sign out');

    await screen.findByText('Signed out');
    expect(await device.tokenStorage.getToken()).toBeNull();
  });

  test('sign-out asks first while an edit is pending', async () => {
    const { device } = await openSignedInAccount();
    act(() => device.connectivity.setOnline(false));
    await saveZip('10001');
    await screen.findByText('1 change to sync');

    await pressButton('Sign out');
    await pressButton('Sign out anyway');

    expect(await screen.findByText(GUEST_TITLE)).toBeOnTheScreen();
  });

  test('a confirmed deletion removes the account', async () => {
    const { account } = await openSignedInAccount();

    await pressButton('Delete account');
    await pressButton('Delete for good');

    await screen.findByText('Your account was deleted');
    await expect(
      server.get('/account', { headers: account.headers }),
    ).rejects.toThrow('401');
  });

  test('a failed deletion keeps the session', async () => {
    const { device } = await openSignedInAccount();
    act(() => device.connectivity.setOnline(false));

    await pressButton('Delete account');
    await pressButton('Delete for good');

    await screen.findByText(/Check your connection/);
    expect(await device.tokenStorage.getToken()).not.toBeNull();
  });
});
