import type {
  KeyValueStorage,
  TokenStorage,
  Unsubscribe,
} from '../../src/types/adapters';

const TOKEN_KEY = 'session-token';

/** All tabs share it. A write rejects when the origin's quota is exhausted. */
export const storage: KeyValueStorage = {
  getItem: async key => localStorage.getItem(key),
  setItem: async (key, value) => localStorage.setItem(key, value),
  removeItem: async key => localStorage.removeItem(key),
  getAllKeys: async () => Object.keys(localStorage),
};

/** Browsers have no keychain. The Content-Security-Policy keeps foreign scripts from the token. */
export const tokenStorage: TokenStorage = {
  getToken: () => storage.getItem(TOKEN_KEY),
  setToken: token => storage.setItem(TOKEN_KEY, token),
  removeToken: () => storage.removeItem(TOKEN_KEY),
};

/** Calls `listener` when another tab signs in or out. */
export function subscribeToSessionChanges(listener: () => void): Unsubscribe {
  const handleChange = ({ key }: StorageEvent) => {
    if (key === TOKEN_KEY) {
      listener();
    }
  };
  window.addEventListener('storage', handleChange);
  return () => window.removeEventListener('storage', handleChange);
}
