import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table subscriptions (
      store text not null,
      id text not null,
      user_id uuid not null references users on delete cascade,
      period text not null,
      status text not null,
      will_renew boolean not null,
      expires_at timestamptz not null,
      replaced_id text,
      verified_at timestamptz not null,
      primary key (store, id)
    );
    create index on subscriptions (user_id);
    create index on subscriptions (store, replaced_id) where replaced_id is not null;

    create table identities (
      provider text not null,
      subject text not null,
      user_id uuid not null references users on delete cascade,
      refresh_token text,
      primary key (provider, subject)
    );
    create index on identities (user_id);

    create table sign_in_nonces (
      nonce_hash text primary key,
      expires_at timestamptz not null
    );

    -- Rows are copied between scopes, so account deletion finds a user's rows through these indexes.
    create index scope_rows_updated_by_idx on scope_rows ((data ->> 'updatedBy'));
    create index scope_rows_recipe_owner_idx on scope_rows ((data -> 'recipe' ->> 'ownerId'))
      where data -> 'recipe' ->> 'ownerId' is not null;
  `.execute(database);
}
