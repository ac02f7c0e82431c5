import { act, screen, waitFor } from '@testing-library/react-native';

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
import { launchApp } from '../../../__tests__/support/app';
import { listMail, server } from '../../../__tests__/support/server';

const NEW_PASSWORD = 'battery staple';

async function openForm(buttonName, device?) {
  const launched = launchApp({ device, path: '/app/account' });
  await pressButton(buttonName);
  return launched;
}

async function submitRegistration(email, password) {
  await openForm('Create account');
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Create account');
}

async function requestResetCode() {
  await openForm('Sign in');
  await fillField('Email', EMAIL);
  await pressButton('Forgot password?');
  await pressButton('Send code');
}

async function submitReset(code) {
  await fillField('6-digit code', code);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Reset password');
}

async function submitPasswordChange(currentPassword) {
  const device = await createSignedInDevice(await createAccount());
  await openForm('Change password', device);
  await fillField('Current password', currentPassword);
  await fillField('New password', NEW_PASSWORD);
  await pressButton('Save password');
}

/** A field's message is also its accessibility hint. */
function expectFieldMessage(label, message) {
  return waitFor(() =>
    expect(screen.getByLabelText(label)).toHaveProp(
      'accessibilityHint',
      message,
    ),
  );
}

async function expectSignedIn() {
  expect(await screen.findByText('Sign out')).toBeOnTheScreen();
  expect(screen.getByText(EMAIL)).toBeOnTheScreen();
}

async function getLoginStatus(password) {
  return (await server.post('/auth/login', { email: EMAIL, password })).status;
}

describe('sign-up', () => {
  test('accepts an email with capitals and surrounding spaces', async () => {
    await submitRegistration(` ${EMAIL.toUpperCase()} `, PASSWORD);

    await expectSignedIn();
  });

  test.each([
    ['dana', PASSWORD, 'Email', 'Enter an email like name@example.com'],
    [EMAIL, '1234567', 'Password', 'Use at least 8 characters'],
    [EMAIL, 'x'.repeat(257), 'Password', 'Use at most 256 characters'],
  ])('explains invalid input %#', async (email, password, label, message) => {
    await submitRegistration(email, password);

    await expectFieldMessage(label, message);
  });

  test('reports a taken email beside its field', async () => {
    await createAccount();

    await submitRegistration(EMAIL, PASSWORD);

    await expectFieldMessage(
      'Email',
      'This email already has an account. Sign in instead.',
    );
  });
});

describe('sign-in', () => {
  test('returns to the screen that opened it', async () => {
    await createAccount();
    await openForm('Sign in');

    await submitLogin();

    await expectSignedIn();
  });

  test('keeps the input after a wrong password', async () => {
    await createAccount();
    await openForm('Sign in');

    await submitLogin(EMAIL, 'wrong password');

    await screen.findByText(/email and password don’t match/);
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('asks for a connection while offline', async () => {
    const { device } = await openForm('Sign in');
    act(() => device.connectivity.setOnline(false));

    await submitLogin();

    expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
  });

  test('passes the typed email on to sign-up', async () => {
    await openForm('Sign in');
    await fillField('Email', EMAIL);

    await pressButton('Create an account');

    await screen.findByText('Create your account');
    expect(screen.getByLabelText('Email')).toHaveDisplayValue(EMAIL);
  });

  test('reveals the password on request', async () => {
    await openForm('Sign in');

    await pressButton('Show password');

    expect(screen.getByLabelText('Password')).toHaveProp(
      'secureTextEntry',
      false,
    );
  });
});

describe('password reset', () => {
  test('accepts the emailed code typed with a space', async () => {
    await createAccount();
    await requestResetCode();
    const code = await readEmailedCode();

    await submitReset(`${code.slice(0, 3)} ${code.slice(3)}`);

    await expectSignedIn();
    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
  });

  test('reports a wrong code beside its field', async () => {
    await createAccount();
    await requestResetCode();
    const code = await readEmailedCode();

    await submitReset(code === '000000' ? '111111' : '000000');

    await expectFieldMessage(
      '6-digit code',
      'That code is wrong or has expired',
    );
  });

  test('sends a new code on request', async () => {
    await createAccount();
    await requestResetCode();

    await pressButton('Send a new code');

    await screen.findByText('We sent a new code');
    await waitFor(async () => expect(await listMail()).toHaveLength(2));
  });
});

describe('password change', () => {
  test('replaces the password and keeps the session', async () => {
    await submitPasswordChange(PASSWORD);

    await expectSignedIn();
    expect(await getLoginStatus(NEW_PASSWORD)).toBe(200);
  });

  test('reports a wrong current password beside its field', async () => {
    await submitPasswordChange('wrong password');

    await expectFieldMessage(
      'Current password',
      'That isn’t your current password',
    );
  });
});

test('a revoked session shows a toast that leads to sign-in', async () => {
  const account = await createAccount();
  const device = await createSignedInDevice(account);
  await server.put(
    '/account/password',
    { current_password: PASSWORD, new_password: NEW_PASSWORD },
    { headers: account.headers },
  );
  launchApp({ device });
  await screen.findByText('You’ve been signed out');

  await pressButton('Sign in');

  expect(await screen.findByText('Welcome back')).toBeOnTheScreen();
});
