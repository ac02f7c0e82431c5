import { createSignedInDevice, PASSWORD, type Account } from './accounts';
import { launchApp } from './app';
import { runCommand, server } from './server';

const CURATOR_EMAIL = 'morgan@staff.example';

async function createCurator(): Promise<Account> {
  await runCommand(['create-curator', CURATOR_EMAIL, '--password-stdin'], {
    stdin: PASSWORD,
  });
  const { data } = await server.post('/auth/login', {
    email: CURATOR_EMAIL,
    password: PASSWORD,
  });
  return { ...data, headers: { Authorization: `Bearer ${data.token}` } };
}

/** Launches the app at `path`, signed in as a new curator. */
export async function launchAsCurator(path: string) {
  const curator = await createCurator();
  const device = await createSignedInDevice(curator);
  launchApp({ device, path });
  return { device, headers: curator.headers };
}
