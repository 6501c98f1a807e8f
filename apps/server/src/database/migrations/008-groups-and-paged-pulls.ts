import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    drop table scope_devices;
    create table processed_groups (
      user_id uuid not null references users on delete cascade,
      id uuid not null,
      rejection_code text,
      expires_at timestamptz not null,
      primary key (user_id, id)
    );
    create index on processed_groups using brin (expires_at);

    alter table scopes
      add column min_cursor_version integer not null default 0,
      add column usage jsonb;
    update scopes set epoch = gen_random_uuid();

    alter table scope_rows
      alter column data drop not null,
      alter column byte_count drop not null,
      add column marker_expires_at timestamptz;
    drop index scope_rows_scope_id_version_idx;
    create index on scope_rows (scope_id, version, id, table_name);

    alter table household_members add column includes_list_and_plan boolean not null default true;
    alter table household_members alter column includes_list_and_plan drop default;
  `.execute(database);
}
