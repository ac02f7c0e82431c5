import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from '../../__tests__/support/accounts';
import { launchApp } from '../../__tests__/support/app';
import { createDeal, createProduct } from '../../__tests__/support/catalog';

// A small tablet, whose rotation crosses `breakpoints.railWidth`.
const PORTRAIT = { width: 744, height: 1133, scale: 2, fontScale: 1 };
const LANDSCAPE = { ...PORTRAIT, width: 1133, height: 744 };

function rotateToLandscape() {
  act(() => Dimensions.set({ window: LANDSCAPE }));
}

async function openStoreNotice() {
  const deal = await createDeal();
  Dimensions.set({ window: PORTRAIT });
  launchApp({ path: `/app/deals/${deal.id}` });
  await pressButton('Go to store');
  await screen.findByText('Continue to store');
}

test("a deal's sheet stays open after a rotation", async () => {
  await openStoreNotice();

  rotateToLandscape();

  expect(screen.getByText('Continue to store')).toBeOnTheScreen();
});

test('the two-pane layout applies once the sheet closes', async () => {
  await openStoreNotice();
  rotateToLandscape();

  await pressButton('Close');

  expect(
    await screen.findByRole('heading', { name: 'Deal' }),
  ).toBeOnTheScreen();
});

test("a product's sheet keeps its input after a rotation", async () => {
  const product = await createProduct({
    title: 'Norvik Air',
    offers: [{ store: 'Voltmart', price_cents: 50000 }],
  });
  Dimensions.set({ window: PORTRAIT });
  launchApp({ path: `/app/products/${product.id}` });
  await pressButton('Add to list');
  fireEvent.changeText(await screen.findByLabelText('List name'), 'Gifts');

  rotateToLandscape();

  expect(screen.getByLabelText('List name')).toHaveDisplayValue('Gifts');
});
