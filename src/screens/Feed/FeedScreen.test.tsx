import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createDevice, launchApp } from '../../../__tests__/support/app';
import { createDeal, expireDeal } from '../../../__tests__/support/catalog';
import { startProxy } from '../../../__tests__/support/proxy';
import { DAY_MS, getEndOfDay, MINUTE_MS } from '../../libs/utils/time';

function getListProps() {
  return screen.UNSAFE_getByType(FlashList).props;
}

function getListedTitles() {
  return getListProps().data.map(deal => deal.title);
}

function returnToForeground(device) {
  act(() => device.lifecycle.setActive(false));
  act(() => device.lifecycle.setActive(true));
}

test('a category chip shows only its deals', async () => {
  await createDeal({ title: 'Laptop deal', category: 'laptops' });
  await createDeal({ title: 'TV deal', category: 'tvs' });
  launchApp();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'TVs' }));

  await waitFor(() => expect(getListedTitles()).toEqual(['TV deal']));
});

test('"Today only" shows the deals that end by midnight', async () => {
  const midnight = getEndOfDay(Date.now()).getTime();
  await createDeal({ title: 'Daily deal', expires_at: new Date(midnight) });
  await createDeal({
    title: 'Weekly deal',
    expires_at: new Date(midnight + DAY_MS),
  });
  launchApp();

  fireEvent.press(await screen.findByRole('checkbox', { name: 'Today only' }));

  await waitFor(() => expect(getListedTitles()).toEqual(['Daily deal']));
});

test('the first page has 20 cards', async () => {
  for (let index = 0; index < 21; index++) {
    await createDeal({ title: `Deal ${index}` });
  }
  const apiUrl = await startProxy(url =>
    url.includes('cursor') ? 503 : undefined,
  );

  launchApp({ device: createDevice({ apiUrl }) });

  await screen.findByText('Deal 20');
  expect(getListedTitles()).toHaveLength(20);
});

test('the second page has no repeat or gap after a deal is published', async () => {
  const titles = Array.from({ length: 22 }, (_, index) => `Deal ${index}`);
  for (const title of titles) {
    await createDeal({ title });
  }
  const apiUrl = await startProxy(async url => {
    if (url.includes('cursor')) {
      await createDeal({ title: 'Published between pages' });
    }
  });
  launchApp({ device: createDevice({ apiUrl }) });
  await screen.findByText('Deal 21');

  act(() => getListProps().onEndReached());

  await screen.findByText('You’re all caught up');
  expect(getListedTitles()).toEqual(titles.reverse());
});

test('a newer deal waits behind the "New deals" pill', async () => {
  await createDeal({ title: 'First deal' });
  const { device } = launchApp();
  await screen.findByText('First deal');
  await createDeal({ title: 'Second deal' });
  returnToForeground(device);
  const pill = await screen.findByRole('button', { name: 'New deals' });
  expect(screen.queryByText('Second deal')).toBeNull();

  fireEvent.press(pill);

  expect(await screen.findByText('Second deal')).toBeOnTheScreen();
  expect(screen.queryByText('New deals')).toBeNull();
});

test('pulling to refresh removes a deal that was expired', async () => {
  await createDeal({ title: 'Live deal' });
  const deal = await createDeal({ title: 'Ended deal' });
  launchApp();
  await screen.findByText('Ended deal');
  await expireDeal(deal.id);

  act(() => getListProps().refreshControl.props.onRefresh());

  await waitFor(() => expect(getListedTitles()).toEqual(['Live deal']));
});

test('a cached card leaves the feed when its expiry passes', async () => {
  await createDeal({ title: 'Live deal' });
  await createDeal({
    title: 'Short deal',
    expires_at: new Date(Date.now() + 5 * MINUTE_MS),
  });
  const { device } = launchApp();
  await screen.findByText('Short deal');
  act(() => device.connectivity.setOnline(false));

  device.clock.offsetMs = 6 * MINUTE_MS;
  returnToForeground(device);

  expect(getListedTitles()).toEqual(['Live deal']);
});

test('a failed refresh keeps the cards and warns that prices may be outdated', async () => {
  await createDeal({ title: 'Cached deal' });
  let status;
  launchApp({
    device: createDevice({ apiUrl: await startProxy(() => status) }),
  });
  await screen.findByText('Cached deal');
  status = 503;

  act(() => getListProps().refreshControl.props.onRefresh());

  expect(await screen.findByText('Prices may be outdated')).toBeOnTheScreen();
  expect(screen.getByText('Cached deal')).toBeOnTheScreen();
});

test('Retry loads the feed after a server error', async () => {
  await createDeal({ title: 'First deal' });
  let status: number | undefined = 500;
  launchApp({
    device: createDevice({ apiUrl: await startProxy(() => status) }),
  });
  await screen.findByText(/Something went wrong on our side/);
  status = undefined;

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByText('First deal')).toBeOnTheScreen();
});

test('an offline feed loads when the connection returns', async () => {
  await createDeal({ title: 'First deal' });
  const device = createDevice();
  device.connectivity.setOnline(false);
  launchApp({ device });
  await screen.findByText('You’re offline');

  act(() => device.connectivity.setOnline(true));

  expect(await screen.findByText('First deal')).toBeOnTheScreen();
});

test('an empty feed leads to Search', async () => {
  launchApp();

  fireEvent.press(
    await screen.findByRole('button', { name: 'Search products' }),
  );

  expect(await screen.findByText('Browse by category')).toBeOnTheScreen();
});
