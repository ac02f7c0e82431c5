import type { KeyValueStorage, TokenStorage } from '../../src/types/adapters';

const TOKEN_KEY = 'fake-keychain.token';

export function createFakeStorage(): KeyValueStorage {
  const values = new Map<string, string>();
  return {
    getItem: async key => values.get(key) ?? null,
    async setItem(key, value) {
      values.set(key, value);
    },
    async removeItem(key) {
      values.delete(key);
    },
    getAllKeys: async () => [...values.keys()],
  };
}

export function createFakeTokenStorage(storage: KeyValueStorage): TokenStorage {
  return {
    getToken: () => storage.getItem(TOKEN_KEY),
    setToken: token => storage.setItem(TOKEN_KEY, token),
    removeToken: () => storage.removeItem(TOKEN_KEY),
  };
}
