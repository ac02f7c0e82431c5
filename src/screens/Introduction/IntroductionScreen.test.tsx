import { act, fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { pressButton } from '../../../__tests__/support/accounts';
import { createDevice, launchApp } from '../../../__tests__/support/app';
import { createDeal } from '../../../__tests__/support/catalog';

const FIRST_TITLE = 'See the real lowest price';
const EMPTY_FEED_TITLE = 'No deals right now';

function launchNewInstallation(path?) {
  return launchApp({ device: createDevice({ isFirstLaunch: true }), path });
}

test('the last slide leads to the feed', async () => {
  launchNewInstallation();
  fireEvent.scroll(await screen.findByTestId('slides'), {
    nativeEvent: { contentOffset: { x: 2 * Dimensions.get('window').width } },
  });

  await pressButton('Start saving');

  expect(await screen.findByText(EMPTY_FEED_TITLE)).toBeOnTheScreen();
});

test('a skipped introduction does not return after a restart', async () => {
  const { app, device } = launchNewInstallation();
  await pressButton('Skip');
  app.unmount();

  launchApp({ device });

  expect(await screen.findByText(EMPTY_FEED_TITLE)).toBeOnTheScreen();
});

test('Back from a launch link leads to the feed', async () => {
  launchNewInstallation('/app/products/unknown');

  await pressButton('Back');

  expect(await screen.findByText(EMPTY_FEED_TITLE)).toBeOnTheScreen();
});

test('a launch link to a tab opens that tab', async () => {
  launchNewInstallation('/app/saved');

  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
});

test('a link that arrives during the introduction opens its screen', async () => {
  const deal = await createDeal({ note: 'A note' });
  const { device } = launchNewInstallation();
  await screen.findByText(FIRST_TITLE);

  act(() => device.incomingLinks.openLink(`lowtag://deals/${deal.id}`));

  expect(await screen.findByText('A note')).toBeOnTheScreen();
});
