import type {
  Dashboard,
  Entry,
  Metric,
  Milestone,
  StoreName,
  Timestamp,
} from '@rangeline/core';
import type { Generated } from 'kysely';
import type { AssistantTables } from '../assistant';
import type { ConnectionTables } from '../connections';

interface AccountsTable {
  id: Generated<string>;
  email: string;
  timeZone: Generated<string>;
  /** The highest `syncVersion` that a row of this account has received. */
  syncVersion: Generated<number>;
}

interface SignInCodesTable {
  email: string;
  /** Null once the code is used. */
  codeHash: string | null;
  expiresAt: Timestamp;
  attemptCount: number;
  /** The codes requested in the rate-limit window that ends at `windowEndsAt`. */
  requestCount: number;
  windowEndsAt: Timestamp;
}

interface SessionsTable {
  tokenHash: string;
  accountId: string;
  lastUsedAt: Timestamp;
}

interface PurchasesTable {
  store: StoreName;
  purchaseId: string;
  accountId: string;
  productId: string;
  expiresAt: Timestamp | null;
  willRenew: boolean;
  /** The end of access unless the store reports a renewal first; null without access. */
  activeUntil: Timestamp | null;
  /** Null once the purchase has been inactive for too long to come back by itself. */
  nextCheckAt: Timestamp | null;
}

interface SyncColumns {
  accountId: string;
  syncVersion: number;
}

export interface Tables extends ConnectionTables, AssistantTables {
  accounts: AccountsTable;
  signInCodes: SignInCodesTable;
  sessions: SessionsTable;
  purchases: PurchasesTable;
  dashboards: Dashboard & SyncColumns;
  metrics: Metric & SyncColumns;
  milestones: Milestone & SyncColumns;
  entries: Entry & SyncColumns;
}
