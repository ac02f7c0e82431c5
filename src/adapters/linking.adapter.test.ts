import { Linking, Platform } from 'react-native';

import { externalApps, incomingLinks } from './linking.adapter';

test('a launch without a link resolves to null', async () => {
  Linking.getInitialURL.mockResolvedValueOnce(undefined);

  expect(await incomingLinks.getInitialUrl()).toBeNull();
});

test('a launch from a link resolves to that link', async () => {
  Linking.getInitialURL.mockResolvedValueOnce('lowtag://deals/1');

  expect(await incomingLinks.getInitialUrl()).toBe('lowtag://deals/1');
});

test('a link opened while the app runs reaches the listener', () => {
  const listener = jest.fn();
  incomingLinks.subscribe(listener);

  Linking.addEventListener.mock.lastCall[1]({ url: 'lowtag://deals/1' });

  expect(listener).toHaveBeenCalledWith('lowtag://deals/1');
});

test("directions open the platform's maps app", async () => {
  await externalApps.openDirections({
    latitude: 40.75,
    longitude: -73.99,
    name: 'B&B (Midtown)',
  });

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?daddr=40.75,-73.99',
      android: 'geo:0,0?q=40.75,-73.99(B%26B%20Midtown)',
    }),
  );
});

test('a URL that no app handles rejects', async () => {
  Linking.openURL.mockRejectedValueOnce(new Error('No activity found'));

  await expect(externalApps.openUrl('mailto:a@l.example')).rejects.toThrow();
});
