import * as Keychain from 'react-native-keychain';

import { tokenStorage } from './token-storage.adapter';

jest.mock('react-native-keychain', () => {
  const entries = new Map();
  return {
    ACCESSIBLE: { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'no-auth' },
    getGenericPassword: async ({ service }) => entries.get(service) ?? false,
    resetGenericPassword: async ({ service }) => entries.delete(service),
    setGenericPassword: jest.fn(async (username, password, { service }) => {
      entries.set(service, { username, password });
      return { service };
    }),
  };
});

test('a stored token is read back', async () => {
  await tokenStorage.setToken('token-1');

  expect(await tokenStorage.getToken()).toBe('token-1');
});

test('a removed token reads as null', async () => {
  await tokenStorage.setToken('token-1');

  await tokenStorage.removeToken();

  expect(await tokenStorage.getToken()).toBeNull();
});

test('the token is readable in the background, without biometrics', async () => {
  await tokenStorage.setToken('token-1');

  expect(Keychain.setGenericPassword.mock.lastCall[2]).toMatchObject({
    accessible: 'after-first-unlock',
    storage: 'no-auth',
  });
});

test('a write that the keychain refuses rejects', async () => {
  Keychain.setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStorage.setToken('token-1')).rejects.toThrow('keychain');
});
