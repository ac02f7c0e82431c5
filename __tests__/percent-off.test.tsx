import { screen } from '@testing-library/react-native';
import { launchApp } from './support/app';
import { createDeal } from './support/catalog';

test.each([
  ['card', () => '/app/'],
  ['detail screen', id => `/app/deals/${id}`],
])(
  'check 5: the %s of a deal at 119.00, listed at 200.00, shows "41%% off" and Hot',
  async (_, getPath) => {
    const deal = await createDeal({
      list_price_cents: 20000,
      deal_price_cents: 11900,
    });

    launchApp({ path: getPath(deal.id) });

    expect(await screen.findByText('41% off')).toBeOnTheScreen();
    expect(screen.getByText('Hot')).toBeOnTheScreen();
  },
);
