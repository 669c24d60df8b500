import { withAccountLock } from '../../account/accountLock';
import { assertSessionExists, type Session } from '../../auth/sessions';
import type { ServerDependencies } from '../../dependencies';
import { createHttpError, type HttpError } from '../../http/HttpError';
import type { ProviderAdapter } from '../providers/ProviderAdapter';
import { enqueueImport } from '../scheduling/importQueue';
import { ACTIVE_STATE, RELEASED_LEASE, type ConnectionRow } from '../tables';
import { encryptTokens } from '../tokens/tokenEncryption';
import { exchangeCode, type ProviderGrant } from './exchangeCode';
import { consumePendingAuthorization } from './pendingAuthorizations';

function createMismatchError(): HttpError {
  return createHttpError(
    'provider_account_mismatch',
    'The connection belongs to another account at the provider; disconnect it first',
  );
}

/** A reconnect keeps the row and its checkpoints, and cancels a run that has the old tokens. */
async function upsertConnection(
  { database, clock, connectionSettings }: ServerDependencies,
  session: Session,
  provider: string,
  { providerAccountId, grantedScopes, tokens }: ProviderGrant,
): Promise<ConnectionRow> {
  const { accountId } = session;
  const update = {
    ...ACTIVE_STATE,
    ...RELEASED_LEASE,
    grantedScopes,
    encryptedTokens: await encryptTokens(
      tokens,
      connectionSettings.encryptionKey,
    ),
    nextSyncAt: clock.getCurrentTime().toISOString(),
  };
  return withAccountLock(database, accountId, async transaction => {
    await assertSessionExists(transaction, session);
    return transaction
      .insertInto('connections')
      .values({ accountId, provider, providerAccountId, ...update })
      .onConflict(conflict =>
        conflict
          .columns(['accountId', 'provider'])
          .doUpdateSet(update)
          .where('connections.providerAccountId', '=', providerAccountId),
      )
      .returningAll()
      .executeTakeFirstOrThrow(() => createMismatchError());
  });
}

export async function completeAuthorization(
  dependencies: ServerDependencies,
  session: Session,
  provider: ProviderAdapter,
  callbackUrl: URL,
): Promise<ConnectionRow> {
  const pendingAuthorization = await consumePendingAuthorization(
    dependencies,
    { accountId: session.accountId, provider: provider.id },
    callbackUrl.searchParams.get('state') ?? '',
  );
  const grant = await exchangeCode(
    dependencies,
    provider,
    callbackUrl,
    pendingAuthorization,
  );
  const connection = await upsertConnection(
    dependencies,
    session,
    provider.id,
    grant,
  );
  await enqueueImport(dependencies, connection);
  return connection;
}
