import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen } from '@testing-library/react-native';

import { pressButton } from '../../../__tests__/support/accounts';
import { launchApp } from '../../../__tests__/support/app';
import { createProduct } from '../../../__tests__/support/catalog';
import { createList } from '../../../__tests__/support/lists';

const PAGE_SIZE = 20;

async function findItem(text) {
  const { device, path } = await createList();
  launchApp({ device, path });
  await pressButton('Find item');
  fireEvent.changeText(await screen.findByRole('searchbox'), text);
}

test('a tapped result is added to the list', async () => {
  await createProduct({ title: 'Mouse', offers: [{ price_cents: 2000 }] });
  await findItem('mouse');

  await pressButton(/^Mouse/);
  await screen.findByText('Added to Groceries');
  await pressButton('Back');

  expect(await screen.findByText('$20.00 at Voltmart')).toBeOnTheScreen();
});

test('the end of the results loads the next page', async () => {
  for (let index = 0; index <= PAGE_SIZE; index += 1) {
    await createProduct({ title: `Mouse ${index}`, offers: [] });
  }
  await findItem('mouse');

  fireEvent(await screen.findByTestId('found-items'), 'endReached');

  expect(
    await screen.findByText('That’s everything we found'),
  ).toBeOnTheScreen();
  expect(screen.UNSAFE_getByType(FlashList).props.data).toHaveLength(
    PAGE_SIZE + 1,
  );
});
