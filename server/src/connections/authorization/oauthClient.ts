import * as openid from 'openid-client';
import { ConnectionError } from '../ConnectionError';
import type { ProviderDefinition } from '../providers/ProviderAdapter';
import { sendProviderRequest } from '../providers/providerRequest';
import type { ProviderTokens } from '../tokens/tokenEncryption';

export function createOAuthClient(
  { oauth }: ProviderDefinition,
  timeoutMs?: number,
): openid.Configuration {
  const client = new openid.Configuration(
    {
      issuer: oauth.issuer,
      authorization_endpoint: oauth.authorizationUrl,
      token_endpoint: oauth.tokenUrl,
      revocation_endpoint: oauth.revocationUrl,
    },
    oauth.clientId,
    undefined,
    oauth.clientAuthentication === 'client_secret_post'
      ? openid.ClientSecretPost(oauth.clientSecret)
      : openid.ClientSecretBasic(oauth.clientSecret),
  );
  client[openid.customFetch] = (url, options) =>
    sendProviderRequest(url, options as RequestInit, timeoutMs);
  // The provider file accepts HTTP only on loopback.
  if (new URL(oauth.tokenUrl).protocol === 'http:') {
    openid.allowInsecureRequests(client);
  }
  return client;
}

export function readTokenResponse(
  response: openid.TokenEndpointResponse,
  now: Date,
): ProviderTokens {
  return {
    accessToken: response.access_token,
    refreshToken: response.refresh_token ?? null,
    expiresAtMs: response.expires_in
      ? now.getTime() + response.expires_in * 1000
      : null,
  };
}

function convertOAuthError(error: Error): ConnectionError {
  if (error.cause instanceof ConnectionError) {
    return error.cause;
  }
  if (error instanceof openid.ResponseBodyError) {
    return new ConnectionError(
      error.error === 'invalid_grant' ? 'access_revoked' : 'client_rejected',
      `The token endpoint responded with ${JSON.stringify(error.error.slice(0, 60))}`,
    );
  }
  if (error instanceof openid.WWWAuthenticateChallengeError) {
    return new ConnectionError(
      'client_rejected',
      'The token endpoint rejected the client credentials',
    );
  }
  return new ConnectionError(
    'invalid_response',
    `The OAuth response is invalid: ${error.message}`,
  );
}

/** Drops the cause, because openid-client attaches response bodies that can hold tokens. */
export function throwConnectionError(error: Error): never {
  throw convertOAuthError(error);
}
