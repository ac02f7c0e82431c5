import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../../__tests__/support/accounts';
import { createStore } from '../../../../__tests__/support/catalog';
import {
  createCurator,
  getJson,
  launchAsCurator,
  selectOption,
  setSwitch,
  updateRecord,
} from '../../../../__tests__/support/curator';
import { server } from '../../../../__tests__/support/server';

const DEMO_FEED_URL = 'https://dealwire.example/dealwire.xml';
/** Includes the worker's start and its dispatch interval. */
const WORKER_TIMEOUT = { timeout: 50_000 };

async function openSource(fields: object = {}) {
  const curator = await createCurator();
  const { data } = await server.post(
    '/curator/sources',
    { name: 'Dealwire', kind: 'deal_feed', url: DEMO_FEED_URL, ...fields },
    { headers: curator.headers },
  );
  const { device, headers } = await launchAsCurator(
    `/app/curator/sources/${data.id}`,
    curator,
  );
  return { device, headers, path: `/curator/sources/${data.id}` };
}

test('a store feed is saved with its store', async () => {
  const store = await createStore({ name: 'Voltmart' });
  const { headers } = await launchAsCurator('/app/curator/source-form');
  await fillField('Name', 'Voltmart catalog');
  await pressButton(/^Type,/);
  await selectOption(/^Store feed/);
  await pressButton(/^Store,/);
  await selectOption('Voltmart');

  await pressButton('Save');

  await screen.findByText('Uploaded files only');
  expect((await getJson('/curator/sources', headers)).items).toMatchObject([
    { kind: 'merchant_feed', store_id: store.id },
  ]);
});

test('turning the schedule off pauses the source', async () => {
  const { path, headers } = await openSource();

  await setSwitch('Run automatically', false);

  await screen.findByText('Paused');
  expect(await getJson(path, headers)).toMatchObject({ paused: true });
});

test('"Run now" imports a paused source and shows its counts', async () => {
  await openSource();
  await setSwitch('Run automatically', false);
  await screen.findByText('Paused');
  await server.post('/harness/worker');

  await pressButton('Run now');

  expect(
    await screen.findByRole('button', { name: /^6 new/ }, WORKER_TIMEOUT),
  ).toBeOnTheScreen();
});

test('an upload ends in a report with its rejected rows', async () => {
  const store = await createStore({ name: 'Voltmart' });
  const { device } = await openSource({
    kind: 'merchant_feed',
    store_id: store.id,
    url: null,
  });
  await server.post('/harness/worker');
  device.documentPicker.selectedFile = {
    name: 'offers.csv',
    mimeType: 'text/csv',
    base64: btoa('id,title,price\n1,Kettle,25.00\n2,Toaster,10 - 20\n'),
  };

  await pressButton('Upload a file');

  expect(
    await screen.findByText('Line 3', {}, WORKER_TIMEOUT),
  ).toBeOnTheScreen();
});

test('deleting a source returns to the home screen', async () => {
  const { headers } = await openSource();

  await pressButton('Delete source');
  await pressButton('Delete');

  await screen.findByText('No drafts waiting');
  expect((await getJson('/curator/sources', headers)).items).toEqual([]);
});

test("an edit keeps another curator's new schedule", async () => {
  const { path, headers } = await openSource();
  await pressButton('Edit source');
  await fillField('Name', 'Dealwire US');
  await updateRecord(path, { interval_minutes: 60 }, headers);

  await pressButton('Save');
  await pressButton('Back to the form');
  await pressButton('Save');

  await screen.findByText('Source saved');
  expect(await getJson(path, headers)).toMatchObject({
    name: 'Dealwire US',
    interval_minutes: 60,
  });
});

test("a store's switch turns its rechecks on", async () => {
  await createStore({ name: 'Voltmart' });
  const { headers } = await launchAsCurator('/app/curator?section=sources');
  await selectOption('Page rechecks');

  await setSwitch('Voltmart', true);

  await screen.findByText('0 pages');
  expect((await getJson('/curator/rechecks', headers)).items).toMatchObject([
    { enabled: true },
  ]);
});
