import { fireEvent, screen } from '@testing-library/react-native';
import {
  createRecordedDevice,
  openScanner,
  submitCode,
} from './support/scanner';

test('check 3: a typed UPC with a bad check digit shows "Invalid code" without a request', async () => {
  const { device, requests } = await createRecordedDevice();
  await openScanner(device);

  fireEvent.press(screen.getByLabelText('Enter a code'));
  await submitCode('012345678906');

  expect(await screen.findByText('Invalid code')).toBeOnTheScreen();
  expect(requests.filter(url => /^\/(scans|products)/.test(url))).toEqual([]);
});
