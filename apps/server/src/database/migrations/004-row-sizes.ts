import { sql, type Kysely } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table scope_rows
    add column byte_count integer not null generated always as (octet_length(data::text)) stored
  `.execute(database);
}
