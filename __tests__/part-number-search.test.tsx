import { fireEvent, screen } from '@testing-library/react-native';
import { launchApp } from './support/app';
import { createProduct } from './support/catalog';

test('check 4: searching "ab1234" returns the product with part number "AB-12 34"', async () => {
  await createProduct({ title: 'Norvik travel dock', part_number: 'AB-12 34' });
  await createProduct({ title: 'Pavo charger', part_number: 'CD-56 78' });
  launchApp();

  fireEvent.press(await screen.findByLabelText('Search'));
  fireEvent.changeText(await screen.findByRole('searchbox'), 'ab1234');

  expect(await screen.findByText('Norvik travel dock')).toBeOnTheScreen();
  expect(screen.queryByText('Pavo charger')).toBeNull();
});
