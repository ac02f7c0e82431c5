import NetInfo from '@react-native-community/netinfo';

import { createConnectivity } from './connectivity.adapter';

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s reports isOnline %s', (isConnected, expected) => {
  const listener = jest.fn();
  createConnectivity().subscribe(listener);

  NetInfo.addEventListener.mock.lastCall[0]({ isConnected });

  expect(listener).toHaveBeenLastCalledWith(expected);
});

test("the library's reachability requests are turned off", () => {
  createConnectivity();

  const [configuration] = NetInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});
