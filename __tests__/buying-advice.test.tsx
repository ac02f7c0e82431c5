import { fireEvent, screen } from '@testing-library/react-native';

import { DAY_MS } from '../src/libs/utils/time';
import {
  createAccount,
  createSignedInDevice,
  pressButton,
  submitLogin,
} from './support/accounts';
import { launchApp } from './support/app';
import { createDeal, createProduct, writeOffer } from './support/catalog';
import { launchAsCurator } from './support/curator';
import { server } from './support/server';

function createPastOffer(store: string, priceCents: number, daysAgo: number) {
  const seenAt = new Date(Date.now() - daysAgo * DAY_MS);
  return { store, price_cents: priceCents, seen_at: seenAt };
}

async function createRatedDeal(fields = {}) {
  const product = await createProduct({
    offers: [
      createPastOffer('Office Hub', 18900, 20.5),
      createPastOffer('Voltmart', 17900, 19),
    ],
  });
  const deal = await createDeal({ product_id: product.id, ...fields });
  return {
    productId: product.id,
    dealId: deal.id,
    path: `/app/deals/${deal.id}`,
  };
}

async function createDealWithOneEarlierPrice() {
  const product = await createProduct({
    offers: [createPastOffer('Voltmart', 17900, 20.5)],
  });
  return createDeal({ product_id: product.id });
}

async function openQueueWithEndedReport() {
  const { dealId } = await createRatedDeal();
  const { headers } = await createAccount();
  await server.post(`/deals/${dealId}/reports`, { kind: 'ended' }, { headers });
  await launchAsCurator('/app/curator?section=review');
  fireEvent.press(await screen.findByRole('radio', { name: /^Reports/ }));
}

test('a feed card shows the rating of its price', async () => {
  await createRatedDeal();

  launchApp();

  expect(await screen.findByText('20-day low')).toBeOnTheScreen();
});

test('a card that is rated from one earlier price claims no low', async () => {
  await createDealWithOneEarlierPrice();

  launchApp();

  expect(await screen.findByText('Price drop')).toBeOnTheScreen();
});

test('a single earlier price is not called usual', async () => {
  const deal = await createDealWithOneEarlierPrice();

  launchApp({ path: `/app/deals/${deal.id}` });

  expect(
    await screen.findByText('$60 below the earlier $179'),
  ).toBeOnTheScreen();
});

test('the rating opens its explanation', async () => {
  launchApp({ path: (await createRatedDeal()).path });

  await pressButton(/\$60 below its usual \$179/);

  expect(await screen.findByText('20 of the last 90')).toBeOnTheScreen();
});

test('a product without history gets no rating', async () => {
  const product = await createProduct();

  launchApp({ path: `/app/products/${product.id}` });

  expect(await screen.findByText('Not enough history yet')).toBeOnTheScreen();
});

test('a refurbished deal says that it is not rated', async () => {
  const { path } = await createRatedDeal({ condition: 'refurbished' });

  launchApp({ path });

  expect(
    await screen.findByText('Refurbished prices aren’t rated'),
  ).toBeOnTheScreen();
});

test('the deal check names a cheaper store', async () => {
  const { productId, path } = await createRatedDeal();
  await writeOffer(productId, { store: 'ByteBarn', price_cents: 11000 });

  launchApp({ path });

  expect(
    await screen.findByText('$9.00 cheaper at ByteBarn'),
  ).toBeOnTheScreen();
});

test('the curator’s form shows the deal check', async () => {
  const { productId, dealId } = await createRatedDeal();
  await writeOffer(productId, { store: 'ByteBarn', price_cents: 11000 });

  await launchAsCurator(`/app/curator/deal-form/${dealId}`);

  expect(
    await screen.findByText('$9.00 cheaper at ByteBarn'),
  ).toBeOnTheScreen();
});

test('a guest’s report is sent after signing in', async () => {
  await createAccount();
  launchApp({ path: (await createRatedDeal({ coupon_code: 'TEN' })).path });

  await pressButton('Code TEN worked');
  await submitLogin();

  expect(await screen.findByText('Worked just now')).toBeOnTheScreen();
});

test('a deal that the shopper reported as ended says so', async () => {
  const device = await createSignedInDevice(await createAccount());
  launchApp({ device, path: (await createRatedDeal()).path });

  await pressButton('Report that this deal has ended');
  await pressButton('Report as ended');

  expect(await screen.findByText(/Thanks for letting/)).toBeOnTheScreen();
  expect(screen.getByText(/You reported this deal/)).toBeOnTheScreen();
});

test('a report appears in the curators’ queue', async () => {
  await openQueueWithEndedReport();

  expect(await screen.findByText('1 says it ended')).toBeOnTheScreen();
});

test('dismissing the reports empties the queue', async () => {
  await openQueueWithEndedReport();

  await pressButton(/^Dismiss the reports/);

  expect(await screen.findByText('No reports to review')).toBeOnTheScreen();
});
