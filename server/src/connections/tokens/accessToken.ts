import { refreshTokenGrant } from 'openid-client';
import type { ServerDependencies } from '../../dependencies';
import {
  createOAuthClient,
  readTokenResponse,
  throwConnectionError,
} from '../authorization/oauthClient';
import { parseGrantedScopes } from '../authorization/scopes';
import { AccessTokenRejectedError, ConnectionError } from '../ConnectionError';
import type { ImportRun } from '../imports/ImportRun';
import { renewLease } from '../scheduling/lease';
import {
  decryptTokens,
  encryptTokens,
  type ProviderTokens,
} from './tokenEncryption';

const EXPIRY_MARGIN_MS = 30_000;

function needsRefresh(
  { refreshToken, expiresAtMs }: ProviderTokens,
  now: Date,
): boolean {
  return (
    refreshToken !== null &&
    expiresAtMs !== null &&
    expiresAtMs - EXPIRY_MARGIN_MS <= now.getTime()
  );
}

/**
 * A rotating refresh token works once. So only the holder of a fresh lease
 * refreshes, and it commits the new tokens before it uses them.
 */
async function refreshAccessToken(
  { database, clock, connectionSettings }: ServerDependencies,
  run: ImportRun,
  refreshToken: string,
): Promise<string> {
  await renewLease(database, run.lease, clock.getCurrentTime());
  const response = await refreshTokenGrant(
    createOAuthClient(run.provider),
    refreshToken,
  ).catch(throwConnectionError);

  const now = clock.getCurrentTime();
  const tokens = readTokenResponse(response, now);
  const update = {
    encryptedTokens: await encryptTokens(
      { ...tokens, refreshToken: tokens.refreshToken ?? refreshToken },
      connectionSettings.encryptionKey,
    ),
    grantedScopes: parseGrantedScopes(
      response.scope,
      run.connection.grantedScopes,
    ),
  };
  await renewLease(database, run.lease, now, update);
  run.connection = { ...run.connection, ...update };
  return tokens.accessToken;
}

/** Calls `sendRequest` with a valid access token, refreshing it at most once. */
export async function sendWithAccessToken<Result>(
  dependencies: ServerDependencies,
  run: ImportRun,
  sendRequest: (accessToken: string) => Promise<Result>,
): Promise<Result> {
  const { clock, connectionSettings } = dependencies;
  const tokens = await decryptTokens(
    run.connection.encryptedTokens,
    connectionSettings.encryptionKey,
  );
  if (!needsRefresh(tokens, clock.getCurrentTime())) {
    try {
      return await sendRequest(tokens.accessToken);
    } catch (error) {
      if (!(error instanceof AccessTokenRejectedError)) {
        throw error;
      }
    }
  }
  if (tokens.refreshToken === null) {
    throw new ConnectionError(
      'access_revoked',
      'The provider rejected the access token and issued no refresh token',
    );
  }
  return sendRequest(
    await refreshAccessToken(dependencies, run, tokens.refreshToken),
  );
}
