import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table scopes (
      id uuid primary key,
      epoch uuid not null default gen_random_uuid(),
      version integer not null default 0
    );

    create table users (
      id uuid primary key references scopes on delete cascade,
      email text not null unique,
      profile jsonb not null,
      entitlement_expires_at timestamptz,
      created_at timestamptz not null
    );

    create table households (
      id uuid primary key references scopes on delete cascade,
      name text not null,
      owner_id uuid not null unique references users,
      invite_code text not null unique
    );

    create table household_members (
      user_id uuid primary key references users on delete cascade,
      household_id uuid not null references households on delete cascade,
      joined_at timestamptz not null default clock_timestamp()
    );
    create index on household_members (household_id);

    create table scope_rows (
      scope_id uuid not null references scopes on delete cascade,
      id text not null,
      table_name text not null,
      version integer not null,
      data jsonb not null,
      plan_date text generated always as (
        case when data ->> 'deleted' = 'false' then data ->> 'date' end
      ) stored,
      primary key (scope_id, id, table_name)
    );
    create index on scope_rows (scope_id, version);
    create index on scope_rows (scope_id, plan_date) where plan_date is not null;

    create table scope_devices (
      scope_id uuid not null references scopes on delete cascade,
      user_id uuid not null references users on delete cascade,
      device_id uuid not null,
      last_sequence_number integer not null,
      rejections jsonb not null,
      primary key (scope_id, user_id, device_id)
    );
    create index on scope_devices (user_id);

    create table sessions (
      token_hash text primary key,
      user_id uuid not null references users on delete cascade,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table sign_in_codes (
      email text primary key,
      code_hash text not null,
      link_token_hash text not null unique,
      attempt_count integer not null,
      expires_at timestamptz not null
    );

    create table attempt_counters (
      key_hash text primary key,
      attempt_count integer not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
