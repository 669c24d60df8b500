import { NO_SUBSCRIPTION, type SignInResponse } from '@rangeline/core';
import { createStore, type StoreApi } from 'zustand';
import type { Keystore } from '../platform/keystore/Keystore';
import type { JsonStorage } from '../storage/jsonStorage';
import { accountStateSchema, type AccountState } from './accountState';

const ACCOUNT_STATE_KEY = 'account';

/** The stored account state and its token. It sends no request. */
export interface Session {
  store: StoreApi<AccountState>;
  updateState(changes: Partial<AccountState>): void;
  /** Null while signed out. */
  getToken(): Promise<string | null>;
  beginSession(credentials: SignInResponse): Promise<void>;
  endSession(): Promise<void>;
  /** Ends a session that is no longer valid, and keeps what signing in again needs. */
  expireSession(): Promise<void>;
  expireSubscription(): void;
  /** Removes a token without an account, and expires an account without a token. */
  reconcileKeystore(): Promise<void>;
}

export function createSession(
  storage: JsonStorage,
  keystore: Keystore,
): Session {
  const store = createStore(
    () =>
      storage.readValue(ACCOUNT_STATE_KEY, accountStateSchema) ??
      accountStateSchema.parse({}),
  );
  let cachedToken: string | null = null;

  function updateState(changes: Partial<AccountState>): void {
    storage.writeValue(ACCOUNT_STATE_KEY, { ...store.getState(), ...changes });
    store.setState(changes);
  }

  async function removeToken(): Promise<void> {
    cachedToken = null;
    await keystore.removeToken().catch(() => {
      // A token is never read without an account, and the next launch removes it.
    });
  }

  async function expireSession(): Promise<void> {
    const { account } = store.getState();
    if (account) {
      updateState({ account: null, expiredAccount: account });
      await removeToken();
    }
  }

  async function getToken(): Promise<string | null> {
    if (store.getState().account && cachedToken === null) {
      cachedToken = await keystore.getToken();
      // A device backup restores the account, but not the keystore.
      if (cachedToken === null) {
        await expireSession();
      }
    }
    return store.getState().account ? cachedToken : null;
  }

  return {
    store,
    updateState,
    getToken,
    expireSession,
    async beginSession({ token, account }) {
      await keystore.setToken(token);
      cachedToken = token;
      const { purchase, expiredAccount, subscription } = store.getState();
      const isSameAccount = expiredAccount?.userId === account.userId;
      updateState({
        account,
        expiredAccount: null,
        reportedTimeZone: null,
        subscription: isSameAccount ? subscription : NO_SUBSCRIPTION,
        purchase: purchase && { ...purchase, status: 'unverified' },
      });
    },
    async endSession() {
      updateState({
        account: null,
        expiredAccount: null,
        subscription: NO_SUBSCRIPTION,
      });
      await removeToken();
    },
    expireSubscription() {
      const { subscription } = store.getState();
      updateState({ subscription: { ...subscription, active: false } });
    },
    async reconcileKeystore() {
      if (!store.getState().account) {
        // The iOS Keychain outlives an uninstall.
        await removeToken();
        return;
      }
      await getToken().catch(() => {
        // The keystore is locked. The next request reads it again.
      });
    },
  };
}
