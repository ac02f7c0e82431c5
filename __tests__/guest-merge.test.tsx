import { screen } from '@testing-library/react-native';
import { createAccount, pressButton, submitLogin } from './support/accounts';
import { launchApp } from './support/app';
import { createProduct } from './support/catalog';
import { createList, getServerLists } from './support/lists';

test.each([
  [2, 3],
  [3, 2],
])(
  'check 8: a guest quantity of %i and an account quantity of %i merge to 3',
  async (guestQuantity, accountQuantity) => {
    const { id } = await createProduct();
    const session = await createAccount();
    await createList({ session, items: [{ id, qty: accountQuantity }] });
    const { device } = await createList({
      items: [{ id, qty: guestQuantity }],
    });
    launchApp({ device, path: '/app/saved' });

    await pressButton('Sign in to sync');
    await submitLogin();
    await pressButton('Groceries, 1 item');

    expect(await screen.findByText('3')).toBeOnTheScreen();
    expect(await getServerLists(session)).toMatchObject([
      { items: [{ product_id: id, qty: 3 }] },
    ]);
  },
);
