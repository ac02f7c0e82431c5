import Geolocation from '@react-native-community/geolocation';

import { createLocation } from './location.adapter';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
}));

test('a position resolves to its latitude and longitude alone', async () => {
  Geolocation.getCurrentPosition.mockImplementation(onSuccess =>
    onSuccess({ coords: { latitude: 40.75, longitude: -73.99, altitude: 12 } }),
  );

  expect(await createLocation().getCurrentPosition()).toEqual({
    status: 'found',
    coordinates: { latitude: 40.75, longitude: -73.99 },
  });
});

test.each([
  [1, 'denied'],
  [2, 'unavailable'],
  [3, 'timeout'],
  [4, 'unavailable'],
])('error code %i resolves to %s', async (code, status) => {
  Geolocation.getCurrentPosition.mockImplementation((_onSuccess, onError) =>
    onError({ code }),
  );

  expect(await createLocation().getCurrentPosition()).toEqual({ status });
});

test('the library neither prompts nor uses Google Play services', () => {
  createLocation();

  expect(Geolocation.setRNConfiguration.mock.lastCall[0]).toMatchObject({
    skipPermissionRequests: true,
    locationProvider: 'android',
  });
});
