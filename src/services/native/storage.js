import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';

const KEYCHAIN_SERVICE = 'app.stridehold.session';

/** @returns {import('../interfaces/storage').Storage} */
export function createStorage() {
  return createAsyncStorage('stridehold');
}

/** @returns {import('../interfaces/storage').SecureStorage} */
export function createSecureStorage() {
  return {
    async readSession() {
      const credentials = await getGenericPassword({ service: KEYCHAIN_SERVICE });
      return credentials ? JSON.parse(credentials.password) : null;
    },
    async writeSession(session) {
      await setGenericPassword('session', JSON.stringify(session), {
        service: KEYCHAIN_SERVICE,
        // Readable while the screen is locked, for uploads, and excluded from backups.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
    },
    async clearSession() {
      await resetGenericPassword({ service: KEYCHAIN_SERVICE });
    },
  };
}
