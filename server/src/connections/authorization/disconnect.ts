import { tokenRevocation } from 'openid-client';
import type { DatabaseTransaction } from '../../database/database';
import type { ServerDependencies } from '../../dependencies';
import { createNotFoundError } from '../connectionQueries';
import { findProvider } from '../providers/providerLookup';
import type { ConnectionRow } from '../tables';
import { decryptTokens } from '../tokens/tokenEncryption';
import { createOAuthClient, throwConnectionError } from './oauthClient';

// Short, so that a stalled provider cannot make the app's own request time out.
const REVOCATION_TIMEOUT_MS = 5000;

/** Never rejects: the tokens are already deleted, so the user is disconnected either way. */
export async function revokeTokens(
  { connectionSettings, logger }: ServerDependencies,
  connection: ConnectionRow,
): Promise<void> {
  const provider = findProvider(connectionSettings, connection.provider);
  if (!provider?.oauth.revocationUrl) {
    return;
  }
  try {
    const { accessToken, refreshToken } = await decryptTokens(
      connection.encryptedTokens,
      connectionSettings.encryptionKey,
    );
    await tokenRevocation(
      createOAuthClient(provider, REVOCATION_TIMEOUT_MS),
      refreshToken ?? accessToken,
    ).catch(throwConnectionError);
  } catch (error) {
    logger.warn(
      { err: error, provider: provider.id },
      'Token revocation failed',
    );
  }
}

/** Keeps the imported entries and the metrics' links. */
export async function disconnectProvider(
  dependencies: ServerDependencies,
  accountId: string,
  connectionId: string,
): Promise<void> {
  const connection = await dependencies.database
    .deleteFrom('connections')
    .where('accountId', '=', accountId)
    .where('id', '=', connectionId)
    .returningAll()
    .executeTakeFirstOrThrow(() => createNotFoundError(connectionId));
  await revokeTokens(dependencies, connection);
}

/** The caller passes each returned row to `revokeTokens` after it releases the account lock. */
export async function deleteConnections(
  transaction: DatabaseTransaction,
  accountId: string,
): Promise<ConnectionRow[]> {
  await transaction
    .deleteFrom('pendingAuthorizations')
    .where('accountId', '=', accountId)
    .execute();
  return transaction
    .deleteFrom('connections')
    .where('accountId', '=', accountId)
    .returningAll()
    .execute();
}
