import { screen, waitFor } from '@testing-library/react-native';

import {
  createAccount,
  createSignedInDevice,
  fillField,
  pressButton,
  submitLogin,
} from '../../../__tests__/support/accounts';
import { launchApp } from '../../../__tests__/support/app';
import { createDeal, createStore } from '../../../__tests__/support/catalog';
import {
  createCurator,
  getJson,
  launchAsCurator,
} from '../../../__tests__/support/curator';
import { runCommand, server } from '../../../__tests__/support/server';
import type { FakeAdapters } from '../../../dev/fakes';

const DEAL_FEED = `<rss version="2.0"><channel><item>
  <title>Slate 11 Tablet $119.00 at Voltmart</title><link>https://voltmart.example/slate</link>
</item></channel></rss>`;

test('a shopper cannot open curator mode', async () => {
  await createDeal({ title: 'Feed deal' });
  const device = await createSignedInDevice(await createAccount());

  launchApp({ device, path: '/app/curator' });

  await screen.findByText('Feed deal');
  expect(screen.queryByText('Curator mode')).toBeNull();
});

test('a draft from a source is published with two taps', async () => {
  await createStore({
    name: 'Voltmart',
    website_url: 'https://voltmart.example',
  });
  await runCommand(['import-deals', 'feed.xml', '--source', 'Dealwire'], {
    files: { 'feed.xml': DEAL_FEED },
  });
  await launchAsCurator('/app/curator');

  await pressButton('Publish');
  await pressButton('Publish deal');

  await screen.findByText('No drafts waiting');
  expect((await getJson('/deals')).items).toMatchObject([
    { deal_price_cents: 11900 },
  ]);
});

describe('after the session ended during an edit', () => {
  async function endSessionAndSave(device: FakeAdapters) {
    const token = await device.tokenStorage.getToken();
    await server.post('/auth/logout', null, {
      headers: { Authorization: `Bearer ${token}` },
    });
    await pressButton('Save');
    await screen.findByText('You’ve been signed out. Your input is kept.');
    await pressButton('Sign in');
    await screen.findByText('Welcome back');
  }

  async function editDeal() {
    const { id } = await createDeal();
    const curator = await createCurator();
    const { device } = await launchAsCurator(
      `/app/curator/deal-form/${id}`,
      curator,
    );
    await fillField('Note for shoppers', 'Ends soon');
    await endSessionAndSave(device);
    return { dealId: id, email: curator.user.email };
  }

  test('the curator signs in and saves the input', async () => {
    const { dealId, email } = await editDeal();

    await submitLogin(email);
    await screen.findByDisplayValue('Ends soon');
    await pressButton('Save');

    await screen.findByText('Deal saved');
    expect(await getJson(`/deals/${dealId}`)).toMatchObject({
      note: 'Ends soon',
    });
  });

  test('a form under the open one keeps its input too', async () => {
    const curator = await createCurator();
    const { device } = await launchAsCurator('/app/curator/deal-form', curator);
    await fillField('Title', 'Kettle');
    await pressButton(/^Store,/);
    await pressButton('New store');
    await fillField('Name', 'Voltmart');
    await fillField('Website', 'voltmart.example');
    await endSessionAndSave(device);

    await submitLogin(curator.user.email);
    await screen.findByDisplayValue('Voltmart');
    await pressButton('Save');

    expect(await screen.findByDisplayValue('Kettle')).toBeOnTheScreen();
  });

  test('another account does not get the form', async () => {
    await createAccount();
    await editDeal();

    await submitLogin();

    await waitFor(() => expect(screen.queryByText('Welcome back')).toBeNull());
    expect(screen.queryByText('Edit deal')).toBeNull();
  });
});
