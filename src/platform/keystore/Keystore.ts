/** Holds the session token in the Keychain or the Android Keystore. */
export interface Keystore {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}
