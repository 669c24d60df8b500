import {
  isCallbackUrl,
  type StartAuthorizationResponse,
} from '@rangeline/core';
import { useEffect, useRef, useState } from 'react';
import { getErrorCode } from '../../api/ApiError';
import { startAuthorization } from '../../connections/connectionsApi';
import type { Translations } from '../../i18n/en';
import { useServices } from '../../services/ServicesContext';

export type AuthorizationFailure =
  keyof Translations['authorization']['failures'];

export type AuthorizationState =
  | { phase: 'starting' | 'completing' | 'connected' }
  | ({ phase: 'consent' } & StartAuthorizationResponse)
  | { phase: 'failed'; failure: AuthorizationFailure };

const FAILURES_BY_ERROR_CODE: Record<string, AuthorizationFailure> = {
  authorization_denied: 'denied',
  authorization_expired: 'expired',
  offline: 'offline',
  provider_account_mismatch: 'otherAccount',
  provider_unavailable: 'unavailable',
  subscription_required: 'subscriptionEnded',
};

function createFailedState(error: unknown): AuthorizationState {
  const failure = FAILURES_BY_ERROR_CODE[getErrorCode(error)] ?? 'unknown';
  return { phase: 'failed', failure };
}

interface Authorization {
  state: AuthorizationState;
  handleNavigation(url: string): void;
  handleLoadError(): void;
  restartAuthorization(): void;
}

export function useAuthorization(providerId: string): Authorization {
  const { api, connections } = useServices();
  const [state, setState] = useState<AuthorizationState>({ phase: 'starting' });
  // The web view can emit more events before it unmounts, and a callback URL works only once.
  const isCallbackSent = useRef(false);

  useEffect(() => {
    if (state.phase === 'starting') {
      isCallbackSent.current = false;
      startAuthorization(api, providerId).then(
        response => setState({ phase: 'consent', ...response }),
        error => setState(createFailedState(error)),
      );
    }
  }, [api, providerId, state.phase]);

  function sendCallback(callbackUrl: string): void {
    isCallbackSent.current = true;
    setState({ phase: 'completing' });
    connections.completeAuthorization(providerId, callbackUrl).then(
      () => setState({ phase: 'connected' }),
      error => setState(createFailedState(error)),
    );
  }

  return {
    state,
    handleNavigation(url) {
      const isCallback =
        state.phase === 'consent' && isCallbackUrl(url, state.redirectUri);
      if (isCallback && !isCallbackSent.current) {
        sendCallback(url);
      }
    },
    handleLoadError() {
      if (!isCallbackSent.current) {
        setState({ phase: 'failed', failure: 'unavailable' });
      }
    },
    restartAuthorization: () => setState({ phase: 'starting' }),
  };
}
