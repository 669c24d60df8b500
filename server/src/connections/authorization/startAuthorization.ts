import type { StartAuthorizationResponse } from '@rangeline/core';
import {
  buildAuthorizationUrl,
  calculatePKCECodeChallenge,
} from 'openid-client';
import type { ServerDependencies } from '../../dependencies';
import type { ProviderAdapter } from '../providers/ProviderAdapter';
import { getRedirectUri } from './callbackPage';
import { createOAuthClient } from './oauthClient';
import { createPendingAuthorization } from './pendingAuthorizations';
import { listRequestedScopes } from './scopes';

export async function startAuthorization(
  dependencies: ServerDependencies,
  accountId: string,
  provider: ProviderAdapter,
): Promise<StartAuthorizationResponse> {
  const { connectionSettings } = dependencies;
  const { state, codeVerifier } = await createPendingAuthorization(
    dependencies,
    { accountId, provider: provider.id },
  );
  const client = createOAuthClient(provider);
  const redirectUri = getRedirectUri(connectionSettings, provider.id);
  const authorizationUrl = buildAuthorizationUrl(client, {
    ...provider.oauth.authorizationParameters,
    redirect_uri: redirectUri,
    scope: listRequestedScopes(provider).join(' '),
    state,
    code_challenge: await calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  return { authorizationUrl: authorizationUrl.href, redirectUri };
}
