import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { launchApp } from '../../__tests__/support/app';

function setWindowSize(width: number, height: number) {
  Dimensions.set({ window: { width, height, scale: 2, fontScale: 1 } });
}

test('on a tablet, the side navigation leads from a pushed screen to a tab', async () => {
  setWindowSize(820, 1180);
  launchApp({ path: '/app/privacy' });
  await screen.findByText('No ads, no trackers');

  fireEvent.press(screen.getByRole('button', { name: 'Saved' }));

  expect(await screen.findByText('No lists yet')).toBeOnTheScreen();
});

test('a rotated phone has no side navigation', async () => {
  setWindowSize(844, 390);

  launchApp({ path: '/app/privacy' });

  await screen.findByText('No ads, no trackers');
  expect(screen.queryByRole('button', { name: 'Saved' })).toBeNull();
});
