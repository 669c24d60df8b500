import { sql, type Kysely } from 'kysely';

const createAssistantTables = sql`
  create table assistant_tokens (
    id uuid primary key default gen_random_uuid(),
    account_id uuid not null references accounts on delete cascade,
    token_hash text not null unique,
    name text not null,
    scopes text[] not null,
    created_at timestamptz not null,
    expires_at timestamptz,
    last_used_at timestamptz,
    revoked_at timestamptz
  );
  create index on assistant_tokens (account_id);

  create table idempotency_keys (
    token_id uuid not null references assistant_tokens on delete cascade,
    metric_id uuid not null,
    key text not null,
    request_hash text not null,
    entry_id uuid not null,
    recorded_at timestamptz not null,
    utc_offset_minutes integer not null,
    primary key (token_id, metric_id, key)
  );
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await createAssistantTables.execute(database);
}
