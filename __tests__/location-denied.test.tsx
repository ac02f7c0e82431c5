import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createDevice, launchApp } from './support/app';
import { createDealAt } from './support/local';

async function enterZipWithLocationDenied(zip: string) {
  const device = createDevice();
  device.permissions.statuses.location = 'blocked';
  launchApp({ device });
  // userEvent holds a press in real time, and a tab ignores one that lasts over 500 ms.
  fireEvent.press(await screen.findByLabelText('Local'));
  await screen.findByText('Enter your ZIP code');
  await userEvent.paste(screen.getByLabelText('ZIP code'), zip);
  await userEvent.press(screen.getByRole('button', { name: 'Show nearby' }));
}

test('check 10: with location denied, ZIP code 10001 lists the deals within 10 miles', async () => {
  for (const miles of [9, 11, 2]) {
    await createDealAt(miles);
  }

  await enterZipWithLocationDenied('10001');

  const titles = await screen.findAllByText(/^Deal at/);
  expect(titles.map(title => title.props.children)).toEqual([
    'Deal at 2 miles',
    'Deal at 9 miles',
  ]);
});

test.each([
  ['09001', /can’t place that ZIP code/],
  ['00000', /couldn’t find that ZIP code/],
  ['100', /5-digit ZIP code/],
])('ZIP code %s gets its message and no search', async (zip, message) => {
  await enterZipWithLocationDenied(zip);

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(screen.queryByText(`Near ${zip}`)).toBeNull();
});
