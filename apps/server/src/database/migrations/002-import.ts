import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table import_jobs (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      url text not null,
      status text not null check (status in ('queued', 'parsing', 'draft', 'failed')),
      draft jsonb,
      created_at timestamptz not null
    );
    create index on import_jobs (user_id);

    create table import_images (
      id uuid primary key default gen_random_uuid(),
      content bytea not null,
      created_at timestamptz not null
    );
  `.execute(database);
}
