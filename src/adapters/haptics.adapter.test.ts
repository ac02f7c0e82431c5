import { notificationAsync, selectionAsync } from 'expo-haptics';

import { haptics } from './haptics.adapter';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

test.each(['success', 'error'])('%s plays its notification pattern', type => {
  haptics.playFeedback(type);

  expect(notificationAsync).toHaveBeenLastCalledWith(type);
});

test('selection plays the selection pattern', () => {
  haptics.playFeedback('selection');

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});
