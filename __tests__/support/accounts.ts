import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeAdapterOptions, FakeAdapters } from '../../dev/fakes';
import type { SessionResponse } from '../../src/api';
import { createSessionStorage } from '../../src/services/session.service';
import { createDevice } from './app';
import { listMail, server } from './server';

export const EMAIL = 'dana@shoppers.example';
export const PASSWORD = 'correct horse';

export interface Account extends SessionResponse {
  /** Authenticates a direct call: `server.get('/lists', { headers })`. */
  headers: { Authorization: string };
}

async function startSession(path: string, email: string): Promise<Account> {
  const { data } = await server.post(path, { email, password: PASSWORD });
  return { ...data, headers: { Authorization: `Bearer ${data.token}` } };
}

export function createAccount(email = EMAIL): Promise<Account> {
  return startSession('/auth/signup', email);
}

/** Returns a device that holds a session of its own for `account`. */
export async function createSignedInDevice(
  account: Account,
  options?: FakeAdapterOptions,
): Promise<FakeAdapters> {
  const device = createDevice(options);
  await createSessionStorage(device).saveSession(
    await startSession('/auth/login', account.user.email),
  );
  return device;
}

export async function pressButton(name: string | RegExp) {
  const button = await screen.findByRole('button', { name });
  // The asynchronous `act` includes the updates that follow a fake adapter's promise.
  await act(async () => fireEvent.press(button));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** Fills in and submits the open sign-in form. */
export async function submitLogin(email = EMAIL, password = PASSWORD) {
  await fillField('Email', email);
  await fillField('Password', password);
  await pressButton('Sign in');
}

/** Waits for the test's `messageNumber`th email and returns its code. */
export function readEmailedCode(messageNumber = 1): Promise<string> {
  return waitFor(async () => {
    const { subject } = (await listMail())[messageNumber - 1];
    return subject.match(/\d{6}/)![0];
  });
}
