import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  request,
  requestNotifications,
} from 'react-native-permissions';

import { permissions } from './permissions.adapter';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);

test.each([
  ['granted', 'granted'],
  ['limited', 'granted'],
  ['denied', 'requestable'],
  ['blocked', 'blocked'],
  ['unavailable', 'unavailable'],
])("the library's status %s maps to %s", async (status, expected) => {
  check.mockResolvedValueOnce(status);

  expect(await permissions.getStatus('camera')).toBe(expected);
});

test('location asks for foreground access only', async () => {
  await permissions.requestPermission('location');

  expect(request).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'ios.permission.LOCATION_WHEN_IN_USE',
      android: 'android.permission.ACCESS_COARSE_LOCATION',
    }),
  );
});

test('the notification status comes from its own check', async () => {
  checkNotifications.mockResolvedValueOnce({ status: 'denied' });

  expect(await permissions.getStatus('notifications')).toBe('requestable');
});

test('a refused notification request resolves to blocked', async () => {
  requestNotifications.mockResolvedValueOnce({ status: 'blocked' });

  expect(await permissions.requestPermission('notifications')).toBe('blocked');
});
