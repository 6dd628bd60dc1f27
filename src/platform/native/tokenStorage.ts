import type * as Keychain from 'react-native-keychain';

import type { KeyValueStorage, TokenStorage } from '../types';

export type KeychainLibrary = Pick<
  typeof Keychain,
  | 'ACCESSIBLE'
  | 'getGenericPassword'
  | 'resetGenericPassword'
  | 'setGenericPassword'
>;

const service = 'com.crewpin.app.session';
const INSTALLATION_KEY = 'has-launched';

export function createTokenStorage(
  keychain: KeychainLibrary,
  storage: KeyValueStorage,
): TokenStorage {
  async function clearToken(): Promise<void> {
    await keychain.resetGenericPassword({ service });
  }

  return {
    clearToken,
    async readToken() {
      // The iOS keychain survives an uninstall, and `storage` does not.
      if ((await storage.getItem(INSTALLATION_KEY)) === null) {
        await clearToken();
        await storage.setItem(INSTALLATION_KEY, 'true');
        return null;
      }
      const credentials = await keychain.getGenericPassword({ service });
      return credentials ? credentials.password : null;
    },
    async writeToken(token) {
      const result = await keychain.setGenericPassword('session', token, {
        accessible: keychain.ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        service,
      });
      if (!result) {
        throw new Error(`the keychain refused to store service ${service}`);
      }
    },
  };
}
