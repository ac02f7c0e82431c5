import { screen } from '@testing-library/react-native';

import {
  createAccount,
  fillField,
  pressButton,
} from '../../../../__tests__/support/accounts';
import {
  createDeal,
  createProduct,
  createStore,
  writeOffer,
} from '../../../../__tests__/support/catalog';
import {
  createCurator,
  getJson,
  launchAsCurator,
  selectOption,
} from '../../../../__tests__/support/curator';
import { createLocalStore } from '../../../../__tests__/support/local';
import { server } from '../../../../__tests__/support/server';

const LINK_LABEL = 'Link to the store’s page';
const DEMO_UPC = '012345700019';
const OTHER_DEMO_UPC = '012345700026';

function getPageUrl(upc: string) {
  return `https://tickwell.example/products/${upc}`;
}

test('a featured deal gets the Hot badge', async () => {
  const { id } = await createDeal();
  await launchAsCurator('/app/curator');
  await selectOption('Live');

  await pressButton('Feature');

  await screen.findByRole('button', { name: 'Unfeature' });
  expect(await getJson(`/deals/${id}`)).toMatchObject({ hot: true });
});

test('a discarded draft leaves the list', async () => {
  const curator = await createCurator();
  await server.post(
    '/deals',
    { title: 'Kettle' },
    { headers: curator.headers },
  );
  await launchAsCurator('/app/curator', curator);

  await pressButton('Discard');
  await pressButton('Discard draft');

  expect(await screen.findByText('No drafts waiting')).toBeOnTheScreen();
});

test('a deal is published at the picked location', async () => {
  await createLocalStore('Office Hub', 1);
  await launchAsCurator('/app/curator/deal-form');
  await fillField('Title', 'Desk lamp');
  await fillField('Deal price', '19');
  await pressButton(/^Store,/);
  await selectOption('Office Hub');

  await pressButton(/^Location,/);
  await selectOption(/^Main/);
  await pressButton('Publish');

  await screen.findByText('Deal published');
  expect((await getJson('/deals?zip=10001')).items).toMatchObject([
    { local: true, location_id: expect.any(String) },
  ]);
});

describe('a deal whose store raised the price', () => {
  beforeEach(async () => {
    const product = await createProduct({ offers: [{ price_cents: 11_900 }] });
    const { id } = await createDeal({ product_id: product.id });
    await writeOffer(product.id, { price_cents: 14_900 });
    const curator = await createCurator();
    // An edit recalculates the flag without waiting for the worker.
    await server.patch(
      `/deals/${id}`,
      { version: 2 },
      { headers: curator.headers },
    );
    await launchAsCurator('/app/curator?section=review', curator);
    await selectOption(/^Changed/);
  });

  test("leaves the review queue at the store's new price", async () => {
    await pressButton('Update');
    await fillField('Deal price', '149');
    await pressButton('Save');

    expect(await screen.findByText('No changed deals')).toBeOnTheScreen();
  });

  test('loses its warning when the curator dismisses it', async () => {
    await pressButton('Dismiss');
    await pressButton('Dismiss warning');

    await screen.findByText('No changed deals');
    expect((await getJson('/deals')).items).toMatchObject([
      { price_changed: false },
    ]);
  });
});

test('a reported deal that the curator expires leaves the feed', async () => {
  const { id } = await createDeal();
  const { headers } = await createAccount();
  await server.post(`/deals/${id}/reports`, { kind: 'ended' }, { headers });
  await launchAsCurator('/app/curator?section=review');
  await selectOption(/^Reports/);

  await pressButton('Expire');
  await pressButton('Expire deal');

  await screen.findByText('No reports to review');
  expect((await getJson('/deals')).items).toEqual([]);
});

describe('a pasted product link', () => {
  async function pasteIntoBlankForm() {
    await launchAsCurator('/app/curator/deal-form');
    await fillField(LINK_LABEL, getPageUrl(DEMO_UPC));
    await screen.findByText('Filled in from the page');
  }

  test('fills a blank form with all that publishing needs', async () => {
    const store = await createStore({
      name: 'Tickwell',
      website_url: 'https://tickwell.example',
    });
    const product = await createProduct({ upc: DEMO_UPC });
    await pasteIntoBlankForm();

    await pressButton('Publish');

    await screen.findByText('Deal published');
    expect((await getJson('/deals')).items).toMatchObject([
      { store_id: store.id, product_id: product.id, url: getPageUrl(DEMO_UPC) },
    ]);
  });

  test('leaves a typed title alone', async () => {
    const { headers } = await launchAsCurator('/app/curator/deal-form');
    await fillField('Title', 'Kettle');

    await fillField(LINK_LABEL, getPageUrl(DEMO_UPC));

    expect(screen.getByRole('button', { name: 'Fill in' })).not.toBeBusy();
    await pressButton('Save draft');
    await screen.findByText('Draft saved');
    expect(
      (await getJson('/curator/deals?state=draft', headers)).items,
    ).toMatchObject([{ title: 'Kettle', deal_price_cents: null }]);
  });

  test("removes the previous page's product", async () => {
    await createProduct({ upc: DEMO_UPC });
    await pasteIntoBlankForm();
    await screen.findByRole('button', { name: 'Product, Slate 11 Tablet' });

    await fillField(LINK_LABEL, getPageUrl(OTHER_DEMO_UPC));
    await pressButton('Fill in');

    expect(
      await screen.findByRole('button', { name: 'Product, Search or scan' }),
    ).toBeOnTheScreen();
  });

  test('names the cause when the page is missing', async () => {
    await launchAsCurator('/app/curator/deal-form');

    await fillField(LINK_LABEL, getPageUrl('missing'));

    expect(
      await screen.findByText('The site answered with an error'),
    ).toBeOnTheScreen();
  });
});
