import { sql, type Kysely } from 'kysely';

const createAccountTables = sql`
  create table accounts (
    id uuid primary key default gen_random_uuid(),
    email text not null unique,
    time_zone text not null default 'UTC',
    sync_version bigint not null default 0
  );

  create table sign_in_codes (
    email text primary key,
    code_hash text,
    expires_at timestamptz not null,
    attempt_count integer not null,
    request_count integer not null,
    window_ends_at timestamptz not null
  );

  create table sessions (
    token_hash text primary key,
    account_id uuid not null references accounts on delete cascade,
    last_used_at timestamptz not null
  );
  create index on sessions (account_id);

  create table purchases (
    store text not null,
    purchase_id text not null,
    account_id uuid not null references accounts on delete cascade,
    product_id text not null,
    expires_at timestamptz,
    will_renew boolean not null,
    active_until timestamptz,
    next_check_at timestamptz,
    primary key (store, purchase_id)
  );
  create index on purchases (account_id);
  create index on purchases (next_check_at);
`;

// Parent ids have no foreign keys, because a child can arrive before its parent.
// Every sync_version is positive. The predicate only keeps the planner from using that
// index for lookups by id, which it does when it underestimates an account's size.
const createSyncedTables = sql`
  create table dashboards (
    account_id uuid not null references accounts on delete cascade,
    id uuid not null,
    sync_version bigint not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    created_at timestamptz not null,
    name text not null,
    color text not null,
    symbol text not null,
    sort_index integer not null,
    primary key (account_id, id)
  );
  create index on dashboards (account_id, sync_version) where sync_version > 0;

  create table metrics (
    account_id uuid not null references accounts on delete cascade,
    id uuid not null,
    sync_version bigint not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    dashboard_id uuid not null,
    name text not null,
    unit text not null,
    decimals integer not null,
    aggregation text not null,
    range_min double precision,
    range_max double precision,
    higher_is_better boolean not null,
    source text not null,
    source_ref text,
    import_start_date date,
    sort_index integer not null,
    widget_pinned boolean not null,
    primary key (account_id, id)
  );
  create index on metrics (account_id, sync_version) where sync_version > 0;

  create table milestones (
    account_id uuid not null references accounts on delete cascade,
    id uuid not null,
    sync_version bigint not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    metric_id uuid not null,
    start_value double precision not null,
    start_date date not null,
    target_value double precision not null,
    target_date date not null,
    primary key (account_id, id)
  );
  create index on milestones (account_id, sync_version) where sync_version > 0;

  create table entries (
    account_id uuid not null references accounts on delete cascade,
    id uuid not null,
    sync_version bigint not null,
    updated_at timestamptz not null,
    deleted_at timestamptz,
    metric_id uuid not null,
    value double precision not null,
    recorded_at timestamptz not null,
    utc_offset_minutes integer not null,
    note text,
    origin text not null,
    external_id text,
    is_user_edited boolean not null,
    primary key (account_id, id)
  );
  create index on entries (account_id, sync_version) where sync_version > 0;
  create index on entries (account_id, metric_id, recorded_at) where deleted_at is null;
`;

export async function up(database: Kysely<unknown>): Promise<void> {
  await createAccountTables.execute(database);
  await createSyncedTables.execute(database);
}
