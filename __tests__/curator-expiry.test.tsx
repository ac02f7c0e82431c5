import { FlashList } from '@shopify/flash-list';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton } from './support/accounts';
import { launchApp } from './support/app';
import { createDeal } from './support/catalog';
import { launchAsCurator } from './support/curator';

async function expireLiveDeal() {
  await launchAsCurator('/app/account');
  await pressButton(/^Curator mode/);
  fireEvent.press(await screen.findByRole('radio', { name: 'Live' }));
  await pressButton('Expire');
  await pressButton('Expire deal');
  await screen.findByText('Deal expired');
}

test('check 11: a deal that a curator expires leaves the feed on refresh', async () => {
  await createDeal({ title: 'Slate 11 Tablet' });
  const { app: shopperApp } = launchApp();
  await shopperApp.findByText('Slate 11 Tablet');
  await expireLiveDeal();

  act(() =>
    shopperApp
      .UNSAFE_getByType(FlashList)
      .props.refreshControl.props.onRefresh(),
  );

  await waitFor(() =>
    expect(shopperApp.queryByText('Slate 11 Tablet')).not.toBeOnTheScreen(),
  );
});

test('check 11: the link of a deal that a curator expired shows "Expired"', async () => {
  const deal = await createDeal();
  await expireLiveDeal();

  launchApp({ path: `/app/deals/${deal.id}` });

  expect(await screen.findByText('Expired')).toBeOnTheScreen();
});
