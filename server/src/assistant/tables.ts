import type { EntryTime, Timestamp, TokenRequest } from '@rangeline/core';
import type { Generated } from 'kysely';

interface AssistantTokensTable extends TokenRequest {
  id: Generated<string>;
  accountId: string;
  tokenHash: string;
  createdAt: Timestamp;
  lastUsedAt: Timestamp | null;
  revokedAt: Timestamp | null;
}

/** Has the id and time that the server chose for the entry, to answer a retry. */
interface IdempotencyKeysTable extends EntryTime {
  tokenId: string;
  metricId: string;
  key: string;
  requestHash: string;
  entryId: string;
}

export interface AssistantTables {
  assistantTokens: AssistantTokensTable;
  idempotencyKeys: IdempotencyKeysTable;
}
