import { authorizationCodeGrant } from 'openid-client';
import type { ServerDependencies } from '../../dependencies';
import { createHttpError, type HttpError } from '../../http/HttpError';
import { ConnectionError } from '../ConnectionError';
import type { ProviderAdapter } from '../providers/ProviderAdapter';
import type { ProviderTokens } from '../tokens/tokenEncryption';
import { getRedirectUri } from './callbackPage';
import {
  createOAuthClient,
  readTokenResponse,
  throwConnectionError,
} from './oauthClient';
import type { PendingAuthorization } from './pendingAuthorizations';
import { listRequestedScopes, parseGrantedScopes } from './scopes';

export interface ProviderGrant {
  providerAccountId: string;
  grantedScopes: string[];
  tokens: ProviderTokens;
}

function convertToHttpError({ code, message }: ConnectionError): HttpError {
  const isUnavailable =
    code === 'provider_timeout' ||
    code === 'provider_unavailable' ||
    code === 'rate_limited';
  return isUnavailable
    ? createHttpError('provider_unavailable', message)
    : createHttpError('authorization_failed', message);
}

function validateCallbackUrl(
  { origin, pathname, searchParams }: URL,
  redirectUri: string,
): void {
  if (origin + pathname !== redirectUri) {
    throw createHttpError(
      'authorization_failed',
      `callbackUrl must start with ${redirectUri}`,
    );
  }
  if (searchParams.get('error') === 'access_denied') {
    throw createHttpError('authorization_denied', 'The user denied access');
  }
}

export async function exchangeCode(
  { connectionSettings, clock }: ServerDependencies,
  provider: ProviderAdapter,
  callbackUrl: URL,
  { state, codeVerifier }: PendingAuthorization,
): Promise<ProviderGrant> {
  validateCallbackUrl(
    callbackUrl,
    getRedirectUri(connectionSettings, provider.id),
  );
  try {
    const response = await authorizationCodeGrant(
      createOAuthClient(provider),
      callbackUrl,
      { expectedState: state, pkceCodeVerifier: codeVerifier },
    ).catch(throwConnectionError);
    const grantedScopes = parseGrantedScopes(
      response.scope,
      listRequestedScopes(provider),
    );
    if (!provider.streams.some(({ scope }) => grantedScopes.includes(scope))) {
      throw createHttpError(
        'authorization_denied',
        'The user granted no scope of a stream',
      );
    }
    return {
      grantedScopes,
      tokens: readTokenResponse(response, clock.getCurrentTime()),
      providerAccountId: await provider.fetchAccountId(response.access_token),
    };
  } catch (error) {
    throw error instanceof ConnectionError ? convertToHttpError(error) : error;
  }
}
