import {
  convertDraft,
  type Format1Draft,
} from '@weeknight/core/format-1/convert-imported-recipe.ts';
import { sql, type Kysely } from 'kysely';

async function convertJobDrafts(database: Kysely<unknown>): Promise<void> {
  const { rows } = await sql<{ id: string; draft: Format1Draft }>`
    select id, draft from import_jobs where draft is not null
  `.execute(database);
  for (const { id, draft } of rows) {
    await sql`
      update import_jobs set draft = ${JSON.stringify(convertDraft(draft))} where id = ${id}
    `.execute(database);
  }
}

export async function up(database: Kysely<unknown>): Promise<void> {
  await convertJobDrafts(database);
  await sql`
    alter table import_jobs add failure jsonb;
    alter table import_images add thumbnail bytea;

    create table archive_imports (
      id uuid primary key,
      user_id uuid not null references users on delete cascade,
      file_name text not null,
      byte_count integer not null,
      received_byte_count integer not null default 0,
      item_count integer not null default 0,
      status text not null check (status in ('uploading', 'importing', 'done', 'failed')),
      error_code text,
      created_at timestamptz not null
    );
    create index on archive_imports (user_id);
    create unique index on archive_imports (user_id) where status in ('uploading', 'importing');

    create table archive_chunks (
      import_id uuid references archive_imports on delete cascade,
      start_offset integer,
      content bytea not null,
      primary key (import_id, start_offset)
    );
    -- Without compression, substring() reads only the requested part of a chunk.
    alter table archive_chunks alter content set storage external;

    create table archive_items (
      import_id uuid references archive_imports on delete cascade,
      item_index integer,
      result jsonb not null,
      primary key (import_id, item_index)
    );
  `.execute(database);
}
