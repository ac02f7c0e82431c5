import { replaceEqualDeep } from '@tanstack/react-query';
import { createStore, type StoreApi } from 'zustand';

import * as api from '../api';
import type { Client } from '../api/client';
import {
  installAuthentication,
  type SessionStorage,
} from '../services/session.service';
import type { SyncService } from '../services/sync/sync.service';

/** The actions that send a request reject with its error. */
export interface SessionState {
  /** Null for a guest. */
  user: api.UserResponse | null;
  /** Whether a 401, rather than the user, ended the last session. */
  hasExpired: boolean;
  restoreSession: () => Promise<void>;
  updateUser: (user: api.UserResponse) => Promise<void>;
  signUp: (body: api.SignupRequest) => Promise<void>;
  signIn: (body: api.LoginRequest) => Promise<void>;
  /** Works offline. Pending edits stay on the device for this user's next sign-in. */
  signOut: () => Promise<void>;
  deleteAccount: () => Promise<void>;
  changePassword: (body: api.PasswordChangeRequest) => Promise<void>;
  requestPasswordResetCode: (email: string) => Promise<void>;
  /** Also signs in. */
  resetPassword: (body: api.PasswordResetRequest) => Promise<void>;
  requestEmailConfirmationCode: () => Promise<void>;
  confirmEmail: (code: string) => Promise<void>;
}

export function createSessionStore(
  client: Client,
  sessionStorage: SessionStorage,
  sync: SyncService,
): StoreApi<SessionState> {
  let token: string | undefined;

  async function activateSession(session: api.SessionResponse | null) {
    token = session?.token;
    await sync.setAccount(
      session && { token: session.token, userId: session.user.id },
    );
    store.setState({ user: session?.user ?? null, hasExpired: false });
  }

  async function startSession({ data }: { data: api.SessionResponse }) {
    await sessionStorage.saveSession(data);
    await activateSession(data);
    await sync.synchronize();
  }

  async function endSession(reason: 'signOut' | 'expiry' | 'deletion') {
    const { user } = store.getState();
    const endedToken = token;
    if (!user || !endedToken) {
      return;
    }
    await activateSession(null);
    store.setState({ hasExpired: reason === 'expiry' });
    await sessionStorage.removeSession(endedToken);
    await sync.forgetAccount(user.id, reason === 'deletion');
  }

  const store = createStore<SessionState>()((set, get) => ({
    user: null,
    hasExpired: false,
    restoreSession: async () =>
      activateSession(await sessionStorage.loadSession()),
    async updateUser(receivedUser) {
      const { user } = get();
      const isCurrentUser = token && user?.id === receivedUser.id;
      if (isCurrentUser && replaceEqualDeep(user, receivedUser) !== user) {
        set({ user: receivedUser });
        await sessionStorage.saveUser(receivedUser);
      }
    },
    signUp: async body => startSession(await api.signUp({ client, body })),
    signIn: async body => startSession(await api.logIn({ client, body })),
    async signOut() {
      const headers = { Authorization: `Bearer ${token}` };
      await endSession('signOut');
      // If this fails, the server expires the session, whose token no longer exists anywhere.
      api.logOut({ client, headers }).catch(() => undefined);
    },
    async deleteAccount() {
      await api.deleteAccount({ client });
      await endSession('deletion');
    },
    async changePassword(body) {
      await api.changePassword({ client, body });
    },
    async requestPasswordResetCode(email) {
      await api.requestPasswordResetCode({ client, body: { email } });
    },
    resetPassword: async body =>
      startSession(await api.resetPassword({ client, body })),
    async requestEmailConfirmationCode() {
      await api.requestEmailConfirmationCode({ client });
    },
    async confirmEmail(code) {
      const { data } = await api.confirmEmail({ client, body: { code } });
      await get().updateUser(data);
    },
  }));

  installAuthentication(
    client,
    () => token,
    () => endSession('expiry'),
  );
  return store;
}
