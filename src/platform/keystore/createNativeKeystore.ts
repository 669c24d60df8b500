import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { Keystore } from './Keystore';

const SERVICE = 'app.rangeline.session';

export function createNativeKeystore(): Keystore {
  return {
    async getToken() {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    },
    async setToken(token) {
      const result = await setGenericPassword('session', token, {
        service: SERVICE,
        // Readable while the phone locks during a sync, and never part of a backup.
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      if (!result) {
        throw new Error(`The keystore refused the item of service ${SERVICE}`);
      }
    },
    async removeToken() {
      await resetGenericPassword({ service: SERVICE });
    },
  };
}
