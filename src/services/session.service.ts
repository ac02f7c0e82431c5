import { isAxiosError } from 'axios';

import type { SessionResponse, UserResponse } from '../api';
import type { Client } from '../api/client';
import type { Adapters } from '../types/adapters';
import { getErrorCode } from './http.service';
import { createVersionedStorage } from './sync/versionedStorage';

const USER_NAME = 'user';

export interface SessionStorage {
  loadSession(): Promise<SessionResponse | null>;
  saveSession(session: SessionResponse): Promise<void>;
  saveUser(user: UserResponse): Promise<void>;
  removeSession(token: string): Promise<void>;
}

/** Keeps the token in the keychain and the user beside the other data, for an offline launch. */
export function createSessionStorage({
  storage,
  tokenStorage,
}: Pick<Adapters, 'storage' | 'tokenStorage'>): SessionStorage {
  const users = createVersionedStorage<UserResponse>(storage, 'session', {
    version: 1,
  });
  return {
    async loadSession() {
      // The iOS keychain outlives an uninstall, so a token alone is not a session.
      const user = await users.readValue(USER_NAME);
      // An unreadable keychain means guest mode. The queue waits for this user's next sign-in.
      const token = user && (await tokenStorage.getToken().catch(() => null));
      return user && token ? { token, user } : null;
    },
    async saveSession({ token, user }) {
      // In this order, an interruption never pairs a token with another account's user.
      await users.removeValue(USER_NAME);
      await tokenStorage.setToken(token);
      await users.writeValue(USER_NAME, user);
    },
    saveUser: user => users.writeValue(USER_NAME, user),
    async removeSession(token) {
      // Another browser tab may have stored a newer session.
      if ((await tokenStorage.getToken()) === token) {
        await users.removeValue(USER_NAME);
        await tokenStorage.removeToken();
      }
    },
  };
}

/** Sends the current token with each request, and reports when the server rejects that token. */
export function installAuthentication(
  client: Client,
  getToken: () => string | undefined,
  onTokenRejected: () => Promise<void>,
): void {
  const { interceptors } = client.instance;
  interceptors.request.use(config => {
    const token = getToken();
    if (token && !config.headers.has('Authorization')) {
      config.headers.set('Authorization', `Bearer ${token}`);
    }
    return config;
  });
  interceptors.response.use(undefined, async (error: unknown) => {
    if (
      isAxiosError(error) &&
      error.response?.status === 401 &&
      error.config?.headers.get('Authorization') === `Bearer ${getToken()}` &&
      getErrorCode(error) !== 'invalid_credentials'
    ) {
      await onTokenRejected();
    }
    throw error;
  });
}
