import type { AssistantScope, LocalDate } from '@rangeline/core';
import type { Database } from '../database/database';

/** One authenticated request of an assistant. */
export interface AssistantContext {
  database: Database;
  accountId: string;
  tokenId: string;
  scopes: AssistantScope[];
  now: Date;
  timeZone: string;
  /** The date of `now` in the account's `timeZone`. */
  currentDate: LocalDate;
}
