import type {
  Connection,
  ConnectionErrorCode,
  ConnectionRun,
  LocalDate,
  Timestamp,
} from '@rangeline/core';
import type { GeneratedAlways, Selectable, UpdateObject } from 'kysely';
import type { Tables } from '../database/tables';

interface PendingAuthorizationTable {
  stateHash: string;
  accountId: string;
  provider: string;
  codeVerifier: string;
  expiresAt: Timestamp;
}

interface ConnectionTable {
  id: GeneratedAlways<string>;
  accountId: string;
  provider: string;
  providerAccountId: string;
  encryptedTokens: string;
  grantedScopes: string[];
  status: Connection['status'];
  errorCode: ConnectionErrorCode | null;
  errorMessage: string | null;
  /** Consecutive failed runs. */
  failureCount: number;
  lastSyncAt: Timestamp | null;
  /** Null when revoked, and during a run unless another run was requested. */
  nextSyncAt: Timestamp | null;
  /** The run that holds the lease. */
  runId: string | null;
  runStartedAt: Timestamp | null;
  leaseExpiresAt: Timestamp | null;
  /** When a worker may start a run: `leaseExpiresAt` during a run, else `nextSyncAt`. */
  dueAt: GeneratedAlways<Timestamp | null>;
}

/** The days from `oldestDate` through `syncedDate` are imported and committed. */
export interface ImportCheckpoint {
  connectionId: string;
  metricId: string;
  sourceRef: string;
  unit: string;
  importStartDate: LocalDate;
  oldestDate: LocalDate;
  syncedDate: LocalDate;
  /** The next page of the window that ends at `oldestDate`. */
  historyPageToken: string | null;
  /** The next page of the first recent window. */
  recentPageToken: string | null;
  /** Whether this run, or the rate-limited run that it continues, has imported every recent window. */
  isRecentComplete: boolean;
  /** The number of entries added so far, for the progress display. */
  entryCount: number;
}

interface ConnectionRunTable extends ConnectionRun {
  connectionId: string;
  sequenceNumber: GeneratedAlways<number>;
}

export interface ConnectionTables {
  pendingAuthorizations: PendingAuthorizationTable;
  connections: ConnectionTable;
  importCheckpoints: ImportCheckpoint;
  connectionRuns: ConnectionRunTable;
}

export type ConnectionRow = Selectable<ConnectionTable>;
export type ConnectionUpdate = UpdateObject<Tables, 'connections'>;

export const ACTIVE_STATE = {
  status: 'active',
  errorCode: null,
  errorMessage: null,
  failureCount: 0,
} satisfies ConnectionUpdate;

export const RELEASED_LEASE = {
  runId: null,
  runStartedAt: null,
  leaseExpiresAt: null,
} satisfies ConnectionUpdate;
