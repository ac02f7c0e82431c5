import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from './support/app';
import { createProduct } from './support/catalog';
import { scanCode } from './support/scanner';

test('check 2: scanning 012345678905 opens its product with the lowest total first', async () => {
  await createProduct({
    upc: '012345678905',
    offers: [
      { store: 'Voltmart', price_cents: 9000, shipping_cents: 1500 },
      { store: 'Office Hub', price_cents: 9900, shipping_cents: 0 },
    ],
  });
  const { device } = launchApp();

  fireEvent.press(await screen.findByLabelText('Scan a code'));
  await scanCode(device, '012345678905');

  const offers = await screen.findAllByTestId('offer');
  expect(offers.map(offer => offer.props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^Office Hub, \$99.00, Lowest/),
    expect.stringMatching(/^Voltmart, \$105.00/),
  ]);
});
