import * as Keychain from 'react-native-keychain';

import type { TokenStorage } from '../types/adapters';

const service = 'app.lowtag.session';

export const tokenStorage: TokenStorage = {
  async getToken() {
    const credentials = await Keychain.getGenericPassword({ service });
    return credentials ? credentials.password : null;
  },

  async setToken(token) {
    const result = await Keychain.setGenericPassword('session', token, {
      service,
      // Background fetch reads the token while the phone is locked.
      accessible: Keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: Keychain.STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`The keychain did not store the token of ${service}.`);
    }
  },

  async removeToken() {
    await Keychain.resetGenericPassword({ service });
  },
};
