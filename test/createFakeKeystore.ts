import { createFakeKeyValueStorage } from '../dev/fakes/createFakeStorage';
import type { Keystore } from '../src/platform/keystore/Keystore';
import type { KeyValueStorage } from '../src/platform/storage/KeyValueStorage';

const TOKEN_KEY = 'sessionToken';

export function createFakeKeystore(
  storage: KeyValueStorage = createFakeKeyValueStorage(),
): Keystore {
  return {
    getToken: async () => storage.getString(TOKEN_KEY) ?? null,
    setToken: async token => storage.setString(TOKEN_KEY, token),
    removeToken: async () => storage.removeKey(TOKEN_KEY),
  };
}
