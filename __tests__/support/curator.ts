import { fireEvent, screen } from '@testing-library/react-native';
import { createSignedInDevice, PASSWORD, type Account } from './accounts';
import { launchApp } from './app';
import { runCommand, server } from './server';

const CURATOR_EMAIL = 'morgan@staff.example';

export async function createCurator(): Promise<Account> {
  await runCommand(['create-curator', CURATOR_EMAIL, '--password-stdin'], {
    stdin: PASSWORD,
  });
  const { data } = await server.post('/auth/login', {
    email: CURATOR_EMAIL,
    password: PASSWORD,
  });
  return { ...data, headers: { Authorization: `Bearer ${data.token}` } };
}

/** Launches the app at `path`, signed in as `account` or else as a new curator. */
export async function launchAsCurator(path: string, account?: Account) {
  const curator = account ?? (await createCurator());
  const device = await createSignedInDevice(curator);
  launchApp({ device, path });
  return { device, headers: curator.headers };
}

export async function selectOption(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function setSwitch(name: string, value: boolean) {
  fireEvent(await screen.findByRole('switch', { name }), 'valueChange', value);
}

export async function getJson(path: string, headers?: Account['headers']) {
  return (await server.get(path, { headers })).data;
}

/** Saves `changes` to the store, offer or source at `path`, as another device would. */
export async function updateRecord(
  path: string,
  changes: object,
  headers: Account['headers'],
) {
  const expected = await getJson(path, headers);
  await server.put(path, { ...expected, ...changes, expected }, { headers });
}
