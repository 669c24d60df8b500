import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table pending_authorizations (
      state_hash text primary key,
      account_id uuid not null references accounts (id) on delete cascade,
      provider text not null,
      code_verifier text not null,
      expires_at timestamptz not null
    );

    create table connections (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts (id) on delete cascade,
      provider text not null,
      provider_account_id text not null,
      encrypted_tokens text not null,
      granted_scopes text[] not null,
      status text not null check (status in ('active', 'error', 'revoked')),
      error_code text,
      error_message text,
      failure_count integer not null,
      last_sync_at timestamptz,
      next_sync_at timestamptz,
      run_id uuid,
      run_started_at timestamptz,
      lease_expires_at timestamptz,
      due_at timestamptz
        generated always as (coalesce(lease_expires_at, next_sync_at)) stored,
      unique (account_id, provider)
    );
    create index on connections (provider, due_at);

    create table import_checkpoints (
      connection_id uuid not null references connections (id) on delete cascade,
      metric_id uuid not null,
      source_ref text not null,
      unit text not null,
      import_start_date date not null,
      oldest_date date not null,
      synced_date date not null,
      history_page_token text,
      recent_page_token text,
      is_recent_complete boolean not null,
      entry_count integer not null,
      primary key (connection_id, metric_id)
    );

    create table connection_runs (
      id uuid primary key,
      connection_id uuid not null references connections (id) on delete cascade,
      sequence_number bigint generated always as identity,
      started_at timestamptz not null,
      finished_at timestamptz not null,
      outcome text not null check (outcome in ('succeeded', 'failed')),
      error_code text,
      added_count integer not null,
      corrected_count integer not null,
      deleted_count integer not null,
      skipped_count integer not null
    );
    create index on connection_runs (connection_id, sequence_number);
  `.execute(database);
}
