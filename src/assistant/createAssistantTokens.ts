import {
  assistantTokenSchema,
  createdTokenSchema,
  tokenListResponseSchema,
  type AssistantToken,
  type CreatedToken,
  type TokenRequest,
} from '@rangeline/core';
import { createStore, type StoreApi } from 'zustand';
import type { AccountServices } from '../account/createAccountServices';
import { classifyFailure, type RequestFailure } from '../api/requestFailure';

export interface TokenListState {
  /** The last known list; null before the account's first response. */
  tokens: AssistantToken[] | null;
  loadError: RequestFailure | null;
}

/** The account's assistant tokens. Actions reject with an `ApiError`. */
export interface AssistantTokens {
  store: StoreApi<TokenListState>;
  /** Never rejects: a failure sets `loadError` and keeps the last known list. */
  refreshTokens(): Promise<void>;
  /** Only the result has the plain token; the store never does. */
  createToken(request: TokenRequest): Promise<CreatedToken>;
  revokeToken(tokenId: string): Promise<void>;
}

export function createAssistantTokens({
  api,
  session,
}: AccountServices): AssistantTokens {
  const store = createStore<TokenListState>(() => ({
    tokens: null,
    loadError: null,
  }));
  let latestRequestId = 0;

  function publishTokens(tokens: AssistantToken[] | null): void {
    // Discards the responses in flight, which are older than `tokens`.
    latestRequestId += 1;
    store.setState({ tokens, loadError: null });
  }

  function getOtherTokens(tokenId: string): AssistantToken[] {
    return store.getState().tokens?.filter(({ id }) => id !== tokenId) ?? [];
  }

  session.store.subscribe((state, previousState) => {
    if (state.account?.userId !== previousState.account?.userId) {
      publishTokens(null);
    }
  });

  return {
    store,
    async refreshTokens() {
      latestRequestId += 1;
      const requestId = latestRequestId;
      const result = await api
        .requestJson({ method: 'GET', url: '/tokens' }, tokenListResponseSchema)
        .then(
          ({ tokens }) => ({ tokens, loadError: null }),
          error => ({ loadError: classifyFailure(error) }),
        );
      if (requestId === latestRequestId) {
        store.setState(result);
      }
    },
    async createToken(request) {
      const createdToken = await api.requestJson(
        { method: 'POST', url: '/tokens', data: request },
        createdTokenSchema,
      );
      const listedToken = assistantTokenSchema.parse(createdToken);
      publishTokens([listedToken, ...getOtherTokens(listedToken.id)]);
      return createdToken;
    },
    async revokeToken(tokenId) {
      await api.sendRequest({ method: 'DELETE', url: `/tokens/${tokenId}` });
      publishTokens(getOtherTokens(tokenId));
    },
  };
}
