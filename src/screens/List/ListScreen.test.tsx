import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { pressButton } from '../../../__tests__/support/accounts';
import { createDevice, launchApp } from '../../../__tests__/support/app';
import { createProduct, writeOffer } from '../../../__tests__/support/catalog';
import { createList } from '../../../__tests__/support/lists';
import { startProxy } from '../../../__tests__/support/proxy';
import { launchDevice } from '../../../__tests__/sync/device';
import { MAX_ITEM_COUNT } from '../../stores/lists.actions';
import { SwipeToRemove } from './SwipeToRemove';

const CABLE = { title: 'USB cable', offers: [{ price_cents: 500 }] };
const MOUSE = { title: 'Mouse', offers: [{ price_cents: 2000 }] };

async function openList(items) {
  const { device, path } = await createList({ items });
  launchApp({ device, path });
  await screen.findByText('Groceries');
  return device;
}

/** The catalog lacks these products, so the list keeps its stored summaries. */
async function openFullList() {
  const stores = await launchDevice();
  const listId = await stores.createList('Groceries');
  for (let index = 0; index < MAX_ITEM_COUNT; index += 1) {
    const id = stores.adapters.idGenerator.generateId();
    await stores.addItem(listId, {
      id,
      title: `Item ${index}`,
      lowest_price_cents: 100,
    });
  }
  launchApp({ device: stores.adapters, path: `/app/lists/${listId}` });
  await screen.findByText(/^500 items have no price/);
}

/** The plan's store rows can repeat the total, which comes first. */
async function findTotal(text) {
  return (await screen.findAllByText(text))[0];
}

function getRowProps() {
  return screen.UNSAFE_getAllByType(SwipeToRemove).map(row => row.props);
}

test('an item shows its current lowest total and that offer’s store', async () => {
  const { id } = await createProduct({
    offers: [{ price_cents: 9000, shipping_cents: 1500 }],
  });
  const { device, path } = await createList({ items: [{ id }] });
  await writeOffer(id, { store: 'Office Hub', price_cents: 9900 });

  launchApp({ device, path });

  expect(await screen.findByText('$99.00 at Office Hub')).toBeOnTheScreen();
});

test('the total multiplies each price by its quantity', async () => {
  await openList([{ ...CABLE, qty: 2 }, MOUSE]);

  await pressButton('Increase quantity of USB cable');

  expect(await findTotal('$35.00')).toBeOnTheScreen();
});

test('two taps before the first is stored both raise the quantity', async () => {
  await openList([CABLE]);
  const button = await screen.findByLabelText('Increase quantity of USB cable');

  fireEvent.press(button);
  fireEvent.press(button);

  expect(await screen.findByText('3')).toBeOnTheScreen();
});

test('the total names the items that have no price', async () => {
  await openList([CABLE, { title: 'Sold out', offers: [] }]);

  expect(await findTotal('$5.00')).toBeOnTheScreen();
  expect(screen.getByText(/1 item has no price/)).toBeOnTheScreen();
});

test('the quantity stops at 1 and at 99', async () => {
  await openList([CABLE, { ...MOUSE, qty: 99 }]);

  expect(
    await screen.findByLabelText('Decrease quantity of USB cable'),
  ).toBeDisabled();
  expect(screen.getByLabelText('Increase quantity of Mouse')).toBeDisabled();
});

test('checking an item plays a haptic and takes it out of the total', async () => {
  const device = await openList([CABLE, MOUSE]);

  fireEvent.press(await screen.findByLabelText('Check off Mouse'));

  expect(await findTotal('$5.00')).toBeOnTheScreen();
  expect(device.haptics.playedFeedback).toEqual(['selection']);
});

test('Undo restores a swiped item with its quantity', async () => {
  await openList([{ ...CABLE, qty: 7 }]);
  await screen.findByText('USB cable');
  await act(() => screen.UNSAFE_getByType(Swipeable).props.onSwipeableOpen());
  await screen.findByText('Nothing on this list yet');

  await pressButton('Undo');

  expect(await findTotal('$35.00')).toBeOnTheScreen();
});

test('"Remove items" removes an item without a swipe', async () => {
  await openList([CABLE, MOUSE]);
  await pressButton('Options for Groceries');
  await pressButton('Remove items');

  await pressButton('Remove Mouse');

  expect(await findTotal('$5.00')).toBeOnTheScreen();
  expect(screen.queryByText('Mouse')).toBeNull();
});

test('an edit that cannot be stored is reported and not shown as done', async () => {
  const device = await openList([CABLE]);
  jest
    .spyOn(device.storage, 'setItem')
    .mockRejectedValue(new Error('Disk full'));

  fireEvent.press(await screen.findByLabelText('Check off USB cable'));

  expect(await screen.findByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox')).not.toBeChecked();
});

test('deleting the list returns to the previous screen', async () => {
  const { device } = await createList();
  launchApp({ device, path: '/app/saved' });
  await pressButton('Groceries, 0 items');
  await screen.findByText('Nothing on this list yet');
  await pressButton('Options for Groceries');
  await pressButton('Delete list');

  await pressButton('Delete');

  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
});

test('the banner of a failed price request disappears once a retry succeeds', async () => {
  const { device, path } = await createList({ items: [CABLE] });
  let status = 503;
  const apiUrl = await startProxy(url =>
    url === '/products/summaries' ? status : undefined,
  );
  launchApp({
    device: createDevice({ apiUrl, storage: device.storage }),
    path,
  });
  await screen.findByText('Prices may be outdated');

  status = undefined;

  await waitFor(() =>
    expect(screen.queryByText('Prices may be outdated')).not.toBeOnTheScreen(),
  );
});

test('a link to an unknown list leads to the lists', async () => {
  launchApp({ path: '/app/lists/unknown' });

  await pressButton('Show my lists');

  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
});

test('checking one of 500 items re-renders one of the few mounted rows', async () => {
  await openFullList();
  await waitFor(() => expect(getRowProps().length).toBeGreaterThan(8));
  const previousProps = getRowProps();

  fireEvent.press(screen.getAllByRole('checkbox')[0]);
  await screen.findByText(/^499 items have no price/);

  const renderedRows = getRowProps()
    .slice(0, previousProps.length)
    .filter(props => !previousProps.includes(props));
  expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(500);
  expect(previousProps.length).toBeLessThan(30);
  expect(renderedRows).toHaveLength(1);
});
