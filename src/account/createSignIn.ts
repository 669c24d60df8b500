import { signInResponseSchema, type SignInResponse } from '@rangeline/core';
import { parseResponse, type ApiClient } from '../api/ApiClient';
import { sendHttpRequest } from '../api/sendHttpRequest';
import type { Platform } from '../platform/Platform';
import type { SyncEngine } from '../sync/createSyncEngine';
import type { Session } from './createSession';
import type { SubscriptionService } from './createSubscriptionService';
import { reportTimeZone } from './reportTimeZone';

export interface SignIn {
  requestCode(email: string): Promise<void>;
  /** The app stays signed out until the result is passed to `completeSignIn`. */
  verifyCode(email: string, code: string): Promise<SignInResponse>;
  /** Signs in, and queues the device's data for upload. */
  completeSignIn(credentials: SignInResponse): Promise<void>;
  /** Does nothing after `completeSignIn`. */
  cancelSignIn(credentials: SignInResponse): void;
  /** Keeps the device's data, and also works offline. */
  signOut(): Promise<void>;
}

interface SignInDependencies {
  platform: Platform;
  session: Session;
  api: ApiClient;
  subscription: SubscriptionService;
  sync: SyncEngine;
}

export function createSignIn({
  platform,
  session,
  api,
  subscription,
  sync,
}: SignInDependencies): SignIn {
  function revokeToken(token: string): void {
    sendHttpRequest(
      platform,
      { method: 'POST', url: '/auth/sign-out' },
      token,
    ).catch(() => {
      // The device keeps no copy of the token, and the server expires unused ones.
    });
  }

  return {
    async requestCode(email) {
      await sendHttpRequest(platform, {
        method: 'POST',
        url: '/auth/request',
        data: { email },
      });
    },
    async verifyCode(email, code) {
      const body = await sendHttpRequest(platform, {
        method: 'POST',
        url: '/auth/verify',
        data: { email, code },
      });
      return parseResponse(body, signInResponseSchema);
    },
    async completeSignIn(credentials) {
      // In this order, a kill cannot leave the new session with an earlier cursor.
      sync.prepareFirstSync();
      await session.beginSession(credentials);
      await Promise.all([
        subscription.refreshSubscription(),
        reportTimeZone({ platform, session, api }),
      ]);
    },
    cancelSignIn({ token }) {
      if (!session.store.getState().account) {
        revokeToken(token);
      }
    },
    async signOut() {
      const token = await session.getToken().catch(() => null);
      await session.endSession();
      if (token !== null) {
        revokeToken(token);
      }
    },
  };
}
