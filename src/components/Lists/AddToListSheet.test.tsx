import { screen } from '@testing-library/react-native';

import { fillField, pressButton } from '../../../__tests__/support/accounts';
import { launchApp } from '../../../__tests__/support/app';
import { createDeal, createProduct } from '../../../__tests__/support/catalog';
import { createList } from '../../../__tests__/support/lists';

test('a guest’s first item creates a list', async () => {
  const { id } = await createProduct();
  launchApp({ path: `/app/products/${id}` });

  await pressButton('Add to list');
  await pressButton('Create and add');
  await pressButton('View');

  expect(await screen.findByText('Shopping list')).toBeOnTheScreen();
  expect(screen.getByText('$100.00 at Voltmart')).toBeOnTheScreen();
});

test('a deal’s product can go on a new list beside existing ones', async () => {
  const deal = await createDeal({ product_id: (await createProduct()).id });
  const { device } = await createList();
  launchApp({ device, path: `/app/deals/${deal.id}` });
  await pressButton('Add to list');
  await pressButton('New list');
  await fillField('List name', 'Gifts');

  await pressButton('Create and add');

  expect(await screen.findByText('Added to Gifts')).toBeOnTheScreen();
});

test('a product that is on the list is marked and not added twice', async () => {
  const { id } = await createProduct();
  const { device } = await createList({ items: [{ id }] });
  launchApp({ device, path: `/app/products/${id}` });
  await pressButton('Add to list');

  await pressButton('Groceries, 1 item · On this list');

  expect(await screen.findByText('Already on Groceries')).toBeOnTheScreen();
});

test('a deal without a product disables "Add to list" with the reason', async () => {
  const deal = await createDeal();

  launchApp({ path: `/app/deals/${deal.id}` });

  expect(await screen.findByLabelText('Add to list')).toBeDisabled();
  expect(screen.getByText(/isn’t for one product/)).toBeOnTheScreen();
});
