import {
  validatePushedRows,
  type PushRequest,
  type PushResponse,
} from '@rangeline/core';
import { withAccountLock } from '../account/accountLock';
import { assertSessionExists, type Session } from '../auth/sessions';
import { requestLinkImports } from '../connections';
import type { ServerDependencies } from '../dependencies';
import { writeRows } from './writeRows';

export async function pushRows(
  dependencies: ServerDependencies,
  session: Session,
  request: PushRequest,
): Promise<PushResponse> {
  const { accountId } = session;
  const { validRows, rejectedRows } = validatePushedRows(request);
  const { supersededRows } = await withAccountLock(
    dependencies.database,
    accountId,
    async transaction => {
      await assertSessionExists(transaction, session);
      return writeRows(transaction, accountId, validRows);
    },
  );
  // Superseded metrics count too: the first attempt of a push can fail after its commit.
  if (validRows.metrics.some(metric => metric.source === 'external')) {
    await requestLinkImports(dependencies, accountId);
  }
  return { rejectedRows, supersededRows };
}
