import {
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import { createNativeKeystore } from '../createNativeKeystore';

jest.mock('react-native-keychain', () => ({
  ACCESSIBLE: {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
      'AccessibleAfterFirstUnlockThisDeviceOnly',
  },
  STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
  getGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
  resetGenericPassword: jest.fn(),
}));

const keystore = createNativeKeystore();

it('stores the token for this device only, without a biometric prompt', async () => {
  (setGenericPassword as jest.Mock).mockResolvedValue({});

  await keystore.setToken('token-1');

  expect(setGenericPassword).toHaveBeenCalledWith('session', 'token-1', {
    service: 'app.rangeline.session',
    accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('rejects when the library reports a failed write as false', async () => {
  (setGenericPassword as jest.Mock).mockResolvedValue(false);

  await expect(keystore.setToken('token-1')).rejects.toThrow(
    'The keystore refused',
  );
});

it.each([
  { credentials: { password: 'token-1' }, expectedToken: 'token-1' },
  { credentials: false, expectedToken: null },
])(
  'reads $credentials as $expectedToken',
  async ({ credentials, expectedToken }) => {
    (getGenericPassword as jest.Mock).mockResolvedValue(credentials);

    expect(await keystore.getToken()).toBe(expectedToken);
  },
);

it('removes only its own item', async () => {
  await keystore.removeToken();

  expect(resetGenericPassword).toHaveBeenCalledWith({
    service: 'app.rangeline.session',
  });
});
